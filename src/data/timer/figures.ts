import { greatest } from 'd3-array';
import type { Analysis, Answers, Circuit, Figures, Phase, Timing } from '../../types/timer';
import { quiescentAmps } from './chipCurves';
import { dutyPct, timesOf } from './times';

/** With a diode the time constant changes along the curve; this is the one that C spends longest on. */
const timeConstant = ({ arcs }: Phase): number => greatest(arcs, (arc) => arc.duration)!.tau;

/** The numbers that the readout shows for one answer. A monostable's average current is over its pulse. */
function figuresOf({ mode, chip, vcc, c }: Circuit, timing: Timing): Figures {
  const times = timesOf(timing);
  const { high, low } = times;
  const quiescent = quiescentAmps(chip, vcc);
  const supplyDischarging = quiescent + timing.dischargeAmps;
  const swing = timing.low.arcs[0]!.from - timing.high.arcs[0]!.from;
  const supplyCharging = quiescent - chip.highOutputSavingA + (c * swing) / high;
  const duty = dutyPct(times);
  const share = duty / 100;
  const periodic = (figure: number): number | null => (mode === 'mono' ? null : figure);

  return {
    frequency: periodic(1 / (high + low)),
    period: periodic(high + low),
    high,
    low: periodic(low),
    duty: periodic(duty),
    firstHigh: periodic(timing.firstHigh.duration),
    tauCharge: timeConstant(timing.high),
    tauDischarge: timeConstant(timing.low) || null,
    supplyDischarging,
    supplyAverage: periodic(share * supplyCharging + (1 - share) * supplyDischarging) ?? supplyCharging,
    outputAverage: mode === 'pwm' ? share * timing.outputVolts : null,
  };
}

export const answersOf = ({ circuit, formula, real }: Analysis): Answers => ({
  formula: figuresOf(circuit, formula),
  real: real.kind === 'running' ? figuresOf(circuit, real) : undefined,
});
