import { clamp } from '../../data/values/clamp';
import type { Size } from '../../types/drawing';
import type { Terms } from '../../types/timer';

export const TOOLBAR_HEIGHT = 48;
const CONTROLS_WIDTH = 390;
const [ONE_FIELD, THREE_FIELDS] = [84, 244];
/** Enough for a whole schematic over a graph. */
const WITH_SCHEMATIC = 490;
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
  const least = withSchematic ? Math.min(height - TOOLBAR_HEIGHT - ONE_FIELD, WITH_SCHEMATIC) : LEAST_DISPLAY;
  const size = wide
    ? { width: width - Math.min(CONTROLS_WIDTH, width / 2), height: height - TOOLBAR_HEIGHT }
    : {
        width,
        height:
          height < 480
            ? clamp(height - 160, 130, 270)
            : clamp(height - TOOLBAR_HEIGHT - THREE_FIELDS, least, 620),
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

/** The schematic stands over the graph, or beside it where the room is low and wide. In the least room it is alone. */
export function shared({ width, height }: Size): { schematic: Size; graph?: Size } {
  if (height >= 205) {
    const beneath = Math.floor(Math.max(clamp(0.38 * height, 88, 118), height - 290));
    return { schematic: { width, height: height - beneath }, graph: { width, height: beneath } };
  }
  const half = { width: Math.floor(width / 2), height };
  return width >= 320 ? { schematic: half, graph: half } : { schematic: { width, height } };
}
