import { cross, extent, max, min } from 'd3-array';
import type { Circuit, Parts } from '../../types/circuit';
import type { Target } from '../../types/target';
import type { Times } from '../../types/timer';
import type { Quantity, Unit } from '../../types/values';
import { parasiticsOf } from '../timer/parasitics';
import { realModel } from '../timer/realParts';
import { cycleOf, phasesOf } from '../timer/target';
import { cycleTime, dutyPct } from '../timer/times';
import { entryOf } from '../values/entry';

const RESISTOR_TOLERANCE = 0.05;
const POT_TOLERANCE = 0.2;
/** For the meter and the chip's own error. */
const READING_SLACK = 0.02;
/** Published builds miss the model's ratio of high to low by up to this, and a meter's duty is good to half a point. */
const [RATIO_SLACK, DUTY_SLACK] = [1.15, 0.5];
const MOST_COARSE = 0.03;

/** Half of a figure's last digit, as its field shows it, and as a share of it. */
function coarseness({ value, quantity, unit }: { value: number; quantity: Quantity; unit?: Unit }): number {
  const digits = entryOf(value, quantity, unit).text.replace(/\D/g, '');
  return Math.min(0.5 / Number(digits), MOST_COARSE);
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
  reading: Target,
  leakSiemens = 0,
): Fit | undefined {
  const { topology } = circuit;
  const model = realModel(circuit, { ...parasiticsOf(circuit), leakSiemens });
  const logCycle = (times: Times): number => Math.log(cycleTime(topology, times));
  const nominal = model.times(circuit);
  const read = Math.log(cycleOf(reading));
  if (!(Math.abs(read - logCycle(nominal)) < 1)) return undefined;

  const corners = [nominal, ...resistorCorners(circuit).map((parts) => model.times(parts))];
  const slack = READING_SLACK + coarseness(reading);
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
  const coarse = coarseness(reading.duty!) + (reading.duty!.quantity === 'time' ? coarseness(reading) : 0);
  const points = Math.max(coarse * dutyPct(phases), DUTY_SLACK);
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
