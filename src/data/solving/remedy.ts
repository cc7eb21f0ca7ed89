import { least } from 'd3-array';
import type { Circuit, Parts } from '../../types/circuit';
import type { Offer, Solution } from '../../types/solve';
import type { Target } from '../../types/target';
import { worstMiss } from '../search/ranking';
import { MAX_FARADS, MIN_FARADS, withParts } from '../timer/parts';
import { cycleOf } from '../timer/target';
import { clamp } from '../values/clamp';
import { snap } from '../values/series';
import type { Problem } from './problem';

/** Resistors around this draw little current, and leakage hardly moves them. */
const COMFORTABLE_OHMS = 22e3;

/** A standard capacitor that gives about this period or pulse with a resistance. */
export const capacitorFor = (cycle: number, ohms = COMFORTABLE_OHMS): number =>
  snap(clamp(cycle / ohms, MIN_FARADS, MAX_FARADS), 'E6');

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

export const closestOffer = (offers: readonly Offer[], target: Target): Offer | undefined =>
  least(offers, ({ circuit, times }) => Math.abs(worstMiss(target, circuit.topology, times[0]!).pct));

const isClean = ({ warnings }: Offer): boolean => warnings.length === 0;

/** Solves for resistors. If every standard offer then warns, adds one on another C that does not. */
export function withCleanOffer(
  circuit: Circuit,
  target: Target,
  solve: (circuit: Circuit) => Solution,
): Solution {
  const solution = solve(circuit);
  if (solution.kind !== 'solved' || solution.standard.some(isClean)) return solution;
  const other = solve(withParts(circuit, { c: capacitorFor(cycleOf(target)) }));
  const clean = other.kind === 'solved' ? closestOffer(other.standard.filter(isClean), target) : undefined;
  return { ...solution, remedy: clean && { ...clean, changed: [...clean.changed, 'c'] } };
}
