import { randomLcg } from 'd3-random';
import { spreadText, verdictText } from '../../src/data/locales/resultText';
import { analyse } from '../../src/data/results/analyse';
import { quiescentAmps } from '../../src/data/parts/chipCurves';
import { CHIPS } from '../../src/data/parts/chips';
import { answersOf } from '../../src/data/results/figures';
import { spreadOf } from '../../src/data/results/spread';
import { NO_PARASITICS } from '../../src/data/timer/parasitics';
import { formulaModel } from '../../src/data/timer/formula';
import { pwmFilter } from '../../src/data/results/pwmFilter';
import { realModel } from '../../src/data/timer/realParts';
import further from '../fixtures/circuits.json';
import references from '../fixtures/real-parts.json';
import { circuit, errorPct, logUniform, randomCircuit, wordsIn } from '../support/circuits';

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
    expect(answers({ circuit: 'mono', r1: 100e3 }).formula).toMatchObject({
      high: expect.closeTo(1.0986, 4),
      frequency: null,
    });
  });

  test('PWM, with and without a control voltage', () => {
    const pwm = { circuit: 'diode', vcc: 5, r1: 10e3, r2: 10e3, c: 100e-9 };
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
    ['square', { r1: 10e3 }, 10e3, 10e3],
    ['square', { r1: 0, pot: 10e3, wiper: 0.25 }, 2500, 2500],
    ['classic', { r1: 1e3, r2: 2e3, pot: 10e3, potOn: 'r1', wiper: 0.5 }, 8e3, 2e3],
    ['classic', { r1: 1e3, r2: 2e3, pot: 10e3, potOn: 'r2', wiper: 0.5 }, 8e3, 7e3],
    ['dimmer', { r1: 1e3, r2: 2e3, pot: 10e3, wiper: 0.3 }, 4e3, 9e3],
  ])('%s with %j charges through %p Ω and discharges through %p Ω', (id, parts, up, down) => {
    const { high, low } = answers({ circuit: id, ...parts, c: 1e-6, vctl: 4 }).formula;
    expect([high, low]).toEqual([
      expect.closeTo(up * 1e-6 * Math.log(7 / 5), 12),
      expect.closeTo(down * 1e-6 * Math.LN2, 12),
    ]);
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
  const LEAKY = { circuit: 'diode', ohms: [3e6, 10e6], chip: 'NE555', changes: { vcc: 4.5, vctl: 4.05 } };

  test.each(references)(
    '$chip $circuit runs at $frequency Hz ($source)',
    ({ frequency, dutyPct, withinPct, source, ...values }) => {
      const { real } = answers(values);
      expect(errorPct(real.frequency, frequency)).toBeLessThanOrEqual(withinPct);
      if (dutyPct) expect(Math.abs(real.duty - dutyPct)).toBeLessThanOrEqual(1);
    },
  );

  test.each(further)('$circuit on a $chip at $vcc V meets its case ($source)', (known) => {
    const { frequency, high, dutyPct, dutyBetween, withinPct, warning, source, ...values } = known;
    const { real } = answers(values);
    if (withinPct)
      expect(errorPct(frequency ? real.frequency : real.high, frequency ?? high)).toBeLessThanOrEqual(
        withinPct,
      );
    const [least, most] = dutyBetween ?? (dutyPct ? [dutyPct - 1, dutyPct + 1] : [0, 100]);
    expect(real.duty >= least && real.duty <= most).toBe(true);
    if (warning) expect(analyse(circuit(values)).warnings.map(({ code }) => code)).toContain(warning);
  });

  test('an ideal chip and diode give the formula', () => {
    const random = randomLcg(1);
    for (let run = 0; run < 500; run += 1) {
      const tried = randomCircuit(random, { changes: { wiper: 0.05 + 0.9 * random() }, ohms: [100, 10e6] });
      const [ideal, formula] = [
        realModel(tried, NO_PARASITICS).timing(tried),
        formulaModel(tried).timing(tried),
      ];
      for (const phase of tried.topology.oneShot ? ['high'] : ['high', 'low', 'firstHigh']) {
        expect(errorPct(ideal[phase].duration, formula[phase].duration)).toBeLessThan(0.001);
      }
    }
  });

  test('every allowed circuit gives finite, positive figures or a named stall', () => {
    const random = randomLcg(2);
    const seen = new Set();
    const words = wordsIn('en');
    for (let run = 0; run < 5000; run += 1) {
      const tried = randomCircuit(random, run % 20 ? {} : LEAKY);
      const analysis = analyse(tried);
      const quick = realModel(tried).times(tried, tried);
      const { real } = answersOf(analysis);
      seen.add(analysis.real.reason ?? analysis.real.kind);
      expect(verdictText(analysis, words) + spreadText(analysis, spreadOf(analysis), words)).not.toMatch(
        /NaN|Infinity|undefined/,
      );
      if (analysis.real.kind === 'unknown') continue;
      if (!real) {
        expect(tried.topology.oneShot ? quick.high : quick.high + quick.low).toBe(Infinity);
        continue;
      }
      expect(
        Object.values({ ...real, outputLow: 1 + real.outputLow }).filter(
          (figure) => figure !== null && !(figure > 0 && figure < Infinity),
        ),
      ).toEqual([]);
      expect(errorPct(quick.high, real.high) + (real.low ? errorPct(quick.low, real.low) : 0)).toBeLessThan(
        1e-9,
      );
    }
    expect(seen).toEqual(new Set(['running', 'unknown', 'cannotCharge', 'cannotDischarge']));
  });

  test.each([
    ['output', { circuit: 'square', vcc: 5 }],
    ['trigger', { circuit: 'mono', trigger: 5 }],
    ['measured', { measuredC: 12e-6 }],
    ['diode', { circuit: 'diode', vcc: 5, r1: 10e3, r2: 10e3, c: 100e-9 }],
    ['delay', { r2: 2380, c: 1e-9 }],
    ['discharge', { r1: 150 }],
    ['capacitance', { chip: 'LMC555', r1: 1e6, r2: 1e6, c: 100e-12 }],
    ['leakage', { circuit: 'mono', vcc: 5, r1: 10e6, c: 1e-6 }],
  ])('the main cause is %s', (cause, changes) =>
    expect(analyse(circuit(changes)).departure?.cause).toBe(cause),
  );
});

