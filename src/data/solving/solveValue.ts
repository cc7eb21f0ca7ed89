import { least } from 'd3-array';
import type { PartName, Parts } from '../../types/circuit';
import type { Chosen, Obstacle, Offer, Solution } from '../../types/solve';
import type { Target } from '../../types/target';
import { cycleOf, phasesOf } from '../timer/target';
import { otherAnswer } from '../timer/times';
import { solveAny } from './anyPart';
import { solvePart } from './onePart';
import { solvePair } from './pair';
import {
  avoidable,
  changesSomething,
  CLOSE_PCT,
  missPct,
  MOST_ROWS,
  type Problem,
  problemOf,
  WIDE_PCT,
} from './problem';
import { wiperChange } from './wiper';

function solveChosen(problem: Problem, target: Target, part: PartName): Chosen {
  const phases = phasesOf(target);
  if (phases && !problem.circuit.topology.ownPot) return solvePair(problem, phases);
  if (!phases) return solvePart(problem, part, cycleOf(target));
  const turned = (changes: Partial<Parts>): Partial<Parts> => wiperChange(problem, target, changes);
  return solvePart(
    {
      ...problem,
      cycle: (changes) => problem.cycle(turned(changes)),
      offer: (changes) => problem.offer(turned(changes)),
    },
    part,
    cycleOf(target),
  );
}

function obstacleFor(target: Target, best: Offer | undefined): Obstacle | undefined {
  if (best && missPct(target, best) <= WIDE_PCT) return undefined;
  const atEnd = best?.circuit.topology.ownPot && target.duty && best.circuit.wiper % 1 === 0;
  return { reason: atEnd ? 'beyondTravel' : 'outOfReach' };
}

/** Parts for one frequency, period or pulse. With no `part`, any may change. */
export function solveValue(problem: Problem, target: Target, part?: PartName): Solution {
  const cycle = phasesOf(target)?.high ?? cycleOf(target);
  const other = problemOf(problem, otherAnswer(problem.aim), problem.series);
  const otherExact = part && !other.blocked(cycle) ? solveChosen(other, target, part).exact : undefined;
  const blocked = problem.blocked(cycle);
  if (blocked) return { obstacle: blocked, otherExact, rows: [], standard: [] };

  const fitted = problem.fitted();
  const already = problem.empty.length === 0 && missPct(target, fitted) <= CLOSE_PCT ? fitted : undefined;
  if (!part) {
    const rows = solveAny(problem, target);
    return { already, rows, standard: [], obstacle: obstacleFor(target, already ?? rows[0]) };
  }

  const { exact, standard, obstacle } = solveChosen(problem, target, part);
  const closest = least(standard, (offer) => missPct(target, offer));
  const rows =
    closest && avoidable(closest).length === 0
      ? []
      : solveAny(problem, target)
          .filter((offer) => !obstacleFor(target, offer))
          .slice(0, exact ? 1 : MOST_ROWS);
  return {
    already,
    rows,
    otherExact,
    obstacle: obstacle ?? obstacleFor(target, exact),
    exact: exact && changesSomething(exact) ? exact : undefined,
    // If the fitted value is the nearest, every other is a step backwards.
    standard:
      closest && changesSomething(closest)
        ? standard.filter(changesSomething).slice(0, MOST_ROWS - rows.length)
        : [],
  };
}
