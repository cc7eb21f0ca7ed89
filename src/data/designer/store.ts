import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CircuitId, Mode } from '../../types/circuit';
import type { CircuitForm, DesignerForm } from '../../types/forms';
import { TOPOLOGIES } from '../circuits/table';
import { withDraftsSettled } from './edits';
import { circuitIdOf } from './form';
import { reconciled, restored } from './lifetimes';

const UNDO_DEPTH = 50;

export type Change = (form: DesignerForm) => DesignerForm;
type Readable<State> = Omit<StoreApi<State>, 'setState'>;

/** One undo step: the circuit that an edit changed, and the circuit chosen on each tab, as they were before it. */
interface Step {
  readonly id: CircuitId;
  readonly own: CircuitForm;
  readonly tabs: DesignerForm['tabs'];
  /** The tab that the edit was made from, to which undo returns. */
  readonly from: Mode;
}

const stepOf = ({ circuits, tabs }: DesignerForm, id: CircuitId, from: Mode): Step => ({
  id,
  own: circuits[id],
  tabs,
  from,
});

const steppedTo = (form: DesignerForm, { id, own, tabs }: Step): DesignerForm => ({
  ...form,
  mode: TOPOLOGIES[id].mode,
  tabs,
  circuits: { ...form.circuits, [id]: restored(form.circuits[id], own) },
});

/** Two stacks, each with its top last. */
type UndoHistory = Readonly<Record<'past' | 'future', readonly Step[]>>;

/** It has no `setState`, so that no change can get round the lifetimes or the history. */
export interface DesignerStore extends Readable<DesignerForm> {
  readonly history: Readable<UndoHistory>;
  /**
   * Makes one undo step, in the circuit that is on screen afterwards. Edits in a row with the same `gesture` share
   * a step, and each is applied to the state before the first. So a drag that returns to its start clears nothing.
   */
  readonly edit: (change: Change, gesture?: object) => void;
  /** A change that undo skips: the tab, a link to a saved design, or text on another screen. */
  readonly amend: (change: Change) => void;
  readonly undo: () => void;
  readonly redo: () => void;
  /** Starts from stored work, with nothing to undo. */
  readonly open: (form: DesignerForm) => void;
}

interface Edit {
  readonly gesture?: object;
  /** The state and the history that it started from. */
  readonly form: DesignerForm;
  readonly steps: UndoHistory;
  readonly changed: DesignerForm;
}

const NO_HISTORY: UndoHistory = { past: [], future: [] };

const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

/** Deep equality in which an undefined field equals a missing one. */
const isSame = (one: unknown, other: unknown): boolean =>
  one === other ||
  (isRecord(one) &&
    isRecord(other) &&
    Object.keys({ ...one, ...other }).every((key) => isSame(one[key], other[key])));

export function createDesignerStore(first: DesignerForm): DesignerStore {
  const { setState, ...store } = createStore(() => first);
  const history = createStore(() => NO_HISTORY);
  let underWay: Edit | undefined;

  function apply(edit: Edit): void {
    underWay = edit;
    const { form, steps, changed } = edit;
    const next = reconciled(form, changed);
    const step = stepOf(form, circuitIdOf(next), form.mode);
    const undoesNothing = isSame(steppedTo(next, step), next);
    history.setState(undoesNothing ? steps : { past: [...steps.past, step].slice(-UNDO_DEPTH), future: [] });
    setState(next, true);
  }

  /** Finishes the gesture under way, with any value that is being typed, and gives the state after it. */
  function atRest(): DesignerForm {
    const changed = underWay && withDraftsSettled(underWay.changed);
    if (changed !== underWay?.changed) apply({ ...underWay!, changed: changed! });
    underWay = undefined;
    return store.getState();
  }

  function edit(change: Change, gesture?: object): void {
    const { form, steps } =
      gesture && underWay?.gesture === gesture ? underWay : { form: atRest(), steps: history.getState() };
    apply({ gesture, form, steps, changed: change(form) });
  }

  function amend(change: Change): void {
    const form = atRest();
    setState(reconciled(form, change(form)), true);
  }

  function travel(from: keyof UndoHistory, to: keyof UndoHistory): void {
    const form = atRest();
    const steps = history.getState();
    const step = steps[from].at(-1);
    if (!step) return;
    history.setState({
      [from]: steps[from].slice(0, -1),
      [to]: [...steps[to], stepOf(form, step.id, step.from)],
    });
    setState({ ...steppedTo(form, step), ...(from === 'past' && { mode: step.from }) }, true);
  }

  return {
    ...store,
    history,
    edit,
    amend,
    undo: () => travel('past', 'future'),
    redo: () => travel('future', 'past'),
    open(form) {
      underWay = undefined;
      history.setState(NO_HISTORY);
      // This settles a C that was being typed.
      setState(reconciled(form, form), true);
    },
  };
}
