import { cross } from 'd3-array';
import { randomLcg } from 'd3-random';
import { netlistOf } from '../../src/data/exports/netlist';
import { analyse } from '../../src/data/timer/analyse';
import { CHIP_IDS } from '../../src/data/timer/chips';
import { answersOf } from '../../src/data/timer/figures';
import references from '../fixtures/real-parts.json';
import { circuit, errorPct, randomCircuit } from '../support/circuits';
import { simulate } from '../support/ngspice';
import { AWKWARD_NAMES } from '../support/records';

/** Within 1 % at any speed, which is tighter than the 5 % promised above 20 kHz. */
function expectAgreement(tried, name = 'Test') {
  const analysis = analyse(tried);
  const { real } = answersOf(analysis);
  const simulated = simulate(netlistOf(analysis, name));
  expect(errorPct(simulated.high, real.high)).toBeLessThan(1);
  if (tried.mode !== 'mono') expect(errorPct(simulated.period, real.period)).toBeLessThan(1);
}

test.each(cross(['astable', 'mono', 'pwm'], CHIP_IDS))(
  '%s on the %s agrees with ngspice over a seeded spread',
  (mode, chip) => {
    const random = randomLcg(mode.length * 1009 + CHIP_IDS.indexOf(chip) * 7919);
    const ranges = [
      { ohms: [1e3, 20e3], farads: [100e-12, 10e-9] },
      { ohms: [5e3, 200e3], farads: [1e-9, 10e-3] },
      { ohms: [1e6, 5e6], farads: [100e-12, 1e-6] },
      { ohms: [1e6, 5e6], farads: [100e-6, 10e-3] },
    ];
    for (const range of [...ranges, ...ranges])
      expectAgreement(randomCircuit(random, { mode, chip, ...range }));
  },
);

test.each(references)('the reference $chip at $frequency Hz agrees with ngspice', (reference) =>
  expectAgreement(circuit(reference)),
);

test.each([
  ['2 % duty', { mode: 'pwm', r1: 1e3, r2: 56e3, c: 100e-9 }],
  ['98 % duty', { mode: 'pwm', r1: 56e3, r2: 1e3, c: 100e-9 }],
  [
    'the lowest control voltage',
    { mode: 'pwm', chip: 'LMC555', vcc: 1.5, vctl: 0.15, r1: 4.7e6, r2: 10e6, c: 1e-9 },
  ],
  ['the highest control voltage', { mode: 'pwm', vcc: 5, vctl: 4.5, r1: 10e3, r2: 10e3, c: 100e-9 }],
  [
    'an 18 kHz CMOS circuit, whose control pin settles slowly',
    { chip: 'ICM7555', r1: 10e3, r2: 33e3, c: 1e-9 },
  ],
  ['a pulse shorter than the trigger delay', { mode: 'mono', c: 100e-12 }],
  ['a 10-minute one-shot', { mode: 'mono', chip: 'TLC555', vcc: 4.5, r1: 2.49e6, c: 220e-6 }],
  ['half B of an NE556', { chip: 'NE556', half: 'B' }],
])('%s agrees with ngspice', (_, changes) => expectAgreement(circuit(changes)));

test('a circuit named as stalled gives no period in ngspice either', () => {
  const analysis = analyse(circuit({ vcc: 5, r1: 33 }));
  expect(analysis.real.kind).toBe('stalled');
  expect(simulate(netlistOf(analysis, 'Test')).period).toBeNaN();
});

test.each(AWKWARD_NAMES)('a netlist named %j still runs', (name) => expectAgreement(circuit(), name));
