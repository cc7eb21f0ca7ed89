import { cross, pairs } from 'd3-array';
import { drawSchematic } from '../../src/data/drawings/schematic';
import { GRID, stretchedTo, SUPPLY } from '../../src/data/drawings/layouts/layout';
import { LAYOUTS } from '../../src/data/drawings/layouts/table';
import { textWidth } from '../../src/data/drawings/shapes';
import { sharedRoom } from '../../src/data/drawings/sharedRoom';
import { sheetFor } from '../../src/data/drawings/sheet';
import { currentsOf } from '../../src/data/circuits/currents';
import { wiringOf } from '../../src/data/circuits/wiring';
import { circuit, LOADS, VARIANTS, wordsIn } from '../support/circuits';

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

const ROOMS = [
  [263, 100],
  [320, 200],
  [320, 300],
  [390, 400],
  [450, 180],
  [560, 250],
  [768, 450],
  [1000, 600],
].map(([width, height]) => ({ width, height }));
/** Values and pin numbers that take the most room. */
const LONG = { chip: 'NE556', half: 'B', vcc: 12.5, r1: 470e3, r2: 470e3, c: 470e-6 };

/** From the top of its capitals to just under its baseline. */
function boxOf({ text, x, y, size, anchor }) {
  const width = textWidth(text, size);
  const left = x - width * { start: 0, middle: 0.5, end: 1 }[anchor];
  return { name: text, left, right: left + width, top: y - 0.73 * size, bottom: y + 0.1 * size };
}

const wireBox = ([a, b]) => ({
  name: 'a wire',
  left: Math.min(a[0], b[0]),
  right: Math.max(a[0], b[0]),
  top: Math.min(a[1], b[1]),
  bottom: Math.max(a[1], b[1]),
});

const overlap = (a, b) => a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

test.each(VARIANTS)('in any room, %j keeps every label, at 9 points or more and clear', (changes) => {
  const faults = new Set();
  for (const [room, load] of cross(ROOMS, changes.load ? [{}] : [{}, LOADS[1], LOADS[5]])) {
    const shown = circuit({ ...LONG, ...changes, ...load });
    const sheet = sheetFor(shown, sharedRoom(shown, room).schematic);
    const layout = LAYOUTS[changes.circuit](shown);
    const { labels } = drawSchematic(shown, sheet, wordsIn('es'));
    const { pins, parts } = wiringOf(shown);
    expect(labels.map(({ text }) => text)).toEqual(
      expect.arrayContaining([
        ...pins.map(({ number }) => `${number}`),
        ...parts.map(({ ref }) => ref),
        '470 µF',
      ]),
    );
    expect(Math.min(...labels.map(({ size }) => size)) * sheet.scale).toBeGreaterThanOrEqual(9);

    const boxes = labels.map(boxOf);
    const wires = [...layout.wires, ...parts.map(({ ref }) => [layout.parts[ref].from, layout.parts[ref].to])]
      .flatMap((wire) => pairs(wire.map(stretchedTo(sheet, layout))))
      .map(wireBox);
    boxes.forEach((box, index) => {
      if (box.left < 0 || box.top < 0 || box.right > sheet.width || box.bottom > sheet.height)
        faults.add(`${box.name} is off the sheet`);
      for (const other of [...boxes.slice(index + 1), ...wires])
        if (overlap(box, other)) faults.add(`${box.name} meets ${other.name}`);
    });
  }
  expect([...faults]).toEqual([]);
});

test.each(VARIANTS)('%j shows whole on the smallest phone, and with its graph on a larger one', (changes) => {
  const { width, height, scale } = sheetFor(circuit(changes), { width: 320, height: 200 });
  expect(width * scale).toBeLessThan(320.01);
  expect(height * scale).toBeLessThan(200.01);
  const withGraph = (width, height) => 'graph' in sharedRoom(circuit(changes), { width, height });
  expect([withGraph(320, 200), withGraph(450, 180), withGraph(390, 400), withGraph(700, 450)]).toEqual([
    false,
    false,
    true,
    true,
  ]);
});

test('an LED too faint to see has no lit path', () => {
  const lit = (load) => currentsOf(circuit({ load, led: 'red', loadTo: 'ground' }), true).load.length > 0;
  expect([lit(470), lit(680e3)]).toEqual([true, false]);
});
