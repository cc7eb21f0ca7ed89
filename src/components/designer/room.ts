import { figureNames } from '../../data/timer/figures';
import { clamp } from '../../data/values/clamp';
import type { Topology } from '../../types/circuit';
import type { Size } from '../../types/drawing';
import type { Figures } from '../../types/timer';

export const TOOLBAR_HEIGHT = 48;
const CONTROLS_WIDTH = 390;

/** `tight` is a small phone in landscape or with its keyboard open, where only the main figures and the graph fit. */
export type Density = 'full' | 'compact' | 'tight';

export interface DisplayRoom extends Size {
  /** The controls sit beside the display, and not under it. */
  readonly wide: boolean;
  readonly density: Density;
}

/** The display's size never depends on the results, so the controls stay under the thumb. */
export function displayRoom({ width, height }: Size, window: Size): DisplayRoom {
  const wide = width >= 560 && window.width > window.height;
  const size = wide
    ? { width: width - Math.min(CONTROLS_WIDTH, width / 2), height: height - TOOLBAR_HEIGHT }
    : { width, height: height < 480 ? clamp(height - 160, 130, 270) : clamp(0.455 * height, 284, 520) };
  return { ...size, wide, density: size.height < 260 ? 'tight' : size.height < 325 ? 'compact' : 'full' };
}

/** The figures on the display, with the main one first. The rest are in the table under the controls. */
export function figuresOnDisplay(topology: Topology, density: Density): readonly (keyof Figures)[] {
  return figureNames(topology).slice(0, topology.oneShot ? 1 : density === 'full' ? 4 : 2);
}
