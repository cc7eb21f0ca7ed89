import type { Circuit } from '../../types/circuit';
import type { Analysis, Times } from '../../types/timer';
import { tolerancePctOf } from './capacitors';
import { departureOf } from './departure';
import { formulaModel } from './formula';
import { controlTooLow } from './levels';
import { parasiticsOf } from './parasitics';
import { asBuilt, potEnds } from './parts';
import { realModel } from './realParts';
import { timesOf } from './times';
import { warningsOf } from './warnings';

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
    warnings: warningsOf(circuit, model),
  };
}

/** Real parts with C at each end of its tolerance, the smaller first. */
export function timesAcrossTolerance(circuit: Circuit): Times[] {
  const { times } = realModel(circuit);
  const share = tolerancePctOf(circuit) / 100;
  return [1 - share, 1 + share].map((scale) => times({ ...circuit, c: circuit.c * scale }));
}
