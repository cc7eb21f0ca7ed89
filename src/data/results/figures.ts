import { greatest } from 'd3-array';
import type { Circuit, Topology } from '../../types/circuit';
import type { Analysis, Both, Figures, Phase, Timing } from '../../types/timer';
import type { Quantity } from '../../types/values';
import { quiescentAmps } from '../parts/chipCurves';
import { drivenWhile } from '../parts/load';
import { asBuilt } from '../parts/timingParts';
import { acrossLoad } from '../timer/output';
import { realModel } from '../timer/realParts';
import { dutyPct, timesOf } from '../timer/times';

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
  batteryLife: 'time',
  outputHigh: 'voltage',
  outputLow: 'voltage',
  loadVolts: 'voltage',
  loadCurrent: 'current',
};

type FigureNames = readonly [main: keyof Figures, ...(keyof Figures)[]];

const ONE_SHOT: FigureNames = [
  'high',
  'tauCharge',
  'tauDischarge',
  'supplyDischarging',
  'supplyAverage',
  'batteryLife',
  'outputHigh',
  'outputLow',
];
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
export function figureNames({ oneShot, filtered }: Topology, loaded = false): FigureNames {
  const names = oneShot ? ONE_SHOT : filtered ? FILTERED : OSCILLATOR;
  return loaded ? [...names, 'loadVolts', 'loadCurrent'] : names;
}

/** 1000 mAh. */
const BATTERY_COULOMBS = 3600;

/** With a diode the time constant changes along the curve; this is the one that C spends longest on. */
const timeConstant = ({ arcs }: Phase): number => greatest(arcs, (arc) => arc.duration)!.tau;

/** The numbers that the readout shows for one answer. A monostable's average current is over its pulse. */
export function figuresOf(circuit: Circuit, timing: Timing): Figures {
  const { topology, chip, vcc, c } = circuit;
  const times = timesOf(timing);
  const { high, low } = times;
  const quiescent = quiescentAmps(chip, vcc);
  const { outputVolts, loadAmps } = timing;
  const supplyDischarging = quiescent + timing.dischargeAmps + (loadAmps?.low ?? 0);
  const swing = timing.low.arcs[0]!.from - timing.high.arcs[0]!.from;
  const supplyCharging = quiescent - chip.highOutputSavingA + (c * swing) / high + (loadAmps?.high ?? 0);
  const duty = dutyPct(times);
  const share = duty / 100;
  const periodic = (figure: number): number | null => (topology.oneShot ? null : figure);

  const average = periodic(share * supplyCharging + (1 - share) * supplyDischarging);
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
    supplyAverage: average ?? supplyCharging,
    outputAverage: periodic(share * outputVolts.high + (1 - share) * outputVolts.low),
    batteryLife: BATTERY_COULOMBS / (average ?? supplyDischarging),
    outputHigh: outputVolts.high,
    outputLow: outputVolts.low,
    loadVolts: loadAmps ? acrossLoad(circuit, outputVolts[drivenWhile(circuit)]) : null,
    loadCurrent: loadAmps ? Math.max(loadAmps.high, loadAmps.low) : null,
  };
}

/** The supply current of real parts, if they run: the average, or a monostable's at rest. */
export function supplyAmps(circuit: Circuit): number | undefined {
  const built = asBuilt(circuit);
  const timing = realModel(built).timing(built);
  if (timing.kind !== 'running') return undefined;
  return figuresOf(built, timing)[circuit.topology.oneShot ? 'supplyDischarging' : 'supplyAverage'];
}

export const answersOf = ({ circuit, formula, real }: Analysis): Both<Figures> => ({
  formula: { ...figuresOf(circuit, formula), batteryLife: null },
  real: real.kind === 'running' ? figuresOf(asBuilt(circuit), real) : undefined,
});
