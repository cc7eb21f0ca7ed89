import type { Outcome, ToleranceForm } from '../../types/forms';
import type { Dielectric } from '../../types/saved';
import type { Tolerances } from '../../types/tolerance';
import type { FieldRule } from '../../types/values';
import { DIELECTRIC_TEMPCOS } from '../timer/tolerance';
import { entryOf, readField, valueOf } from '../values/entry';
import { CELSIUS, PERCENT, PIECES, PPM_PER_CELSIUS } from '../values/units';
import { readForm } from './outcome';

const TEMPERATURE: FieldRule = { quantity: 'temperature', units: [CELSIUS], min: -55, max: 150 };
const TEMPCO: FieldRule = { quantity: 'tempco', units: [PPM_PER_CELSIUS], min: -5000, max: 5000 };

export const toleranceRules = (form: ToleranceForm): Record<keyof Tolerances, FieldRule> => ({
  rTolPct: { quantity: 'percent', units: [PERCENT], min: 0, max: 50 },
  cTolPct: { quantity: 'percent', units: [PERCENT], min: 0, max: 80 },
  tempMin: TEMPERATURE,
  tempMax: { ...TEMPERATURE, min: valueOf(readField(form.tempMin, TEMPERATURE)) ?? TEMPERATURE.min },
  tcRppm: TEMPCO,
  tcCppm: TEMPCO,
  runs: { quantity: 'count', units: [PIECES], min: 100, max: 10_000 },
});

export const dielectricFields = (dielectric: Dielectric): Pick<ToleranceForm, 'dielectric' | 'tcCppm'> => ({
  dielectric,
  tcCppm: entryOf(DIELECTRIC_TEMPCOS[dielectric], PPM_PER_CELSIUS),
});

export const STARTING_TOLERANCE: ToleranceForm = {
  rTolPct: entryOf(5, PERCENT),
  cTolPct: entryOf(10, PERCENT),
  tempMin: entryOf(0, CELSIUS),
  tempMax: entryOf(70, CELSIUS),
  tcRppm: entryOf(100, PPM_PER_CELSIUS),
  runs: entryOf(2000, PIECES),
  ...dielectricFields('other'),
};

export const readTolerance = (form: ToleranceForm): Outcome<Tolerances> =>
  readForm(form, toleranceRules(form));
