import { rollup } from 'd3-array';
import type { JunkCap, RecordSet } from '../../types/saved';

type Stock = Omit<JunkCap, 'id' | 'createdAt'>;

/** Capacitors of one value and kind belong in one row. */
export const stockKey = ({ value, dielectric }: Stock): string => `${value} ${dielectric}`;

/** A row with more capacitors in it, and each note once. */
export function withStock(row: JunkCap, added: Stock): JunkCap {
  const notes = new Set([row, added].flatMap((cap) => cap.note?.split('; ')).filter(Boolean));
  return { ...row, quantity: row.quantity + added.quantity, note: [...notes].join('; ') || undefined };
}

export const withRowsJoined = ({ records, foreign }: RecordSet<JunkCap>): RecordSet<JunkCap> => ({
  foreign,
  records: [...rollup(records, (alike) => alike.reduce(withStock), stockKey).values()],
});
