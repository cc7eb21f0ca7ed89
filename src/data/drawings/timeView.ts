import type { TimeView } from '../../types/drawing';
import { clamp } from './shapes';

export const MAX_ZOOM = 1000;
export const WHOLE_VIEW: TimeView = { zoom: 1, start: 0 };

/**
 * Zooms by `scale`, and puts the moment that was at `grabbed` under `heldAt`. Both are fractions of the
 * plot's width. A gesture always passes the view that it began with, so errors cannot build up.
 */
export function moveView(view: TimeView, scale: number, grabbed: number, heldAt: number = grabbed): TimeView {
  const zoom = clamp(view.zoom * scale, 1, MAX_ZOOM);
  return { zoom, start: clamp(view.start + grabbed / view.zoom - heldAt / zoom, 0, 1 - 1 / zoom) };
}

export const timeAt = (duration: number, { zoom, start }: TimeView, fraction: number): number =>
  duration * (start + fraction / zoom);
