import type { Dielectric } from '../../types/circuit';
import type { CapacitorForm, Outcome } from '../../types/forms';
import type { JunkCap } from '../../types/saved';
import type { FieldRule } from '../../types/values';
import { dielectricOf, successionOf } from '../timer/capacitors';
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
  stored: cap,
  note: cap?.note ?? '',
});

/** The kind that was chosen or stored, or else the usual one for the value typed. */
export function dielectricFor({ value, dielectric, stored }: CapacitorForm): Dielectric {
  const c = valueOf(readField(value, CAPACITOR_RULES.value)) ?? stored?.value ?? 0;
  // Ceramic is what a small capacitor gets unasked, so it may never have been chosen.
  const guessed = stored?.dielectric === 'ceramic' && dielectricOf({ c: stored.value }) === 'ceramic';
  const kept =
    !stored || guessed
      ? undefined
      : successionOf({ ...stored, c: stored.value }, { ...stored, c }).dielectric;
  return dielectricOf({ c, dielectric: dielectric ?? kept });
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

/** Capacitors of one value and kind belong in one row. */
export const stockKey = ({ value, dielectric }: Pick<JunkCap, 'value' | 'dielectric'>): string =>
  `${value} ${dielectric}`;

/** The row that some new capacitors belong in, as it is and with them added; nothing if they need their own. */
export function mergedInto(
  junkbox: readonly JunkCap[],
  added: Omit<JunkCap, 'id' | 'createdAt'>,
): [JunkCap, JunkCap] | undefined {
  const row = junkbox.find((cap) => stockKey(cap) === stockKey(added));
  if (!row) return undefined;
  const [quantity, note] = [
    row.quantity + added.quantity,
    [...new Set([row, added].flatMap((cap) => cap.note?.split('; ')))].filter(Boolean).join('; '),
  ];
  return quantity > CAPACITOR_RULES.quantity.max || noteTooLong(note)
    ? undefined
    : [row, { ...row, quantity, note: note || undefined }];
}
