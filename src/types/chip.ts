export type ChipId = 'NE555' | 'NE556' | 'LMC555' | 'TLC555' | 'ICM7555';
export type Half = 'A' | 'B';

/** A datasheet figure against supply voltage, as `[volts, figure]` in rising order of volts. */
export type SupplyCurve = readonly (readonly [number, number])[];

/** A current against a voltage, as `[volts, amps]` in rising order. Straight lines join the points. */
export type CurrentCurve = readonly (readonly [number, number])[];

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
  /** Into a pin, and out of the output. */
  readonly maxPinA: number;
  readonly maxSourceA: number;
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
  /** How far the high output sits below the supply at 1 mA, where that is a level and not a resistance. */
  readonly outputDropV: number;
  /** The output's current against its distance from the rail, at one supply. */
  readonly output: Readonly<Record<'high' | 'low', (vcc: number) => CurrentCurve>>;
  readonly resetV: number;
  readonly dividerLegOhms: number;
  readonly initialErrorPct: { readonly oneShot: number; readonly oscillator: number };
  /** Of its timing, for each °C, either way. Absent where the datasheet gives none. */
  readonly driftPpm?: { readonly oneShot: SupplyCurve; readonly oscillator: SupplyCurve };
}
