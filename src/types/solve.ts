import type { Circuit, PartName } from './circuit';
import type { Times, Warning } from './timer';

export type Tunable = PartName | 'wiper';

/** What applying a row can remove: an input of the shown circuit, or the edits in another circuit. */
export type Displaced = 'pot' | 'vctl' | 'trigger' | 'measuredC' | 'work';

export interface Offer {
  readonly circuit: Circuit;
  /** All that differs from what is fitted. A new capacitor counts, even with the marking of a measured one. */
  readonly changed: readonly Tunable[];
  readonly times: Times;
  /** With a pot: the times at 0 and at 100 % of its travel. */
  readonly ends: readonly Times[];
  readonly warnings: readonly Warning[];
}

/** A resistor that is not standard, as two that are. */
export interface InSeries {
  readonly part: PartName;
  readonly pair: readonly [number, number];
}

export interface Obstacle {
  readonly reason:
    | 'tooFast'
    | 'tooSlow'
    | 'dutyTooLow'
    | 'dutyTooHigh'
    | 'beyondTravel'
    | 'outOfReach'
    | 'stalls'
    | 'control'
    | 'trigger'
    | 'noPot';
  /** A period, pulse or duty near the limit, which has been solved for and so can be reached. */
  readonly cycle?: number;
  readonly duty?: number;
}

/** What the parts that the user chose can do. */
export interface Chosen {
  readonly exact?: Offer;
  readonly standard: readonly Offer[];
  readonly obstacle?: Obstacle;
}

export interface Solution extends Chosen {
  /** What the fitted parts give, if that already meets the target. */
  readonly already?: Offer;
  /** The exact values on the answer that is not aimed at. */
  readonly otherExact?: Offer;
  /** With any part free to change. They stand above the chosen parts' rows. */
  readonly rows: readonly Offer[];
}
