import { createStore, type StoreApi } from 'zustand';
import { circuitFormOf, circuitIdOf, entryAt, rulesOf } from '../../data/designer/form';
import { resultsOf } from '../../data/designer/results';
import type { DesignerStore } from '../../data/designer/store';
import { heldSpan } from '../../data/drawings/timeView';
import type { CircuitId } from '../../types/circuit';
import type { DesignerField, DesignerForm } from '../../types/forms';
import type { Scope } from '../../types/scope';

/** How the Designer is being looked at. It outlasts a visit to another screen. */
export interface DesignerViewState {
  /** The last graph that there was, the time that it spans, and whether a field was being typed in. */
  readonly graph?: { readonly scope: Scope; readonly span: number; readonly draft: boolean };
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
  /** The span from before the typing began. On the way from 10 to 22 lies 2, which must not cost the scale. */
  let rested: number | undefined;

  function rescale(form: DesignerForm, shown?: number): void {
    const { scope } = resultsOf(form);
    if (!scope) return;
    const span = heldSpan(scope, rested, shown);
    const draft = isBeingTyped(form);
    if (rested === undefined || !draft) rested = span;
    store.setState({ graph: { scope, span, draft } });
  }

  function fit(): void {
    rested = undefined;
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
