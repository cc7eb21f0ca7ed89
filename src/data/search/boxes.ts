import type { Circuit, Parts, ResistorName, Setup } from '../../types/circuit';
import type { Capacitor, ReverseRow } from '../../types/reverse';
import type { Answer, Times, TimingModel } from '../../types/timer';
import { MIN_USUAL_OHMS, NO_PARTS } from '../parts/timingParts';
import { formulaModel } from '../timer/formula';
import { realModel } from '../timer/realParts';
import { leakageWarnings } from '../warnings/leakage';
import { speedWarning } from '../warnings/warnings';

/** The values to try for each resistor, in rising order. */
export type ResistorLists = Readonly<Record<ResistorName, readonly number[]>>;

/** The least error, in percent, of any circuit whose high and low times lie between two pairs. */
export type ErrorBound = (leastDuty: Times, mostDuty: Times) => number;

/** One wiring on one chip and supply, with the model that the search aims at. */
export interface Models {
  readonly setup: Setup;
  readonly onMeasuredC: boolean;
  readonly formula: TimingModel;
  readonly real: TimingModel;
  readonly times: TimingModel['times'];
  /** The bounds assume that only R2 is in the discharge path. Where R1 is, the two lists change places. */
  readonly swapsLists: boolean;
  /** 1 where R2 is in the charging path, or else 0. */
  readonly r2Charges: number;
}

/** Every resistor pair from two lists. */
interface Space extends ResistorLists {
  readonly models: Models;
  readonly parts: (r1: number, r2: number, c: number) => Parts;
  readonly leastError: ErrorBound;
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
  lower?: Box;
  upper?: Box;
  /** How many leakage warnings its smallest circuit has, and whether its largest is too fast. */
  leaks?: number;
  tooFast?: boolean;
  row?: ReverseRow;
}

export const isSingle = (box: Box): boolean => box.first1 === box.last1 && box.first2 === box.last2;

export function smallestCircuit(box: Box): Circuit {
  const { c, dielectric, measuredC } = box.capacitor;
  const { r1, r2, pot, wiper, potOn } = smallestParts(box);
  // The fields are listed, since `...setup` takes a third of a whole search without a JIT.
  const { topology, chip, half, vcc, vctl, trigger, load, loadTo, led, coil } = box.space.models.setup;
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

export const smallestParts = ({ space, capacitor, first1, first2 }: Box): Parts =>
  space.parts(space.r1[first1]!, space.r2[first2]!, capacitor.c);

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
  const { r1, r2, parts: partsOf } = space;
  const { times, onMeasuredC } = space.models;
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
function widestInR1({ space: { r1, r2, models }, first1, last1, first2, last2 }: Box): boolean {
  if (first2 === last2) return true;
  const { r2Charges } = models;
  const inSeries = r2Charges * r2[first2]!;
  return (
    (r1[last1]! + inSeries) / (r1[first1]! + inSeries) > (r2[last2]! / r2[first2]!) ** R2_WEIGHTS[r2Charges]!
  );
}

/** Keeps the box's smallest circuit and, if the cut is across R1, its least duty. */
export function lowerHalf(box: Box): Box {
  const { space, capacitor, first1, last1, first2, last2 } = box;
  box.lower ??= widestInR1(box)
    ? boxOf(space, capacitor, first1, (first1 + last1) >> 1, first2, last2, box.leastDuty)
    : boxOf(space, capacitor, first1, last1, first2, (first2 + last2) >> 1);
  box.lower.leaks ??= box.leaks;
  return box.lower;
}

/** Keeps the box's largest circuit and, if the cut is across R1, its greatest duty. */
export function upperHalf(box: Box): Box {
  const { space, capacitor, first1, last1, first2, last2 } = box;
  box.upper ??= widestInR1(box)
    ? boxOf(space, capacitor, ((first1 + last1) >> 1) + 1, last1, first2, last2, undefined, box.mostDuty)
    : boxOf(space, capacitor, first1, last1, ((first2 + last2) >> 1) + 1, last2);
  box.upper.tooFast ??= box.tooFast;
  return box.upper;
}

/** No circuit inside has fewer warnings. With a pot, each is looked for at the end where it is worst. */
export function leastWarnings(box: Box): number {
  const { setup, formula } = box.space.models;
  const { resistors, ownPot } = setup.topology;
  const largest = largestParts(box);
  const withPot = largest.pot > 0;
  box.tooFast ??= speedWarning(setup, formula.times(withPot ? { ...largest, wiper: 0 } : largest)) !== false;
  box.leaks ??= leakageWarnings(
    withPot ? { ...smallestCircuit(box), wiper: 1 } : smallestCircuit(box),
  ).length;
  const tooLow = resistors.some((name) => largest[name] < MIN_USUAL_OHMS && !ownPot?.optional.includes(name));
  return box.leaks + Number(box.tooFast) + Number(tooLow);
}

export function modelsOf(setup: Setup, aim: Answer): Models {
  const { ohms } = setup.topology;
  const [formula, real] = [formulaModel(setup), realModel(setup)];
  return {
    setup,
    formula,
    real,
    times: (aim === 'real' ? real : formula).times,
    onMeasuredC: aim === 'real',
    swapsLists: ohms({ ...NO_PARTS, r1: 1 }).discharge > 0,
    r2Charges: ohms({ ...NO_PARTS, r2: 1 }).charge,
  };
}

/** Every resistor pair from two lists, on one capacitor and pot. */
export function rootBox(
  models: Models,
  leastError: ErrorBound,
  lists: ResistorLists,
  capacitor: Capacitor,
  { pot, wiper, potOn }: Pick<Parts, 'pot' | 'wiper' | 'potOn'>,
): Box {
  const { swapsLists } = models;
  const parts: Space['parts'] = swapsLists
    ? (r2, r1, c) => ({ r1, r2, c, pot, wiper, potOn })
    : (r1, r2, c) => ({ r1, r2, c, pot, wiper, potOn });
  const r1 = swapsLists ? lists.r2 : lists.r1;
  const r2 = swapsLists ? lists.r1 : lists.r2;
  return boxOf({ models, leastError, parts, r1, r2 }, capacitor, 0, r1.length - 1, 0, r2.length - 1);
}
