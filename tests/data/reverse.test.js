import { randomLcg } from 'd3-random';
import { reverseSearch, STANDARD_CAPACITORS } from '../../src/data/search/reverse';
import { circuit, errorPct, logUniform, randomCircuit } from '../support/circuits';
import { everyCombination } from '../support/everyCombination';

const setupOf = ({ topology, chip, half, vcc }) => ({ topology, chip, half, vcc });
const percent = (value) => value && { quantity: 'percent', value };

const query = (
  setup,
  value,
  duty,
  { quantity = setup.circuit === 'mono' ? 'time' : 'frequency', ...changes } = {},
) => ({
  setup: setupOf(circuit(setup)),
  target: { quantity, value, duty: typeof duty === 'object' ? duty : percent(duty) },
  series: 'E24',
  windowPct: 5,
  aim: 'real',
  capacitors: STANDARD_CAPACITORS,
  ...changes,
});

const summary = ({ rows, inWindow }) => ({
  inWindow,
  rows: rows.map(
    ({ circuit: { topology, r1, r2, c }, errorPct: error }) =>
      `${topology.id} ${r1} ${r2} ${c} ${error.toFixed(4)}`,
  ),
});

describe.each(['classic', 'mono', 'diode'])('%s equals trying every combination', (id) => {
  test.each([
    ['formula', 'standard'],
    ['real', 'standard'],
    ['formula', 'junkbox'],
    ['real', 'junkbox'],
  ])('aimed at %s, from %s capacitors', (aim, source) => {
    const random = randomLcg(id.length * 1000 + aim.length * 37 + source.length);
    const fromJunkbox = source === 'junkbox';
    for (let run = 0; run < (fromJunkbox ? 16 : 4); run += 1) {
      const time = logUniform(random, fromJunkbox ? 1e-6 : 3e-6, 1000);
      const quantity = id === 'mono' || random() < 0.3 ? 'time' : 'frequency';
      const share = 0.01 + 0.98 * random();
      const duties = [
        percent(100 * share),
        { quantity: 'time', value: share * time },
        undefined,
        percent(50),
      ];
      const tried = {
        setup: setupOf(randomCircuit(random, { circuit: id })),
        target: {
          quantity,
          value: quantity === 'time' ? time : 1 / time,
          duty: id === 'mono' ? undefined : duties[run % 4],
        },
        series: run % 3 === 0 ? 'E24' : 'E12',
        windowPct: logUniform(random, 0.1, 20),
        aim,
        capacitors: fromJunkbox
          ? [
              { c: 100e-12 },
              { c: 4.7e-9 },
              { c: 4.7e-6, dielectric: 'film' },
              { c: Number(logUniform(random, 1e-8, 1e-2).toPrecision(3)) },
            ]
          : STANDARD_CAPACITORS,
      };
      expect(summary(reverseSearch(tried))).toEqual(summary(everyCombination(tried)));
    }
  });
});

test('the formula aim finds a circuit from its own frequency and duty', () => {
  const [best] = reverseSearch(
    query({}, 1 / (Math.LN2 * 21e3 * 10e-6), (100 * 11) / 21, { aim: 'formula' }),
  ).rows;
  expect(best.errorPct).toBeLessThan(1e-9);
  expect(best.circuit.r2 / best.circuit.r1).toBe(10);
});

test.each([
  [2, 0.5, 0.01],
  [3600, 1, 36],
])('%p s at %p %% gives a high time within its stated error of %p s', (period, duty, high) => {
  const { rows, inWindow } = reverseSearch(query({}, period, duty, { quantity: 'time' }));
  expect(inWindow).toBe(true);
  for (const row of rows) expect(errorPct(row.times.high, high)).toBeLessThanOrEqual(row.errorPct + 1e-9);
});

test('a servo signal is not led by a circuit that only leakage makes right', () => {
  const { rows } = reverseSearch(query({ vcc: 5 }, 50, 7.5));
  expect(rows.filter(({ circuit: { r2 }, warnings }) => r2 > 4e6 || warnings.length > 0)).toEqual([]);
});

test.each([undefined, 50, { quantity: 'time', value: 1.5e-3 }])(
  'each capacitor gets a row, with the duty at %j',
  (duty) => {
    const capacitors = [10e-9, 22e-9, 47e-9, 100e-9].map((c) => ({ c }));
    const { rows } = reverseSearch(query({}, 440, duty, { capacitors }));
    expect([rows.length, new Set(rows.map((row) => row.circuit.c)).size]).toEqual([10, 4]);
  },
);

test('a 4.7 µF film part is not passed over for a 30 s timer', () => {
  const capacitors = [
    { c: 4.7e-6, dielectric: 'film' },
    { c: 100e-6, dielectric: 'electrolytic' },
  ];
  const { rows } = reverseSearch(query({ circuit: 'mono', chip: 'TLC555' }, 30, undefined, { capacitors }));
  expect(rows.find((row) => row.circuit.dielectric === 'film').warnings).toEqual([]);
});

test('an astable target under 50 % falls to the diode circuit', () => {
  const { rows, inWindow } = reverseSearch(query({}, 1000, 25));
  expect([inWindow, ...new Set(rows.map((row) => row.circuit.topology.id))]).toEqual([true, 'diode']);
});

test('rows with warnings are listed only when there are no others', () => {
  const warned = (value) =>
    reverseSearch(query({ circuit: 'mono' }, value)).rows.map((row) => row.warnings.length > 0);
  expect([new Set(warned(10)), new Set(warned(3600))]).toEqual([new Set([false]), new Set([true])]);
});

test('a target out of reach gives the three closest', () => {
  const { rows, inWindow } = reverseSearch(query({}, 5e6, 60));
  expect([inWindow, rows.length]).toEqual([false, 3]);
  expect(rows[0].circuit).toMatchObject({ r1: 1000, r2: 1000, c: 1e-9 });
});
