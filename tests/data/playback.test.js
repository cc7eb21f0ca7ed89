import { pairs } from 'd3-array';
import { GRID } from '../../src/data/drawings/layouts/layout';
import { drawLitPaths } from '../../src/data/drawings/litPaths';
import { storyText } from '../../src/data/locales/storyText';
import { analyse } from '../../src/data/timer/analyse';
import {
  afterTrigger,
  AT_REST,
  frameAt,
  naturalSpeed,
  nextFrame,
  nextSpeed,
  trackOf,
} from '../../src/data/timer/playback';
import { scopeOf } from '../../src/data/timer/scope';
import { momentAt } from '../../src/data/timer/timeline';
import { circuit, VARIANTS, wordsIn } from '../support/circuits';

const scopeWith = (changes) => scopeOf(analyse(circuit(changes)));

/** `count` frames at 60 a second. */
function play(track, first, count, speed = 1) {
  const frames = [first];
  while (frames.length <= count) frames.push(nextFrame(track, frames.at(-1), 1000 / 60, speed));
  return frames;
}

const flashesIn = (frames) => pairs(frames).filter(([before, after]) => before.lamp && !after.lamp).length;

test('the lamp blinks at the circuit’s rate whatever the graph spans, and shows a 1 ms flash', () => {
  // 0.69 ms in every 0.694 s.
  const scope = scopeWith({ circuit: 'diode', r1: 1e3, r2: 1e6, c: 1e-6 });
  for (const span of [1, scope.duration]) {
    const track = trackOf(scope, span);
    expect(flashesIn(play(track, frameAt(track, 0, 0), 600))).toBe(15);
  }
});

test('an LED to the supply lights while the output is low', () => {
  const track = trackOf(scopeWith({ load: 1e3, led: 'red', loadTo: 'supply' }), 1);
  expect([0.2, 0.8].map((position) => frameAt(track, position, 0).lamp)).toEqual([false, true]);
});

test('a trigger gives one pulse of 1.1 s, and another during it does nothing', () => {
  const scope = scopeWith({ circuit: 'mono' });
  const track = trackOf(scope, scope.period);
  const frames = play(track, afterTrigger(track, frameAt(track, AT_REST, 0)), 300);
  expect([frames.filter(({ isHigh }) => isHigh).length, afterTrigger(track, frames[30])]).toEqual([
    66,
    frames[30],
  ]);
});

test.each([
  [100e-6, 1],
  [24e-6, 1],
  [10e-6, 0.1],
  [10e-9, 1e-4],
])('with C at %p F it plays at %p', (c, speed) => {
  expect(naturalSpeed(scopeWith({ c }))).toBe(speed);
});

test('the speed key goes round by tens', () => {
  expect([0.01, 0.1, 1].map((speed) => nextSpeed(scopeWith(), speed))).toEqual([0.1, 1, 0.01]);
});

test('a circuit that stalls is played up to its stall, and says so', () => {
  const scope = scopeWith({ r1: 22 });
  const track = trackOf(scope, scope.duration);
  const frames = play(track, frameAt(track, 0, 0), 300);
  expect([flashesIn(frames), storyText(scope, frames.at(-1), wordsIn('en'))]).toEqual([
    1,
    expect.stringContaining('never reaches 3 V'),
  ]);
});

test('with the trigger held past the pulse, neither answer says that the output waits', () => {
  const told = (id, lead, time = 2) => {
    const scope = scopeOf(analyse(circuit({ circuit: id, trigger: 10 })), { lead });
    return storyText(scope, momentAt(scope.lead, time), wordsIn('en'));
  };
  expect(told('mono', 'formula')).toContain('the trigger would hold it');
  expect(told('mono', 'real')).toContain('keeps the output high');
  expect(told('mono', 'formula', 11)).toContain('until you tap Trigger');
  expect(told('edge', 'formula')).toContain('until you tap Trigger');
});

test.each(VARIANTS)('%j has a lit path with arrows, and a line, in each phase', (changes) => {
  const scope = scopeWith(changes);
  for (const isHigh of [true, false]) {
    const { strokes } = drawLitPaths(scope.circuit, isHigh, GRID);
    expect(strokes.filter(({ d }) => !/^M[\d MLz.-]+$/.test(d))).toEqual([]);
    expect(strokes).toHaveLength(changes.load && isHigh === (changes.loadTo === 'ground') ? 4 : 2);
    expect(storyText(scope, { ...momentAt(scope.lead, 0), isHigh }, wordsIn('es'))).not.toMatch(
      /undefined|NaN| {2}| ,/,
    );
  }
});
