import type { ChipId, Half } from './chip';
import type {
  CircuitId,
  Dielectric,
  LedColour,
  LoadEnd,
  Mode,
  OptionalInput,
  PartName,
  ResistorName,
} from './circuit';
import type { Answer } from './timer';
import type { Tolerances } from './tolerance';
import type { Entry, ResistorSeries, Series } from './values';

/** Only `ready` carries numbers, so NaN cannot reach a screen. `waiting` means that the user is still typing. */
export type Outcome<Value, Field extends string = string> =
  | { readonly kind: 'incomplete' | 'invalid' | 'waiting'; readonly field: Field }
  | { readonly kind: 'ready'; readonly value: Value };

export type DesignerField = PartName | 'wiper' | 'vcc' | OptionalInput;
export type ToleranceField = Exclude<keyof Tolerances, 'tcCBothWays'>;

/** Only the fields that the user set. The rest follow the capacitor's kind, or a fixed default. */
export type ToleranceForm = Readonly<Partial<Record<ToleranceField, Entry>>>;

/** All that one circuit owns. `data/designer/lifetimes.ts` says when each field is cleared. */
export interface CircuitForm extends Readonly<Record<DesignerField, Entry>> {
  readonly chipId: ChipId;
  readonly half: Half;
  readonly potOn: ResistorName;
  readonly loadKind: 'none' | 'led' | 'resistor' | 'coil';
  readonly loadTo: LoadEnd;
  readonly led: LedColour;
  readonly series: Series;
  readonly tolerances: ToleranceForm;
  readonly dielectric?: Dielectric;
  readonly measuredC?: number;
  /** While C is being typed, empty or wrong: the value that it had before. */
  readonly formerC?: number;
  readonly lead: Answer;
  readonly solve: SolveForm;
  readonly goal?: GoalForm;
  readonly reading: SignalForm;
  /** How often the circuit has been replaced as a whole. */
  readonly generation: number;
  /** The design that this circuit was last saved as or loaded from. */
  readonly designId?: string;
}

export interface DesignerForm {
  readonly mode: Mode;
  /** Until the user chooses, the display shows the schematic where there is room for it. */
  readonly withSchematic?: boolean;
  /** The circuit chosen on each tab. */
  readonly tabs: Readonly<Record<Mode, CircuitId>>;
  readonly circuits: Readonly<Record<CircuitId, CircuitForm>>;
}

/** A signal, wanted or measured. */
export interface SignalForm {
  /** An oscillator's frequency or period. */
  readonly rate: Entry;
  readonly pulse: Entry;
  /** A percentage or a high time. */
  readonly duty: Entry;
}

export interface ReverseForm extends SignalForm {
  readonly window: Entry;
  /** Until one is chosen here or as the default, it follows the Designer. */
  readonly series?: ResistorSeries;
  readonly aim: Answer;
  readonly junkboxOnly: boolean;
}

/** What the user wants of a circuit. */
export interface GoalForm extends SignalForm {
  readonly kind: 'value' | 'range';
  /** The other end of a range. */
  readonly end: Entry;
}

export interface SolveForm extends GoalForm {
  /** Until one is chosen, any may change. */
  readonly part?: PartName;
  readonly aim: Answer;
}

/** All that the user has typed and not saved. */
export interface Work {
  readonly designer: DesignerForm;
  readonly reverse: ReverseForm;
}

export interface CapacitorForm {
  readonly value: Entry;
  readonly quantity: Entry;
  /** The kind that was tapped or stored, with the value at that time. Without one, the kind follows the value. */
  readonly chosen?: { readonly dielectric: Dielectric; readonly c?: number };
  readonly note: string;
}
