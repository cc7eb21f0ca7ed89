import { cross } from 'd3-array';
import { randomLcg } from 'd3-random';
import { CIRCUIT_IDS } from '../../src/data/circuits/table';
import { solvePart } from '../../src/data/solving/onePart';
import { solvePair } from '../../src/data/solving/pair';
import { problemOf } from '../../src/data/solving/problem';
import { solveRange } from '../../src/data/solving/solveRange';
import { solveValue } from '../../src/data/solving/solveValue';
import { analyse } from '../../src/data/results/analyse';
import { circuit, errorPct, logUniform, pickFrom, randomCircuit } from '../support/circuits';
import { THOROUGH } from '../support/depth';

/** As the Designer will show it, once the offer is applied. */
function shown(tried, aim) {
  const { high, low } = analyse(tried)[aim];
  const cycle = high && high.duration + (tried.topology.oneShot ? 0 : low.duration);
  return { high: high?.duration, low: low?.duration, cycle };
}

const ORDINARY = { ohms: [200, 2e6], farads: [1e-9, 1e-3] };
const on = (tried, aim, series = 'E24') => problemOf({ circuit: tried, empty: [] }, aim, series);
const problem = (changes, aim = 'real') => on(circuit(changes), aim);

describe.each(cross(CIRCUIT_IDS, ['real', 'formula']))('%s, aimed at %s', (id, aim) => {
  const seed = 7919 * CIRCUIT_IDS.indexOf(id) + aim.length;

  test('any one part is solved within 0.1 %, with a standard value on each side', () => {
    const random = randomLcg(seed);
    for (let run = 0; run < 150; run += 1) {
      const goal = randomCircuit(random, { circuit: id, ...ORDINARY });
      const part = pickFrom(
        random,
        ['r1', 'r2', 'c'].filter((name) => goal[name] > 0),
      );
      const wanted = shown(goal, aim).cycle;
      if (!wanted) continue;
      const { exact, standard } = solvePart(
        on({ ...goal, [part]: goal[part] * 3 }, aim, 'E24'),
        part,
        wanted,
      );
      expect(errorPct(shown(exact.circuit, aim).cycle, wanted)).toBeLessThan(0.1);
      const sides = standard.map((offer) => offer.circuit[part] > exact.circuit[part]);
      expect(sides).toEqual(sides.length === 2 ? [false, true] : [expect.any(Boolean)]);
    }
  });

  test('any target is solved, or gets its reason', () => {
    const random = randomLcg(seed + 1);
    const kinds = new Set();
    for (let run = 0; run < (THOROUGH ? 200 : 80); run += 1) {
      const tried = randomCircuit(random, { circuit: id });
      const wanted = logUniform(random, 1e-7, 1e5);
      const { exact, obstacle, rows } = solveValue(
        on(tried, aim, 'E12'),
        timeOf(wanted),
        pickFrom(random, ['r1', 'c']),
      );
      kinds.add(obstacle?.reason ?? 'solved');
      if (!obstacle) expect(exact ?? rows[0]).toBeDefined();
      if (exact) expect(errorPct(shown(exact.circuit, aim).cycle, wanted)).toBeLessThan(0.1);
    }
    expect([...kinds]).toEqual(expect.arrayContaining(['solved', 'tooFast', 'tooSlow']));
  });
});

test.each(cross(['classic', 'diode', 'dimmer'], ['real', 'formula']))(
  'both resistors of %s are solved on %s',
  (id, aim) => {
    const random = randomLcg(id.length * 613 + aim.length);
    for (let run = 0; run < 150; run += 1) {
      const goal = randomCircuit(random, { circuit: id, ...ORDINARY });
      const wanted = shown(goal, aim);
      if (!wanted.cycle || goal.r2 === 0) continue;
      const { exact, standard } = solvePair(on({ ...goal, r1: 4700, r2: 4700 }, aim, 'E24'), wanted);
      const { high, low } = shown(exact.circuit, aim);
      expect(Math.max(errorPct(high, wanted.high), errorPct(low, wanted.low))).toBeLessThan(0.1);
      expect(errorPct(shown(standard[0].circuit, aim).cycle, wanted.cycle)).toBeLessThan(8);
    }
  },
);

