import { sum } from 'd3-array';
import type { Interval, Timeline } from '../../types/scope';
import type { Arc, Phase } from '../../types/timer';

export interface PlacedInterval {
  readonly start: number;
  readonly interval: Interval;
}

export const arcVolts = ({ from, target, tau }: Arc, elapsed: number): number =>
  tau > 0 ? target + (from - target) * Math.exp(-elapsed / tau) : target;

export const periodOf = ({ cycle }: Timeline): number => sum(cycle, (interval) => interval.duration);

/** The intervals that overlap a stretch of time, in order. */
export function intervalsBetween(timeline: Timeline, from: number, to: number): PlacedInterval[] {
  const { opening, cycle } = timeline;
  const placed: PlacedInterval[] = [];
  let start = 0;
  const place = (interval: Interval): void => {
    if (start <= to && (start >= from || start + interval.duration > from)) placed.push({ start, interval });
    start += interval.duration;
  };
  opening.forEach(place);
  const period = periodOf(timeline);
  // One period short, so that rounding cannot skip the interval that holds `from`.
  start += period * Math.max(0, Math.floor((from - start) / period) - 1);
  while (start <= to) cycle.forEach(place);
  return placed;
}

export function capacitorVolts(interval: Phase, sinceStart: number): number {
  let elapsed = sinceStart;
  let index = 0;
  while (index < interval.arcs.length - 1 && elapsed > interval.arcs[index]!.duration)
    elapsed -= interval.arcs[index++]!.duration;
  return arcVolts(interval.arcs[index]!, elapsed);
}

export function voltsAt(timeline: Timeline, time: number): { output: number; capacitor: number } {
  const { start, interval } = intervalsBetween(timeline, time, time).at(-1)!;
  return {
    output: timeline.volts[interval.isHigh ? 'high' : 'low'],
    capacitor: capacitorVolts(interval, time - start),
  };
}
