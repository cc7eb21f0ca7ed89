import { randomLcg } from 'd3-random';
import { envelopeText, toleranceSummary } from '../../src/data/locales/toleranceSummary';
import { drawHistogram } from '../../src/data/drawings/charts';
import { formulaModel } from '../../src/data/timer/formula';
import { runTolerance } from '../../src/data/tolerance/monteCarlo';
import { cornersOf, driftPctPerC, envelopeOf, sensitivitiesOf } from '../../src/data/tolerance/corners';
import { circuit, randomCircuit, wordsIn } from '../support/circuits';

const LIMITS = {
  rTolPct: 5,
  potTolPct: 20,
  cTolPct: 10,
  tempMin: 25,
  tempMax: 25,
  tcRppm: 100,
  tcCppm: 200,
  runs: 500,
};
const controls = (changes) => ({ now: () => 0, ...changes });

// The NE555's initial error is 2.25 % as an astable, and at most 3 % as a monostable. It drifts by 150 and 50 ppm/°C.
const DRIFT = 150e-6;
const onFormula = (limits) => cornersOf(circuit(), { ...LIMITS, ...limits }, formulaModel(circuit()));

test('on the formula, 5 % and 10 % parts give 5.948 to 8.035 Hz, and the chip’s error widens that', () => {
  const { total, running } = onFormula();
  expect(total).toBe(16);
  expect(running.main).toEqual({
    min: expect.closeTo(5.948 / 1.0225, 3),
    max: expect.closeTo(8.035 / 0.9775, 2),
  });
  expect(running.duty[1]).toBeCloseTo((100 * (1050 + 9500)) / (1050 + 19_000), 9);
});

test.each([100, -100])('a resistor tempco of %p widens both corners', (tcRppm) => {
  const { main } = onFormula({ tempMin: 0, tempMax: 70, tcRppm, tcCppm: 0 }).running;
  expect(main).toEqual({
    min: expect.closeTo(5.948 / 1.0225 / 1.0045 / (1 + 45 * DRIFT), 3),
    max: expect.closeTo(8.035 / 0.9775 / 0.9955 / (1 - 45 * DRIFT), 2),
  });
});

test('a capacitor’s tempco goes one way, unless it is stated both ways', () => {
  const fastest = (tcCBothWays) =>
    onFormula({ tempMin: 25, tempMax: 75, tcRppm: 0, tcCBothWays }).running.main.max;
  expect(fastest(true) / fastest(false)).toBeCloseTo(1 / 0.99 / (1 - 50 * DRIFT), 9);
  expect(driftPctPerC(circuit(), LIMITS)).toEqual({
    min: expect.closeTo(-0.045, 3),
    max: expect.closeTo(0.005, 3),
  });
});

test.each([
  [{ chip: 'NE555' }, 150],
  [{ chip: 'NE556', circuit: 'mono' }, 50],
  [{ chip: 'LMC555' }, 75],
  [{ chip: 'ICM7555', vcc: 10 }, 200],
  [{ chip: 'TLC555' }, 0],
])('%j drifts by its datasheet’s %p ppm/°C, and the conditions say so', async (changes, ppm) => {
  const run = await runTolerance(circuit(changes), { ...LIMITS, tcRppm: 0, tcCppm: 0 }, controls());
  expect(run.driftPctPerC).toEqual({ min: expect.closeTo(-ppm / 1e4, 4), max: expect.closeTo(ppm / 1e4, 4) });
  expect(toleranceSummary(circuit(changes), run, wordsIn('en')).conditions).toContain(
    ppm ? `±${ppm} ppm/°C` : 'gives no drift',
  );
});

test('the diode’s temperature widens the duty to what ngspice gives with perfect parts, and beyond', async () => {
  const tried = circuit({ circuit: 'diode', chip: 'TLC555', vcc: 5, r1: 10e3, r2: 10e3, c: 10e-9 });
  const limits = {
    ...LIMITS,
    rTolPct: 1,
    cTolPct: 1,
    tempMin: -10,
    tempMax: 60,
    tcCppm: 30,
    tcCBothWays: true,
  };
  const { corners, driftPctPerC: drift } = await runTolerance(tried, limits, controls());
  expect(corners.running.duty[0]).toBeLessThan(54.9);
  expect(corners.running.duty[1]).toBeGreaterThan(57);
  // 6.153 to 6.452 kHz over 70 °C.
  expect((drift.min + drift.max) / 2).toBeCloseTo((100 * Math.log(6.452 / 6.153)) / 70, 2);
});

test.each([
  [1e6, 220e-6, 's'],
  [4.7e6, 470e-6, 'min'],
  [10e6, 2.2e-3, 'h'],
])('on %p Ω and %p F the corners and the histogram are both in %s', async (r1, c, unit) => {
  const tried = circuit({ circuit: 'mono', chip: 'TLC555', r1, c });
  const run = await runTolerance(tried, LIMITS, controls());
  const { min, max } = toleranceSummary(tried, run, wordsIn('en')).corners[0];
  const ticks = drawHistogram(run, 'time', 360, wordsIn('en')).labels.map(({ text }) => text);
  const units = [min, max, ...ticks].flatMap((text) => text.split(' ').slice(1));
  expect(units.length).toBeGreaterThan(3);
  expect(new Set(units)).toEqual(new Set([unit]));
});

