import { randomLcg } from 'd3-random';
import { spreadText } from '../../src/data/locales/resultText';
import { reportOf } from '../../src/data/exports/report';
import { usualTolerances } from '../../src/data/forms/tolerance';
import { toleranceSummary } from '../../src/data/locales/toleranceSummary';
import { spreadOf } from '../../src/data/results/spread';
import { runTolerance } from '../../src/data/tolerance/monteCarlo';
import { analyse } from '../../src/data/results/analyse';
import { CHIP_IDS } from '../../src/data/parts/chips';
import {
  leakageWarnings,
  leakMatters,
  leakyTimes,
  limitCouldStall,
  soundLeakSiemens,
} from '../../src/data/warnings/leakage';
import { NO_PARASITICS } from '../../src/data/timer/parasitics';
import { realModel } from '../../src/data/timer/realParts';
import { circuit, pickFrom, randomCircuit, wordsIn } from '../support/circuits';

const pulse = (seconds, changes = {}) =>
  circuit({
    circuit: 'mono',
    chip: 'TLC555',
    c: 470e-6,
    r1: seconds / Math.log(3) / (changes.c ?? 470e-6),
    ...changes,
  });
const warns = (tried) => analyse(tried).warnings.some(({ code }) => code === 'capacitor-leakage');

test.each([
  [20, 1.008, false, false],
  [60, 1.023, true, false],
  [300, 1.135, true, false],
  [600, 1.35, true, false],
  [900, 1.814, true, true],
  [1200, Infinity, true, true],
])('the leak makes a %d s pulse %d times as long', (seconds, factor, said, warned) => {
  const tried = pulse(seconds);
  const { high } = realModel(tried, { ...NO_PARASITICS, leakSiemens: soundLeakSiemens(tried) }).times(tried);
  expect(high / seconds).toBeCloseTo(factor, 3);
  expect([leakMatters(tried), warns(tried)]).toEqual([said, warned]);
  expect(analyse(tried).real.high.duration / seconds).toBeCloseTo(1, 2);
});

test.each([
  [470e3, 10e-6, 5],
  [180e3, 100e-6, 9],
  [1e6, 470e-6, 12],
])('a monostable on %d Ω and %d F at %d V raises no warning', (r1, c, vcc) => {
  expect(analyse(circuit({ circuit: 'mono', r1, c, vcc })).warnings).toEqual([]);
});

test.each(CHIP_IDS)('an hour on any electrolytic warns on the %s, even with a long trigger', (chip) => {
  for (const c of [330e-6, 1e-3, 10e-3]) expect(warns(pulse(3600, { chip, c }))).toBe(true);
  expect(warns(pulse(900, { chip, trigger: 5000 }))).toBe(true);
});

test('the far end of a pot counts', () => {
  const tried = pulse(20, { pot: 2e6, wiper: 0 });
  expect([warns(tried), limitCouldStall(tried)]).toEqual([true, true]);
});

test('the datasheet’s limit could stall a minute, but not 20 s or a C that is not polarised', () => {
  const ceramic = pulse(60, { c: 10e-6, dielectric: 'ceramic' });
  expect([pulse(60), pulse(20), ceramic].map(limitCouldStall)).toEqual([true, false, false]);
});

test('the range of ten minutes runs from a tight, small C to a leaky, large one', () => {
  // 12 minutes is a time constant of 655.4 s, which the leak takes to 493.6 s with a target of 0.753 Vcc.
  const { quickest, slowest } = spreadOf(analyse(pulse(600)));
  expect(quickest.high / 480).toBeCloseTo(1, 2);
  expect(slowest.high / 1068).toBeCloseTo(1, 2);
  const long = analyse(pulse(1200));
  expect(spreadText(long, spreadOf(long), wordsIn('en'))).toMatch(/and its leak: .* and it may stall$/);
});

test('the range shows that a leak shortens the diode circuit’s period', () => {
  const tried = circuit({ circuit: 'diode', r1: 13e3, r2: 560e3, c: 1500e-6 });
  const period = ({ high, low }) => high + low;
  const tight = period(realModel(tried).times(tried));
  const { quickest, slowest } = spreadOf(analyse(tried));
  expect(period(quickest) / tight).toBeLessThan(0.65);
  expect(period(slowest) / tight).toBeCloseTo(1.2, 3);
});

test('the warning agrees with the model, and larger resistors never clear it', () => {
  const random = randomLcg(0.4);
  const leaks = (tried) => leakageWarnings(tried).some(({ code }) => code === 'capacitor-leakage');
  let seen = 0;
  for (let run = 0; run < 3000; run += 1) {
    const tried = randomCircuit(random, {
      ohms: [1e3, 5e6],
      farads: [2e-6, 10e-3],
      changes: { vctl: undefined },
    });
    const [tight, leaky] = [0, tried.c / 2000].map((siemens) => leakyTimes(tried, siemens));
    if (tight.high === Infinity) continue;
    const upset = ['high', 'low'].some(
      (phase) => Math.abs(Math.log(leaky[phase] / tight[phase])) > Math.log(1.5),
    );
    expect([run, leaks(tried)]).toEqual([run, upset]);
    if (!upset) continue;
    seen += 1;
    const part = pickFrom(random, tried.topology.resistors);
    expect([run, leaks({ ...tried, [part]: tried[part] * (1 + random()) })]).toEqual([run, true]);
  }
  expect(seen).toBeGreaterThan(100);
});

test.each([
  [20, false],
  [300, true],
])('for a %d s pulse, Tolerance and the report speak of the leak: %p', async (seconds, said) => {
  const [tried, words] = [pulse(seconds), wordsIn('en')];
  const run = await runTolerance(tried, { ...usualTolerances(tried), runs: 100 }, { now: () => 0 });
  const line = /corners leave out C’s leak.*could stall/;
  const texts = [
    toleranceSummary(tried, run, words).leak ?? '',
    reportOf(analyse(tried), 'real', run, 'Timer', words),
  ];
  expect(texts.map((text) => line.test(text))).toEqual([said, said]);
});
