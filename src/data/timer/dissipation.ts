import type { Circuit, PartName } from '../../types/circuit';
import { formulaTimes } from './formula';
import { thresholdVolts, triggerVolts } from './levels';
import { MIN_OHMS } from './parts';

/** What a common resistor takes. */
export const USUAL_WATTS = 0.25;

/** One resistor's average heat on the formula's cycle. A circuit that `staysLow` has no cycle. */
export function wattsIn(circuit: Circuit, part: PartName, staysLow = circuit.topology.oneShot): number {
  const { topology, vcc, c } = circuit;
  const all = topology.ohms(circuit);
  const others = topology.ohms({ ...circuit, [part]: 0 });
  const share = (whole = 0, rest = 0): number => (whole > 0 ? 1 - rest / whole : 0);

  const { pullUp = Infinity } = all;
  const lowWatts = (share(all.pullUp, others.pullUp) * vcc * vcc) / Math.max(pullUp, MIN_OHMS);
  const { high, low } = formulaTimes(circuit);
  if (staysLow || high + low === 0) return lowWatts;

  // Each resistor takes its share of the heat of moving C between the two levels.
  const [upper, lower] = [thresholdVolts(circuit), triggerVolts(circuit)];
  const [coulombs, meanVolts] = [c * (upper - lower), (upper + lower) / 2];
  const joules =
    coulombs * (vcc - meanVolts) * share(all.charge, others.charge) +
    coulombs * meanVolts * share(all.discharge, others.discharge);
  return (lowWatts * low + joules) / (high + low);
}

/** The most that the pin which empties C carries, apart from a brief dump with no resistor in its way. */
export function peakPinAmps(circuit: Circuit): number {
  const { topology, vcc } = circuit;
  const { discharge, pullUp = Infinity } = topology.ohms(circuit);
  const brief = topology.dumpsCharge || (!topology.fedFromOutput && circuit.r2 === 0);
  return (
    vcc / Math.max(pullUp, MIN_OHMS) + (brief ? 0 : thresholdVolts(circuit) / Math.max(discharge, MIN_OHMS))
  );
}
