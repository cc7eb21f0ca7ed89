import { clamp } from '../../data/values/clamp';
import type { Size } from '../../types/drawing';
import type { Terms } from '../../types/timer';

export const TOOLBAR_HEIGHT = 48;
const CONTROLS_WIDTH = 390;
const THREE_FIELDS = 244;
/** The main figures, a line or two, the keys, and 140 points of graph. */
const LEAST_DISPLAY = 302;

/** How many figures there is room for. `tight` has only the main one. */
export type Density = 'full' | 'compact' | 'tight';

export interface DisplayRoom extends Size {
  /** The controls sit beside the display, and not under it. */
  readonly wide: boolean;
  readonly density: Density;
  /** A small phone in landscape, or with its keyboard open. */
  readonly cramped: boolean;
}

/** The display's size never depends on the results, so the controls stay under the thumb. */
export function displayRoom({ width, height }: Size, window: Size, withSchematic: boolean): DisplayRoom {
  const wide = width >= 560 && window.width > window.height;
  const size = wide
    ? { width: width - Math.min(CONTROLS_WIDTH, width / 2), height: height - TOOLBAR_HEIGHT }
    : {
        width,
        height:
          height < 480
            ? clamp(height - 160, 130, 270)
            : clamp(height - TOOLBAR_HEIGHT - THREE_FIELDS, LEAST_DISPLAY, 620),
      };
  return {
    ...size,
    wide,
    cramped: size.height <= 270,
    density: withSchematic || size.height < 320 ? 'tight' : size.height < 370 ? 'compact' : 'full',
  };
}

type ShownFigure = Terms['main'] | 'duty';

/** The figures on the display, with the main one first. The rest are in the table under the controls. */
export function figuresOnDisplay(
  main: Terms['main'],
  density: Density,
): readonly [Terms['main'], ...ShownFigure[]] {
  if (main === 'high' || density === 'tight') return [main];
  return density === 'compact'
    ? [main, 'duty']
    : [main, 'duty', main === 'period' ? 'frequency' : 'period', 'high'];
}
