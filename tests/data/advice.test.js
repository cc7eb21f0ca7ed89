import { randomLcg } from 'd3-random';
import { CIRCUIT_IDS, TOPOLOGIES } from '../../src/data/circuits/table';
import { diagnose, usableC } from '../../src/data/measuring/diagnose';
import { reverseSearch, STANDARD_CAPACITORS } from '../../src/data/search/reverse';
import { problemOf } from '../../src/data/solving/problem';
import { solveValue } from '../../src/data/solving/solveValue';
import { analyse } from '../../src/data/results/analyse';
import { CHIP_IDS } from '../../src/data/parts/chips';
import { fittedParts, MAX_OHMS, MIN_OHMS, PART_NAMES } from '../../src/data/parts/timingParts';
import { realModel } from '../../src/data/timer/realParts';
import { cycleTime, dutyPct } from '../../src/data/timer/times';
import { recordOf } from '../../src/data/values/recordOf';
import { POTS, snap, standardValues } from '../../src/data/values/series';
import { circuit, errorPct, logUniform, pickFrom } from '../support/circuits';
import { THOROUGH } from '../support/depth';

/** For each circuit. */
const BUILDS = THOROUGH ? 2000 : 150;
const NO_POT = CIRCUIT_IDS.filter((id) => !TOPOLOGIES[id].ownPot);
const problemOn = (tried) => problemOf({ circuit: tried, empty: [] }, 'real', 'E24');
const timesOn = (tried) => realModel(tried).times(tried);
const cycleOn = (tried) => cycleTime(tried.topology, timesOn(tried));
const anySetup = (random, ids) =>
  circuit({
    circuit: pickFrom(random, ids),
    chip: pickFrom(random, CHIP_IDS),
    vcc: pickFrom(random, [5, 9, 12]),
  });

function isGood(tried, { value, duty }) {
  const { high, low } = timesOn(tried);
  const misses = [
    errorPct(cycleOn(tried), value),
    ...(duty
      ? [errorPct(high, (value * duty.value) / 100), errorPct(low, value * (1 - duty.value / 100))]
      : []),
  ];
  return Math.max(...misses) <= 3 && analyse(tried).warnings.every(({ code }) => code === 'headroom');
}

test('wherever standard parts meet a target within 3 % with no warning, the first row does', () => {
  const random = randomLcg(0.19);
  let [reachable, met] = [0, 0];
  for (let run = 0; run < BUILDS; run += 1) {
    const start = anySetup(random, NO_POT);
    const duty = start.r2 > 0 && run % 2 ? { quantity: 'percent', value: 2 + 96 * random() } : undefined;
    const target = { quantity: 'time', value: logUniform(random, 1e-5, 20), duty };
    const { rows } = solveValue(problemOn(start), target);
    const first = rows[0]?.circuit;
    const good = first !== undefined && isGood(first, target);
    // An empty duty on the PWM tab is the present one.
    const kept =
      duty ?? (start.topology.filtered ? { quantity: 'percent', value: dutyPct(timesOn(start)) } : undefined);
    const exists = reverseSearch({
      setup: start,
      target: { ...target, duty: kept },
      series: 'E24',
      windowPct: 3,
      aim: 'real',
      capacitors: STANDARD_CAPACITORS,
    }).rows.some((row) => isGood(row.circuit, { ...target, duty: kept }));

    expect([target, good || !exists, rows.length <= 5]).toEqual([target, true, true]);
    if (good)
      expect([snap(first.r1, 'E24'), first.r2 && snap(first.r2, 'E24'), snap(first.c, 'E12')]).toEqual([
        first.r1,
        first.r2,
        first.c,
      ]);
    reachable += exists;
    met += good;
  }
  process.stdout.write(`Of ${BUILDS} targets, Reverse meets ${reachable}, and Solve's first row ${met}\n`);
  expect(met / BUILDS).toBeGreaterThan(1500 / 1600);
});

