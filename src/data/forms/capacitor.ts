import type { CapacitorForm, Outcome } from '../../types/forms';
import type { JunkCap } from '../../types/saved';
import type { FieldRule } from '../../types/values';
import { entryOf } from '../values/entry';
import { unitFor } from '../values/format';
import { MICROFARAD, PIECES } from '../values/units';
import { PART_RULES } from './designer';
import { mapOutcome, readForm } from './outcome';

export const MAX_NOTE_LENGTH = 200;

export const CAPACITOR_RULES: Readonly<Record<'value' | 'quantity', FieldRule>> = {
  value: PART_RULES.c,
  quantity: { quantity: 'count', units: [PIECES], min: 0, max: 100_000 },
};

export const capacitorForm = (cap?: JunkCap): CapacitorForm => ({
  value: entryOf(cap?.value, cap ? unitFor(cap.value, 'capacitance', 'prefixed') : MICROFARAD),
  quantity: entryOf(cap?.quantity ?? 1, PIECES),
  dielectric: cap?.dielectric ?? 'ceramic',
  note: cap?.note ?? '',
});

export const noteTooLong = (note: string): boolean => [...note.trim()].length > MAX_NOTE_LENGTH;

export function readCapacitor(form: CapacitorForm): Outcome<Omit<JunkCap, 'id' | 'createdAt'>> {
  if (noteTooLong(form.note)) return { kind: 'invalid' };
  return mapOutcome(readForm(form, CAPACITOR_RULES), (values) => ({
    ...values,
    dielectric: form.dielectric,
    note: form.note.trim() || undefined,
  }));
}
