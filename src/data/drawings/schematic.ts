import { pairs } from 'd3-array';
import type { Drawing, Label, Point } from '../../types/drawing';
import type { Circuit } from '../../types/timer';
import type { ChipPin, Net, WiredPart } from '../../types/wiring';
import type { NumberStyle } from '../../types/values';
import { partValue } from '../locales/messages';
import type { Words } from '../locales/words';
import { wiringOf } from '../timer/wiring';
import { formatRounded } from '../values/format';
import { CHIP_BODY, layoutOf, type PartPlace, SHEET } from './schematicLayout';
import { circle, clamp, labelStyle, line, polyline, rectangle } from './shapes';
import { groundSymbol, partSymbol, supplySymbol } from './symbols';

const reference = labelStyle(13, 'text', true);
const value = labelStyle(13, 'accent', true);
const pinName = labelStyle(11, 'muted');
const pinNumber = labelStyle(12, 'text');

const onBody = ([x, y]: Point): Point => [
  clamp(x, CHIP_BODY.left, CHIP_BODY.right),
  clamp(y, CHIP_BODY.top, CHIP_BODY.bottom),
];

function pinLabels({ name, number }: ChipPin, end: Point): Label[] {
  const [x, y] = onBody(end);
  if (end[1] !== y) {
    const above = end[1] < y;
    return [
      pinName(name, x, y + (above ? 15 : -7), 'middle'),
      pinNumber(`${number}`, x + 5, y + (above ? -6 : 15)),
    ];
  }
  const inward = Math.sign(x - end[0]);
  return [
    pinName(name, x + 6 * inward, y + 4, inward > 0 ? 'start' : 'end'),
    pinNumber(`${number}`, x - 5 * inward, y - 5, inward > 0 ? 'end' : 'start'),
  ];
}

function partLabels(part: WiredPart, { x, top, bottom, labelSide }: PartPlace, style: NumberStyle): Label[] {
  const y = (top + bottom) / 2;
  const reach = part.kind === 'capacitor' ? 17 : 12;
  const [at, anchor] = labelSide === 'left' ? ([x - reach, 'end'] as const) : ([x + reach, 'start'] as const);
  // Base units run to fourteen characters, which no schematic has room for.
  const text = partValue(part, { ...style, units: 'prefixed' }, formatRounded);
  return [reference(part.ref, at, y - 3, anchor), value(text, at, y + 13, anchor)];
}

/** Where three or more lines meet. */
function junctions(lines: readonly (readonly Point[])[]): Point[] {
  const segments = lines.flatMap((points) => pairs(points));
  const branches = ([x, y]: Point): number =>
    segments.reduce((count, [a, b]) => {
      const touches = (x - a[0]) * (x - b[0]) <= 0 && (y - a[1]) * (y - b[1]) <= 0;
      const ends = [a, b].some((end) => end[0] === x && end[1] === y);
      return count + (touches ? (ends ? 1 : 2) : 0);
    }, 0);
  return [...new Map(lines.flat().map((point) => [`${point}`, point])).values()].filter(
    (point) => branches(point) > 2,
  );
}

export function drawSchematic(circuit: Circuit, { style }: Words): Drawing {
  const wiring = wiringOf(circuit);
  const layout = layoutOf(wiring);
  const { left, right, top, bottom } = CHIP_BODY;
  const volts = (figure: number | undefined): string => formatRounded(figure, 'voltage', style);
  const place = (part: WiredPart): PartPlace => layout.parts[part.ref]!;
  const [supplyX, supplyY] = layout.supply;
  const spines = wiring.parts.map(place).map(({ x, ...ends }): Point[] => [
    [x, ends.top],
    [x, ends.bottom],
  ]);

  const portLabels = (net: Net): Label[] => {
    const [x, y] = layout.ports[net]!;
    if (net === 'ctl')
      return [reference('Vctl', x + 14, y + 20, 'end'), value(volts(circuit.vctl), x + 14, y + 36, 'end')];
    return [reference(net.toUpperCase(), x, y + (net === 'out' ? -11 : 20), 'middle')];
  };
  const pinLines = wiring.pins.map(({ name }) => line(...layout.pins[name], ...onBody(layout.pins[name])));
  const symbols = [
    ...wiring.parts.map((part) => partSymbol(part, place(part))),
    ...layout.grounds.map(groundSymbol),
    supplySymbol(layout.supply),
  ];
  const middle = (left + right) / 2;

  return {
    ...SHEET,
    strokes: [
      { d: rectangle(left, top, right - left, bottom - top), stroke: 'text', fill: 'tint', width: 1.5 },
      {
        id: 'wires',
        d: [...layout.wires.map(polyline), ...pinLines, ...symbols].join(''),
        stroke: 'text',
        width: 1.5,
      },
      {
        d: junctions([...layout.wires, ...spines])
          .map((point) => circle(point, 3))
          .join(''),
        fill: 'text',
      },
      {
        d: wiring.ports.map((net) => circle(layout.ports[net]!, 4)).join(''),
        stroke: 'text',
        fill: 'panel',
        width: 1.5,
      },
    ],
    labels: [
      value(`Vcc ${volts(circuit.vcc)}`, supplyX, supplyY - 22, 'middle'),
      reference(circuit.chip.dual ? `U1${circuit.half}` : 'U1', middle, 200, 'middle'),
      value(circuit.chip.name, middle, 216, 'middle'),
      ...wiring.pins.flatMap((pin) => pinLabels(pin, layout.pins[pin.name])),
      ...wiring.parts.flatMap((part) => partLabels(part, place(part), style)),
      ...wiring.ports.flatMap(portLabels),
    ],
  };
}
