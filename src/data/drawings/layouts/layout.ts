import type { Circuit, ResistorName } from '../../../types/circuit';
import type { Point, Size } from '../../../types/drawing';
import type { Net, PinName, Ref } from '../../../types/wiring';
import { refOf } from '../../parts/timingParts';

/** Layouts are drawn on this grid, which is then stretched to the room there is. Symbols and text keep their size. */
export const GRID = { width: 320, height: 230 };
export const CHIP_BODY = { left: 186, right: 266, top: 58, bottom: 182 };
export const [RAIL, FLOOR] = [22, 208];
/** The three pins on the chip's left, and how far out they reach. */
export const [UPPER, MIDDLE, LOWER, LEFT_PINS] = [84, 146, 168, 176];
const RIGHT_PINS = 276;

export interface Place {
  /** The leads, in the order of the part's nets. */
  readonly from: Point;
  readonly to: Point;
  /** Where a pot's wiper is wired. */
  readonly wiper?: Point;
  readonly label: 'left' | 'right' | 'above' | 'inline';
}

export type Places = Readonly<Partial<Record<Ref, Place>>>;

/** Where things go. Wires join only where one has a point on the other. */
export interface Layout {
  readonly height: number;
  /** The outer end of each pin. */
  readonly pins: Readonly<Record<PinName, Point>>;
  readonly parts: Places;
  readonly wires: readonly (readonly Point[])[];
  readonly grounds: readonly Point[];
  /** Supply symbols besides the rail's. */
  readonly supplies: readonly Point[];
  /** Places that the name IN joins, where a wire would have to cross others. */
  readonly links: readonly Point[];
  readonly ports: Readonly<Partial<Record<Net, Point>>>;
}

export const upright = (x: number, from: number, to: number, label: Place['label']): Place => ({
  from: [x, from],
  to: [x, to],
  label,
});

/** A wire through `x, y, x, y, …`. */
export const wire = (...coordinates: number[]): Point[] =>
  coordinates.flatMap((x, index): Point[] => (index % 2 === 0 ? [[x, coordinates[index + 1]!]] : []));

/** A timing resistor in a column, sharing it with its series pot if it has one. */
export function legAt(
  circuit: Circuit,
  name: ResistorName,
  x: number,
  top: number,
  bottom: number,
  label: Place['label'] = 'left',
): Places {
  const ref = refOf(name, circuit.topology);
  if (circuit.pot === 0 || circuit.potOn !== name) return { [ref]: upright(x, top, bottom, label) };
  const middle = circuit[name] > 0 ? (top + bottom) / 2 : top;
  return {
    [ref]: upright(x, top, middle, label),
    P: { ...upright(x, middle, bottom, label), wiper: [x, bottom] },
  };
}

export const SUPPLY: Point = [240, RAIL];
const [OUTER, PORTS, RESET] = [304, 296, 204];
/** Where the control pin's wire ends. */
const CONTROL = 176;
/** A row under the sheet, for the load and a button. */
export const STRIP = 252;
export const OUT_PIN: Point = [RIGHT_PINS, UPPER];

/** A circuit's own side of the sheet. Its rail starts at `railFrom`, and C stands at `capacitorAt`. */
interface Side extends Partial<Omit<Layout, 'pins' | 'grounds'>> {
  readonly pins?: Partial<Layout['pins']>;
  readonly railFrom?: number;
  readonly capacitorAt: number;
}

