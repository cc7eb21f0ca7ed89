import type { Topology } from '../../types/circuit';
import type { CircuitForm } from '../../types/forms';
import type { Terms, Times } from '../../types/timer';
import { readyValue } from '../forms/outcome';
import { readSignal } from '../forms/signal';
import { cycleTime, usualTerms } from '../timer/times';
import { unitSize } from '../values/units';
import { takesDuty } from './solve';

/** Past this, nobody counts beats. */
const MOST_BEATS_HZ = 100;

/** Figures follow the unit that Solve or Reverse was last asked in. */
export function termsOf(
  { solve, goal }: CircuitForm,
  topology: Topology,
  times: Times = { high: 0, low: 0 },
): Terms {
  const usual = usualTerms(topology, times);
  const asked = readyValue(readSignal(solve, topology, takesDuty(solve, topology)));
  if (!asked) return usual;
  const cycle = cycleTime(topology, times);
  const inTime = asked.quantity === 'time';
  const unit =
    asked.unit && cycle >= (inTime ? unitSize(asked.unit) / 2 : 1 / MOST_BEATS_HZ) ? asked.unit : undefined;
  const main = topology.oneShot ? 'high' : inTime ? 'period' : 'frequency';
  return { main: unit || goal ? main : usual.main, unit, byHighTime: asked.duty?.quantity === 'time' };
}
