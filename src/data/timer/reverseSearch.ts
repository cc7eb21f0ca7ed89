import FlatQueue from 'flatqueue';
import type { ReverseQuery, ReverseResult, ReverseRow } from '../../types/reverse';
import type { Mode, Parts, Setup, TimingModel } from '../../types/timer';
import { standardValues } from '../values/series';
import { formulaModel } from './formula';
import { realModel } from './realParts';
import { ERROR_RESOLUTION, familyOf, leastError, ranked } from './reverseRanking';
import { cycleTime } from './times';
import { leakageWarnings, MIN_USUAL_OHMS, speedWarnings, warningsOf } from './warnings';

export const STOCK_CAPACITORS: readonly number[] = standardValues('E6', 1e-9, 1e-3);
const MAX_OHMS = 10e6;
const MAX_ROWS = 10;
const CLOSEST_ROWS = 3;

interface Topology {
  readonly setup: Setup;
  readonly formula: TimingModel;
  readonly real: TimingModel;
  readonly r1: readonly number[];
  readonly r2: readonly number[];
}

/** One capacitor, with a range of positions in each resistor list. */
interface Box {
  readonly topology: Topology;
  readonly c: number;
  readonly first1: number;
  readonly last1: number;
  readonly first2: number;
  readonly last2: number;
}

interface Pass {
  readonly modes: readonly Mode[];
  readonly inWindow: boolean;
  readonly withoutWarnings: boolean;
}

function topologyOf(query: ReverseQuery, mode: Mode): Topology {
  const setup = { ...query.setup, mode };
  const resistors = standardValues(query.series, MIN_USUAL_OHMS, MAX_OHMS);
  return {
    setup,
    formula: formulaModel(setup),
    real: realModel(setup),
    r1: resistors,
    r2: mode === 'mono' ? [0] : resistors,
  };
}

const partsAt = ({ topology, c }: Box, index1: number, index2: number): Parts => ({
  r1: topology.r1[index1]!,
  r2: topology.r2[index2]!,
  c,
});

/**
 * Charging is fastest with both resistors small. Discharging is fastest with R2 small but R1 large, since R1
 * works against the discharge transistor. A slow phase also overshoots least, which shortens the phase after it.
 * So fast charging with slow discharging gives the shortest high and the longest low, and the reverse the others.
 */
function errorBound({ target, aim }: ReverseQuery, box: Box): number {
  const { first1, last1, first2, last2 } = box;
  const { times } = box.topology[aim];
  const lowDuty = times(partsAt(box, first1, first2), partsAt(box, first1, last2));
  if (first1 === last1 && first2 === last2) return leastError(target, lowDuty, lowDuty);
  const highDuty = times(partsAt(box, last1, last2), partsAt(box, last1, first2));
  return leastError(
    target,
    { high: lowDuty.high, low: highDuty.low },
    { high: highDuty.high, low: lowDuty.low },
  );
}

function allWarn(box: Box): boolean {
  const { setup, formula } = box.topology;
  const largest = partsAt(box, box.last1, box.last2);
  return (
    leakageWarnings(setup, partsAt(box, box.first1, box.first2)).length > 0 ||
    speedWarnings(setup, formula.times(largest, largest)).length > 0
  );
}

function halves({ topology, c, first1, last1, first2, last2 }: Box): Box[] {
  const alongR1 = last1 - first1 > last2 - first2;
  const middle = (alongR1 ? first1 + last1 : first2 + last2) >> 1;
  return [
    { topology, c, first1, last1: alongR1 ? middle : last1, first2, last2: alongR1 ? last2 : middle },
    {
      topology,
      c,
      first1: alongR1 ? middle + 1 : first1,
      last1,
      first2: alongR1 ? first2 : middle + 1,
      last2,
    },
  ];
}

function rowAt(box: Box, errorPct: number): ReverseRow {
  const parts = partsAt(box, box.first1, box.first2);
  const circuit = { ...box.topology.setup, ...parts };
  const formula = box.topology.formula.times(parts, parts);
  return {
    circuit,
    errorPct,
    formula,
    real: box.topology.real.times(parts, parts),
    warnings: warningsOf(circuit, formula),
  };
}

/** Best-first branch and bound: single circuits leave the queue in order of error. */
function search(query: ReverseQuery, { modes, inWindow, withoutWarnings }: Pass): ReverseRow[] {
  const wanted = inWindow ? MAX_ROWS : CLOSEST_ROWS;
  let cutoff = inWindow ? query.windowPct + ERROR_RESOLUTION : Number.MAX_VALUE;
  const queue = new FlatQueue<Box>();
  const enqueue = (box: Box): void => {
    const bound = errorBound(query, box);
    if (bound <= cutoff) queue.push(box, bound);
  };
  for (const topology of modes.map((mode) => topologyOf(query, mode))) {
    const [last1, last2] = [topology.r1.length - 1, topology.r2.length - 1];
    for (const c of new Set(query.capacitors)) enqueue({ topology, c, first1: 0, last1, first2: 0, last2 });
  }

  const rows: ReverseRow[] = [];
  const families = new Set<string>();
  while (queue.length > 0 && queue.peekValue()! <= cutoff) {
    const bound = queue.peekValue()!;
    const box = queue.pop()!;
    if (withoutWarnings && allWarn(box)) continue;
    if (box.first1 < box.last1 || box.first2 < box.last2) {
      halves(box).forEach(enqueue);
      continue;
    }
    const row = rowAt(box, bound);
    if (cycleTime(row.circuit.mode, row.real) === Infinity || (withoutWarnings && row.warnings.length > 0))
      continue;
    rows.push(row);
    // Carry on through any ties with the last place.
    if (families.add(familyOf(row)).size === wanted)
      cutoff = Math.min(cutoff, bound * (1 + 1e-12) + 2 * ERROR_RESOLUTION);
  }
  return ranked(query, rows).slice(0, wanted);
}

/** The first list that is not empty, from the most useful kind of answer to the least. */
export function reverseSearch(query: ReverseQuery): ReverseResult {
  const { mode } = query.setup;
  const withDiode: Mode[] = mode === 'astable' && query.target.dutyPct! < 50 ? ['pwm'] : [];
  const passes: Pass[] = [
    { modes: [mode], inWindow: true, withoutWarnings: true },
    { modes: withDiode, inWindow: true, withoutWarnings: true },
    { modes: [mode, ...withDiode], inWindow: true, withoutWarnings: false },
    { modes: [mode, ...withDiode], inWindow: false, withoutWarnings: false },
  ];
  for (const pass of passes) {
    const rows = search(query, pass);
    if (rows.length > 0) return { rows, inWindow: pass.inWindow };
  }
  return { rows: [], inWindow: false };
}
