import { pairs } from 'd3-array';
import { randomLcg } from 'd3-random';
import { horizontalTicks } from '../../src/data/drawings/axis';
import { caughtOnEdge, heldSpan, moveView, timeAt, WHOLE_VIEW } from '../../src/data/drawings/timeView';
import { lanesOf } from '../../src/data/drawings/lanes';
import { curvePoints, squarePoints } from '../../src/data/drawings/tracePoints';
import { drawWaveform } from '../../src/data/drawings/waveform';
import { analyse } from '../../src/data/results/analyse';
import { scopeOf } from '../../src/data/traces/scope';
import { intervalsBetween, momentAt } from '../../src/data/timer/timeline';
import { circuit, logUniform, randomCircuit, wordsIn } from '../support/circuits';

const same = (value) => value;

/** A trace as [seconds, volts]. */
function sampled(trace, from, to) {
  const [intervals, window] = [intervalsBetween(trace, from, to), { from, to, x: same }];
  return { output: squarePoints(intervals, window, 1, 0), capacitor: curvePoints(intervals, window, same) };
}

const edgesOf = (points) => pairs(points).flatMap(([a, b]) => (a[1] === b[1] ? [] : [b[0]]));

test('the formula trace stays within its thresholds, touches both, and switches at the computed times', () => {
  const random = randomLcg(4);
  for (let run = 0; run < 200; run += 1) {
    const tried = randomCircuit(random, { circuit: run % 2 ? 'classic' : 'diode', changes: { pot: 0 } });
    const { topology, vcc, vctl: upper = (2 * vcc) / 3, r1, r2, c } = tried;
    const high = (topology.id === 'diode' ? r1 : r1 + r2) * c * Math.log((vcc - upper / 2) / (vcc - upper));
    const period = high + Math.LN2 * r2 * c;
    const scope = scopeOf(analyse(tried));
    if (scope.stalls) continue;
    const { output, capacitor } = sampled(scope.lead, 0, scope.duration * (1 - 1e-12));
    const volts = capacitor.map(([, value]) => value);

    expect(scope.duration / period).toBeCloseTo(3, 9);
    expect(Math.min(...volts)).toBeCloseTo(upper / 2, 6);
    expect(Math.max(...volts)).toBeCloseTo(upper, 6);
    const expected = [high, period, period + high, 2 * period, 2 * period + high];
    expect(edgesOf(output).map((time) => time / period)).toEqual(
      expected.map((time) => expect.closeTo(time / period, 9)),
    );
  }
});

test('every oscillating trace is continuous, from power-on too', () => {
  const random = randomLcg(5);
  for (let run = 0; run < 300; run += 1) {
    const scope = scopeOf(
      analyse(randomCircuit(random, { circuit: ['classic', 'square', 'diode', 'dimmer'][run % 4] })),
      {
        fromPowerOn: true,
      },
    );
    for (const { opening, cycle } of [!scope.stalls && scope.lead, scope.other].filter(Boolean)) {
      // At the end of a pot the formula empties C in no time at all.
      if (cycle.some(({ duration }) => duration === 0)) continue;
      const arcs = [...opening, ...cycle, ...cycle].flatMap((interval) => interval.arcs);
      const jumps = pairs(arcs, (a, b) =>
        Math.abs(a.target + (a.from - a.target) * Math.exp(-a.duration / a.tau) - b.from),
      );
      expect(arcs[0].from).toBe(0);
      expect(Math.max(...jumps)).toBeLessThan(1e-6);
    }
  }
});

test('the curve is a true exponential, and its chords stay close to it', () => {
  const trace = scopeOf(analyse(circuit())).lead;
  const exact = (time) => 9 - 6 * Math.exp(-time / 0.11);
  expect(momentAt(trace, 0.05)).toMatchObject({ output: 9, capacitor: expect.closeTo(exact(0.05), 9) });
  for (const [a, b] of pairs(sampled(trace, 0, 0.076).capacitor)) {
    expect(a[1]).toBeCloseTo(exact(a[0]), 9);
    expect(Math.abs((a[1] + b[1]) / 2 - exact((a[0] + b[0]) / 2))).toBeLessThan(0.012);
  }
});

test('a monostable’s time starts at its trigger, and each trigger starts a charge from 0 V', () => {
  const scope = scopeOf(analyse(circuit({ circuit: 'mono', r1: 100e3 })));
  const [edges, triggers] = [scope.lead, scope.trigger].map((timeline) => [
    0,
    ...edgesOf(sampled(timeline, 0, scope.duration * 0.999).output),
  ]);
  expect(edges).toHaveLength(6);
  for (const index of [0, 2, 4]) {
    expect(edges[index]).toBeCloseTo(triggers[index], 9);
    expect(edges[index + 1] - edges[index]).toBeCloseTo(Math.log(3), 9);
    expect(momentAt(scope.lead, edges[index] + 1e-9).capacitor).toBeCloseTo(0, 6);
  }
});

test('under a held trigger the output stays high and C goes on charging, but not in the edge circuit', () => {
  const at2s = (id) =>
    momentAt(scopeOf(analyse(circuit({ circuit: id, r1: 100e3, trigger: 3 })), { lead: 'real' }).lead, 2);
  expect(at2s('mono')).toMatchObject({
    output: expect.closeTo(9 - 0.5, 1),
    capacitor: expect.closeTo(9 * (1 - Math.exp(-2)), 1),
  });
  expect(at2s('edge')).toMatchObject({ output: 0, capacitor: expect.closeTo(0, 2) });
});

