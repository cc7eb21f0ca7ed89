import type { DecimalMark, Entry, FieldRule, Reading, Unit } from '../../types/values';
import { formatInUnit } from './format';
import { otherMark } from './numeral';
import { parseEntry } from './parse';

/** Reads a field against its range. Where zero is out of range, it counts as not filled in yet. */
export function readField(entry: Entry, rule: FieldRule): Reading {
  const reading = parseEntry(entry, rule.quantity);
  if (reading.kind !== 'value') return reading;
  const { value } = reading;
  if (value === 0 && rule.min > 0 && !rule.optional) return { kind: 'empty' };
  if (value < rule.min) return { kind: 'problem', problem: { code: 'tooLow' } };
  if (value > rule.max) return { kind: 'problem', problem: { code: 'tooHigh' } };
  if (rule.quantity === 'count' && !Number.isInteger(value))
    return { kind: 'problem', problem: { code: 'notWhole' } };
  return reading;
}

export const valueOf = (reading: Reading): number | undefined =>
  reading.kind === 'value' ? reading.value : undefined;

/** An entry whose selector is on `selected`. Written in any other unit, the text carries that unit's symbol. */
export function entryOf(value: number | undefined, selected: Unit, writtenIn: Unit = selected): Entry {
  const symbol = writtenIn.symbol === selected.symbol ? '' : ` ${writtenIn.symbol}`;
  return {
    text: value === undefined ? '' : formatInUnit(value, writtenIn) + symbol,
    unit: selected,
    mark: '.',
  };
}

/** The reading rules are symmetric in the two marks, so swapping them keeps the value. */
export const textUnder = (entry: Entry, mark: DecimalMark): string =>
  entry.mark === mark
    ? entry.text
    : entry.text.replace(/[.,](?=\d)|(?<=\d)[.,]/g, (found) => otherMark(found as DecimalMark));
