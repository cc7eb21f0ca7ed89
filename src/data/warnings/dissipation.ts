import type { Circuit, PartName } from '../../types/circuit';
import { transistorOhms } from '../parts/chipCurves';
import { MIN_OHMS } from '../parts/timingParts';
import { atLeastContact } from '../timer/drive';
import { formulaTimes } from '../timer/formula';
import { thresholdVolts, triggerVolts } from '../timer/levels';
import { outputLevel } from '../timer/output';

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

/** Assumed: a capacitor up to this empties too briefly to harm the discharge pin. */
const BRIEF_FARADS = 1e-6;

/** The most that the pin which moves C carries, and its rating. A monostable's dump is the datasheets' own circuit. */
export function pinStress(circuit: Circuit): { actual: number; limit: number } {
  const { topology, chip, vcc, c } = circuit;
  const { discharge, pullUp = Infinity } = topology.ohms(circuit);
  const [upper, lower, toC] = [thresholdVolts(circuit), triggerVolts(circuit), atLeastContact(discharge)];
  if (topology.fedFromOutput) {
    const sourced = (outputLevel(circuit, 'high', toC, lower) - lower) / toC;
    return sourced > chip.maxSourceA
      ? { actual: sourced, limit: chip.maxSourceA }
      : { actual: (upper - outputLevel(circuit, 'low', toC, upper)) / toC, limit: chip.maxPinA };
  }
  const [fromSupply, fromC] = [
    1 / atLeastContact(pullUp),
    topology.oneShot || c <= BRIEF_FARADS ? 0 : 1 / toC,
  ];
  const shorted = vcc * fromSupply + upper * fromC;
  return {
    actual: shorted / (1 + transistorOhms(chip.dischargeOhms, vcc) * (fromSupply + fromC)),
    limit: chip.maxPinA,
  };
}
