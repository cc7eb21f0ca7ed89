import { bisectLeft, bisectRight, cross } from 'd3-array';
import FlatQueue from 'flatqueue';
import type { Parts, ResistorName } from '../../types/circuit';
import type { Offer } from '../../types/solve';
import { successionOf } from '../parts/capacitors';
import { optionalResistors } from '../parts/timingParts';
import {
  type Box,
  type ErrorBound,
  isSingle,
  largestParts,
  leastWarnings,
  lowerHalf,
  type ResistorLists,
  rootBox,
  smallestParts,
  upperHalf,
} from '../search/boxes';
import { ERROR_RESOLUTION } from '../search/ranking';
import { bestOhmsBetween, CAPACITORS, type Candidate, isUsersOwn, orderingFor, tierOf } from './ordering';
import { avoidable, changesSomething, MOST_ROWS, type Problem } from './problem';

/** The least and most ohms worth trying for each resistor. */
export type Limits = Readonly<Record<ResistorName, readonly [number, number]>>;

/** The rows on one capacitor and pot, of which at most one is listed. */
export interface Family extends Pick<Candidate, 'cramped' | 'travel'>, Pick<Parts, 'pot' | 'potOn'> {
  /** The circuit as these rows wire it. */
  readonly wired: Problem;
  /** Absent where the fitted capacitor stays. */
  readonly c?: number;
  readonly lists: readonly ResistorLists[];
  readonly limits?: Limits;
}

/** What a row must do. */
export interface Demand {
  /** Its error is the largest of these, each with the wiper in one place. */
  readonly probes: readonly { readonly wiper: number; readonly leastError: ErrorBound }[];
  /** Infinity asks for the nearest. */
  readonly windowPct: number;
  /** Makes the row from parts that pass, unless a closer look refuses them. */
  readonly offer: (wired: Problem, changes: Partial<Parts>) => Offer | undefined;
}

/** The capacitors to try. `undefined` stands for keeping the fitted one. */
export function capacitorsFor({ circuit, empty, measured }: Problem): (number | undefined)[] {
  if (empty.includes('c')) return CAPACITORS;
  return [undefined, ...CAPACITORS.filter((c) => measured || c !== circuit.c)];
}

/** Each way to keep or change the resistors, given their new values and the one that a pot is on. */
export function resistorListsFor(
  { circuit, empty }: Problem,
  values: ResistorLists,
  potOn?: ResistorName,
): ResistorLists[] {
  const { topology } = circuit;
  const choices = (name: ResistorName): (readonly number[])[] => {
    if (!topology.resistors.includes(name)) return [[0]];
    const optional = optionalResistors(topology, potOn).includes(name);
    const stays = !empty.includes(name) && (circuit[name] > 0 || optional);
    const others = values[name].filter((ohms) => !stays || ohms !== circuit[name]);
    const leftOut = optional && topology.ownPot && circuit[name] > 0;
    return [stays ? [circuit[name]] : [], leftOut ? [0] : [], others].filter(({ length }) => length > 0);
  };
  return cross(choices('r1'), choices('r2'), (r1, r2) => ({ r1, r2 }));
}

const between = (values: readonly number[], [least, most]: readonly [number, number]): number[] =>
  values.slice(bisectLeft(values, least), bisectRight(values, most));

/** Tests for a family that keeps the user's C, and one that keeps their pot. */
const keepersFor = (problem: Problem): ((family: Family) => boolean)[] => [
  ...(isUsersOwn(problem, 'c') ? [({ c }: Family) => c === undefined] : []),
  ...(isUsersOwn(problem, 'pot') ? [({ pot }: Family) => pot === problem.circuit.pot] : []),
];

/**
 * The best rows, all of one tier, and then one that keeps the user's C or pot if none of those does.
 *
 * It is best-first branch and bound. Each step in the queue is ranked as the best row that it could lead to, so rows
 * leave it in order, and most capacitors are never timed.
 */
