import { createStore, type StoreApi } from 'zustand/vanilla';
import type { StorageTrouble } from '../../types/saved';
import type { Services } from '../../types/services';
import type { Format } from './formats';
import { parseJson, sideKey, textSetAside } from './setAside';

/** Android cannot read back an entry of over about 2 MB. */
const MAX_BYTES = 1_800_000;

type Change<Value> = (value: Value) => Value;

/** One stored value, held in memory and written behind. */
export interface PersistedStore<Value> {
  readonly store: StoreApi<Value>;
  readonly load: () => Promise<void>;
  /** Applies at once. Gives false, and changes nothing, if the result would be too large to read back. */
  readonly update: (change: Change<Value>) => boolean;
  /** Waits for the writes under way, and tells whether all that is in memory is now stored. */
  readonly stored: () => Promise<boolean>;
  /** Calls back once all that is now in memory has been stored, which after a failed write may be much later. */
  readonly whenStored: (then: () => void) => void;
  /** False while a failed read leaves only the newest changes in memory. */
  readonly isRead: StoreApi<boolean>;
  /** Tries a failed read or write again. */
  readonly retry: () => void;
  /** Tries again to store what is still only in memory. A failure was told before, and is not told again. */
  readonly catchUp: () => void;
}

const byteLength = (text: string): number => new TextEncoder().encode(text).length;

/** Never writes over what it could not read, and keeps writes in order. */
export function createPersistedStore<Value>(
  { key, empty, salvage, toJson, tidy = (value) => value }: Format<Value>,
  { storage, now }: Pick<Services, 'storage' | 'now'>,
  report: (trouble: StorageTrouble) => void,
  recovered?: (trouble: StorageTrouble) => void,
): PersistedStore<Value> {
  const store = createStore<Value>(() => empty);
  /** Changes made before a read has succeeded. They are replayed on top of what it finds. */
  let unmerged: Change<Value>[] | undefined = [];
  /** Text that was not wholly understood. It goes to a side key before its own key is written. */
  let damagedText: string | undefined;
  /** What is in memory and not yet stored. */
  let unwritten: string | undefined;
  let queue = Promise.resolve();
  const isRead = createStore(() => false);
  const waiting: (() => void)[] = [];
  const textOf = (value: Value): string => JSON.stringify(toJson(value));

  const isStored = (): boolean => !unmerged && unwritten === undefined;

  async function setAside(): Promise<void> {
    if (damagedText === undefined) return;
    await storage.setItem(sideKey(key, now()), damagedText);
    damagedText = undefined;
  }

  async function read(): Promise<void> {
    const text = await storage.getItem(key);
    const { value, whole } = text === null ? { value: empty, whole: true } : salvage(parseJson(text));
    const isNews = !whole && !Object.values(await textSetAside(storage)).includes(text!);
    const changes = unmerged ?? [];
    store.setState(
      changes.reduce((merged, change) => tidy(change(merged)), tidy(value)),
      true,
    );
    unwritten = changes.length > 0 ? textOf(store.getState()) : undefined;
    unmerged = undefined;
    isRead.setState(true, true);
    if (!isNews) return;
    damagedText = text!;
    report('damaged');
    // If this fails, the next write tries again before it goes ahead.
    await setAside().catch(() => undefined);
  }

  async function write(): Promise<void> {
    const replayed = unmerged !== undefined;
    if (replayed) await read();
    const text = unwritten;
    if (text === undefined) return;
    if (replayed && byteLength(text) > MAX_BYTES) return report('full');
    await setAside();
    await storage.setItem(key, text);
    if (unwritten !== text) return;
    unwritten = undefined;
    waiting.splice(0).forEach((then) => then());
  }

  let failure: StorageTrouble | undefined;

  async function attempt(job: () => Promise<void>, quietly: boolean): Promise<void> {
    try {
      await job();
      if (failure) recovered?.(failure);
      failure = undefined;
    } catch {
      failure = unmerged ? 'unreadable' : 'writeFailed';
      if (!quietly) report(failure);
    }
  }

  const enqueue = (job: () => Promise<void>, quietly = false): Promise<void> =>
    (queue = queue.then(() => attempt(job, quietly)));

  function update(change: Change<Value>): boolean {
    const next = tidy(change(store.getState()));
    const text = textOf(next);
    const size = byteLength(text);
    if (size > MAX_BYTES && size > byteLength(textOf(store.getState()))) {
      report('full');
      return false;
    }
    unmerged?.push(change);
    unwritten = text;
    store.setState(next, true);
    void enqueue(write);
    return true;
  }

  return {
    store,
    update,
    isRead,
    load: () => enqueue(read),
    stored: () => queue.then(isStored),
    whenStored: (then) => (isStored() ? then() : void waiting.push(then)),
    retry: () => void enqueue(write),
    catchUp: () => void (unwritten !== undefined && enqueue(write, true)),
  };
}
