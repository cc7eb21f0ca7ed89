import { bisector, cross, range, sort } from 'd3-array';
import { randomLcg } from 'd3-random';
import { CIRCUIT_IDS } from '../../src/data/circuits/table';
import { problemOf } from '../../src/data/solving/problem';
import { solveRange } from '../../src/data/solving/solveRange';
import { solveValue } from '../../src/data/solving/solveValue';
import { analyse } from '../../src/data/results/analyse';
import { CHIP_IDS } from '../../src/data/parts/chips';
import { answersOf } from '../../src/data/results/figures';
import { realModel } from '../../src/data/timer/realParts';
import { warningsOf } from '../../src/data/warnings/warnings';
import { standardValues } from '../../src/data/values/series';
import { circuit, errorPct, logUniform } from '../support/circuits';
import { THOROUGH } from '../support/depth';

const OHMS = standardValues('E24', 4.7e3, 1e6);
const FARADS = standardValues('E6', 1e-9, 470e-6);

const problem = (changes) => problemOf({ circuit: circuit(changes), empty: [] }, 'real', 'E24');
const rowsFor = (changes, target) => solveValue(problem(changes), target).rows.map((row) => row.circuit);
const seconds = (value, high) => ({
  quantity: 'time',
  value,
  duty: high && { quantity: 'time', value: high },
});
const hertz = (value, duty) => ({
  quantity: 'frequency',
  value,
  duty: duty && { quantity: 'percent', value: duty },
});
const figures = (tried) => answersOf(analyse(tried)).real;

const isOrdinary = ({ topology, c, ...parts }) =>
  FARADS.includes(c) && topology.resistors.every((name) => OHMS.includes(parts[name]));

/** An empty duty means 45 to 70 % where two resistors can set it. */
function meets({ quantity, value, duty }, { oneShot, resistors }, { high, low }) {
  if (oneShot) return errorPct(high, value) <= 3;
  const [period, share] = [high + low, high / (high + low)];
  if (errorPct(quantity === 'time' ? period : 1 / period, value) > 3) return false;
  if (!duty) return resistors.length === 1 || (share >= 0.45 && share <= 0.7);
  const wanted = duty.value / 100 / value;
  return errorPct(high, wanted) <= 3 && errorPct(low, 1 / value - wanted) <= 3;
}

describe.each(CIRCUIT_IDS.filter((id) => id !== 'dimmer'))('from an unchanged %s', (id) => {
  test.each(CHIP_IDS)(
    'the first row on the %s is ordinary and sound, whenever brute force finds such parts',
    (chip) => {
      const start = circuit({ circuit: id, chip });
      const { topology } = start;
      const model = realModel(start);
      const timed = cross(FARADS, OHMS, topology.resistors.length > 1 ? OHMS : [0], (c, r1, r2) => {
        const parts = { r1, r2, c, pot: 0, wiper: 0.5, potOn: 'r1' };
        return [parts, model.times(parts)];
      });
      const cycleOf = ([, { high, low }]) => (topology.oneShot ? high : high + low);
      const every = sort(timed, cycleOf);
      const near = (cycle) =>
        every.slice(...[0.9, 1.1].map((share) => bisector(cycleOf).left(every, share * cycle)));
      const random = randomLcg((1 + 5 * CIRCUIT_IDS.indexOf(id) + CHIP_IDS.indexOf(chip)) / 41);
      let compared = 0;
      for (const run of range(THOROUGH ? 58 : 16)) {
        // On the PWM tab an empty duty is the present one, so the target always gives one there.
        const withDuty = topology.filtered || (topology.resistors.length > 1 && run % 2);
        const target = topology.oneShot
          ? seconds(logUniform(random, 100e-6, 600))
          : hertz(logUniform(random, 0.01, 100e3), withDuty ? 2 + 96 * random() : undefined);
        const [first] = solveValue(problem({ circuit: id, chip }), target).rows;
        expect(first).toBeDefined();
        const exists = near(topology.oneShot ? target.value : 1 / target.value).some(
          ([parts, times]) =>
            meets(target, topology, times) && warningsOf({ ...start, ...parts }, model).length === 0,
        );
        if (!exists) continue;
        compared += 1;
        const { high, low } = figures(first.circuit);
        expect({
          target,
          ordinary: isOrdinary(first.circuit),
          meets: meets(target, topology, { high, low }),
          warnings: analyse(first.circuit).warnings,
        }).toEqual({ target, ordinary: true, meets: true, warnings: [] });
      }
      expect(compared).toBeGreaterThan(0);
    },
  );
});

