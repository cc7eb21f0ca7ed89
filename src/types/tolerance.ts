import type { PartName, Parts } from './circuit';

export interface Tolerances {
  readonly rTolPct: number;
  readonly potTolPct: number;
  readonly cTolPct: number;
  readonly tempMin: number;
  readonly tempMax: number;
  /** Always taken both ways, as resistor datasheets state it. */
  readonly tcRppm: number;
  readonly tcCppm: number;
  readonly tcCBothWays?: boolean;
  readonly runs: number;
}

export interface Range {
  readonly min: number;
  readonly max: number;
}

/** All that differs from one built unit to the next. */
export type Variable = PartName | 'chip';

/** One built circuit, at one temperature. */
export interface BuiltUnit extends Parts {
  readonly celsius: number;
}

export interface Corners {
  readonly total: number;
  readonly stalled: number;
  /** What C's leak, which the run leaves out, could do. */
  readonly leak?: 'stall' | 'shift';
  /** Over the corners that run; absent when none does. */
  readonly running?: {
    /** The frequency, or a monostable's pulse. */
    readonly main: Range;
    /** The least and the most. An end that runs into a stall is absent. */
    readonly duty?: readonly (number | undefined)[];
    readonly fastest: BuiltUnit;
    readonly slowest: BuiltUnit;
  };
}

/** The change in the main figure at each end of one tolerance; `null` where that end stalls. */
export interface Sensitivity {
  readonly variable: Variable;
  readonly atMinPct: number | null;
  readonly atMaxPct: number | null;
  /** From one end to the other, leaving out an end that stalls. */
  readonly pct: number;
}

export interface ToleranceRun {
  /** The main figure of each run that did not stall. */
  readonly samples: readonly number[];
  readonly stalled: number;
  readonly tolerances: Tolerances;
  /** The main figure with every part at its marked value; absent if that stalls. */
  readonly nominal?: number;
  readonly corners: Corners;
  readonly sensitivities: readonly Sensitivity[];
  /** The least and the most, as the tempcos go one way or the other. */
  readonly driftPctPerC?: Range;
  readonly chipErrorPct: number;
  readonly chipDriftPpm?: number;
  /** Whether a diode's temperature is among what was varied. */
  readonly countsDiode: boolean;
  /** The resistors that are taken at 1 %, because their values are sold no looser. */
  readonly onePercent: readonly PartName[];
}
