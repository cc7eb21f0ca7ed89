import type { DesignerForm, GoalForm, SignalForm, SolveForm } from '../../types/forms';
import { mainField, signalOf, STARTING_SOLVE } from '../forms/signal';
import { leadTimes } from '../traces/scope';
import { withOwn } from './edits';
import { circuitFormOf, topologyOf } from './form';
import { resultsOf } from './results';

const goalIn = ({ kind, rate, pulse, duty, end }: GoalForm): GoalForm => ({ kind, rate, pulse, duty, end });

/** What the user got parts for or typed as the goal, or else what the lead shows. A signal that is to be averaged keeps its duty too. */
export function goalOf(form: DesignerForm): GoalForm {
  const { goal } = circuitFormOf(form);
  const topology = topologyOf(form);
  const main = goal?.[mainField(topology)];
  if (goal && (main?.text || main?.draft)) return goal;
  const { scope } = resultsOf(form);
  const withDuty = topology.filtered === true && !topology.ownPot;
  return goalIn({ ...STARTING_SOLVE, ...(scope && signalOf(topology, leadTimes(scope), withDuty)) });
}

/** Changes Solve's form. A target that is only tried is no goal. */
export const withAsked = (form: DesignerForm, changes: Partial<SolveForm>): DesignerForm =>
  withOwn(form, { solve: { ...circuitFormOf(form).solve, ...changes } });

/** Changes Solve's form, and makes its target the goal. */
export function withGoal(form: DesignerForm, changes: Partial<SolveForm>): DesignerForm {
  const solve = { ...circuitFormOf(form).solve, ...changes };
  return withOwn(form, { solve, goal: goalIn(solve) });
}

export const withReading = (form: DesignerForm, changes: Partial<SignalForm>): DesignerForm =>
  withOwn(form, { reading: { ...circuitFormOf(form).reading, ...changes } });

/** Real parts take the measured C and lead, and Solve is asked for the goal on that capacitor. */
export const withMeasuredC = (form: DesignerForm, measuredC: number): DesignerForm =>
  withGoal(withOwn(form, { measuredC, lead: 'real' }), { ...goalOf(form), aim: 'real', part: undefined });
