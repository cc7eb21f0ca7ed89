import { E24_DIGITS } from './series';
import { fromDigits } from './units';

const RATING = String.raw`\d+(?:[.,]\d+)? ?k?v(?:\d|dc|ac|olts?)?`;
const TOLERANCE = String.raw`(?:± ?|\+/?- ?)?\d+(?:[.,]\d+)? ?%`;
const WATTAGE = String.raw`(?:\d/\d|[¼½⅛]|\d*[.,]?\d+) ?m?(?:w|watts?|vatios?)`;

/** A note needs a separator, unless the value ends in a whole unit or the note starts with its sign. */
const trailing = (note: string, separators: string): RegExp =>
  new RegExp(
    String.raw`^(.*?\S)(?: ?[${separators}] ?|, | |(?<=f|fd|ω|ohms?)[,-]?|(?=±|\+/?-))(?:${note})\)?$`,
    'i',
  );

const RESISTOR_NOTE = trailing(`${TOLERANCE}|${WATTAGE}`, '/(');
const CAPACITOR_NOTE = trailing(`${TOLERANCE}|${RATING}`, '/(@x×');
const RATING_BEFORE = new RegExp(String.raw`^${RATING}(?: ?/ ?|,? )(.+)$`, 'i');

/** IEC 60062 tolerance letters after a coded value: 4K7J, 100nK. A small k or m would be a second prefix. */
const RESISTOR_LETTER = /^(\d+[RKMrkm]\d*)[FGJfgj]$|^(\d+[RKM]\d+)[KM]$/;
const CAPACITOR_LETTER = /^([\d.,]*[pnu]\d*)[JKMjk]\d{0,3}$/;

/** An optional voltage code, two digits and a count of zeros in pF, then a tolerance letter and volts. */
const MARKING = /^(?:[0-3][a-z] ?)?(\d\d)([1-7])(?: ?[gjkmz](?: ?\d{2,4}v?)?)?$/i;

function without(note: RegExp, text: string): string {
  const rest = note.exec(text)?.[1];
  return rest === undefined ? text : without(note, rest);
}

/** The value alone, from a resistor as a shop or a parts list gives it: `10k 1% 1/4W`. */
export const bareResistor = (text: string): string =>
  without(RESISTOR_NOTE, text).replace(RESISTOR_LETTER, '$1$2');

/** The same for a capacitor: `10uF/16V`, `16V 10uF`, `100nK63`. */
export const bareCapacitor = (text: string): string =>
  without(CAPACITOR_NOTE, text).replace(RATING_BEFORE, '$1').replace(CAPACITOR_LETTER, '$1');

/** The farads that a three-digit marking such as `104` or `2A104J` stands for. */
export function markedFarads(text: string): number | undefined {
  const [, digits, zeros] = MARKING.exec(text) ?? [];
  return E24_DIGITS.includes(Number(digits)) ? fromDigits(digits!, Number(zeros) - 12) : undefined;
}