test.each(CIRCUIT_IDS.filter((id) => id !== 'dimmer'))('a range on %s covers both its ends', (id) => {
  const random = randomLcg(id.length * 977 + CIRCUIT_IDS.indexOf(id));
  for (let run = 0; run < 60; run += 1) {
    const goal = randomCircuit(random, {
      circuit: id,
      ohms: [2e3, 300e3],
      farads: [1e-9, 1e-4],
      changes: { vctl: undefined, vcc: 9, pot: logUniform(random, 20e3, 500e3) },
    });
    const [shortest, longest] = [0, 1].map((wiper) => shown({ ...goal, wiper }, 'real').cycle);
    const span = { resistor: goal.potOn, shortest, longest };
    const { rows: standard } = solveRange(on({ ...goal, pot: 0 }, 'real'), span);
    expect(standard.length).toBeGreaterThan(0);
    for (const offer of standard) {
      const [from, to] = [0, 1].map((wiper) => shown({ ...offer.circuit, wiper }, 'real').cycle);
      expect([from <= shortest, to >= longest]).toEqual([true, true]);
    }
  }
});

test('R1 is found on the side where the period rises with it, and the trough is the limit', () => {
  // With a 1 MΩ R2, the period is longer at 1 kΩ than at 5 kΩ.
  const [parts, wanted] = [{ r2: 1e6, c: 10e-9 }, shown(circuit({ r2: 1e6, c: 10e-9 }), 'real').cycle];
  expect(shown(circuit({ ...parts, r1: 5e3 }), 'real').cycle).toBeLessThan(wanted);
  expect(solvePart(problem(parts), 'r1', wanted).exact.circuit.r1).toBeGreaterThan(5e3);
  const { obstacle } = solvePart(problem(parts), 'r1', wanted / 2);
  expect([obstacle.reason, obstacle.cycle < wanted]).toEqual(['tooFast', true]);
});

test('a measured capacitor is used for a resistor, and ended by solving for C', () => {
  const measured = problem({ circuit: 'mono', chip: 'TLC555', measuredC: 12e-6 });
  expect(errorPct(solvePart(measured, 'r1', 1).exact.circuit.r1, 1 / Math.log(3) / 12e-6)).toBeLessThan(0.1);
  expect(solvePart(measured, 'c', 2).exact.circuit.measuredC).toBeUndefined();
});

const timeOf = (value, duty) => ({
  quantity: 'time',
  value,
  duty: duty && { quantity: 'percent', value: duty },
});

test.each([
  ['tooFast', {}, 'r2', timeOf(1 / 440), true],
  ['tooSlow', { c: 1e-9 }, 'r2', timeOf(60), true],
  ['tooFast', {}, 'c', timeOf(1e-7), false],
  ['stalls', { r1: 22 }, 'r2', timeOf(1), true],
  ['control', { vctl: 1 }, 'r2', timeOf(1), false],
  ['trigger', { circuit: 'mono', trigger: 2 }, 'r1', timeOf(1), false],
  ['tooFast', {}, 'r1', timeOf(26e-6, 50), true],
  ['beyondTravel', { circuit: 'dimmer', r2: 1e6 }, 'c', timeOf(1e-3, 50), false],
  ['outOfReach', {}, undefined, timeOf(1e-7, 60), true],
])('out of reach: %s', (reason, changes, part, target, hasRows) => {
  const { obstacle, rows } = solveValue(problem(changes), target, part);
  expect([obstacle.reason, rows.length > 0]).toEqual([reason, hasRows]);
});

test('the classic formula has no duty under 50 %, and no pot covers 1 µs to a day', () => {
  expect(solvePair(problem({}, 'formula'), { high: 0.03, low: 0.07 }).obstacle.reason).toBe('dutyTooLow');
  const span = { resistor: 'r2', shortest: 1e-6, longest: 86_400 };
  expect(solveRange(problem(), span).obstacle.reason).toBe('noPot');
});

test('a limit that is quoted can be reached, as it is printed', () => {
  const random = randomLcg(31);
  const quoted = { cycle: 0, duty: 0 };
  for (let run = 0; run < 500; run += 1) {
    const start = on(
      randomCircuit(random, {
        circuit: pickFrom(random, ['classic', 'diode']),
        ...ORDINARY,
        changes: { vctl: undefined },
      }),
      'real',
    );
    const target = timeOf(start.circuit.c * logUniform(random, 10, 1e8), run % 2 && 1 + 98 * random());
    const { obstacle } = solveValue(start, target, 'r2');
    if (!obstacle?.cycle && !obstacle?.duty) continue;
    quoted[obstacle.duty ? 'duty' : 'cycle'] += 1;
    const again = obstacle.duty
      ? timeOf(target.value, Number(obstacle.duty.toPrecision(3)))
      : timeOf(Number(obstacle.cycle.toPrecision(4)));
    expect(solveValue(start, again, 'r2').obstacle).toBeUndefined();
  }
  expect(Math.min(quoted.cycle, quoted.duty)).toBeGreaterThan(15);
});
