import { useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { runTolerance } from '../../data/tolerance/monteCarlo';
import type { Circuit } from '../../types/circuit';
import type { ToleranceRun, Tolerances } from '../../types/tolerance';
import { useAppState } from './appState';

interface ToleranceRunner {
  /** From 0 to 1 while a run is under way. */
  readonly progress?: number;
  /** The last run, if it was computed from this circuit and these tolerances. */
  readonly run?: ToleranceRun;
  readonly start: () => Promise<void>;
  readonly cancel: () => void;
}

export function useToleranceRun(circuit: Circuit, tolerances: Tolerances | undefined): ToleranceRunner {
  const { services, lastRun } = useAppState();
  const last = useStore(lastRun);
  const [progress, setProgress] = useState<number>();
  const running = useRef<AbortController>(undefined);
  useEffect(() => () => running.current?.abort(), []);
  const inputs = JSON.stringify([
    { ...circuit, topology: circuit.topology.id, chip: circuit.chip.id },
    tolerances,
  ]);

  async function start(): Promise<void> {
    if (!tolerances) return;
    running.current?.abort();
    running.current = new AbortController();
    setProgress(0);
    // Tenths are enough for the bar, and keep redraws from slowing the run.
    const onProgress = (fraction: number): void => setProgress(Math.floor(10 * fraction) / 10);
    const run = await runTolerance(circuit, tolerances, {
      now: services.now,
      onProgress,
      signal: running.current.signal,
    });
    if (!run) return;
    lastRun.setState({ inputs, run });
    setProgress(undefined);
  }

  function cancel(): void {
    running.current?.abort();
    setProgress(undefined);
  }

  return { progress, run: last.inputs === inputs ? last.run : undefined, start, cancel };
}
