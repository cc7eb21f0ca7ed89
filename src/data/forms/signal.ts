import type { Topology } from '../../types/circuit';
import type { Outcome, SignalForm, SolveForm } from '../../types/forms';
import type { Reading } from '../../types/measuring';
import type { Target } from '../../types/target';
import type { Times } from '../../types/timer';
import type { Entry, FieldRule } from '../../types/values';
import { cycleOf, inTermsOf } from '../timer/target';
import { cycleTime, dutyPct, usualTerms } from '../timer/times';
import { coarsenessOf, EMPTY, entryOf, everydayUnit, readField, ruleFor, valueOf } from '../values/entry';
import { mapOutcome, readForm } from './outcome';
import { DUTY, PULSE, RATE } from './rules';

export const NO_SIGNAL: SignalForm = { rate: EMPTY, pulse: EMPTY, duty: EMPTY };

export const STARTING_SOLVE: SolveForm = {
  ...NO_SIGNAL,
  kind: 'value',
  end: EMPTY,
  aim: 'real',
};

export const mainField = ({ oneShot }: Topology): 'pulse' | 'rate' => (oneShot ? 'pulse' : 'rate');
export const mainRule = ({ oneShot }: Topology): FieldRule => (oneShot ? PULSE : RATE);

/** A frequency, period or pulse alone. */
export const readMain = (entry: Entry, topology: Topology): Outcome<Target> =>
  mapOutcome(readForm({ main: entry }, { main: mainRule(topology) }), ({ main }) => ({
    quantity: ruleFor(entry, mainRule(topology)).quantity as Target['quantity'],
    value: main,
    unit: everydayUnit(readField(entry, mainRule(topology))),
  }));

/** A high time must leave some of the period for the low time. */
export function dutyRule(form: SignalForm): FieldRule {
  const value = valueOf(readField(form.rate, RATE));
  if (value === undefined) return DUTY;
  const period = cycleOf({ quantity: ruleFor(form.rate, RATE).quantity as Target['quantity'], value });
  return { ...DUTY, or: { ...DUTY.or!, max: Number((period * 0.9999).toPrecision(5)) } };
}

export function readSignal(
  form: SignalForm,
  topology: Topology,
  withDuty = !topology.oneShot,
): Outcome<Target> {
  const main = readMain(form[mainField(topology)], topology);
  if (main.kind !== 'ready' || !withDuty) return main;
  const rule = dutyRule(form);
  const quantity = ruleFor(form.duty, rule).quantity as 'percent' | 'time';
  return mapOutcome(readForm(form, { duty: rule }), ({ duty }) => ({
    ...main.value,
    duty: duty === undefined ? undefined : { quantity, value: duty },
  }));
}

export const readMeasured = (form: SignalForm, topology: Topology): Outcome<Reading> =>
  mapOutcome(readSignal(form, topology), (signal) => ({
    ...signal,
    coarseness: { main: coarsenessOf(form[mainField(topology)]), duty: coarsenessOf(form.duty) },
  }));

/** Some times as a target, rounded as the display shows them. */
export function signalOf(topology: Topology, times: Times, withDuty: boolean): Partial<SignalForm> {
  const quantity = usualTerms(topology, times).main === 'frequency' ? 'frequency' : 'time';
  const shown = (value: number): number | undefined =>
    value < Infinity ? Number(value.toPrecision(4)) : undefined;
  return {
    [mainField(topology)]: entryOf(shown(inTermsOf({ quantity }, cycleTime(topology, times))), quantity),
    duty: withDuty ? entryOf(shown(dutyPct(times)), 'percent') : EMPTY,
  };
}
