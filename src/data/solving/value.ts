import { least } from 'd3-array';
import type { PartName, Parts } from '../../types/circuit';
import type { Chosen, Obstacle, Offer, Solution } from '../../types/solve';
import type { Target } from '../../types/target';
import type { Warning } from '../../types/timer';
import { cycleOf, phasesOf } from '../timer/target';
import { STANDING_WARNINGS, warningsOf } from '../timer/warnings';
import { missPct, solveAny } from './anyPart';
import { solvePart } from './onePart';
import { solvePair } from './pair';
import { changesSomething, CLOSE_PCT, MOST_ROWS, type Problem } from './problem';
import { WIDE_PCT } from './searched';
import { wiperChange } from './wiper';

export const standingWarnings = ({ circuit }: Problem): Warning[] =>
  warningsOf(circuit).filter(({ code }) => STANDING_WARNINGS.includes(code));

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
  const standing = standingWarnings(problem);
  const blocked = problem.blocked(phasesOf(target)?.high ?? cycleOf(target));
  if (blocked) return { standing, obstacle: blocked, rows: [], standard: [] };

  const fitted = problem.fitted();
  const already = problem.empty.length === 0 && missPct(target, fitted) <= CLOSE_PCT ? fitted : undefined;
  if (!part) {
    const rows = solveAny(problem, target);
    const obstacle = obstacleFor(target, already ?? rows[0]);
    return {
      standing,
      already,
      rows: obstacle?.reason === 'beyondTravel' ? [] : rows,
      standard: [],
      obstacle,
    };
  }

  const { exact, standard, obstacle } = solveChosen(problem, target, part);
  const closest = least(standard, (offer) => missPct(target, offer));
  const rows =
    closest?.warnings.length === 0
      ? []
      : solveAny(problem, target)
          .filter((offer) => !obstacleFor(target, offer))
          .slice(0, exact ? 2 : MOST_ROWS);
  return {
    standing,
    already,
    rows,
    obstacle: obstacle ?? obstacleFor(target, exact),
    exact: exact && changesSomething(exact) ? exact : undefined,
    standard: standard.filter(changesSomething).slice(0, MOST_ROWS - 1 - rows.length),
  };
}
