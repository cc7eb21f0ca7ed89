import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Work } from '../../types/forms';
import type { Settings } from '../../types/saved';
import { startingForm } from '../forms/edits';
import { STARTING_REVERSE } from '../forms/reverse';
import { NO_SIGNAL } from '../forms/signal';
import { STARTING_SOLVE } from '../forms/solve';
import { SETTINGS } from './formats';
import type { PersistedStore } from './persistedStore';

/** An edit only sets a timer. The write comes this long after, or as the app leaves the screen. */
const WRITE_AFTER_MS = 400;

export type Forms = { readonly [Name in keyof Work]: StoreApi<Work[Name]> };

export const startingWork = (settings: Settings): Work => ({
  designer: startingForm(settings),
  reverse: STARTING_REVERSE,
  solve: STARTING_SOLVE,
  reading: NO_SIGNAL,
});

const byName = <Value>(
  source: Partial<Record<keyof Work, unknown>>,
  pick: (name: keyof Work) => unknown,
): Value =>
  Object.fromEntries((Object.keys(source) as (keyof Work)[]).map((name) => [name, pick(name)])) as Value;

export function createForms(): Forms {
  const work = startingWork(SETTINGS.empty);
  return byName(work, (name) => createStore(() => work[name]));
}

export const workIn = (forms: Forms): Work => byName(forms, (name) => forms[name].getState());

export const setWork = (forms: Forms, work: Work): void =>
  void byName(forms, (name) => (forms[name] as StoreApi<unknown>).setState(work[name], true));

/** What is stored, with whatever has been changed since `started` laid over it. */
function withEdits<Value extends object>(stored: Value, started: Value, now: Value): Value {
  const edits = Object.entries(now).filter(([key, value]) => value !== started[key as keyof Value]);
  return { ...stored, ...Object.fromEntries(edits) };
}

/** Takes in work that could not be read at launch. A circuit edited meanwhile stays as it is shown. */
export async function takeLateWork(forms: Forms, persisted: PersistedStore<Partial<Work>>): Promise<void> {
  const started = workIn(forms);
  await persisted.firstRead;
  const [stored, now] = [{ ...started, ...persisted.store.getState() }, workIn(forms)];
  const circuits = withEdits(stored.designer.circuits, started.designer.circuits, now.designer.circuits);
  const designer = { ...withEdits(stored.designer, started.designer, now.designer), circuits };
  setWork(forms, { ...withEdits(stored, started, now), designer });
}

/** Writes each form that changes from now on. Returns the way to write at once. */
export function keepWork(forms: Forms, persisted: PersistedStore<Partial<Work>>): () => void {
  let changed: Partial<Work> | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function flush(): void {
    clearTimeout(timer);
    timer = undefined;
    const changes = changed;
    if (!changes) return;
    // The changes wait until they can be merged with what is stored.
    if (!persisted.wasRead()) return persisted.retry();
    changed = undefined;
    persisted.update((old) => ({ ...old, ...changes }));
  }

  byName(forms, (name) =>
    forms[name].subscribe((form: unknown) => {
      timer ??= setTimeout(flush, WRITE_AFTER_MS);
      changed = { ...changed, [name]: form };
    }),
  );
  return flush;
}
