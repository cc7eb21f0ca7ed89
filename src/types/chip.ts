export type ChipId = 'NE555' | 'NE556' | 'LMC555' | 'TLC555' | 'ICM7555';
export type Half = 'A' | 'B';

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
  /** Under this control voltage the threshold input cannot sense its level. */
  readonly minControlV?: number;
  /** The highest control voltage that the datasheet allows, as a share of the supply. */
  readonly maxControlShare?: number;
  readonly thresholdLeakageA: number;
  readonly dischargeLeakageA: number;
  readonly dischargeOhms: SupplyCurve;
  readonly triggerDelayS: SupplyCurve;
  readonly thresholdDelayS: SupplyCurve;
  readonly inputF: number;
  /** How far a lightly loaded high output sits below the supply. */
  readonly outputDropV: number;
  /** Absent where the high output is a level, not a resistance. */
  readonly outputHighOhms?: SupplyCurve;
  readonly outputLowOhms: SupplyCurve;
  readonly resetV: number;
  readonly dividerLegOhms: number;
  readonly initialErrorPct: { readonly oneShot: number; readonly oscillator: number };
}
