import type { Point } from '../../types/drawing';
import type { WiredPart } from '../../types/wiring';
import { type Place, wire } from './layouts/layout';
import { polyline } from './shapes';

/** Points as `[along, across]` from a part's middle, with `along` running from its first lead to its second. */
type Shape = readonly (readonly Point[])[];

const ZIGZAG: Point[] = [-12, -10, -6, -2, 2, 6, 10, 12].map((along, index) => [
  along,
  index % 7 === 0 ? 0 : index % 2 === 0 ? -5 : 5,
]);

const bar = (along: number, half: number): Point[] => [
  [along, -half],
  [along, half],
];

const PLUS: Shape = [
  bar(-9, 2.5).map(([along, across]): Point => [along, across + 9]),
  bar(9, 2.5).map(([across, along]): Point => [along - 9, across]),
];
const CURVED_PLATE: Point[] = [-10, -5, 0, 5, 10].map((across) => [3 + across ** 2 / 30, across]);
const ARROW: Point[] = [-3, 0, 3].map((along) => [along, along === 0 ? 6 : 10]);

const DIODE_BODY: Shape = [[...bar(-6, 7), [6, 0], [-6, -7]], bar(6, 7)];
const RAYS: Shape = [-2, 4].flatMap((along) => [
  wire(along, 10, along + 5, 15),
  wire(along + 2, 15, along + 5, 15, along + 5, 12),
]);
const PLUNGER: Shape = [
  bar(-6, 1),
  bar(6, 1),
  wire(-8, -5, 8, -5),
  wire(0, -5, 0, -11),
  wire(-3, -11, 3, -11),
];

type Look = Pick<WiredPart, 'kind'> & { readonly polarised?: boolean };

/** Half the length of the body, and its lines. */
function bodyOf(part: Look): [half: number, Shape] {
  switch (part.kind) {
    case 'resistor':
      return [12, [ZIGZAG]];
    case 'pot':
      return [12, [ZIGZAG, ARROW]];
    case 'diode':
      return [6, DIODE_BODY];
    case 'led':
      return [6, [...DIODE_BODY, ...RAYS]];
    case 'button':
      return [6, PLUNGER];
    case 'capacitor':
      return [3, part.polarised ? [bar(-3, 10), CURVED_PLATE, ...PLUS] : [bar(-3, 10), bar(3, 10)]];
  }
}

export const middleOf = ({ from, to }: Pick<Place, 'from' | 'to'>): Point => [
  (from[0] + to[0]) / 2,
  (from[1] + to[1]) / 2,
];

/** ANSI symbols with their leads. A wiper leaves to the right of an upright pot, and under a level one. */
export function partSymbol(part: Look, place: Omit<Place, 'label'>): string {
  const { from, to, wiper } = place;
  const [x, y] = middleOf(place);
  const [dx, dy] = [Math.sign(to[0] - from[0]), Math.sign(to[1] - from[1])];
  const at = ([along, across]: Point): Point => [
    x + along * dx + across * dy,
    y + along * dy + across * Math.abs(dx),
  ];
  const [half, body] = bodyOf(part);
  const lines = [[from, at([-half, 0])], [at([half, 0]), to], ...body.map((points) => points.map(at))];
  if (wiper) {
    const back = Math.min(15, Math.abs(to[1] - y));
    const loop = dy === 0 ? [] : [at([0, 14]), at([back, 14]), at([back, 0])];
    lines.push([at([0, 6]), ...loop, wiper]);
  }
  return lines.map(polyline).join('');
}

export const groundSymbol = ([x, y]: Point): string => `M${x - 9} ${y}h18m-15 4h12m-8 4h4`;

export const supplySymbol = ([x, y]: Point): string => `M${x} ${y}v-12m-8 0h16`;
