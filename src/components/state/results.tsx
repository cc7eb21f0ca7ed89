import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useDeferredValue,
  useLayoutEffect,
  useState,
} from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';
import { readDesigner } from '../../data/forms/designer';
import { analyse } from '../../data/timer/analyse';
import { answersOf } from '../../data/timer/figures';
import type { DesignerForm, Outcome } from '../../types/forms';
import type { Analysis, Answers } from '../../types/timer';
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

const LateFormContext = createContext<StoreApi<DesignerForm> | undefined>(undefined);

/** A `late` result follows just after the graph, and does not hold it up. It needs a `LateResults` above. */
export type Pace = 'live' | 'late';

/** Renders its user again only when what it picks has changed, which keeps an edit within one frame. */
export function useResults<Picked>(pick: (results: Results) => Picked, pace: Pace = 'live'): Picked {
  const { designer } = useAppState();
  return useStore(pace === 'late' ? use(LateFormContext)! : designer, (form) => pick(resultsOf(form)));
}

/** Keeps a copy of the Designer's fields that trails them by one render. */
export function LateResults({ children }: PropsWithChildren): ReactNode {
  const form = useDeferredValue(useStore(useAppState().designer));
  const [late] = useState(() => createStore(() => form));
  useLayoutEffect(() => late.setState(form, true), [late, form]);
  return <LateFormContext value={late}>{children}</LateFormContext>;
}
