import { cross } from 'd3-array';
import { randomLcg } from 'd3-random';
import { CIRCUIT_IDS } from '../../src/data/circuits/table';
import { netlistOf } from '../../src/data/exports/netlist';
import { analyse } from '../../src/data/results/analyse';
import { CHIP_IDS } from '../../src/data/parts/chips';
import { answersOf } from '../../src/data/results/figures';
import references from '../fixtures/real-parts.json';
import { circuit, errorPct, logUniform, randomCircuit } from '../support/circuits';
import { everyNth } from '../support/depth';
import { simulate } from '../support/ngspice';
import { AWKWARD_NAMES } from '../support/records';

/** Within 1 % at any speed, which is tighter than the 5 % promised above 20 kHz. */
function expectAgreement(tried, name = 'Test') {
  const analysis = analyse(tried);
  const { real } = answersOf(analysis);
  const simulated = simulate(netlistOf(analysis, name));
  expect(errorPct(simulated.high, real.high)).toBeLessThan(1);
  if (!tried.topology.oneShot) expect(errorPct(simulated.period, real.period)).toBeLessThan(1);
}

test.each(everyNth(3, cross(['classic', 'mono', 'diode'], CHIP_IDS)))(
  '%s on the %s agrees with ngspice over a seeded spread',
  (id, chip) => {
    const random = randomLcg(id.length * 1009 + CHIP_IDS.indexOf(chip) * 7919);
    const ranges = [
      { ohms: [1e3, 20e3], farads: [100e-12, 10e-9] },
      { ohms: [5e3, 200e3], farads: [1e-9, 10e-3] },
      { ohms: [1e6, 5e6], farads: [100e-12, 1e-6] },
      { ohms: [1e6, 5e6], farads: [100e-6, 10e-3] },
    ];
    for (const range of ranges)
      expectAgreement(
        randomCircuit(random, { circuit: id, chip, ...range, changes: { pot: 0, vctl: undefined } }),
      );
  },
);

test.each(everyNth(3, cross(CIRCUIT_IDS, CHIP_IDS)))(
  '%s on the %s agrees with ngspice along its pot',
  (id, chip) => {
    const random = randomLcg(CIRCUIT_IDS.indexOf(id) * 104_729 + CHIP_IDS.indexOf(chip) * 7919 + 13);
    for (const wiper of [0.02, 0.5, 0.98]) {
      const vctl = random() < 0.5 ? 3 + 3 * random() : undefined;
      const changes = { wiper, vctl, vcc: 9, pot: logUniform(random, 10e3, 200e3) };
      expectAgreement(
        randomCircuit(random, { circuit: id, chip, ohms: [1e3, 50e3], farads: [1e-9, 1e-4], changes }),
      );
    }
  },
);

test.each(references)('the reference $chip at $frequency Hz agrees with ngspice', (reference) =>
  expectAgreement(circuit(reference)),
);

const BRIEF = { r1: 1e3, c: 1e-9, vcc: 5 };

test.each([
  ['2 % duty', { circuit: 'diode', r1: 1e3, r2: 56e3, c: 100e-9 }],
  ['98 % duty', { circuit: 'diode', r1: 56e3, r2: 1e3, c: 100e-9 }],
  [
    'the lowest control voltage',
    { circuit: 'diode', chip: 'LMC555', vcc: 1.5, vctl: 0.15, r1: 4.7e6, r2: 10e6, c: 1e-9 },
  ],
  ['the highest control voltage', { circuit: 'diode', vcc: 5, vctl: 4.5, r1: 10e3, r2: 10e3, c: 100e-9 }],
  [
    'an 18 kHz CMOS circuit, whose control pin settles slowly',
    { chip: 'ICM7555', r1: 10e3, r2: 33e3, c: 1e-9 },
  ],
  ['a pulse shorter than the trigger delay', { circuit: 'mono', r1: 1e3, c: 100e-12 }],
  ['a 10-minute one-shot', { circuit: 'mono', chip: 'TLC555', vcc: 4.5, r1: 2.49e6, c: 220e-6 }],
  ['a dimmer at the start of its travel', { circuit: 'dimmer', vcc: 12, wiper: 0 }],
  ['a dimmer with R2, at the end of its travel', { circuit: 'dimmer', r2: 1e3, wiper: 1 }],
  ['a pot with no fixed resistor', { r2: 0, pot: 50e3, potOn: 'r2' }],
  ['a square wave with little headroom', { circuit: 'square', vcc: 5 }],
  ['a held trigger', { circuit: 'mono', trigger: 3 }],
  ['a trigger released just before the pulse ends', { circuit: 'mono', trigger: 1.02 }],
  ['a brief trigger', { circuit: 'mono', trigger: 1e-3 }],
  ['a held trigger on the edge circuit', { circuit: 'edge', trigger: 3 }],
  ['a 10-minute edge one-shot', { circuit: 'edge', chip: 'TLC555', r1: 2.49e6, c: 220e-6 }],
  [
    'a 3-hour edge one-shot with a 1 ms trigger',
    { circuit: 'edge', chip: 'TLC555', r1: 10e6, c: 1e-3, trigger: 1e-3 },
  ],
  ['a 2 µs edge one-shot', { circuit: 'edge', chip: 'LMC555', r1: 10e3, c: 180e-12, trigger: 20e-6 }],
  ['a 10-minute button timer', { circuit: 'button', chip: 'TLC555', r1: 2.49e6, c: 220e-6 }],
  ['a 100 µs pulse from a button', { circuit: 'button', c: 1e-9 }],
  [
    'a trigger held for 2 s, with 32 Ω to the supply',
    { circuit: 'mono', r1: 47e3, c: 1e-9, vcc: 6, load: 32, loadTo: 'supply', trigger: 2 },
  ],
  ...CHIP_IDS.flatMap((chip) => [
    [`the ${chip}’s 1 µs pulse from a button`, { ...BRIEF, chip, circuit: 'button', load: 100, led: 'red' }],
    [`the ${chip}’s 1 µs pulse from a 3 s trigger`, { ...BRIEF, chip, circuit: 'edge', trigger: 3 }],
  ]),
  ['an LED on the step in the NE555’s low level', { load: 150, led: 'red', loadTo: 'supply' }],
  ['a coil to ground', { circuit: 'mono', load: 400, coil: true }],
  [
    'a coil to the supply, beside a steering diode',
    { circuit: 'diode', load: 400, coil: true, loadTo: 'supply' },
  ],
  ['a measured capacitor', { measuredC: 13e-6 }],
  ['half B of an NE556', { chip: 'NE556', half: 'B' }],
])('%s agrees with ngspice', (_, changes) => expectAgreement(circuit(changes)));

test('a circuit named as stalled gives no period in ngspice either', () => {
  const analysis = analyse(circuit({ vcc: 5, r1: 33 }));
  expect(analysis.real.kind).toBe('stalled');
  expect(simulate(netlistOf(analysis, 'Test')).period).toBeNaN();
});

test.each(AWKWARD_NAMES)('a netlist named %j still runs', (name) => expectAgreement(circuit(), name));
