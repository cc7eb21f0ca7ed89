export type Quantity =
  | 'resistance'
  | 'capacitance'
  | 'voltage'
  | 'current'
  | 'power'
  | 'frequency'
  | 'time'
  | 'percent'
  | 'temperature'
  | 'tempco'
  | 'count';

/** One of this unit is `factor × 10^exponent / divisor` base units. */
export interface Unit {
  readonly symbol: string;
  readonly exponent: number;
  readonly factor?: number;
  readonly divisor?: number;
}

export type DecimalMark = '.' | ',';
export type UnitStyle = 'prefixed' | 'base';

export interface NumberStyle {
  readonly mark: DecimalMark;
  readonly units: UnitStyle;
}

export type ResistorSeries = 'E12' | 'E24';
export type Series = ResistorSeries | 'none';
export type StandardSeries = ResistorSeries | 'E6';

/** What a numeric field holds: the text, the unit a bare number takes, and the mark it was typed under. */
export interface Entry {
  readonly text: string;
  readonly unit: Unit;
  readonly mark: DecimalMark;
}

export interface FieldRule {
  readonly quantity: Quantity;
  /** The units on the field's selector. */
  readonly units: readonly Unit[];
  readonly min: number;
  readonly max: number;
  /** An empty optional field has a meaning of its own, so a zero in it is out of range and not empty. */
  readonly optional?: boolean;
}

export type TextProblem =
  | { readonly code: 'tooLong' | 'notNumber' | 'separators' | 'unfinished' | 'notWhole' }
  | { readonly code: 'unit'; readonly text: string }
  | { readonly code: 'ambiguous'; readonly readings: readonly [number, number] }
  | { readonly code: 'tooLow' | 'tooHigh' };

export type Reading =
  | { readonly kind: 'empty' }
  | { readonly kind: 'problem'; readonly problem: TextProblem }
  | {
      readonly kind: 'value';
      readonly value: number;
      readonly unit: Unit;
      /** The capacitor marking that the value was read from. */
      readonly marking?: string;
      /** The text began with ±. */
      readonly bothWays?: boolean;
    };

export type BandColour =
  | 'black'
  | 'brown'
  | 'red'
  | 'orange'
  | 'yellow'
  | 'green'
  | 'blue'
  | 'violet'
  | 'grey'
  | 'white'
  | 'gold'
  | 'silver';

export interface ColourCode {
  readonly bands: readonly [BandColour, BandColour, BandColour, BandColour];
  readonly standard: boolean;
}
