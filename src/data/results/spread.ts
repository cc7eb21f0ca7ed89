import { sort } from 'd3-array';
import type { Analysis, Spread } from '../../types/timer';
import { tolerancePctOf } from '../parts/capacitors';
import { cycleTime } from '../timer/times';
import { leakMatters, leakyTimes, soundLeakSiemens } from '../warnings/leakage';

/** A measured C has no spread, and nor has a circuit that does not run. */
export function spreadOf({ circuit, real }: Analysis): Spread | undefined {
  if (circuit.measuredC || real.kind !== 'running') return undefined;
  const pct = tolerancePctOf(circuit);
  const corners = [1 - pct / 100, 1 + pct / 100].flatMap((scale) => {
    const leaks = new Set([0, scale * soundLeakSiemens(circuit)]);
    return [...leaks].map((siemens) => leakyTimes({ ...circuit, c: scale * circuit.c }, siemens));
  });
  const sorted = sort(corners, (times) => cycleTime(circuit.topology, times));
  return { pct, quickest: sorted[0]!, slowest: sorted.at(-1)!, leakMatters: leakMatters(circuit) };
}
