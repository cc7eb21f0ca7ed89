import { sum } from 'd3-array';
import type { Point, Stroke } from '../../types/drawing';
import type { Timeline } from '../../types/scope';
import { capacitorVolts, intervalsBetween, periodOf, type PlacedInterval } from '../timer/timeline';
import { clamp } from '../values/clamp';
import type { Lanes } from './lanes';
import { polyline, rectangle } from './shapes';
import { BAND_STYLE } from './traceKey';
import { curvePoints, squarePoints, type TimeWindow } from './tracePoints';

export const UNITS = [
  { name: 'fastest', ink: 'caution', dash: undefined },
  { name: 'slowest', ink: 'text', dash: '1 3' },
] as const;

const firstPhases = (unit: Timeline): PlacedInterval[] =>
  intervalsBetween(unit, 0, periodOf(unit) + sum(unit.opening, ({ duration }) => duration)).slice(0, 2);

/** Where every unit between the two falls, in the first cycle. Later they spread over everything. */
function envelopeBand(units: readonly [Timeline, Timeline], window: TimeWindow, lanes: Lanes): string {
  const { output, capacitor } = lanes;
  const x = (time: number): number => window.x(clamp(time, window.from, window.to));
  // What lies outside the window collapses onto its border.
  const curve = ({ start, interval }: PlacedInterval): Point[] => [
    [x(start), capacitor.y(capacitorVolts(interval, 0))],
    ...curvePoints([{ start, interval }], window, capacitor.y),
    [x(start + interval.duration), capacitor.y(capacitorVolts(interval, interval.duration))],
  ];
  const top = output.y(units[0].volts.high);

  return firstPhases(units[0])
    .map((fast, index) => {
      const slow = firstPhases(units[1])[index]!;
      // Every outline runs the same way round, so that overlaps add up and do not cancel.
      const [upper, lower] = fast.interval.isHigh ? [fast, slow] : [slow, fast];
      const edges = rectangle(x(fast.start), top, x(slow.start) - x(fast.start), output.bottom - top);
      return `${edges}${polyline([...curve(upper), ...curve(lower).reverse()])}z`;
    })
    .join('');
}

/** The fastest and the slowest unit, each with its output in a lane of its own. */
export const envelopeStrokes = (
  units: readonly [Timeline, Timeline],
  window: TimeWindow,
  lanes: Lanes,
): Stroke[] => [
  { ...BAND_STYLE, id: 'envelope-band', d: envelopeBand(units, window, lanes) },
  ...UNITS.map(({ name, ink, dash }, index) => {
    const intervals = intervalsBetween(units[index]!, window.from, window.to);
    const { top, bottom } = lanes.units[index]!;
    return {
      id: `envelope-${name}`,
      stroke: ink,
      dash,
      width: 1.25,
      d:
        polyline(squarePoints(intervals, window, top, bottom)) +
        polyline(curvePoints(intervals, window, lanes.capacitor.y)),
    };
  }),
];
