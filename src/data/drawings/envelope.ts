import type { Point } from '../../types/drawing';
import type { Timeline } from '../../types/scope';
import { capacitorVolts, type PlacedInterval, intervalsBetween } from '../timer/timeline';
import { clamp } from '../values/clamp';
import type { Lanes } from './lanes';
import { polyline, rectangle } from './shapes';
import { curvePoints, type TimeWindow } from './traces';

/** Each phase of the fastest unit that starts by `to`, with the same phase of the slowest. */
function matchedPhases(
  [fastest, slowest]: readonly [Timeline, Timeline],
  to: number,
): [PlacedInterval, PlacedInterval][] {
  const { opening, cycle } = slowest;
  let start = 0;
  return intervalsBetween(fastest, 0, to).map((fast, index) => {
    const interval = opening[index] ?? cycle[(index - opening.length) % cycle.length]!;
    const slow = { start, interval };
    start += interval.duration;
    return [fast, slow];
  });
}

/** The area that the edges and curves of every unit between the fastest and the slowest fall in. */
export function envelopeBand(units: readonly [Timeline, Timeline], window: TimeWindow, lanes: Lanes): string {
  const { output, capacitor } = lanes;
  const x = (time: number): number => window.x(clamp(time, window.from, window.to));
  // What lies outside the window collapses onto its border.
  const curve = ({ start, interval }: PlacedInterval): Point[] => [
    [x(start), capacitor.y(capacitorVolts(interval, 0))],
    ...curvePoints([{ start, interval }], window, capacitor.y),
    [x(start + interval.duration), capacitor.y(capacitorVolts(interval, interval.duration))],
  ];
  const top = output.y(units[0].volts.high);

  return matchedPhases(units, window.to)
    .map(([fast, slow]) => {
      // Every outline runs the same way round, so that overlaps add up and do not cancel.
      const [upper, lower] = fast.interval.isHigh ? [fast, slow] : [slow, fast];
      const edges = rectangle(x(fast.start), top, x(slow.start) - x(fast.start), output.bottom - top);
      return `${edges}${polyline([...curve(upper), ...curve(lower).reverse()])}z`;
    })
    .join('');
}
