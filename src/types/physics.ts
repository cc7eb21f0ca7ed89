/** A straight piece of an I–V curve, `amps = offset + siemens × volts`, that starts at `fromVolts`. */
export interface Segment {
  readonly fromVolts: number;
  readonly fromAmps: number;
  readonly offset: number;
  readonly siemens: number;
}

export interface Diode {
  /** With its anode towards the source, and with its anode towards C. */
  readonly forward: readonly Segment[];
  readonly backward: readonly Segment[];
  readonly leakAmps: number;
}

/** The output with its load, as C would see it: a path from the supply when high, and from ground when low. */
export type OutputStage = Readonly<Record<'high' | 'low', readonly Segment[]>>;

/** All that sets real parts apart from the formula, at one supply voltage. */
export interface Parasitics {
  readonly dischargeOhms: number;
  readonly triggerDelay: number;
  readonly thresholdDelay: number;
  readonly inputFarads: number;
  readonly thresholdAmps: number;
  /** How far under the threshold that current starts to flow. */
  readonly thresholdReach: number;
  readonly dischargeLeakAmps: number;
  /** The capacitor's own leakage. It is zero in the estimate, and is tried when a bench reading misses. */
  readonly leakSiemens: number;
  /** Absent for an output that holds each rail under any load. */
  readonly output?: OutputStage;
  readonly diode: Diode;
  /** How long the trigger pin stays low. */
  readonly heldFor: number;
}

/** C fed from `source` through `seriesOhms`, then through a diode with `shuntOhms` across it, less its leaks. */
export interface ChargePath {
  readonly source: number;
  readonly seriesOhms: number;
  readonly shuntOhms: number;
  readonly diode: readonly Segment[];
  readonly farads: number;
  readonly leakAmps: number;
  /** A further leak, while C is above `senseVolts`. */
  readonly senseAmps: number;
  readonly senseVolts: number;
  readonly leakSiemens: number;
}

/** What a circuit builds its charge and discharge paths from. */
export interface Drive {
  readonly parasitics: Parasitics;
  /** From the supply through `pullUp` to the open discharge pin, and on to C. */
  readonly dischargeOff: PathFrom;
  /** The same while the discharge pin conducts. */
  readonly dischargeOn: PathFrom;
  readonly outputHigh: (c: number, ohms: number) => ChargePath;
  readonly outputLow: (c: number, ohms: number) => ChargePath;
}

/** `ohms` lies between the pin and C. A diode comes after it, with `shuntOhms` across. `leakAmps` goes from C to the pin, past both. */
type PathFrom = (
  c: number,
  pullUp: number,
  ohms: number,
  diode?: readonly Segment[],
  shuntOhms?: number,
  leakAmps?: number,
) => ChargePath;
