import type { ChipId, Half, Mode } from './timer';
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
  readonly pwmControl?: number;
  readonly circuit?: 'classic' | 'square' | 'mono' | 'edge' | 'diode' | 'dimmer';
  readonly pot?: number;
  readonly potOn?: 'r1' | 'r2';
  readonly wiper?: number;
  readonly trigger?: number;
  readonly dielectric?: Dielectric;
  readonly measuredC?: number;
  readonly tolerances?: Partial<Tolerances>;
  readonly createdAt: number;
  readonly updatedAt: number;
}

export type Dielectric = 'ceramic' | 'c0g' | 'film' | 'electrolytic' | 'tantalum' | 'other';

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
