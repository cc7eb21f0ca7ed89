import { clamp } from '../../data/values/clamp';
import type { Size } from '../../types/drawing';
import type { Terms } from '../../types/timer';
import type { UnitStyle } from '../../types/values';

export const TOOLBAR_HEIGHT = 48;
const CONTROLS_WIDTH = 390;
/** A labelled field, with the gap after it, and the row that leads to the optional parts. */
const [FIELD_ROW, MORE_ROW] = [70, 44];
const MAIN_FIELDS = 4 * FIELD_ROW + 6;
/** The readout, the slot and the keys. */
export const AROUND_GRAPH = 164;
const [LEAST_GRAPH, AMPLE_GRAPH] = [140, 240];
/** Enough for a whole schematic over a graph. */
const WITH_SCHEMATIC = 540;
const MOST_DISPLAY = 760;
/** Under these heights the readout has only its main figures, and then the slot goes. */
const [LEAST_FULL, LEAST_FULL_WITH_SCHEMATIC, LEAST_WITH_SLOT] = [300, 360, 220];

export interface DisplayRoom extends Size {
  /** The toolbar and the controls sit beside the display, and not above and under it. */
  readonly wide: boolean;
  /** A small phone in landscape, or any with its keyboard open. */
  readonly cramped: boolean;
  readonly hasSlot: boolean;
  readonly withSchematic: boolean;
}

/** Whether the schematic and the graph both fit without hiding a field, as on a tablet. */
const hasRoomForBoth = ({ width, height }: Size): boolean => Math.min(width, height) >= 700;

/** Over the controls, the display takes what R1, R2, C and Vcc leave. */
function heightOver(height: number, withSchematic: boolean): number {
  if (height < 480) return clamp(height - 160, 130, 270);
  const free = height - TOOLBAR_HEIGHT;
  const left = free - MAIN_FIELDS;
  const own = left - MORE_ROW >= AROUND_GRAPH + AMPLE_GRAPH ? left - MORE_ROW : left;
  const least = withSchematic ? Math.min(free - FIELD_ROW - 16, WITH_SCHEMATIC) : AROUND_GRAPH + LEAST_GRAPH;
  return clamp(own, least, MOST_DISPLAY);
}

/** The display's size never depends on the circuit or its results, so the controls stay under the thumb. */
export function displayRoom(
  { width, height }: Size,
  window: Size,
  withSchematic = hasRoomForBoth(window),
): DisplayRoom {
  const wide = width >= 560 && window.width > window.height;
  const size = wide
    ? { width: width - Math.min(CONTROLS_WIDTH, width / 2), height }
    : { width, height: heightOver(height, withSchematic) };
  return {
    ...size,
    wide,
    withSchematic,
    cramped: size.height < (withSchematic ? LEAST_FULL_WITH_SCHEMATIC : LEAST_FULL),
    hasSlot: size.height >= LEAST_WITH_SLOT,
  };
}

type ShownFigure = Terms['main'] | 'duty';

/** One answer's figures on the display, with the main one first. The rest are in the table under the controls. */
export function figuresOnDisplay(
  main: Terms['main'],
  leads: boolean,
  cramped: boolean,
  units: UnitStyle,
): readonly [Terms['main'], ...ShownFigure[]] {
  if (main === 'high' || cramped) return [main];
  // Without prefixes, a third figure may be too long for the line.
  return leads && units === 'prefixed'
    ? [main, 'duty', main === 'period' ? 'frequency' : 'period']
    : [main, 'duty'];
}
