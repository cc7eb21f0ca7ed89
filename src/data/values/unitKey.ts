import type { Entry, FieldRule, Unit } from '../../types/values';
import { readField } from './entry';
import { numberIn } from './parse';

/** The last press of a unit key: the number that it was given, and the text that it left. */
export interface KeyPress {
  readonly number: string;
  readonly text: string;
}

/** What a unit key applies to. A key rewrites 4700 as 4.7 kΩ, and a second key corrects the first, so it takes 4700 too. */
export function numberForKey(entry: Entry, { symbol }: Unit, rule: FieldRule, last?: KeyPress): string {
  if (!entry.draft && entry.text === last?.text) return last.number;
  // A time may come in parts: 1, min, 30, s.
  const inParts = readField({ ...entry, text: `${entry.text} ${symbol}` }, rule).kind === 'value';
  return numberIn(entry) || (inParts ? entry.text : '');
}

/** Digits after a unit key carry its value on where they can, as in 4k7. Otherwise they start a new one. */
export function typedAfterKey({ text, mark }: Entry, rule: FieldRule, last?: KeyPress): string {
  const added = last && text.startsWith(last.text) ? text.slice(last.text.length) : '';
  return /^[\d.,]+$/.test(added) && readField({ text, mark }, rule).kind !== 'value' ? added : text;
}