/** A design as someone would draw it, and its build with 1 % resistors and C anywhere in its tolerance. A pot is at one end. */
function bench(seed, id) {
  const random = randomLcg(seed);
  const off = (value, share = 0.01) => value * (1 + share * (2 * random() - 1));
  function build() {
    const start = anySetup(random, [id]);
    const ohms = (fitted) => fitted && pickFrom(random, standardValues('E12', 2e3, 220e3));
    const parts = start.pot
      ? { wiper: pickFrom(random, [0, 1]) }
      : { r1: ohms(start.r1), r2: ohms(start.r2) };
    const design = { ...start, ...parts, c: pickFrom(random, standardValues('E6', 10e-9, 22e-6)) };
    return [
      design,
      { ...design, r1: off(design.r1), r2: off(design.r2), pot: off(design.pot), c: off(design.c, 0.2) },
    ];
  }
  const read = (truth, withDuty) => ({
    quantity: 'time',
    value: off(cycleOn(truth), 0.005),
    duty:
      withDuty && !truth.topology.oneShot
        ? { quantity: 'percent', value: Math.min(off(dutyPct(timesOn(truth)), 0.005), 99.99) }
        : undefined,
  });
  return { random, off, build, read };
}

/** A build with one mistake, and the test of whether a suspect names it. */
function planted(random, design, built) {
  const { topology, r1, r2 } = built;
  const part = pickFrom(random, fittedParts(design).slice(0, -1));
  const sold = part === 'pot' ? POTS : standardValues('E24', MIN_OHMS, MAX_OHMS);
  const wrong = (value) => [{ [part]: value }, ({ parts }) => parts.some((off) => off.part === part)];
  const wired = (cause, changes) => [changes, ({ name }) => name === cause];
  const anyValue = wrong(pickFrom(random, sold));
  const [changes, isCause] = pickFrom(random, [
    anyValue,
    anyValue,
    wrong(snap(design[part] * logUniform(random, 0.1, 10), part === 'pot' ? 'pots' : 'E24')),
    wrong(built[part] * pickFrom(random, [0.1, 10])),
    ...(r2 ? [wired('swapped', { r1: r2, r2: r1 })] : []),
    ...(topology.diodeMistakes ?? []).map((paths) => wired('diode', { topology: { ...topology, paths } })),
    ...(topology.triggerHolds
      ? [wired('trigger', { trigger: cycleOn(built) * logUniform(random, 1.5, 30) })]
      : []),
  ]);
  return [{ ...built, ...changes }, isCause];
}

/** The build after Use it and Solve's first row. */
function followed(design, truth, measuredC, off) {
  const goal = { quantity: 'time', value: cycleOn(design) };
  const row = solveValue(problemOn({ ...design, measuredC }), goal).rows[0]?.circuit;
  if (!row) return truth;
  const refit = (part) => {
    const isKept = row[part] === design[part] && (part !== 'c' || row.measuredC);
    return isKept ? truth[part] : off(row[part], part === 'c' ? 0.2 : 0.01);
  };
  return { ...row, measuredC: undefined, ...recordOf(PART_NAMES, refit) };
}

test.each(CIRCUIT_IDS)(
  'a user who follows the three steps on %s finds the cause and meets the goal',
  (id) => {
    const { random, off, build, read } = bench(0.3 + CIRCUIT_IDS.indexOf(id) / 17, id);
    const tally = { mistakes: 0, matched: 0, beyond: 0, inThree: 0, near: 0 };
    for (let run = 0; run < BUILDS; run += 1) {
      const [design, sound] = build();
      const [faulty, isCause] = planted(random, design, sound);
      const isNear = (tried) => errorPct(cycleOn(tried), cycleOn(design)) <= 4;
      // A build that does not run gives no reading.
      if (cycleOn(faulty) < Infinity) {
        const { matches = false, finding, suspects } = diagnose(design, read(faulty, run % 2));
        // Only a match skips the check, where the user finds the mistake.
        expect([run, matches && !isNear(faulty)]).toEqual([run, false]);
        tally.mistakes += 1;
        tally.matched += matches;
        tally.beyond += finding === 'check';
        tally.inThree += finding === 'check' && suspects.slice(0, 3).some(isCause);
      }
      const measuredC = usableC(diagnose(design, read(sound, run % 2)));
      tally.near += isNear(measuredC ? followed(design, sound, measuredC, off) : sound);
    }
    process.stdout.write(`${id}, of ${BUILDS} builds: ${JSON.stringify(tally)}\n`);
    expect(tally.beyond).toBeGreaterThan(BUILDS / 4);
    expect(tally.inThree / tally.beyond).toBeGreaterThanOrEqual(0.95);
    expect(tally.near / BUILDS).toBeGreaterThanOrEqual(0.95);
  },
);
