import { cross, extent, greatest, least, sort } from 'd3-array';
import type { Circuit } from '../../types/circuit';
import type { Times, Timing } from '../../types/timer';
import type { Corners, Range, Sensitivity, Tolerances } from '../../types/tolerance';
import { cycleTime, dutyPct, mainFigure } from '../timer/times';
import { leakMatters, limitCouldStall } from '../warnings/leakage';
import { allAt, CENTRED, NOMINAL_CELSIUS, type Offsets, unitModel, unitsOf, variablesOf } from './builtUnit';

function rangeOf(values: number[]): Range {
  const [min, max] = extent(values) as [number, number];
  return { min, max };
}

/** Every combination of each part and the chip at their minimum and maximum, at each extreme of temperature. */
export function cornersOf(circuit: Circuit, limits: Tolerances, model = unitModel(circuit)): Corners {
  const { topology } = circuit;
  const unitAt = unitsOf(circuit, limits);
  const offsets = variablesOf(circuit).reduce<Offsets[]>(
    (sofar, variable) => cross(sofar, [-1, 1], (others, end) => ({ ...others, [variable]: end })),
    [CENTRED],
  );
  const corners = cross(offsets, new Set([limits.tempMin, limits.tempMax]), (offset, celsius) => {
    // Each part drifts the way that takes it further from nominal.
    const way = Math.sign(celsius - NOMINAL_CELSIUS);
    const drifts = {
      r1: way * offset.r1,
      r2: way * offset.r2,
      pot: way * offset.pot,
      c: way * offset.c,
      chip: way * offset.chip,
    };
    const parts = unitAt(offset, drifts, celsius);
    return { parts, times: model.times(parts) };
  });
  const duration = ({ times }: { times: Times }): number => cycleTime(topology, times);
  const running = corners.filter((corner) => duration(corner) < Infinity);
  const marked = { ...circuit, measuredC: undefined };
  const leak = limitCouldStall(marked) ? 'stall' : leakMatters(marked) ? 'shift' : undefined;
  const counts = { total: corners.length, stalled: corners.length - running.length, leak } as const;
  if (running.length === 0) return counts;
  // On the way to a stall one phase grows without limit, and the duty has no limit on that side.
  const stalls = (phase: keyof Times): boolean => corners.some(({ times }) => times[phase] === Infinity);
  const duty = rangeOf(running.map(({ times }) => dutyPct(times)));
  return {
    ...counts,
    running: {
      main: rangeOf(running.map(({ times }) => mainFigure(topology, times))),
      duty: topology.oneShot
        ? undefined
        : [stalls('low') ? undefined : duty.min, stalls('high') ? undefined : duty.max],
      fastest: least(running, duration)!.parts,
      slowest: greatest(running, duration)!.parts,
    },
  };
}

/** The fastest and the slowest unit. Where any stalls, there is no slowest. */
export function envelopeOf(
  circuit: Circuit,
  { running, stalled }: Corners,
): readonly [Timing, Timing] | undefined {
  if (!running || stalled > 0) return undefined;
  const { timing } = unitModel(circuit);
  return [timing(running.fastest) as Timing, timing(running.slowest) as Timing];
}

/** Gives a unit's change in the main figure from the nominal unit's, in percent: `null` if it stalls, and infinite if only it runs. */
function changeFromNominal(
  circuit: Circuit,
  limits: Tolerances,
): (offsets: Offsets, drifts: Offsets, celsius: number) => number | null {
  const { topology } = circuit;
  const { times } = unitModel(circuit);
  const unitAt = unitsOf(circuit, limits);
  const before = times(unitAt(CENTRED, CENTRED, NOMINAL_CELSIUS));
  return (...unit) => {
    const after = times(unitAt(...unit));
    if (cycleTime(topology, after) === Infinity) return null;
    if (cycleTime(topology, before) === Infinity) return Infinity;
    // Rounding leaves a trace of change where there is none, as under a held trigger.
    return Number((100 * (mainFigure(topology, after) / mainFigure(topology, before) - 1)).toFixed(9));
  };
}

/** Each part across its own tolerance, with the others nominal. One that decides a stall ranks first. */
export function sensitivitiesOf(circuit: Circuit, limits: Tolerances): Sensitivity[] {
  const change = changeFromNominal(circuit, limits);
  const rows = variablesOf(circuit).map((variable): Sensitivity => {
    const at = (end: number): number | null =>
      change({ ...CENTRED, [variable]: end }, CENTRED, NOMINAL_CELSIUS);
    const [atMinPct, atMaxPct] = [at(-1), at(1)];
    return { variable, atMinPct, atMaxPct, pct: Math.abs((atMaxPct ?? 0) - (atMinPct ?? 0)) };
  });
  return sort(
    rows,
    (row) => (row.atMinPct === null) === (row.atMaxPct === null),
    (row) => -row.pct,
  );
}

export function driftPctPerC(circuit: Circuit, limits: Tolerances): Range | undefined {
  const change = changeFromNominal(circuit, limits);
  const changes = [-1, 1].map((way) => change(CENTRED, allAt(way), NOMINAL_CELSIUS + 1));
  return changes.every(Number.isFinite) ? rangeOf(changes as number[]) : undefined;
}
