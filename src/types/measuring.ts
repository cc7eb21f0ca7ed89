import type { PartName } from './circuit';

export type SuspectName =
  'tolerance' | 'decade' | 'other-value' | 'swapped' | 'diode' | 'ceramic' | 'leakage' | 'stray' | 'trigger';

export interface Suspect {
  readonly name: SuspectName;
  /** The part that is off, and the value that it would have. */
  readonly part?: PartName;
  readonly value?: number;
}

export interface Diagnosis {
  /** The capacitance that explains the frequency or pulse; absent if none does. */
  readonly impliedC?: number;
  /** Why that capacitance must not be used. */
  readonly objection?: 'noCapacitor' | 'duty' | 'trigger' | 'control';
  /** The duty that the circuit has with that capacitance. */
  readonly expectedDuty?: number;
  /** The likeliest comes first. */
  readonly suspects: readonly Suspect[];
}
