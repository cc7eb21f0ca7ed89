import type { Parts } from '../../types/circuit';
import type { Offer } from '../../types/solve';
import { MAX_FARADS, MIN_FARADS } from '../timer/parts';
import { snap } from '../values/series';
import type { Problem } from './problem';

/** Resistors around this draw little current, and leakage hardly moves them. */
const COMFORTABLE_OHMS = 22e3;

/** A standard capacitor that gives about this period or pulse with comfortable resistors. */
export const capacitorFor = (cycle: number): number =>
  Math.min(Math.max(snap(cycle / COMFORTABLE_OHMS, 'E6'), MIN_FARADS), MAX_FARADS);

/** The first of some other changes with which `solve` succeeds, as one offer. */
export function remedyAmong(
  problem: Problem,
  trials: readonly Partial<Parts>[],
  solve: (trial: Partial<Parts>) => Partial<Parts> | undefined,
): Offer | undefined {
  for (const trial of trials) {
    const solved = solve(trial);
    if (solved) return problem.offer({ ...trial, ...solved });
  }
  return undefined;
}
