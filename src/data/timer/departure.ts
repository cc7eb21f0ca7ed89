import { greatest } from 'd3-array';
import type { Circuit } from '../../types/circuit';
import type { Parasitics } from '../../types/physics';
import type { Cause, Departure, Times } from '../../types/timer';
import { asBuilt } from '../parts/timingParts';
import { formulaTimes } from './formula';
import { NO_PARASITICS, leakageAlone } from './parasitics';
import { realModel } from './realParts';
import { cycleTime, figureIn } from './times';

const STANDS_OUT_PCT = 5;

/** Whether the display gives the cause, and draws the answer that does not lead. */
export const standsOut = ({ pct }: Departure): boolean => Math.abs(pct) > STANDS_OUT_PCT;

/** The times with each cause as the only one. */
function timesByCause(circuit: Circuit, parasitics: Parasitics): [Cause, Times][] {
  const { triggerDelay, thresholdDelay, output } = parasitics;
  const alone: [Cause, Partial<Parasitics>][] = [
    ['leakage', leakageAlone(circuit)],
    ['diode', { diode: parasitics.diode }],
    ['delay', { triggerDelay, thresholdDelay }],
    ['discharge', { dischargeOhms: parasitics.dischargeOhms }],
    ['capacitance', { inputFarads: parasitics.inputFarads }],
    ['output', { output }],
    ['trigger', { heldFor: parasitics.heldFor }],
  ];
  const tried = alone.map(([cause, only]): [Cause, Times] => [
    cause,
    realModel(circuit, { ...NO_PARASITICS, ...only }).times(circuit),
  ]);
  return circuit.measuredC ? [...tried, ['measured', formulaTimes(asBuilt(circuit))]] : tried;
}

/** The largest departure, and the cause that moves that figure furthest when it is the only one. */
export function departureOf(
  circuit: Circuit,
  parasitics: Parasitics,
  formula: Times,
  real: Times,
): Departure {
  const pctOf = (name: Departure['figure']): number =>
    100 * (figureIn(name, real) / figureIn(name, formula) - 1);
  const names = circuit.topology.oneShot ? (['high'] as const) : (['frequency', 'high', 'low'] as const);
  // A phase that the formula gives as zero is infinitely far off, however brief. It counts only if the whole cycle is zero.
  const counted = names.filter(
    (name) => figureIn(name, formula) > 0 || cycleTime(circuit.topology, formula) === 0,
  );
  const figure = greatest(counted, (name) => Math.abs(pctOf(name)))!;
  const pct = pctOf(figure);
  const [cause] = greatest(
    timesByCause(circuit, parasitics),
    ([, times]) => Math.sign(pct) * figureIn(figure, times),
  )!;
  return { figure, pct, cause };
}
