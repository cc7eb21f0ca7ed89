import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { timeAt } from '../../data/drawings/timeView';
import { voltsAt } from '../../data/timer/timeline';
import { formatMoment, formatResult } from '../../data/values/format';
import type { Scope } from '../../types/scope';
import { Display } from '../controls/Display';
import { Txt } from '../controls/Txt';
import { type Size, useSize } from '../controls/useSize';
import { Graph, Plot } from '../circuit/Graph';
import { DISPLAY_TEXT_SCALE, TraceKey } from '../circuit/TraceKey';
import { useWords } from '../controls/words';
import { createGestures, type Viewport } from './viewport';

export interface ScopeProps {
  readonly scope: Scope;
  readonly viewport: Viewport;
}

const READINGS = ['time', 'output', 'capacitor'] as const;

/** What the formula's trace reads under the cursor. */
export function useCursorText({ scope, viewport }: ScopeProps, reading: (typeof READINGS)[number]): string {
  const { style } = useWords();
  return useStore(viewport, ({ view, cursor }) => {
    const time = timeAt(scope.duration, view, cursor);
    return reading === 'time'
      ? formatMoment(time, view.zoom, style)
      : formatResult(voltsAt(scope.traces[0], time)[reading], 'voltage', style);
  });
}

function CursorText({
  reading,
  ...props
}: ScopeProps & { readonly reading: (typeof READINGS)[number] }): ReactNode {
  return (
    <Txt testID={`cursor-${reading}`} bold figures maxFontSizeMultiplier={DISPLAY_TEXT_SCALE}>
      {useCursorText(props, reading)}
    </Txt>
  );
}

function ViewedPlot({ scope, viewport, ...size }: ScopeProps & Size): ReactNode {
  return <Plot scope={scope} {...size} {...useStore(viewport)} />;
}

export function ScopeDisplay(props: ScopeProps): ReactNode {
  const { t } = useWords();
  const [size, onLayout] = useSize(({ width, height }) => ({ width, height: height / 2 }));
  const gesture = useMemo(() => createGestures(props.viewport, size.width), [props.viewport, size.width]);
  return (
    <Display className="flex-1">
      <View className="flex-row gap-2 border-b border-line px-3 py-2">
        {READINGS.map((reading) => (
          <View key={reading} accessible className="grow basis-1/4">
            <Txt size="caption" ink="muted" maxFontSizeMultiplier={DISPLAY_TEXT_SCALE}>
              {t(`graph.${reading}`)}
            </Txt>
            <CursorText {...props} reading={reading} />
          </View>
        ))}
      </View>
      <GestureDetector gesture={gesture}>
        <View onLayout={onLayout} collapsable={false} className="mt-1 flex-1 web:select-none">
          <Graph scope={props.scope}>
            <ViewedPlot {...props} {...size} />
          </Graph>
        </View>
      </GestureDetector>
      <View className="flex-row flex-wrap gap-x-4 px-3 py-2">
        {props.scope.traces.map(({ role }) => (
          <TraceKey key={role} trace={role} />
        ))}
      </View>
    </Display>
  );
}
