import type { ChipId, Half } from './chip';
import type { CircuitId, Dielectric, LedColour, LoadEnd, Mode, ResistorName } from './circuit';
import type { CircuitForm, DesignerForm, ReverseForm, SignalForm, SolveForm } from './forms';
import type { Answer } from './timer';
import type { Tolerances } from './tolerance';
import type { Series, UnitStyle } from './values';

export interface Design {
  readonly id: string;
  readonly name: string;
  readonly mode: Mode;
  readonly chipId: ChipId;
  readonly half?: Half;
  readonly vcc: number;
  readonly r1: number;
  readonly r2?: number;
  readonly c: number;
  readonly series: Series;
  /** The control voltage, in any circuit. */
  readonly pwmControl?: number;
  /** Absent for `classic`, `mono` and `diode`. */
  readonly circuit?: CircuitId;
  readonly pot?: number;
  readonly potOn?: ResistorName;
  /** A share of the travel, from 0 to 1. */
  readonly wiper?: number;
  readonly trigger?: number;
  readonly load?: number;
  readonly loadTo?: LoadEnd;
  readonly led?: LedColour;
  readonly coil?: boolean;
  readonly dielectric?: Dielectric;
  readonly measuredC?: number;
  /** Only those that the user set. */
  readonly tolerances?: Partial<Tolerances>;
  /** Absent for the formula. */
  readonly lead?: Answer;
  readonly createdAt: number;
  readonly updatedAt: number;
}

export interface JunkCap {
  readonly id: string;
  readonly value: number;
  readonly quantity: number;
  readonly dielectric: Dielectric;
  readonly note?: string;
  readonly createdAt: number;
}

export type Language = 'en' | 'es';

export interface Settings {
  readonly language: Language | 'system';
  readonly defaultSeries: Series;
  readonly defaultChipId: ChipId;
  readonly units: UnitStyle;
  readonly isPro: boolean;
  readonly proReceiptId?: string;
}

export type StorageTrouble = 'unreadable' | 'damaged' | 'writeFailed' | 'full';

/** A stored list. Records that this release does not understand are kept as they came. */
export interface RecordSet<Item> {
  readonly records: readonly Item[];
  readonly foreign: readonly unknown[];
}

/** Formats 1.1 and 1.2 had one chip, half and supply for all circuits, and 1.1 one lead. */
export interface StoredDesigner extends Partial<Pick<CircuitForm, 'chipId' | 'half' | 'vcc' | 'lead'>> {
  readonly mode?: Mode;
  readonly withSchematic?: boolean;
  readonly tabs?: Partial<DesignerForm['tabs']>;
  readonly circuits?: Readonly<Partial<Record<CircuitId, Partial<CircuitForm>>>>;
}

/** The work as any release stored it. Format 1.1 had one Solve form and one reading for all circuits. */
export interface StoredWork {
  readonly designer?: StoredDesigner;
  readonly reverse?: Partial<ReverseForm>;
  readonly solve?: Omit<SolveForm, 'kind'> & { readonly goal: SolveForm['kind'] };
  readonly reading?: SignalForm;
}
