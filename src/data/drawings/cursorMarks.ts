import { sort } from 'd3-array';
import type { Label, Stroke } from '../../types/drawing';
import type { Timeline } from '../../types/scope';
import { momentAt } from '../timer/timeline';
import { AXIS_TEXT } from './axis';
import type { LaneOptions, Lanes } from './lanes';
import { circle, labelStyle, line } from './shapes';
import type { TimeWindow } from './tracePoints';

const cursorName = labelStyle(AXIS_TEXT, 'text', true);

/** The cursors' lines and dots. Their letters have a row of their own at the top, and face away from each other. */
export function cursorMarks(
  lead: Timeline,
  cursors: NonNullable<LaneOptions['cursors']>,
  { from, to, x }: TimeWindow,
  { trigger, output, capacitor }: Lanes,
): [Stroke, Label[]] {
  const shown = sort(
    cursors.filter(({ time }) => time >= from && time <= to),
    ({ time }) => time,
  );
  const marks = shown.map(({ time }) => {
    const at = momentAt(lead, time);
    const dots = circle([x(time), output.y(at.output)], 4) + circle([x(time), capacitor.y(at.capacitor)], 4);
    return (
      line(x(time), 3, x(time), 12) + line(x(time), (trigger ?? output).top, x(time), capacitor.bottom) + dots
    );
  });
  const names = shown.map(({ name, time }, index) =>
    index === 0 ? cursorName(name, x(time) - 3, 12, 'end') : cursorName(name, x(time) + 3, 12),
  );
  return [{ id: 'cursor', d: marks.join(''), stroke: 'text', fill: 'text' }, names];
}
