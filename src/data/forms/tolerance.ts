import type { Circuit } from '../../types/circuit';
import type { Outcome, ToleranceField, ToleranceForm } from '../../types/forms';
import type { Tolerances } from '../../types/tolerance';
import type { Entry, FieldRule } from '../../types/values';
import { kindOf } from '../parts/capacitors';
import { entryOf, readField, valueOf } from '../values/entry';
import { mapOutcome, readForm } from './outcome';

const TEMPERATURE: FieldRule = { quantity: 'temperature', min: -55, max: 150 };
const TEMPCO: FieldRule = { quantity: 'tempco', min: -5000, max: 5000 };
const RESISTANCE: FieldRule = { quantity: 'percent', min: 0, max: 50 };

export const C_TOLERANCE: FieldRule = { quantity: 'percent', min: 0, max: 80 };

const RULES: Readonly<Record<ToleranceField, FieldRule>> = {
  rTolPct: RESISTANCE,
  potTolPct: RESISTANCE,
  cTolPct: C_TOLERANCE,
  tempMin: TEMPERATURE,
  tempMax: TEMPERATURE,
  tcRppm: TEMPCO,
  tcCppm: TEMPCO,
  runs: { quantity: 'count', min: 100, max: 10_000 },
};

export const TOLERANCE_FIELDS = Object.keys(RULES) as ToleranceField[];

type Entries = Record<ToleranceField, Entry>;

export function toleranceFormOf(values: Partial<Tolerances> = {}): ToleranceForm {
  const entry = (field: ToleranceField): Entry => {
    const { text, mark } = entryOf(values[field], RULES[field].quantity);
    const bothWays = field === 'tcCppm' ? values.tcCBothWays : field === 'tcRppm' && values.tcRppm! >= 0;
    return { text: bothWays ? `±${text}` : text, mark };
  };
  return Object.fromEntries(
    TOLERANCE_FIELDS.filter((field) => values[field] !== undefined).map((field) => [field, entry(field)]),
  );
}

/** The usual figures for this kind of capacitor. */
export function usualTolerances(circuit: Circuit): Tolerances {
  const { tolerancePct, tempco, tempcoBothWays } = kindOf(circuit);
  return {
    rTolPct: 5,
    potTolPct: 20,
    cTolPct: tolerancePct,
    tempMin: 0,
    tempMax: 70,
    tcRppm: 100,
    tcCppm: tempco,
    tcCBothWays: tempcoBothWays,
    runs: 2000,
  };
}

/** Every field: what the user set, over the usual figures. */
export const toleranceEntries = (form: ToleranceForm, circuit: Circuit): Entries =>
  ({ ...toleranceFormOf(usualTolerances(circuit)), ...form }) as Entries;

export const toleranceRules = ({ tempMin }: Entries): typeof RULES => ({
  ...RULES,
  tempMax: { ...TEMPERATURE, min: valueOf(readField(tempMin, TEMPERATURE)) ?? TEMPERATURE.min },
});

export function statedBothWays(entry: Entry | undefined): true | undefined {
  const parsed = entry && readField(entry, TEMPCO);
  return (parsed?.kind === 'value' && parsed.bothWays) || undefined;
}

export function readTolerance(form: ToleranceForm, circuit: Circuit): Outcome<Tolerances> {
  const all = toleranceEntries(form, circuit);
  // With no pot its field is hidden, so whatever that holds must not count.
  const entries = circuit.pot > 0 ? all : { ...all, potTolPct: entryOf(0, 'percent') };
  return mapOutcome(readForm<ToleranceField>(entries, toleranceRules(entries)), (values) => ({
    ...values,
    tcCBothWays: statedBothWays(entries.tcCppm),
  }));
}

/** The valid values among those that the user set, to store with a design. */
export function toleranceOverrides(form: ToleranceForm): Partial<Tolerances> | undefined {
  const values = TOLERANCE_FIELDS.flatMap((field) => {
    const value = form[field] && valueOf(readField(form[field], RULES[field]));
    return value === undefined ? [] : [[field, value] as const];
  });
  if (values.length === 0) return undefined;
  const overrides = Object.fromEntries(values);
  return 'tcCppm' in overrides ? { ...overrides, tcCBothWays: statedBothWays(form.tcCppm) } : overrides;
}

/** C's tolerance and tempco belong to one kind of capacitor. */
export const withoutCapacitor = ({ cTolPct: _, tcCppm: __, ...rest }: ToleranceForm): ToleranceForm => rest;

export const withSign = (entry: Entry, sign: '±' | ''): Entry => ({
  ...entry,
  text: entry.text.replace(/^[^\d.,]*/, sign),
});
