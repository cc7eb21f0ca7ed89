import type { Setup } from '../../types/circuit';

/** The voltage at which the output goes low. */
export const thresholdVolts = ({ vcc, vctl }: Pick<Setup, 'vcc' | 'vctl'>): number => vctl ?? (2 * vcc) / 3;

/** The voltage at which the output goes high. */
export const triggerVolts = (setup: Setup): number => thresholdVolts(setup) / 2;

export const controlTooLow = ({ chip, vctl }: Setup): boolean =>
  vctl !== undefined && vctl < (chip.minControlV ?? 0);

export const LEVELS = ['high', 'low'] as const;
