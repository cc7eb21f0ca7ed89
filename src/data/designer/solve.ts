import type { PartName, Topology } from '../../types/circuit';
import type { DesignerForm, GoalForm, Outcome, SolveForm } from '../../types/forms';
import type { Solution } from '../../types/solve';
import type { Target } from '../../types/target';
import { readMain, readSignal } from '../forms/signal';
import { fittedParts, quantityOf } from '../parts/timingParts';
import { type Problem, problemOf, type Start } from '../solving/problem';
import { solveRange, type Span } from '../solving/solveRange';
import { solveValue } from '../solving/solveValue';
import { cycleOf, phasesOf } from '../timer/target';
import { entryOf } from '../values/entry';
import { orE24 } from '../values/series';
import { withEntry } from './edits';
import { circuitFormOf, readDesigner, topologyOf } from './form';

/** The Designer's circuit, with a usual value standing in for each part that is empty. */
export function startOf(form: DesignerForm, empty: readonly PartName[] = []): Start | undefined {
  const outcome = readDesigner(form);
  if (outcome.kind === 'ready') return { circuit: outcome.value, empty };
  const { defaults } = topologyOf(form);
  const blank = fittedParts(defaults).find((part) => outcome.kind === 'incomplete' && part === outcome.field);
  return (
    blank && startOf(withEntry(form, blank, entryOf(defaults[blank], quantityOf(blank))), [...empty, blank])
  );
}

/** A circuit's own pot moves the duty and not the frequency, so its range is one of duties. */
export const takesDuty = ({ kind }: GoalForm, { resistors, ownPot }: Topology): boolean =>
  resistors.length > 1 && (kind === 'value' || ownPot !== undefined);

/** The parts that the user can choose to change. Those in one list change together, as a duty needs. */
export function partChoices(form: SolveForm, { circuit, empty }: Start): (readonly PartName[])[] {
  const { resistors, ownPot } = circuit.topology;
  if (form.kind === 'range') return ownPot ? [] : resistors.map((name) => [name]);
  const singly: PartName[] = [...resistors, ...(circuit.pot > 0 ? (['pot'] as const) : []), 'c'];
  const withDuty = takesDuty(form, circuit.topology) && form.duty.text.trim() !== '';
  const choices: (readonly PartName[])[] = withDuty
    ? [ownPot ? ['c'] : resistors]
    : singly.map((part) => [part]);
  return choices.filter((parts) => empty.every((part) => parts.includes(part)));
}

/** Nothing where any part may change. A range stays on the pot's resistor until another is chosen. */
export const chosenParts = (form: SolveForm, start: Start): readonly PartName[] | undefined =>
  partChoices(form, start).find((parts) => parts.some((part) => part === form.part)) ??
  (form.kind === 'range' ? [start.circuit.potOn] : undefined);

interface Solved {
  readonly target: Target;
  readonly solution: Solution;
}

export function solveForm(form: SolveForm, problem: Problem): Outcome<Solved> {
  const { topology } = problem.circuit;
  const first = readSignal(form, topology, takesDuty(form, topology));
  if (first.kind !== 'ready') return first;
  const target = first.value;
  const part = chosenParts(form, problem)?.[0];
  if (form.kind === 'value')
    return { kind: 'ready', value: { target, solution: solveValue(problem, target, part) } };

  const { ownPot } = topology;
  const second = ownPot ? readSignal({ ...form, duty: form.end }, topology) : readMain(form.end, topology);
  if (second.kind !== 'ready') return second;
  const ends = [target, second.value].flatMap((end) => (ownPot ? (phasesOf(end)?.high ?? []) : cycleOf(end)));
  if (ends.length < 2) return { kind: 'incomplete', field: 'end' };
  const span: Span = {
    resistor: part === 'r2' && !ownPot ? part : 'r1',
    shortest: Math.min(...ends),
    longest: Math.max(...ends),
    period: ownPot && cycleOf(target),
    inPercent: target.duty?.quantity === 'percent',
  };
  return {
    kind: 'ready',
    value: { target, solution: solveRange(problem, span) },
  };
}

const problemsByForm = new WeakMap<DesignerForm, Problem | undefined>();

/** Worked out once for each state of the Designer. Nothing while a field is wrong. */
export function problemIn(form: DesignerForm): Problem | undefined {
  if (!problemsByForm.has(form)) {
    const [start, { solve, series }] = [startOf(form), circuitFormOf(form)];
    problemsByForm.set(form, start && problemOf(start, solve.aim, orE24(series)));
  }
  return problemsByForm.get(form);
}
