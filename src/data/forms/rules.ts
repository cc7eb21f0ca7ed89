import type { Chip } from '../../types/chip';
import type { CircuitForm } from '../../types/forms';
import type { FieldRule } from '../../types/values';
import { MAX_FARADS, MAX_OHMS, MIN_FARADS, MIN_OHMS } from '../parts/timingParts';
import * as units from '../values/units';

export const RESISTOR: FieldRule = {
  quantity: 'resistance',
  units: [units.OHM, units.KILOHM, units.MEGOHM],
  min: MIN_OHMS,
  max: MAX_OHMS,
};
export const OPTIONAL_RESISTOR: FieldRule = { ...RESISTOR, optional: true };

const LED_RESISTOR: FieldRule = { ...RESISTOR, takesZero: true };

/** An LED can be wired with no resistor, which is warned of. Any other load would be a short. */
export const loadRule = ({ loadKind }: CircuitForm): FieldRule =>
  loadKind === 'led' ? LED_RESISTOR : RESISTOR;

export const CAPACITOR: FieldRule = {
  quantity: 'capacitance',
  units: [units.PICOFARAD, units.NANOFARAD, units.MICROFARAD],
  min: MIN_FARADS,
  max: MAX_FARADS,
};

export const WIPER: FieldRule = { quantity: 'percent', min: 0, max: 100 };

export const PULSE: FieldRule = {
  quantity: 'time',
  units: [units.MICROSECOND, units.MILLISECOND, units.SECOND, units.MINUTE, units.HOUR],
  min: 100e-9,
  max: 100e3,
};
export const TRIGGER: FieldRule = { ...PULSE, min: 1e-6, optional: true };

/** A frequency, or a period. */
export const RATE: FieldRule = {
  quantity: 'frequency',
  units: [
    units.HERTZ,
    units.KILOHERTZ,
    units.BEATS_PER_MINUTE,
    units.MICROSECOND,
    units.MILLISECOND,
    units.SECOND,
  ],
  min: 10e-6,
  max: 10e6,
  or: PULSE,
};

/** A percentage, or a high time. */
export const DUTY: FieldRule = {
  quantity: 'percent',
  units: [units.PERCENT, units.MICROSECOND, units.MILLISECOND, units.SECOND],
  min: 0.01,
  max: 99.99,
  optional: true,
  zeroIsTooLow: true,
  or: { ...PULSE, min: 10e-9, zeroIsTooLow: true },
};

export const WINDOW: FieldRule = { quantity: 'percent', min: 0.01, max: 50 };

export const supplyRule = (chip: Chip): FieldRule => ({
  quantity: 'voltage',
  min: chip.vccMin,
  max: chip.vccMax,
});

/** 0.1 to 0.9 of the supply; while that is unknown, of the chip's whole range. */
export function controlRule(chip: Chip, vcc: number | undefined): FieldRule {
  const tenths = (count: number, volts: number): number => Number(((count * volts) / 10).toPrecision(12));
  return {
    quantity: 'voltage',
    min: tenths(1, vcc ?? chip.vccMin),
    max: tenths(9, vcc ?? chip.vccMax),
    optional: true,
    zeroIsTooLow: true,
  };
}
