import { useEffect, useRef, useState } from 'react';
import { shallow } from 'zustand/shallow';
import { runTolerance } from '../../data/timer/monteCarlo';
import type { Circuit } from '../../types/timer';
import type { ToleranceRun, Tolerances } from '../../types/tolerance';
import { useAppState } from './appState';

interface ToleranceRunner {
  /** From 0 to 1 while a run is under way. */
  readonly progress?: number;
  /** Only while it still answers for this circuit and these tolerances. */
  readonly run?: ToleranceRun;
  readonly start: () => void;
  readonly cancel: () => void;
}

export function useToleranceRun(circuit: Circuit, tolerances: Tolerances | undefined): ToleranceRunner {
  const { random, now } = useAppState().services;
  const [progress, setProgress] = useState<number>();
  const [finished, setFinished] = useState<{ circuit: Circuit; run: ToleranceRun }>();
  const running = useRef<AbortController>(undefined);
  useEffect(() => () => running.current?.abort(), []);

  async function start(): Promise<void> {
    if (!tolerances) return;
    running.current?.abort();
    running.current = new AbortController();
    setProgress(0);
    // Tenths are enough for the bar, and keep redraws from slowing the run.
    const onProgress = (fraction: number): void => setProgress(Math.floor(10 * fraction) / 10);
    const run = await runTolerance(circuit, tolerances, {
      random,
      now,
      onProgress,
      signal: running.current.signal,
    });
    if (!run) return;
    setFinished({ circuit, run });
    setProgress(undefined);
  }

  function cancel(): void {
    running.current?.abort();
    setProgress(undefined);
  }

  // Leaving a field tidies its text and makes a new, equal object.
  const current = finished?.circuit === circuit && shallow(finished.run.tolerances, tolerances);
  return { progress, run: current ? finished.run : undefined, start: () => void start(), cancel };
}
