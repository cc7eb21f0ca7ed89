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

/** Replaces the record with this ID, or adds it. */
export const withRecord =
  <Item extends Identified>(item: Item) =>
  ({ records, foreign }: RecordSet<Item>): RecordSet<Item> => ({
    foreign,
    records: records.some(({ id }) => id === item.id)
      ? records.map((old) => (old.id === item.id ? item : old))
      : [...records, item],
  });

export const withoutRecord =
  <Item extends Identified>(item: Item) =>
  ({ records, foreign }: RecordSet<Item>): RecordSet<Item> => ({
    foreign,
    records: records.filter(({ id }) => id !== item.id),
  });

/** Takes some records out and puts others in. One with the ID of an old one takes its place. */
export const withReplaced =
  <Item extends Identified>(old: readonly Item[], fresh: readonly Item[]) =>
  (set: RecordSet<Item>): RecordSet<Item> => {
    const gone = old.filter(({ id }) => !fresh.some((item) => item.id === id));
    return [...gone.map(withoutRecord), ...fresh.map(withRecord)].reduce((left, change) => change(left), set);
  };

/** Those in stock whose value can be a timing capacitor's. */
export const capacitorsInStock = (junkbox: readonly JunkCap[]): Capacitor[] =>
  junkbox
    .filter(({ quantity, value }) => quantity > 0 && value >= MIN_FARADS && value <= MAX_FARADS)
    .map(({ value, dielectric }) => ({ c: value, dielectric }));
