import type { Quantity, Unit } from '../../types/values';
import * as units from './units';

/** One unit, or the two that the spelling could mean. */
type Meaning = readonly [Unit] | readonly [Unit, Unit];

const words = (list: string): string[] => list.split(' ');

/** Every prefix alone and before every name. With no prefixes, the names alone. */
function spell(meaning: Meaning, names: string, prefixes?: string): [string, Meaning][] {
  const spellings = prefixes
    ? words(prefixes).flatMap((prefix) => ['', ...words(names)].map((name) => prefix + name))
    : words(names);
  return spellings.map((spelling) => [spelling, meaning]);
}

const OHMS = 'ω r ohm ohms ohmio ohmios';
const FARADS = 'f fd farad farads faradio faradios';
const VOLTS = 'v vdc vcc volt volts voltio voltios';
const HERTZ = 'hz hertz hercio hercios';
const SECONDS = 's sec secs second seconds seg segs segundo segundos';
const MILLI = 'm milli mili';

type Spellings = Readonly<Partial<Record<Quantity, ReadonlyMap<string, Meaning>>>>;

/** Lower case, with no spaces and `u` for micro. A later row overrides an earlier one. */
const SPELLINGS: Spellings = {
  resistance: new Map([
    ...spell([units.OHM], OHMS),
    ...spell([units.KILOHM], OHMS, 'k kil kilo'),
    ...spell([units.MEGOHM], OHMS, 'm meg mega'),
  ]),
  capacitance: new Map([
    ...spell([units.FARAD], FARADS),
    ...spell([units.PICOFARAD], FARADS, 'p pico uu mm'),
    ...spell([units.NANOFARAD], FARADS, 'n nano'),
    ...spell([units.MICROFARAD], FARADS, 'u micro'),
    ...spell([units.MILLIFARAD], FARADS, MILLI),
    // Older parts and schematics write microfarads as MF or MFD.
    ...spell([units.MICROFARAD], 'mfd'),
    ...spell([units.MILLIFARAD, units.MICROFARAD], 'm mf'),
  ]),
  voltage: new Map([...spell([units.VOLT], VOLTS), ...spell([units.MILLIVOLT], VOLTS, MILLI)]),
  frequency: new Map([
    ...spell([units.HERTZ], HERTZ),
    ...spell([units.MICROHERTZ], HERTZ, 'u micro'),
    ...spell([units.MILLIHERTZ], HERTZ, MILLI),
    ...spell([units.KILOHERTZ], HERTZ, 'k kilo'),
    ...spell([units.MEGAHERTZ], HERTZ, 'meg mega'),
    ...spell([units.GIGAHERTZ], HERTZ, 'g giga'),
    ...spell([units.BEATS_PER_MINUTE], 'bpm rpm lpm ppm /min'),
    ...spell([units.MILLIHERTZ, units.MEGAHERTZ], HERTZ, 'm'),
  ]),
  time: new Map([
    ...spell([units.SECOND], SECONDS),
    ...spell([units.PICOSECOND], SECONDS, 'p pico'),
    ...spell([units.NANOSECOND], SECONDS, 'n nano'),
    ...spell([units.MICROSECOND], SECONDS, 'u micro'),
    ...spell([units.MILLISECOND], SECONDS, MILLI),
    ...spell([units.MINUTE], 'min mins minute minutes minuto minutos'),
    ...spell([units.HOUR], 'h hr hrs hour hours hora horas'),
    ...spell([units.MILLISECOND, units.MINUTE], 'm'),
  ]),
  percent: new Map(spell([units.PERCENT], '% percent porciento')),
  temperature: new Map(spell([units.CELSIUS], '°c ° c degc celsius')),
  tempco: new Map(spell([units.PPM_PER_CELSIUS], 'ppm ppm/°c ppm/c ppm/k')),
  count: new Map([
    ...spell([units.PIECES], 'x pc pcs ud uds'),
    ...spell([{ symbol: 'k', exponent: 3 }], 'k'),
  ]),
};

/** The spellings in which letter case settles what lower case leaves open. */
const CASED: Spellings = {
  capacitance: new Map(spell([units.MILLIFARAD], 'm mF')),
  frequency: new Map([...spell([units.MILLIHERTZ], 'mHz'), ...spell([units.MEGAHERTZ], 'M MHz Mhz MHZ')]),
};

export const meaningOf = (spelling: string, quantity: Quantity): Meaning | undefined =>
  CASED[quantity]?.get(spelling) ?? SPELLINGS[quantity]?.get(spelling.toLowerCase());

export const beginsUnit = (spelling: string, quantity: Quantity): boolean =>
  [...(SPELLINGS[quantity]?.keys() ?? [])].some((known) => known.startsWith(spelling.toLowerCase()));
