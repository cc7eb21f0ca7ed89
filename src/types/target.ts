import type { Unit } from './values';

/** A signal that the user wants, or has measured. */
export interface Target {
  /** `time` is the period, or a monostable's pulse. */
  readonly quantity: 'frequency' | 'time';
  readonly value: number;
  /** Set where it was given in bpm, minutes or hours, so that answers can be too. */
  readonly unit?: Unit;
  /** Absent for a monostable, and where the duty is left open. */
  readonly duty?: { readonly quantity: 'percent' | 'time'; readonly value: number };
}
