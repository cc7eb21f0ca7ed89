import type { Parts } from '../../types/circuit';
import type { Target } from '../../types/target';
import { MAX_OHMS, MIN_USUAL_OHMS } from '../timer/parts';
import { cycleOf } from '../timer/target';
import { clamp } from '../values/clamp';
import { POTS, snap } from '../values/series';
import { limitsOf, type Problem } from './problem';
import { crossing } from './roots';
import { wiperChange } from './wiper';

/** A fixed resistor's share of the whole may move this far, and the range still counts as kept. */
const KEPT_SHARE = 0.04;

const sharesOf = ({ r1, r2, pot }: Pick<Parts, 'r1' | 'r2' | 'pot'>): number[] =>
  [r1, r2].map((ohms) => ohms / (r1 + r2 + pot));

export const keepsRange = (old: Parts, next: Pick<Parts, 'r1' | 'r2' | 'pot'>): boolean =>
  sharesOf(next).every((share, index) => Math.abs(share - sharesOf(old)[index]!) < KEPT_SHARE);

/** For a circuit with its own pot: C alone, and each pot with the resistors in proportion, so that the range stays. */
export function scaledChanges(problem: Problem, target: Target): Partial<Parts>[] {
  const { circuit, series } = problem;

  const scaled = POTS.map((pot) => {
    const inStep = (ohms: number): number =>
      ohms && snap(clamp((ohms * pot) / circuit.pot, MIN_USUAL_OHMS, MAX_OHMS), series);
    return { pot, r1: inStep(circuit.r1), r2: inStep(circuit.r2) };
  }).filter((parts) => parts.pot !== circuit.pot && keepsRange(circuit, parts));
  const turned = wiperChange(problem, target);
  return [{}, ...scaled].map((resistors) => {
    const farads = crossing(
      (c) => problem.cycle({ ...turned, ...resistors, c }),
      cycleOf(target),
      ...limitsOf('c'),
    );
    return wiperChange(problem, target, { ...resistors, c: snap(farads, 'E12') });
  });
}
