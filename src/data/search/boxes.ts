import type { Circuit, Parts, Setup, Topology } from '../../types/circuit';
import type { Capacitor, ReverseQuery, ReverseRow } from '../../types/reverse';
import type { Times, TimingModel } from '../../types/timer';
import { formulaModel } from '../timer/formula';
import { MAX_OHMS, MIN_USUAL_OHMS, NO_PARTS } from '../timer/parts';
import { realModel } from '../timer/realParts';
import { standardValues } from '../values/series';
import { errorBound } from './ranking';

/** Every resistor pair of one circuit, with the model that the search aims at. */
interface Space {
  readonly setup: Setup;
  readonly parts: (r1: number, r2: number, c: number) => Parts;
  readonly onMeasuredC: boolean;
  readonly formula: TimingModel;
  readonly real: TimingModel;
  readonly times: TimingModel['times'];
  readonly leastError: ReturnType<typeof errorBound>;
  readonly r1: readonly number[];
  readonly r2: readonly number[];
  /** 1 where R2 is in the charging path, or else 0. */
  readonly r2Charges: number;
}

/** One capacitor, with a range of positions in each resistor list. */
export interface Box {
  readonly space: Space;
  readonly capacitor: Capacitor;
  readonly first1: number;
  readonly last1: number;
  readonly first2: number;
  readonly last2: number;
  /** The shortest high time with the longest low time of any circuit inside, and the reverse. */
  readonly leastDuty: Times;
  readonly mostDuty: Times;
  /** No circuit inside has less error. For a single circuit, this is its error. */
  readonly bound: number;
  /** These are kept, so that a later pass over the same boxes costs almost nothing. */
  halves?: readonly Box[];
  allWarn?: boolean;
  /** Its smallest circuit is known to raise no leakage warning that counts. */
  tight?: boolean;
  /** Its largest circuit is known not to be too fast. */
  slowEnough?: boolean;
  row?: ReverseRow;
}

export const isSingle = (box: Box): boolean => box.first1 === box.last1 && box.first2 === box.last2;

export function smallestCircuit({ space, capacitor, first1, first2 }: Box): Circuit {
  const { c, dielectric, measuredC } = capacitor;
  const { r1, r2, pot, wiper, potOn } = space.parts(space.r1[first1]!, space.r2[first2]!, c);
  // Spreading takes a third of a whole search without a JIT.
  const { topology, chip, half, vcc, vctl, trigger, load, loadTo, led, coil } = space.setup;
  return {
    topology,
    chip,
    half,
    vcc,
    vctl,
    trigger,
    load,
    loadTo,
    led,
    coil,
    r1,
    r2,
    c,
    pot,
    wiper,
    potOn,
    dielectric,
    measuredC,
  } satisfies Record<Exclude<keyof Circuit, 'cTolPct'>, unknown>;
}

export const largestParts = ({ space, capacitor, last1, last2 }: Box): Parts =>
  space.parts(space.r1[last1]!, space.r2[last2]!, capacitor.c);

/**
 * Charging is fastest with both resistors small. Discharging is fastest with R2 small but R1 large, since R1
 * works against the discharge transistor. A slow phase also overshoots least, which shortens the phase after it.
 * So fast charging with slow discharging gives the least duty, and the reverse the most.
 */
function boxOf(
  space: Space,
  capacitor: Capacitor,
  first1: number,
  last1: number,
  first2: number,
  last2: number,
  knownLeast?: Times,
  knownMost?: Times,
): Box {
  const { r1, r2, times, parts: partsOf, onMeasuredC } = space;
  const c = (onMeasuredC && capacitor.measuredC) || capacitor.c;
  const oneR2 = first2 === last2;
  const leastDuty =
    knownLeast ??
    times(partsOf(r1[first1]!, r2[first2]!, c), oneR2 ? undefined : partsOf(r1[first1]!, r2[last2]!, c));
  const mostDuty =
    first1 === last1 && oneR2
      ? leastDuty
      : (knownMost ??
        times(partsOf(r1[last1]!, r2[last2]!, c), oneR2 ? undefined : partsOf(r1[last1]!, r2[first2]!, c)));
  const bound = space.leastError(leastDuty, mostDuty);
  return { space, capacitor, first1, last1, first2, last2, leastDuty, mostDuty, bound };
}

/** How much R2's range weighs against R1's. It counts for more where it is in both paths, and costs more to cut. */
const R2_WEIGHTS = [0.6, 2];

/** Whether R1's range is the one to cut. R1 hardly counts in series with a large R2. */
function widestInR1({ space: { r1, r2, r2Charges }, first1, last1, first2, last2 }: Box): boolean {
  if (first2 === last2) return true;
  const inSeries = r2Charges * r2[first2]!;
  return (
    (r1[last1]! + inSeries) / (r1[first1]! + inSeries) > (r2[last2]! / r2[first2]!) ** R2_WEIGHTS[r2Charges]!
  );
}

/** A cut across R1 leaves each half with one of the whole box's extremes. */
export function halvesOf(box: Box): readonly Box[] {
  const { space, capacitor, first1, last1, first2, last2 } = box;

  const middle1 = (first1 + last1) >> 1;
  const middle2 = (first2 + last2) >> 1;
  return (box.halves ??= widestInR1(box)
    ? [
        boxOf(space, capacitor, first1, middle1, first2, last2, box.leastDuty),
        boxOf(space, capacitor, middle1 + 1, last1, first2, last2, undefined, box.mostDuty),
      ]
    : [
        boxOf(space, capacitor, first1, last1, first2, middle2),
        boxOf(space, capacitor, first1, last1, middle2 + 1, last2),
      ]);
}

export function rootBoxes(query: ReverseQuery, topology: Topology): Box[] {
  const setup = { ...query.setup, topology };
  const models = { formula: formulaModel(setup), real: realModel(setup) };
  const { pot, wiper, potOn } = query.pot ?? topology.defaults;
  // The bounds take only the second list to slow the discharge, so a lone resistor that does so goes there.
  const inBothPaths = topology.ohms({ ...NO_PARTS, r1: 1 }).discharge > 0;
  const parts: Space['parts'] = inBothPaths
    ? (r2, r1, c) => ({ r1, r2, c, pot, wiper, potOn })
    : (r1, r2, c) => ({ r1, r2, c, pot, wiper, potOn });
  const all = standardValues(query.series, MIN_USUAL_OHMS, MAX_OHMS);
  const lists = query.resistors ?? { r1: all, r2: topology.resistors.includes('r2') ? all : [0] };
  const [r1, r2] = inBothPaths ? [lists.r2, lists.r1] : [lists.r1, lists.r2];
  const space: Space = {
    ...models,
    setup,
    times: models[query.aim].times,
    parts,
    onMeasuredC: query.aim === 'real',
    leastError: errorBound(query.target, topology, query.duties),
    r1,
    r2,
    r2Charges: topology.ohms({ ...NO_PARTS, r2: 1 }).charge,
  };
  return query.capacitors.map((capacitor) => boxOf(space, capacitor, 0, r1.length - 1, 0, r2.length - 1));
}
