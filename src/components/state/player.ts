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

interface PlayerState {
  readonly status: 'off' | 'playing' | 'paused';
  readonly speed: number;
  /** The cycle plays too fast to follow, so no clock is needed. */
  readonly blurs: boolean;
  /** The frame as of the last key, drag or edit. It does not follow the clock. */
  readonly told?: Frame;
  /** A pulse has ended, or a stall has been reached. */
  readonly halted: boolean;
  /** The app is in the background. */
  readonly away: boolean;
}

export const isPlaying = ({ status, halted }: PlayerState): boolean => status === 'playing' && !halted;

export const pausedFrame = ({ status, told }: PlayerState): Frame | undefined =>
  status === 'paused' ? told : undefined;

/** The one clock. Whatever moves reads `frame`, which changes without rendering anything. */
export interface Player {
  readonly store: StoreApi<PlayerState>;
  readonly frame: SharedValue<Frame>;
  /** A worklet that moves the frame on by some real time. */
  readonly advance: (ms: number) => void;
  /** Says what is on screen, and how much time it spans. A `draft` is a value on its way, and costs no speed. */
  readonly load: (scope: Scope, span: number, draft?: boolean) => void;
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
    blurs: false,
    halted: false,
    away: false,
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
  let loaded: { readonly scope: Scope; readonly span: number; readonly draft?: boolean } | undefined;
  /** As of the last value that was not a draft. */
  let settled: Pace | undefined;

  const is = (status: PlayerState['status']): boolean => store.getState().status === status;
  const tell = (told: Frame, halted: boolean): void => store.setState({ told, halted });

  /** `to` runs on the thread that animates, since only that knows where the playhead is now. */
  function move(status: PlayerState['status'], to = carriedTo): void {
    if (!loaded) return;
    const { scope, span, draft } = loaded;
    const starts = is('off');
    const pace = paceFor(scope, starts ? undefined : settled);
    if (starts || !draft) settled = pace;
    const played = trackOf(scope, span, pace.speed);
    const blurs = status === 'playing' && played.blur !== undefined;
    track.set(played);
    frame.modify(<Now extends Frame>(now: Now): Now => {
      'worklet';
      const moved = to(played, starts ? firstFrame(played) : now);
      const next = blurs ? nextFrame(played, moved, 0) : moved;
      scheduleOnRN(tell, next, isHalted(played, next));
      return next as Now;
    });
    store.setState({ status, speed: pace.speed, blurs });
  }

  function stop(): void {
    store.setState({ status: 'off', halted: false, told: undefined });
  }

  return {
    store,
    frame,
    advance: (ms) => {
      'worklet';
      const played = track.get()!;
      const next = nextFrame(played, frame.get(), ms);
      frame.set(next);
      if (isHalted(played, next)) scheduleOnRN(tell, next, true);
    },
    load(scope, span, draft) {
      // A run that has ended does not start again because a stall has come or gone.
      if (store.getState().halted && scope.stalls !== loaded?.scope.stalls) stop();
      loaded = { scope, span, draft };
      if (!is('off')) move(store.getState().status);
    },
    toggle() {
      if (isPlaying(store.getState())) return move('paused');
      move('playing', (played, now) => {
        'worklet';
        return isHalted(played, now) ? firstFrame(played) : carriedTo(played, now);
      });
    },
    fire: () => move('playing', afterTrigger),
    seek: (time) =>
      move('paused', (played) => {
        'worklet';
        return frameAt(played, Math.min(Math.max(time, 0), played.span * AT_REST) / played.period);
      }),
    stepSpeed() {
      settled = { speed: nextSpeed(loaded!.scope, store.getState().speed), picked: true };
      move(store.getState().status);
    },
    pause: () => void (isPlaying(store.getState()) && move('paused')),
    stop,
  };
}
