import { useMemo } from 'react';
import { useStore } from 'zustand';
import { readTolerance } from '../../data/forms/tolerance';
import type { Tolerances } from '../../types/tolerance';
import { useAppState } from './appState';

export const useIsPro = (): boolean => useStore(useAppState().settings.store, (settings) => settings.isPro);

export function useTolerances(): Tolerances | undefined {
  const form = useStore(useAppState().tolerance);
  return useMemo(() => {
    const outcome = readTolerance(form);
    return outcome.kind === 'ready' ? outcome.value : undefined;
  }, [form]);
}
