import type { TimeView } from '../../types/drawing';
import type { Scope } from '../../types/scope';
import { periodOf, intervalsBetween } from '../timer/timeline';
import { clamp } from '../values/clamp';

export const MAX_ZOOM = 1000;
export const WHOLE_VIEW: TimeView = { zoom: 1, start: 0 };

/** The time axis is kept while this many periods fit on it. At 1.25, the step from 10 to 22 µF still moves the trace. */
const [FEWEST_PERIODS, MOST_PERIODS] = [1.25, 8];
/** A pulse takes two thirds of the time between triggers. */
const [FEWEST_PULSES, MOST_PULSES] = [0.7, 2.5];

/** The first of some earlier time spans that still suits the scope, or else three periods or one pulse. */
export function heldSpan(
  { period, duration, trigger, stalls }: Scope,
  ...spans: (number | undefined)[]
): number {
  const [fewest, most] = trigger ? [FEWEST_PULSES, MOST_PULSES] : [FEWEST_PERIODS, MOST_PERIODS];
  return (
    spans.find((span) => span && !stalls && span >= fewest * period && span <= most * period) ??
    (trigger ? period : duration)
  );
}

/**
 * Zooms by `scale`, and puts the moment that was at `grabbed` under `heldAt`. Both are fractions of the
 * plot's width. A gesture always passes the view that it began with, so errors cannot build up.
 */
export function moveView(view: TimeView, scale: number, grabbed: number, heldAt: number = grabbed): TimeView {
  const zoom = clamp(view.zoom * scale, 1, MAX_ZOOM);
  return { zoom, start: clamp(view.start + grabbed / view.zoom - heldAt / zoom, 0, 1 - 1 / zoom) };
}

/** A zoomed view of the same moments, once the whole span is `times` as long. */
export const stretchedView = (view: TimeView, times: number): TimeView =>
  view.zoom === 1 ? view : moveView({ ...view, start: view.start / times }, times, 0);

export const timeAt = (duration: number, { zoom, start }: TimeView, fraction: number): number =>
  duration * (start + fraction / zoom);

/** Where a time lies across the plot: 0 at its left, and 1 at its right. */
export const fractionAt = (duration: number, { zoom, start }: TimeView, time: number): number =>
  (time / duration - start) * zoom;

/** The nearest edge of a drawn trace within `reach` of a time, or else that time. */
export function caughtOnEdge({ lead, other, standsOut }: Scope, time: number, reach: number): number {
  const edges = [lead, ...(other && standsOut ? [other] : [])]
    .filter((trace) => periodOf(trace) > reach)
    .flatMap((trace) => intervalsBetween(trace, Math.max(time - reach, 0), time + reach))
    .map(({ start }) => start)
    .filter((edge) => Math.abs(edge - time) <= reach);
  return edges.sort((a, b) => Math.abs(a - time) - Math.abs(b - time))[0] ?? time;
}
