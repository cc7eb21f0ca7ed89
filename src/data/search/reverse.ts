import FlatQueue from 'flatqueue';
import type { Capacitor, ReverseQuery, ReverseResult, ReverseRow } from '../../types/reverse';
import { TOPOLOGIES } from '../circuits/table';
import { leakageWarnings } from '../timer/leakage';
import { phasesOf } from '../timer/target';
import { speedWarning, warningsOf } from '../timer/warnings';
import { standardValues } from '../values/series';
import { type Box, halvesOf, isSingle, largestParts, rootBoxes, smallestCircuit } from './boxes';
import { bestRows, ERROR_RESOLUTION } from './ranking';

export const STANDARD_CAPACITORS: readonly Capacitor[] = standardValues('E6', 1e-9, 1e-3).map((c) => ({ c }));
const MAX_ROWS = 10;
const CLOSEST_ROWS = 3;

interface Pass {
  readonly roots: readonly Box[];
  readonly inWindow: boolean;
  readonly withoutWarnings: boolean;
}

const allWarn = (box: Box): boolean =>
  (box.allWarn ??=
    speedWarning(box.space.setup, box.space.formula.times(largestParts(box))) !== false ||
    leakageWarnings(smallestCircuit(box)).length > 0);

function rowAt(box: Box): ReverseRow {
  if (box.row) return box.row;
  const circuit = smallestCircuit(box);
  const warnings = warningsOf(circuit, box.space.real);
  return (box.row = { circuit, errorPct: box.bound, times: box.leastDuty, warnings });
}

/** Errors up to this tie with `error`. */
const tiedWith = (error: number): number => error * (1 + 1e-12) + 2 * ERROR_RESOLUTION;

/**
 * Best-first branch and bound: single circuits leave the queue in order of error. It adds rows to `found` until
 * `needed` capacitors have `depth` rows each, and gives how many have.
 */
function collect(
  pass: Pass,
  maxError: number,
  depth: number,
  needed: number,
  found: Set<ReverseRow>,
): number {
  let cutoff = maxError;
  const counts = new Map<Capacitor, number>();
  const filledAt = new Map<Capacitor, number>();
  const queue = new FlatQueue<Box>();
  const enqueue = (box: Box): void => {
    if (box.bound <= cutoff) queue.push(box, box.bound);
  };
  pass.roots.forEach(enqueue);

  while (queue.length > 0 && queue.peekValue()! <= cutoff) {
    const box = queue.pop()!;
    const { capacitor, bound } = box;
    if (bound > (filledAt.get(capacitor) ?? Infinity) || (pass.withoutWarnings && allWarn(box))) continue;
    if (!isSingle(box)) {
      halvesOf(box).forEach(enqueue);
      continue;
    }
    const row = rowAt(box);
    if (row.warnings.some(({ code }) => pass.withoutWarnings || code === 'stalls')) continue;
    found.add(row);
    counts.set(capacitor, (counts.get(capacitor) ?? 0) + 1);
    if (counts.get(capacitor) !== depth) continue;
    filledAt.set(capacitor, tiedWith(bound));
    if (filledAt.size === needed) cutoff = Math.min(cutoff, tiedWith(bound));
  }
  return filledAt.size;
}

/** Every capacitor's best pair, then every one's second, until the list is full. */
function search(query: ReverseQuery, pass: Pass): ReverseRow[] {
  const wanted = pass.inWindow ? MAX_ROWS : CLOSEST_ROWS;
  const maxError = pass.inWindow ? query.windowPct + ERROR_RESOLUTION : Number.MAX_VALUE;
  const found = new Set<ReverseRow>();
  for (let depth = 1, needed = wanted; needed > 0; depth += 1) {
    const filled = collect(pass, maxError, depth, needed, found);
    needed = filled > 0 ? needed - filled : 0;
  }
  return bestRows([...found], wanted);
}

/** The first list that is not empty, from the most useful kind of answer to the least. */
export function reverseSearch(query: ReverseQuery): ReverseResult {
  const { topology } = query.setup;
  const phases = phasesOf(query.target);
  const cure = phases && phases.high < phases.low ? topology.lowDutyCure : undefined;
  const own = rootBoxes(query, topology);
  const cured = cure ? rootBoxes(query, TOPOLOGIES[cure]) : [];
  const passes: Pass[] = [
    { roots: own, inWindow: true, withoutWarnings: true },
    { roots: cured, inWindow: true, withoutWarnings: true },
    { roots: [...own, ...cured], inWindow: true, withoutWarnings: false },
    { roots: [...own, ...cured], inWindow: false, withoutWarnings: false },
  ];
  for (const pass of passes) {
    const rows = search(query, pass);
    if (rows.length > 0) return { rows, inWindow: pass.inWindow };
  }
  return { rows: [], inWindow: false };
}
