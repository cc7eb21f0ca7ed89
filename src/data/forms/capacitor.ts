import type { Dielectric } from '../../types/circuit';
import type { CapacitorForm, Outcome } from '../../types/forms';
import type { JunkCap } from '../../types/saved';
import type { FieldRule } from '../../types/values';
import { dielectricOf, successionOf } from '../parts/capacitors';
import { entryOf, readField, valueOf } from '../values/entry';
import { mapOutcome, readForm } from './outcome';
import { CAPACITOR } from './rules';

export const MAX_NOTE_LENGTH = 200;

export const CAPACITOR_RULES: Readonly<Record<'value' | 'quantity', FieldRule>> = {
  value: { ...CAPACITOR, min: 1e-12 },
  quantity: { quantity: 'count', min: 0, max: 100_000 },
};

export const capacitorForm = (cap?: JunkCap): CapacitorForm => ({
  value: entryOf(cap?.value, 'capacitance'),
  quantity: entryOf(cap?.quantity ?? 1, 'count'),
  chosen: cap && { dielectric: cap.dielectric, c: cap.value },
  note: cap?.note ?? '',
});

const faradsIn = ({ value }: CapacitorForm): number | undefined =>
  valueOf(readField(value, CAPACITOR_RULES.value));

export const withKindChosen = (form: CapacitorForm, dielectric: Dielectric): CapacitorForm => ({
  ...form,
  chosen: { dielectric, c: faradsIn(form) },
});

/** The kind that was chosen or stored, until the value leaves its range; or else the usual one for the value. */
export function dielectricFor(form: CapacitorForm): Dielectric {
  const { dielectric, c: chosenAt } = form.chosen ?? {};
  const c = faradsIn(form) ?? chosenAt ?? 0;
  return dielectricOf({
    c,
    dielectric: successionOf({ c: chosenAt ?? c, dielectric }, { c, dielectric }).dielectric,
  });
}

export const noteTooLong = (note: string): boolean => [...note.trim()].length > MAX_NOTE_LENGTH;

export function readCapacitor(form: CapacitorForm): Outcome<Omit<JunkCap, 'id' | 'createdAt'>> {
  if (noteTooLong(form.note)) return { kind: 'invalid', field: 'note' };
  return mapOutcome(readForm<'value' | 'quantity'>(form, CAPACITOR_RULES), (values) => ({
    ...values,
    dielectric: dielectricFor(form),
    note: form.note.trim() || undefined,
  }));
}
