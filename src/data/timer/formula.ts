import type { Circuit, Parts, Phase, Setup, Times, Timing, TimingModel } from '../../types/timer';
import { chargingOhms, thresholdVolts } from './levels';

interface FormulaModel extends TimingModel {
  readonly timing: (parts: Parts) => Timing;
}

const phase = (duration: number, from: number, target: number, tau: number): Phase => ({
  duration,
  arcs: [{ duration, from, target, tau }],
});

/** The textbook answer. One logarithm covers all three modes: it is ln 2 from ⅓ Vcc and ln 3 from 0 V. */
export function formulaModel(setup: Setup): FormulaModel {
  const { mode, vcc } = setup;
  const upper = thresholdVolts(setup);
  const lower = mode === 'mono' ? 0 : upper / 2;
  const tausToThreshold = (from: number): number => Math.log((vcc - from) / (vcc - upper));
  const highTaus = tausToThreshold(lower);

  const times = (charging: Parts, discharging: Parts): Times => ({
    high: highTaus * chargingOhms(mode, charging) * charging.c,
    low: mode === 'mono' ? Infinity : Math.LN2 * discharging.r2 * discharging.c,
  });

  function timing(parts: Parts): Timing {
    const { high, low } = times(parts, parts);
    const tau = chargingOhms(mode, parts) * parts.c;
    return {
      kind: 'running',
      high: phase(high, lower, vcc, tau),
      low: phase(low, upper, 0, parts.r2 * parts.c),
      firstHigh: phase(tausToThreshold(0) * tau, 0, vcc, tau),
      outputVolts: vcc,
      dischargeAmps: vcc / parts.r1,
    };
  }

  return { timing, times };
}

export const formulaTimes = (circuit: Circuit): Times => formulaModel(circuit).times(circuit, circuit);
