import { createStore, type StoreApi } from 'zustand';
import { WHOLE_VIEW } from '../../data/drawings/timeView';
import type { TimeView } from '../../types/drawing';
import type { Scope } from '../../types/scope';

export const CURSORS = ['A', 'B'] as const;
export type CursorName = (typeof CURSORS)[number];

interface ViewportState {
  /** Tells apart the circuit that the zoom and the cursors were set for. */
  readonly setFor?: string;
  readonly view: TimeView;
  /** In seconds, so that a cursor keeps its time through zoom. */
  readonly cursors: Readonly<Record<CursorName, number>>;
  readonly moving: CursorName;
  readonly fromPowerOn: boolean;
  readonly withEnvelope: boolean;
}

/** The Waveform screen's view. A store, so that a gesture renders only what it moves. */
export type Viewport = StoreApi<ViewportState>;

export const createViewport = (): Viewport =>
  createStore<ViewportState>(() => ({
    view: WHOLE_VIEW,
    cursors: { A: 0, B: 0 },
    moving: 'A',
    fromPowerOn: false,
    withEnvelope: false,
  }));

/** Another circuit opens on three periods, with the cursors around one period or pulse. */
export function openOn(viewport: Viewport, { lead, trigger, period, duration }: Scope, setFor: string): void {
  if (viewport.getState().setFor === setFor) return;
  const cursors = trigger
    ? { A: 0, B: lead.cycle[0]!.duration }
    : { A: duration - 2 * period, B: duration - period };
  viewport.setState({ setFor, view: WHOLE_VIEW, cursors });
}

export const moveCursor = (viewport: Viewport, time: number): void =>
  viewport.setState(({ cursors, moving }) => ({ cursors: { ...cursors, [moving]: time } }));
