import type { Circuit, PartName, Parts } from '../../types/circuit';
import type { Obstacle, Offer } from '../../types/solve';
import type { Answer, Times } from '../../types/timer';
import type { ResistorSeries } from '../../types/values';
import { formulaModel } from '../timer/formula';
import { controlTooLow } from '../timer/levels';
import { MAX_FARADS, MAX_OHMS, MIN_FARADS, MIN_OHMS, PART_NAMES, potEnds, withParts } from '../timer/parts';
import { realModel } from '../timer/realParts';
import { cycleTime } from '../timer/times';
import { STANDING_WARNINGS, warningsOf } from '../timer/warnings';

/** A target counts as met within this share of it. */
const MET = 5e-4;

export const limitsOf = (part: PartName): [min: number, max: number] =>
  part === 'c' ? [MIN_FARADS, MAX_FARADS] : [MIN_OHMS, MAX_OHMS];

/** Standard parts this near a target are as good as exact. */
export const CLOSE_PCT = 3;
export const MOST_ROWS = 5;

/** Where solving starts. A usual value stands in for each `empty` part, and every row must find it. */
export interface Start {
  readonly circuit: Circuit;
  readonly empty: readonly PartName[];
}

/** A circuit to change, with the answer to aim at. A `c` among the changes is a new capacitor, at its marked value. */
export interface Problem extends Start {
  readonly aim: Answer;
  readonly series: ResistorSeries;
  /** The answer aimed at uses a measured C. */
  readonly measured: boolean;
  /** Why no target can be met, or none as short as `cycle`. */
  readonly blocked: (cycle: number) => Obstacle | undefined;
  readonly times: (changes: Partial<Parts>) => Times;
  readonly cycle: (changes: Partial<Parts>) => number;
  readonly offer: (changes: Partial<Parts>) => Offer;
  /** The parts as they stand, worked out once. */
  readonly fitted: () => Offer;
}

export function problemOf({ circuit, empty }: Start, aim: Answer, series: ResistorSeries): Problem {
  const { topology, r1, r2, c, pot, wiper, potOn, trigger = 0 } = circuit;
  const real = realModel(circuit);
  const model = aim === 'real' ? real : formulaModel(circuit);
  const measured = aim === 'real' && circuit.measuredC !== undefined;
  const builtC = measured ? circuit.measuredC! : c;
  const times = (changes: Partial<Parts>): Times =>
    model.times({
      r1: changes.r1 ?? r1,
      r2: changes.r2 ?? r2,
      c: changes.c ?? builtC,
      pot: changes.pot ?? pot,
      wiper: changes.wiper ?? wiper,
      potOn: changes.potOn ?? potOn,
    });

  function offer(changes: Partial<Parts>): Offer {
    const replacesMeasured = measured && changes.c !== undefined;
    const next = withParts(replacesMeasured ? { ...circuit, measuredC: undefined } : circuit, changes);
    const differs = (part: PartName): boolean =>
      next[part] !== circuit[part] ||
      empty.includes(part) ||
      (part === 'c' && replacesMeasured) ||
      (part === 'pot' && next.pot > 0 && next.potOn !== potOn);
    return {
      circuit: next,
      changed: [...PART_NAMES.filter(differs), ...(next.wiper === wiper ? [] : (['wiper'] as const))],
      times: times(changes),
      ends: potEnds(next).map((end) => times({ ...changes, wiper: end.wiper })),
      warnings: warningsOf(next, real).filter(({ code }) => !STANDING_WARNINGS.includes(code)),
    };
  }

  let fitted: Offer | undefined;
  return {
    circuit,
    empty,
    aim,
    series,
    measured,
    times,
    offer,
    fitted: () => (fitted ??= offer({})),
    cycle: (changes) => cycleTime(topology, times(changes)),
    blocked(cycle) {
      if (aim !== 'real') return undefined;
      if (controlTooLow(circuit)) return { reason: 'control' };
      return topology.triggerHolds && trigger >= cycle ? { reason: 'trigger' } : undefined;
    },
  };
}

export const changesSomething = ({ changed }: Offer): boolean => changed.length > 0;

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

/** How far inside a limit to try, as factors, until a target there can be met. The first outlasts rounding. */
export const MARGINS: readonly number[] = [1.002, 1.03, 1.3];
