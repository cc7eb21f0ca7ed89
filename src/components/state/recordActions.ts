import type { PersistedStore } from '../../data/saved/persistedStore';
import { type Identified, withoutRecord, withRecord, withReplaced } from '../../data/saved/records';
import type { RecordSet } from '../../types/saved';
import type { AppState } from './appState';

const holds = ({ records }: RecordSet<Identified>, item: Identified): boolean =>
  records.some(({ id }) => id === item.id);

export function deleteRecord<Item extends Identified>(
  { notices }: AppState,
  list: PersistedStore<RecordSet<Item>>,
  item: Item,
  name: string,
): void {
  // A backup may have brought the record back meanwhile.
  const bringBack = (): void => void list.update((now) => (holds(now, item) ? now : withRecord(item)(now)));
  list.update(withoutRecord(item));
  list.whenStored(() => notices.offerUndo('deleted', name, bringBack));
}

/** Replaces one record or several with another, in a way that can be undone. */
export function updateRecord<Item extends Identified>(
  { notices }: AppState,
  list: PersistedStore<RecordSet<Item>>,
  old: readonly Item[],
  changed: Item,
  name: string,
): void {
  // A Junkbox row may have joined another meanwhile, and must not be counted twice.
  const undo = (): void =>
    void list.update((now) => (holds(now, changed) ? withReplaced([changed], old)(now) : now));
  if (list.update(withReplaced(old, [changed])))
    list.whenStored(() => notices.offerUndo('updated', name, undo));
}
