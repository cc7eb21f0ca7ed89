import type { Chip, SupplyCurve } from '../../types/chip';

/** Straight lines between the points, with the first and last line carried on past the ends. */
export function extended(curve: SupplyCurve, vcc: number): number {
  if (curve.length === 1) return curve[0]![1];
  const next = curve.findIndex(([volts], index) => index > 0 && (volts >= vcc || index === curve.length - 1));
  const [lowVolts, low] = curve[next - 1]!;
  const [highVolts, high] = curve[next]!;
  return low + ((high - low) * (vcc - lowVolts)) / (highVolts - lowVolts);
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
