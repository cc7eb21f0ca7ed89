import type { Chip, ChipId, SupplyCurve } from '../../types/chip';
import { bipolarOutput, cmosOutput } from './chipCurves';

// Typical values at 25 °C. Sources: TI SLFS022I (NE555), SLFS023 (NE556), SNAS558M (LMC555),
// SLFS043F and I (TLC555), Intersil FN2867.10 (ICM7555). "Graph" figures are read to about 3 % of scale.
// Output curves are fitted to tables and graphs. Initial error is the maximum where a sheet gives one.

export const HALVES = ['A', 'B'] as const;

const flat = (figure: number): SupplyCurve => [[5, figure]];
const curve = (volts: number[], figures: number[], scale = 1): SupplyCurve =>
  volts.map((vcc, index) => [vcc, figures[index]! * scale]);
/** Over the military range, which is the larger of its two figures. */
const ICM7555_DRIFT = curve([5, 10, 15], [150, 200, 250]);
const milliamps = (volts: number[], figures: number[]): Chip['iqCurve'] =>
  curve(volts, figures).map(([vcc, mA]) => ({ vcc, mA }));

/** TI gives about 2 pF a pin for its CMOS timers. Assumed for the others, which use the same package. */
const INPUT_F = 2e-12;

const NE555: Chip = {
  id: 'NE555',
  name: 'NE555',
  process: 'bipolar',
  dual: false,
  vccMin: 4.5,
  vccMax: 16,
  iqCurve: milliamps([5, 15], [3, 10]),
  highOutputSavingA: 1e-3,
  maxFreqHz: 100e3,
  minPulseS: 10e-6,
  maxChargingOhms: curve([5, 15], [3.4e6, 10e6]),
  // Assumed: the output's rating, since the sheet gives none for the discharge pin.
  maxPinA: 0.2,
  maxSourceA: 0.2,
  // The threshold input is a Darlington pair. A transistor-level model never trips under 1.48 V.
  minControlV: 1.5,
  thresholdLeakageA: 30e-9,
  dischargeLeakageA: 20e-9,
  // Derived from the discharge pin's on-state voltage.
  dischargeOhms: curve([5, 15], [19, 12]),
  // Assumed: the graph's delay at 0.25 Vcc, because a timing capacitor crosses the level slowly.
  // That point was chosen with bench reports in view.
  triggerDelayS: flat(620e-9),
  // From ST's NE555 sheet; TI gives none.
  thresholdDelayS: flat(500e-9),
  inputF: INPUT_F,
  outputDropV: 1.37,
  output: {
    // Under 1 mA, from transistor-level models.
    high: bipolarOutput([
      5,
      [0, 0.5, 0.6, 1.02, 1.24, 1.37, 1.5, 1.71, 2.5],
      [0, 0, 0.01, 0.1, 0.2, 1, 20, 100, 200],
    ]),
    // The last point is assumed at 5 and 10 V.
    low: bipolarOutput(
      [5, [0, 0.3, 1.35, 2.2, 2.5], [0, 13, 18, 100, 200]],
      [10, [0, 0.5, 1.6, 2.1, 2.5], [0, 41, 46, 100, 200]],
      [15, [0, 0.68, 1.9, 2, 2.5], [0, 76, 92, 100, 200]],
    ),
  },
  resetV: 0.7,
  // From circuit models.
  dividerLegOhms: 5e3,
  initialErrorPct: { oneShot: 3, oscillator: 2.25 },
  driftPpm: { oneShot: flat(50), oscillator: flat(150) },
};

/** A CMOS output with a light load is assumed to reach the rail, and to draw the same current high or low. */
const CMOS = {
  process: 'cmos',
  dual: false,
  highOutputSavingA: 0,
  outputDropV: 0,
  inputF: INPUT_F,
  // The ICM7555's figure, and the LMC555's in a circuit model. Assumed for the TLC555.
  dividerLegOhms: 100e3,
} as const;

const TLC555_DELAY_VOLTS = [2, 3, 4, 5, 6, 8, 10, 15];

