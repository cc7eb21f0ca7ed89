import type { Mode, PartName, Parts, Setup } from '../../types/timer';

export const MODES = ['astable', 'mono', 'pwm'] as const satisfies readonly Mode[];

export const partsOf = (mode: Mode): readonly PartName[] =>
  mode === 'mono' ? ['r1', 'c'] : ['r1', 'r2', 'c'];

/** The voltage at which the output goes low. The trigger level is half of it. */
export const thresholdVolts = ({ vcc, vctl }: Setup): number => vctl ?? (2 * vcc) / 3;

/** The steering diode takes R2 out of the charging path. */
export const chargingOhms = (mode: Mode, { r1, r2 }: Parts): number => (mode === 'pwm' ? r1 : r1 + r2);
