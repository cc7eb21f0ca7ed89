import type { Capacitor } from '../../types/reverse';
import type { JunkCap, RecordSet } from '../../types/saved';
import type { Services } from '../../types/services';
import { MAX_FARADS, MIN_FARADS } from '../parts/timingParts';

export interface Identified {
  readonly id: string;
}

export function newRecord({
  now,
  random,
}: Pick<Services, 'now' | 'random'>): Identified & { createdAt: number } {
  const createdAt = now();
  return { id: `${createdAt.toString(36)}-${random().toString(36).slice(2, 10)}`, createdAt };
}

type Change<Item> = (set: RecordSet<Item>) => RecordSet<Item>;

/** Takes `old` out and puts `fresh` in. A fresh record replaces the one with its ID, or else goes last. */
export const withReplaced =
  <Item extends Identified>(old: readonly Item[], fresh: readonly Item[]): Change<Item> =>
  ({ records, foreign }) => {
    const byId = new Map(fresh.map((item) => [item.id, item]));
    const kept = records.filter(({ id }) => byId.has(id) || !old.some((item) => item.id === id));
    const added = fresh.filter(({ id }) => !records.some((item) => item.id === id));
    return { foreign, records: [...kept.map((item) => byId.get(item.id) ?? item), ...added] };
  };

export const withRecord = <Item extends Identified>(item: Item): Change<Item> => withReplaced([], [item]);

export const withoutRecord = <Item extends Identified>(item: Item): Change<Item> => withReplaced([item], []);

/** Those in stock whose value can be a timing capacitor's. */
export const capacitorsInStock = (junkbox: readonly JunkCap[]): Capacitor[] =>
  junkbox
    .filter(({ quantity, value }) => quantity > 0 && value >= MIN_FARADS && value <= MAX_FARADS)
    .map(({ value, dielectric }) => ({ c: value, dielectric }));
