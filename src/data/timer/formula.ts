import type { Circuit, Parts, Setup } from '../../types/circuit';
import type { Phase, Times, Timing, TimingModel } from '../../types/timer';
import { thresholdVolts, triggerVolts } from './levels';

interface FormulaModel extends TimingModel {
  readonly timing: (parts: Parts) => Timing;
}

const phase = (duration: number, from: number, target: number, tau: number): Phase => ({
  duration,
  arcs: [{ duration, from, target, tau }],
});

/** The textbook answer. One logarithm covers every circuit: it is ln 2 from ⅓ Vcc and ln 3 from 0 V. */
export function formulaModel(setup: Setup): FormulaModel {
  const { vcc } = setup;
  const { oneShot, ohms } = setup.topology;
  const upper = thresholdVolts(setup);
  const lower = oneShot ? 0 : triggerVolts(setup);
  const tausToThreshold = (from: number): number => Math.log((vcc - from) / (vcc - upper));
  const highTaus = tausToThreshold(lower);

  function times(parts: Parts, discharging = parts): Times {
    const up = ohms(parts);
    const down = discharging === parts ? up : ohms(discharging);
    return {
      high: highTaus * up.charge * parts.c,
      low: oneShot ? Infinity : Math.LN2 * down.discharge * discharging.c,
    };
  }

  function timing(parts: Parts): Timing {
    const { high, low } = times(parts);
    const { charge, discharge, pullUp = Infinity } = ohms(parts);
    const tau = charge * parts.c;
    return {
      kind: 'running',
      high: phase(high, lower, vcc, tau),
      low: phase(low, upper, 0, discharge * parts.c),
      firstHigh: phase(tausToThreshold(0) * tau, 0, vcc, tau),
      outputVolts: { high: vcc, low: 0 },
      dischargeAmps: vcc / pullUp,
    };
  }

  return { timing, times };
}

export const formulaTimes = (circuit: Circuit): Times => formulaModel(circuit).times(circuit);
