import { faultText } from '../../src/data/locales/findingText';
import { missText } from '../../src/data/locales/targetText';
import { pwmFilter } from '../../src/data/results/pwmFilter';
import { worstMiss } from '../../src/data/search/ranking';
import { triggerVolts } from '../../src/data/timer/levels';
import { formatEnds, formatRough } from '../../src/data/values/format';
import { HOUR, MINUTE } from '../../src/data/values/units';
import { circuit, wordsIn } from '../support/circuits';

const words = wordsIn('en');

test.each([
  [56.88, MINUTE, '56.9 s'],
  [61.7, MINUTE, '61.7 s'],
  [119.99, MINUTE, '2 min'],
  [3588, HOUR, '59.8 min'],
  [9000, HOUR, '2.5 h'],
])('%d s, asked for in %j, is %s', (seconds, asked, text) => {
  expect(formatRough(seconds, 'time', words.style, asked)).toBe(text);
});

test.each([
  [[974e-6, 2.01e-3], 'time', undefined, ['0.974 ms', '2.01 ms']],
  [[1200, 800], 'frequency', undefined, ['1200 Hz', '800 Hz']],
  [[57, 300], 'time', MINUTE, ['57 s', '300 s']],
  [[2880, 4320], 'time', HOUR, ['48 min', '72 min']],
  [[10e-6, 2], 'time', undefined, ['10 µs', '2 s']],
  [[0.5, Infinity], 'time', undefined, ['500 ms', '—']],
])('the ends %j of a %s, asked for in %j, are %j', (ends, quantity, asked, texts) => {
  expect(formatEnds(ends, quantity, words.style, formatRough, asked)).toEqual(texts);
});

test.each([
  [0.5, 0.4908, 'Low time 1.8 % short'],
  [0.51, 0.5, 'High time 2 % long'],
  [0.5, 0.5, 'On target'],
])('for 1 Hz at half duty, %d s high and %d s low read “%s”', (high, low, text) => {
  const target = { quantity: 'frequency', value: 1, duty: { quantity: 'percent', value: 50 } };
  const { topology } = circuit();
  expect(missText(worstMiss(target, topology, { high, low }), target, topology, words)).toBe(text);
});

test.each([
  [{}, true, 'Pin 2 must fall under 3 V'],
  [{ vctl: 4 }, true, 'Pin 2 must fall under 2 V'],
  [{ chip: 'NE556', half: 'B' }, true, 'Pin 8 must fall under 3 V'],
  [{ vcc: 0 }, false, 'Pin 2 must fall under a third of the supply'],
])('the trigger of a monostable with %j is told by its pin and level', (changes, hasVolts, text) => {
  const tried = circuit({ circuit: 'mono', ...changes });
  expect(faultText('weakTrigger', tried, hasVolts ? triggerVolts(tried) : undefined, words)).toContain(text);
});

test('a servo’s signal is offered no filter', () => {
  expect(pwmFilter(circuit(), { high: 1.5e-3, low: 18.5e-3 })).toBeUndefined();
});
