import type { PartName, Parts } from './timer';

export interface Tolerances {
  readonly rTolPct: number;
  readonly cTolPct: number;
  readonly tempMin: number;
  readonly tempMax: number;
  readonly tcRppm: number;
  readonly tcCppm: number;
  readonly runs: number;
}

export interface Range {
  readonly min: number;
  readonly max: number;
}

/** "Measure" is the frequency, or a monostable's pulse length. */
export interface Corners {
  readonly total: number;
  readonly stalled: number;
  /** Over the corners that run; absent when none does. */
  readonly running?: {
    readonly measure: Range;
    readonly duty?: Range;
    readonly fastest: Parts;
    readonly slowest: Parts;
  };
}

/** The change in the measure at each end of one part's tolerance; `null` where that end stalls. */
export interface Sensitivity {
  readonly part: PartName;
  readonly atMinPct: number | null;
  readonly atMaxPct: number | null;
  /** From one end to the other, leaving out an end that stalls. */
  readonly pct: number;
}

export interface MonteCarlo {
  /** The measure of each run that did not stall. */
  readonly samples: readonly number[];
  readonly stalled: number;
}

export interface ToleranceRun extends MonteCarlo {
  readonly tolerances: Tolerances;
  readonly corners: Corners;
  readonly sensitivities: readonly Sensitivity[];
  readonly driftPctPerC: number | null;
}
