import type { DecimalMark } from '../../types/values';
import { readNumeral } from './numeral';
import { meaningOf } from './spellings';
import { HOUR, MINUTE, SECOND, unitSize } from './units';

const CLOCK = /^(?:(\d+):)?(\d+):([0-5]\d)$/;
const TERMS = /^(?:[\d.,]+ ?[a-z]+\.? ?){1,2}[\d.,]+ ?[a-z]*\.?$/i;
const TERM = /([\d.,]+) ?([a-z]*)\.?/gi;
const FALLING = [HOUR, MINUTE, SECOND];

/** `1:30` may be minutes and seconds, or hours and minutes. */
function clockReadings(text: string): number[] | undefined {
  const [, hours, first, second] = CLOCK.exec(text) ?? [];
  if (first === undefined) return undefined;
  const seconds = 60 * Number(first) + Number(second);
  return hours === undefined ? [seconds, 60 * seconds] : [3600 * Number(hours) + seconds];
}

/** Units must fall, and a last term with none takes the next one down: `1h30` is 90 minutes. */
function sumOfTerms(text: string, mark: DecimalMark): number[] | undefined {
  if (!TERMS.test(text)) return undefined;
  let [seconds, place] = [0, -1];
  for (const [, digits, spelling] of text.matchAll(TERM)) {
    const meaning = spelling ? meaningOf(spelling, 'time') : FALLING.slice(place + 1, place + 2);
    const next = FALLING.findIndex((unit) => meaning?.includes(unit));
    const numeral = readNumeral(digits!, mark);
    if (next <= place || !numeral || numeral.asDecimal) return undefined;
    place = next;
    seconds += Number(numeral.digits) * unitSize(FALLING[place]!);
  }
  return [seconds];
}

/** The seconds that a time in several parts could mean, such as `2 min 45 s`; nothing for any other text. */
export const durationReadings = (text: string, mark: DecimalMark): number[] | undefined =>
  clockReadings(text) ?? sumOfTerms(text, mark);
