import { makeMutable, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  afterTrigger,
  AT_REST,
  carriedTo,
  firstFrame,
  frameAt,
  heldSpeed,
  isHalted,
  naturalSpeed,
  nextSpeed,
  trackOf,
} from '../../data/timer/playback';
import type { Frame, Scope, Track } from '../../types/scope';

interface PlayerState {
  readonly status: 'off' | 'playing' | 'paused';
  /** Circuit time for each unit of real time. */
  readonly speed: number;
  /** The frame that the words are about. It follows the clock only a few times a second. */
  readonly told: Frame;
}

/** The one clock. Whatever moves reads `frame`, which changes without rendering anything. */
export interface Player {
  readonly store: StoreApi<PlayerState>;
  readonly track: SharedValue<Track | undefined>;
  readonly frame: SharedValue<Frame>;
  /** Says what is on screen, and how much time it spans. A `draft` is a value on its way, and costs no speed. */
  readonly load: (scope: Scope, span: number, draft?: boolean) => void;
  readonly toggle: () => void;
  readonly fire: () => void;
  readonly seek: (time: number) => void;
  readonly stepSpeed: () => void;
  readonly pause: () => void;
  readonly stop: () => void;
}

/** On a phone, a view may read the frame before the first real one has reached it. */
const BLANK: Frame = {
  index: 0,
  elapsed: 0,
  isHigh: false,
  output: 0,
  capacitor: 0,
  position: 0,
  time: 0,
  lamp: false,
  afterglowMs: 0,
};

export function createPlayer(): Player {
  const store = createStore<PlayerState>(() => ({ status: 'off', speed: 1, told: BLANK }));
  const track = makeMutable<Track | undefined>(undefined);
  const frame = makeMutable(BLANK);
  let loaded: { readonly scope: Scope; readonly span: number; readonly draft?: boolean } | undefined;
  let settledSpeed = 1;

  const is = (status: PlayerState['status']): boolean => store.getState().status === status;
  const tell = (told: Frame): void => store.setState({ told });

  /** `to` runs on the thread that animates, since only that knows where the playhead is now. */
  function move(status: PlayerState['status'], to = carriedTo): void {
    if (!loaded) return;
    const { scope, span, draft } = loaded;
    const played = trackOf(scope, span);
    const replays = scope.stalls && is('paused') && isHalted(played, store.getState().told);
    const first = is('off') || (replays && status === 'playing') ? firstFrame(scope, played) : undefined;
    const speed = is('off') ? naturalSpeed(scope) : heldSpeed(scope, settledSpeed);
    if (!draft || is('off')) settledSpeed = speed;
    track.set(played);
    frame.modify(<Now extends Frame>(now: Now): Now => {
      'worklet';
      const next = to(played, first ?? now);
      if (status === 'paused') scheduleOnRN(tell, next);
      return next as Now;
    });
    store.setState(({ told }) => ({ status, speed, told: to(played, first ?? told) }));
  }

  return {
    store,
    track,
    frame,
    load(scope, span, draft) {
      loaded = { scope, span, draft };
      if (!is('off')) move(store.getState().status);
    },
    toggle: () => move(is('playing') ? 'paused' : 'playing'),
    fire: () => move('playing', afterTrigger),
    seek: (time) =>
      move('paused', (played) => {
        'worklet';
        return frameAt(played, Math.min(Math.max(time, 0), played.span * AT_REST) / played.period, 0);
      }),
    stepSpeed() {
      settledSpeed = nextSpeed(loaded!.scope, store.getState().speed);
      store.setState({ speed: settledSpeed });
    },
    pause: () => void (is('playing') && move('paused')),
    stop: () => store.setState({ status: 'off' }),
  };
}
