import { useMemo } from 'react';
import { useStore } from 'zustand';
import { readDesigner } from '../../data/forms/designer';
import { mapOutcome } from '../../data/forms/outcome';
import { readTolerance } from '../../data/forms/tolerance';
import { analyse } from '../../data/timer/analyse';
import type { Outcome } from '../../types/forms';
import type { Analysis, Mode } from '../../types/timer';
import type { Tolerances } from '../../types/tolerance';
import { useAppState } from './appState';

export const useIsPro = (): boolean => useStore(useAppState().settings.store, (settings) => settings.isPro);

/** Derived from the Designer's fields on each edit, and never stored. Without `mode`, for the last tab shown. */
export function useAnalysis(mode?: Mode): Outcome<Analysis> {
  const form = useStore(useAppState().designer);
  return useMemo(() => mapOutcome(readDesigner({ ...form, mode: mode ?? form.mode }), analyse), [form, mode]);
}

export function useTolerances(): Tolerances | undefined {
  const form = useStore(useAppState().tolerance);
  return useMemo(() => {
    const outcome = readTolerance(form);
    return outcome.kind === 'ready' ? outcome.value : undefined;
  }, [form]);
}
