import type { Aim } from './reverse';
import type { Dielectric } from './saved';
import type { ChipId, Half, Mode, PartName } from './timer';
import type { Tolerances } from './tolerance';
import type { Entry, Series, ResistorSeries } from './values';

/** Only `ready` carries numbers, so NaN cannot reach a screen. */
export type Outcome<Value> =
  { readonly kind: 'incomplete' | 'invalid' } | { readonly kind: 'ready'; readonly value: Value };

export type ModeField = PartName | 'vctl';

export interface ModeForm extends Readonly<Record<ModeField, Entry>> {
  /** The design that this circuit was last saved as or loaded from. */
  readonly designId?: string;
}

export interface DesignerForm {
  readonly mode: Mode;
  readonly chipId: ChipId;
  readonly half: Half;
  readonly series: Series;
  readonly vcc: Entry;
  readonly modes: Readonly<Record<Mode, ModeForm>>;
}

export interface ReverseForm {
  /** An oscillator's target: a frequency or a period. */
  readonly rate: Entry;
  readonly pulse: Entry;
  readonly duty: Entry;
  readonly window: Entry;
  /** Until one is chosen here, it follows the Designer. */
  readonly series?: ResistorSeries;
  readonly aim: Aim;
  readonly junkboxOnly: boolean;
}

export interface ToleranceForm extends Readonly<Record<keyof Tolerances, Entry>> {
  readonly dielectric: Dielectric;
}

export interface CapacitorForm {
  readonly value: Entry;
  readonly quantity: Entry;
  readonly dielectric: Dielectric;
  readonly note: string;
}
