import { randomLcg } from 'd3-random';
import { CIRCUIT_IDS, TOPOLOGIES } from '../../src/data/circuits/table';
import { circuitFormOf } from '../../src/data/forms/designer';
import { startingForm, withCircuit } from '../../src/data/forms/edits';
import { withMeasuredC } from '../../src/data/forms/goal';
import { solveForm, startOf } from '../../src/data/forms/solve';
import { diagnose } from '../../src/data/measuring/diagnose';
import { SETTINGS } from '../../src/data/saved/formats';
import { reverseSearch, STANDARD_CAPACITORS } from '../../src/data/search/reverse';
import { problemOf } from '../../src/data/solving/problem';
import { solveValue } from '../../src/data/solving/value';
import { analyse } from '../../src/data/timer/analyse';
import { CHIP_IDS } from '../../src/data/timer/chips';
import { formulaTimes } from '../../src/data/timer/formula';
import { fittedParts } from '../../src/data/timer/parts';
import { realModel } from '../../src/data/timer/realParts';
import { cycleTime, dutyPct } from '../../src/data/timer/times';
import { recordOf } from '../../src/data/values/recordOf';
import { snap, standardValues } from '../../src/data/values/series';
import { circuit, errorPct, logUniform, pickFrom } from '../support/circuits';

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
  for (let run = 0; run < 1600; run += 1) {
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
  process.stdout.write(`Of 1600 targets, Reverse meets ${reachable}, and Solve's first row ${met}\n`);
  expect(met).toBeGreaterThan(1500);
});

/** A design as someone would draw it, and its build with 1 % resistors and C anywhere in its tolerance. */
function bench(seed, id) {
  const random = randomLcg(seed);
  const off = (value, share = 0.01) => value * (1 + share * (2 * random() - 1));
  function build() {
    const start = anySetup(random, [id]);
    const ohms = (fitted) => fitted && pickFrom(random, standardValues('E12', 2e3, 220e3));
    const parts = start.pot
      ? { wiper: Math.round(10 + 80 * random()) / 100 }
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

describe.each(CIRCUIT_IDS)('following the main key on 2,000 builds of %s', (id) => {
  test('a mistake in a resistor or the wiring never leads to a change of parts', () => {
    const { random, build, read } = bench(0.3 + CIRCUIT_IDS.indexOf(id) / 17, id);
    let beyond = 0;
    for (let run = 0; run < 2000; run += 1) {
      const [design, built] = build();
      const { topology, r1, r2 } = built;
      const part = pickFrom(random, fittedParts(design).slice(0, -1));
      const truth = {
        ...built,
        ...pickFrom(random, [
          { [part]: built[part] * 10 },
          { [part]: built[part] / 10 },
          { [part]: built[part] * pickFrom(random, [0.22, 0.47, 2.2, 4.7]) },
          ...(r2 ? [{ r1: r2, r2: r1 }] : []),
          ...(topology.diodeMistakes ?? []).map((paths) => ({ topology: { ...topology, paths } })),
          ...(topology.triggerHolds ? [{ trigger: cycleOn(built) * logUniform(random, 1.5, 30) }] : []),
        ]),
      };
      // Past 20 % in C, 5 % in the resistors or 20 % in a pot, and 2 % in the reading.
      const [ratio, share] = [cycleOn(truth) / cycleOn(design), design.pot ? 0.2 : 0.05];
      if (ratio === Infinity || (ratio < 1.2 * (1 + share) * 1.03 && ratio > 0.8 * (1 - share) * 0.97))
        continue;
      beyond += 1;
      expect([run, diagnose(design, read(truth, run % 2)).finding]).toEqual([run, 'check']);
    }
    process.stdout.write(`${id}: none of ${beyond} mistakes beyond tolerance led to a change of parts\n`);
    expect(beyond).toBeGreaterThan(500);
  });

  test('a sound build ends within 4 % of its goal', () => {
    const { off, build, read } = bench(0.1 + CIRCUIT_IDS.indexOf(id) / 13, id);
    let near = 0;
    for (let run = 0; run < 2000; run += 1) {
      const [design, truth] = build();
      let form = withCircuit(startingForm(SETTINGS.empty), design, { series: 'none' });
      const { finding, impliedC } = diagnose(design, read(truth, run % 2));
      if (finding === 'check') continue;
      form = withMeasuredC(form, impliedC);
      const {
        already,
        rows: [row],
      } = solveForm(circuitFormOf(form).solve, problemOf(startOf(form), 'real', 'E24')).value.solution;
      const refit = (part) =>
        part === 'wiper' ? row.circuit.wiper : off(row.circuit[part], part === 'c' ? 0.2 : 0.01);
      const rebuilt =
        already || !row
          ? truth
          : { ...truth, topology: row.circuit.topology, ...recordOf(row.changed, refit) };
      near += errorPct(cycleOn(rebuilt), cycleTime(design.topology, formulaTimes(design))) <= 4;
    }
    process.stdout.write(`${id}: ${near} of 2000 sound builds ended within 4 %\n`);
    expect(near).toBeGreaterThanOrEqual(1900);
  });
});
