import type { PartName, Parts } from '../../types/circuit';
import type { Offer, Solution } from '../../types/solve';
import { MIN_USUAL_OHMS } from '../timer/parts';
import { neighbours } from '../values/series';
import { isNear, limitsOf, type Problem, speedObstacle, tidied } from './problem';
import { capacitorFor, remedyAmong } from './remedy';
import { crossing, resistanceGiving } from './roots';

function nearestValue(problem: Problem, part: PartName, wanted: number, others: Partial<Parts> = {}): number {
  const curve = (value: number): number => problem.cycle({ ...others, [part]: value });
  return part === 'c' ? crossing(curve, wanted, ...limitsOf(part)) : resistanceGiving(curve, wanted);
}

const exactly = (
  problem: Problem,
  part: PartName,
  value: number,
  wanted: number,
  others: Partial<Parts> = {},
): Partial<Parts> | undefined =>
  tidied({ [part]: value }, (rounded) => isNear(problem.cycle({ ...others, ...rounded }), wanted));

/** Another C for a resistor, and other resistors for C. */
function remedyFor(problem: Problem, part: PartName, wanted: number): Offer | undefined {
  const { topology } = problem.circuit;
  const resistors = (ohms: number): Partial<Parts> =>
    Object.fromEntries(topology.resistors.map((name) => [name, ohms]));
  const scaledC = (problem.circuit.c * wanted) / problem.cycle({});
  const trials =
    part === 'c'
      ? [10e3, wanted > 1 ? 1e6 : MIN_USUAL_OHMS].map(resistors)
      : [
          ...neighbours(scaledC, 'E6', ...limitsOf('c'))
            .slice(0, 1)
            .map((c) => ({ c })),
          { ...resistors(MIN_USUAL_OHMS), c: capacitorFor(wanted) },
        ];
  return remedyAmong(problem, trials, (trial) =>
    exactly(problem, part, nearestValue(problem, part, wanted, trial), wanted, trial),
  );
}

/** The value of one part that gives a period or pulse, and the standard value on each side of it. */
export function solvePart(problem: Problem, part: PartName, wanted: number): Solution {
  const blocked = problem.blocked(wanted);
  if (blocked) return { kind: 'unreachable', obstacle: blocked };

  const value = nearestValue(problem, part, wanted);
  const exact = exactly(problem, part, value, wanted);
  if (!exact) {
    const obstacle = speedObstacle(problem, problem.times({ [part]: value }), wanted);
    return { kind: 'unreachable', obstacle, remedy: remedyFor(problem, part, wanted) };
  }
  const series = part === 'c' ? 'E12' : part === 'pot' ? 'pots' : problem.series;
  const standard = neighbours(exact[part]!, series, ...limitsOf(part))
    .map((near) => ({ [part]: near }))
    .filter((changes) => problem.cycle(changes) < Infinity);
  return {
    kind: 'solved',
    exact: problem.offer(exact),
    standard: standard.map((near) => problem.offer(near)),
  };
}
