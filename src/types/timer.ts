import type { ChipId } from './chip';
import type { Circuit, PartName, Parts, ResistorName, Topology } from './circuit';
import type { Unit } from './values';

/** The capacitor moving from `from` towards `target` along an exponential. */
export interface Arc {
  readonly duration: number;
  readonly from: number;
  readonly target: number;
  readonly tau: number;
}

/** One output level. A monostable's low phase lasts until the next trigger, so its duration is Infinity. */
export interface Phase {
  readonly duration: number;
  readonly arcs: readonly Arc[];
}

/** A figure while the output is high, and while it is low. */
export type Levels = Readonly<Record<'high' | 'low', number>>;

/** The formula's answer and the real-parts answer both have this shape. */
export interface Timing {
  readonly kind: 'running';
  readonly high: Phase;
  readonly low: Phase;
  /** The high phase after power-on, when C starts at 0 V. */
  readonly firstHigh: Phase;
  readonly outputVolts: Levels;
  /** Absent with no load, and from the formula. */
  readonly loadAmps?: Levels;
  /** The current from the supply into the discharge pin while it conducts. */
  readonly dischargeAmps: number;
}

export interface Stall {
  readonly kind: 'stalled';
  readonly reason: 'cannotCharge' | 'cannotDischarge';
  /** From power-on. The last never ends, and its output is high only if C cannot charge. */
  readonly phases: readonly Phase[];
  readonly outputVolts: Levels;
}

/** Phase lengths alone, for the searches. A phase that never ends is Infinity. */
export interface Times {
  readonly high: number;
  readonly low: number;
}

export interface TimingModel {
  readonly timing: (parts: Parts) => Timing | Stall;
  /** Passing other parts for the discharge gives bounds over a range of parts. */
  readonly times: (parts: Parts, discharging?: Parts) => Times;
}

export type Answer = 'formula' | 'real';

/** `null` marks a figure that the circuit does not have. */
export interface Figures {
  readonly frequency: number | null;
  readonly period: number | null;
  readonly high: number;
  readonly low: number | null;
  readonly duty: number | null;
  readonly firstHigh: number | null;
  readonly tauCharge: number;
  readonly tauDischarge: number | null;
  readonly supplyDischarging: number;
  readonly supplyAverage: number;
  readonly outputAverage: number | null;
  /** On 1000 mAh; for a monostable, at rest. The formula, which knows no load, gives none. */
  readonly batteryLife: number | null;
  readonly outputHigh: number;
  readonly outputLow: number;
  /** While the load conducts. An LED's voltage includes its resistor's. */
  readonly loadVolts: number | null;
  readonly loadCurrent: number | null;
}

/** Which figure a circuit's results lead with, and in what unit. */
export interface Terms {
  readonly main: 'frequency' | 'period' | 'high';
  /** Of the main figure, where that was asked for in bpm, minutes or hours. */
  readonly unit?: Unit;
  /** The duty was asked for as a high time. */
  readonly byHighTime?: boolean;
}

/** Real parts are absent when they give no figure. */
export interface Both<Value> {
  readonly formula: Value;
  readonly real?: Value;
}

export type Cause =
  'leakage' | 'diode' | 'delay' | 'discharge' | 'capacitance' | 'output' | 'trigger' | 'measured';

export interface Departure {
  readonly figure: 'frequency' | 'high' | 'low';
  /** Infinity where the formula gives no time at all, as at the end of a pot. */
  readonly pct: number;
  readonly cause: Cause;
}

/** Changes that are made together. */
export interface Cure {
  /** The load is driven through a transistor. */
  readonly transistor?: boolean;
  readonly resistor?: { readonly name: ResistorName | 'load'; readonly ohms: number };
  readonly chip?: ChipId;
  readonly topology?: Topology;
}

/** Only an analysis works out the cause and the cure, which the searches have no use for. */
export type Warning = Fault & {
  readonly byLoad?: boolean;
  /** It clears this warning and raises no other. */
  readonly cure?: Cure;
};

type Fault =
  | { readonly code: 'low-resistance'; readonly part: ResistorName }
  | {
      readonly code: 'power';
      /** The resistor that overheats; absent when it is a pin that carries too much. */
      readonly part?: PartName;
      readonly actual: number;
      readonly limit: number;
    }
  | { readonly code: 'too-fast'; readonly reason: 'frequency' | 'pulse'; readonly limit: number }
  | { readonly code: 'chip-leakage'; readonly reason: 'resistance'; readonly limit: number }
  | { readonly code: 'chip-leakage'; readonly reason: 'shift' }
  | { readonly code: 'capacitor-leakage' }
  | { readonly code: 'control-range'; readonly reason: 'low' | 'high'; readonly limit: number }
  | {
      readonly code: 'headroom';
      /** The chip's own high level falls short, or the load spoils that level or the low one. */
      readonly reason: 'chip' | 'high' | 'low';
      readonly drop: number;
    }
  | {
      readonly code: 'load';
      readonly reason: 'chip' | 'led' | 'resistor' | 'dim' | 'bare' | 'weak' | 'coil';
      readonly actual: number;
      readonly limit: number;
    }
  | { readonly code: 'trigger-held' }
  | { readonly code: 'stalls'; readonly reason: Stall['reason']; readonly atPotEnd: boolean };

export interface Analysis {
  readonly circuit: Circuit;
  readonly formula: Timing;
  /** `unknown` means that the chip is outside the range in which it behaves as modelled. */
  readonly real: Timing | Stall | { readonly kind: 'unknown' };
  /** The figure in which real parts are furthest from the formula. Present whenever they run. */
  readonly departure?: Departure;
  /** With a pot: the times at 0 and at 100 % of its travel. */
  readonly ends?: readonly Both<Times>[];
  readonly warnings: readonly Warning[];
}

/** Real parts at their quickest and slowest, over C's tolerance of `pct`, with and without its leak. */
export interface Spread {
  readonly pct: number;
  readonly quickest: Times;
  readonly slowest: Times;
  readonly leakMatters: boolean;
}

export interface PwmFilter {
  readonly ohms: number;
  readonly farads: number;
  readonly settling: number;
  /** The steady voltage that it gives. */
  readonly volts: number;
}
