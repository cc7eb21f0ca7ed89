import { type ReactNode, useCallback, useLayoutEffect } from 'react';
import { type FrameInfo, useFrameCallback, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStore } from 'zustand';
import { isHalted, nextFrame, trackOf } from '../../data/timer/playback';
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
      const last = frame.get();
      const next = nextFrame(track.get()!, last, timeSincePreviousFrame ?? 0, speed);

      frame.set(next);
      if (
        !isHalted(track.get()!, next) &&
        next.isHigh === last.isHigh &&
        timestamp - toldAt.get() < TELL_EVERY_MS
      )
        return;
      toldAt.set(timestamp);
      scheduleOnRN(tell, next);
    },
    [frame, track, speed, toldAt, tell],
  );
  useFrameCallback(tick);
  return null;
}

/** Gives the player what a screen shows, runs its clock while it plays, and stops it when the screen goes. */
export function Playback({
  scope,
  span,
  draft,
}: {
  readonly scope: Scope;
  readonly span: number;
  readonly draft?: boolean;
}): ReactNode {
  const { store, load, stop } = useAppState().player;
  useLayoutEffect(() => load(scope, span, draft), [load, scope, span, draft]);
  useLayoutEffect(() => stop, [stop]);
  return (
    useStore(store, ({ status, told }) => status === 'playing' && !isHalted(trackOf(scope, span), told)) && (
      <Clock />
    )
  );
}
