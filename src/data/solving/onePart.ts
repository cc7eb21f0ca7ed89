import type { PartName, Parts } from '../../types/circuit';
import type { Chosen, Obstacle } from '../../types/solve';
import { neighbours } from '../values/series';
import { isNear, limitsOf, MARGINS, type Problem, tidied } from './problem';
import { crossing, resistanceGiving } from './roots';

function nearestValue(problem: Problem, part: PartName, wanted: number): number {
  const curve = (value: number): number => problem.cycle({ [part]: value });
  return part === 'c' ? crossing(curve, wanted, ...limitsOf(part)) : resistanceGiving(curve, wanted);
}

const exactly = (
  problem: Problem,
  part: PartName,
  wanted: number,
  value = nearestValue(problem, part, wanted),
): Partial<Parts> | undefined =>
  tidied({ [part]: value }, (rounded) => isNear(problem.cycle(rounded), wanted));

function obstacleOf(problem: Problem, part: PartName, nearest: number, wanted: number): Obstacle {
  if (nearest === Infinity) return { reason: 'stalls' };
  const tooFast = nearest > wanted;
  return {
    reason: tooFast ? 'tooFast' : 'tooSlow',
    cycle: MARGINS.map((margin) => (tooFast ? nearest * margin : nearest / margin)).find((cycle) =>
      exactly(problem, part, cycle),
    ),
  };
}

/** The value of one part that gives a period or pulse, and the standard value on each side of it. */
export function solvePart(problem: Problem, part: PartName, wanted: number): Chosen {
  const value = nearestValue(problem, part, wanted);
  const exact = exactly(problem, part, wanted, value);
  if (!exact)
    return { standard: [], obstacle: obstacleOf(problem, part, problem.cycle({ [part]: value }), wanted) };
  const series = part === 'c' ? 'E12' : part === 'pot' ? 'pots' : problem.series;
  const standard = neighbours(exact[part]!, series, ...limitsOf(part))
    .map((near) => ({ [part]: near }))
    .filter((changes) => problem.cycle(changes) < Infinity);
  return {
    exact: problem.offer(exact),
    standard: standard.map((near) => problem.offer(near)),
  };
}
