import { cross, pairs } from 'd3-array';
import { drawSchematic } from '../../src/data/drawings/schematic';
import { GRID, SUPPLY } from '../../src/data/drawings/layouts/layout';
import { LAYOUTS } from '../../src/data/drawings/layouts/table';
import { wiringOf } from '../../src/data/circuits/wiring';
import { circuit, VARIANTS, wordsIn } from '../support/circuits';

const between = (value, a, b) => value >= Math.min(a, b) && value <= Math.max(a, b);
const onSegment = ([x, y], [a, b]) => between(x, a[0], b[0]) && between(y, a[1], b[1]);

test.each(VARIANTS)('the drawn wires of %j join exactly the nets of the circuit', (changes) => {
  const wiring = wiringOf(circuit(changes));
  const layout = LAYOUTS[changes.circuit](circuit(changes));
  const segments = layout.wires.flatMap((wire) => pairs(wire));
  const terminals = [
    ...wiring.pins.map(({ name, net }) => [layout.pins[name], net]),
    ...wiring.parts.flatMap(({ ref, nets, wiperNet }) => [
      [layout.parts[ref].from, nets[0]],
      [layout.parts[ref].to, nets[1]],
      ...(wiperNet ? [[layout.parts[ref].wiper, wiperNet]] : []),
    ]),
    ...wiring.ports.map((net) => [layout.ports[net], net]),
    ...layout.grounds.map((point) => [point, 'gnd']),
    ...[SUPPLY, ...layout.supplies].map((point) => [point, 'vcc']),
  ];

  const parents = new Map();
  const root = (key) => (parents.has(key) ? root(parents.get(key)) : key);
  const join = (a, b) => root(`${a}`) !== root(`${b}`) && parents.set(root(`${a}`), root(`${b}`));
  // Any place where two segments meet counts as a joint, so a crossing would show up as a short.
  const meetings = cross(segments, segments, ([a], [b]) => [a[0], b[1]]);
  for (const point of [...terminals.map(([at]) => at), ...segments.flat(), ...meetings]) {
    for (const segment of segments) if (onSegment(point, segment)) join(point, segment[0]);
  }
  for (const point of layout.grounds) join(point, 'ground');
  for (const point of layout.supplies) join(point, SUPPLY);
  for (const point of layout.links) join(point, 'in');

  expect(segments.filter(([a, b]) => a[0] !== b[0] && a[1] !== b[1])).toEqual([]);
  const wrong = cross(terminals, terminals).filter(
    ([[a, netA], [b, netB]]) => (root(`${a}`) === root(`${b}`)) !== (netA === netB),
  );
  expect(wrong).toEqual([]);
});

test.each([
  ['NE555', 'B', 'GND 1, TRIG 2, OUT 3, RESET 4, CONT 5, THRES 6, DISCH 7, VCC 8'],
  ['NE556', 'A', 'GND 7, TRIG 6, OUT 5, RESET 4, CONT 3, THRES 2, DISCH 1, VCC 14'],
  ['NE556', 'B', 'GND 7, TRIG 8, OUT 9, RESET 10, CONT 11, THRES 12, DISCH 13, VCC 14'],
])('the %s, half %s, is labelled with its datasheet pins', (chip, half, expected) => {
  const texts = drawSchematic(circuit({ chip, half }), GRID, wordsIn('en')).labels.map(({ text }) => text);
  expect(texts.join(' ')).toContain(expected.replaceAll(',', ''));
});

test.each([
  ['ground', ['gnd', 'out']],
  ['supply', ['out', 'vcc']],
])('the diode on a coil to %s has its cathode on the positive side', (loadTo, nets) => {
  const { parts } = wiringOf(circuit({ load: 400, loadTo, coil: true }));
  expect(parts.find(({ model }) => model === '1N4001').nets).toEqual(nets);
});

test('on a 320-point phone no pin name is under 11 points', () => {
  const { width, labels } = drawSchematic(circuit(), { width: 320, height: 340 }, wordsIn('en'));
  expect((Math.min(...labels.map(({ size }) => size)) * 320) / width).toBeGreaterThanOrEqual(11);
});
