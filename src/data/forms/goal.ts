import type { Circuit } from '../../types/circuit';
import type {
  CircuitForm,
  DesignerForm,
  GoalForm,
  ReverseForm,
  SignalForm,
  SolveForm,
} from '../../types/forms';
import type { Check } from '../../types/measuring';
import type { Series } from '../../types/values';
import { CHECKS } from '../measuring/checks';
import { leadTimes } from '../timer/scope';
import { snap } from '../values/series';
import { circuitFormOf, topologyOf } from './designer';
import { movedTo, withCircuit, withOwn, withTimingParts } from './edits';
import { resultsOf } from './results';
import { mainField, NO_SIGNAL, signalOf, STARTING_SOLVE } from './signal';

const goalIn = ({ kind, rate, pulse, duty, end }: GoalForm): GoalForm => ({ kind, rate, pulse, duty, end });

/** What the user asked for, or else what the lead shows. A signal that is to be averaged keeps its duty too. */
export function goalOf(form: DesignerForm): GoalForm {
  const { goal } = circuitFormOf(form);
  const topology = topologyOf(form);
  const main = goal?.[mainField(topology)];
  if (goal && (main?.text || main?.draft)) return goal;
  const { scope } = resultsOf(form);
  const withDuty = topology.filtered === true && !topology.ownPot;
  return goalIn({ ...STARTING_SOLVE, ...(scope && signalOf(topology, leadTimes(scope), withDuty)) });
}

/** Changes Solve's form, whose target is then the goal. */
export function withAsked(form: DesignerForm, changes: Partial<SolveForm> = {}): DesignerForm {
  const solve = { ...circuitFormOf(form).solve, ...changes };
  return withOwn(form, { solve, goal: goalIn(solve) });
}

export function withSolved(form: DesignerForm, circuit: Circuit): DesignerForm {
  const { series, solve } = circuitFormOf(form);
  // A series would snap an exact resistor away again.
  const onSeries = [circuit.r1, circuit.r2].every((ohms) => ohms === 0 || snap(ohms, series) === ohms);
  const solved = withTimingParts(movedTo(form, circuit.topology.id), circuit);
  return withAsked(
    withOwn(solved, {
      series: onSeries ? series : 'none',
      lead: solve.aim,
      // A new capacitor may have the old one's marking, which the fields cannot show.
      measuredC: circuit.measuredC,
      reading: NO_SIGNAL,
    }),
  );
}

export function withReverseRow(
  form: DesignerForm,
  circuit: Circuit,
  series: Series,
  { rate, pulse, duty, aim }: ReverseForm,
): DesignerForm {
  const target = circuit.topology.oneShot ? { pulse } : { rate, duty };
  return withAsked(withCircuit(form, circuit, { series, lead: aim }), { ...target, aim });
}

export const withReading = (form: DesignerForm, changes: Partial<SignalForm>): DesignerForm =>
  withOwn(form, { reading: { ...circuitFormOf(form).reading, ...changes }, goal: goalOf(form) });

/** Real parts take the measured C and lead, and Solve is asked for the goal on that capacitor. */
export function withMeasuredC(form: DesignerForm, measuredC: number): DesignerForm {
  return withAsked(withOwn(form, { measuredC, lead: 'real' }), {
    ...goalOf(form),
    aim: 'real',
    part: undefined,
  });
}

export const withGoal = (form: DesignerForm, changes: Partial<SignalForm>): DesignerForm =>
  withAsked(form, { ...goalOf(form), ...changes });

export const checkedIn = (own: CircuitForm): Check[] => CHECKS.filter((check) => own[`${check}Checked`]);
