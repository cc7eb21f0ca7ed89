import type { ChipId, Half, Mode } from './timer';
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
  readonly createdAt: number;
  readonly updatedAt: number;
}

export type Dielectric = 'ceramic' | 'film' | 'electrolytic' | 'tantalum' | 'other';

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
