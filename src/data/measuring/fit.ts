import { cross, extent } from 'd3-array';
import type { Circuit, Parts } from '../../types/circuit';
import type { Target } from '../../types/target';
import type { Times } from '../../types/timer';
import { parasiticsOf } from '../timer/parasitics';
import { realModel } from '../timer/realParts';
import { cycleOf, phasesOf } from '../timer/target';
import { cycleTime, dutyPct } from '../timer/times';

const RESISTOR_TOLERANCE = 0.05;
const POT_TOLERANCE = 0.2;
/** For the meter and the chip's own error. */
const READING_SLACK = 0.02;
/** In points: for the model, and a hundredth of the duty for the meter. */
const dutySlack = (duty: number): number => 0.6 + duty / 100;
/** Assumed: a bipolar output sits 0.7 to 1.6 V under the supply, as builds of the square circuit show. */
const OUTPUT_DROP_SCALES = [0.5, 1.15];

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
const reach = (value: number, middle: number, min: number, max: number): number =>
  value > middle ? (value - middle) / (Math.min(max, 1e9) - middle) : (middle - value) / (middle - min);

/** Runs the timing model on a circuit across its tolerances; nothing if it stalls or is far from the reading. */
export function fitOf(
  circuit: Circuit,
  cTolerance: number,
  reading: Target,
  leakSiemens = 0,
): Fit | undefined {
  const { topology } = circuit;
  const parasitics = { ...parasiticsOf(circuit), leakSiemens };
  const model = realModel(circuit, parasitics);
  const logCycle = (times: Times): number => Math.log(cycleTime(topology, times));
  const nominal = model.times(circuit);
  const read = Math.log(cycleOf(reading));
  if (!(Math.abs(read - logCycle(nominal)) < 1)) return undefined;

  const models =
    topology.fedFromOutput && parasitics.outputDrop > 0
      ? OUTPUT_DROP_SCALES.map((scale) =>
          realModel(circuit, { ...parasitics, outputDrop: scale * parasitics.outputDrop }),
        )
      : [model];
  const corners = [nominal, ...cross(models, resistorCorners(circuit), ({ times }, parts) => times(parts))];
  const [fastest, slowest] = extent(corners, logCycle) as [number, number];
  const shift = (scale: number): number =>
    logCycle(model.times({ ...circuit, c: circuit.c * scale })) - logCycle(nominal);
  const cycle = reach(
    read,
    logCycle(nominal),
    fastest + shift(1 - cTolerance) - READING_SLACK,
    slowest + shift(1 + cTolerance) + READING_SLACK,
  );

  const phases = phasesOf(reading);
  if (!phases) return { cycle, duty: 0 };
  const [least, most] = extent(corners, (times) => (times.high === Infinity ? 100 : dutyPct(times))) as [
    number,
    number,
  ];
  const duty = reach(dutyPct(phases), dutyPct(nominal), least - dutySlack(least), most + dutySlack(most));
  return { cycle, duty };
}

export const fits = (fit: Fit | undefined): fit is Fit =>
  fit !== undefined && fit.cycle <= 1 && fit.duty <= 1;
