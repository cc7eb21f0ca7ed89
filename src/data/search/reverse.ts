import FlatQueue from 'flatqueue';
import type { Topology } from '../../types/circuit';
import type { Capacitor, ReverseQuery, ReverseResult, ReverseRow } from '../../types/reverse';
import { TOPOLOGIES } from '../circuits/table';
import { MAX_OHMS, MIN_USUAL_OHMS } from '../parts/timingParts';
import { phasesOf } from '../timer/target';
import { standardValues } from '../values/series';
import { warningsOf } from '../warnings/warnings';
import {
  type Box,
  isSingle,
  leastWarnings,
  lowerHalf,
  modelsOf,
  rootBox,
  smallestCircuit,
  upperHalf,
} from './boxes';
import { bestRows, ERROR_RESOLUTION, errorBound } from './ranking';

export const STANDARD_CAPACITORS: readonly Capacitor[] = standardValues('E6', 1e-9, 1e-3).map((c) => ({ c }));
const MAX_ROWS = 10;
const CLOSEST_ROWS = 3;

interface Pass {
  readonly roots: readonly Box[];
  readonly inWindow: boolean;
  readonly withoutWarnings: boolean;
}

function rowAt(box: Box): ReverseRow {
  if (box.row) return box.row;
  const circuit = smallestCircuit(box);
  const warnings = warningsOf(circuit, box.space.models.real);
  return (box.row = { circuit, errorPct: box.bound, times: box.leastDuty, warnings });
}

/** The largest error that counts as equal to `error`. */
const tiedWith = (error: number): number => error * (1 + 1e-12) + 2 * ERROR_RESOLUTION;

/** The rows found for one capacitor, and its boxes that wait for a later round. */
interface Hand {
  readonly errors: number[];
  readonly waiting: Box[];
}

/**
 * Best-first branch and bound: single circuits leave the queue in order of error. Each round finds one more row
 * for every capacitor, or for as many as the list still has room for.
 */
function search(query: ReverseQuery, { roots, inWindow, withoutWarnings }: Pass): ReverseRow[] {
  const wanted = inWindow ? MAX_ROWS : CLOSEST_ROWS;
  let cutoff = inWindow ? query.windowPct + ERROR_RESOLUTION : Number.MAX_VALUE;
  const hands = new Map(
    query.capacitors.map((capacitor): [Capacitor, Hand] => [capacitor, { errors: [], waiting: [] }]),
  );
  const rows: ReverseRow[] = [];
  const queue = new FlatQueue<Box>();
  const enqueue = (box: Box): void => {
    if (box.bound <= cutoff) queue.push(box, box.bound);
  };
  roots.forEach(enqueue);

  for (let depth = 1, room = wanted; room > 0 && queue.length > 0; depth += 1) {
    while (queue.length > 0 && queue.peekValue()! <= cutoff) {
      const box = queue.pop()!;
      const { errors, waiting } = hands.get(box.capacitor)!;
      if (errors.length >= depth && box.bound > tiedWith(errors[depth - 1]!)) waiting.push(box);
      else if (withoutWarnings && leastWarnings(box) > 0) continue;
      else if (!isSingle(box)) [lowerHalf(box), upperHalf(box)].forEach(enqueue);
      else if (!rowAt(box).warnings.some(({ code }) => withoutWarnings || code === 'stalls')) {
        rows.push(rowAt(box));
        // A row that tied in an earlier round takes no room here, which can only make the search look further.
        if (errors.push(box.bound) === depth && (room -= 1) === 0)
          cutoff = Math.min(cutoff, tiedWith(box.bound));
      }
    }
    for (const hand of hands.values()) hand.waiting.splice(0).forEach(enqueue);
  }
  return bestRows(rows, wanted);
}

function rootBoxes({ setup, aim, series, target, capacitors }: ReverseQuery, topology: Topology): Box[] {
  const [models, leastError] = [modelsOf({ ...setup, topology }, aim), errorBound(target, topology)];
  const all = standardValues(series, MIN_USUAL_OHMS, MAX_OHMS);
  const lists = { r1: all, r2: topology.resistors.includes('r2') ? all : [0] };
  return capacitors.map((capacitor) => rootBox(models, leastError, lists, capacitor, topology.defaults));
}

/** From the most useful kind of answer to the least. */
function passesOf(query: ReverseQuery): Pass[] {
  const { topology } = query.setup;
  const phases = phasesOf(query.target);
  const cure = phases && phases.high < phases.low ? topology.lowDutyCure : undefined;
  const own = rootBoxes(query, topology);
  const cured = cure ? rootBoxes(query, TOPOLOGIES[cure]) : [];
  return [
    { roots: own, inWindow: true, withoutWarnings: true },
    { roots: cured, inWindow: true, withoutWarnings: true },
    { roots: [...own, ...cured], inWindow: true, withoutWarnings: false },
    { roots: [...own, ...cured], inWindow: false, withoutWarnings: false },
  ];
}

export function reverseSearch(query: ReverseQuery): ReverseResult {
  for (const pass of passesOf(query)) {
    const rows = search(query, pass);
    if (rows.length > 0) return { rows, inWindow: pass.inWindow };
  }
  return { rows: [], inWindow: false };
}
