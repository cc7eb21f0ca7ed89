import type { Circuit, Setup } from './circuit';
import type { Target } from './target';
import type { Answer, Times, Warning } from './timer';
import type { ResistorSeries } from './values';

export type Capacitor = Pick<Circuit, 'c' | 'dielectric' | 'measuredC'>;

export interface ReverseQuery {
  readonly setup: Setup;
  readonly target: Target;
  readonly series: ResistorSeries;
  readonly windowPct: number;
  readonly aim: Answer;
  readonly capacitors: readonly Capacitor[];
}

export interface ReverseRow {
  readonly circuit: Circuit;
  readonly errorPct: number;
  /** Of the answer aimed at. */
  readonly times: Times;
  readonly warnings: readonly Warning[];
}

export interface ReverseResult {
  readonly rows: readonly ReverseRow[];
  readonly inWindow: boolean;
}
