import type { Circuit } from '../../types/circuit';
import type { DesignerField, DesignerForm, Outcome } from '../../types/forms';
import type { Scope } from '../../types/scope';
import type { Analysis, Both, Figures, Terms } from '../../types/timer';
import { analyse } from '../results/analyse';
import { answersOf } from '../results/figures';
import { scopeOf, leadTimes } from '../traces/scope';
import { circuitFormOf, readDesigner, topologyOf } from './form';
import { termsOf } from './terms';

/** All but `outcome` and `terms` are present only when the fields are `ready`. */
export interface Results {
  readonly outcome: Outcome<Circuit, DesignerField>;
  readonly terms: Terms;
  readonly analysis?: Analysis;
  readonly answers?: Both<Figures>;
  readonly scope?: Scope;
}

const resultsByForm = new WeakMap<DesignerForm, Results>();

/** Worked out once for each state of the Designer's fields, however many components ask. */
export function resultsOf(form: DesignerForm): Results {
  if (!resultsByForm.has(form)) {
    const outcome = readDesigner(form);
    const analysis = outcome.kind === 'ready' ? analyse(outcome.value) : undefined;
    const derived = analysis && {
      answers: answersOf(analysis),
      scope: scopeOf(analysis, { lead: circuitFormOf(form).lead }),
    };
    const terms = termsOf(circuitFormOf(form), topologyOf(form), derived?.scope && leadTimes(derived.scope));
    resultsByForm.set(form, { outcome, terms, analysis, ...derived });
  }
  return resultsByForm.get(form)!;
}
