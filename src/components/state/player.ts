import { makeMutable, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  afterTrigger,
  AT_REST,
  carriedTo,
  firstFrame,
  frameAt,
  isHalted,
  nextFrame,
  nextSpeed,
  paceFor,
  trackOf,
} from '../../data/traces/playback';
import type { Frame, Pace, Scope, Track } from '../../types/scope';

export interface ShownGraph {
  readonly scope: Scope;
  /** The seconds across the graph. */
  readonly span: number;
  /** True while a field is half typed. The speed that such a value needs is not remembered. */
  readonly draft?: boolean;
}

interface PlayerState {
  readonly status: 'off' | 'playing' | 'paused';
  readonly speed: number;
  /** True when the cycle is too fast to see. A still average is shown, and the frame clock is off. */
  readonly tooFast: boolean;
  /** A copy of `frame` for React, taken after each key press, drag or edit, and not on every tick. */
  readonly snapshot?: Frame;
  /** True once a one-shot's pulse has ended or the capacitor has stalled. */
  readonly halted: boolean;
  readonly inBackground: boolean;
}

export const isPlaying = ({ status, halted }: PlayerState): boolean => status === 'playing' && !halted;

export const pausedFrame = ({ status, snapshot }: PlayerState): Frame | undefined =>
  status === 'paused' ? snapshot : undefined;

/** Plays the circuit's cycle. Animated views read `frame` on the UI thread, so playing causes no React renders. */
export interface Player {
  readonly store: StoreApi<PlayerState>;
  readonly frame: SharedValue<Frame>;
  /** A worklet that advances `frame` by `ms` of wall-clock time. */
  readonly advance: (ms: number) => void;
  /** Sets the graph to play. A run in progress continues on it. */
  readonly load: (graph: ShownGraph) => void;
  readonly toggle: () => void;
  readonly fire: () => void;
  readonly seek: (time: number) => void;
  readonly stepSpeed: () => void;
  readonly pause: () => void;
  readonly stop: () => void;
}

export function createPlayer(): Player {
  const store = createStore<PlayerState>(() => ({
    status: 'off',
    speed: 1,
    tooFast: false,
    halted: false,
    inBackground: false,
  }));
  const track = makeMutable<Track | undefined>(undefined);
  const frame = makeMutable<Frame>({
    index: 0,
    output: 0,
    capacitor: 0,
    position: 0,
    time: 0,
    holdMs: 0,
    lamp: 0,
  });
  let loaded: ShownGraph | undefined;
  /** The playback speed of the last fully typed circuit. The next edit keeps it if it still suits. */
  let lastPace: Pace | undefined;

  const is = (status: PlayerState['status']): boolean => store.getState().status === status;
  const publish = (snapshot: Frame, halted: boolean): void => store.setState({ snapshot, halted });

  /**
   * Sets the status, rebuilds the track, and moves the playhead to where `to` says.
   * `to` is a worklet, because only the UI thread has the current frame.
   */
  function update(status: PlayerState['status'], to = carriedTo): void {
    if (!loaded) return;
    const { scope, span, draft } = loaded;
    const starts = is('off');
    const pace = paceFor(scope, starts ? undefined : lastPace);
    if (starts || !draft) lastPace = pace;
    const current = trackOf(scope, span, pace.speed);
    const tooFast = status === 'playing' && current.blur !== undefined;
    track.set(current);
    frame.modify(<Now extends Frame>(now: Now): Now => {
      'worklet';
      const moved = to(current, starts ? firstFrame(current) : now);
      const next = tooFast ? nextFrame(current, moved, 0) : moved;
      scheduleOnRN(publish, next, isHalted(current, next));
      return next as Now;
    });
    store.setState({ status, speed: pace.speed, tooFast });
  }

  function stop(): void {
    store.setState({ status: 'off', halted: false, snapshot: undefined });
  }

  return {
    store,
    frame,
    advance: (ms) => {
      'worklet';
      const current = track.get()!;
      const next = nextFrame(current, frame.get(), ms);
      frame.set(next);
      if (isHalted(current, next)) scheduleOnRN(publish, next, true);
    },
    load(graph) {
      // If an edit adds or removes a stall after the run has ended, stop. Otherwise it would resume unasked.
      if (store.getState().halted && graph.scope.stalls !== loaded?.scope.stalls) stop();
      loaded = graph;
      if (!is('off')) update(store.getState().status);
    },
    toggle() {
      if (isPlaying(store.getState())) return update('paused');
      update('playing', (current, now) => {
        'worklet';
        return isHalted(current, now) ? firstFrame(current) : carriedTo(current, now);
      });
    },
    fire: () => update('playing', afterTrigger),
    seek: (time) =>
      update('paused', (current) => {
        'worklet';
        return frameAt(current, Math.min(Math.max(time, 0), current.span * AT_REST) / current.period);
      }),
    stepSpeed() {
      lastPace = { speed: nextSpeed(loaded!.scope, store.getState().speed), picked: true };
      update(store.getState().status);
    },
    pause: () => void (isPlaying(store.getState()) && update('paused')),
    stop,
  };
}
