import { pairs } from 'd3-array';
import type { Circuit } from '../../types/circuit';
import type { Drawing, Ink, Point, Size, Stroke } from '../../types/drawing';
import type { Net } from '../../types/wiring';
import { currentsOf, type Hop } from '../circuits/currents';
import { type Layout, liesOn, stretchedTo, SUPPLY } from './layouts/layout';
import { LAYOUTS } from './layouts/table';
import { polyline } from './shapes';
import { middleOf } from './symbols';

const ARROW = 4.5;
/** A shorter stretch of wire has no room for an arrow. */
const ARROW_ROOM = 16;
const HALF_BODY = 13;

const isAt = (a: Point, b: Point): boolean => a[0] === b[0] && a[1] === b[1];

/** The corners on the way along the wires from one point to another, with both ends. */
function routeOn({ wires }: Layout, from: Point, to: Point): Point[] | undefined {
  const segments = wires.flatMap((points) => pairs(points));
  const stops = [to, ...wires.flat()];
  const routes = [[from]];
  for (const route of routes) {
    const end = route.at(-1)!;
    if (isAt(end, to)) return route;
    const touching = segments.filter((segment) => liesOn(end, segment));
    for (const point of stops) {
      const joined = touching.some((segment) => liesOn(point, segment));
      if (joined && !routes.some((other) => isAt(other.at(-1)!, point))) routes.push([...route, point]);
    }
  }
  return undefined;
}

function leadsOf({ part, from, to }: Hop, layout: Layout): Point[] {
  const place = layout.parts[part.ref]!;
  const leadOn = (net: Net): Point => [place.from, place.to][part.nets.indexOf(net)] ?? place.wiper!;
  return [leadOn(from), middleOf(place), leadOn(to)];
}

function arrowAt([x, y]: Point, from: Point, to: Point): string {
  const [dx, dy] = [ARROW * Math.sign(to[0] - from[0]), ARROW * Math.sign(to[1] - from[1])];
  return `${polyline([
    [x + dx, y + dy],
    [x - dx - dy, y - dy - dx],
    [x - dx + dy, y - dy + dx],
  ])}z`;
}

/** The currents of one phase, to lay over a schematic of the same `sheet`. Arrows give their direction. */
export function drawLitPaths(circuit: Circuit, isHigh: boolean, sheet: Size): Drawing {
  const layout = LAYOUTS[circuit.topology.id](circuit);
  const at = stretchedTo(sheet, layout);
  const { timing, pin, load } = currentsOf(circuit, isHigh);
  const partsOf = (hops: readonly Hop[]): Point[][] => hops.map((hop) => leadsOf(hop, layout));

  function lit(stages: readonly Point[][], ink: Ink): Stroke[] {
    const wires = pairs(stages, (before, after) => routeOn(layout, before.at(-1)!, after[0]!)!.map(at));
    const parts = stages.filter(({ length }) => length > 1).map((points) => points.map(at));
    const alongWires = wires
      .flatMap((points) => pairs(points))
      .filter(([a, b]) => Math.hypot(b[0] - a[0], b[1] - a[1]) >= ARROW_ROOM)
      .map(([from, to]) => arrowAt(middleOf({ from, to }), from, to));
    const afterParts = parts.map(([, middle, to]) => {
      const length = Math.hypot(to![0] - middle![0], to![1] - middle![1]);
      const share = (1 + HALF_BODY / length) / 2;
      return length < HALF_BODY + 2 * ARROW
        ? ''
        : arrowAt(
            [middle![0] + share * (to![0] - middle![0]), middle![1] + share * (to![1] - middle![1])],
            middle!,
            to!,
          );
    });
    return [
      { d: [...wires, ...parts].map(polyline).join(''), stroke: ink, width: 7, opacity: 0.4 },
      { d: [...alongWires, ...afterParts].join(''), fill: ink },
    ];
  }

  const place = layout.parts.C!;
  const downC = [place.from, middleOf(place), place.to];
  const [far, out] = [[pin ? layout.pins[pin.name] : SUPPLY], [layout.pins.OUT]];
  return {
    width: sheet.width,
    height: sheet.height,
    labels: [],
    strokes: [
      ...(isHigh
        ? lit([far, ...partsOf(timing), downC], 'caution')
        : lit([downC.reverse(), ...partsOf(timing), far], 'accent')),
      ...(load.length > 0 ? lit(isHigh ? [out, ...partsOf(load)] : [...partsOf(load), out], 'danger') : []),
    ],
  };
}
