import type { Entry, Quantity, Reading, TextProblem, Unit } from '../../types/values';
import { readNumeral } from './numeral';
import { beginsUnit, meaningOf } from './spellings';
import { fromDigits } from './units';

export const MAX_TEXT_LENGTH = 40;

/** The units in which numbers over a thousand are usual, so that `5,000` needs no question. */
const GROUPING_UNITS = new Set(['Ω', 'Hz', 'pF', 'µF', '']);

/** Letters that may stand in for the decimal mark (IEC 60062), as in 4k7. Times have none: 1h30 is not 1.3 h. */
const LETTER_AS_MARK: Readonly<Partial<Record<Quantity, RegExp>>> = {
  resistance: /^(\d*)([rkmω])(\d+) ?(ω|r|ohms?|ohmios?)?$/i,
  capacitance: /^(\d*)([pnum])(\d+) ?(f)?$/i,
  voltage: /^(\d+)(v)(\d+)$/i,
  frequency: /^(\d+)([km])(\d+) ?(hz)?$/i,
};

const NUMBER_THEN_UNIT = /^([\d.,]+(?:[ '’]\d[\d.,]*)*)(?:e([+-]?\d+))?(.*)$/i;

const RATING = String.raw`\d+(?:[.,]\d+)? ?k?v(?:\d|dc|ac|olts?)?`;
const RATING_AFTER = new RegExp(String.raw`^(.*?\S)(?: ?[/@x×(] ?|, | )${RATING}\)?$`, 'i');
const RATING_AFTER_UNIT = new RegExp(String.raw`^(.*f|.*fd)[,-]?${RATING}$`, 'i');
const RATING_BEFORE = new RegExp(String.raw`^${RATING}(?: ?/ ?|,? )(.+)$`, 'i');

const problem = (found: TextProblem): Reading => ({ kind: 'problem', problem: found });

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

function withoutRating(text: string): string {
  const rated = RATING_AFTER.exec(text) ?? RATING_AFTER_UNIT.exec(text) ?? RATING_BEFORE.exec(text);
  return rated?.[1] ?? text;
}

function parseFolded(folded: string, quantity: Quantity, { unit: selected, mark }: Entry): Reading {
  const sign = folded.startsWith('-') ? -1 : 1;
  const unsigned = folded.replace(quantity === 'percent' ? /^(\+\/?-|[±+-]) ?/ : /^[+-] ?/, '');
  const bare = quantity === 'capacitance' ? withoutRating(unsigned) : unsigned;
  const coded = LETTER_AS_MARK[quantity]?.exec(bare);
  const match = NUMBER_THEN_UNIT.exec(
    coded ? `${coded[1]}${mark}${coded[3]}${coded[2]}${coded[4] ?? ''}` : bare,
  );
  if (!match) return problem({ code: 'notNumber' });

  const [, numeralText = '', exponent = '0', rest = ''] = match;
  const numeral = readNumeral(numeralText, mark);
  if (!numeral) return problem({ code: 'separators' });

  const spelling = rest.replace(/ /g, '').replace(/([a-z])\.$/i, '$1');
  const meaning = spelling ? meaningOf(spelling, quantity) : ([selected] as const);
  if (!meaning) {
    return problem(
      beginsUnit(spelling, quantity) ? { code: 'unfinished' } : { code: 'unit', text: rest.trim() },
    );
  }

  // An exponent of 21 digits or more would itself print with an exponent.
  const power = Math.max(-999, Math.min(999, Number(exponent)));
  const valueOf = (digits: string, unit: Unit): number =>
    sign * fromDigits(digits, power + unit.exponent) * (unit.factor ?? 1);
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
  return { kind: 'value', value: value + 0, unit };
}

/** Endings that finish an exponent, a group of thousands or a voltage rating. */
const COMPLETIONS = ['1', '00', 'V', '1V'];

/** Reads one quantity as people type it. Text on its way to being valid is `unfinished`. */
export function parseEntry(entry: Entry, quantity: Quantity): Reading {
  if (entry.text.length > MAX_TEXT_LENGTH) return problem({ code: 'tooLong' });
  const folded = fold(entry.text);
  if (folded === '') return { kind: 'empty' };

  const reading = parseFolded(folded, quantity, entry);
  if (reading.kind !== 'problem' || reading.problem.code === 'ambiguous') return reading;
  const completes = COMPLETIONS.some(
    (ending) => parseFolded(folded + ending, quantity, entry).kind === 'value',
  );
  return completes ? problem({ code: 'unfinished' }) : reading;
}
