import type { Frame, Scope, Track } from '../../types/scope';
import { fromDigits } from '../values/units';
import { drivenWhile } from './load';
import { leadTimes } from './scope';
import { momentAt } from './timeline';
import { cycleTime } from './times';

/** The least time for which the lamp comes on. */
const FLASH_MS = 50;
/** Where in its period a track halts. */
export const AT_REST = 1 - 1e-9;
const [REAL_TIME_FROM_S, SHORTEST_PLAYED_S, LONGEST_PLAYED_S] = [1 / 3, 0.1, 100];

export const trackOf = ({ circuit, lead, period, stalls }: Scope, span: number): Track => ({
  timeline: lead,
  period,
  span,
  halts: circuit.topology.oneShot || stalls === true,
  lampWhileHigh: !circuit.led || drivenWhile(circuit) === 'high',
});

export function frameAt(track: Track, position: number, afterglowMs: number): Frame {
  'worklet';
  const time = position * track.period;
  const moment = momentAt(track.timeline, time);
  return {
    ...moment,
    position,
    time: Math.min(time, track.span),
    afterglowMs,
    lamp: moment.isHigh === track.lampWhileHigh || afterglowMs > 0,
  };
}

/** The frame `ms` after another, on a clock that runs at `speed` times real time. */
export function nextFrame(track: Track, last: Frame, ms: number, speed: number): Frame {
  'worklet';
  const { timeline, period, span, halts, lampWhileHigh } = track;
  const free = last.position + (ms * speed) / 1000 / period;
  const reached = halts ? Math.max(Math.min(free, Math.floor(last.position) + AT_REST), last.position) : free;
  const { index, isHigh } = momentAt(timeline, reached * period);
  const cameOn = index - last.index > (isHigh === lampWhileHigh ? 0 : 1);
  const wrapped = timeline.opening.length > 0 ? 0 : reached % 1;
  return frameAt(
    track,
    halts || reached * period < span ? reached : wrapped,
    cameOn ? FLASH_MS : last.afterglowMs - ms,
  );
}

/** The same point of the cycle on another track, and in view. */
export function carriedTo(track: Track, { position }: Frame): Frame {
  'worklet';
  return frameAt(track, position * track.period > track.span ? position % 1 : position, 0);
}

/** A monostable starts at rest, after the last pulse in view. */
export const firstFrame = ({ trigger, stalls }: Scope, track: Track): Frame =>
  frameAt(
    track,
    trigger && !stalls ? Math.max(Math.floor(track.span / track.period - AT_REST), 0) + AT_REST : 0,
    0,
  );

/** A trigger starts the next pulse that is in view, unless one is under way. */
export function afterTrigger(track: Track, last: Frame): Frame {
  'worklet';
  const next = Math.floor(last.position) + 1;
  return last.isHigh
    ? last
    : frameAt(track, (next + AT_REST) * track.period <= track.span ? next : 0, FLASH_MS);
}

/** The time that the speed is chosen for: a period, a pulse, or the way to a stall. */
const playedTime = (scope: Scope): number =>
  scope.stalls ? scope.period : cycleTime(scope.circuit.topology, leadTimes(scope));

const powerOfTen = (exponent: number): number => fromDigits(1, exponent);

/** Real time where the eye can follow, or else slowed to last 1 to 10 s. */
export const naturalSpeed = (scope: Scope): number =>
  playedTime(scope) >= REAL_TIME_FROM_S ? 1 : powerOfTen(Math.floor(Math.log10(playedTime(scope))));

const isWatchable = (scope: Scope, speed: number): boolean => playedTime(scope) / speed >= SHORTEST_PLAYED_S;

/** A speed holds through edits, so that they change the blink, until that is a blur or seems to stand still. */
export const heldSpeed = (scope: Scope, speed: number): number =>
  isWatchable(scope, speed) && (speed >= 1 || playedTime(scope) / speed <= 2 * LONGEST_PLAYED_S)
    ? speed
    : naturalSpeed(scope);

/** Ten times faster, and from the fastest round to the slowest. */
export function nextSpeed(scope: Scope, speed: number): number {
  const faster = powerOfTen(Math.round(Math.log10(speed)) + 1);
  return isWatchable(scope, faster)
    ? faster
    : Math.min(powerOfTen(Math.ceil(Math.log10(playedTime(scope) / LONGEST_PLAYED_S))), 1);
}

export function isHalted({ halts }: Track, { position, afterglowMs }: Frame): boolean {
  'worklet';
  return halts && position >= Math.floor(position) + AT_REST && afterglowMs <= 0;
}
