import type { Frame, Pace, Scope, Track } from '../../types/scope';
import { drivenWhile } from '../parts/load';
import { momentAt } from '../timer/timeline';
import { cycleTime } from '../timer/times';
import { fromDigits } from '../values/units';
import { leadTimes } from './scope';

/** The least time for which a phase is lit. A whole cycle shorter than this is a blur. */
const FLASH_MS = 50;
/** A screen's light goes as this power of a colour's value. */
const GAMMA = 2.2;
/** Where in its period a track halts. */
export const AT_REST = 1 - 1e-9;
const [REAL_TIME_FROM_S, SHORTEST_PLAYED_S, LONGEST_PLAYED_S] = [1 / 3, 0.1, 100];

export function trackOf(scope: Scope, span: number, speed: number): Track {
  const { circuit, lead, period, stalls = false } = scope;
  const halts = circuit.topology.oneShot || stalls;
  const lampWhile = drivenWhile(circuit);
  const blurs = !halts && (1000 * period) / speed < FLASH_MS;
  return {
    timeline: lead,
    period,
    span: stalls ? Math.min(span, period) : span,
    halts,
    lampWhileHigh: lampWhile === 'high',
    speed,
    blur: blurs ? (leadTimes(scope)[lampWhile] / period) ** (1 / GAMMA) : undefined,
  };
}

function lit(track: Track, isHigh: boolean, holdMs: number): Pick<Frame, 'isHigh' | 'holdMs' | 'lamp'> {
  'worklet';
  return { isHigh, holdMs, lamp: isHigh === track.lampWhileHigh ? 1 : 0 };
}

export function frameAt(track: Track, position: number, holdMs = 0): Frame {
  'worklet';
  const time = position * track.period;
  const { index, isHigh, output, capacitor } = momentAt(track.timeline, time);
  return {
    index,
    output,
    capacitor,
    position,
    time: Math.min(time, track.span),
    ...lit(track, isHigh, holdMs),
  };
}

export function firstFrame(track: Track): Frame {
  'worklet';
  return frameAt(track, 0, track.halts ? FLASH_MS : 0);
}

/** The frame `ms` of real time after another. Every phase that was passed is lit, however brief. */
export function nextFrame(track: Track, last: Frame, ms: number): Frame {
  'worklet';
  const { timeline, period, span, halts, speed, blur } = track;
  if (blur !== undefined) return { ...last, isHigh: undefined, lamp: blur };
  const free = last.position + (ms * speed) / 1000 / period;
  const reached = halts ? Math.max(Math.min(free, Math.floor(last.position) + AT_REST), last.position) : free;
  const ahead = frameAt(track, reached);
  const next =
    halts || reached * period < span ? ahead : frameAt(track, timeline.opening.length > 0 ? 0 : reached % 1);
  if (last.holdMs > ms) return { ...next, ...lit(track, last.isHigh!, last.holdMs - ms) };
  if (ahead.index === last.index && next.isHigh === last.isHigh) return next;
  // Both phases must have their turn within the quickest cycle.
  return { ...next, ...lit(track, !last.isHigh, Math.min(FLASH_MS, (1000 * period) / speed / 3)) };
}

/** The same point of the cycle on another track, and in view. */
export function carriedTo(track: Track, { position }: Frame): Frame {
  'worklet';
  return frameAt(track, position * track.period > track.span ? position % 1 : position);
}

export function isHalted({ halts }: Track, { position, holdMs }: Frame): boolean {
  'worklet';
  return halts && position >= Math.floor(position) + AT_REST && holdMs <= 0;
}

/** A trigger starts the next pulse that is in view, unless one is under way. */
export function afterTrigger(track: Track, last: Frame): Frame {
  'worklet';
  if (last.isHigh && !isHalted(track, last)) return last;
  const next = Math.floor(last.position) + 1;
  return frameAt(track, (next + AT_REST) * track.period <= track.span ? next : 0, FLASH_MS);
}

/** The time that the speed is chosen for: a period, a pulse, or the way to a stall. */
const playedTime = (scope: Scope): number =>
  scope.stalls ? scope.period : cycleTime(scope.circuit.topology, leadTimes(scope));

const powerOfTen = (exponent: number): number => fromDigits(1, exponent);

const isWatchable = (scope: Scope, speed: number): boolean => playedTime(scope) / speed >= SHORTEST_PLAYED_S;

/**
 * Real time where the eye can follow, or else slowed to last 1 to 10 s. A slowed or picked speed holds through
 * edits, so that they change the blink, until that is a blur or seems to stand still. Picked real time always holds.
 */
export function paceFor(scope: Scope, before?: Pace): Pace {
  const time = playedTime(scope);
  const isSlow = time >= REAL_TIME_FROM_S;
  const holds = ({ speed, picked }: Pace): boolean =>
    (picked && speed === 1) ||
    ((picked || !isSlow) &&
      isWatchable(scope, speed) &&
      (speed >= 1 || time / speed <= 2 * LONGEST_PLAYED_S));
  if (before && holds(before)) return before;
  return { speed: isSlow ? 1 : powerOfTen(Math.floor(Math.log10(time))), picked: false };
}

/** Ten times faster, always by way of real time, and from the fastest round to the slowest. */
export function nextSpeed(scope: Scope, speed: number): number {
  const faster = powerOfTen(Math.round(Math.log10(speed)) + 1);
  if (isWatchable(scope, faster)) return faster;
  return speed < 1 ? 1 : Math.min(powerOfTen(Math.ceil(Math.log10(playedTime(scope) / LONGEST_PLAYED_S))), 1);
}
