import { range } from 'd3-array';
import type { DesignerField } from '../../types/forms';
import type { FieldRule, Series } from '../../types/values';
import { clamp } from '../values/clamp';
import { orE24, standardValues } from '../values/series';

/** Only fixed resistors snap. */
export const snappingFor = (field: DesignerField, series: Series): Series =>
  field === 'r1' || field === 'r2' ? series : 'none';

const evenly = (min: number, max: number, perUnit: number): number[] =>
  range(Math.ceil(min * perUnit), Math.floor(max * perUnit) + 1).map((count) => count / perUnit);

/** The values that a field's keys and slider move through. Capacitors are seldom sold in finer steps than E12. */
export function stopsOf(field: DesignerField, { quantity, min, max }: FieldRule, series: Series): number[] {
  if (quantity === 'percent') return evenly(min, max, 1);
  if (quantity === 'voltage') return evenly(min, max, 10);
  return standardValues(
    field === 'pot' ? 'pots' : quantity === 'resistance' ? orE24(series) : 'E12',
    min,
    max,
  );
}

/** The stop that lies `steps` from a value. The first step from between two stops lands on one of them. */
export function stopFrom(stops: readonly number[], value: number, steps: number): number {
  const above = stops.findIndex((stop) => stop >= value);
  const index = above < 0 ? stops.length : above;
  const moved = steps > 0 && stops[index] !== value ? index + steps - 1 : index + steps;
  return steps === 0 ? value : stops[clamp(moved, 0, stops.length - 1)]!;
}