/** The load lies under the sheet, at the end of a wire down the output's side. A coil's diode lies under it. */
function loadAt(
  { load, loadTo, led, coil }: Circuit,
  [outX]: Point,
): Pick<Layout, 'height' | 'parts' | 'wires' | 'grounds' | 'supplies'> {
  if (load === undefined) return { height: GRID.height, parts: {}, wires: [], grounds: [], supplies: [] };
  const at = (inset: number, y = STRIP): Point => [outX < CHIP_BODY.left ? inset : GRID.width - inset, y];
  const [corner, middle, end] = [at(4), at(led ? 86 : 124), at(158)];
  const toSupply = loadTo === 'supply';
  const foot: Point = [end[0], STRIP + 5];
  const [near, far] = coil ? [at(4, STRIP + 34), at(124, STRIP + 34)] : [middle, end];
  // An LED points along the current, and a coil's diode against it.
  const [anode, cathode] = toSupply === Boolean(led) ? [far, near] : [near, far];
  return {
    height: STRIP + (coil ? 46 : 21),
    parts: {
      RL: { from: corner, to: middle, label: 'inline' },
      D3: { from: anode, to: cathode, label: 'inline' },
    },
    wires: [
      wire(outX, UPPER, corner[0], UPPER, ...corner),
      ...(led ? [] : [[middle, end]]),
      ...(coil
        ? [
            [corner, near],
            [middle, far],
          ]
        : []),
      ...(toSupply ? [] : [[end, foot]]),
    ],
    grounds: toSupply ? [] : [foot],
    supplies: toSupply ? [end] : [],
  };
}

/** Adds what every circuit has: the chip, its supply, C, the control pin and any load. */
export function around(circuit: Circuit, side: Side): Layout {
  const { top, bottom } = CHIP_BODY;
  const { railFrom = RESET, capacitorAt } = side;
  const pins: Layout['pins'] = {
    RESET: [RESET, top - 8],
    VCC: [SUPPLY[0], top - 8],
    DISCH: [LEFT_PINS, UPPER],
    THRES: [LEFT_PINS, MIDDLE],
    TRIG: [LEFT_PINS, LOWER],
    OUT: OUT_PIN,
    CONT: [RIGHT_PINS, 128],
    GND: [SUPPLY[0], bottom + 8],
    ...side.pins,
  };
  const driven = circuit.vctl !== undefined;
  const load = loadAt(circuit, side.ports?.out ?? [PORTS, UPPER]);
  return {
    height: Math.max(side.height ?? 0, load.height),
    supplies: [...(side.supplies ?? []), ...load.supplies],
    links: side.links ?? [],
    pins,
    parts: {
      ...load.parts,
      C: upright(capacitorAt, LOWER, FLOOR, 'left'),
      C2: upright(OUTER, RAIL, 50, 'left'),
      C3: upright(PORTS, CONTROL, FLOOR, 'left'),
      ...side.parts,
    },
    wires: [
      wire(railFrom, RAIL, OUTER, RAIL),
      wire(RESET, RAIL, ...pins.RESET),
      wire(...SUPPLY, ...pins.VCC),
      wire(...pins.CONT, PORTS, pins.CONT[1], PORTS, CONTROL),
      wire(...pins.GND, pins.GND[0], FLOOR),
      wire(LEFT_PINS, LOWER, capacitorAt, LOWER),
      ...(side.ports?.out ? [] : [wire(...OUT_PIN, PORTS, UPPER)]),
      ...(side.wires ?? []),
      ...load.wires,
    ],
    grounds: [
      [capacitorAt, FLOOR],
      [pins.GND[0], FLOOR],
      [OUTER, 50],
      ...(driven ? [] : wire(PORTS, FLOOR)),
      ...load.grounds,
    ],
    ports: { out: [PORTS, UPPER], ctl: [PORTS, CONTROL], ...side.ports },
  };
}

/** Wires are level or upright. */
export const liesOn = ([x, y]: Point, [a, b]: readonly [Point, Point]): boolean =>
  (x - a[0]) * (x - b[0]) <= 0 && (y - a[1]) * (y - b[1]) <= 0;

/** Where the grid's points fall on a sheet. */
export const stretchedTo =
  ({ width, height }: Size, layout: Layout) =>
  ([x, y]: Point): Point => [Math.round((x * width) / GRID.width), Math.round((y * height) / layout.height)];
