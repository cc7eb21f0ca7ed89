import type { Circuit, Parts, Setup, Stall, Times, Warning } from '../../types/timer';
import { extended } from './chipCurves';
import { chargingOhms, thresholdVolts } from './levels';

export const MIN_USUAL_OHMS = 1e3;
/** Capacitors above this are taken to be electrolytic. */
export const MAX_UNPOLARISED_FARADS = 1e-6;
const RESISTOR_WATTS = 0.25;

/** An aluminium electrolytic's usual limit: 0.01·C·V, and at least 3 µA. The supply stands in for its rating. */
const electrolyticLeakage = (farads: number, volts: number): number => Math.max(3e-6, 0.01 * farads * volts);

function powerWarnings(circuit: Circuit, { high, low }: Times, stall?: Stall): Warning[] {
  const { mode, chip, vcc, r1, r2, c } = circuit;
  const upper = thresholdVolts(circuit);
  const dischargingWatts = (vcc * vcc) / r1;
  // The heat of charging C from the trigger level to the threshold, of which R1 takes its share.
  const chargingJoules = (c * (upper / 2) * (vcc - 0.75 * upper) * r1) / chargingOhms(mode, circuit);
  const staysLow = mode === 'mono' || stall?.reason === 'cannotDischarge';
  const watts = staysLow ? dischargingWatts : (dischargingWatts * low + chargingJoules) / (high + low);
  // Every monostable dumps C straight into the pin for a moment, so only its steady current counts.
  const amps = vcc / r1 + (mode === 'mono' ? 0 : upper / r2);

  if (watts > RESISTOR_WATTS)
    return [{ code: 'power', reason: 'resistor', actual: watts, limit: RESISTOR_WATTS }];
  return amps > chip.maxPinA ? [{ code: 'power', reason: 'pin', actual: amps, limit: chip.maxPinA }] : [];
}

/** Takes the formula's times. Smaller resistors never clear this warning. */
export function speedWarnings({ mode, chip }: Setup, { high, low }: Times): Warning[] {
  if (mode === 'mono') {
    return chip.minPulseS && high < chip.minPulseS
      ? [{ code: 'too-fast', reason: 'pulse', limit: chip.minPulseS }]
      : [];
  }
  return 1 / (high + low) > chip.maxFreqHz
    ? [{ code: 'too-fast', reason: 'frequency', limit: chip.maxFreqHz }]
    : [];
}

/** Larger resistors never clear these warnings. */
export function leakageWarnings(setup: Setup, parts: Parts): Warning[] {
  const { mode, chip, vcc } = setup;
  const warnings: Warning[] = [];
  const ohms = chargingOhms(mode, parts);
  const limit = chip.maxChargingOhms ? extended(chip.maxChargingOhms, vcc) : Infinity;
  if (ohms > limit) warnings.push({ code: 'chip-leakage', limit });

  const leakage = electrolyticLeakage(parts.c, vcc);
  const charging = (vcc - thresholdVolts(setup)) / ohms;
  if (parts.c > MAX_UNPOLARISED_FARADS && leakage > charging / 2) {
    warnings.push({ code: 'capacitor-leakage', leakage, charging });
  }
  return warnings;
}

/** The gravest comes first. */
export function warningsOf(circuit: Circuit, formula: Times, stall?: Stall): Warning[] {
  const smallest = circuit.mode === 'mono' ? circuit.r1 : Math.min(circuit.r1, circuit.r2);
  return [
    ...(stall ? [{ code: 'stalls', reason: stall.reason } as const] : []),
    ...powerWarnings(circuit, formula, stall),
    ...speedWarnings(circuit, formula),
    ...(smallest < MIN_USUAL_OHMS ? [{ code: 'low-resistance' } as const] : []),
    ...leakageWarnings(circuit, circuit),
  ];
}
