export type Mode = 'astable' | 'mono' | 'pwm';
export type ChipId = 'NE555' | 'NE556' | 'LMC555' | 'TLC555' | 'ICM7555';
export type Half = 'A' | 'B';
export type PartName = 'r1' | 'r2' | 'c';

/** A datasheet figure against supply voltage, as `[volts, figure]` in rising order of volts. */
export type SupplyCurve = readonly (readonly [number, number])[];

export interface Chip {
  readonly id: ChipId;
  readonly name: string;
  readonly process: 'bipolar' | 'cmos';
  readonly dual: boolean;
  readonly vccMin: number;
  readonly vccMax: number;
  /** For the whole package, with the output low. */
  readonly iqCurve: readonly { readonly vcc: number; readonly mA: number }[];
  readonly highOutputSavingA: number;
  readonly maxFreqHz: number;
  readonly minPulseS?: number;
  readonly maxChargingOhms?: SupplyCurve;
  readonly maxPinA: number;
  readonly thresholdLeakageA: number;
  readonly dischargeLeakageA: number;
  readonly dischargeOhms: SupplyCurve;
  readonly triggerDelayS: SupplyCurve;
  readonly thresholdDelayS: SupplyCurve;
  readonly inputF: number;
  /** How far a lightly loaded high output sits below the supply. */
  readonly outputDropV: number;
  readonly dividerLegOhms: number;
  readonly initialErrorPct: { readonly mono: number; readonly astable: number };
}

/** The timing parts. A monostable has its discharge pin straight on C, so its `r2` is 0. */
export type Parts = Readonly<Record<PartName, number>>;

/** Everything about a circuit but its timing parts. */
export interface Setup {
  readonly mode: Mode;
  readonly chip: Chip;
  readonly half: Half;
  readonly vcc: number;
  readonly vctl?: number;
}

export type Circuit = Setup & Parts;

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

/** The formula's answer and the real-parts answer both have this shape. */
export interface Timing {
  readonly kind: 'running';
  readonly high: Phase;
  readonly low: Phase;
  /** The high phase after power-on, when C starts at 0 V. */
  readonly firstHigh: Phase;
  readonly outputVolts: number;
  /** The current through R1 while the discharge pin conducts. */
  readonly dischargeAmps: number;
}

export interface Stall {
  readonly kind: 'stalled';
  readonly reason: 'cannotCharge' | 'cannotDischarge';
}

/** Phase lengths alone, for the searches. A phase that never ends is Infinity. */
export interface Times {
  readonly high: number;
  readonly low: number;
}

export interface TimingModel {
  readonly timing: (parts: Parts) => Timing | Stall;
  /** Passing different parts for the two phases gives bounds over a range of parts. */
  readonly times: (charging: Parts, discharging: Parts) => Times;
}

/** `null` marks a figure that the mode does not have. */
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
}

/** A circuit that stalls has no real-parts figures. */
export interface Answers {
  readonly formula: Figures;
  readonly real?: Figures;
}

export type Cause = 'diode' | 'delay' | 'discharge' | 'capacitance' | 'leakage';

export type Warning =
  | { readonly code: 'low-resistance' }
  | {
      readonly code: 'power';
      readonly reason: 'resistor' | 'pin';
      readonly actual: number;
      readonly limit: number;
    }
  | { readonly code: 'too-fast'; readonly reason: 'frequency' | 'pulse'; readonly limit: number }
  | { readonly code: 'chip-leakage'; readonly limit: number }
  | { readonly code: 'capacitor-leakage'; readonly leakage: number; readonly charging: number }
  | { readonly code: 'stalls'; readonly reason: Stall['reason'] };

export interface Analysis {
  readonly circuit: Circuit;
  readonly formula: Timing;
  readonly real: Timing | Stall;
  /** Present when real parts are more than 2 % from the formula. */
  readonly departure?: { readonly cause: Cause; readonly figure: 'frequency' | 'high'; readonly pct: number };
  readonly warnings: readonly Warning[];
}

export interface PwmFilter {
  readonly ohms: number;
  readonly farads: number;
  readonly settling: number;
}
