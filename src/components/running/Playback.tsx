import { type ReactNode, useCallback, useLayoutEffect } from 'react';
import { type FrameInfo, useFrameCallback, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStore } from 'zustand';
import { nextFrame } from '../../data/timer/playback';
import type { Frame, Scope } from '../../types/scope';
import { useAppState } from '../state/appState';

const TELL_EVERY_MS = 100;

function Clock(): ReactNode {
  const { store, track, frame } = useAppState().player;
  const speed = useStore(store, (state) => state.speed);
  const toldAt = useSharedValue(0);
  const tell = useCallback(
    (told: Frame): void => void (store.getState().status === 'playing' && store.setState({ told })),
    [store],
  );
  const tick = useCallback(
    ({ timestamp, timeSincePreviousFrame }: FrameInfo): void => {
      'worklet';
      const last = frame.get()!;
      const next = nextFrame(track.get()!, last, timeSincePreviousFrame ?? 0, speed);
      if (next.position === last.position && last.afterglowMs <= 0) return;
      frame.set(next);
      if (next.isHigh === last.isHigh && timestamp - toldAt.get() < TELL_EVERY_MS) return;
      toldAt.set(timestamp);
      scheduleOnRN(tell, next);
    },
    [frame, track, speed, toldAt, tell],
  );
  useFrameCallback(tick);
  return null;
}

/** Gives the player what a screen shows, runs its clock while it plays, and stops it when the screen goes. */
export function Playback({ scope, span }: { readonly scope: Scope; readonly span: number }): ReactNode {
  const { store, load, stop } = useAppState().player;
  useLayoutEffect(() => load(scope, span), [load, scope, span]);
  useLayoutEffect(() => stop, [stop]);
  return useStore(store, ({ status }) => status === 'playing') && <Clock />;
}
