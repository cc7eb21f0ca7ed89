import { randomLcg } from 'd3-random';
import { analyse } from '../../src/data/results/analyse';
import { answersOf } from '../../src/data/results/figures';
import { optionalResistors } from '../../src/data/parts/timingParts';
import loads from '../fixtures/loads.json';
import megohms from '../fixtures/megohms.json';
import { circuit, errorPct, LOADS, logUniform, pickFrom, randomCircuit } from '../support/circuits';
import { THOROUGH } from '../support/depth';

const answers = (changes) => answersOf(analyse(circuit(changes)));
const warning = (tried, wanted) => analyse(tried).warnings.find(({ code }) => code === wanted);

test.each(loads)(
  '$chip at $vcc V drives $load ($source)',
  ({ chip, vcc, load, phase, outputVolts, loadMilliamps, tolerance }) => {
    const { real, formula } = answers({ chip, vcc, load: load.ohms, loadTo: load.to, led: load.led });
    expect(Math.abs(real[phase === 'high' ? 'outputHigh' : 'outputLow'] - outputVolts)).toBeLessThanOrEqual(
      tolerance.volts,
    );
    expect(Math.abs(1000 * real.loadCurrent - loadMilliamps)).toBeLessThanOrEqual(tolerance.milliamps);
    const bare = answers({ chip, vcc });
    expect(formula).toEqual(bare.formula);
    const share = phase === 'high' ? real.duty / 100 : 1 - real.duty / 100;
    expect(real.supplyAverage - bare.real.supplyAverage).toBeCloseTo(share * real.loadCurrent, 5);
  },
);

test('with no load, a meter reads an NE555 about 0.6 V under its supply', () => {
  expect(Math.abs(answers().real.outputHigh - 8.4)).toBeLessThan(0.15);
});

test('a TLC555 monostable at 5 V rests on 170 µA, and 50 µA in R', () => {
  expect(
    errorPct(answers({ circuit: 'mono', chip: 'TLC555', vcc: 5 }).real.batteryLife / 3600, 1000 / 0.22),
  ).toBeLessThan(0.1);
});

test.each(megohms)(
  '$circuit on $r1 Ω at $vcc V lengthens as a transistor-level model does',
  ({ highPct, lowPct, ...values }) => {
    const stretch = (changes, phase) => {
      const { real, formula } = answers({ ...values, c: 1e-6, ...changes });
      return (100 * real[phase]) / formula[phase];
    };
    for (const [phase, pct] of Object.entries({ high: highPct, ...(lowPct && { low: lowPct }) })) {
      const longer = stretch({}, phase) - stretch({ r1: 1e4, r2: values.r2 ? 1e4 : 0 }, phase);
      expect(Math.abs(longer - pct)).toBeLessThan(2.5);
      // Most of the figures are under 2.5, and no change at all must not pass.
      expect(longer / pct).toBeGreaterThan(0.5);
    }
  },
);

test('a square circuit on 1 kΩ and 33 nF is near the 11.1 kHz and 67 % of a build', () => {
  const { real } = answers({ circuit: 'square', vcc: 5, r1: 1e3, c: 33e-9 });
  expect(errorPct(real.frequency, 11.1e3)).toBeLessThan(10);
  expect(Math.abs(real.duty - 67)).toBeLessThan(7);
});

test.each([
  ['chip', { load: 8 }],
  ['weak', { chip: 'ICM7555', load: 8 }],
  ['led', { load: 100, led: 'red' }],
  ['resistor', { vcc: 16, load: 680, led: 'green', loadTo: 'supply' }],
  ['dim', { load: 47e3, led: 'red' }],
  ['chip', { chip: 'TLC555', vcc: 12, load: 470 }],
])('a load warns of %s with %j, and its cure clears that', (reason, changes) => {
  const found = warning(circuit(changes), 'load');
  expect([found.reason, warning(circuit({ ...changes, load: found.cure.resistor?.ohms }), 'load')]).toEqual([
    reason,
    undefined,
  ]);
});

test('no resistor is advised for a white LED that cannot light', () => {
  expect(warning(circuit({ chip: 'TLC555', vcc: 2.4, load: 100, led: 'white' }), 'load')).toMatchObject({
    reason: 'dim',
    cure: undefined,
  });
});

test('the discharge pin carries the 0.55 A that ngspice gives, with a fixed 1 Ω or with none', () => {
  for (const r2 of [1, 0])
    expect(
      errorPct(warning(circuit({ vcc: 12, c: 100e-6, r2, pot: 10e3 }), 'power').actual, 0.55),
    ).toBeLessThan(3);
});

test('a harsher circuit never loses a warning about a pin, a small resistor or too heavy a load', () => {
  const random = randomLcg(0.2);
  const seen = new Set();
  for (let run = 0; run < (THOROUGH ? 2000 : 600); run += 1) {
    const tried = {
      ...randomCircuit(random, { ohms: [1, 1e4] }),
      ...pickFrom(random, LOADS),
      load: logUniform(random, 4, 4e3),
    };
    const part = pickFrom(random, [...tried.topology.resistors, 'load']);
    const leftOut =
      optionalResistors(tried.topology, tried.pot ? tried.potOn : undefined).includes(part) && random() < 0.5;
    const harsher = {
      ...tried,
      c: tried.c * (1 + random()),
      [part]: leftOut ? 0 : tried[part] && Math.max(tried[part] * random(), 1),
    };
    for (const { code, part: hot, reason } of analyse(tried).warnings) {
      if (
        part === 'load'
          ? code !== 'load' || !['chip', 'led', 'bare', 'weak'].includes(reason)
          : code !== 'low-resistance' && (code !== 'power' || hot)
      )
        continue;
      seen.add(code);
      expect([run, code, warning(harsher, code) !== undefined]).toEqual([run, code, true]);
    }
  }
  expect(seen.size).toBe(3);
});
