import { createStore, type StoreApi } from 'zustand';
import { stretchedView, WHOLE_VIEW } from '../../data/drawings/timeView';
import { formulaTimes } from '../../data/timer/formula';
import type { CircuitId } from '../../types/circuit';
import type { TimeView } from '../../types/drawing';
import type { Scope } from '../../types/scope';

export const CURSORS = ['A', 'B'] as const;
export type CursorName = (typeof CURSORS)[number];
/** In seconds, so that a cursor keeps its time through zoom. */
type Cursors = Readonly<Record<CursorName, number>>;

/** How one circuit's graph is zoomed and measured. */
interface Framing {
  /** The graph that the zoom and cursors were set on. They are reset when its `timing` changes. */
  readonly setFor?: {
    readonly id: CircuitId;
    readonly timing: string;
    readonly duration: number;
    /** Where the cursors stand until the user moves them. */
    readonly onePeriod: Cursors;
  };
  readonly view: TimeView;
  readonly cursors: Cursors;
}

interface ViewportState extends Framing {
  /** The zoom and cursors of the circuits shown earlier. */
  readonly earlier: Readonly<Partial<Record<CircuitId, Framing>>>;
  readonly moving: CursorName;
  readonly fromPowerOn: boolean;
  readonly withEnvelope: boolean;
  readonly fullScale: boolean;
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

/** What the user set up in `framing`, for a trace that lasts `duration`. */
function keptOf(framing: Framing | undefined, timing: string, duration: number): Partial<Framing> {
  if (framing?.setFor?.timing !== timing) return {};
  const { setFor, view, cursors } = framing;
  if (view.zoom === 1 && cursors === setFor.onePeriod) return {};
  return {
    view: stretchedView(view, duration / setFor.duration),
    cursors: { A: Math.min(cursors.A, duration), B: Math.min(cursors.B, duration) },
  };
}

/**
 * New timing opens on three periods, with the cursors around one period or pulse. While only the trace
 * changes, as with the lead, a zoomed view and placed cursors keep their times.
 */
export function openOn(
  viewport: Viewport,
  { circuit, lead, trigger, period, duration, stalls }: Scope,
): void {
  const { setFor: last, view, cursors, earlier: others } = viewport.getState();
  const earlier = last ? { ...others, [last.id]: { setFor: last, view, cursors } } : others;
  const { id } = circuit.topology;
  const timing = JSON.stringify([formulaTimes(circuit), circuit.trigger, circuit.measuredC]);
  const onePeriod = stalls
    ? { A: duration, B: duration }
    : trigger
      ? { A: 0, B: lead.cycle[0]!.duration }
      : { A: duration - 2 * period, B: duration - period };
  viewport.setState({
    setFor: { id, timing, duration, onePeriod },
    earlier,
    view: WHOLE_VIEW,
    cursors: onePeriod,
    ...keptOf(earlier[id], timing, duration),
  });
}

export const moveCursor = (viewport: Viewport, time: number): void =>
  viewport.setState(({ cursors, moving }) => ({ cursors: { ...cursors, [moving]: time } }));
