import type { DecimalMark } from '../../types/values';

interface Numeral {
  /** Digits with at most one `.`, ready for `Number`. */
  readonly digits: string;
  /** The decimal reading, where `digits` took a lone mark to group thousands. */
  readonly asDecimal?: string;
}

export const otherMark = (mark: DecimalMark): DecimalMark => (mark === '.' ? ',' : '.');

const GROUPED: Readonly<Record<DecimalMark, RegExp>> = {
  '.': /^[1-9]\d{0,2}(\.\d{3})+$/,
  ',': /^[1-9]\d{0,2}(,\d{3})+$/,
};

/** Resolves spaces, points and commas. `undefined` means that they fit no reading. */
export function readNumeral(text: string, mark: DecimalMark): Numeral | undefined {
  const joined = text.replace(/^[1-9]\d{0,2}([ '’]\d{3})+(?!\d)/, (groups) => groups.replace(/\D/g, ''));
  if (!/^[\d.,]*$/.test(joined) || !/\d/.test(joined)) return undefined;

  const other = otherMark(mark);
  const [whole = '', fraction, ...extra] = joined.split(mark);
  if (extra.length > 0 || fraction?.includes(other)) return undefined;

  const groups = whole.split(other);
  const digits = `${groups.join('')}.${fraction ?? ''}`;
  if (groups.length === 1) return { digits };
  if (groups.length > 2 || fraction !== undefined) return GROUPED[other].test(whole) ? { digits } : undefined;

  const asDecimal = groups.join('.');
  const couldGroup = joined === text && /^[1-9]\d*\.\d{3}$/.test(asDecimal);
  return couldGroup ? { digits, asDecimal } : { digits: asDecimal };
}
