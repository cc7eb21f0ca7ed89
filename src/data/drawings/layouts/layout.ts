import type { Circuit, ResistorName } from '../../../types/circuit';
import type { Point } from '../../../types/drawing';
import type { Net, PinName, Ref } from '../../../types/wiring';
import { refOf } from '../../timer/parts';

/** Layouts are drawn on this grid, which is then stretched to the room there is. Symbols and text keep their size. */
export const GRID = { width: 320, height: 230 };
export const CHIP_BODY = { left: 186, right: 266, top: 58, bottom: 182 };
export const [RAIL, FLOOR] = [22, 216];
/** The three pins on the chip's left, and how far out they reach. */
export const [UPPER, MIDDLE, LOWER, LEFT_PINS] = [84, 146, 168, 176];
const RIGHT_PINS = 276;

export interface Place {
  /** The leads, in the order of the part's nets. */
  readonly from: Point;
  readonly to: Point;
  /** Where a pot's wiper is wired. */
  readonly wiper?: Point;
  readonly label: 'left' | 'right' | 'above';
}

export type Places = Readonly<Partial<Record<Ref, Place>>>;

/** Where things go. Wires join only where one has a point on the other. */
export interface Layout {
  /** The outer end of each pin. */
  readonly pins: Readonly<Record<PinName, Point>>;
  readonly parts: Places;
  readonly wires: readonly (readonly Point[])[];
  readonly grounds: readonly Point[];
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
export function legAt(circuit: Circuit, name: ResistorName, x: number, top: number, bottom: number): Places {
  const ref = refOf(name, circuit.topology);
  if (circuit.pot === 0 || circuit.potOn !== name) return { [ref]: upright(x, top, bottom, 'left') };
  const middle = circuit[name] > 0 ? (top + bottom) / 2 : top;
  return {
    [ref]: upright(x, top, middle, 'left'),
    P: { ...upright(x, middle, bottom, 'left'), wiper: [x, bottom] },
  };
}

export const SUPPLY: Point = [240, RAIL];
const [OUTER, RESET] = [304, 204];
export const OUT_PIN: Point = [RIGHT_PINS, UPPER];

/** A circuit's own side of the sheet. Its rail starts at `railFrom`, and C stands at `capacitorAt`. */
interface Side extends Partial<Omit<Layout, 'pins' | 'grounds'>> {
  readonly pins?: Partial<Layout['pins']>;
  readonly railFrom?: number;
  readonly capacitorAt: number;
}

/** Adds what every circuit has: the chip, its supply, C, and the control pin. */
export function around({ vctl }: Circuit, side: Side): Layout {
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
    GND: [SUPPLY[0] - 4, bottom + 8],
    ...side.pins,
  };
  const driven = vctl !== undefined;
  return {
    pins,
    parts: {
      C: upright(capacitorAt, LOWER, FLOOR, 'left'),
      C2: upright(OUTER, RAIL, 50, 'left'),
      C3: upright(OUTER, 182, FLOOR, 'left'),
      ...side.parts,
    },
    wires: [
      wire(railFrom, RAIL, OUTER, RAIL),
      wire(RESET, RAIL, ...pins.RESET),
      wire(...SUPPLY, ...pins.VCC),
      wire(...pins.CONT, OUTER, pins.CONT[1], OUTER, 182),
      wire(...pins.GND, pins.GND[0], FLOOR),
      wire(LEFT_PINS, LOWER, capacitorAt, LOWER),
      ...(side.ports?.out ? [] : [wire(...OUT_PIN, OUTER, UPPER)]),
      ...(side.wires ?? []),
    ],
    grounds: [[capacitorAt, FLOOR], [pins.GND[0], FLOOR], [OUTER, 50], ...(driven ? [] : wire(OUTER, FLOOR))],
    ports: { out: [OUTER, UPPER], ctl: [OUTER, 182], ...side.ports },
  };
}
