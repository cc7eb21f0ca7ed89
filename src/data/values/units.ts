import type { Quantity, Unit } from '../../types/values';

const unit = (symbol: string, exponent: number): Unit => ({ symbol, exponent });

export const OHM = unit('Ω', 0);
export const KILOHM = unit('kΩ', 3);
export const MEGOHM = unit('MΩ', 6);
export const PICOFARAD = unit('pF', -12);
export const NANOFARAD = unit('nF', -9);
export const MICROFARAD = unit('µF', -6);
export const MILLIFARAD = unit('mF', -3);
export const FARAD = unit('F', 0);
export const MILLIVOLT = unit('mV', -3);
export const VOLT = unit('V', 0);
export const MICROHERTZ = unit('µHz', -6);
export const MILLIHERTZ = unit('mHz', -3);
export const HERTZ = unit('Hz', 0);
export const KILOHERTZ = unit('kHz', 3);
export const MEGAHERTZ = unit('MHz', 6);
export const GIGAHERTZ = unit('GHz', 9);
export const BEATS_PER_MINUTE: Unit = { symbol: 'bpm', exponent: 0, divisor: 60 };
export const PICOSECOND = unit('ps', -12);
export const NANOSECOND = unit('ns', -9);
export const MICROSECOND = unit('µs', -6);
export const MILLISECOND = unit('ms', -3);
export const SECOND = unit('s', 0);
export const MINUTE: Unit = { symbol: 'min', exponent: 0, factor: 60 };
export const HOUR: Unit = { symbol: 'h', exponent: 0, factor: 3600 };
export const PERCENT = unit('%', 0);
export const CELSIUS = unit('°C', 0);
export const PPM_PER_CELSIUS = unit('ppm/°C', 0);
export const PIECES = unit('', 0);
const AMPERE = unit('A', 0);

export const BASE_UNITS: Readonly<Record<Quantity, Unit>> = {
  resistance: OHM,
  capacitance: FARAD,
  voltage: VOLT,
  current: AMPERE,
  power: unit('W', 0),
  frequency: HERTZ,
  time: SECOND,
  percent: PERCENT,
  temperature: CELSIUS,
  tempco: PPM_PER_CELSIUS,
  count: PIECES,
};

/** The unit of a number that is typed with none. */
export const BARE_UNITS: Readonly<Record<Quantity, Unit>> = { ...BASE_UNITS, capacitance: MICROFARAD };

/** Rising order. Capacitors are sold as 4700 µF, never 4.7 mF, and nobody reads kiloseconds or millihertz. */
export const PREFIXED_UNITS: Readonly<Partial<Record<Quantity, readonly Unit[]>>> = {
  resistance: [OHM, KILOHM, MEGOHM],
  capacitance: [PICOFARAD, NANOFARAD, MICROFARAD],
  current: [unit('nA', -9), unit('µA', -6), unit('mA', -3), AMPERE],
  frequency: [HERTZ, KILOHERTZ, MEGAHERTZ, GIGAHERTZ],
  time: [PICOSECOND, NANOSECOND, MICROSECOND, MILLISECOND, SECOND],
};

/** Joins digits and exponent as text, because `8.2 * 1e6` is not 8200000. */
export const fromDigits = (digits: string | number, exponent: number): number =>
  Number(`${digits}e${exponent}`);

export const unitSize = ({ exponent, factor = 1, divisor = 1 }: Unit): number =>
  fromDigits(factor, exponent) / divisor;
