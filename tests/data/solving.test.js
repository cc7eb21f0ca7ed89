import { cross } from 'd3-array';
import { randomLcg } from 'd3-random';
import { CIRCUIT_IDS } from '../../src/data/circuits/table';
import { solvePart } from '../../src/data/solving/onePart';
import { solvePair } from '../../src/data/solving/pair';
import { problemOf } from '../../src/data/solving/problem';
import { solveRange } from '../../src/data/solving/range';
import { analyse } from '../../src/data/timer/analyse';
import { circuit, errorPct, logUniform, pickFrom, randomCircuit } from '../support/circuits';

/** As the Designer will show it, once the offer is applied. */
function shown(tried, aim) {
  const { high, low } = analyse(tried)[aim];
  const cycle = high && high.duration + (tried.topology.oneShot ? 0 : low.duration);
  return { high: high?.duration, low: low?.duration, cycle };
}

const ORDINARY = { ohms: [200, 2e6], farads: [1e-9, 1e-3] };
const problem = (changes, aim = 'real') => problemOf(circuit(changes), aim, 'E24');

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
        problemOf({ ...goal, [part]: goal[part] * 3 }, aim, 'E24'),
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
    for (let run = 0; run < 200; run += 1) {
      const tried = randomCircuit(random, { circuit: id });
      const wanted = logUniform(random, 1e-7, 1e5);
      const { kind, exact, obstacle, remedy } = solvePart(
        problemOf(tried, aim, 'E12'),
        pickFrom(random, ['r1', 'c']),
        wanted,
      );
      kinds.add(obstacle?.reason ?? kind);
      for (const offer of [exact, remedy].filter(Boolean))
        expect(errorPct(shown(offer.circuit, aim).cycle, wanted)).toBeLessThan(0.1);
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
      const { exact, standard } = solvePair(problemOf({ ...goal, r1: 4700, r2: 4700 }, aim, 'E24'), wanted);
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
    const { standard } = solveRange(problemOf({ ...goal, pot: 0 }, 'real', 'E24'), span, run % 2 === 0);
    expect(standard.length).toBeGreaterThan(0);
    for (const offer of standard) {
      const [from, to] = [0, 1].map((wiper) => shown({ ...offer.circuit, wiper }, 'real').cycle);
      expect([from <= shortest, to >= longest]).toEqual([true, true]);
    }
  }
});

test('40 to 208 bpm takes a standard pot with little travel to spare', () => {
  const [best] = solveRange(
    problem(),
    { resistor: 'r2', shortest: 60 / 208, longest: 60 / 40 },
    true,
  ).standard;
  expect(best.wastedPct).toBeLessThan(15);
  expect(best.warnings).toEqual([]);
});

test('R1 is found on the side where the period rises with it, and the trough is the limit', () => {
  // With a 1 MΩ R2, the period is longer at 1 kΩ than at 5 kΩ.
  const [parts, wanted] = [{ r2: 1e6, c: 10e-9 }, shown(circuit({ r2: 1e6, c: 10e-9 }), 'real').cycle];
  expect(shown(circuit({ ...parts, r1: 5e3 }), 'real').cycle).toBeLessThan(wanted);
  expect(solvePart(problem(parts), 'r1', wanted).exact.circuit.r1).toBeGreaterThan(5e3);
  const { obstacle } = solvePart(problem(parts), 'r1', wanted / 2);
  expect([obstacle.reason, obstacle.nearest.high + obstacle.nearest.low < wanted]).toEqual(['tooFast', true]);
});

test('a measured capacitor is used for a resistor, and ended by solving for C', () => {
  const measured = problem({ circuit: 'mono', chip: 'TLC555', measuredC: 12e-6 });
  expect(errorPct(solvePart(measured, 'r1', 1).exact.circuit.r1, 1 / Math.log(3) / 12e-6)).toBeLessThan(0.1);
  expect(solvePart(measured, 'c', 2).exact.circuit.measuredC).toBeUndefined();
});

test.each([
  ['tooFast', () => solvePart(problem(), 'r2', 1 / 440), true],
  ['tooSlow', () => solvePart(problem({ c: 1e-9 }), 'r2', 60), true],
  ['tooFast', () => solvePart(problem(), 'c', 1e-7), false],
  ['stalls', () => solvePart(problem({ r1: 22 }), 'r2', 1), true],
  ['control', () => solvePart(problem({ vctl: 1 }), 'r2', 1), false],
  ['trigger', () => solvePart(problem({ circuit: 'mono', trigger: 2 }), 'r1', 1), false],
  ['tooFast', () => solvePair(problem(), { high: 13e-6, low: 13e-6 }), true],
  ['tooFast', () => solvePair(problem({ circuit: 'dimmer' }), { high: 25e-6, low: 25e-6 }), true],
  ['dutyTooLow', () => solvePair(problem({}, 'formula'), { high: 0.03, low: 0.07 }), false],
  [
    'noPot',
    () => solveRange(problem({ c: 10e-9 }), { resistor: 'r2', shortest: 0.001, longest: 1 }, false),
    true,
  ],
])('out of reach: %s', (reason, solve, hasRemedy) => {
  const { obstacle, remedy } = solve();
  expect([obstacle.reason, remedy !== undefined]).toEqual([reason, hasRemedy]);
});

test.each(CIRCUIT_IDS.filter((id) => circuit({ circuit: id }).topology.resistors.length > 1))(
  'the nearest that a %s pair comes to a target out of reach is nearer than its present parts',
  (id) => {
    const start = problem({ circuit: id });
    const present = start.cycle({});
    for (const duty of [0.3, 0.5, 0.8]) {
      const { obstacle } = solvePair(start, { high: duty * 1e-6, low: (1 - duty) * 1e-6 });
      expect(obstacle.reason).toBe('tooFast');
      expect(obstacle.nearest.high + obstacle.nearest.low).toBeLessThanOrEqual(present);
    }
  },
);

test('a duty out of reach is measured against parts that run', () => {
  const random = randomLcg(31);
  const obstacles = Array.from({ length: 600 }, () => {
    const start = randomCircuit(random, { circuit: pickFrom(random, ['classic', 'dimmer']), ...ORDINARY });
    const [cycle, duty] = [
      (start.r1 + start.r2) * start.c * logUniform(random, 0.1, 30),
      0.02 + 0.3 * random(),
    ];
    const wanted = { high: duty * cycle, low: (1 - duty) * cycle };
    return solvePair(problemOf(start, 'real', 'E24'), wanted).obstacle;
  }).filter((obstacle) => obstacle?.reason.startsWith('duty'));
  expect(obstacles.length).toBeGreaterThan(20);
  expect(obstacles.filter(({ nearest }) => nearest.high + nearest.low === Infinity)).toEqual([]);
});
