import type { Dielectric } from '../../types/circuit';
import type { CapacitorForm, Outcome } from '../../types/forms';
import type { JunkCap } from '../../types/saved';
import type { FieldRule } from '../../types/values';
import { dielectricOf } from '../timer/capacitors';
import { entryOf, readField, valueOf } from '../values/entry';
import { mapOutcome, readForm } from './outcome';
import { CAPACITOR } from './rules';

export const MAX_NOTE_LENGTH = 200;

export const CAPACITOR_RULES: Readonly<Record<'value' | 'quantity', FieldRule>> = {
  value: CAPACITOR,
  quantity: { quantity: 'count', min: 0, max: 100_000 },
};

export const capacitorForm = (cap?: JunkCap): CapacitorForm => ({
  value: entryOf(cap?.value, 'capacitance'),
  quantity: entryOf(cap?.quantity ?? 1, 'count'),
  dielectric: cap?.dielectric,
  note: cap?.note ?? '',
});

/** The kind that was chosen, or else the usual one for the value typed. */
export const dielectricFor = (value: CapacitorForm['value'], dielectric?: Dielectric): Dielectric =>
  dielectricOf({ c: valueOf(readField(value, CAPACITOR)) ?? 0, dielectric });

export const noteTooLong = (note: string): boolean => [...note.trim()].length > MAX_NOTE_LENGTH;

export function readCapacitor(form: CapacitorForm): Outcome<Omit<JunkCap, 'id' | 'createdAt'>> {
  if (noteTooLong(form.note)) return { kind: 'invalid', field: 'note' };
  return mapOutcome(readForm<'value' | 'quantity'>(form, CAPACITOR_RULES), (values) => ({
    ...values,
    dielectric: dielectricFor(form.value, form.dielectric),
    note: form.note.trim() || undefined,
  }));
}