export const CHIPS: Readonly<Record<ChipId, Chip>> = {
  NE555,
  NE556: { ...NE555, id: 'NE556', name: 'NE556', dual: true, iqCurve: milliamps([5, 15], [6, 20]) },
  LMC555: {
    ...CMOS,
    id: 'LMC555',
    name: 'LMC555',
    vccMin: 1.5,
    vccMax: 15,
    iqCurve: milliamps([1.5, 5, 12], [0.05, 0.1, 0.15]),
    maxFreqHz: 3e6,
    maxPinA: 0.1,
    maxSourceA: 0.1,
    thresholdLeakageA: 10e-12,
    dischargeLeakageA: 1e-9,
    // Derived from the discharge pin's on-state voltage.
    dischargeOhms: curve([1.5, 5], [75, 15]),
    triggerDelayS: flat(100e-9),
    // Assumed equal to the trigger delay; the sheet gives none.
    thresholdDelayS: flat(100e-9),
    output: {
      high: cmosOutput(curve([1.5, 5, 12], [740, 140, 66])),
      low: cmosOutput(curve([1.5, 5, 12], [155, 35, 18])),
    },
    resetV: 0.7,
    // The sheet gives 1.0 to 1.2 ms for a nominal 1.1 ms.
    initialErrorPct: { oneShot: 9, oscillator: 9 },
    driftPpm: { oneShot: flat(75), oscillator: flat(75) },
  },
  TLC555: {
    ...CMOS,
    id: 'TLC555',
    name: 'TLC555',
    vccMin: 2,
    vccMax: 15,
    iqCurve: milliamps([5, 15], [0.17, 0.36]),
    maxFreqHz: 2.1e6,
    minPulseS: 1e-6,
    maxPinA: 0.15,
    maxSourceA: 0.015,
    maxControlShare: 0.8,
    thresholdLeakageA: 10e-12,
    dischargeLeakageA: 0.1e-9,
    // These three are from graphs.
    dischargeOhms: curve([2, 5, 15], [34, 15, 7.8]),
    triggerDelayS: curve(TLC555_DELAY_VOLTS, [290, 157, 123, 115, 111, 107, 103, 99], 1e-9),
    thresholdDelayS: curve(TLC555_DELAY_VOLTS, [600, 330, 265, 235, 213, 195, 187, 177], 1e-9),
    output: {
      high: cmosOutput(curve([2, 3, 5, 15], [320, 204, 138, 73])),
      low: cmosOutput(curve([2, 3, 5, 15], [57, 36, 23, 11])),
    },
    resetV: 1.1,
    initialErrorPct: { oneShot: 3, oscillator: 3 },
  },
  ICM7555: {
    ...CMOS,
    id: 'ICM7555',
    name: 'ICM7555',
    vccMin: 2,
    vccMax: 18,
    // From the graph. The sheet's table gives less: 40 µA at 5 V and 60 µA at 15 V.
    iqCurve: milliamps(
      [2, 4, 6, 8, 10, 12, 14, 16, 18],
      [0.068, 0.072, 0.076, 0.08, 0.085, 0.09, 0.099, 0.109, 0.12],
    ),
    maxFreqHz: 1e6,
    maxPinA: 0.1,
    maxSourceA: 0.1,
    thresholdLeakageA: 20e-12,
    // Assumed: the LMC555's typical figure. The sheet gives only a 10 nA maximum.
    dischargeLeakageA: 1e-9,
    // From a graph.
    dischargeOhms: curve([2, 5, 18], [36, 16, 6]),
    // The slow end of the graph's 305 to 400 ns, because a timing capacitor crosses the level slowly.
    triggerDelayS: flat(400e-9),
    // Assumed equal to the trigger delay; the sheet gives none.
    thresholdDelayS: flat(400e-9),
    // From the graphs. The sheet's table gives over twice their high drop.
    output: {
      high: cmosOutput(curve([2, 5, 18], [650, 350, 200]), curve([2, 5, 18], [1.2, 4.2, 40])),
      low: cmosOutput(curve([2, 5, 18], [85, 43, 19]), curve([2, 5, 18], [0.6, 2.5, 3.5])),
    },
    // The middle of the sheet's 0.4 to 1.0 V.
    resetV: 0.7,
    initialErrorPct: { oneShot: 2, oscillator: 2 },
    driftPpm: { oneShot: ICM7555_DRIFT, oscillator: ICM7555_DRIFT },
  },
};

export const CHIP_IDS = Object.keys(CHIPS) as ChipId[];

export const runsOn = (id: ChipId, vcc: number): boolean =>
  vcc >= CHIPS[id].vccMin && vcc <= CHIPS[id].vccMax;
