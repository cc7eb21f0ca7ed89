import type { Circuit, PartName, Parts } from '../../types/circuit';
import type { Obstacle, Offer } from '../../types/solve';
import type { Answer, Times } from '../../types/timer';
import type { ResistorSeries } from '../../types/values';
import { formulaModel } from '../timer/formula';
import { controlTooLow } from '../timer/levels';
import { MAX_FARADS, MAX_OHMS, MIN_FARADS, MIN_OHMS, PART_NAMES, potEnds, withParts } from '../timer/parts';
import { realModel } from '../timer/realParts';
import { cycleTime } from '../timer/times';
import { warningsOf } from '../timer/warnings';

/** A target counts as met within this share of it. */
const MET = 5e-4;

export const limitsOf = (part: PartName): [min: number, max: number] =>
  part === 'c' ? [MIN_FARADS, MAX_FARADS] : [MIN_OHMS, MAX_OHMS];

/** A circuit to change, with the answer to aim at. */
export interface Problem {
  readonly circuit: Circuit;
  readonly series: ResistorSeries;
  /** Why no target can be met, or none as short as `cycle`. */
  readonly blocked: (cycle: number) => Obstacle | undefined;
  readonly times: (changes: Partial<Parts>) => Times;
  readonly cycle: (changes: Partial<Parts>) => number;
  readonly offer: (changes: Partial<Parts>, acrossPot?: boolean) => Offer;
}

export function problemOf(circuit: Circuit, aim: Answer, series: ResistorSeries): Problem {
  const { topology, r1, r2, c, pot, wiper, potOn, trigger = 0 } = circuit;
  const real = realModel(circuit);
  const model = aim === 'real' ? real : formulaModel(circuit);
  const builtC = (aim === 'real' && circuit.measuredC) || c;

  const times = (changes: Partial<Parts>): Times =>
    model.times({
      r1: changes.r1 ?? r1,
      r2: changes.r2 ?? r2,
      c: (changes.c ?? c) === c ? builtC : changes.c!,
      pot: changes.pot ?? pot,
      wiper: changes.wiper ?? wiper,
      potOn: changes.potOn ?? potOn,
    });

  return {
    circuit,
    series,
    times,
    cycle: (changes) => cycleTime(topology, times(changes)),
    blocked(cycle) {
      if (aim !== 'real') return undefined;
      if (controlTooLow(circuit)) return { reason: 'control' };
      return topology.triggerHolds && trigger >= cycle ? { reason: 'trigger' } : undefined;
    },
    offer(changes, acrossPot) {
      const changed = withParts(circuit, changes);
      return {
        circuit: changed,
        changed: PART_NAMES.filter((part) => part in changes),
        times: (acrossPot ? potEnds(changed) : [changed]).map(times),
        warnings: warningsOf(changed, real),
      };
    },
  };
}

/** The fewest digits, from four up, at which the values still meet the target. */
export function tidied(
  values: Partial<Record<PartName, number>>,
  meets: (rounded: Partial<Parts>) => boolean,
): Partial<Parts> | undefined {
  const to = (digits: number): Partial<Parts> =>
    Object.fromEntries(
      Object.entries(values).map(([part, value]) => [part, Number(value.toPrecision(digits))]),
    );
  return [4, 5, 6, 8].map(to).find(meets);
}

export const isNear = (actual: number, wanted: number): boolean => Math.abs(actual / wanted - 1) < MET;

/** Why the nearest that some parts can come is not near enough. */
export function speedObstacle({ circuit }: Problem, nearest: Times, wanted: number): Obstacle {
  const cycle = cycleTime(circuit.topology, nearest);
  return cycle === Infinity
    ? { reason: 'stalls' }
    : { reason: cycle > wanted ? 'tooFast' : 'tooSlow', nearest };
}
