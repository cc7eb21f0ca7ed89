import { shallow } from 'zustand/vanilla/shallow';
import type { Design, JunkCap } from '../../types/saved';
import type { Services } from '../../types/services';
import type { Circuit } from '../../types/timer';
import type { Series } from '../../types/values';
import { CHIPS } from '../timer/chips';
import { oneLine } from '../values/name';

export const FREE_DESIGNS = 5;

interface Identified {
  readonly id: string;
}

export const canSave = (designs: readonly Design[], isPro: boolean): boolean =>
  isPro || designs.length < FREE_DESIGNS;

export function newRecord({ now, random }: Pick<Services, 'now' | 'random'>): {
  id: string;
  createdAt: number;
} {
  const createdAt = now();
  return { id: `${createdAt.toString(36)}-${random().toString(36).slice(2, 10)}`, createdAt };
}

/** Replaces the record with this ID, or adds it. */
export const withRecord =
  <Item extends Identified>(item: Item) =>
  (items: readonly Item[]): readonly Item[] =>
    items.some(({ id }) => id === item.id)
      ? items.map((old) => (old.id === item.id ? item : old))
      : [...items, item];

export const withoutRecord =
  <Item extends Identified>(item: Item) =>
  (items: readonly Item[]): readonly Item[] =>
    items.filter(({ id }) => id !== item.id);

export const designOf = (
  { mode, chip, half, vcc, vctl, r1, r2, c }: Circuit,
  series: Series,
  name: string,
  { id, createdAt }: Pick<Design, 'id' | 'createdAt'>,
): Design => ({
  id,
  name: oneLine(name),
  mode,
  chipId: chip.id,
  half: chip.dual ? half : undefined,
  vcc,
  r1,
  r2: mode === 'mono' ? undefined : r2,
  c,
  series,
  pwmControl: vctl,
  createdAt,
  updatedAt: createdAt,
});

export const circuitOf = ({ mode, chipId, half = 'A', vcc, pwmControl, r1, r2 = 0, c }: Design): Circuit => ({
  mode,
  chip: CHIPS[chipId],
  half,
  vcc,
  vctl: mode === 'pwm' ? pwmControl : undefined,
  r1,
  r2: mode === 'mono' ? 0 : r2,
  c,
});

/** A design's name holds only while the circuit is still the one that was saved. */
export function savedName(
  designs: readonly Design[],
  id: string | undefined,
  circuit: Circuit,
): string | undefined {
  const design = designs.find((candidate) => candidate.id === id);
  return design && shallow({ ...circuitOf(design), half: circuit.half }, circuit) ? design.name : undefined;
}

export const valuesInStock = (junkbox: readonly JunkCap[]): number[] =>
  junkbox.filter(({ quantity }) => quantity > 0).map(({ value }) => value);
