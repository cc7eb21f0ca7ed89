import type { Circuit } from '../../types/timer';
import type { MonteCarlo, ToleranceRun, Tolerances } from '../../types/tolerance';
import { realModel } from './realParts';
import { cycleTime, measure } from './times';
import { cornersOf, driftPctPerC, partsAt, sensitivitiesOf } from './tolerance';

/** A quarter of a frame, so that touches and drawing get their turn between slices. */
const SLICE_MS = 4;
const RUNS_PER_CLOCK_CHECK = 20;

interface RunControls {
  readonly random: () => number;
  readonly now: () => number;
  readonly onProgress?: (fraction: number) => void;
  readonly signal?: AbortSignal;
}

const nextTurn = (): Promise<void> => new Promise((resolve) => setTimeout(resolve, 0));

async function monteCarlo(
  circuit: Circuit,
  limits: Tolerances,
  controls: RunControls,
): Promise<MonteCarlo | undefined> {
  const { random, now, onProgress, signal } = controls;
  const { times } = realModel(circuit);
  const samples: number[] = [];
  let done = 0;
  while (done < limits.runs) {
    await nextTurn();
    if (signal?.aborted) return undefined;
    const deadline = now() + SLICE_MS;
    do {
      const offsets = { r1: 2 * random() - 1, r2: 2 * random() - 1, c: 2 * random() - 1 };
      const parts = partsAt(
        circuit,
        limits,
        offsets,
        limits.tempMin + random() * (limits.tempMax - limits.tempMin),
      );
      const unit = times(parts, parts);
      if (cycleTime(circuit.mode, unit) < Infinity) samples.push(measure(circuit.mode, unit));
      done += 1;
    } while (done < limits.runs && (done % RUNS_PER_CLOCK_CHECK !== 0 || now() < deadline));
    onProgress?.(done / limits.runs);
  }
  return { samples, stalled: limits.runs - samples.length };
}

/** The whole tolerance analysis, with parts and temperature drawn uniformly. Gives nothing if cancelled. */
export async function runTolerance(
  circuit: Circuit,
  tolerances: Tolerances,
  controls: RunControls,
): Promise<ToleranceRun | undefined> {
  const drawn = await monteCarlo(circuit, tolerances, controls);
  return (
    drawn && {
      ...drawn,
      tolerances,
      corners: cornersOf(circuit, tolerances),
      sensitivities: sensitivitiesOf(circuit, tolerances),
      driftPctPerC: driftPctPerC(circuit, tolerances),
    }
  );
}