export function bestOffers(problem: Problem, families: readonly Family[], demand: Demand): Offer[] {
  const { circuit } = problem;
  const { probes, windowPct } = demand;
  const ordering = orderingFor(problem);
  const queue = new FlatQueue<[Family, () => Offer | void]>();

  function enqueue(
    family: Family,
    step: () => Offer | void,
    warnings = 0,
    r1?: number,
    r2?: number,
    errorPct = 0,
  ): void {
    const { wired, c, pot, potOn, cramped, travel } = family;
    const rewired = wired !== problem || (pot > 0 && circuit.pot > 0 && potOn !== circuit.potOn);
    const candidate = { warnings, cramped, rewired, travel, c, pot, r1, r2, errorPct };
    queue.push([family, step], windowPct === Infinity ? errorPct : ordering(candidate));
  }

  /** `boxAt` gives one range of resistors under each probe. It is dropped at the first that it fails. */
  function enqueueBoxes(family: Family, boxAt: (probe: number) => Box, warnings: number): void {
    const boxes: Box[] = [];
    let errorPct = 0;
    while (boxes.length < probes.length) {
      boxes.push(boxAt(boxes.length));
      errorPct = Math.max(errorPct, boxes.at(-1)!.bound);
      if (errorPct > windowPct + ERROR_RESOLUTION || errorPct === Infinity) return;
    }
    const box = boxes[0]!;
    const [least, most] = [smallestParts(box), largestParts(box)];
    const [r1, r2] = [bestOhmsBetween(least.r1, most.r1), bestOhmsBetween(least.r2, most.r2)];

    function open(): void {
      const known = leastWarnings(box);
      if (known > warnings) return enqueueBoxes(family, (probe) => boxes[probe]!, known);
      if (!isSingle(box)) {
        enqueueBoxes(family, (probe) => lowerHalf(boxes[probe]!), known);
        return enqueueBoxes(family, (probe) => upperHalf(boxes[probe]!), known);
      }
      const { wired, c, pot, potOn } = family;
      const offer = demand.offer(wired, { r1, r2, pot, potOn, ...(c && { c }) });
      if (offer && changesSomething(offer))
        enqueue(family, () => offer, avoidable(offer).length, r1, r2, errorPct);
    }
    enqueue(family, open, warnings, r1, r2, errorPct);
  }

  function enqueueLists(family: Family): void {
    const { wired, c, pot, potOn, limits } = family;
    const { dielectric } = circuit;
    const capacitor = c ? { c, dielectric: successionOf(circuit, { c, dielectric }).dielectric } : circuit;
    const best = (values: readonly number[]): number => bestOhmsBetween(values[0]!, values.at(-1)!);
    for (const all of family.lists) {
      const lists =
        limits && windowPct < Infinity
          ? { r1: between(all.r1, limits.r1), r2: between(all.r2, limits.r2) }
          : all;
      if (lists.r1.length === 0 || lists.r2.length === 0) continue;
      const rootAt = (probe: number): Box =>
        rootBox(wired.models, probes[probe]!.leastError, lists, capacitor, {
          pot,
          potOn,
          wiper: probes[probe]!.wiper,
        });
      enqueue(family, () => enqueueBoxes(family, rootAt, 0), 0, best(lists.r1), best(lists.r2));
    }
  }

  for (const family of families) enqueue(family, () => enqueueLists(family));

  const rows = new Map<string, Offer>();
  let unkept = windowPct === Infinity ? [] : keepersFor(problem);
  let firstTier = Infinity;
  while (queue.length > 0) {
    const tier = tierOf(queue.peekValue()!);
    const hasRoom = rows.size + unkept.length < MOST_ROWS && tier <= firstTier;
    if (!hasRoom && unkept.length === 0) break;
    const [family, step] = queue.pop()!;
    const key = `${family.c} ${family.pot}`;
    const row = !rows.has(key) && (hasRoom || unkept.some((keeps) => keeps(family))) && step();
    if (!row) continue;
    rows.set(key, row);
    unkept = unkept.filter((keeps) => !keeps(family));
    firstTier = Math.min(firstTier, tier);
  }
  return [...rows.values()];
}
