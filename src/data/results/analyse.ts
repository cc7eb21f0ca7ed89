import type { Circuit } from '../../types/circuit';
import type { Analysis } from '../../types/timer';
import { asBuilt, potEnds } from '../parts/timingParts';
import { departureOf } from '../timer/departure';
import { formulaModel } from '../timer/formula';
import { controlTooLow } from '../timer/levels';
import { parasiticsOf } from '../timer/parasitics';
import { realModel } from '../timer/realParts';
import { timesOf } from '../timer/times';
import { withCures } from '../warnings/cures';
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
