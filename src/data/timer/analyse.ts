import { greatest } from 'd3-array';
import type { Analysis, Cause, Circuit, Times } from '../../types/timer';
import { FLAWLESS, type Flaws, flawsOf } from './flaws';
import { formulaModel } from './formula';
import { realModel } from './realParts';
import { measure, timesOf } from './times';
import { warningsOf } from './warnings';

export const STANDS_OUT_PCT = 2;

const CAUSES: readonly (readonly [Cause, (flaws: Flaws) => Partial<Flaws>])[] = [
  ['diode', ({ diode }) => ({ diode })],
  ['delay', ({ triggerDelay, thresholdDelay }) => ({ triggerDelay, thresholdDelay })],
  ['discharge', ({ dischargeOhms }) => ({ dischargeOhms })],
  ['capacitance', ({ inputFarads }) => ({ inputFarads })],
  ['leakage', ({ thresholdAmps, dischargeLeakAmps }) => ({ thresholdAmps, dischargeLeakAmps })],
];

/** The main cause is the flaw that moves the figure furthest when it is the only one. */
function departureOf(circuit: Circuit, flaws: Flaws, formula: Times, real: Times): Analysis['departure'] {
  const change = (figure: 'frequency' | 'high', times: Times): number =>
    100 *
      (figure === 'high'
        ? times.high / formula.high
        : measure('astable', times) / measure('astable', formula)) -
    100;
  const candidates = circuit.mode === 'mono' ? (['high'] as const) : (['frequency', 'high'] as const);
  const figure = candidates.find((candidate) => Math.abs(change(candidate, real)) > STANDS_OUT_PCT);
  if (!figure) return undefined;

  const pct = change(figure, real);
  const [cause] = greatest(CAUSES, ([, only]) => {
    const alone = realModel(circuit, { ...FLAWLESS, ...only(flaws) }).times(circuit, circuit);
    return Math.sign(pct) * change(figure, alone);
  })!;
  return { cause, figure, pct };
}

/** Both answers for a circuit, how they differ, and its warnings. */
export function analyse(circuit: Circuit): Analysis {
  const flaws = flawsOf(circuit);
  const formula = formulaModel(circuit).timing(circuit);
  const real = realModel(circuit, flaws).timing(circuit);
  const stalled = real.kind === 'stalled';
  return {
    circuit,
    formula,
    real,
    departure: stalled ? undefined : departureOf(circuit, flaws, timesOf(formula), timesOf(real)),
    warnings: warningsOf(circuit, timesOf(formula), stalled ? real : undefined),
  };
}
