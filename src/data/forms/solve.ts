import type { Circuit, PartName } from '../../types/circuit';
import type { DesignerForm, Outcome, SolveForm } from '../../types/forms';
import type { Solution } from '../../types/solve';
import type { Target } from '../../types/target';
import type { Series } from '../../types/values';
import { solvePart } from '../solving/onePart';
import { solvePair } from '../solving/pair';
import { type Problem, problemOf } from '../solving/problem';
import { solveRange } from '../solving/range';
import { withCleanOffer } from '../solving/remedy';
import { fittedParts, quantityOf } from '../timer/parts';
import { cycleOf, phasesOf } from '../timer/target';
import { entryOf } from '../values/entry';
import { orE24 } from '../values/series';
import { readDesigner, topologyOf } from './designer';
import { withEntry } from './edits';
import { mapOutcome, readyValue } from './outcome';
import { readMain, readSignal } from './signal';

/** The Designer's circuit. One part may be blank: it is then the one to find, and its usual value stands in. */
export function circuitToSolve(form: DesignerForm): { circuit: Circuit; blank?: PartName } | undefined {
  const outcome = readDesigner(form);
  if (outcome.kind === 'ready') return { circuit: outcome.value };
  const { defaults } = topologyOf(form);
  const blank = fittedParts(defaults).find((part) => outcome.kind === 'incomplete' && part === outcome.field);
  const circuit =
    blank && readyValue(readDesigner(withEntry(form, blank, entryOf(defaults[blank], quantityOf(blank)))));
  return circuit && { circuit, blank };
}

/** A pot that is part of the circuit moves the duty and not the frequency, so it has no range to solve. */
export const kindOfGoal = (form: SolveForm, { topology }: Circuit): SolveForm['kind'] =>
  topology.ownPot ? 'value' : form.kind;

export const takesDuty = (form: SolveForm, circuit: Circuit): boolean =>
  circuit.topology.resistors.length > 1 && kindOfGoal(form, circuit) === 'value';

export function partChoices(form: SolveForm, circuit: Circuit): readonly PartName[] {
  const { resistors } = circuit.topology;
  return kindOfGoal(form, circuit) === 'range'
    ? resistors
    : [...resistors, ...(circuit.pot > 0 ? (['pot'] as const) : []), 'c'];
}

/** The part that the user chose, if the circuit has it; or else the one that does most for the least side effect. */
export function chosenPart(form: SolveForm, circuit: Circuit): PartName {
  const { ownPot, resistors } = circuit.topology;
  // A smaller pot narrows a dimmer's range, so C goes first unless it has just been measured.
  const forOwnPot = circuit.measuredC === undefined ? 'c' : 'pot';
  return (
    partChoices(form, circuit).find((part) => part === form.part) ?? (ownPot ? forOwnPot : resistors.at(-1)!)
  );
}

interface Solved {
  readonly target: Target;
  readonly solution: Solution;
}

export function solveForm(form: SolveForm, circuit: Circuit, series: Series): Outcome<Solved> {
  const { topology } = circuit;
  const first = readSignal(form, topology, takesDuty(form, circuit));
  if (first.kind !== 'ready') return first;
  const target = first.value;
  const problemWith = (parts: Circuit): Problem => problemOf(parts, form.aim, orE24(series));
  const part = chosenPart(form, circuit);

  if (kindOfGoal(form, circuit) === 'range') {
    return mapOutcome(readMain(form.end, topology), (end) => {
      const cycles = [cycleOf(target), cycleOf(end)];
      const resistor = part === 'r2' ? part : 'r1';
      const span = { resistor, shortest: Math.min(...cycles), longest: Math.max(...cycles) } as const;
      return { target, solution: solveRange(problemWith(circuit), span, form.changesC) };
    });
  }
  const phases = phasesOf(target);
  const solve = (parts: Circuit): Solution =>
    phases ? solvePair(problemWith(parts), phases) : solvePart(problemWith(parts), part, cycleOf(target));
  const solution = phases || part !== 'c' ? withCleanOffer(circuit, target, solve) : solve(circuit);
  return { kind: 'ready', value: { target, solution } };
}
