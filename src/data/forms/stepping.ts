import type { PartName } from '../../types/timer';
import type { Entry, Series, StandardSeries } from '../../types/values';
import { entryOf, readField, valueOf } from '../values/entry';
import { parseEntry } from '../values/parse';
import { orE24, snap, standardValues, stepValue } from '../values/series';
import { PART_RULES } from './designer';

/** Only resistors snap. */
export const snappingFor = (part: PartName, series: Series): Series => (part === 'c' ? 'none' : series);

/** Capacitors are seldom sold in finer steps than E12. */
const stepsFor = (part: PartName, series: Series): StandardSeries => (part === 'c' ? 'E12' : orE24(series));

/** The value that results use for a part's text. */
export function usedValue(part: PartName, entry: Entry, series: Series): number | undefined {
  const typed = valueOf(readField(entry, PART_RULES[part]));
  return typed && snap(typed, snappingFor(part, series));
}

/** Standard values are evenly spaced on a log scale, so a slider over their positions is logarithmic. */
export function sliderStops(part: PartName, series: Series): number[] {
  const { min, max } = PART_RULES[part];
  return standardValues(stepsFor(part, series), part === 'c' ? min : 100, max);
}

/** The next standard value. An out-of-range field comes back into range, and a blank one starts mid-range. */
export function stepped(part: PartName, entry: Entry, series: Series, direction: 1 | -1): Entry {
  const { min, max, quantity } = PART_RULES[part];
  const current = usedValue(part, entry, series) ?? valueOf(parseEntry(entry, quantity));
  const next = current
    ? (stepValue(current, stepsFor(part, series), direction) ?? current)
    : part === 'c'
      ? 100e-9
      : 10e3;
  return entryOf(Math.min(Math.max(next, min), max), entry.unit);
}
