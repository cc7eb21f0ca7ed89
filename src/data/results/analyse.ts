import { sort } from 'd3-array';
import type { Circuit } from '../../types/circuit';
import type { Analysis, Times } from '../../types/timer';
import { tolerancePctOf } from '../parts/capacitors';
import { asBuilt, potEnds } from '../parts/timingParts';
import { departureOf } from '../timer/departure';
import { formulaModel } from '../timer/formula';
import { controlTooLow } from '../timer/levels';
import { parasiticsOf } from '../timer/parasitics';
import { realModel } from '../timer/realParts';
import { cycleTime, timesOf } from '../timer/times';
import { withCures } from '../warnings/cures';
import { leakyTimes, soundLeakSiemens } from '../warnings/leakage';
import { warningsOf } from '../warnings/warnings';

/** Both answers for a circuit, how they differ, and its warnings. */
export function analyse(circuit: Circuit): Analysis {
  const parasitics = parasiticsOf(circuit);
  const textbook = formulaModel(circuit);
  const model = controlTooLow(circuit) ? undefined : realModel(circuit, parasitics);
  const formula = textbook.timing(circuit);
  const real = model?.timing(asBuilt(circuit)) ?? { kind: 'unknown' };
  const ends = potEnds(circuit).map((end) => ({
    formula: textbook.times(end),
    real: model?.times(asBuilt(end)),
  }));
  return {
    circuit,
    formula,
    real,
    departure:
      real.kind === 'running' ? departureOf(circuit, parasitics, timesOf(formula), timesOf(real)) : undefined,
    ends: ends.length > 0 ? ends : undefined,
    warnings: withCures(circuit, warningsOf(circuit, model)),
  };
}

/** Real parts at their quickest and slowest, over C's tolerance with and without its leak. */
export function timesAcrossTolerance(circuit: Circuit): { quickest: Times; slowest: Times } {
  const share = tolerancePctOf(circuit) / 100;
  const corners = [1 - share, 1 + share].flatMap((scale) => {
    const leaks = new Set([0, scale * soundLeakSiemens(circuit)]);
    return [...leaks].map((siemens) => leakyTimes({ ...circuit, c: scale * circuit.c }, siemens));
  });
  const sorted = sort(corners, (times) => cycleTime(circuit.topology, times));
  return { quickest: sorted[0]!, slowest: sorted.at(-1)! };
}
