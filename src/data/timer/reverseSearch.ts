import FlatQueue from 'flatqueue';
import type { ReverseQuery, ReverseResult, ReverseRow } from '../../types/reverse';
import { standardValues } from '../values/series';
import { type Box, halvesOf, isSingle, largestParts, rootBoxes, smallestParts } from './reverseBoxes';
import { ERROR_RESOLUTION, familyOf, ranked } from './reverseRanking';
import { cycleTime } from './times';
import { leakageWarnings, speedWarnings, warningsOf } from './warnings';

export const STOCK_CAPACITORS: readonly number[] = standardValues('E6', 1e-9, 1e-3);
const MAX_ROWS = 10;
const CLOSEST_ROWS = 3;

interface Pass {
  readonly roots: readonly Box[];
  readonly inWindow: boolean;
  readonly withoutWarnings: boolean;
}

function allWarn(box: Box): boolean {
  const { setup, formula } = box.space;
  const largest = largestParts(box);
  return (
    leakageWarnings(setup, smallestParts(box)).length > 0 ||
    speedWarnings(setup, formula.times(largest, largest)).length > 0
  );
}

function rowAt(box: Box): ReverseRow {
  const parts = smallestParts(box);
  const { setup, formula: formulaModel, real } = box.space;
  const circuit = { ...setup, ...parts };
  const formula = formulaModel.times(parts, parts);
  return {
    circuit,
    errorPct: box.bound,
    formula,
    real: real.times(parts, parts),
    warnings: warningsOf(circuit, formula),
  };
}

/** Best-first branch and bound: single circuits leave the queue in order of error. */
function search(query: ReverseQuery, { roots, inWindow, withoutWarnings }: Pass): ReverseRow[] {
  const wanted = inWindow ? MAX_ROWS : CLOSEST_ROWS;
  let cutoff = inWindow ? query.windowPct + ERROR_RESOLUTION : Number.MAX_VALUE;
  const queue = new FlatQueue<Box>();
  const enqueue = (box: Box): void => {
    if (box.bound <= cutoff) queue.push(box, box.bound);
  };
  for (const root of roots) enqueue(root);

  const rows: ReverseRow[] = [];
  const families = new Set<string>();
  while (queue.length > 0 && queue.peekValue()! <= cutoff) {
    const box = queue.pop()!;
    if (withoutWarnings && allWarn(box)) continue;
    if (!isSingle(box)) {
      halvesOf(box).forEach(enqueue);
      continue;
    }
    const row = rowAt(box);
    const stalls = cycleTime(row.circuit.mode, row.real) === Infinity;
    if (stalls || (withoutWarnings && row.warnings.length > 0)) continue;
    rows.push(row);
    if (families.add(familyOf(row)).size < wanted) continue;
    // Carry on through any ties with the last place.
    cutoff = Math.min(cutoff, box.bound * (1 + 1e-12) + 2 * ERROR_RESOLUTION);
  }
  return ranked(query, rows).slice(0, wanted);
}

/** The first list that is not empty, from the most useful kind of answer to the least. */
export function reverseSearch(query: ReverseQuery): ReverseResult {
  const { mode } = query.setup;
  const own = rootBoxes(query, mode);
  const withDiode = mode === 'astable' && query.target.dutyPct! < 50 ? rootBoxes(query, 'pwm') : [];
  const passes: Pass[] = [
    { roots: own, inWindow: true, withoutWarnings: true },
    { roots: withDiode, inWindow: true, withoutWarnings: true },
    { roots: [...own, ...withDiode], inWindow: true, withoutWarnings: false },
    { roots: [...own, ...withDiode], inWindow: false, withoutWarnings: false },
  ];
  for (const pass of passes) {
    const rows = search(query, pass);
    if (rows.length > 0) return { rows, inWindow: pass.inWindow };
  }
  return { rows: [], inWindow: false };
}
