import { readDesigner, circuitFormOf } from '../../data/forms/designer';
import { analyse } from '../../data/timer/analyse';
import { answersOf } from '../../data/timer/figures';
import { scopeOf } from '../../data/timer/scope';
import type { Circuit } from '../../types/circuit';
import type { DesignerField, DesignerForm, Outcome } from '../../types/forms';
import type { Scope } from '../../types/scope';
import type { Analysis, Both, Figures } from '../../types/timer';

/** All but `outcome` are present only when the fields are `ready`. */
export interface Results {
  readonly outcome: Outcome<Circuit, DesignerField>;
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
    resultsByForm.set(form, { outcome, analysis, ...derived });
  }
  return resultsByForm.get(form)!;
}
