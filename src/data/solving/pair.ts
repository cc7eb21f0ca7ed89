import { cross, least, sort } from 'd3-array';
import type { Parts } from '../../types/circuit';
import type { Chosen, Obstacle } from '../../types/solve';
import type { Times } from '../../types/timer';
import { MAX_OHMS, MIN_OHMS, MIN_USUAL_OHMS } from '../parts/timingParts';
import { dutyPct } from '../timer/times';
import { neighbours } from '../values/series';
import { isNear, MARGINS, type Problem, tidied } from './problem';
import { crossing, resistanceGiving } from './roots';

const STANDARD_PAIRS = 3;
const CLEAR_OF_STALL = 1.001;

type Pair = Pick<Parts, 'r1' | 'r2'>;

/** R2 sets the low time for any R1, and along that line the high time rises with R1. */
function nearestPair(problem: Problem, wanted: Times): Pair {
  const r2For = (r1: number): number =>
    crossing((r2) => problem.times({ r1, r2 }).low, wanted.low, MIN_OHMS, MAX_OHMS);
  const highFor = (r1: number): number => problem.times({ r1, r2: r2For(r1) }).high;
  // Under some value, R1 fights the discharge so hard that the low time overruns with any R2. This curve stays
  // finite through the stall, and passes ½ there.
  const lowShare = (r1: number): number =>
    wanted.low / (wanted.low + problem.times({ r1, r2: MIN_OHMS }).low);
  const leastR1 = (): number => CLEAR_OF_STALL * crossing(lowShare, 0.5, MIN_OHMS, MIN_USUAL_OHMS);
  const r1 =
    highFor(MIN_USUAL_OHMS) < wanted.high
      ? crossing(highFor, wanted.high, MIN_USUAL_OHMS, MAX_OHMS)
      : crossing(highFor, wanted.high, Math.min(leastR1(), MIN_USUAL_OHMS), MIN_USUAL_OHMS);
  return { r1, r2: r2For(r1) };
}

const exactly = (
  problem: Problem,
  wanted: Times,
  pair = nearestPair(problem, wanted),
): Partial<Parts> | undefined =>
  tidied(pair, (rounded) => {
    const { high, low } = problem.times(rounded);
    return isNear(high, wanted.high) && isNear(low, wanted.low);
  });

/** The times nearest to a period, at any duty. */
function nearestInSpeed(problem: Problem, cycle: number): Times {
  const r2 = resistanceGiving((ohms) => problem.cycle({ r1: MIN_USUAL_OHMS, r2: ohms }), cycle);
  return problem.times({ r1: resistanceGiving((r1) => problem.cycle({ r1, r2 }), cycle), r2 });
}

const oddsOf = ({ high, low }: Times): number => high / low;

/** With the period met, the duty is at its limit where one of the `nearest` resistors is at its own. */
function dutyLimit(problem: Problem, nearest: Pair, wanted: Times, atAnyDuty: Times): number | undefined {
  const cycle = wanted.high + wanted.low;
  const held = (['r1', 'r2'] as const).map((free) => {
    const ohms = resistanceGiving((value) => problem.cycle({ ...nearest, [free]: value }), cycle);
    return problem.times({ ...nearest, [free]: ohms });
  });
  const limit = least(
    [atAnyDuty, ...held].filter(({ high, low }) => isNear(high + low, cycle)).map(oddsOf),
    (odds) => Math.abs(Math.log(odds / oddsOf(wanted))),
  )!;
  const inward = Math.sign(limit - oddsOf(wanted));
  return MARGINS.map((margin) => {
    const duty = dutyPct({ high: limit * margin ** inward, low: 1 });
    return (inward * Math.ceil(inward * 10 * duty)) / 10;
  }).find((duty) => exactly(problem, { high: (cycle * duty) / 100, low: cycle * (1 - duty / 100) }));
}

/** The duty is the obstacle where the period alone could be met. */
function obstacleOf(problem: Problem, nearest: Pair, wanted: Times): Obstacle {
  const cycle = wanted.high + wanted.low;
  const atAnyDuty = nearestInSpeed(problem, cycle);
  const reached = atAnyDuty.high + atAnyDuty.low;
  if (reached === Infinity) return { reason: 'stalls' };
  if (!isNear(reached, cycle)) return { reason: reached > cycle ? 'tooFast' : 'tooSlow' };
  return {
    reason: dutyPct(atAnyDuty) > dutyPct(wanted) ? 'dutyTooLow' : 'dutyTooHigh',
    duty: dutyLimit(problem, nearest, wanted, atAnyDuty),
  };
}

/** Both resistors for a high and a low time, and the standard pairs that come closest. */
export function solvePair(problem: Problem, wanted: Times): Chosen {
  const pair = nearestPair(problem, wanted);
  const exact = exactly(problem, wanted, pair);
  if (!exact) return { standard: [], obstacle: obstacleOf(problem, pair, wanted) };
  const around = (ohms: number): number[] => neighbours(ohms, problem.series, MIN_OHMS, MAX_OHMS, 2);
  const errorOf = (changes: Pair): number => {
    const { high, low } = problem.times(changes);
    return Math.max(Math.abs(high / wanted.high - 1), Math.abs(low / wanted.low - 1));
  };
  const pairs = cross(around(pair.r1), around(pair.r2), (r1, r2) => ({ r1, r2 }));
  const best = sort(pairs, errorOf).slice(0, STANDARD_PAIRS);
  return {
    exact: problem.offer(exact),
    standard: best.filter((near) => errorOf(near) < Infinity).map((near) => problem.offer(near)),
  };
}
