import { median } from 'd3-array';
import { randomLcg } from 'd3-random';
import { CIRCUIT_IDS, TOPOLOGIES } from '../../src/data/circuits/table';
import { netlistOf } from '../../src/data/exports/netlist';
import { diagnose } from '../../src/data/measuring/diagnose';
import { analyse } from '../../src/data/results/analyse';
import { answersOf } from '../../src/data/results/figures';
import { standardValues } from '../../src/data/values/series';
import { circuit, errorPct, logUniform, pickFrom } from '../support/circuits';
import { THOROUGH } from '../support/depth';
import { simulate } from '../support/ngspice';

let random;
beforeEach(() => void (random = randomLcg(Number(process.env.SEED ?? 555))));

const within = (share) => 1 + share * (2 * random() - 1);
const TOLERANCES = { ceramic: 0.2, film: 0.1, electrolytic: 0.2 };
const RUNS = THOROUGH ? 12 : 5;

function designed({ ids = CIRCUIT_IDS, ohms = [2e3, 100e3], farads = [10e-9, 10e-6], dielectric } = {}) {
  const id = pickFrom(random, ids);
  const { resistors, ownPot } = TOPOLOGIES[id];
  return circuit({
    circuit: id,
    chip: pickFrom(random, ['NE555', 'TLC555', 'LMC555', 'ICM7555']),
    vcc: pickFrom(random, [9, 12, 15]),
    ...Object.fromEntries(resistors.map((name) => [name, pickFrom(random, standardValues('E12', ...ohms))])),
    ...(ownPot && { r2: 0, pot: 100e3, wiper: 0.1 + 0.8 * random() }),
    c: pickFrom(random, standardValues('E6', ...farads)),
    dielectric: dielectric ?? pickFrom(random, Object.keys(TOLERANCES)),
  });
}

const withTolerances = (tried) => ({
  ...tried,
  r1: tried.r1 * within(0.05),
  r2: tried.r2 * within(0.05),
  c: tried.c * within(TOLERANCES[tried.dielectric]),
});

/** What a meter with 0.5 % of noise reads from ngspice. `edit` changes the netlist, whose run is lengthened to suit. */
function read(built, edit, stretch = 1) {
  const netlist = netlistOf(analyse(built), 'Bench').replace(
    /^\.tran (\S+) (\S+) 0 \S+/m,
    (_, step, stop) => `.tran ${step * Math.sqrt(stretch)} ${stop * stretch} 0 ${step * Math.sqrt(stretch)}`,
  );
  const { period, high } = simulate(edit ? edit(netlist) : netlist);
  if (built.topology.oneShot) return { quantity: 'time', value: high * within(0.005) };
  return {
    quantity: 'frequency',
    value: within(0.005) / period,
    duty: { quantity: 'percent', value: Math.min(((100 * high) / period) * within(0.005), 99.99) },
  };
}

const OSCILLATORS = ['classic', 'square', 'diode', 'dimmer'];
const added = (line) => (netlist) => netlist.replace('.options', `${line}\n.options`);

/** For each mistake: the designs that it can happen to, and the reading that it gives. */
const MISTAKES = {
  decade: [
    {},
    (built) => {
      const part = pickFrom(
        random,
        ['r1', 'r2', 'c'].filter((name) => built[name] > 0),
      );
      return read({ ...built, [part]: built[part] * pickFrom(random, [0.1, 10]) });
    },
  ],
  'other-value': [
    {},
    (built, { c }) =>
      read({ ...built, c: (built.c / c) * pickFrom(random, standardValues('E6', c / 8, c * 8)) }),
  ],
  swapped: [{ ids: ['classic', 'diode'] }, (built) => read({ ...built, r1: built.r2, r2: built.r1 })],
  diode: [
    { ids: ['diode'], ohms: [5e3, 47e3] },
    (built) =>
      read(
        built,
        (netlist) => netlist.replace(/^D1 disch cap .*/m, pickFrom(random, ['', 'D1 cap disch D1N4148'])),
        4,
      ),
  ],
  ceramic: [
    { dielectric: 'ceramic', farads: [1e-6, 47e-6] },
    (built) => read({ ...built, c: built.c * (0.3 + 0.35 * random()) }),
  ],
  leakage: [
    { ids: OSCILLATORS, dielectric: 'electrolytic', ohms: [150e3, 560e3], farads: [47e-6, 470e-6] },
    (built) =>
      read(built, added(`Rleak cap 0 ${built.topology.ohms(built).charge * logUniform(random, 2.1, 3)}`), 4),
  ],
  stray: [
    { ids: OSCILLATORS, dielectric: 'film', ohms: [47e3, 470e3], farads: [100e-12, 220e-12] },
    (built) => read(built, added(`Cstray cap 0 ${logUniform(random, 40e-12, 120e-12)}`), 2.5),
  ],
  trigger: [
    { ids: ['mono'] },
    (built) => read({ ...built, trigger: built.r1 * built.c * logUniform(random, 1.8, 20) }),
  ],
};

/** Whether the reading lies beyond 5 % resistors with C at the end of its tolerance, by the textbook's scaling. */
function beyondTolerance(design, { quantity, value, duty }) {
  const { real } = answersOf(analyse(design));
  const ratio = quantity === 'time' ? value / real.high : real.frequency / value;
  const share = TOLERANCES[design.dielectric];
  return (
    ratio > 1.05 * (1 + share) || ratio < 0.95 * (1 - share) || (duty && Math.abs(duty.value - real.duty) > 4)
  );
}

const namesFor = (design, reading) => diagnose(design, reading).suspects.map(({ name }) => name);

test('a planted mistake that moves the reading is listed in at least 95 % of cases', () => {
  const cases = Object.entries(MISTAKES).flatMap(([name, [designs, plant]]) =>
    Array.from({ length: RUNS }, () => designed(designs)).flatMap((design) => {
      const reading = plant(withTolerances(design), design);
      return reading.value > 0 && beyondTolerance(design, reading)
        ? [{ name, place: namesFor(design, reading).indexOf(name) }]
        : [];
    }),
  );
  const count = (test) => cases.filter(test).length;
  const [listed, first] = [count(({ place }) => place >= 0), count(({ place }) => place === 0)];
  process.stdout.write(`Planted mistakes: ${cases.length}, listed ${listed}, first ${first}\n`);
  expect(new Set(cases.map(({ name }) => name))).toEqual(new Set(Object.keys(MISTAKES)));
  expect(listed / cases.length).toBeGreaterThanOrEqual(0.95);
});

test('a sound circuit has tolerance first in at least 95 % of cases', () => {
  const firsts = Array.from({ length: 5 * RUNS }, () => designed()).map(
    (design) => namesFor(design, read(withTolerances(design)))[0],
  );
  const right = firsts.filter((name) => name === 'tolerance').length;
  process.stdout.write(`Sound circuits: ${firsts.length}, tolerance first ${right}\n`);
  expect(right / firsts.length).toBeGreaterThanOrEqual(0.95);
});

test('one reading brings the rest of a clean build within 1.5 % at the median', () => {
  const errors = Array.from({ length: RUNS }, () => {
    const design = designed({ ids: OSCILLATORS });
    const c = design.c * within(0.35);
    const measuredC = diagnose(design, read({ ...design, c })).impliedC;
    const next = { ...design, r1: design.r1 * 3, r2: design.r2 / 2 };
    return errorPct(answersOf(analyse({ ...next, measuredC })).real.frequency, read({ ...next, c }).value);
  });
  expect(median(errors)).toBeLessThan(1.5);
});
