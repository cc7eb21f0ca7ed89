import type { Setup } from '../../types/circuit';
import type { ChargePath, Drive, Parasitics, Segment } from '../../types/physics';
import { NO_DIODE } from '../parts/diode';
import { MIN_OHMS } from '../parts/timingParts';
import { thresholdVolts } from './levels';

/** Across a diode that has no resistor beside it. SPICE adds a like conductance for the same reason. */
export const OPEN_OHMS = 1e14;

/** A pot turned to its end keeps about an ohm at the wiper, so no path is a perfect short. */
export const atLeastContact = (ohms: number): number => (ohms > MIN_OHMS ? ohms : MIN_OHMS);

/** The ways in which a chip at one supply can feed C. */
export function driveOf(setup: Setup, parasitics: Parasitics): Drive {
  const { topology, vcc } = setup;
  const senseVolts = thresholdVolts(setup) - parasitics.thresholdReach;
  const { dischargeOhms, dischargeLeakAmps, thresholdAmps, leakSiemens, output } = parasitics;
  // The threshold input is always on C; the trigger input too, unless it is a monostable's.
  const pinFarads = parasitics.inputFarads * (topology.oneShot ? 1 : 2);

  const path = (
    c: number,
    source: number,
    seriesOhms: number,
    diode: readonly Segment[] = NO_DIODE,
    shuntOhms = 0,
    leakAmps = 0,
  ): ChargePath => ({
    source,
    seriesOhms,
    shuntOhms,
    diode,
    farads: c + pinFarads,
    leakAmps,
    senseAmps: thresholdAmps,
    senseVolts,
    leakSiemens,
  });

  return {
    parasitics,
    dischargeOff(c, pullUp, ohms, diode, shuntOhms, leakAmps = 0) {
      const source = vcc + pullUp * (leakAmps - dischargeLeakAmps);
      return path(c, source, atLeastContact(pullUp) + ohms, diode, shuntOhms, leakAmps);
    },
    dischargeOn(c, pullUp, ohms, diode, shuntOhms, leakAmps = 0) {
      // The pull-up and the discharge transistor form a divider, so C falls towards a voltage above zero.
      const upper = atLeastContact(pullUp);
      const share = dischargeOhms / (upper + dischargeOhms);
      return path(c, (vcc + upper * leakAmps) * share, upper * share + ohms, diode, shuntOhms, leakAmps);
    },
    outputHigh: (c, ohms) => path(c, vcc, atLeastContact(ohms), output?.high, output && OPEN_OHMS),
    outputLow: (c, ohms) => path(c, 0, atLeastContact(ohms), output?.low, output && OPEN_OHMS),
  };
}
