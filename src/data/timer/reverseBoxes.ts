import type { ReverseQuery, Target } from '../../types/reverse';
import type { Mode, Parts, Setup, Times, TimingModel } from '../../types/timer';
import { standardValues } from '../values/series';
import { formulaModel } from './formula';
import { realModel } from './realParts';
import { leastError } from './reverseRanking';
import { MIN_USUAL_OHMS } from './warnings';

const MAX_OHMS = 10e6;

/** Every resistor pair of one circuit, with the model that the search aims at. */
interface Space {
  readonly setup: Setup;
  readonly target: Target;
  readonly formula: TimingModel;
  readonly real: TimingModel;
  readonly times: TimingModel['times'];
  readonly r1: readonly number[];
  readonly r2: readonly number[];
}

/** One capacitor, with a range of positions in each resistor list. */
export interface Box {
  readonly space: Space;
  readonly c: number;
  readonly first1: number;
  readonly last1: number;
  readonly first2: number;
  readonly last2: number;
  /** The shortest high time with the longest low time of any circuit inside, and the reverse. */
  readonly leastDuty: Times;
  readonly mostDuty: Times;
  /** No circuit inside has less error. For a single circuit, this is its error. */
  readonly bound: number;
  /** Kept, so that a later pass over the same boxes costs almost nothing. */
  halves?: readonly Box[];
}

export const isSingle = (box: Box): boolean => box.first1 === box.last1 && box.first2 === box.last2;
export const smallestParts = ({ space, c, first1, first2 }: Box): Parts => ({
  r1: space.r1[first1]!,
  r2: space.r2[first2]!,
  c,
});
export const largestParts = ({ space, c, last1, last2 }: Box): Parts => ({
  r1: space.r1[last1]!,
  r2: space.r2[last2]!,
  c,
});

/**
 * Charging is fastest with both resistors small. Discharging is fastest with R2 small but R1 large, since R1
 * works against the discharge transistor. A slow phase also overshoots least, which shortens the phase after it.
 * So fast charging with slow discharging gives the least duty, and the reverse the most.
 */
function boxOf(
  space: Space,
  c: number,
  first1: number,
  last1: number,
  first2: number,
  last2: number,
  knownLeast?: Times,
  knownMost?: Times,
): Box {
  const { r1, r2, times, target } = space;
  const leastDuty =
    knownLeast ?? times({ r1: r1[first1]!, r2: r2[first2]!, c }, { r1: r1[first1]!, r2: r2[last2]!, c });
  const mostDuty =
    first1 === last1 && first2 === last2
      ? leastDuty
      : (knownMost ?? times({ r1: r1[last1]!, r2: r2[last2]!, c }, { r1: r1[last1]!, r2: r2[first2]!, c }));
  const bound = leastError(target, leastDuty, mostDuty);
  return { space, c, first1, last1, first2, last2, leastDuty, mostDuty, bound, halves: undefined };
}

/** Whether R1's range moves the timing more than R2's. An astable's R1 hardly counts beside a large R2. */
function widestInR1({ space: { setup, r1, r2 }, first1, last1, first2, last2 }: Box): boolean {
  if (first2 === last2) return true;
  const inSeries = setup.mode === 'astable' ? r2[first2]! : 0;
  return (r1[last1]! + inSeries) / (r1[first1]! + inSeries) > r2[last2]! / r2[first2]!;
}

/** A cut across R1 leaves each half with one of the whole box's extremes. */
export function halvesOf(box: Box): readonly Box[] {
  const { space, c, first1, last1, first2, last2 } = box;
  const middle1 = (first1 + last1) >> 1;
  const middle2 = (first2 + last2) >> 1;
  return (box.halves ??= widestInR1(box)
    ? [
        boxOf(space, c, first1, middle1, first2, last2, box.leastDuty),
        boxOf(space, c, middle1 + 1, last1, first2, last2, undefined, box.mostDuty),
      ]
    : [boxOf(space, c, first1, last1, first2, middle2), boxOf(space, c, first1, last1, middle2 + 1, last2)]);
}

export function rootBoxes(query: ReverseQuery, mode: Mode): Box[] {
  const setup = { ...query.setup, mode };
  const models = { formula: formulaModel(setup), real: realModel(setup) };
  const r1 = standardValues(query.series, MIN_USUAL_OHMS, MAX_OHMS);
  const r2 = mode === 'mono' ? [0] : r1;
  const space = { ...models, setup, target: query.target, times: models[query.aim].times, r1, r2 };
  return [...new Set(query.capacitors)].map((c) => boxOf(space, c, 0, r1.length - 1, 0, r2.length - 1));
}
