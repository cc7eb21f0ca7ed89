import type { PartName } from './circuit';
import type { Target } from './target';
import type { PinName } from './wiring';

export interface Reading extends Target {
  /** Half of each figure's last digit, as a share of it. Absent where they are exact. */
  readonly coarseness?: Readonly<Record<'main' | 'duty', number>>;
}

export type SuspectName =
  | 'tolerance'
  | 'decade'
  | 'other-value'
  | 'swapped'
  | 'both-resistors'
  | 'diode'
  | 'ceramic'
  | 'leakage'
  | 'stray'
  | 'replaced'
  | 'trigger'
  | 'chip'
  | 'load';

/** A part that is off, and the value that it would have. */
export interface OffPart {
  readonly part: PartName;
  readonly value: number;
}

export interface Suspect {
  readonly name: SuspectName;
  /** Several, where the reading cannot tell them apart. */
  readonly parts: readonly OffPart[];
}

export interface Diagnosis {
  /** Whether the parts' tolerances explain the reading. */
  readonly finding: 'sound' | 'check';
  /** It is what real parts give, so there is nothing to look for. */
  readonly matches?: boolean;
  /** It was judged on a brief trigger, although the Designer's holds the output for longer. */
  readonly onBriefTrigger?: boolean;
  /** The capacitance that explains the frequency or pulse; absent if none does. */
  readonly impliedC?: number;
  /** Why no capacitance explains the whole reading. */
  readonly objection?: 'noCapacitor' | 'duty' | 'trigger' | 'control';
  /** The duty that the circuit has with that capacitance. */
  readonly expectedDuty?: number;
  /** The likeliest comes first. */
  readonly suspects: readonly Suspect[];
}

/** What a meter finds on a pin. One that `pulses` rests at `from`. */
export type PinVolts = (
  | { readonly kind: 'free' | 'discharge' }
  | { readonly kind: 'steady'; readonly from: number }
  | { readonly kind: 'swings' | 'pulses'; readonly from: number; readonly to: number }
) & {
  /** Set where it moves too fast for a meter to follow. */
  readonly average?: number;
};

export type PinReading = PinVolts & { readonly name: PinName; readonly number: number };

export type Symptom = 'hot' | 'high' | 'low' | 'fires' | 'uneven';

export type Fault =
  | 'reversedChip'
  | 'noPullUp'
  | 'triggerLow'
  | 'timingPins'
  | 'oneShotPins'
  | 'chargePath'
  | 'feedback'
  | 'chargeDiode'
  | 'reversedC'
  | 'leakage'
  | 'reset'
  | 'supply'
  | 'weakTrigger'
  | 'coupling'
  | 'dischargePath'
  | 'dischargeDiode'
  | 'led'
  | 'floating'
  | 'decoupling';
