import { useMemo } from 'react';
import { useStore } from 'zustand';
import { readDesigner } from '../../data/forms/designer';
import { readTolerance } from '../../data/forms/tolerance';
import { analyse } from '../../data/timer/analyse';
import { answersOf } from '../../data/timer/figures';
import type { DesignerForm, Outcome } from '../../types/forms';
import type { Analysis, Answers } from '../../types/timer';
import type { Tolerances } from '../../types/tolerance';
import { useAppState } from './appState';

/** `analysis` and `answers` are present only when the fields are `ready`. */
interface Results {
  readonly kind: Outcome<unknown>['kind'];
  readonly analysis?: Analysis;
  readonly answers?: Answers;
}

/** Worked out once for each state of the Designer's fields, however many components ask. */
const resultsByForm = new WeakMap<DesignerForm, Results>();

function resultsOf(form: DesignerForm): Results {
  if (!resultsByForm.has(form)) {
    const outcome = readDesigner(form);
    const analysis = outcome.kind === 'ready' ? analyse(outcome.value) : undefined;
    resultsByForm.set(form, { kind: outcome.kind, analysis, answers: analysis && answersOf(analysis) });
  }
  return resultsByForm.get(form)!;
}

/** Renders its user again only when what it picks has changed, which keeps an edit within one frame. */
export const useResults = <Picked>(pick: (results: Results) => Picked): Picked =>
  useStore(useAppState().designer, (form) => pick(resultsOf(form)));

export const useIsPro = (): boolean => useStore(useAppState().settings.store, (settings) => settings.isPro);

export function useTolerances(): Tolerances | undefined {
  const form = useStore(useAppState().tolerance);
  return useMemo(() => {
    const outcome = readTolerance(form);
    return outcome.kind === 'ready' ? outcome.value : undefined;
  }, [form]);
}
