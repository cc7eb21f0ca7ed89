import * as fc from 'fast-check';
import { CAPACITOR, RESISTOR } from '../../src/data/forms/rules';
import { stopFrom, stopsOf } from '../../src/data/forms/stops';
import { colourCode } from '../../src/data/values/colourCode';
import { snap } from '../../src/data/values/series';

// IEC 60063.
const DIGITS = {
  E12: [10, 12, 15, 18, 22, 27, 33, 39, 47, 56, 68, 82],
  E24: [10, 11, 12, 13, 15, 16, 18, 20, 22, 24, 27, 30, 33, 36, 39, 43, 47, 51, 56, 62, 68, 75, 82, 91],
};
const COLOURS = ['black', 'brown', 'red', 'orange', 'yellow', 'green', 'blue', 'violet', 'grey', 'white'];
const allOf = (series) =>
  [-1, 0, 1, 2, 3, 4, 5, 6].flatMap((exponent) =>
    DIGITS[series].map((digits) => Number(`${digits}e${exponent}`)),
  );
const ohms = fc.integer({ min: 0, max: 7e6 }).map((position) => 10 ** (position / 1e6));

test('snapping picks the nearest value on a log scale', () => {
  expect([snap(5000, 'E12'), snap(5000, 'E24'), snap(5000, 'none'), snap(9070, 'E12')]).toEqual([
    4700, 5100, 5000, 10_000,
  ]);
  fc.assert(
    fc.property(ohms, fc.constantFrom('E12', 'E24'), (value, series) => {
      const distance = (candidate) => Math.abs(Math.log(candidate / value));
      expect(allOf(series)).toContain(snap(value, series));
      expect(distance(snap(value, series))).toBeCloseTo(Math.min(...allOf(series).map(distance)), 12);
    }),
  );
});

test.each([
  [4700, 'E12', 'yellow violet red silver', true],
  [5100, 'none', 'green brown red gold', true],
  [9960, 'none', 'brown black orange gold', false],
  [4750, 'none', 'yellow grey red gold', false],
  [1, 'E24', 'brown black gold gold', true],
  [9.96, 'none', 'brown black black gold', false],
  [10e6, 'E24', 'brown black blue gold', true],
])('%p Ω in %s is %s', (value, series, bands, standard) => {
  expect(colourCode(value, series)).toEqual({ bands: bands.split(' '), standard });
});

test('bands decode to the value rounded to two digits', () => {
  fc.assert(
    fc.property(ohms, (value) => {
      const [tens, ones, zeros] = colourCode(value, 'none').bands.map((band) => COLOURS.indexOf(band));
      expect(Number(`${tens}${ones}e${zeros}`)).toBe(Number(value.toPrecision(2)));
    }),
  );
});

test.each([
  ['r1', 4700, 'E12', 1, 5600],
  ['r1', 4700, 'E12', -12, 470],
  ['r1', 5000, 'none', -1, 4700],
  ['r1', 5000, 'none', 1, 5100],
  ['r1', 10e6, 'E24', 1, 10e6],
  ['r1', 50e6, 'E24', -1, 10e6],
  ['pot', 10e3, 'E24', 1, 20e3],
  ['c', 100e-9, 'E24', 1, 120e-9],
  ['c', 100e-12, 'none', -1, 100e-12],
])('stepping %s from %p in %s by %p gives %p', (part, value, series, steps, expected) => {
  expect(stopFrom(stopsOf(part, part === 'c' ? CAPACITOR : RESISTOR, series), value, steps)).toBe(expected);
});
