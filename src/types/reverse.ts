import type { Circuit, Parts, ResistorName, Setup } from './circuit';
import type { Target } from './target';
import type { Answer, Times, Warning } from './timer';
import type { Range } from './tolerance';
import type { ResistorSeries } from './values';

export type Capacitor = Pick<Circuit, 'c' | 'dielectric' | 'measuredC'>;

export interface ReverseQuery {
  readonly setup: Setup;
  readonly target: Target;
  readonly series: ResistorSeries;
  readonly windowPct: number;
  readonly aim: Answer;
  readonly capacitors: readonly Capacitor[];
  /** A pot that stays as it is. */
  readonly pot?: Pick<Parts, 'pot' | 'wiper' | 'potOn'>;
  /** The values to try, in rising order, in place of the whole series. */
  readonly resistors?: Readonly<Record<ResistorName, readonly number[]>>;
  /** The duties that will do where the target gives none, in place of the usual ones. */
  readonly duties?: readonly Range[];
  /** Warnings that count against no row. */
  readonly tolerated?: readonly Warning['code'][];
  readonly mostRows?: number;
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
