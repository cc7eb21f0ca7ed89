import { extent } from 'd3-array';
import type { ResistorName } from '../../types/circuit';
import type { Target } from '../../types/target';
import type { Times } from '../../types/timer';
import type { Range } from '../../types/tolerance';
import { NO_PARTS } from '../parts/timingParts';
import { cycleOf, phasesOf } from '../timer/target';
import type { Limits } from './bestOffers';
import type { Problem } from './problem';

/** The most that a chip's delays add to a phase. */
export const LAG_SECONDS = 3e-6;
/** Short of a stall, a real phase lasts between these multiples of the formula's, and the delays. */
const [LEAST_FACTOR, MOST_FACTOR] = [0.7, 3];

/** By the formula, the resistors that could meet a target, or its period at one of some duties, on a capacitor and pot. */
export function reachOf(
  { circuit, models }: Problem,
  target: Target,
  duties: readonly Range[],
): (c: number, pot: number) => Limits {
  const { oneShot } = circuit.topology;
  const cycle = cycleOf(target);
  const atDuties = (high: number, low: number): Times =>
    phasesOf(target) ?? { high: oneShot ? cycle : (cycle * high) / 100, low: cycle * (1 - low / 100) };
  const [leastDuty, mostDuty] = extent(duties.flatMap(({ min, max }) => [min, max])) as [number, number];
  const [least, most] = [atDuties(leastDuty, mostDuty), atDuties(mostDuty, leastDuty)];
  const perOhmFarad = (name: ResistorName): Times => models.formula.times({ ...NO_PARTS, c: 1, [name]: 1 });
  const phases = oneShot ? (['high'] as const) : (['high', 'low'] as const);

  function ohmFarads(own: Times, other: Times): [number, number] {
    const timed = phases.filter((phase) => own[phase] > 0);
    // A resistor that shares a phase with the other may be as small as it likes.
    const alone = timed.filter((phase) => other[phase] === 0);
    return [
      Math.max(0, ...alone.map((phase) => (least[phase] - LAG_SECONDS) / own[phase] / MOST_FACTOR)),
      Math.min(...timed.map((phase) => most[phase] / own[phase] / LEAST_FACTOR)),
    ];
  }

  const [r1, r2] = [perOhmFarad('r1'), perOhmFarad('r2')];
  const [[least1, most1], [least2, most2]] = [ohmFarads(r1, r2), ohmFarads(r2, r1)];
  return (c, pot) => ({ r1: [least1 / c - pot, most1 / c], r2: [least2 / c - pot, most2 / c] });
}
