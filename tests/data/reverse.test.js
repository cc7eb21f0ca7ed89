import { randomLcg } from 'd3-random';
import { reverseSearch, STOCK_CAPACITORS } from '../../src/data/timer/reverseSearch';
import { circuit, logUniform, randomCircuit } from '../support/circuits';
import { everyCombination } from '../support/everyCombination';

const setupOf = ({ mode, chip, half, vcc }) => ({ mode, chip, half, vcc });

const query = (setup, value, dutyPct, changes) => ({
  setup: setupOf(circuit(setup)),
  target: { quantity: setup.mode === 'mono' ? 'time' : 'frequency', value, dutyPct },
  series: 'E24',
  windowPct: 5,
  aim: 'real',
  capacitors: STOCK_CAPACITORS,
  ...changes,
});

const summary = ({ rows, inWindow }) => ({
  inWindow,
  rows: rows.map(
    ({ circuit: { mode, r1, r2, c }, errorPct }) => `${mode} ${r1} ${r2} ${c} ${errorPct.toFixed(4)}`,
  ),
});

describe.each(['astable', 'mono', 'pwm'])('%s equals trying every combination', (mode) => {
  test.each([
    ['formula', 'stock'],
    ['real', 'stock'],
    ['formula', 'junkbox'],
    ['real', 'junkbox'],
  ])('aimed at %s, from %s', (aim, source) => {
    const random = randomLcg(mode.length * 1000 + aim.length * 37 + source.length);
    const fromJunkbox = source === 'junkbox';
    for (let run = 0; run < (fromJunkbox ? 12 : 3); run += 1) {
      const time = logUniform(random, fromJunkbox ? 1e-6 : 3e-6, 1000);
      const quantity = mode === 'mono' || random() < 0.3 ? 'time' : 'frequency';
      const tried = {
        setup: setupOf(randomCircuit(random, { mode })),
        target: {
          quantity,
          value: quantity === 'time' ? time : 1 / time,
          dutyPct: mode === 'mono' ? undefined : 1 + 98 * random(),
        },
        series: run % 3 === 0 ? 'E24' : 'E12',
        windowPct: logUniform(random, 0.1, 20),
        aim,
        capacitors: fromJunkbox
          ? [100e-12, 4.7e-9, Number(logUniform(random, 1e-9, 1e-2).toPrecision(2))]
          : STOCK_CAPACITORS,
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

test('a power of ten moved between R and C counts once', () => {
  const { rows } = reverseSearch(query({ mode: 'mono' }, 0.01, undefined, { aim: 'formula', windowPct: 20 }));
  const digits = rows.map(({ circuit: { r1, c } }) =>
    [r1, c].map((value) => value.toExponential(1).slice(0, 3)).join(),
  );
  expect(new Set(digits).size).toBe(10);
});

test('an astable target under 50 % falls to the diode circuit', () => {
  const { rows, inWindow } = reverseSearch(query({}, 1000, 25));
  expect([inWindow, ...new Set(rows.map((row) => row.circuit.mode))]).toEqual([true, 'pwm']);
});

test('rows with warnings are listed only when there are no others', () => {
  const codes = (setup, value, duty) =>
    reverseSearch(query(setup, value, duty)).rows.map((row) => row.warnings.length > 0);
  expect(new Set(codes({ mode: 'mono' }, 10))).toEqual(new Set([false]));
  expect(new Set(codes({ mode: 'mono' }, 600))).toEqual(new Set([true]));
});

test('a target out of reach gives the three closest', () => {
  const { rows, inWindow } = reverseSearch(query({}, 5e6, 60));
  expect([inWindow, rows.length]).toEqual([false, 3]);
  expect(rows[0].circuit).toMatchObject({ r1: 1000, r2: 1000, c: 1e-9 });
});
