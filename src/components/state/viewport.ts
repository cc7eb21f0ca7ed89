import { createStore, type StoreApi } from 'zustand';
import { WHOLE_VIEW } from '../../data/drawings/timeView';
import { formulaTimes } from '../../data/timer/formula';
import type { CircuitId } from '../../types/circuit';
import type { TimeView } from '../../types/drawing';
import type { Scope } from '../../types/scope';

export const CURSORS = ['A', 'B'] as const;
export type CursorName = (typeof CURSORS)[number];

/** How one circuit's graph is zoomed and measured. */
interface Framing {
  /** The zoom lasts as long as the circuit's timing, and the cursors as long as its solid trace. */
  readonly setFor?: { readonly id: CircuitId; readonly timing: string; readonly trace: string };
  readonly view: TimeView;
  /** In seconds, so that a cursor keeps its time through zoom. */
  readonly cursors: Readonly<Record<CursorName, number>>;
}

interface ViewportState extends Framing {
  /** Of the circuits that were shown earlier. */
  readonly earlier: Readonly<Partial<Record<CircuitId, Framing>>>;
  readonly moving: CursorName;
  readonly fromPowerOn: boolean;
  readonly withEnvelope: boolean;
  readonly fullScale: boolean;
  /** Until the user chooses, the schematic shows where the screen has room for it. */
  readonly withSchematic?: boolean;
}

/** The Waveform screen's view. A store, so that a gesture renders only what it moves. */
export type Viewport = StoreApi<ViewportState>;

export const createViewport = (): Viewport =>
  createStore<ViewportState>(() => ({
    view: WHOLE_VIEW,
    cursors: { A: 0, B: 0 },
    earlier: {},
    moving: 'A',
    fromPowerOn: false,
    withEnvelope: false,
    fullScale: false,
  }));

/** Another trace opens on three periods, with the cursors around one period or pulse. */
export function openOn(
  viewport: Viewport,
  { circuit, lead, trigger, period, duration, stalls }: Scope,
): void {
  const { setFor: last, view, cursors, earlier: others } = viewport.getState();
  const earlier = last ? { ...others, [last.id]: { setFor: last, view, cursors } } : others;
  const setFor = {
    id: circuit.topology.id,
    timing: JSON.stringify([formulaTimes(circuit), circuit.trigger, circuit.measuredC]),
    trace: JSON.stringify(lead.cycle),
  };
  const own = earlier[setFor.id];
  const onePeriod = stalls
    ? { A: duration, B: duration }
    : trigger
      ? { A: 0, B: lead.cycle[0]!.duration }
      : { A: duration - 2 * period, B: duration - period };
  viewport.setState({
    setFor,
    earlier,
    view: own?.setFor?.timing === setFor.timing ? own.view : WHOLE_VIEW,
    cursors: own?.setFor?.trace === setFor.trace ? own.cursors : onePeriod,
  });
}

export const moveCursor = (viewport: Viewport, time: number): void =>
  viewport.setState(({ cursors, moving }) => ({ cursors: { ...cursors, [moving]: time } }));
