import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { UNITS } from '../../data/drawings/envelope';
import { timeAt } from '../../data/drawings/timeView';
import { drawLineKey } from '../../data/drawings/traceKey';
import type { Size } from '../../types/drawing';
import type { Scope } from '../../types/scope';
import { Graph } from '../circuit/Graph';
import { RunningSchematic } from '../circuit/RunningSchematic';
import { Display } from '../controls/Display';
import { Pane } from '../controls/Pane';
import { Picture } from '../controls/Picture';
import { SMALL, Txt } from '../controls/Txt';
import { useSize } from '../controls/useSize';
import { useWords } from '../controls/words';
import { Playback } from '../running/Playback';
import { PlayKeys } from '../running/PlayKeys';
import { Story } from '../running/Story';
import { useAppState } from '../state/appState';
import { useIsRunning } from '../state/hooks';
import { CURSORS } from '../state/viewport';
import { CursorReadout } from './CursorReadout';
import { createGestures } from './gestures';

function ViewedGraph({ scope, ...size }: Size & { readonly scope: Scope }): ReactNode {
  const { view, cursors, fullScale } = useStore(useAppState().viewport);
  return (
    <Graph
      {...size}
      scope={scope}
      fullScale={fullScale}
      from={timeAt(scope.duration, view, 0)}
      to={timeAt(scope.duration, view, 1)}
      cursors={CURSORS.map((name) => ({ name, time: cursors[name] }))}
    />
  );
}

/** The schematic's share of the room that it has with the graph. */
const SCHEMATIC_SHARE = 0.43;

interface ScopeDisplayProps {
  readonly scope: Scope;
  /** The envelope's two figures, while it is shown. */
  readonly band?: string;
  /** In landscape, the screen has the schematic and the cursors' figures beside the display. */
  readonly wide: boolean;
  readonly withSchematic: boolean;
}

export function ScopeDisplay({ scope, band, wide, withSchematic }: ScopeDisplayProps): ReactNode {
  const { t } = useWords();
  const app = useAppState();
  const running = useIsRunning();
  const [{ width, height }, onLayout] = useSize((window) => ({ ...window, height: window.height / 2 }));
  const gesture = useMemo(() => createGestures(app, scope, width), [app, scope, width]);
  const above = withSchematic && !wide ? Math.round(SCHEMATIC_SHARE * height) : 0;
  return (
    <Display className="flex-1">
      <Playback scope={scope} span={scope.duration} />
      {!wide && <CursorReadout scope={scope} />}
      <Pane onLayout={onLayout} className="flex-1">
        {above > 0 && <RunningSchematic circuit={scope.circuit} width={width} height={above} />}
        <GestureDetector gesture={gesture}>
          <View collapsable={false} className="flex-1 web:select-none">
            <ViewedGraph scope={scope} width={width} height={height - above} />
          </View>
        </GestureDetector>
      </Pane>
      {band && (
        <View className="flex-row flex-wrap items-center gap-x-3 px-3 py-1">
          {UNITS.map(({ name, ink, dash }) => (
            <View key={name} className="flex-row items-center gap-1">
              <Picture drawing={drawLineKey(ink, dash)} />
              <Txt {...SMALL}>{t(`graph.${name}`)}</Txt>
            </View>
          ))}
          <Txt testID="envelope-figures" {...SMALL} className="shrink">
            {band}
          </Txt>
        </View>
      )}
      {running && <Story scope={scope} />}
      <PlayKeys
        topology={scope.circuit.topology}
        withSchematic={withSchematic}
        onFlip={() => app.viewport.setState({ withSchematic: !withSchematic })}
      />
    </Display>
  );
}
