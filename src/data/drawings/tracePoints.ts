import type { Point } from '../../types/drawing';
import { arcVolts, type PlacedInterval } from '../timer/timeline';

/** The visible stretch of time, and where times fall on the drawing. */
export interface TimeWindow {
  readonly from: number;
  readonly to: number;
  readonly x: (time: number) => number;
}

type VoltsToY = (volts: number) => number;

/** A chord of τ/8 is within 0.2 % of the swing of the true curve. */
const STEPS_PER_TAU = 8;
/** After this many time constants the rest of an exponential is flat to the eye. */
const SETTLED_TAUS = 7;

/** Every edge is drawn, however close to the next, so that the narrowest pulse shows. */
export const squarePoints = (
  intervals: readonly PlacedInterval[],
  { from, to, x }: TimeWindow,
  high: number,
  low: number,
): Point[] =>
  intervals.flatMap(({ start, interval }): Point[] => [
    [x(Math.max(start, from)), interval.isHigh ? high : low],
    [x(Math.min(start + interval.duration, to)), interval.isHigh ? high : low],
  ]);

/** Samples only what is in the window, and always both ends of each arc, so that corners are exact. */
export function curvePoints(
  intervals: readonly PlacedInterval[],
  { from, to, x }: TimeWindow,
  y: VoltsToY,
): Point[] {
  const points: Point[] = [];
  for (const { start, interval } of intervals) {
    const end = Math.min(start + interval.duration, to);
    let arcStart = start;
    for (const arc of interval.arcs) {
      const first = Math.max(from - arcStart, 0);
      const last = Math.min(end - arcStart, arc.duration);
      if (first <= last) {
        const curved = Math.max(0, Math.min(last, SETTLED_TAUS * arc.tau) - first);
        const steps = curved > 0 ? Math.ceil((STEPS_PER_TAU * curved) / arc.tau) : 0;
        for (let step = 0; step <= steps; step += 1) {
          const elapsed = first + (step && (curved * step) / steps);
          points.push([x(arcStart + elapsed), y(arcVolts(arc, elapsed))]);
        }
        if (last - first > curved) points.push([x(arcStart + last), y(arcVolts(arc, last))]);
      }
      arcStart += arc.duration;
    }
  }
  return points;
}