test('a resistor sold only at 1 % counts as that, beside one at 5 %', () => {
  const tried = circuit({ r1: 16.9e3, r2: 10e3 });
  const { duty } = cornersOf(tried, LIMITS, formulaModel(tried)).running;
  expect(duty[1]).toBeCloseTo((100 * (17_069 + 9500)) / (17_069 + 19_000), 9);
});

test('the tornado ranks C first, and has rows for the chip and a pot', () => {
  const rows = sensitivitiesOf(circuit(), LIMITS);
  expect(rows.map(({ variable }) => variable)).toEqual(['c', 'r2', 'chip', 'r1']);
  expect(rows[0].pct).toBeCloseTo(100 / 0.9 - 100 / 1.1, 3);
  const oneShot = sensitivitiesOf(circuit({ circuit: 'mono', r1: 60e3, pot: 80e3 }), LIMITS);
  expect(Object.fromEntries(oneShot.map(({ variable, pct }) => [variable, Math.round(pct)]))).toEqual({
    c: 20,
    pot: 16,
    r1: 6,
    chip: 6,
  });
});

test('the same inputs give the same samples, on the marked value of C', async () => {
  const [first, second] = await Promise.all(
    [{}, { measuredC: 20e-6 }].map((changes) => runTolerance(circuit(changes), LIMITS, controls())),
  );
  expect(second).toEqual(first);
});

test.each([39, 37])('with R1 at %p Ω the slow limit is “stalls”, and one end of R1 runs', async (r1) => {
  const tried = circuit({ vcc: 5, r1, c: 1e-6 });
  const run = await runTolerance(tried, LIMITS, controls());
  expect(toleranceSummary(tried, run, wordsIn('en')).corners[0]).toMatchObject({
    min: 'stalls',
    max: expect.stringMatching(/Hz$/),
  });
  expect(toleranceSummary(tried, run, wordsIn('en')).corners.at(-1)).toMatchObject({
    id: 'duty',
    min: 'stalls',
  });
  expect(envelopeOf(tried, run.corners)).toBeUndefined();
  expect(envelopeText(tried, run.corners, wordsIn('en'))).toMatch(
    /Hz at the fastest; the slowest units stall$/,
  );
  expect(run.sensitivities[0]).toMatchObject({
    variable: 'r1',
    atMinPct: null,
    atMaxPct: expect.any(Number),
  });
});

test('every Monte Carlo sample lies inside the corners', async () => {
  const random = randomLcg(8);
  for (let run = 0; run < 60; run += 1) {
    const limits = {
      ...LIMITS,
      cTolPct: run % 2 ? 10 : 0,
      tempMin: -40,
      tempMax: 85,
      tcCppm: run % 3 ? 1000 : -100,
    };
    const tried = randomCircuit(random, {
      ohms: [1e3, 1e6],
      changes: { vctl: undefined, wiper: 0.5, vcc: 9 },
    });
    const { samples, corners } = await runTolerance(tried, limits, controls());
    expect(samples).toHaveLength(500);
    expect(Math.min(...samples)).toBeGreaterThanOrEqual(corners.running.main.min * 0.999);
    expect(Math.max(...samples)).toBeLessThanOrEqual(corners.running.main.max * 1.001);
  }
});

test('samples are uniform within a tolerance', async () => {
  const { samples } = await runTolerance(
    circuit({ circuit: 'mono', r1: 100e3 }),
    { ...LIMITS, rTolPct: 0, cTolPct: 50, runs: 10_000 },
    controls(),
  );
  const shareUnder = (factor) => samples.filter((pulse) => pulse < 1.1 * factor).length / samples.length;
  expect([0.625, 0.75, 1, 1.25].map(shareUnder)).toEqual(
    [0.125, 0.25, 0.5, 0.75].map((share) => expect.closeTo(share, 1.5)),
  );
});

test('corners that stall are counted, and left out of the range', async () => {
  // At 5 V, 19 Ω of discharge resistance needs R1 over 38 Ω to pull C under ⅓ Vcc.
  const { corners, stalled, samples, sensitivities } = await runTolerance(
    circuit({ vcc: 5, r1: 39 }),
    LIMITS,
    controls(),
  );
  expect([corners.stalled, corners.total]).toEqual([8, 16]);
  expect(stalled).toBeGreaterThan(0);
  expect(Math.min(...samples)).toBeGreaterThan(0);
  expect(sensitivities[0]).toMatchObject({ variable: 'r1', atMinPct: null });
});

test('a run reports progress in slices, and stops when cancelled', async () => {
  let clock = 0;
  const progress = [];
  const cancel = new AbortController();
  const onProgress = (fraction) => progress.push(fraction) === 3 && cancel.abort();
  const run = await runTolerance(
    circuit(),
    { ...LIMITS, runs: 10_000 },
    controls({ now: () => (clock += 1), onProgress, signal: cancel.signal }),
  );
  expect(run).toBeUndefined();
  expect(progress).toHaveLength(3);
  expect(progress[2]).toBeLessThan(0.1);
});
