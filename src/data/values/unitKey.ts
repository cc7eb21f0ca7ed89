import type { Entry, FieldRule, Unit } from '../../types/values';
import { readField } from './entry';
import { numberIn } from './parse';
import { HOUR, MINUTE } from './units';

/** The significant digits in a part's code, as in 4k75. */
const MOST_PRINTED_DIGITS = 3;

/** The last press of a unit key: the number and unit keyed, and the text that they left. */
export interface KeyPress {
  readonly number: string;
  readonly symbol: string;
  readonly text: string;
}

/** What a unit key applies to. A key rewrites 4700 as 4.7 kΩ, and a second key corrects the first, so it takes 4700 too. */
export function numberForKey(entry: Entry, { symbol }: Unit, rule: FieldRule, last?: KeyPress): string {
  if (!entry.draft && entry.text === last?.text) return last.number;
  // A time may come in parts: 1, min, 30, s.
  const inParts = readField({ ...entry, text: `${entry.text} ${symbol}` }, rule).kind === 'value';
  return numberIn(entry) || (inParts ? entry.text : '');
}

/** Digits after a unit key carry on a time, or a value that could be printed so, as 4k7, 49k9 or 0µ047. Otherwise they start a new one. */
export function typedAfterKey({ text, mark }: Entry, rule: FieldRule, last?: KeyPress): string {
  if (!last) return text;
  const keyed = `${last.number} ${last.symbol}`;
  const before = [keyed, last.text].find((start) => text.startsWith(start));
  const added = before ? text.slice(before.length) : '';
  if (!/^[\d.,]+$/.test(added)) return text;
  const carried = keyed + added;
  const digits = (last.number + added).replace(/^0+/, '').length;
  const carriesOn =
    digits <= MOST_PRINTED_DIGITS || [HOUR, MINUTE].some(({ symbol }) => symbol === last.symbol);
  return carriesOn && readField({ text: carried, mark }, rule).kind !== 'problem' ? carried : added;
}
