import { randomLcg } from 'd3-random';
import { formulaModel } from '../../src/data/timer/formula';
import { runTolerance } from '../../src/data/timer/monteCarlo';
import { cornersOf, driftPctPerC, sensitivitiesOf } from '../../src/data/timer/tolerance';
import { circuit, randomCircuit } from '../support/circuits';

const LIMITS = { rTolPct: 5, cTolPct: 10, tempMin: 25, tempMax: 25, tcRppm: 100, tcCppm: 200, runs: 500 };
const controls = (changes) => ({ random: randomLcg(7), now: () => 0, ...changes });

test('on the formula, 5 % and 10 % parts give 5.948 to 8.035 Hz', () => {
  const { total, running } = cornersOf(circuit(), LIMITS, formulaModel(circuit()));
  expect(total).toBe(8);
  expect(running.measure).toEqual({ min: expect.closeTo(5.948, 3), max: expect.closeTo(8.035, 3) });
  expect(running.duty.max).toBeCloseTo((100 * (1050 + 9500)) / (1050 + 19_000), 9);
});

test('temperature widens the corners by the tempcos', () => {
  const { measure } = cornersOf(
    circuit(),
    { ...LIMITS, tempMin: 0, tempMax: 70 },
    formulaModel(circuit()),
  ).running;
  expect(measure.min).toBeCloseTo(5.948 / (1.0045 * 1.009), 3);
  expect(measure.max).toBeCloseTo(8.035 / (0.9975 * 0.995), 2);
  expect(driftPctPerC(circuit(), LIMITS)).toBeCloseTo(-0.03, 3);
});

test('the tornado ranks C, R2, R1, and a monostable has two bars', () => {
  const rows = sensitivitiesOf(circuit(), LIMITS);
  expect(rows.map(({ part }) => part)).toEqual(['c', 'r2', 'r1']);
  expect(rows[0].pct).toBeCloseTo(100 / 0.9 - 100 / 1.1, 3);
  expect(
    sensitivitiesOf(circuit({ mode: 'mono', r1: 100e3 }), LIMITS).map(({ pct }) => Math.round(pct)),
  ).toEqual([20, 10]);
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
    const tried = randomCircuit(random, { ohms: [1e3, 2e6] });
    const { samples, corners } = await runTolerance(tried, limits, controls({ random }));
    expect(samples).toHaveLength(500);
    expect(Math.min(...samples)).toBeGreaterThanOrEqual(corners.running.measure.min * 0.999);
    expect(Math.max(...samples)).toBeLessThanOrEqual(corners.running.measure.max * 1.001);
  }
});

test('samples are uniform within a tolerance', async () => {
  const { samples } = await runTolerance(
    circuit({ mode: 'mono', r1: 100e3 }),
    { ...LIMITS, rTolPct: 0, runs: 10_000 },
    controls(),
  );
  const shareUnder = (factor) => samples.filter((pulse) => pulse < 1.1 * factor).length / samples.length;
  expect([0.925, 0.95, 1, 1.05].map(shareUnder)).toEqual(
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
  expect([corners.stalled, corners.total]).toEqual([4, 8]);
  expect(stalled).toBeGreaterThan(0);
  expect(Math.min(...samples)).toBeGreaterThan(0);
  expect(sensitivities[0]).toMatchObject({ part: 'r1', atMinPct: null });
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
