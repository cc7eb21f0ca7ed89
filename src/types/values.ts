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
export type StandardSeries = ResistorSeries | 'E6' | 'pots';

/** What a numeric field holds: the text, and the mark it was typed under. */
export interface Entry {
  readonly text: string;
  readonly mark: DecimalMark;
  /** Set until the user leaves the field. `waiting` text may yet become valid, so its error waits for a pause. */
  readonly draft?: 'typed' | 'waiting';
  /** The capacitor marking that the text was read from. */
  readonly marking?: string;
}

export interface FieldRule {
  readonly quantity: Quantity;
  /** It holds a meter's reading, whose digits tell how fine it is: 6.00 is not rewritten as 6. */
  readonly keepsDigits?: boolean;
  readonly min: number;
  readonly max: number;
  /** The unit keys. */
  readonly units?: readonly Unit[];
  readonly optional?: boolean;
  /** Elsewhere a zero that is out of range counts as not filled in. */
  readonly zeroIsTooLow?: boolean;
  /** Zero is a value too, although it is under the range. */
  readonly takesZero?: boolean;
  /** A second quantity that the field takes, when the text names its unit in full. */
  readonly or?: FieldRule;
}

export type TextProblem =
  | { readonly code: 'tooLong' | 'notNumber' | 'separators' | 'unfinished' | 'notWhole' }
  | { readonly code: 'unit'; readonly text: string }
  | { readonly code: 'ambiguous'; readonly readings: readonly [number, number] }
  | { readonly code: 'tooLow' | 'tooHigh' };

export type ParseResult =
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
