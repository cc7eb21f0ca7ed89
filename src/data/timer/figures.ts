import { greatest } from 'd3-array';
import type { Circuit, Topology } from '../../types/circuit';
import type { Analysis, Both, Figures, Phase, Timing } from '../../types/timer';
import type { Quantity } from '../../types/values';
import { quiescentAmps } from './chipCurves';
import { asBuilt } from './parts';
import { dutyPct, timesOf } from './times';

export const FIGURE_QUANTITIES: Readonly<Record<keyof Figures, Quantity>> = {
  frequency: 'frequency',
  duty: 'percent',
  high: 'time',
  low: 'time',
  period: 'time',
  firstHigh: 'time',
  tauCharge: 'time',
  tauDischarge: 'time',
  supplyDischarging: 'current',
  supplyAverage: 'current',
  outputAverage: 'voltage',
};

type FigureNames = readonly [main: keyof Figures, ...(keyof Figures)[]];

const ONE_SHOT: FigureNames = ['high', 'tauCharge', 'tauDischarge', 'supplyDischarging', 'supplyAverage'];
const OSCILLATOR: FigureNames = [
  'frequency',
  'duty',
  'high',
  'low',
  'period',
  'firstHigh',
  ...ONE_SHOT.slice(1),
];
const FILTERED: FigureNames = [...OSCILLATOR, 'outputAverage'];

/** The figures that a circuit has, with the most wanted first. */
export const figureNames = ({ oneShot, filtered }: Topology): FigureNames =>
  oneShot ? ONE_SHOT : filtered ? FILTERED : OSCILLATOR;

/** With a diode the time constant changes along the curve; this is the one that C spends longest on. */
const timeConstant = ({ arcs }: Phase): number => greatest(arcs, (arc) => arc.duration)!.tau;

/** The numbers that the readout shows for one answer. A monostable's average current is over its pulse. */
export function figuresOf({ topology, chip, vcc, c }: Circuit, timing: Timing): Figures {
  const times = timesOf(timing);
  const { high, low } = times;
  const quiescent = quiescentAmps(chip, vcc);
  const supplyDischarging = quiescent + timing.dischargeAmps;
  const swing = timing.low.arcs[0]!.from - timing.high.arcs[0]!.from;
  const supplyCharging = quiescent - chip.highOutputSavingA + (c * swing) / high;
  const duty = dutyPct(times);
  const share = duty / 100;
  const periodic = (figure: number): number | null => (topology.oneShot ? null : figure);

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
    outputAverage: periodic(share * timing.outputVolts),
  };
}

export const answersOf = ({ circuit, formula, real }: Analysis): Both<Figures> => ({
  formula: figuresOf(circuit, formula),
  real: real.kind === 'running' ? figuresOf(asBuilt(circuit), real) : undefined,
});
