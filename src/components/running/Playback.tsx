import { useKeepAwake } from 'expo-keep-awake';
import { type ReactNode, useCallback, useEffect, useLayoutEffect } from 'react';
import { type FrameInfo, useFrameCallback } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { WHOLE_VIEW } from '../../data/drawings/timeView';
import type { Scope } from '../../types/scope';
import { useAppState } from '../state/appState';
import { isPlaying } from '../state/player';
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
  // A browser may refuse the lock, and then there is none to give back.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return useStore(useAppState().player.store, ({ blurs }) => !blurs) && <Clock />;
}

/** Gives the player what a screen shows, and runs its clock. The run stops if the screen stays but its graph goes. */
export function Playback({
  scope,
  span,
  draft,
}: {
  readonly scope: Scope;
  readonly span: number;
  readonly draft?: boolean;
}): ReactNode {
  const routes = useRoutes();
  const { store, load, stop } = useAppState().player;
  useLayoutEffect(() => load(scope, span, draft), [load, scope, span, draft]);
  useEffect(() => () => void (routes.isFocused() && stop()), [routes, stop]);
  return useStore(store, isPlaying) && <Playing />;
}
