import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { timeAt } from '../../data/drawings/timeView';
import { BAND_KEY } from '../../data/drawings/traceKey';
import type { Size } from '../../types/drawing';
import type { Scope } from '../../types/scope';
import { Graph } from '../circuit/Graph';
import { Display } from '../controls/Display';
import { Picture } from '../controls/Picture';
import { SMALL, Txt } from '../controls/Txt';
import { useSize } from '../controls/useSize';
import { useAppState } from '../state/appState';
import { CURSORS } from '../state/viewport';
import { CursorReadout } from './CursorReadout';
import { createGestures } from './gestures';

function ViewedGraph({ scope, ...size }: Size & { readonly scope: Scope }): ReactNode {
  const { view, cursors } = useStore(useAppState().viewport);
  return (
    <Graph
      {...size}
      scope={scope}
      from={timeAt(scope.duration, view, 0)}
      to={timeAt(scope.duration, view, 1)}
      cursors={CURSORS.map((name) => ({ name, time: cursors[name] }))}
    />
  );
}

/** `band` gives the envelope's two figures, while it is shown. */
export function ScopeDisplay({ scope, band }: { readonly scope: Scope; readonly band?: string }): ReactNode {
  const { viewport } = useAppState();
  const [size, onLayout] = useSize(({ width, height }) => ({ width, height: height / 2 }));
  const gesture = useMemo(() => createGestures(viewport, scope, size.width), [viewport, scope, size.width]);
  return (
    <Display className="flex-1">
      <CursorReadout scope={scope} />
      <GestureDetector gesture={gesture}>
        <View onLayout={onLayout} collapsable={false} className="flex-1 web:select-none">
          <ViewedGraph scope={scope} {...size} />
        </View>
      </GestureDetector>
      {band && (
        <View className="flex-row items-center gap-2 px-3 py-1">
          <Picture drawing={BAND_KEY} />
          <Txt testID="envelope-figures" {...SMALL} className="flex-1">
            {band}
          </Txt>
        </View>
      )}
    </Display>
  );
}
