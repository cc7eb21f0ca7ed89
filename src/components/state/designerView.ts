import { createStore, type StoreApi } from 'zustand';
import { circuitFormOf, circuitIdOf, entryAt, rulesOf } from '../../data/designer/form';
import { resultsOf } from '../../data/designer/results';
import type { DesignerStore } from '../../data/designer/store';
import { heldSpan } from '../../data/drawings/timeView';
import type { CircuitId } from '../../types/circuit';
import type { DesignerField, DesignerForm } from '../../types/forms';
import type { ShownGraph } from './player';

/** The Designer's view state, kept while another screen is open. */
export interface DesignerViewState {
  /** The last graph that could be drawn. */
  readonly graph?: ShownGraph;
  /** The field that was touched last, and one that is asked to take focus. */
  readonly active?: DesignerField;
  readonly wanted?: DesignerField;
  /** Until the user folds or unfolds them, the optional parts show if any is in use. */
  readonly moreOpen?: boolean;
  /** How often the whole circuit has been replaced. The fields are laid out afresh each time. */
  readonly renewals: number;
  /** A name that was typed for a circuit when History had no room for it. */
  readonly unsaved?: { readonly id: CircuitId; readonly name: string };
}

export interface DesignerView {
  readonly store: StoreApi<DesignerViewState>;
  /** Goes back to three periods. */
  readonly fit: () => void;
  /** For a circuit that has been replaced as a whole. */
  readonly renew: () => void;
}

const isBeingTyped = (form: DesignerForm): boolean =>
  (Object.keys(rulesOf(form)) as DesignerField[]).some((field) => entryAt(form, field).draft);

/** Holds the time scale through edits, so that the trace moves. */
export function createDesignerView(designer: DesignerStore): DesignerView {
  const store = createStore<DesignerViewState>(() => ({ renewals: 0 }));
  /** The span before typing began. Typing 22 passes through 2, and that must not change the scale for good. */
  let spanBeforeTyping: number | undefined;

  function rescale(form: DesignerForm, shown?: number): void {
    const { scope } = resultsOf(form);
    if (!scope) return;
    const span = heldSpan(scope, spanBeforeTyping, shown);
    const draft = isBeingTyped(form);
    if (spanBeforeTyping === undefined || !draft) spanBeforeTyping = span;
    store.setState({ graph: { scope, span, draft } });
  }

  function fit(): void {
    spanBeforeTyping = undefined;
    store.setState({ graph: undefined });
    rescale(designer.getState());
  }

  function renew(): void {
    store.setState(({ renewals }) => ({
      moreOpen: undefined,
      unsaved: undefined,
      renewals: renewals + 1,
    }));
    fit();
  }

  designer.subscribe((form, before) => {
    if (circuitIdOf(form) !== circuitIdOf(before)) {
      store.setState({ active: undefined, moreOpen: undefined });
      fit();
    } else if (circuitFormOf(form).generation !== circuitFormOf(before).generation) renew();
    else rescale(form, store.getState().graph?.span);
  });
  return { store, fit, renew };
}
