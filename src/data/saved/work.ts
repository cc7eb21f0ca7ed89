import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { ReverseForm, Work } from '../../types/forms';
import type { StoredWork } from '../../types/saved';
import { forEachCircuit } from '../circuits/table';
import { type Defaults, startingForm } from '../designer/edits';
import { createDesignerStore, type DesignerStore } from '../designer/store';
import { STARTING_REVERSE } from '../forms/reverse';
import { SETTINGS } from './formats';
import { storedWith, workFrom } from './migration';
import type { PersistedStore } from './persistedStore';

/** An edit only sets a timer. The write comes this long after, or as the app leaves the screen. */
const WRITE_AFTER_MS = 400;

export interface Forms {
  readonly designer: DesignerStore;
  readonly reverse: StoreApi<ReverseForm>;
}

export const createForms = (): Forms => ({
  designer: createDesignerStore(startingForm(SETTINGS.empty)),
  reverse: createStore(() => STARTING_REVERSE),
});

const workIn = ({ designer, reverse }: Forms): Work => ({
  designer: designer.getState(),
  reverse: reverse.getState(),
});

function setWork({ designer, reverse }: Forms, work: Work): void {
  designer.open(work.designer);
  reverse.setState(work.reverse, true);
}

/** What is stored, with whatever has been changed since `started` laid over it. */
function withEdits<Value extends object>(stored: Value, started: Value, now: Value): Value {
  const edits = Object.entries(now).filter(([key, value]) => value !== started[key as keyof Value]);
  return { ...stored, ...Object.fromEntries(edits) };
}

/** For work that could not be read at launch. A circuit edited meanwhile stays as it is shown. */
function merged(stored: Work, started: Work, now: Work): Work {
  const circuits = forEachCircuit((id) => {
    const [first, own] = [started.designer.circuits[id], now.designer.circuits[id]];
    // A new default reaches circuits that the user has not seen.
    return shallow(first, { ...own, series: first.series, chipId: first.chipId })
      ? stored.designer.circuits[id]
      : own;
  });
  return {
    ...withEdits(stored, started, now),
    designer: { ...withEdits(stored.designer, started.designer, now.designer), circuits },
  };
}

/** Opens the stored work, and writes it whenever it changes from now on. Returns the way to write at once. */
export function keepWork(
  forms: Forms,
  persisted: PersistedStore<StoredWork>,
  defaults: Defaults,
): () => void {
  const starting = { designer: startingForm(defaults), reverse: STARTING_REVERSE };
  const stored = (): Work => workFrom(persisted.store.getState(), starting);
  setWork(forms, stored());
  const started = workIn(forms);
  persisted.isRead.subscribe(() => setWork(forms, merged(stored(), started, workIn(forms))));

  let changed = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function flush(): void {
    clearTimeout(timer);
    timer = undefined;
    if (!changed) return;
    // The changes wait until they can be merged with what is stored.
    if (!persisted.isRead.getState()) return persisted.retry();
    changed = false;
    persisted.update((old) => storedWith(old, workIn(forms)));
  }

  for (const form of [forms.designer, forms.reverse]) {
    form.subscribe(() => {
      timer ??= setTimeout(flush, WRITE_AFTER_MS);
      changed = true;
    });
  }
  return flush;
}
