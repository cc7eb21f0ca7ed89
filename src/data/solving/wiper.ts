import type { Parts } from '../../types/circuit';
import type { Target } from '../../types/target';
import { cycleOf, phasesOf } from '../timer/target';
import { dutyPct } from '../timer/times';
import type { Problem } from './problem';
import { crossing } from './roots';

/** The wiper's setting, to a thousandth of its travel, at which a figure that rises along it comes nearest. */
function wiperFor(figure: (wiper: number) => number, wanted: number): number {
  // Root-finding works on ratios, and so cannot start at zero.
  const shifted = crossing((at) => figure(at - 1), wanted, 1, 2);
  return Math.round(1000 * (shifted - 1)) / 1000;
}

/** The wiper for a target. A series pot sets the period; a circuit's own pot sets the duty, if one is asked for. */
export function wiperChange(problem: Problem, target: Target, others: Partial<Parts> = {}): Partial<Parts> {
  if (!problem.circuit.topology.ownPot)
    return { wiper: wiperFor((wiper) => problem.cycle({ wiper }), cycleOf(target)) };
  const phases = phasesOf(target);
  return phases
    ? { ...others, wiper: wiperFor((wiper) => dutyPct(problem.times({ ...others, wiper })), dutyPct(phases)) }
    : others;
}
