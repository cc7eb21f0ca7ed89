import FlatQueue from 'flatqueue';
import type { CircuitId, Mode } from '../../types/circuit';
import type { Capacitor, ReverseQuery, ReverseResult, ReverseRow } from '../../types/reverse';
import type { Warning } from '../../types/timer';
import { TOPOLOGIES } from '../circuits/table';
import { leakageWarnings } from '../timer/leakage';
import { phasesOf } from '../timer/target';
import { speedWarning, warningsOf } from '../timer/warnings';
import { standardValues } from '../values/series';
import { type Box, halvesOf, isSingle, largestParts, rootBoxes, smallestCircuit } from './boxes';
import { bestRows, ERROR_RESOLUTION } from './ranking';

export const STANDARD_CAPACITORS: readonly Capacitor[] = standardValues('E6', 1e-9, 1e-3).map((c) => ({ c }));
/** The circuit that is searched for each tab. */
export const SEARCHED_CIRCUITS: Readonly<Record<Mode, CircuitId>> = {
  astable: 'classic',
  mono: 'mono',
  pwm: 'diode',
};
const MAX_ROWS = 10;
const CLOSEST_ROWS = 3;

interface Pass {
  readonly roots: readonly Box[];
  readonly inWindow: boolean;
  readonly withoutWarnings: boolean;
}

const allWarn = (box: Box, counts: (warning: Warning | false) => boolean): boolean =>
  (box.allWarn ??=
    (!box.slowEnough && counts(speedWarning(box.space.setup, box.space.formula.times(largestParts(box))))) ||
    (!box.tight && leakageWarnings(smallestCircuit(box)).some(counts)));

function rowAt(box: Box): ReverseRow {
  if (box.row) return box.row;
  const circuit = smallestCircuit(box);
  const warnings = warningsOf(circuit, box.space.real);
  return (box.row = { circuit, errorPct: box.bound, times: box.leastDuty, warnings });
}

/** Errors up to this tie with `error`. */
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
  const { mostRows = MAX_ROWS, tolerated = [] } = query;
  const counts = (warning: Warning | false): boolean =>
    warning && (warning.code === 'stalls' || (withoutWarnings && !tolerated.includes(warning.code)));
  const wanted = inWindow ? mostRows : CLOSEST_ROWS;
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
      else if (withoutWarnings && allWarn(box, counts)) continue;
      else if (!isSingle(box)) {
        const halves = halvesOf(box);
        // The first half has the same smallest circuit, and the second the same largest.
        if (withoutWarnings) halves[0]!.tight = halves[1]!.slowEnough = true;
        halves.forEach(enqueue);
      } else if (!rowAt(box).warnings.some(counts)) {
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

function firstFound(query: ReverseQuery, passes: readonly Pass[]): ReverseResult {
  for (const pass of passes) {
    const rows = search(query, pass);
    if (rows.length > 0) return { rows, inWindow: pass.inWindow };
  }
  return { rows: [], inWindow: false };
}

export const reverseSearch = (query: ReverseQuery): ReverseResult => firstFound(query, passesOf(query));

/** Only rows inside the window and with no warning. */
export const cleanSearch = (query: ReverseQuery): ReverseResult =>
  firstFound(
    query,
    passesOf(query).filter((pass) => pass.withoutWarnings),
  );
