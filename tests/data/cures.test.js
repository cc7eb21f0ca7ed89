import { randomLcg } from 'd3-random';
import { CIRCUIT_IDS, TOPOLOGIES } from '../../src/data/circuits/table';
import { warningText } from '../../src/data/locales/warningText';
import { analyse } from '../../src/data/results/analyse';
import { CHIP_IDS, CHIPS } from '../../src/data/parts/chips';
import { LED_COLOURS, LOAD_ENDS } from '../../src/data/parts/load';
import { circuit, logUniform, pickFrom, randomCircuit, wordsIn } from '../support/circuits';
import { THOROUGH } from '../support/depth';

const RUNS = THOROUGH ? 150 : 15;
const words = wordsIn('en');

const LOAD_KINDS = {
  none: () => ({}),
  led: (random) => ({
    load: random() < 0.1 ? 0 : logUniform(random, 10, 47e3),
    led: pickFrom(random, LED_COLOURS),
  }),
  resistance: (random) => ({ load: logUniform(random, 4, 10e3) }),
  coil: (random) => ({ load: logUniform(random, 4, 10e3), coil: true }),
};

/** What a user does on reading the advice. */
function followed(tried, { transistor, resistor, chip, topology }) {
  const next = { ...tried };
  if (transistor) for (const key of ['load', 'loadTo', 'led', 'coil']) delete next[key];
  if (resistor) next[resistor.name] = resistor.ohms;
  if (chip) next.chip = CHIPS[chip];
  return topology ? { ...next, topology, ...topology.defaults } : next;
}

const codesOf = (tried) => analyse(tried).warnings.map(({ code }) => code);

describe.each(Object.keys(LOAD_KINDS))('with the load %s, on every circuit and chip', (kind) => {
  const random = randomLcg(0.26);
  const analyses = CIRCUIT_IDS.flatMap((id) =>
    CHIP_IDS.flatMap((chip) =>
      Array.from({ length: RUNS }, (_, run) => {
        const ranges = run % 3 ? { ohms: [1e3, 2e6], farads: [1e-9, 100e-6] } : {};
        const load = LOAD_KINDS[kind](random);
        const changes = { ...load, loadTo: kind === 'none' ? undefined : pickFrom(random, LOAD_ENDS) };
        return analyse(randomCircuit(random, { circuit: id, chip, ...ranges, changes }));
      }),
    ),
  );

  test('a cure clears a lone warning and raises no other', () => {
    const lone = analyses.filter(({ warnings }) => warnings.length === 1 && warnings[0].cure);
    expect(lone.length).toBeGreaterThan(RUNS);
    for (const { circuit: tried, warnings } of lone) {
      const next = followed(tried, warnings[0].cure);
      expect([warnings, codesOf(next)]).toEqual([warnings, []]);
      expect(next.chip.vccMin <= next.vcc && next.vcc <= next.chip.vccMax).toBe(true);
    }
  });

  test('the text names the cure, and no other chip, circuit or resistor', () => {
    for (const { circuit: tried, warnings } of analyses)
      for (const warning of warnings) {
        const { transistor = false, resistor, chip, topology } = warning.cure ?? {};
        const text = warningText(warning, tried, words).replaceAll(tried.chip.name, '');
        expect([
          text,
          /transistor/.test(text),
          /Change \w+ to/.test(text),
          /Classic/.test(text),
          text.match(/[A-Z]+7?55\d|CMOS/)?.[0],
        ]).toEqual([text, transistor, resistor !== undefined, topology !== undefined, chip]);
        expect(text).not.toMatch(/NaN|undefined|Infinity|{{|film/);
      }
  });

  test('the warnings that a load causes share one cure, and only an LED is given another resistor', () => {
    for (const { circuit: tried, warnings } of analyses) {
      const unloaded = codesOf(followed(tried, { transistor: true }));
      const caused = warnings.filter(({ code }) => !unloaded.includes(code));
      for (const { cure } of caused) {
        expect(cure).toEqual(caused[0].cure);
        if (kind !== 'led') expect(cure?.resistor).toBeUndefined();
      }
      if (kind !== 'led' && warnings.length === 1 && caused.length === 1)
        expect(caused[0].cure?.transistor).toBe(true);
    }
  });
});

test('either circuit offered for a held trigger clears it', () => {
  const held = { r1: 100e3, c: 10e-6, trigger: 3 };
  expect(codesOf(circuit({ ...held, circuit: 'mono' }))).toEqual(['trigger-held']);
  for (const id of TOPOLOGIES.mono.heldTriggerCures)
    expect(codesOf(circuit({ ...held, circuit: id }))).toEqual([]);
});

test.each([
  ['load headroom', { load: 167, coil: true, loadTo: 'supply' }],
  ['stalls load headroom', { load: 8, loadTo: 'ground' }],
  ['headroom', { load: 167, loadTo: 'supply' }],
])('a square NE555 at 5 V has "%s" with %j, and one cure clears them all', (codes, load) => {
  const tried = circuit({ circuit: 'square', vcc: 5, ...load });
  const { warnings } = analyse(tried);
  expect(codesOf(tried).join(' ')).toBe(codes);
  for (const { cure } of warnings) {
    expect(cure).toEqual(warnings[0].cure);
    expect(codesOf(followed(tried, cure))).toEqual([]);
  }
});

test.each([
  ['weak', { chip: 'LMC555', vcc: 3.2, load: 390 }],
  ['coil', { vcc: 4.8, load: 500, coil: true }],
  ['chip', { load: 8 }],
])('a load that warns of %s with %j is sent to a transistor', (reason, changes) => {
  expect(analyse(circuit({ loadTo: 'ground', ...changes })).warnings).toMatchObject([
    { reason, cure: { transistor: true } },
  ]);
});

test('a plain resistance may get 3.4 V of 4.8 V, and a coil 10.4 V of 12 V', () => {
  expect(codesOf(circuit({ vcc: 4.8, load: 500 }))).toEqual([]);
  expect(codesOf(circuit({ vcc: 12, load: 400, coil: true }))).toEqual([]);
});

test('an LED with no resistor is given one', () => {
  const tried = circuit({ load: 0, led: 'red', loadTo: 'ground' });
  const { real, warnings } = analyse(tried);
  // 9 V, less 1.45 V in the chip and 1.9 V in the LED, over 10 mA.
  expect([real.kind, warningText(warnings[0], tried, words)]).toEqual([
    'running',
    expect.stringMatching(/^With no resistor .* Change RL to (560|680) Ω\.$/),
  ]);
});

test('a hot resistor does not hide an overloaded pin', () => {
  const { warnings } = analyse(circuit({ vcc: 12, r1: 33, r2: 33, c: 100e-6 }));
  expect(warnings.filter(({ code }) => code === 'power').map(({ part }) => part)).toEqual(['r1', undefined]);
});
