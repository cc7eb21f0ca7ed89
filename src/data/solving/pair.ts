import { cross, sort } from 'd3-array';
import type { Parts } from '../../types/circuit';
import type { Obstacle, Solution } from '../../types/solve';
import type { Times } from '../../types/timer';
import { MAX_OHMS, MIN_OHMS, MIN_USUAL_OHMS } from '../timer/parts';
import { dutyPct } from '../timer/times';
import { neighbours } from '../values/series';
import { isNear, type Problem, speedObstacle, tidied } from './problem';
import { capacitorFor, remedyAmong } from './remedy';
import { crossing, resistanceGiving } from './roots';

const STANDARD_PAIRS = 3;
const CLEAR_OF_STALL = 1.001;

type Pair = Pick<Parts, 'r1' | 'r2'>;

/** R2 sets the low time for any R1, and along that line the high time rises with R1. */
function nearestPair(problem: Problem, wanted: Times, others: Partial<Parts> = {}): Pair {
  const { c } = others;
  const r2For = (r1: number): number =>
    crossing((r2) => problem.times({ r1, r2, c }).low, wanted.low, MIN_OHMS, MAX_OHMS);
  const highFor = (r1: number): number => problem.times({ r1, r2: r2For(r1), c }).high;
  // Under some value, R1 fights the discharge so hard that the low time overruns with any R2. This curve stays
  // finite through the stall, and passes ½ there.
  const lowShare = (r1: number): number =>
    wanted.low / (wanted.low + problem.times({ r1, r2: MIN_OHMS, c }).low);
  const leastR1 = (): number => CLEAR_OF_STALL * crossing(lowShare, 0.5, MIN_OHMS, MIN_USUAL_OHMS);
  const r1 =
    highFor(MIN_USUAL_OHMS) < wanted.high
      ? crossing(highFor, wanted.high, MIN_USUAL_OHMS, MAX_OHMS)
      : crossing(highFor, wanted.high, Math.min(leastR1(), MIN_USUAL_OHMS), MIN_USUAL_OHMS);
  return { r1, r2: r2For(r1) };
}

const exactly = (
  problem: Problem,
  pair: Pair,
  wanted: Times,
  others: Partial<Parts> = {},
): Partial<Parts> | undefined =>
  tidied(pair, (rounded) => {
    const { high, low } = problem.times({ ...others, ...rounded });
    return isNear(high, wanted.high) && isNear(low, wanted.low);
  });

/** The times nearest to a period, at any duty. */
function nearestInSpeed(problem: Problem, cycle: number): Times {
  const r2 = resistanceGiving((ohms) => problem.cycle({ r1: MIN_USUAL_OHMS, r2: ohms }), cycle);
  return problem.times({ r1: resistanceGiving((r1) => problem.cycle({ r1, r2 }), cycle), r2 });
}

/** The duty is the obstacle where the period alone could be met. */
function obstacleOf(problem: Problem, nearest: Times, wanted: Times): Obstacle {
  const cycle = wanted.high + wanted.low;
  const atAnyDuty = nearestInSpeed(problem, cycle);
  if (!isNear(atAnyDuty.high + atAnyDuty.low, cycle)) return speedObstacle(problem, atAnyDuty, cycle);
  return { reason: dutyPct(nearest) > dutyPct(wanted) ? 'dutyTooLow' : 'dutyTooHigh', nearest };
}

/** Both resistors for a high and a low time, and the standard pairs that come closest. */
export function solvePair(problem: Problem, wanted: Times): Solution {
  const blocked = problem.blocked(wanted.high);
  if (blocked) return { kind: 'unreachable', obstacle: blocked };

  const pair = nearestPair(problem, wanted);
  const exact = exactly(problem, pair, wanted);
  if (!exact) {
    // A pot must not take up the whole of either phase by itself.
    const c = Math.min(
      capacitorFor(wanted.high + wanted.low),
      capacitorFor(Math.min(wanted.high, wanted.low), 1.5 * problem.circuit.pot),
    );
    const remedy = remedyAmong(problem, [{ c }], (trial) =>
      exactly(problem, nearestPair(problem, wanted, trial), wanted, trial),
    );
    return { kind: 'unreachable', obstacle: obstacleOf(problem, problem.times(pair), wanted), remedy };
  }

  const around = (ohms: number): number[] => neighbours(ohms, problem.series, MIN_OHMS, MAX_OHMS, 2);
  const errorOf = (changes: Pair): number => {
    const { high, low } = problem.times(changes);
    return Math.max(Math.abs(high / wanted.high - 1), Math.abs(low / wanted.low - 1));
  };
  const pairs = cross(around(pair.r1), around(pair.r2), (r1, r2) => ({ r1, r2 }));
  const best = sort(pairs, errorOf).slice(0, STANDARD_PAIRS);
  return {
    kind: 'solved',
    exact: problem.offer(exact),
    standard: best.filter((near) => errorOf(near) < Infinity).map((near) => problem.offer(near)),
  };
}
