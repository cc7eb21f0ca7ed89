import { sum } from 'd3-array';
import type { Interval, Moment, Timeline } from '../../types/scope';
import type { Arc, Phase } from '../../types/timer';

export interface PlacedInterval {
  readonly start: number;
  readonly interval: Interval;
}

export function arcVolts({ from, target, tau }: Arc, elapsed: number): number {
  'worklet';
  return tau > 0 ? target + (from - target) * Math.exp(-elapsed / tau) : target;
}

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
  'worklet';
  let elapsed = sinceStart;
  let index = 0;
  while (index < interval.arcs.length - 1 && elapsed > interval.arcs[index]!.duration)
    elapsed -= interval.arcs[index++]!.duration;
  return arcVolts(interval.arcs[index]!, elapsed);
}

export function momentAt({ opening, cycle, volts }: Timeline, time: number): Moment {
  'worklet';
  let [index, elapsed] = [0, time];
  while (index < opening.length && elapsed >= opening[index]!.duration) elapsed -= opening[index++]!.duration;
  let interval = opening[index];
  if (!interval) {
    const period = cycle.reduce((total, { duration }) => total + duration, 0);
    // A time that rounding leaves just short of an edge is on it.
    const slack = 1e-12 * period;
    const turns = Math.floor((elapsed + slack) / period);
    let place = 0;
    elapsed -= turns * period;
    while (place < cycle.length - 1 && elapsed + slack >= cycle[place]!.duration)
      elapsed -= cycle[place++]!.duration;
    index += turns * cycle.length + place;
    interval = cycle[place]!;
  }
  const { isHigh } = interval;
  return {
    index,
    isHigh,
    output: isHigh ? volts.high : volts.low,
    capacitor: capacitorVolts(interval, Math.max(elapsed, 0)),
  };
}
