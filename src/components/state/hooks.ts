import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { withOwn } from '../../data/designer/edits';
import { circuitFormOf } from '../../data/designer/form';
import { type Results, resultsOf } from '../../data/designer/results';
import { readyValue } from '../../data/forms/outcome';
import { readTolerance } from '../../data/forms/tolerance';
import { linkedDesign } from '../../data/saved/designs';
import type { Circuit } from '../../types/circuit';
import type { CircuitForm, DesignerForm } from '../../types/forms';
import type { Design } from '../../types/saved';
import type { Terms } from '../../types/timer';
import type { Tolerances } from '../../types/tolerance';
import { useAppState } from './appState';
import type { DesignerViewState } from './designerView';

export const useIsPro = (): boolean => useStore(useAppState().settings.store, (settings) => settings.isPro);

/** These hooks render the calling component again only when the picked value changes. */
export const useDesigner = <Picked>(pick: (form: DesignerForm) => Picked): Picked =>
  useStore(useAppState().forms.designer, pick);

export const useResults = <Picked>(pick: (results: Results) => Picked): Picked =>
  useDesigner((form) => pick(resultsOf(form)));

/** One setting of the circuit that is open in the Designer. */
export const useOwn = <Name extends keyof CircuitForm>(name: Name): CircuitForm[Name] =>
  useDesigner((form) => circuitFormOf(form)[name]);

export const useView = <Picked>(pick: (state: DesignerViewState) => Picked): Picked =>
  useStore(useAppState().view.store, pick);

/** Returns a function that changes settings of the open circuit, as one undo step. */
export function useEditOwn(): (changes: Partial<CircuitForm>) => void {
  const { designer } = useAppState().forms;
  return (changes) => designer.edit((form) => withOwn(form, changes));
}

/** The saved design that the Designer's circuit came from. */
export function useOpenDesign(): Design | undefined {
  const id = useOwn('designId');
  return useStore(useAppState().designs.store, ({ records }) => linkedDesign(records, id));
}

export function useTolerances(circuit: Circuit): Tolerances | undefined {
  const form = useOwn('tolerances');
  return useMemo(() => readyValue(readTolerance(form, circuit)), [form, circuit]);
}

export const useTerms = (): Terms => useResults(useShallow(({ terms }) => terms));

/**
 * True while a run is playing or paused. False in the background, so that the animated views are remounted on
 * return: on Android, Reanimated 4.5.1 may otherwise restore an outdated style.
 */
export const useIsRunning = (): boolean =>
  useStore(useAppState().player.store, ({ status, inBackground }) => status !== 'off' && !inBackground);
