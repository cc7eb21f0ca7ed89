import { useKeepAwake } from 'expo-keep-awake';
import { type ReactNode, useCallback, useEffect, useLayoutEffect } from 'react';
import { type FrameInfo, useFrameCallback } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { WHOLE_VIEW } from '../../data/drawings/timeView';
import { useAppState } from '../state/appState';
import { isPlaying, type ShownGraph } from '../state/player';
import { useRoutes } from '../state/routes';

function Clock(): ReactNode {
  const { player, viewport } = useAppState();
  const { advance } = player;
  // A zoomed graph would leave the playhead off screen.
  useEffect(() => viewport.setState({ view: WHOLE_VIEW }), [viewport]);
  useFrameCallback(
    useCallback(
      ({ timeSincePreviousFrame }: FrameInfo): void => {
        'worklet';
        advance(timeSincePreviousFrame ?? 0);
      },
      [advance],
    ),
  );
  return null;
}

function Playing(): ReactNode {
  // A browser may refuse the wake lock, and releasing it would then warn.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return useStore(useAppState().player.store, ({ tooFast }) => !tooFast) && <Clock />;
}

/** Loads the graph into the player and runs the frame clock. Stops the run if the graph leaves the current screen. */
export function Playback({ scope, span, draft }: ShownGraph): ReactNode {
  const routes = useRoutes();
  const { store, load, stop } = useAppState().player;
  useLayoutEffect(() => load({ scope, span, draft }), [load, scope, span, draft]);
  useEffect(() => () => void (routes.isFocused() && stop()), [routes, stop]);
  return useStore(store, isPlaying) && <Playing />;
}
