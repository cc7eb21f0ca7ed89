import { randomLcg } from 'd3-random';
import { analyse } from '../../src/data/timer/analyse';
import { quiescentAmps } from '../../src/data/timer/chipCurves';
import { CHIPS } from '../../src/data/timer/chips';
import { answersOf } from '../../src/data/timer/figures';
import { FLAWLESS } from '../../src/data/timer/flaws';
import { formulaModel } from '../../src/data/timer/formula';
import { pwmFilter } from '../../src/data/timer/pwmFilter';
import { realModel } from '../../src/data/timer/realParts';
import references from '../fixtures/real-parts.json';
import { circuit, errorPct, logUniform, randomCircuit } from '../support/circuits';

const answers = (changes) => answersOf(analyse(circuit(changes)));

describe('the formula', () => {
  test('astable', () => {
    const { formula } = answers();
    expect(formula.frequency).toBeCloseTo(6.87, 3);
    expect(formula.duty).toBeCloseTo(52.38, 2);
    expect(formula.firstHigh / formula.high).toBeCloseTo(1.585, 3);
    expect(formula.tauCharge).toBeCloseTo(0.11, 9);
    expect(formula.tauDischarge).toBeCloseTo(0.1, 9);
    expect(formula.supplyDischarging).toBeCloseTo(14.8e-3, 9);
    // The chip: 5.8 mA, less 1 mA while high. R1: 9 mA while low. C: 10 µF × 3 V a period.
    expect(formula.supplyAverage).toBeCloseTo(5.8e-3 - (11 / 21) * 1e-3 + (10 / 21) * 9e-3 + 30e-6 * 6.87, 7);
  });

  test('monostable', () => {
    expect(answers({ mode: 'mono', r1: 100e3 }).formula).toMatchObject({
      high: expect.closeTo(1.0986, 4),
      frequency: null,
    });
  });

  test('PWM, with and without a control voltage', () => {
    const pwm = { mode: 'pwm', vcc: 5, r1: 10e3, r2: 10e3, c: 100e-9 };
    expect(answers(pwm).formula).toMatchObject({
      frequency: expect.closeTo(721.3, 1),
      outputAverage: expect.closeTo(2.5, 9),
    });
    expect(answers({ ...pwm, vctl: 4 }).formula).toMatchObject({
      high: expect.closeTo(1e-3 * Math.log((5 - 2) / (5 - 4)), 12),
      low: expect.closeTo(1e-3 * Math.LN2, 12),
    });
  });

  test.each([
    ['NE555', 10, 6.5e-3],
    ['NE556', 15, 20e-3],
    ['LMC555', 5, 100e-6],
    ['TLC555', 15, 360e-6],
    ['ICM7555', 9, 82.5e-6],
  ])('the %s at %p V draws its datasheet current', (id, vcc, amps) => {
    expect(quiescentAmps(CHIPS[id], vcc)).toBeCloseTo(amps, 9);
  });
});

