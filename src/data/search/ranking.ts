import { greatest, groups } from 'd3-array';
import type { Parts, Topology } from '../../types/circuit';
import type { ReverseRow } from '../../types/reverse';
import type { Target } from '../../types/target';
import type { Times } from '../../types/timer';
import type { Range } from '../../types/tolerance';
import { inTermsOf, phasesOf } from '../timer/target';
import { cycleTime, dutyPct } from '../timer/times';
import type { ErrorBound } from './boxes';

/** The duties that will do where the target gives none. */
export const OPEN_DUTY: Range = { min: 45, max: 70 };
/** Both ends of a range of duties count, whatever the rounding. */
const DUTY_RESOLUTION = 1e-9;

/** Errors this close are equal: they differ only by rounding. */
export const ERROR_RESOLUTION = 1e-7;

/** Mid-range resistors draw little current and are little affected by leakage. */
const COMFORTABLE_OHMS = 33e3;

const discomfort = ({ r1, r2 }: Parts): number =>
  Math.abs(Math.log(r1 * (r2 || r1)) / 2 - Math.log(COMFORTABLE_OHMS));

const gap = (min: number, max: number, wanted: number): number =>
  min > wanted ? min / wanted - 1 : max < wanted ? 1 - max / wanted : 0;

/**
 * Gives the least error, in percent, of any circuit whose high and low times lie between two pairs. With both the
 * same it is that circuit's error: the largest relative error among the frequency (or time) and the two phases.
 */
export function errorBound(
  target: Target,
  { oneShot }: Topology,
  duties: readonly Range[] = [OPEN_DUTY],
): ErrorBound {
  const phases = phasesOf(target);
  const { value } = target;
  const inTime = target.quantity === 'time';
  return (leastDuty, mostDuty) => {
    const min = oneShot ? leastDuty.high : leastDuty.high + mostDuty.low;
    const max = oneShot ? mostDuty.high : mostDuty.high + leastDuty.low;
    if (min === Infinity) return Infinity;
    const main = inTime ? gap(min, max, value) : gap(1 / max, 1 / min, value);
    if (phases) {
      const high = gap(leastDuty.high, mostDuty.high, phases.high);
      return 100 * Math.max(main, high, gap(mostDuty.low, leastDuty.low, phases.low));
    }
    if (oneShot) return 100 * main;
    const least = dutyPct(leastDuty) - DUTY_RESOLUTION;
    const most = dutyPct(mostDuty) + DUTY_RESOLUTION;
    for (const range of duties) if (!(least > range.max || most < range.min)) return 100 * main;
    return Infinity;
  };
}

export interface Miss {
  readonly figure: 'main' | 'high' | 'low';
  readonly pct: number;
}

/** The figure that is furthest from its target, with the sign of its error. */
export function worstMiss(target: Target, topology: Topology, times: Times): Miss {
  const miss = (figure: Miss['figure'], actual: number, wanted: number): Miss => ({
    figure,
    pct: 100 * (actual / wanted - 1),
  });
  const phases = phasesOf(target);
  const misses = [
    miss('main', inTermsOf(target, cycleTime(topology, times)), target.value),
    ...(phases ? [miss('high', times.high, phases.high), miss('low', times.low, phases.low)] : []),
  ];
  return greatest(misses, ({ pct }) => Math.abs(pct))!;
}

function sortKey({ circuit, errorPct }: ReverseRow): number[] {
  const { topology, r1, c } = circuit;
  return [
    Math.round(errorPct / ERROR_RESOLUTION),
    topology.wiredParts(circuit).length,
    discomfort(circuit),
    c,
    r1,
  ];
}

function byKey(a: { key: number[] }, b: { key: number[] }): number {
  let order = 0;
  for (let index = 0; order === 0 && index < a.key.length; index += 1) order = a.key[index]! - b.key[index]!;
  return order;
}

/** Takes every capacitor's best row before any one's second, then orders by error, parts and comfort. */
export function bestRows(rows: readonly ReverseRow[], wanted: number): ReverseRow[] {
  const ordered = rows.map((row) => ({ row, key: sortKey(row) })).sort(byKey);
  return groups(ordered, ({ row: { circuit } }) => `${circuit.c} ${circuit.dielectric}`)
    .flatMap(([, own]) => own.map((keyed, place) => ({ keyed, key: [place, ...keyed.key] })))
    .sort(byKey)
    .slice(0, wanted)
    .map(({ keyed }) => keyed)
    .sort(byKey)
    .map(({ row }) => row);
}
