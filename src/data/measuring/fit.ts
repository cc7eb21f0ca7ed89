import { cross, extent, max, min } from 'd3-array';
import type { Circuit, Parts } from '../../types/circuit';
import type { Reading } from '../../types/measuring';
import type { Times } from '../../types/timer';
import { parasiticsOf } from '../timer/parasitics';
import { realModel } from '../timer/realParts';
import { cycleOf, inTermsOf, phasesOf } from '../timer/target';
import { cycleTime, dutyPct } from '../timer/times';

const RESISTOR_TOLERANCE = 0.05;
const POT_TOLERANCE = 0.2;
/** For the meter and the chip's own error. */
const READING_SLACK = 0.02;
/** Published builds miss the model's ratio of high to low by up to this, and a meter's duty is good to half a point. */
const [RATIO_SLACK, DUTY_SLACK] = [1.15, 0.5];
const MOST_COARSE = 0.03;
/** A reading matches within this share of the time, and this many points of duty. */
const [MATCH, MATCH_POINTS] = [0.02, 1];

const coarsenessOf = ({ coarseness }: Reading, figure: 'main' | 'duty'): number =>
  Math.min(coarseness?.[figure] ?? 0, MOST_COARSE);

/** How many points of duty the reading's digits leave open. */
function coarsePoints(reading: Reading, phases: Times): number {
  const ofPeriod = reading.duty?.quantity === 'time' ? coarsenessOf(reading, 'main') : 0;
  return (coarsenessOf(reading, 'duty') + ofPeriod) * dutyPct(phases);
}

/** Whether a reading is what real parts give, with no call on their tolerances. */
export function isMatch(circuit: Circuit, reading: Reading): boolean {
  const times = realModel(circuit).times(circuit);
  const phases = phasesOf(reading);
  return (
    Math.abs(reading.value / inTermsOf(reading, cycleTime(circuit.topology, times)) - 1) <= MATCH &&
    (!phases || Math.abs(dutyPct(phases) - dutyPct(times)) <= MATCH_POINTS + coarsePoints(reading, phases))
  );
}

const withRatio = ({ high, low }: Times, scale: number): number =>
  high === Infinity ? 100 : dutyPct({ high: high * scale, low });

/** How far off a reading is, where 1 is as far as the parts' tolerances reach. */
export interface Fit {
  readonly cycle: number;
  readonly duty: number;
}

/** The circuit with each resistor at each end of its tolerance. */
function resistorCorners(circuit: Circuit): Parts[] {
  const { c, wiper, potOn } = circuit;
  const ends = (value: number, share: number): number[] =>
    value ? [value * (1 - share), value * (1 + share)] : [0];
  const pairs = cross(ends(circuit.r1, RESISTOR_TOLERANCE), ends(circuit.r2, RESISTOR_TOLERANCE));
  return cross(pairs, ends(circuit.pot, POT_TOLERANCE), ([r1, r2], pot) => ({
    r1,
    r2,
    pot,
    c,
    wiper,
    potOn,
  }));
}

/** Where `value` lies between `middle`, at 0, and the end of the range on its side, at 1. */
const reach = (value: number, middle: number, low: number, high: number): number =>
  value > middle ? (value - middle) / (Math.min(high, 1e9) - middle) : (middle - value) / (middle - low);

/** Runs the timing model on a circuit across its tolerances; nothing if it stalls or is far from the reading. */
export function fitOf(
  circuit: Circuit,
  cTolerance: number,
  reading: Reading,
  leakSiemens = 0,
): Fit | undefined {
  const { topology } = circuit;
  const model = realModel(circuit, { ...parasiticsOf(circuit), leakSiemens });
  const logCycle = (times: Times): number => Math.log(cycleTime(topology, times));
  const nominal = model.times(circuit);
  const read = Math.log(cycleOf(reading));
  if (!(Math.abs(read - logCycle(nominal)) < 1)) return undefined;

  const corners = [nominal, ...resistorCorners(circuit).map((parts) => model.times(parts))];
  const slack = READING_SLACK + coarsenessOf(reading, 'main');
  const [fastest, slowest] = extent(corners, logCycle) as [number, number];
  const shift = (scale: number): number =>
    logCycle(model.times({ ...circuit, c: circuit.c * scale })) - logCycle(nominal);
  const cycle = reach(
    read,
    logCycle(nominal),
    fastest + shift(1 - cTolerance) - slack,
    slowest + shift(1 + cTolerance) + slack,
  );

  const phases = phasesOf(reading);
  if (!phases) return { cycle, duty: 0 };
  const points = Math.max(coarsePoints(reading, phases), DUTY_SLACK);
  const duty = reach(
    dutyPct(phases),
    dutyPct(nominal),
    min(corners, (times) => withRatio(times, 1 / RATIO_SLACK))! - points,
    max(corners, (times) => withRatio(times, RATIO_SLACK))! + points,
  );
  return { cycle, duty };
}

export const fits = (fit: Fit | undefined): fit is Fit =>
  fit !== undefined && fit.cycle <= 1 && fit.duty <= 1;

export const misfit = ({ cycle, duty }: Fit): number => cycle ** 2 + duty ** 2;
