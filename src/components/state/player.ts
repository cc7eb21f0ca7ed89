import { makeMutable, type SharedValue } from 'react-native-reanimated';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  afterTrigger,
  AT_REST,
  frameAt,
  heldSpeed,
  naturalSpeed,
  nextSpeed,
  trackOf,
} from '../../data/timer/playback';
import { clamp } from '../../data/values/clamp';
import type { Frame, Scope, Track } from '../../types/scope';

interface PlayerState {
  readonly status: 'off' | 'playing' | 'paused';
  /** Circuit time for each unit of real time. */
  readonly speed: number;
  /** The frame that the words are about. It follows the clock only a few times a second. */
  readonly told?: Frame;
}

/** The one clock. Whatever moves reads `frame`, which changes without rendering anything. */
export interface Player {
  readonly store: StoreApi<PlayerState>;
  readonly track: SharedValue<Track | undefined>;
  readonly frame: SharedValue<Frame | undefined>;
  /** Says what is on screen, and how much time it spans. */
  readonly load: (scope: Scope, span: number) => void;
  readonly toggle: () => void;
  readonly fire: () => void;
  readonly seek: (time: number) => void;
  readonly stepSpeed: () => void;
  readonly pause: () => void;
  readonly stop: () => void;
}

export function createPlayer(): Player {
  const store = createStore<PlayerState>(() => ({ status: 'off', speed: 1 }));
  const track = makeMutable<Track | undefined>(undefined);
  const frame = makeMutable<Frame | undefined>(undefined);
  let loaded: { readonly scope: Scope; readonly span: number } | undefined;

  function move(
    status: PlayerState['status'],
    to: (played: Track, now: Frame) => Frame = (_, now) => now,
  ): void {
    if (!loaded) return;
    const { scope, span } = loaded;
    const { status: before, speed } = store.getState();
    const played = trackOf(scope, span);
    const start = scope.trigger && !scope.stalls ? AT_REST : 0;
    const told = to(played, frameAt(played, before === 'off' ? start : frame.get()!.position, 0));
    track.set(played);
    frame.set(told);
    store.setState({ status, told, speed: before === 'off' ? naturalSpeed(scope) : heldSpeed(scope, speed) });
  }

  const is = (status: PlayerState['status']): boolean => store.getState().status === status;
  return {
    store,
    track,
    frame,
    load(scope, span) {
      loaded = { scope, span };
      if (!is('off')) move(store.getState().status);
    },
    toggle: () => move(is('playing') ? 'paused' : 'playing'),
    fire: () => move('playing', afterTrigger),
    seek: (time) =>
      move('paused', (played) => frameAt(played, clamp(time, 0, played.span * AT_REST) / played.period, 0)),
    stepSpeed: () => store.setState(({ speed }) => ({ speed: nextSpeed(loaded!.scope, speed) })),
    pause: () => void (is('playing') && move('paused')),
    stop: () => store.setState({ status: 'off' }),
  };
}
