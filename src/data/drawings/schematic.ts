import { pairs } from 'd3-array';
import type { Circuit } from '../../types/circuit';
import type { Drawing, Label, Point, Size } from '../../types/drawing';
import type { ChipPin, Net, Ref, WiredPart } from '../../types/wiring';
import { wiringOf } from '../circuits/wiring';
import { partValue } from '../locales/names';
import type { Words } from '../locales/words';
import { clamp } from '../values/clamp';
import { formatRounded } from '../values/format';
import { CHIP_BODY, liesOn, type Place, stretchedTo, SUPPLY } from './layouts/layout';
import { LAYOUTS } from './layouts/table';
import { circle, labelStyle, polyline, rectangle, textWidth } from './shapes';
import { groundSymbol, middleOf, partSymbol, supplySymbol } from './symbols';

const reference = labelStyle(12, 'text', true);
const value = labelStyle(12, 'accent', true);
const chipName = labelStyle(11, 'text', true);
const pinName = labelStyle(11, 'muted');
const pinNumber = labelStyle(11, 'text');

export interface Schematic extends Drawing {
  /** The middle of each part. */
  readonly parts: Readonly<Partial<Record<Ref, Point>>>;
}

const onBody = ([x, y]: Point): Point => [
  clamp(x, CHIP_BODY.left, CHIP_BODY.right),
  clamp(y, CHIP_BODY.top, CHIP_BODY.bottom),
];

const inputName = ([x, y]: Point): Label => reference('IN', x - 7, y + 4, 'end');

function pinLabels({ name, number }: ChipPin, end: Point, [x, y]: Point): Label[] {
  if (end[1] !== y) {
    const above = end[1] < y;
    // The two upper numbers face each other, which leaves the outer sides to the parts' labels.
    const side = name === 'RESET' ? 1 : -1;
    return [
      pinName(name, x + (name === 'VCC' ? 4 : 0), y + (above ? 13 : -5), 'middle'),
      pinNumber(`${number}`, x + 3 * side, y + (above ? -4 : 12), side > 0 ? 'start' : 'end'),
    ];
  }
  const inward = Math.sign(x - end[0]);
  return [
    pinName(name, x + 3 * inward, y + 4, inward > 0 ? 'start' : 'end'),
    pinNumber(`${number}`, x - 2 * inward, y - 4, inward > 0 ? 'end' : 'start'),
  ];
}

function partLabels(part: WiredPart, place: Place, words: Words): Label[] {
  const [x, y] = middleOf(place);
  const text = partValue(part, words, formatRounded);
  if (part.kind === 'button') return [reference(part.ref, x + 7, y + 11)];
  if (place.label === 'inline') {
    const split = x + (textWidth(part.ref, 12) - textWidth(text, 12)) / 2;
    return [reference(part.ref, split - 2, y - 11, 'end'), value(text, split + 2, y - 11)];
  }
  if (place.label === 'above')
    return [reference(part.ref, x, y - 23, 'middle'), value(text, x, y - 10, 'middle')];
  const reach = part.kind === 'capacitor' ? 13 : part.kind === 'pot' && place.label === 'right' ? 18 : 9;
  const [at, anchor] =
    place.label === 'left' ? ([x - reach, 'end'] as const) : ([x + reach, 'start'] as const);
  return [reference(part.ref, at, y - 2, anchor), value(text, at, y + 11, anchor)];
}

/** Where three or more lines meet. */
function junctions(lines: readonly (readonly Point[])[]): Point[] {
  const segments = lines.flatMap((points) => pairs(points));
  const branches = ([x, y]: Point): number =>
    segments.reduce((count, [a, b]) => {
      if (!liesOn([x, y], [a, b])) return count;
      return count + ((a[0] === x && a[1] === y) || (b[0] === x && b[1] === y) ? 1 : 2);
    }, 0);
  return [...new Map(lines.flat().map((point) => [`${point}`, point])).values()].filter(
    (point) => branches(point) > 2,
  );
}

/** The circuit stretched to fill a sheet, with the `active` part ringed. */
export function drawSchematic(
  circuit: Circuit,
  { width, height }: Size,
  words: Words,
  active?: Ref,
): Schematic {
  const wiring = wiringOf(circuit);
  const layout = LAYOUTS[circuit.topology.id](circuit);
  const at = stretchedTo({ width, height }, layout);
  const volts = (figure: number | undefined): string => formatRounded(figure, 'voltage', words.style);

  const placed = wiring.parts.map((part) => {
    const { from, to, wiper, label } = layout.parts[part.ref]!;
    return { part, place: { from: at(from), to: at(to), wiper: wiper && at(wiper), label } };
  });
  const middles = Object.fromEntries(placed.map(({ part, place }) => [part.ref, middleOf(place)]));
  const wires = layout.wires.map((points) => points.map(at));
  const pins = wiring.pins.map((pin) => ({
    pin,
    end: at(layout.pins[pin.name]),
    root: at(onBody(layout.pins[pin.name])),
  }));
  const [[left, top], [right, bottom]] = [
    at([CHIP_BODY.left, CHIP_BODY.top]),
    at([CHIP_BODY.right, CHIP_BODY.bottom]),
  ];
  const [supply, ringed] = [at(SUPPLY), active && middles[active]];

  const portLabels = (net: Net): Label[] => {
    const [x, y] = at(layout.ports[net]!);
    if (net === 'ctl')
      return [reference('Vctl', x + 13, y + 19, 'end'), value(volts(circuit.vctl), x + 13, y + 32, 'end')];
    if (net === 'in') return [inputName([x, y])];
    const below = net !== 'out' || x > left;
    return [reference(net.toUpperCase(), x, y + (below ? 17 : -9), 'middle')];
  };
  const lines = [
    ...wires.map(polyline),
    ...pins.map(({ end, root }) => polyline([end, root])),
    ...placed.map(({ part, place }) => partSymbol(part, place)),
    ...layout.grounds.map(at).map(groundSymbol),
    ...[SUPPLY, ...layout.supplies].map(at).map(supplySymbol),
  ];
  const joints = junctions([...wires, ...placed.map(({ place }) => [place.from, place.to])]);
  const chipAt = (top + bottom) / 2 - 12;

  return {
    width,
    height,
    parts: middles,
    strokes: [
      { id: 'active-part', d: ringed ? circle(ringed, 17) : '', fill: 'accent', opacity: 0.3 },
      { d: rectangle(left, top, right - left, bottom - top), stroke: 'text', fill: 'tint', width: 1.5 },
      { id: 'wires', d: lines.join(''), stroke: 'text', width: 1.5 },
      { d: joints.map((point) => circle(point, 2.5)).join(''), fill: 'text' },
      {
        d: [...wiring.ports.map((net) => layout.ports[net]!), ...layout.links]
          .map((point) => circle(at(point), 3.5))
          .join(''),
        stroke: 'text',
        fill: 'glass',
        width: 1.5,
      },
    ],
    labels: [
      value(`Vcc ${volts(circuit.vcc)}`, supply[0] - 13, supply[1] - 6, 'end'),
      chipName(
        `U1${circuit.chip.dual ? circuit.half : ''} ${circuit.chip.name}`,
        (left + right) / 2,
        chipAt,
        'middle',
      ),
      ...pins.flatMap(({ pin, end, root }) => pinLabels(pin, end, root)),
      ...placed.flatMap(({ part, place }) => partLabels(part, place, words)),
      ...wiring.ports.flatMap(portLabels),
      ...layout.links.map(at).map(inputName),
      ...layout.supplies.map(at).map(([x, y]) => value('Vcc', x, y + 14, 'middle')),
    ],
  };
}
