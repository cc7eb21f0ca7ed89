import { createStore, type StoreApi } from 'zustand/vanilla';
import type { StorageTrouble } from '../../types/saved';
import type { Services } from '../../types/services';
import type { Format } from './formats';

/** Android cannot read back an entry of over about 2 MB. */
const MAX_BYTES = 1_800_000;

type Change<Value> = (value: Value) => Value;

/** One stored value, held in memory and written behind. */
export interface Slot<Value> {
  readonly store: StoreApi<Value>;
  readonly load: () => Promise<void>;
  /** Applies at once. Gives false, and changes nothing, if the result would be too large to read back. */
  readonly update: (change: Change<Value>) => boolean;
}

const byteLength = (value: unknown): number => new TextEncoder().encode(JSON.stringify(value)).length;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Never writes over what it could not read, and keeps writes in order. */
export function createSlot<Value>(
  { key, empty, salvage }: Format<Value>,
  { storage, now }: Pick<Services, 'storage' | 'now'>,
  report: (trouble: StorageTrouble) => void,
): Slot<Value> {
  const store = createStore<Value>(() => empty);
  /** Changes made before a read has succeeded. They are replayed on top of what it finds. */
  let unmerged: Change<Value>[] | undefined = [];
  /** Text that was not wholly understood. It goes to a side key before its own key is written. */
  let damagedText: string | undefined;
  let written: Value | undefined;
  let queue = Promise.resolve();

  async function read(): Promise<void> {
    const text = await storage.getItem(key);
    const { value, whole } = text === null ? { value: empty, whole: true } : salvage(parseJson(text));
    store.setState(
      (unmerged ?? []).reduce((merged, change) => change(merged), value),
      true,
    );
    unmerged = undefined;
    if (whole) return;
    damagedText = text!;
    report('damaged');
  }

  async function write(): Promise<void> {
    if (unmerged) {
      await read();
      if (byteLength(store.getState()) > MAX_BYTES) return report('full');
    }
    if (damagedText !== undefined) {
      await storage.setItem(`${key}.damaged.${now()}`, damagedText);
      damagedText = undefined;
    }
    const value = store.getState();
    if (value === written) return;
    await storage.setItem(key, JSON.stringify(value));
    written = value;
  }

  const enqueue = (job: () => Promise<void>, trouble: StorageTrouble): Promise<void> =>
    (queue = queue.then(job).catch(() => report(trouble)));

  function update(change: Change<Value>): boolean {
    const next = change(store.getState());
    const size = byteLength(next);
    if (size > MAX_BYTES && size > byteLength(store.getState())) {
      report('full');
      return false;
    }
    unmerged?.push(change);
    store.setState(next, true);
    void enqueue(write, 'writeFailed');
    return true;
  }

  return { store, update, load: () => enqueue(read, 'unreadable') };
}
