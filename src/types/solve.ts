import type { Circuit, PartName } from './circuit';
import type { Times, Warning } from './timer';

export interface Offer {
  readonly circuit: Circuit;
  /** The parts to show: those that the user let change. */
  readonly changed: readonly PartName[];
  /** What it gives: one entry, or one for each end of a pot. */
  readonly times: readonly Times[];
  readonly warnings: readonly Warning[];
  /** Of a range: the share of the pot's travel that lies outside it. */
  readonly wastedPct?: number;
}

export type Obstacle =
  /** `nearest` is the closest that the chosen parts can come. */
  | { readonly reason: 'tooFast' | 'tooSlow' | 'dutyTooLow' | 'dutyTooHigh'; readonly nearest: Times }
  | { readonly reason: 'stalls' | 'control' | 'trigger' | 'noPot' };

export type Solution =
  /** `remedy` changes C too, where that clears a warning that every standard offer has. */
  | {
      readonly kind: 'solved';
      readonly exact?: Offer;
      readonly standard: readonly Offer[];
      readonly remedy?: Offer;
    }
  /** `remedy` reaches the target by changing more than the user chose. */
  | { readonly kind: 'unreachable'; readonly obstacle: Obstacle; readonly remedy?: Offer };
