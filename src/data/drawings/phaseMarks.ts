import { least } from 'd3-array';
import type { Label } from '../../types/drawing';
import type { Words } from '../locales/words';
import type { PlacedInterval } from '../timer/timeline';
import { clamp } from '../values/clamp';
import { formatResult } from '../values/format';
import { AXIS_TEXT } from './axis';
import { labelStyle, line, textWidth } from './shapes';
import type { TimeWindow } from './tracePoints';

const GAP = 8;
const markLabel = labelStyle(AXIS_TEXT, 'text');

interface MarkRow {
  /** The height of the dimension lines. Their labels sit above. */
  readonly y: number;
  /** Labels stay right of this, clear of the lane's title. */
  readonly left: number;
  readonly withLow: boolean;
}

/** Dimension lines over one high and one low phase, with their labels kept apart and in view. */
export function phaseMarks(
  intervals: readonly PlacedInterval[],
  { from, to, x }: TimeWindow,
  { y, left, withLow }: MarkRow,
  { t, style }: Words,
): { d: string; labels: Label[] } {
  const middleOf = ({ start, interval }: PlacedInterval): number =>
    (Math.max(start, from) + Math.min(start + interval.duration, to)) / 2;
  const nearest = (isHigh: boolean, fraction: number): PlacedInterval | undefined =>
    least(
      intervals.filter(({ interval }) => interval.isHigh === isHigh),
      (placed) => Math.abs(middleOf(placed) - from - fraction * (to - from)),
    );

  const marks = [nearest(true, 0.45), withLow ? nearest(false, 0.85) : undefined]
    .filter((placed) => placed !== undefined)
    .sort((a, b) => a.start - b.start)
    .map((placed) => {
      const text = `${t(placed.interval.isHigh ? 'graph.high' : 'graph.low')} ${formatResult(placed.interval.duration, 'time', style)}`;
      return { ...placed, text, width: textWidth(text, AXIS_TEXT), middle: x(middleOf(placed)) };
    });

  let d = '';
  let free = left;
  const labels = marks.flatMap(({ start, interval, text, width, middle }, index) => {
    const end = start + interval.duration;
    d += line(x(Math.max(start, from)), y, x(Math.min(end, to)), y);
    for (const edge of [start, end])
      if (edge >= from && x(edge) <= x(to) + 0.5) d += line(x(edge), y - 3, x(edge), y + 3);

    const next = marks[index + 1];
    const centre = clamp(middle, free + width / 2, x(to) - (next ? next.width + GAP : 0) - width / 2);
    free = centre + width / 2 + GAP;
    return free - GAP <= x(to) + GAP ? [markLabel(text, centre, y - 5, 'middle')] : [];
  });
  return { d, labels };
}
