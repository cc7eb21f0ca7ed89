import type { Outcome, ReverseForm } from '../../types/forms';
import type { ReverseQuery } from '../../types/reverse';
import type { Circuit, Mode } from '../../types/timer';
import type { Entry, FieldRule } from '../../types/values';
import { formulaTimes } from '../timer/formula';
import { dutyPct, measure } from '../timer/times';
import { entryOf } from '../values/entry';
import { parseEntry } from '../values/parse';
import { HERTZ, KILOHERTZ, MICROSECOND, MILLISECOND, MINUTE, PERCENT, SECOND } from '../values/units';
import { mapOutcome, readForm } from './outcome';

const RATE_UNITS = [HERTZ, KILOHERTZ, MILLISECOND, SECOND];
const FREQUENCY: FieldRule = { quantity: 'frequency', units: RATE_UNITS, min: 10e-6, max: 10e6 };
const PERIOD: FieldRule = { quantity: 'time', units: RATE_UNITS, min: 100e-9, max: 100e3 };
const PULSE: FieldRule = { ...PERIOD, units: [MICROSECOND, MILLISECOND, SECOND, MINUTE] };
export const DUTY_RULE: FieldRule = { quantity: 'percent', units: [PERCENT], min: 0.1, max: 99.9 };
export const WINDOW_RULE: FieldRule = { quantity: 'percent', units: [PERCENT], min: 0.01, max: 50 };

export const STARTING_REVERSE: ReverseForm = {
  rate: entryOf(1000, HERTZ),
  pulse: entryOf(1, SECOND),
  duty: entryOf(50, PERCENT),
  window: entryOf(5, PERCENT),
  aim: 'real',
  junkboxOnly: false,
};

export const targetField = (mode: Mode): 'pulse' | 'rate' => (mode === 'mono' ? 'pulse' : 'rate');

/** An oscillator's target is a frequency or a period: the selector decides, unless the text names the other. */
export function targetRule(mode: Mode, entry: Entry): FieldRule {
  if (mode === 'mono') return PULSE;
  const [selected, other] = entry.unit.symbol.endsWith('Hz') ? [FREQUENCY, PERIOD] : [PERIOD, FREQUENCY];
  const reads = ({ quantity }: FieldRule): boolean => parseEntry(entry, quantity).kind === 'value';
  const asSelected = parseEntry(entry, selected.quantity);
  const ambiguous = asSelected.kind === 'problem' && asSelected.problem.code === 'ambiguous';
  return !ambiguous && !reads(selected) && reads(other) ? other : selected;
}

export function readReverse(
  form: ReverseForm,
  mode: Mode,
): Outcome<Pick<ReverseQuery, 'target' | 'windowPct'>> {
  const target = form[targetField(mode)];
  const rule = targetRule(mode, target);
  const rules = { target: rule, window: WINDOW_RULE, ...(mode !== 'mono' && { duty: DUTY_RULE }) };
  return mapOutcome(readForm({ ...form, target }, rules as Required<typeof rules>), (values) => ({
    target: {
      quantity: rule === FREQUENCY ? 'frequency' : 'time',
      value: values.target,
      dutyPct: values.duty,
    },
    windowPct: values.window,
  }));
}

/** The formula's figures are what the user set out to get, so they become the target, rounded as shown. */
export function aimedAt(form: ReverseForm, circuit: Circuit): ReverseForm {
  const times = formulaTimes(circuit);
  const shown = (value: number): number => Number(value.toPrecision(4));
  return {
    ...form,
    rate: entryOf(shown(measure('pwm', times)), form.rate.unit, HERTZ),
    duty: entryOf(shown(dutyPct(times)), PERCENT),
  };
}
