import { bisectLeft, bisectRight, least, range } from 'd3-array';
import type { ResistorSeries, Series, StandardSeries } from '../../types/values';
import { fromDigits } from './units';

export const SERIES_CHOICES = ['none', 'E12', 'E24'] as const satisfies readonly Series[];

/** IEC 60063. E12 is every second value and E6 every fourth. */
export const E24_DIGITS: readonly number[] = [
  10, 11, 12, 13, 15, 16, 18, 20, 22, 24, 27, 30, 33, 36, 39, 43, 47, 51, 56, 62, 68, 75, 82, 91,
];

/** From 1e-12 to past 1e7, which spans every capacitor and resistor. */
const table = (stride: number): number[] =>
  range(-13, 7).flatMap((exponent) =>
    E24_DIGITS.filter((_, index) => index % stride === 0).map((digits) => fromDigits(digits, exponent)),
  );

/** The values that pots are sold in, from 100 Ω to 1 MΩ. */
export const POTS: readonly number[] = [
  ...range(1, 5).flatMap((exponent) =>
    [10, 20, 22, 25, 47, 50].map((digits) => fromDigits(digits, exponent)),
  ),
  1e6,
];

const TABLES: Readonly<Record<StandardSeries, readonly number[]>> = {
  E6: table(4),
  E12: table(2),
  E24: table(1),
  pots: POTS,
};

/** The series that stands in where one is needed and the user chose none. */
export const orE24 = (series: Series): ResistorSeries => (series === 'none' ? 'E24' : series);

export const standardValues = (series: StandardSeries, min: number, max: number): number[] =>
  TABLES[series].slice(bisectLeft(TABLES[series], min), bisectRight(TABLES[series], max));

/** The position of the nearest of some rising values, on a log scale. */
export function nearestIndex(values: readonly number[], value: number): number {
  const above = Math.min(bisectLeft(values, value), values.length - 1);
  const below = Math.max(above - 1, 0);
  return value * value < values[below]! * values[above]! ? below : above;
}

export const snap = (value: number, series: Series | StandardSeries): number =>
  series === 'none' ? value : TABLES[series][nearestIndex(TABLES[series], value)]!;

/** The `count` standard values on each side of a value, within limits. One that is standard counts as below. */
export function neighbours(
  value: number,
  series: StandardSeries,
  min: number,
  max: number,
  count = 1,
): number[] {
  const above = bisectRight(TABLES[series], value);
  return TABLES[series]
    .slice(Math.max(above - count, 0), above + count)
    .filter((near) => near >= min && near <= max);
}

/** The two standard resistors whose sum is nearest to a value, the larger first. */
export function twoInSeries(ohms: number, series: ResistorSeries): [number, number] | undefined {
  const pairs = standardValues(series, ohms / 2, ohms - 1)
    .reverse()
    .map((first): [number, number] => [first, snap(ohms - first, series)]);
  return least(pairs, ([first, second]) => Math.abs(first + second - ohms));
}

/** Whether a resistor is in E96 and not in E24, and so is sold only at 1 % or better. */
export function isOnePercent(ohms: number): boolean {
  return (
    snap(ohms, 'E24') !== ohms &&
    Number((10 ** (Math.round(96 * Math.log10(ohms)) / 96)).toPrecision(3)) === ohms
  );
}

/** The two resistors that make a value which is not sold, if two come within 0.5 %. */
export function builtFromTwo(ohms: number): [number, number] | undefined {
  const pair = snap(ohms, 'E24') === ohms || isOnePercent(ohms) ? undefined : twoInSeries(ohms, 'E24');
  return pair && Math.abs((pair[0] + pair[1]) / ohms - 1) <= 0.005 ? pair : undefined;
}
