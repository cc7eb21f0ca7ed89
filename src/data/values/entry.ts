import type { DecimalMark, Entry, FieldRule, ParseResult, Quantity, Series, Unit } from '../../types/values';
import { formatInUnit, unitFor } from './format';
import { otherMark } from './numeral';
import { numberIn, parseEntry } from './parse';
import { snap } from './series';

export const EMPTY: Entry = { text: '', mark: '.' };

const ENDS_IN_BARE_PREFIX = /\d\s*(?:[pnuµμm]|pico|nano|micro|mill?i)\s*$/i;

const understood = (parsed: ParseResult): boolean =>
  parsed.kind !== 'problem' || parsed.problem.code === 'ambiguous';

/** The rule that the text falls under. A prefix alone never switches the quantity. */
export function ruleFor(entry: Entry, rule: FieldRule): FieldRule {
  const { or } = rule;
  if (!or || understood(parseEntry(entry, rule.quantity)) || ENDS_IN_BARE_PREFIX.test(entry.text))
    return rule;
  return understood(parseEntry(entry, or.quantity)) ? or : rule;
}

/** Reads a field against its range. Where zero is out of range, it counts as not filled in yet. */
export function readField(entry: Entry, rule: FieldRule): ParseResult {
  const { quantity, min, max, zeroIsTooLow, takesZero } = ruleFor(entry, rule);
  const parsed = parseEntry(entry, quantity);
  if (parsed.kind === 'problem' && rule.or && !understood(parsed)) {
    const other = parseEntry(entry, rule.or.quantity);
    const onItsWay = other.kind !== 'problem' || ['unfinished', 'ambiguous'].includes(other.problem.code);
    if (onItsWay) return { kind: 'problem', problem: { code: 'unfinished' } };
  }
  if (parsed.kind !== 'value') return parsed;
  const { value } = parsed;
  if (value === 0 && takesZero) return parsed;
  if (value === 0 && min > 0 && !zeroIsTooLow) return { kind: 'empty' };
  if (value < min) return { kind: 'problem', problem: { code: 'tooLow' } };
  if (value > max) return { kind: 'problem', problem: { code: 'tooHigh' } };
  if (quantity === 'count' && !Number.isInteger(value))
    return { kind: 'problem', problem: { code: 'notWhole' } };
  return parsed;
}

export const valueOf = (parsed: ParseResult): number | undefined =>
  parsed.kind === 'value' ? parsed.value : undefined;

/** A value as people write it: 9.1 MΩ, 3.3 nF. */
export function entryOf(value: number | undefined, quantity: Quantity, unit?: Unit): Entry {
  if (value === undefined) return EMPTY;
  return { text: formatInUnit(value, unit ?? unitFor(value, quantity, 'prefixed'), '.'), mark: '.' };
}

/** Longer text is refused anyway, and is cut so that it cannot fill the storage. */
const MAX_KEPT_LENGTH = 200;

/**
 * Text just typed. It waits while more digits or a unit key could still make it valid: `1` on its way to 12 V,
 * or `22000` on its way to pF.
 */
export function typedEntry(text: string, mark: DecimalMark, rule: FieldRule): Entry {
  const entry = { text: text.slice(0, MAX_KEPT_LENGTH), mark };
  const parsed = readField(entry, rule);
  const code = parsed.kind === 'problem' ? parsed.problem.code : parsed.kind;
  const fixedBy = ({ symbol }: Unit): boolean =>
    readField({ text: `${text} ${symbol}`, mark }, rule).kind === 'value';
  const awaitsUnit = code === 'tooHigh' && rule.units?.some(fixedBy);
  const waits =
    awaitsUnit || code === 'tooLow' || code === 'unfinished' || (code === 'empty' && !rule.optional);
  return { ...entry, draft: waits ? 'waiting' : 'typed' };
}

/** Minutes, hours or bpm, if the text is in one of them. No prefix stands in for these. */
export const everydayUnit = (parsed: ParseResult): Unit | undefined =>
  parsed.kind === 'value' && (parsed.unit.factor ?? parsed.unit.divisor) ? parsed.unit : undefined;

/** The entry once the user has left it. It keeps an everyday unit, and a tempco keeps its ±. */
export function settledEntry(entry: Entry, rule: FieldRule, series: Series = 'none'): Entry {
  const parsed = readField(entry, rule);
  if (parsed.kind !== 'value') return { text: entry.text, mark: entry.mark };
  const { value, marking = entry.marking, bothWays } = parsed;
  const { quantity } = ruleFor(entry, rule);
  if (rule.keepsDigits) {
    const typed = { text: `${numberIn(entry)} ${parsed.unit.symbol}`, mark: entry.mark };
    if (valueOf(readField(typed, rule)) === value) return typed;
  }
  const { text, mark } = entryOf(snap(value, series), quantity, everydayUnit(parsed));
  return { text: bothWays && quantity === 'tempco' ? `±${text}` : text, mark, marking };
}

/** Half a unit of a number's last digit, as a share of the number: ten times more for 6 than for 6.0. */
export function coarsenessOf(entry: Entry): number {
  const digits = Number(numberIn(entry).replace(/e.*|\D/g, ''));
  return digits ? 0.5 / digits : 0;
}

/** The parsing rules are symmetric in the two marks, so swapping them keeps the value. */
export const textUnder = (entry: Entry, mark: DecimalMark): string =>
  entry.mark === mark
    ? entry.text
    : entry.text.replace(/[.,](?=\d)|(?<=\d)[.,]/g, (found) => otherMark(found as DecimalMark));

/** The keypad's own mark is always a decimal mark. Text with several marks was pasted, and is left alone. */
export const fromKeypad = (text: string, keypad: DecimalMark, mark: DecimalMark): string =>
  text.match(/[.,]/g)?.length === 1 ? text.replace(keypad, mark) : text;