describe('the cause line', () => {
  const line = (changes) => verdictText(analyse(circuit(changes)), wordsIn('en'));

  test('names the largest departure: a 1.525 ms pulse that is really 1.918 ms', () => {
    expect(line({ circuit: 'diode', chip: 'TLC555', vcc: 5, r1: 22e3, r2: 270e3, c: 100e-9 })).toBe(
      'The diode keeps it high 26 % longer',
    );
  });

  test('names the opening circuit’s low time, and promises nothing', () => {
    expect(line()).toMatch(/^The discharge pin keeps it low 3\.5[56] % longer$/);
    expect(line({ circuit: 'mono', r1: 56e3, c: 100e-6 })).not.toMatch(/within/i);
  });

  test('names the long high time where the formula gives no low time', () => {
    // C empties during the delay, and so charges for about ln 3 in place of ln 2: 58 % longer.
    expect(line({ circuit: 'dimmer', wiper: 1 })).toMatch(/delay keeps it high 5[6-9] % longer$/);
  });

  test('the range for a 20 % capacitor holds the 7.4 s that a 56 kΩ, 100 µF build measured', () => {
    const analysis = analyse(circuit({ circuit: 'mono', r1: 56e3, c: 100e-6 }));
    const text = spreadText(analysis, spreadOf(analysis), wordsIn('en'));
    expect(text).toMatch(/^With C ±20 %, expect 4\.9\d s to 7\.4\d? s$/);
  });
});

