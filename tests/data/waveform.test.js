import { pairs } from 'd3-array';
import { randomLcg } from 'd3-random';
import { horizontalTicks } from '../../src/data/drawings/axis';
import { moveView, timeAt, WHOLE_VIEW } from '../../src/data/drawings/timeView';
import { curvePoints, squarePoints } from '../../src/data/drawings/traces';
import { drawWaveform } from '../../src/data/drawings/waveform';
import { analyse } from '../../src/data/timer/analyse';
import { scopeOf } from '../../src/data/timer/scope';
import { spansBetween, voltsAt } from '../../src/data/timer/timeline';
import { circuit, logUniform, randomCircuit, wordsIn } from '../support/circuits';

const same = (value) => value;

/** A trace as [seconds, volts]. */
function sampled(trace, from, to) {
  const [spans, window] = [spansBetween(trace, from, to), { from, to, x: same }];
  return { output: squarePoints(spans, window, 1, 0), capacitor: curvePoints(spans, window, same) };
}

const edgesOf = (points) => pairs(points).flatMap(([a, b]) => (a[1] === b[1] ? [] : [b[0]]));

test('the formula trace stays within its thresholds, touches both, and switches at the computed times', () => {
  const random = randomLcg(4);
  for (let run = 0; run < 200; run += 1) {
    const tried = randomCircuit(random, { mode: run % 2 ? 'astable' : 'pwm' });
    const { mode, vcc, vctl: upper = (2 * vcc) / 3, r1, r2, c } = tried;
    const high = (mode === 'pwm' ? r1 : r1 + r2) * c * Math.log((vcc - upper / 2) / (vcc - upper));
    const period = high + Math.LN2 * r2 * c;
    const scope = scopeOf(analyse(tried));
    const { output, capacitor } = sampled(scope.traces[0], 0, scope.duration * (1 - 1e-12));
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
    const scope = scopeOf(analyse(randomCircuit(random, { mode: run % 2 ? 'astable' : 'pwm' })), {
      fromPowerOn: true,
    });
    for (const { lead, cycle } of scope.traces) {
      const arcs = [...lead, ...cycle, ...cycle].flatMap((span) => span.arcs);
      const jumps = pairs(arcs, (a, b) =>
        Math.abs(a.target + (a.from - a.target) * Math.exp(-a.duration / a.tau) - b.from),
      );
      expect(arcs[0].from).toBe(0);
      expect(Math.max(...jumps)).toBeLessThan(1e-6);
    }
  }
});

test('the curve is a true exponential, and its chords stay close to it', () => {
  const [trace] = scopeOf(analyse(circuit())).traces;
  const exact = (time) => 9 - 6 * Math.exp(-time / 0.11);
  expect(voltsAt(trace, 0.05)).toEqual({ output: 9, capacitor: expect.closeTo(exact(0.05), 9) });
  for (const [a, b] of pairs(sampled(trace, 0, 0.076).capacitor)) {
    expect(a[1]).toBeCloseTo(exact(a[0]), 9);
    expect(Math.abs((a[1] + b[1]) / 2 - exact((a[0] + b[0]) / 2))).toBeLessThan(0.012);
  }
});

test('a monostable shows three triggers, each starting a charge from 0 V', () => {
  const scope = scopeOf(analyse(circuit({ mode: 'mono', r1: 100e3 })));
  const edges = edgesOf(sampled(scope.traces[0], 0, scope.duration).output);
  const triggers = edgesOf(sampled(scope.trigger, 0, scope.duration).output).filter(
    (_, index) => index % 2 === 0,
  );
  expect(triggers).toHaveLength(3);
  triggers.forEach((time, index) => {
    expect(edges[2 * index]).toBeCloseTo(time, 9);
    expect(edges[2 * index + 1] - time).toBeCloseTo(Math.log(3), 9);
    expect(voltsAt(scope.traces[0], time + 1e-9).capacitor).toBeCloseTo(0, 6);
  });
});

test.each([
  [1e3, 999e3],
  [999e3, 1e3],
])('an extreme duty (R1 %p, R2 %p) keeps all its edges', (r1, r2) => {
  const drawing = drawWaveform(
    scopeOf(analyse(circuit({ mode: 'pwm', r1, r2 }))),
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
    const scope = scopeOf(analyse(randomCircuit(random)), { fromPowerOn: run % 3 === 0 });
    const view = moveView(WHOLE_VIEW, run % 4 ? logUniform(random, 1, 1000) : 1, random());
    const { strokes, labels } = drawWaveform(
      scope,
      { width: 320, height: 130, view, cursor: random() },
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
    expect(Math.max(...traces.map(({ length }) => length))).toBeLessThan(1500);

    const ticks = labels.filter(({ y }) => y > 120).map(({ text }) => text);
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
