import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { circuitFormOf } from '../../data/designer/form';
import { type Results, resultsOf } from '../../data/designer/results';
import { readyValue } from '../../data/forms/outcome';
import { readTolerance } from '../../data/forms/tolerance';
import { linkedDesign } from '../../data/saved/designs';
import type { Circuit } from '../../types/circuit';
import type { DesignerForm } from '../../types/forms';
import type { Design } from '../../types/saved';
import type { Terms } from '../../types/timer';
import type { Tolerances } from '../../types/tolerance';
import { useAppState } from './appState';

export const useIsPro = (): boolean => useStore(useAppState().settings.store, (settings) => settings.isPro);

/** These two render their user again only when what it picks has changed. */
export const useDesigner = <Picked>(pick: (form: DesignerForm) => Picked): Picked =>
  useStore(useAppState().forms.designer, pick);

export const useResults = <Picked>(pick: (results: Results) => Picked): Picked =>
  useDesigner((form) => pick(resultsOf(form)));

/** The saved design that the Designer's circuit came from. */
export function useOpenDesign(): Design | undefined {
  const id = useDesigner((form) => circuitFormOf(form).designId);
  return useStore(useAppState().designs.store, ({ records }) => linkedDesign(records, id));
}

export function useTolerances(circuit: Circuit): Tolerances | undefined {
  const form = useDesigner((state) => circuitFormOf(state).tolerances);
  return useMemo(() => readyValue(readTolerance(form, circuit)), [form, circuit]);
}

export const useTerms = (): Terms => useResults(useShallow(({ terms }) => terms));

/**
 * Whether to show a run, playing or paused. Its views are made anew after the background, where Android lets
 * Reanimated 4.5.1 drop a view's last style and bring back an older one.
 */
export const useIsRunning = (): boolean =>
  useStore(useAppState().player.store, ({ status, away }) => status !== 'off' && !away);
