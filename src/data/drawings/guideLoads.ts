import type { Drawing, Label, Point } from '../../types/drawing';
import type { Words } from '../locales/words';
import { upright, wire } from './layouts/layout';
import { circle, labelStyle, polyline, rectangle } from './shapes';
import { groundSymbol, partSymbol, supplySymbol } from './symbols';

const name = labelStyle(13, 'text', true);
const value = labelStyle(13, 'accent', true);
const pin = labelStyle(11, 'text');

const [CHIP_EDGE, COLUMN] = [62, 196];

const lying = (from: number, to: number, y: number): { from: Point; to: Point } => ({
  from: [from, y],
  to: [to, y],
});

interface Sketch {
  readonly height: number;
  /** The height of the chip's output. */
  readonly out: number;
  readonly lines: readonly string[];
  /** Joints and arrowheads. */
  readonly solids?: readonly string[];
  readonly labels: readonly Label[];
}

const besideChip = ({ height, out, lines, solids = [], labels }: Sketch): Drawing => ({
  width: 310,
  height,
  strokes: [
    { d: rectangle(6, out - 34, CHIP_EDGE - 6, 60), stroke: 'text', fill: 'tint', width: 1.5 },
    { d: lines.join(''), stroke: 'text', width: 1.5 },
    { d: solids.join(''), fill: 'text' },
  ],
  labels: [
    name('555', 34, out - 16, 'middle'),
    pin('OUT', CHIP_EDGE - 4, out + 4, 'end'),
    pin('3', CHIP_EDGE + 4, out - 4),
    ...labels,
  ],
});

const relay = ({ t }: Words): Drawing =>
  besideChip({
    height: 192,
    out: 138,
    lines: [
      partSymbol({ kind: 'resistor' }, lying(CHIP_EDGE, 180, 138)),
      // The transistor
      circle([188, 138], 18),
      polyline(wire(180, 127, 180, 149)),
      polyline(wire(180, 133, COLUMN, 125, COLUMN, 100, 236, 100)),
      polyline(wire(180, 143, COLUMN, 151, COLUMN, 178)),
      groundSymbol([COLUMN, 178]),
      // The coil and its core
      `M236 36H${COLUMN}v14${'a6 4.5 0 0 0 0 9'.repeat(4)}v14m-11 -50v36m-4 0v-36`,
      partSymbol({ kind: 'diode' }, upright(236, 100, 36, 'right')),
      polyline(wire(COLUMN, 36, COLUMN, 24)),
      supplySymbol([COLUMN, 24]),
    ],
    solids: [
      circle([COLUMN, 36], 2.5),
      circle([COLUMN, 100], 2.5),
      polyline(wire(COLUMN, 151, 186, 150, 189.5, 143.5)),
    ],
    labels: [
      value('Vcc 9 V', COLUMN - 13, 17, 'end'),
      name(t('guide.load.relay.coil'), 172, 72, 'end'),
      value('1N4001', 248, 72),
      value('1 kΩ', 121, 126, 'middle'),
      value('BC337', 213, 143),
    ],
  });

const speaker = (): Drawing =>
  besideChip({
    height: 116,
    out: 40,
    lines: [
      partSymbol({ kind: 'capacitor', polarised: true }, lying(CHIP_EDGE, 156, 40)),
      partSymbol({ kind: 'resistor' }, lying(156, 204, 40)),
      polyline(wire(204, 40, 230, 40, 230, 61)),
      rectangle(224, 61, 12, 20),
      polyline(wire(236, 61, 250, 50, 250, 92, 236, 81)),
      polyline(wire(230, 81, 230, 102)),
      groundSymbol([230, 102]),
    ],
    labels: [value('100 µF', 112, 22, 'middle'), value('100 Ω', 180, 22, 'middle'), value('8 Ω', 258, 76)],
  });

const leds = ({ t }: Words): Drawing =>
  besideChip({
    height: 214,
    out: 112,
    lines: [
      supplySymbol([140, 24]),
      partSymbol({ kind: 'resistor' }, upright(140, 24, 64, 'right')),
      partSymbol({ kind: 'led' }, upright(140, 64, 104, 'right')),
      polyline(wire(140, 104, 140, 120)),
      polyline(wire(CHIP_EDGE, 112, 140, 112)),
      partSymbol({ kind: 'resistor' }, upright(140, 120, 160, 'right')),
      partSymbol({ kind: 'led' }, upright(140, 160, 200, 'right')),
      groundSymbol([140, 200]),
    ],
    solids: [circle([140, 112], 2.5)],
    labels: [
      value('Vcc 9 V', 127, 17, 'end'),
      value('680 Ω', 152, 49),
      name(t('guide.load.leds.low'), 164, 89),
      value('680 Ω', 152, 145),
      name(t('guide.load.leds.high'), 164, 185),
    ],
  });

/** The Guide's fixed drawings of what an output can drive. */
export const LOAD_DRAWINGS = { relay, speaker, leds };