describe('real parts', () => {
  // Leakage stalls only a corner of the range, which uniform draws seldom reach.
  const LEAKY = { mode: 'pwm', ohms: [3e6, 10e6], changes: { vcc: 4.5, vctl: 4.05 } };

  test.each(references)(
    '$chip $mode runs at $frequency Hz ($source)',
    ({ frequency, dutyPct, withinPct, source, ...values }) => {
      const { real } = answers(values);
      expect(errorPct(real.frequency, frequency)).toBeLessThanOrEqual(withinPct);
      if (dutyPct) expect(Math.abs(real.duty - dutyPct)).toBeLessThanOrEqual(1);
    },
  );

  test('an ideal chip and diode give the formula', () => {
    const random = randomLcg(1);
    for (let run = 0; run < 500; run += 1) {
      const tried = randomCircuit(random);
      const [ideal, formula] = [realModel(tried, FLAWLESS).timing(tried), formulaModel(tried).timing(tried)];
      for (const phase of tried.mode === 'mono' ? ['high'] : ['high', 'low', 'firstHigh']) {
        expect(errorPct(ideal[phase].duration, formula[phase].duration)).toBeLessThan(0.001);
      }
    }
  });

  test('every allowed circuit gives finite, positive figures or a named stall', () => {
    const random = randomLcg(2);
    const seen = new Set();
    for (let run = 0; run < 5000; run += 1) {
      const tried = randomCircuit(random, run % 20 ? {} : LEAKY);
      const analysis = analyse(tried);
      const quick = realModel(tried).times(tried, tried);
      const { real } = answersOf(analysis);
      seen.add(analysis.real.reason ?? 'runs');
      if (!real) {
        expect(tried.mode === 'mono' ? quick.high : quick.high + quick.low).toBe(Infinity);
        continue;
      }
      expect(
        Object.values(real).filter((figure) => figure !== null && !(figure > 0 && figure < Infinity)),
      ).toEqual([]);
      expect(errorPct(quick.high, real.high) + (real.low ? errorPct(quick.low, real.low) : 0)).toBeLessThan(
        1e-9,
      );
      expect(Number.isFinite(analysis.departure?.pct ?? 0)).toBe(true);
    }
    expect(seen).toEqual(new Set(['runs', 'cannotCharge', 'cannotDischarge']));
  });

  test.each([
    [undefined, {}],
    ['diode', { mode: 'pwm', vcc: 5, r1: 10e3, r2: 10e3, c: 100e-9 }],
    ['delay', { r2: 2380, c: 1e-9 }],
    ['discharge', { r1: 150 }],
    ['capacitance', { chip: 'LMC555', r1: 1e6, r2: 1e6, c: 100e-12 }],
    ['leakage', { mode: 'mono', vcc: 5, r1: 10e6, c: 1e-6 }],
  ])('the main cause is %s', (cause, changes) =>
    expect(analyse(circuit(changes)).departure?.cause).toBe(cause),
  );
});

describe('warnings', () => {
  test.each([
    ['', {}],
    ['', { mode: 'mono', r1: 100e3 }],
    ['', { mode: 'mono', r1: 150e3, c: 100e-6 }],
    ['', { mode: 'pwm', vcc: 15, r1: 1e3, r2: 1e3, c: 100e-9 }],
    ['', { chip: 'TLC555', r1: 10e6, r2: 10e6, c: 1e-6 }],
    ['low-resistance', { r2: 999 }],
    ['power low-resistance', { vcc: 12, r1: 220 }],
    ['power low-resistance', { chip: 'LMC555', r1: 100e3, r2: 47 }],
    ['power', { chip: 'ICM7555', mode: 'mono', vcc: 18 }],
    ['too-fast', { r2: 2380, c: 1e-9 }],
    ['too-fast', { mode: 'mono', c: 4.7e-9 }],
    ['', { vcc: 5, r1: 1.7e6, r2: 1.7e6, c: 1e-9 }],
    ['chip-leakage', { vcc: 5, r1: 1.8e6, r2: 1.7e6, c: 1e-9 }],
    ['capacitor-leakage', { mode: 'mono', r1: 180e3, c: 100e-6 }],
    ['stalls power low-resistance', { vcc: 5, r1: 33 }],
    ['stalls chip-leakage', { mode: 'pwm', vcc: 5, vctl: 4.5, r1: 10e6, c: 1e-9 }],
  ])('"%s" for %j', (codes, changes) => {
    const raised = analyse(circuit(changes)).warnings.map(({ code }) => code);
    expect(raised.join(' ')).toBe(codes);
  });
});

test('the PWM filter holds ripple to 1 % with little to spare', () => {
  const random = randomLcg(3);
  for (let run = 0; run < 200; run += 1) {
    const [high, low] = [logUniform(random, 1e-6, 1), logUniform(random, 1e-6, 1)];
    const { ohms, farads, settling } = pwmFilter({ high, low });
    const rise = (time) => -Math.expm1(-time / (ohms * farads));
    const ripple = (rise(high) * rise(low)) / rise(high + low);
    expect(ripple).toBeLessThanOrEqual(0.01);
    expect(ripple).toBeGreaterThan(0.003);
    expect(rise(settling)).toBeCloseTo(0.99, 9);
  }
  expect(pwmFilter({ high: 100, low: 100 })).toBeUndefined();
});