describe('warnings', () => {
  test.each([
    ['', {}],
    ['', { circuit: 'mono', r1: 100e3 }],
    ['', { circuit: 'mono', r1: 150e3, c: 100e-6 }],
    ['', { circuit: 'diode', vcc: 15, r1: 1e3, r2: 1e3, c: 100e-9 }],
    ['', { chip: 'TLC555', r1: 10e6, r2: 10e6, c: 1e-6 }],
    ['low-resistance', { r2: 999 }],
    ['power low-resistance', { vcc: 12, r1: 220 }],
    ['power low-resistance', { chip: 'LMC555', r1: 100e3, r2: 33 }],
    ['power', { chip: 'ICM7555', circuit: 'mono', r1: 1e3, vcc: 18 }],
    ['too-fast', { r2: 2380, c: 1e-9 }],
    ['too-fast', { circuit: 'mono', r1: 1e3, c: 4.7e-9 }],
    ['', { vcc: 5, r1: 470e3, r2: 470e3, c: 1e-9 }],
    ['chip-leakage', { vcc: 5, r1: 1.7e6, r2: 1.7e6, c: 1e-9 }],
    ['chip-leakage', { circuit: 'diode', vcc: 5, r1: 560e3, r2: 9.1e6, c: 3.3e-9 }],
    ['capacitor-leakage chip-leakage', { circuit: 'diode', r1: 110e3, r2: 9.1e6, c: 470e-6 }],
    ['capacitor-leakage', { circuit: 'mono', chip: 'TLC555', r1: 10e6, c: 100e-6 }],
    ['', { circuit: 'mono', chip: 'TLC555', r1: 10e6, c: 100e-6, dielectric: 'ceramic' }],
    ['capacitor-leakage', { circuit: 'mono', chip: 'TLC555', r1: 10e6, c: 100e-6, dielectric: 'tantalum' }],
    ['control-range', { circuit: 'diode', vcc: 5, r1: 10e3, c: 100e-9, vctl: 0.5 }],
    ['control-range', { chip: 'TLC555', vcc: 5, vctl: 4.2 }],
    ['', { chip: 'TLC555', vcc: 5, vctl: 4 }],
    ['headroom', { circuit: 'square', vcc: 5 }],
    ['', { circuit: 'square', vcc: 9 }],
    ['', { circuit: 'square', chip: 'TLC555', vcc: 2 }],
    ['trigger-held', { circuit: 'mono', r1: 100e3, trigger: 2 }],
    ['trigger-held', { circuit: 'mono', r1: 10e3, pot: 100e3, wiper: 1, trigger: 0.5 }],
    ['', { circuit: 'edge', r1: 100e3, trigger: 2 }],
    ['', { circuit: 'dimmer', vcc: 12, wiper: 1 }],
    ['power low-resistance', { r2: 0, pot: 100e3, potOn: 'r2' }],
    ['stalls power low-resistance', { r1: 0, pot: 100e3, potOn: 'r1' }],
    ['too-fast', { r2: 1e3, c: 1e-9, pot: 100e3, potOn: 'r2' }],
    ['chip-leakage', { vcc: 5, r1: 1.8e6, r2: 1.7e6, c: 1e-9 }],
    ['stalls power low-resistance', { vcc: 5, r1: 33 }],
    ['stalls chip-leakage', { circuit: 'diode', vcc: 5, vctl: 4.5, r1: 10e6, c: 1e-9 }],
  ])('"%s" for %j', (codes, changes) => {
    const raised = analyse(circuit(changes)).warnings.map(({ code }) => code);
    expect(raised.join(' ')).toBe(codes);
  });
});

test('under 1.5 V of control a bipolar chip gets no real figure, and a CMOS one does', () => {
  const low = { circuit: 'diode', vcc: 5, r1: 10e3, c: 100e-9, vctl: 0.5 };
  expect([answers(low).real, answers({ ...low, chip: 'LMC555' }).real]).toEqual([
    undefined,
    expect.any(Object),
  ]);
});

test('the PWM filter holds ripple to 1 % with little to spare', () => {
  const random = randomLcg(3);
  for (let run = 0; run < 200; run += 1) {
    const [high, low] = [logUniform(random, 1e-6, 0.005), logUniform(random, 1e-6, 0.005)];
    const { ohms, farads, settling } = pwmFilter(circuit(), { high, low });
    const rise = (time) => -Math.expm1(-time / (ohms * farads));
    const ripple = (rise(high) * rise(low)) / rise(high + low);
    expect(ripple).toBeLessThanOrEqual(0.01);
    expect(ripple).toBeGreaterThan(0.003);
    expect(rise(settling)).toBeCloseTo(0.99, 9);
  }
  expect(pwmFilter(circuit(), { high: 0.5, low: 0.5 })).toBeUndefined();
});
