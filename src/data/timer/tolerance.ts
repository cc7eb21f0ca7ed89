import { cross, extent, greatest, least, sort } from 'd3-array';
import type { Dielectric } from '../../types/saved';
import type { Circuit, PartName, Parts, Times } from '../../types/timer';
import type { Corners, Range, Sensitivity, Tolerances } from '../../types/tolerance';
import { partsOf } from './levels';
import { realModel } from './realParts';
import { cycleTime, dutyPct, measure } from './times';

const NOMINAL_CELSIUS = 25;

/** Rough starting points in ppm/°C, from each dielectric's change over its rated range. Ceramic is X7R. */
export const DIELECTRIC_TEMPCOS: Readonly<Record<Dielectric, number>> = {
  ceramic: 1500,
  c0g: 30,
  film: 600,
  electrolytic: 1000,
  tantalum: 1000,
  other: 200,
};

/** Where each part sits in its tolerance, from −1 to 1. */
type Offsets = Readonly<Record<PartName, number>>;
const CENTRED: Offsets = { r1: 0, r2: 0, c: 0 };

export function partsAt(nominal: Parts, limits: Tolerances, offsets: Offsets, celsius: number): Parts {
  const warming = (celsius - NOMINAL_CELSIUS) / 1e6;
  const resistorDrift = 1 + limits.tcRppm * warming;
  return {
    r1: nominal.r1 * (1 + (offsets.r1 * limits.rTolPct) / 100) * resistorDrift,
    r2: nominal.r2 * (1 + (offsets.r2 * limits.rTolPct) / 100) * resistorDrift,
    c: nominal.c * (1 + (offsets.c * limits.cTolPct) / 100) * (1 + limits.tcCppm * warming),
  };
}

/** Both ends of the range and, where opposite tempcos make R·C peak inside it, that temperature too. */
function extremeTemperatures({ tempMin, tempMax, tcRppm, tcCppm }: Tolerances): number[] {
  const peak = NOMINAL_CELSIUS - (1e6 * (tcRppm + tcCppm)) / (2 * tcRppm * tcCppm);
  return [...new Set([tempMin, tempMax, ...(peak > tempMin && peak < tempMax ? [peak] : [])])];
}

function rangeOf(values: number[]): Range {
  const [min, max] = extent(values) as [number, number];
  return { min, max };
}

/** Every combination of each part at its minimum and maximum, at each extreme of temperature. */
export function cornersOf(circuit: Circuit, limits: Tolerances, model = realModel(circuit)): Corners {
  const { mode } = circuit;
  const offsets = partsOf(mode).reduce<Offsets[]>(
    (sofar, part) => cross(sofar, [-1, 1], (others, end) => ({ ...others, [part]: end })),
    [CENTRED],
  );
  const corners = cross(offsets, extremeTemperatures(limits), (offset, celsius) => {
    const parts = partsAt(circuit, limits, offset, celsius);
    return { parts, times: model.times(parts, parts) };
  });
  const duration = ({ times }: { times: Times }): number => cycleTime(mode, times);
  const running = corners.filter((corner) => duration(corner) < Infinity);
  const counts = { total: corners.length, stalled: corners.length - running.length };
  if (running.length === 0) return counts;
  return {
    ...counts,
    running: {
      measure: rangeOf(running.map(({ times }) => measure(mode, times))),
      duty: mode === 'mono' ? undefined : rangeOf(running.map(({ times }) => dutyPct(times))),
      fastest: least(running, duration)!.parts,
      slowest: greatest(running, duration)!.parts,
    },
  };
}

/** The change in the measure from nominal, in percent; `null` if either circuit stalls. */
function changePct(circuit: Circuit, parts: Parts): number | null {
  const { times } = realModel(circuit);
  const [before, after] = [times(circuit, circuit), times(parts, parts)];
  if (cycleTime(circuit.mode, before) + cycleTime(circuit.mode, after) === Infinity) return null;
  return 100 * (measure(circuit.mode, after) / measure(circuit.mode, before) - 1);
}

/** Each part across its own tolerance, with the others nominal. One that can stall the circuit ranks first. */
export function sensitivitiesOf(circuit: Circuit, limits: Tolerances): Sensitivity[] {
  const rows = partsOf(circuit.mode).map((part): Sensitivity => {
    const at = (end: number): number | null =>
      changePct(circuit, partsAt(circuit, limits, { ...CENTRED, [part]: end }, NOMINAL_CELSIUS));
    const [atMinPct, atMaxPct] = [at(-1), at(1)];
    return { part, atMinPct, atMaxPct, pct: Math.abs((atMaxPct ?? 0) - (atMinPct ?? 0)) };
  });
  return sort(
    rows,
    (row) => row.atMinPct !== null && row.atMaxPct !== null,
    (row) => -row.pct,
  );
}

export const driftPctPerC = (circuit: Circuit, limits: Tolerances): number | null =>
  changePct(circuit, partsAt(circuit, limits, CENTRED, NOMINAL_CELSIUS + 1));
