import { sum } from 'd3-array';
import type { Span, Timeline } from '../../types/scope';
import type { Arc } from '../../types/timer';

export interface PlacedSpan {
  readonly start: number;
  readonly span: Span;
}

export const arcVolts = ({ from, target, tau }: Arc, elapsed: number): number =>
  tau > 0 ? target + (from - target) * Math.exp(-elapsed / tau) : target;

export const periodOf = ({ cycle }: Timeline): number => sum(cycle, (span) => span.duration);

/** The spans that overlap a stretch of time, in order. */
export function spansBetween(timeline: Timeline, from: number, to: number): PlacedSpan[] {
  const { opening, cycle } = timeline;
  const placed: PlacedSpan[] = [];
  let start = 0;
  const place = (span: Span): void => {
    if (start <= to && (start >= from || start + span.duration > from)) placed.push({ start, span });
    start += span.duration;
  };
  opening.forEach(place);
  const period = periodOf(timeline);
  // One period short, so that rounding cannot skip the span that holds `from`.
  start += period * Math.max(0, Math.floor((from - start) / period) - 1);
  while (start <= to) cycle.forEach(place);
  return placed;
}

export function capacitorVolts(span: Span, sinceStart: number): number {
  let elapsed = sinceStart;
  let index = 0;
  while (index < span.arcs.length - 1 && elapsed > span.arcs[index]!.duration)
    elapsed -= span.arcs[index++]!.duration;
  return arcVolts(span.arcs[index]!, elapsed);
}

export function voltsAt(timeline: Timeline, time: number): { output: number; capacitor: number } {
  const { start, span } = spansBetween(timeline, time, time).at(-1)!;
  return { output: span.isHigh ? timeline.highVolts : 0, capacitor: capacitorVolts(span, time - start) };
}
