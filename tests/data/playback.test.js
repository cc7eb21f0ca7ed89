import { pairs } from 'd3-array';
import { storyOf } from '../../src/data/circuits/story';
import { GRID } from '../../src/data/drawings/layouts/layout';
import { drawLitPaths } from '../../src/data/drawings/litPaths';
import { storyText } from '../../src/data/locales/storyText';
import { analyse } from '../../src/data/results/analyse';
import {
  afterTrigger,
  AT_REST,
  firstFrame,
  frameAt,
  isHalted,
  nextFrame,
  nextSpeed,
  paceFor,
  trackOf,
} from '../../src/data/traces/playback';
import { scopeOf } from '../../src/data/traces/scope';
import { circuit, VARIANTS, wordsIn } from '../support/circuits';

const scopeWith = (changes) => scopeOf(analyse(circuit(changes)));

const linesOf = (scope, most) =>
  [true, false].map((isHigh) => storyText(storyOf(scope, isHigh), wordsIn('en'), most));

/** `count` frames at 60 a second. */
function play(track, first, count) {
  const frames = [first];
  while (frames.length <= count) frames.push(nextFrame(track, frames.at(-1), 1000 / 60));
  return frames;
}

/** The frames at which the lamp goes out. */
const darkenings = (frames) =>
  pairs(frames).flatMap(([before, after], index) => (before.lamp > after.lamp ? [index] : []));

test.each([
  ['a flash of 0.69 ms', { circuit: 'diode', r1: 1e3, r2: 1e6, c: 1e-6 }, 0.694],
  ['a gap of 6.9 ms', { r1: 100e3, r2: 1e3 }, 0.707],
  ['a gap of 0.69 ms in a quick cycle', { r1: 100e3, r2: 1e3, c: 1e-6 }, 0.0707],
])('the lamp shows %s evenly, whatever the graph spans', (_, changes, period) => {
  const scope = scopeWith(changes);
  for (const span of [1.4 * period, scope.duration]) {
    const track = trackOf(scope, span, 1);
    const times = darkenings(play(track, firstFrame(track), 600));
    expect(Math.abs(times.length - 10 / period)).toBeLessThan(1);
    for (const [before, after] of pairs(times.slice(1)))
      expect(Math.abs(after - before - 60 * period)).toBeLessThanOrEqual(1);
  }
});

test('an LED to the supply lights while the output is low, and in a blur by that share', () => {
  const led = { load: 1e3, led: 'red', loadTo: 'supply' };
  const track = trackOf(scopeWith(led), 1, 1);
  expect([0.2, 0.8].map((position) => frameAt(track, position).lamp)).toEqual([0, 1]);
  const fast = trackOf(scopeWith({ ...led, c: 1e-6 }), 1, 1);
  const { isHigh, position, lamp } = play(fast, firstFrame(fast), 5).at(-1);
  expect([isHigh, position, lamp ** 2.2]).toEqual([undefined, 0, expect.closeTo(10 / 21)]);
});

test('a trigger gives one pulse of 1.1 s, and another during it does nothing', () => {
  const scope = scopeWith({ circuit: 'mono' });
  const track = trackOf(scope, scope.period, 1);
  const frames = play(track, afterTrigger(track, frameAt(track, AT_REST)), 300);
  expect([frames.filter(({ isHigh }) => isHigh).length, afterTrigger(track, frames[30])]).toEqual([
    66,
    frames[30],
  ]);
});

test('in real time a pulse of 1.1 ms is one flash, and then it waits', () => {
  const scope = scopeWith({ circuit: 'mono', c: 10e-9 });
  const track = trackOf(scope, scope.period, 1);
  const frames = play(track, firstFrame(track), 10);
  expect([frames[2].lamp, darkenings(frames).length, isHalted(track, frames.at(-1))]).toEqual([1, 1, true]);
});

test.each([
  [100e-6, undefined, 1],
  [24e-6, undefined, 1],
  [10e-6, undefined, 0.1],
  [10e-9, undefined, 1e-4],
  [33e-6, { speed: 0.1, picked: false }, 1],
  [33e-6, { speed: 0.1, picked: true }, 0.1],
  [10e-6, { speed: 1, picked: false }, 1],
  [1e-6, { speed: 1, picked: false }, 0.01],
  [1e-6, { speed: 1, picked: true }, 1],
  [10e-9, { speed: 0.1, picked: true }, 1e-4],
])('with C at %p F, after %j, it plays at %p', (c, before, speed) => {
  expect(paceFor(scopeWith({ c }), before).speed).toBe(speed);
});

test('the speed key goes round by tens, and always passes real time', () => {
  expect([0.01, 0.1, 1].map((speed) => nextSpeed(scopeWith(), speed))).toEqual([0.1, 1, 0.01]);
  expect([1e-3, 0.01, 1].map((speed) => nextSpeed(scopeWith({ c: 100e-9 }), speed))).toEqual([0.01, 1, 1e-4]);
});

test('a circuit that stalls is played up to its stall, and says so', () => {
  const scope = scopeWith({ r1: 22 });
  const track = trackOf(scope, scope.duration, 1);
  expect(darkenings(play(track, firstFrame(track), 300))).toHaveLength(1);
  expect(linesOf(scope)[1]).toMatch(/^Low: C stops at [\d.]+ V, above 3 V$/);
});

test('a monostable whose chip cannot empty C does not say that it is empty', () => {
  const scope = scopeOf(analyse(circuit({ circuit: 'mono', r1: 22, vcc: 5 })), { lead: 'real' });
  expect(linesOf(scope)[1]).toMatch(/^Waiting: pin 7 holds C at [\d.]+ V$/);
});

test('a line drops the parts’ names only where it would overflow', () => {
  expect(linesOf(scopeWith(), 40)).toEqual([
    'High: C charges up to 6 V',
    'Low: C empties through R2, down to 3 V',
  ]);
});

test('with the trigger held past the pulse, each answer says what it makes of that', () => {
  const told = (id, lead, trigger = 10) =>
    linesOf(scopeOf(analyse(circuit({ circuit: id, trigger })), { lead }));
  const plain = ['High: C charges through R, up to 6 V', 'Waiting: pin 7 keeps C empty'];
  expect(told('mono', 'formula')).toEqual([plain[0], 'Low: the formula ignores a held trigger']);
  expect(told('mono', 'real')).toEqual(['High until the trigger ends', plain[1]]);
  expect([told('mono', 'real', 0.5), told('edge', 'formula')]).toEqual([plain, plain]);
});

test.each(VARIANTS)('%j has a lit path with arrows, and a line, in each phase', (changes) => {
  const scope = scopeWith(changes);
  for (const isHigh of [true, false]) {
    const { strokes } = drawLitPaths(scope.circuit, isHigh, GRID);
    expect(strokes.filter(({ d }) => !/^M[\d MLz.-]+$/.test(d))).toEqual([]);
    expect(strokes).toHaveLength(changes.load && isHigh === (changes.loadTo === 'ground') ? 4 : 2);
    expect(storyText(storyOf(scope, isHigh), wordsIn('es'))).not.toMatch(/undefined|NaN| {2}| ,/);
  }
});
