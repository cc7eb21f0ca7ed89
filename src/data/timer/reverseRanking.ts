import type { ReverseQuery, ReverseRow, Target } from '../../types/reverse';
import type { Times } from '../../types/timer';

/**
 * The least error of any circuit whose high and low times lie between these two.
 * With both the same it is that circuit's error: the larger of the frequency (or time) error in percent
 * and the duty error in points.
 */
export function leastError({ quantity, value, dutyPct }: Target, leastDuty: Times, mostDuty: Times): number {
  const pulse = dutyPct === undefined;
  const minTime = pulse ? leastDuty.high : leastDuty.high + mostDuty.low;
  const maxTime = pulse ? mostDuty.high : mostDuty.high + leastDuty.low;
  if (minTime === Infinity) return Infinity;

  const mainError =
    quantity === 'time'
      ? Math.max(0, minTime / value - 1, 1 - maxTime / value)
      : Math.max(0, 1 / (maxTime * value) - 1, 1 - 1 / (minTime * value));
  if (pulse) return 100 * mainError;

  const minDuty = 100 / (1 + leastDuty.low / leastDuty.high);
  const maxDuty = 100 / (1 + mostDuty.low / mostDuty.high);
  return Math.max(100 * mainError, minDuty - dutyPct, dutyPct - maxDuty);
}

/** Errors this close are equal: they differ only by rounding. */
export const ERROR_RESOLUTION = 1e-7;

/** Mid-range resistors draw little current and are little affected by leakage. */
const COMFORTABLE_OHMS = 33e3;

function sortKey({ target, aim }: ReverseQuery, row: ReverseRow): number[] {
  const { mode, r1, r2, c } = row.circuit;
  const { high, low } = row[aim];
  // Counting the whole period as one pulse leaves the duty out.
  const period = { high: mode === 'mono' ? high : high + low, low: 0 };
  const mainError = leastError({ ...target, dutyPct: undefined }, period, period);
  return [
    Math.round(row.errorPct / ERROR_RESOLUTION),
    mode === 'pwm' ? 1 : 0,
    Math.round(mainError / ERROR_RESOLUTION),
    Math.abs(Math.log(Math.sqrt(r1 * (r2 || r1)) / COMFORTABLE_OHMS)),
    c,
    r1,
  ];
}

/** The same for circuits that differ only by a power of ten moved between the resistors and C. */
export function familyOf({ circuit: { mode, r1, r2, c } }: ReverseRow): string {
  return `${mode} ${parseFloat(c.toExponential(9).slice(0, 11))} ${(r1 * c).toPrecision(9)} ${(r2 * c).toPrecision(9)}`;
}

/** By error, then fewer parts, then frequency error alone, then comfortable resistors; one row a family. */
export function ranked(query: ReverseQuery, rows: readonly ReverseRow[]): ReverseRow[] {
  const families = new Set<string>();
  return rows
    .map((row) => ({ row, key: sortKey(query, row) }))
    .sort((a, b) => a.key.reduce((order, term, index) => order || term - b.key[index]!, 0))
    .map(({ row }) => row)
    .filter((row) => families.size < families.add(familyOf(row)).size);
}
