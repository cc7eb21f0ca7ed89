import type { Circuit, PartName, Parts } from '../../types/circuit';
import type { InSeries, Obstacle, Offer } from '../../types/solve';
import type { Target } from '../../types/target';
import type { Answer, Times, Warning } from '../../types/timer';
import type { ResistorSeries } from '../../types/values';
import {
  MAX_FARADS,
  MAX_OHMS,
  MIN_FARADS,
  MIN_OHMS,
  PART_NAMES,
  potEnds,
  withParts,
} from '../parts/timingParts';
import { type Models, modelsOf } from '../search/boxes';
import { worstMiss } from '../search/ranking';
import { controlTooLow } from '../timer/levels';
import { cycleTime } from '../timer/times';
import { snap, twoInSeries } from '../values/series';
import { STANDING_WARNINGS, warningsOf } from '../warnings/warnings';

/** A target counts as met within this share of it. */
const MET = 5e-4;

export const limitsOf = (part: PartName): [min: number, max: number] =>
  part === 'c' ? [MIN_FARADS, MAX_FARADS] : [MIN_OHMS, MAX_OHMS];

/** Standard parts within CLOSE_PCT of a target count as meeting it. Within WIDE_PCT they are still offered. */
export const [CLOSE_PCT, WIDE_PCT] = [3, 5];
export const MOST_ROWS = 3;

/** Where solving starts. A usual value stands in for each `empty` part, and every row must give it a value. */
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
  /** The fitted C, as the answer aimed at takes it. */
  readonly builtC: number;
  readonly models: Models;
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
  const models = modelsOf(circuit, aim);
  const measured = aim === 'real' && circuit.measuredC !== undefined;
  const builtC = measured ? circuit.measuredC! : c;
  const times = (changes: Partial<Parts>): Times =>
    models.times({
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
      warnings: warningsOf(next, models.real),
    };
  }

  let fitted: Offer | undefined;
  return {
    circuit,
    empty,
    aim,
    series,
    measured,
    models,
    builtC,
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

export const missPct = (target: Target, { circuit, times }: Offer): number =>
  Math.abs(worstMiss(target, circuit.topology, times).pct);

/** The resistors that an offer changes to a value outside the series. */
export const seriesPairs = ({ circuit, changed }: Offer, series: ResistorSeries): InSeries[] =>
  circuit.topology.resistors.flatMap((part) => {
    const ohms = circuit[part];
    const pair =
      changed.includes(part) && ohms > 0 && snap(ohms, series) !== ohms && twoInSeries(ohms, series);
    return pair ? { part, pair } : [];
  });

/** The warnings that other timing parts might clear. */
export const avoidable = ({ warnings }: Offer): Warning[] =>
  warnings.filter(({ code }) => !STANDING_WARNINGS.includes(code));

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

/** Factors by which to step back from a limit, until a target can be met. The first allows for rounding. */
export const MARGINS: readonly number[] = [1.002, 1.03, 1.3];