test.each([
  [90, { r1: 820e3, c: 100e-6 }],
  [20, { r1: 82e3, c: 220e-6 }],
])('a pulse of %p s takes parts that a maker would pick', (pulse, parts) => {
  expect(rowsFor({ circuit: 'mono' }, seconds(pulse))[0]).toMatchObject(parts);
});

test('a TLC555 gets ordinary parts, which draw under 1 mA at 1 Hz', () => {
  const [slow, brief] = [hertz(1), seconds(2, 0.03)].map((target) => rowsFor({ chip: 'TLC555' }, target)[0]);
  expect([isOrdinary(slow), isOrdinary(brief)]).toEqual([true, true]);
  expect(figures(slow).supplyAverage).toBeLessThan(1e-3);
});

test('the fewest of the user’s own parts change, and a pot that is in the way goes', () => {
  expect(rowsFor({ r1: 10e3, r2: 47e3, c: 100e-9 }, hertz(440))[0]).toMatchObject({ r1: 10e3, c: 100e-9 });
  const [first] = rowsFor({ pot: 1e6 }, hertz(38e3));
  expect([first.pot, errorPct(figures(first).frequency, 38e3) < 3]).toEqual([0, true]);
});

test('a row keeps a typed C or a dimmer’s pot, even where others rank higher', () => {
  expect(rowsFor({ circuit: 'mono', c: 2200e-6 }, seconds(4.8)).map(({ c }) => c)).toContain(2200e-6);
  expect(rowsFor({ circuit: 'dimmer', pot: 50e3 }, hertz(1000, 50)).map(({ pot }) => pot)).toContain(50e3);
  const { rows } = solveRange(problem({ c: 22e-6 }), {
    resistor: 'r2',
    shortest: 60 / 200,
    longest: 60 / 50,
  });
  expect(rows.map((row) => row.circuit.c)).toContain(22e-6);
});

test.each([
  [1e3, 2, 98, 100e3, []],
  [20e3, 10, 90, 100e3, []],
  [1e3, 10, 90, 50e3, [50e3]],
])('a dimmer at 12 V covers %p Hz from %p to %p %%', (frequency, from, to, pot, kept) => {
  const period = 1 / frequency;
  const span = {
    resistor: 'r1',
    period,
    shortest: (period * from) / 100,
    longest: (period * to) / 100,
    inPercent: true,
  };
  const { rows } = solveRange(problem({ circuit: 'dimmer', vcc: 12, pot }), span);
  expect(rows).not.toEqual([]);
  expect(rows.map((row) => row.circuit.pot)).toEqual(expect.arrayContaining(kept));
  for (const row of rows) {
    const ends = [0, 1].map((wiper) => figures({ ...row.circuit, wiper }));
    expect([ends[0].duty <= from, ends[1].duty >= to]).toEqual([true, true]);
    for (const end of ends) expect(errorPct(end.frequency, frequency)).toBeLessThanOrEqual(5);
  }
});

test('a dimmer’s range is never refused where standard parts cover it', () => {
  const random = randomLcg(0.26);
  const pick = (values) => values[Math.floor(random() * values.length)];
  let tried = 0;
  while (tried < 150) {
    const pot = pick(standardValues('pots', 5e3, 1e6));
    const [r1, r2] = range(2).map(() => pick(standardValues('E24', 1e3, 5 * pot)));
    const setup = { circuit: 'dimmer', chip: pick(CHIP_IDS), vcc: pick([5, 9, 12]) };
    const built = circuit({
      ...setup,
      pot,
      r1,
      r2: tried % 5 ? r2 : 0,
      c: pick(standardValues('E12', 470e-12, 10e-6)),
    });
    const [low, high] = [0, 1].map((wiper) => figures({ ...built, wiper }));
    const frequency = (low.frequency + high.frequency) / 2;
    if (errorPct(low.frequency, frequency) > 4.9) continue;
    tried += 1;
    const span = {
      resistor: 'r1',
      period: 1 / frequency,
      shortest: 1.001 * low.high,
      longest: 0.999 * high.high,
    };
    expect(solveRange(problem(setup), span).rows.length).toBeGreaterThan(0);
  }
});

test('one part gets its exact value on both answers', () => {
  const { exact, otherExact } = solveValue(problem({ circuit: 'mono' }), seconds(2), 'r1');
  expect(errorPct(otherExact.circuit.r1, 2 / Math.log(3) / 10e-6)).toBeLessThan(0.05);
  expect(errorPct(figures(exact.circuit).high, 2)).toBeLessThan(0.05);
});

test('a duty that a control voltage puts out of the classic circuit’s reach gains a diode', () => {
  const [first] = rowsFor({ vctl: 7.5 }, hertz(100, 50));
  expect([first.topology.id, errorPct(figures(first).duty, 50) < 3]).toEqual(['diode', true]);
});
