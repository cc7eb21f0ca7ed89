import type { Circuit, Setup, Times, Warning } from './timer';
import type { ResistorSeries } from './values';

export type Aim = 'real' | 'formula';

export interface Target {
  /** `time` is the period, or a monostable's pulse. */
  readonly quantity: 'frequency' | 'time';
  readonly value: number;
  /** Absent for a monostable. */
  readonly dutyPct?: number;
}

export interface ReverseQuery {
  readonly setup: Setup;
  readonly target: Target;
  readonly series: ResistorSeries;
  readonly windowPct: number;
  readonly aim: Aim;
  readonly capacitors: readonly number[];
}

export interface ReverseRow {
  readonly circuit: Circuit;
  readonly errorPct: number;
  readonly formula: Times;
  readonly real: Times;
  readonly warnings: readonly Warning[];
}

export interface ReverseResult {
  readonly rows: readonly ReverseRow[];
  readonly inWindow: boolean;
}
