import type { Point } from '../../types/drawing';
import type { Net, PinName, Wiring } from '../../types/wiring';

export const SHEET = { width: 390, height: 372 };
export const CHIP_BODY = { left: 190, right: 300, top: 120, bottom: 290 };
const PIN_LENGTH = 18;

export interface PartPlace {
  /** Every part stands upright, with its first lead at `top`. */
  readonly x: number;
  readonly top: number;
  readonly bottom: number;
  readonly labelSide: 'left' | 'right';
}

/** Where things go. Wires join only where one has a point on the other. */
interface SchematicLayout {
  /** The outer end of each pin. */
  readonly pins: Readonly<Record<PinName, Point>>;
  readonly parts: Readonly<Record<string, PartPlace>>;
  readonly wires: readonly (readonly Point[])[];
  readonly supply: Point;
  readonly grounds: readonly Point[];
  readonly ports: Readonly<Partial<Record<Net, Point>>>;
}

const RAIL = 40;
const FLOOR = 345;
const TIMING = 88;
const INNER = 140;
const OUTER = 365;
const LEFT_PINS = CHIP_BODY.left - PIN_LENGTH;
const RIGHT_PINS = CHIP_BODY.right + PIN_LENGTH;
const [UPPER, MIDDLE, LOWER] = [160, 235, 268];

const upright = (x: number, top: number, bottom: number, labelSide: PartPlace['labelSide']): PartPlace => ({
  x,
  top,
  bottom,
  labelSide,
});

/** A wire through `x, y, x, y, …`. */
const wire = (...coordinates: number[]): Point[] =>
  coordinates.flatMap((x, index): Point[] => (index % 2 === 0 ? [[x, coordinates[index + 1]!]] : []));

/** A monostable has its trigger pin uppermost, so that the pull-up reaches the supply without a crossing. */
export function layoutOf({ ports }: Wiring): SchematicLayout {
  const mono = ports.includes('trig');
  const pins: SchematicLayout['pins'] = {
    RESET: [218, CHIP_BODY.top - PIN_LENGTH],
    VCC: [272, CHIP_BODY.top - PIN_LENGTH],
    DISCH: [LEFT_PINS, mono ? MIDDLE : UPPER],
    THRES: [LEFT_PINS, mono ? LOWER : MIDDLE],
    TRIG: [LEFT_PINS, mono ? UPPER : LOWER],
    OUT: [RIGHT_PINS, 185],
    CONT: [RIGHT_PINS, 250],
    GND: [245, CHIP_BODY.bottom + PIN_LENGTH],
  };
  const driven = ports.includes('ctl');
  return {
    pins,
    parts: {
      R1: upright(TIMING, RAIL, UPPER, 'left'),
      R2: mono ? upright(INNER, RAIL, UPPER, 'right') : upright(TIMING, UPPER, MIDDLE, 'left'),
      D1: upright(118, UPPER, MIDDLE, 'right'),
      C1: upright(TIMING, LOWER, FLOOR, 'left'),
      C2: upright(OUTER, RAIL, 105, 'left'),
      C3: upright(OUTER, 290, FLOOR, 'left'),
    },
    wires: [
      wire(TIMING, RAIL, OUTER, RAIL),
      wire(pins.RESET[0], RAIL, ...pins.RESET),
      wire(pins.VCC[0], RAIL, ...pins.VCC),
      wire(TIMING, mono ? UPPER : MIDDLE, TIMING, LOWER),
      mono ? wire(LEFT_PINS, UPPER, INNER, UPPER, INNER, 185) : wire(LEFT_PINS, UPPER, TIMING, UPPER),
      wire(LEFT_PINS, MIDDLE, TIMING, MIDDLE),
      wire(LEFT_PINS, LOWER, TIMING, LOWER),
      wire(...pins.OUT, OUTER, pins.OUT[1]),
      wire(...pins.CONT, OUTER, pins.CONT[1], OUTER, 290),
      wire(...pins.GND, pins.GND[0], FLOOR),
    ],
    supply: [pins.VCC[0], RAIL],
    grounds: [[TIMING, FLOOR], [pins.GND[0], FLOOR], [OUTER, 105], ...(driven ? [] : wire(OUTER, FLOOR))],
    ports: { out: [OUTER, pins.OUT[1]], trig: [INNER, 185], ctl: [OUTER, 290] },
  };
}
