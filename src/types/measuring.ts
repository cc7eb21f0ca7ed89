import type { PartName } from './circuit';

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

/** What the user can tick as checked. The wiring includes the trigger. */
export type Check = Exclude<PartName, 'c'> | 'wiring';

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
  readonly finding: 'sound' | 'capacitor' | 'check';
  /** Why a sound build is: it reads as real parts do, or within tolerance of its marked or its measured C. */
  readonly within?: 'match' | 'marked' | 'measured';
  /** The capacitance that explains the frequency or pulse; absent if none does. */
  readonly impliedC?: number;
  /** Why no capacitance explains the whole reading. */
  readonly objection?: 'noCapacitor' | 'duty' | 'trigger' | 'control';
  /** The duty that the circuit has with that capacitance. */
  readonly expectedDuty?: number;
  /** The likeliest comes first. */
  readonly suspects: readonly Suspect[];
  /** Worth knowing, but in nobody's way. */
  readonly notes: readonly Suspect[];
}
