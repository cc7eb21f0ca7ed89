import type { Circuit, CircuitId } from '../../../types/circuit';
import type { Point } from '../../../types/drawing';
import {
  around,
  type Layout,
  LEFT_PINS,
  legAt,
  LOWER,
  MIDDLE,
  OUT_PIN,
  type Places,
  RAIL,
  STRIP,
  UPPER,
  upright,
  wire,
} from './layout';

const COLUMN = 76;

/** From the middle pin to the timing column, and down to C. */
const toCapacitor = (x: number): ReturnType<typeof wire> => wire(LEFT_PINS, MIDDLE, x, MIDDLE, x, LOWER);

const twoResistors = (circuit: Circuit, extra: Places = {}): Layout =>
  around(circuit, {
    railFrom: COLUMN,
    capacitorAt: COLUMN,
    parts: {
      ...legAt(circuit, 'r1', COLUMN, RAIL, UPPER),
      ...legAt(circuit, 'r2', COLUMN, UPPER, MIDDLE),
      ...extra,
    },
    wires: [wire(LEFT_PINS, UPPER, COLUMN, UPPER), toCapacitor(COLUMN)],
  });

type Trigger = Pick<Layout, 'parts' | 'wires'> &
  Partial<Pick<Layout, 'ports' | 'links' | 'supplies' | 'height'>>;

/** The trigger pin is uppermost, so that its pull-up reaches the supply without a crossing. */
function oneShot(circuit: Circuit, column: number, trigger: Trigger): Layout {
  return around(circuit, {
    ...trigger,
    railFrom: column,
    capacitorAt: column,
    pins: { TRIG: [LEFT_PINS, UPPER], DISCH: [LEFT_PINS, MIDDLE], THRES: [LEFT_PINS, LOWER] },
    parts: { ...legAt(circuit, 'r1', column, RAIL, MIDDLE), ...trigger.parts },
    wires: [toCapacitor(column), ...trigger.wires],
  });
}

const IN: Point = [118, 124];
const COUPLING: Trigger = {
  parts: {
    D1: upright(88, 56, RAIL, 'right'),
    R3: upright(152, RAIL, 56, 'right'),
    C4: upright(IN[0], UPPER, IN[1], 'right'),
  },
  wires: [wire(LEFT_PINS, UPPER, 88, UPPER, 88, 56), wire(152, 56, 152, UPPER)],
};

export const LAYOUTS: Readonly<Record<CircuitId, (circuit: Circuit) => Layout>> = {
  classic: twoResistors,
  diode: (circuit) => twoResistors(circuit, { D1: upright(106, UPPER, MIDDLE, 'right') }),

  // The output changes places with the free discharge pin, so that it reaches R without a crossing.
  square: (circuit) =>
    around(circuit, {
      capacitorAt: COLUMN,
      pins: { OUT: [LEFT_PINS, UPPER], DISCH: OUT_PIN },
      parts: legAt(circuit, 'r1', COLUMN, UPPER, MIDDLE),
      wires: [wire(LEFT_PINS, UPPER, COLUMN, UPPER, COLUMN, 52), toCapacitor(COLUMN)],
      ports: { out: [COLUMN, 52] },
    }),

  mono: (circuit) =>
    oneShot(circuit, COLUMN, {
      parts: { R3: upright(124, RAIL, UPPER, 'right') },
      wires: [wire(LEFT_PINS, UPPER, 124, UPPER, 124, 112)],
      ports: { trig: [124, 112] },
    }),

  edge: (circuit) => oneShot(circuit, 66, { ...COUPLING, ports: { in: IN } }),
  button(circuit) {
    const [left, middle, right, foot] = [14, 92, 124, STRIP + 34];
    const layout = oneShot(circuit, 66, {
      height: foot + 12,
      parts: {
        ...COUPLING.parts,
        R4: { from: [left + 16, STRIP], to: [middle, STRIP], label: 'inline' },
        C5: upright(middle, STRIP + 12, foot, 'left'),
        S1: upright(right, STRIP, foot, 'right'),
      },
      wires: [
        ...COUPLING.wires,
        wire(left, STRIP, left + 16, STRIP),
        wire(middle, STRIP + 12, middle, STRIP, right, STRIP, right, STRIP - 12),
      ],
      supplies: [[left, STRIP]],
      links: [IN, [right, STRIP - 12]],
    });
    return { ...layout, grounds: [...layout.grounds, [middle, foot], [right, foot]] };
  },
  twin(circuit) {
    const [left, right] = [60, 102];
    return around(circuit, {
      railFrom: right,
      capacitorAt: left,
      parts: {
        ...legAt(circuit, 'r1', right, RAIL, UPPER, 'right'),
        ...legAt(circuit, 'r2', left, UPPER, MIDDLE),
        D1: upright(right, UPPER, MIDDLE, 'right'),
        D2: { from: [left, UPPER], to: [86, UPPER], label: 'above' },
      },
      wires: [wire(LEFT_PINS, UPPER, 86, UPPER), toCapacitor(left)],
    });
  },

  dimmer(circuit) {
    const [left, middle, right, pot, between] = [54, 84, 114, 150, 116];
    return around(circuit, {
      railFrom: right,
      capacitorAt: middle,
      parts: {
        R1: upright(right, RAIL, UPPER, 'left'),
        D1: upright(left, UPPER, pot, 'left'),
        D2: upright(right, circuit.r2 > 0 ? between : pot, UPPER, 'right'),
        R2: upright(right, between, pot, 'right'),
        P: { from: [left, pot], to: [right, pot], wiper: [middle, LOWER], label: 'above' },
      },
      wires: [wire(LEFT_PINS, UPPER, left, UPPER), wire(LEFT_PINS, MIDDLE, 168, MIDDLE, 168, LOWER)],
    });
  },
};
