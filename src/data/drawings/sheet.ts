import type { Circuit } from '../../types/circuit';
import type { Size } from '../../types/drawing';
import { clamp } from '../values/clamp';
import { GRID } from './layouts/layout';
import { LAYOUTS } from './layouts/table';

/** The smallest text, of 11 units, is never under 9 points. */
const [LEAST_SCALE, MOST_SCALE] = [0.82, 1.3];
/** Rows any closer than this share of the grid's would make labels touch. */
const TIGHTEST = 0.8;
/** A sheet stretched further would be a few long wires. */
const [WIDEST, TALLEST] = [1.5 * GRID.width, 1.3];
/** Points kept clear at each side, where the room allows. */
const MARGIN = 8;

/** A schematic's size in its own units, and the points that each unit is shown at. */
export interface Sheet extends Size {
  readonly scale: number;
}

/** The sheet that best fills `room`. It stays legible, so it is larger than a room that is too small. */
export function sheetFor(circuit: Circuit, room: Size): Sheet {
  const { height } = LAYOUTS[circuit.topology.id](circuit);
  const across = room.width - 2 * MARGIN;
  const scale = clamp(Math.min(across / GRID.width, room.height / height), LEAST_SCALE, MOST_SCALE);
  return {
    scale,
    width: clamp(across / scale, GRID.width, WIDEST),
    height: clamp(room.height / scale, TIGHTEST * height, TALLEST * height),
  };
}

/** The least room that shows the whole circuit. */
export function leastRoom(circuit: Circuit): Size {
  const { width, height, scale } = sheetFor(circuit, { width: 0, height: 0 });
  return { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
}
