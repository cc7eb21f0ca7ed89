import { range } from 'd3-array';
import type { Chip, CurrentCurve, SupplyCurve } from '../../types/chip';

/** Straight lines between the points, with the first and last line carried on past the ends. */
export function extended(curve: SupplyCurve, vcc: number): number {
  if (curve.length === 1) return curve[0]![1];
  let next = 1;
  while (next < curve.length - 1 && curve[next]![0] < vcc) next += 1;
  const low = curve[next - 1]!;
  const high = curve[next]!;
  return low[1] + ((high[1] - low[1]) * (vcc - low[0])) / (high[0] - low[0]);
}

/** Straight lines between the points, level past the ends. For figures that flatten out as the supply rises. */
export const held = (curve: SupplyCurve, vcc: number): number =>
  extended(curve, Math.min(Math.max(vcc, curve[0]![0]), curve[curve.length - 1]![0]));

/** A transistor's conductance, not its resistance, grows about linearly with its drive. */
export const transistorOhms = (curve: SupplyCurve, vcc: number): number =>
  1 /
  held(
    curve.map(([volts, ohms]) => [volts, 1 / ohms]),
    vcc,
  );

export const quiescentAmps = (chip: Chip, vcc: number): number =>
  extended(
    chip.iqCurve.map((point) => [point.vcc, point.mA]),
    vcc,
  ) / 1000;

/** Straight lines on a log-log plot, level past the ends. */
const powerLaw = (curve: SupplyCurve, vcc: number): number =>
  Math.exp(
    held(
      curve.map(([volts, figure]) => [Math.log(volts), Math.log(figure)]),
      Math.log(vcc),
    ),
  );

/** A bipolar output, from its curves at some supplies. Each point moves in a straight line from one to the next. */
export const bipolarOutput =
  (...rows: [vcc: number, volts: number[], milliamps: number[]][]) =>
  (vcc: number): CurrentCurve =>
    rows[0]![1].map((_, point) => [
      held(
        rows.map(([supply, volts]) => [supply, volts[point]!]),
        vcc,
      ),
      held(
        rows.map(([supply, , milliamps]) => [supply, milliamps[point]! / 1000]),
        vcc,
      ),
    ]);

const CMOS_CHORDS = 20;
/** Assumed: a transistor's current levels off over its gate drive, which is this far under the supply. */
const GATE_THRESHOLD_V = 0.8;

/** A CMOS output: a resistance that saturates, `I = d / (R · (1 + d / K))`. */
export const cmosOutput =
  (ohms: SupplyCurve, knee?: SupplyCurve) =>
  (vcc: number): CurrentCurve => {
    const [r, k] = [powerLaw(ohms, vcc), knee ? powerLaw(knee, vcc) : vcc - GATE_THRESHOLD_V];
    return range(CMOS_CHORDS + 1).map((point) => {
      const drop = vcc * (point / CMOS_CHORDS) ** 2;
      return [drop, drop / (r * (1 + drop / k))];
    });
  };
