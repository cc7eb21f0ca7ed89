import type { Circuit } from '../../types/circuit';
import type { ToleranceRun, Tolerances } from '../../types/tolerance';
import { realModel } from '../timer/realParts';
import { cycleTime, mainFigure } from '../timer/times';
import {
  chipDriftPpm,
  chipErrorPct,
  hasSteeringDiode,
  type Offsets,
  resistorTolerancePct,
  unitModel,
  unitsOf,
} from './builtUnit';
import { cornersOf, driftPctPerC, sensitivitiesOf } from './corners';

/** A quarter of a frame, so that touches and drawing get their turn between slices. */
const SLICE_MS = 4;
const RUNS_PER_CLOCK_CHECK = 20;
/** Temperatures are drawn from so many even steps, since each needs its own diode curve. */
const TEMPERATURE_STEPS = 40;
const MODULUS = 2 ** 31 - 1;

interface RunControls {
  readonly now: () => number;
  readonly onProgress?: (fraction: number) => void;
  readonly signal?: AbortSignal;
}

const nextTurn = (): Promise<void> => new Promise((resolve) => setTimeout(resolve, 0));

/** Uniform from −1 to 1 (Park and Miller). The seed is fixed, so that the same inputs give the same histogram. */
function offsetSource(): () => number {
  let state = 555_555_555;
  return () => (2 * (state = (state * 48_271) % MODULUS)) / MODULUS - 1;
}

async function monteCarlo(
  circuit: Circuit,
  limits: Tolerances,
  controls: RunControls,
): Promise<number[] | undefined> {
  const { now, onProgress, signal } = controls;
  const { topology } = circuit;
  const { times } = unitModel(circuit);
  const unitAt = unitsOf(circuit, limits);
  const next = offsetSource();
  const draw = (): Offsets => ({ r1: next(), r2: next(), pot: next(), c: next(), chip: next() });
  const samples: number[] = [];
  let done = 0;
  while (done < limits.runs) {
    await nextTurn();
    if (signal?.aborted) return undefined;
    const deadline = now() + SLICE_MS;
    do {
      const share = (Math.floor((TEMPERATURE_STEPS * (next() + 1)) / 2) + 0.5) / TEMPERATURE_STEPS;
      const celsius = limits.tempMin + share * (limits.tempMax - limits.tempMin);
      const unit = times(unitAt(draw(), draw(), celsius));
      if (cycleTime(topology, unit) < Infinity) samples.push(mainFigure(topology, unit));
      done += 1;
    } while (done < limits.runs && (done % RUNS_PER_CLOCK_CHECK !== 0 || now() < deadline));
    onProgress?.(done / limits.runs);
  }
  return samples;
}

/** The whole tolerance analysis, on the marked values. Gives nothing if cancelled. */
export async function runTolerance(
  circuit: Circuit,
  tolerances: Tolerances,
  controls: RunControls,
): Promise<ToleranceRun | undefined> {
  const samples = await monteCarlo(circuit, tolerances, controls);
  if (!samples) return undefined;
  const nominal = realModel(circuit).times(circuit);
  const runs = cycleTime(circuit.topology, nominal) < Infinity;
  return {
    samples,
    stalled: tolerances.runs - samples.length,
    tolerances,
    nominal: runs ? mainFigure(circuit.topology, nominal) : undefined,
    corners: cornersOf(circuit, tolerances),
    sensitivities: sensitivitiesOf(circuit, tolerances),
    driftPctPerC: driftPctPerC(circuit, tolerances),
    chipErrorPct: chipErrorPct(circuit),
    chipDriftPpm: chipDriftPpm(circuit),
    countsDiode: hasSteeringDiode(circuit),
    onePercent: circuit.topology.resistors.filter(
      (name) => resistorTolerancePct(circuit[name], tolerances) !== tolerances.rTolPct,
    ),
  };
}
