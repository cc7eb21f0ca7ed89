import type { Series } from '../../types/values';
import { orE24, snap } from './series';

const DIGITS = [
  'black',
  'brown',
  'red',
  'orange',
  'yellow',
  'green',
  'blue',
  'violet',
  'grey',
  'white',
] as const;

export type BandColour = (typeof DIGITS)[number] | 'gold' | 'silver';

export interface ColourCode {
  readonly bands: readonly [BandColour, BandColour, BandColour, BandColour];
  readonly standard: boolean;
}

/** The four bands of IEC 60062, for 1 Ω and up. A value with more than two digits is rounded half up. */
export function colourCode(ohms: number, series: Series): ColourCode {
  const decade = Number(ohms.toExponential().split('e')[1]);
  const rounded = Math.round(Number((ohms / 10 ** (decade - 1)).toPrecision(12)));
  const [digits, zeros] = rounded === 100 ? [10, decade] : [rounded, decade - 1];
  return {
    bands: [
      DIGITS[Math.floor(digits / 10)]!,
      DIGITS[digits % 10]!,
      DIGITS[zeros] ?? 'gold',
      series === 'E12' ? 'silver' : 'gold',
    ],
    standard: snap(ohms, orE24(series)) === ohms,
  };
}
