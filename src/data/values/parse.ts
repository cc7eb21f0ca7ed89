import type { DecimalMark, Entry, ParseResult, Quantity, TextProblem, Unit } from '../../types/values';
import { durationReadings } from './duration';
import { bareCapacitor, bareResistor, markedFarads } from './markings';
import { readNumeral } from './numeral';
import { beginsUnit, meaningOf } from './spellings';
import { BARE_UNITS, fromDigits, MINUTE, PICOFARAD, SECOND } from './units';

export const MAX_TEXT_LENGTH = 40;

/** The units in which numbers over a thousand are usual, so that `5,000` needs no question. */
const GROUPING_UNITS = new Set(['Ω', 'Hz', 'pF', 'µF', '']);

/** Letters that may stand in for the decimal mark (IEC 60062), as in 4k7. */
const LETTER_AS_MARK: Readonly<Partial<Record<Quantity, RegExp>>> = {
  resistance: /^(\d*)([rkmω])(\d+) ?(ω|r|ohms?|ohmios?)?$/i,
  capacitance: /^(\d*)([pnum])(\d+) ?(f)?$/i,
  voltage: /^(\d+)(v)(\d+)$/i,
  frequency: /^(\d+)([km])(\d+) ?(hz)?$/i,
};

const NUMBER_THEN_UNIT = /^([\d.,]+(?:[ '’]\d[\d.,]*)*)(?:e([+-]?\d+))?(.*)$/i;

const problem = (found: TextProblem): ParseResult => ({ kind: 'problem', problem: found });

/** Folds the look-alikes that keyboards and pasted text bring. NFKC on the whole text would turn 10³ into 103. */
const fold = (text: string): string =>
  text
    .replace(/[\uff01-\uff5e\u2103\u2126\u212a]/g, (wide) => wide.normalize('NFKC'))
    .replace(/[\u200b-\u200f\u202a-\u202e\u2060]/g, '')
    .replace(/[\u00b5\u03bc\u039c]/g, 'u')
    .replace(/[\u2212\u2013]/g, '-')
    .replace(/º/g, '°')
    .replace(/\s+/g, ' ')
    .trim();

const BARE: Readonly<Partial<Record<Quantity, (text: string) => string>>> = {
  resistance: bareResistor,
  capacitance: bareCapacitor,
};

const PLUS_OR_MINUS = /^(\+\/?-|±) ?/;
const STATED_BOTH_WAYS: readonly Quantity[] = ['percent', 'tempco'];

/** A capacitor's marking or a time in several parts, which are not one number with one unit. */
function parseSpecial(text: string, quantity: Quantity, mark: DecimalMark): ParseResult | undefined {
  const marked = quantity === 'capacitance' && markedFarads(text);
  if (marked) return { kind: 'value', value: marked, unit: PICOFARAD, marking: text };
  const [value, rival] = (quantity === 'time' && durationReadings(text, mark)) || [];
  if (value === undefined) return undefined;
  return rival === undefined
    ? { kind: 'value', value, unit: value % 60 === 0 ? MINUTE : SECOND }
    : problem({ code: 'ambiguous', readings: [value, rival] });
}

function parseFolded(folded: string, quantity: Quantity, mark: DecimalMark): ParseResult {
  const sign = folded.startsWith('-') ? -1 : 1;
  const bothWays = STATED_BOTH_WAYS.includes(quantity) && PLUS_OR_MINUS.test(folded);
  const unsigned = folded.replace(bothWays ? PLUS_OR_MINUS : /^[+-] ?/, '');
  const bare = BARE[quantity]?.(unsigned) ?? unsigned;
  const special = sign > 0 && parseSpecial(bare, quantity, mark);
  if (special) return special;

  const coded = LETTER_AS_MARK[quantity]?.exec(bare);
  const match = NUMBER_THEN_UNIT.exec(
    coded ? `${coded[1]}${mark}${coded[3]}${coded[2]}${coded[4] ?? ''}` : bare,
  );
  if (!match) return problem({ code: 'notNumber' });

  const [, numeralText = '', exponent = '0', rest = ''] = match;
  const numeral = readNumeral(numeralText, mark);
  if (!numeral) return problem({ code: 'separators' });

  const spelling = rest.replace(/ /g, '').replace(/([a-z])\.$/i, '$1');
  const meaning = spelling ? meaningOf(spelling, quantity) : ([BARE_UNITS[quantity]] as const);
  if (!meaning) {
    return problem(
      beginsUnit(spelling, quantity) ? { code: 'unfinished' } : { code: 'unit', text: rest.trim() },
    );
  }

  // An exponent of 21 digits or more would itself print with an exponent.
  const power = Math.max(-999, Math.min(999, Number(exponent)));
  const valueOf = (digits: string, unit: Unit): number =>
    (sign * fromDigits(digits, power + unit.exponent) * (unit.factor ?? 1)) / (unit.divisor ?? 1);
  const [unit, rival] = meaning;
  const value = valueOf(numeral.digits, unit);
  const grouped = GROUPING_UNITS.has(unit.symbol) && numeralText.search(/[.,]/) <= 3 && power === 0;
  const alternative = rival
    ? valueOf(numeral.digits, rival)
    : numeral.asDecimal && !grouped
      ? valueOf(numeral.asDecimal, unit)
      : value;
  if (!Number.isFinite(value + alternative)) return problem({ code: sign < 0 ? 'tooLow' : 'tooHigh' });
  if (alternative !== value) return problem({ code: 'ambiguous', readings: [value, alternative] });
  // Adding zero turns -0 into 0.
  return { kind: 'value', value: value + 0, unit, bothWays };
}

/** Endings that finish an exponent, a group of thousands, a rating, a tolerance or a marking. */
const COMPLETIONS = ['1', '00', 'V', '1V', '%', '1%', 'W', '4W', '104', '04'];

/** Reads one quantity as people type it. Text on its way to being valid is `unfinished`. */
export function parseEntry(entry: Entry, quantity: Quantity): ParseResult {
  if (entry.text.length > MAX_TEXT_LENGTH) return problem({ code: 'tooLong' });
  const folded = fold(entry.text);
  if (folded === '') return { kind: 'empty' };

  const parsed = parseFolded(folded, quantity, entry.mark);
  if (parsed.kind !== 'problem' || parsed.problem.code === 'ambiguous') return parsed;
  const completes = COMPLETIONS.some(
    (ending) => parseFolded(folded + ending, quantity, entry.mark).kind === 'value',
  );
  return completes ? problem({ code: 'unfinished' }) : parsed;
}

/** The text's number, ready to take a unit: `4k7` gives 4.7. Empty if that would leave other digits behind. */
export function numberIn({ text, mark }: Entry): string {
  const plain = fold(text).replace(/^(\d+)[rkmpnuvω](\d+)/i, `$1${mark}$2`);
  const [, numeral = '', exponent, rest = ''] = NUMBER_THEN_UNIT.exec(plain) ?? [];
  return /\d/.test(rest) ? '' : numeral + (exponent ? `e${exponent}` : '');
}