test('the time scale holds from 10 to 22 µF, and returns to three periods when too few or too many fit', () => {
  const scopeWith = (c) => scopeOf(analyse(circuit({ c })));
  const { duration } = scopeWith(10e-6);
  const spans = [3.9e-6, 20e-6, 22e-6, 3.3e-6, 47e-6].map((c) => heldSpan(scopeWith(c), duration) / duration);
  expect(spans).toEqual([1, 1, 1, expect.closeTo(0.33), expect.closeTo(4.7)]);
});

test('the capacitor’s swing fills most of its lane', () => {
  for (const changes of [{}, { vctl: 2 }, { circuit: 'mono' }]) {
    const scope = scopeOf(analyse(circuit(changes)));
    const { y, top, bottom } = lanesOf(scope, [scope.lead], { width: 390, height: 200 }).capacitor;
    const [from, to] = scope.lead.cycle.map(({ arcs }) => y(arcs[0].from));
    expect((from - to) / (bottom - top)).toBeGreaterThan(0.8);
  }
});

test.each([70, 100, 140, 200, 300])(
  'at %d points, C’s lane is taller than all the others together',
  (height) => {
    for (const changes of [{}, { circuit: 'mono' }]) {
      const scope = scopeOf(analyse(circuit(changes)));
      const banded = { ...scope, envelope: [scope.lead, scope.lead] };
      const { capacitor, output, trigger, units } = lanesOf(banded, [scope.lead], {
        width: 360,
        height,
        cursors: [],
      });
      const others = [output, trigger ?? [], units]
        .flat()
        .reduce((all, { top, bottom }) => all + bottom - top, 0);
      expect(capacitor.bottom - capacitor.top).toBeGreaterThan(Math.max(others, height / 6));
    }
  },
);

test('a cursor catches on a near edge, and on no other', () => {
  const scope = scopeOf(analyse(circuit()));
  expect([0.075, 0.07].map((time) => caughtOnEdge(scope, time, 0.002))).toEqual([
    expect.closeTo(0.11 * Math.LN2, 4),
    0.07,
  ]);
});

test.each([
  [1e3, 999e3],
  [999e3, 1e3],
])('an extreme duty (R1 %p, R2 %p) keeps all its edges', (r1, r2) => {
  const drawing = drawWaveform(
    scopeOf(analyse(circuit({ circuit: 'diode', r1, r2 }))),
    { width: 390, height: 200 },
    wordsIn('en'),
  );
  const points = drawing.strokes
    .find(({ id }) => id === 'trace-output')
    .d.slice(1)
    .split('L');
  expect(new Set(edgesOf(points.map((point) => point.split(' ').map(Number)))).size).toBe(5);
});

test('any circuit at any zoom is drawn inside its frame, with few points and distinct ticks', () => {
  const random = randomLcg(6);
  for (let run = 0; run < 1000; run += 1) {
    const scope = scopeOf(analyse(randomCircuit(random)), {
      fromPowerOn: run % 3 === 0,
      lead: run % 2 ? 'real' : 'formula',
    });
    if (!scope) continue;
    const view = moveView(WHOLE_VIEW, run % 4 ? logUniform(random, 1, 1000) : 1, random());
    const { strokes, labels } = drawWaveform(
      scope,
      {
        width: 320,
        height: 130,
        from: timeAt(scope.duration, view, 0),
        to: timeAt(scope.duration, view, 1),
        cursors: [{ name: 'A', time: timeAt(scope.duration, view, random()) }],
      },
      wordsIn(run % 2 ? 'en' : 'es'),
    );
    expect(JSON.stringify([strokes, labels])).not.toMatch(/NaN|Infinity|null|undefined/);

    const traces = strokes.filter(({ id }) => id?.startsWith('trace')).map(({ d }) => d.slice(1).split('L'));
    const outside = traces.flat().filter((point) => {
      const [x, y] = point.split(' ').map(Number);
      return !(x >= 0 && x <= 320 && y >= 0 && y <= 130);
    });
    expect(outside).toEqual([]);
    expect(Math.min(...traces.map(({ length }) => length))).toBeGreaterThanOrEqual(2);
    expect(Math.max(...traces.map(({ length }) => length))).toBeLessThan(6000);

    const ticks = labels.filter(({ y }) => y > 122).map(({ text }) => text);
    expect(ticks.length).toBeGreaterThan(0);
    expect(new Set(ticks).size).toBe(ticks.length);
  }
});

test.each([
  [450e-9, '0|100 ns|200 ns|300 ns|400 ns'],
  [0.0022, '0|0.5 ms|1.0 ms|1.5 ms|2.0 ms'],
  [2700, '0|10 min|20 min|30 min|40 min'],
  [36_000, '0|2 h|4 h|6 h|8 h|10 h'],
])('ticks over %p s are %s', (span, texts) => {
  expect(horizontalTicks(0, span, 300, 'time', wordsIn('en').style).map(({ text }) => text)).toEqual(
    texts.split('|'),
  );
});

test('zoom keeps the moment under the fingers, and stops at its limits', () => {
  const zoomed = moveView(WHOLE_VIEW, 8, 0.25);
  expect(timeAt(100, zoomed, 0.25)).toBeCloseTo(25, 9);
  expect(timeAt(100, moveView(zoomed, 2, 0.25, 0.75), 0.75)).toBeCloseTo(25, 9);
  expect(moveView(zoomed, 1e6, 0.5).zoom).toBe(1000);
  expect(moveView(zoomed, 1e-6, 0.5)).toEqual(WHOLE_VIEW);
  expect(timeAt(100, moveView(zoomed, 1, 50, 0), 1)).toBeCloseTo(100, 9);
});
