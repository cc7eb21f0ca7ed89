import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { UNITS } from '../../data/drawings/envelope';
import { sharedRoom } from '../../data/drawings/sharedRoom';
import { timeAt } from '../../data/drawings/timeView';
import { drawLineKey } from '../../data/drawings/traceKey';
import type { Size } from '../../types/drawing';
import type { Scope } from '../../types/scope';
import { Graph } from '../circuit/Graph';
import { RunningSchematic } from '../circuit/RunningSchematic';
import { Picture } from '../controls/content/Picture';
import { SMALL, Txt } from '../controls/content/Txt';
import { Display } from '../controls/layout/Display';
import { Pane } from '../controls/layout/Pane';
import { useSize } from '../controls/layout/useSize';
import { useWords } from '../controls/words';
import { Playback } from '../running/Playback';
import { PlayKeys } from '../running/PlayKeys';
import { Story } from '../running/Story';
import { useAppState } from '../state/appState';
import { useDesigner, useIsRunning } from '../state/hooks';
import { CURSORS } from '../state/viewport';
import { CursorReadout } from './CursorReadout';
import { createGestures } from './gestures';

function ViewedGraph({ scope, ...size }: Size & { readonly scope: Scope }): ReactNode {
  const app = useAppState();
  const { view, cursors, fullScale } = useStore(app.viewport);
  const gesture = useMemo(() => createGestures(app, scope, size.width), [app, scope, size.width]);
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} className="flex-1 web:select-none">
        <Graph
          {...size}
          scope={scope}
          fullScale={fullScale}
          from={timeAt(scope.duration, view, 0)}
          to={timeAt(scope.duration, view, 1)}
          cursors={CURSORS.map((name) => ({ name, time: cursors[name] }))}
        />
      </View>
    </GestureDetector>
  );
}

const STORY_HEIGHT = 32;
/** Until the user asks for it, the schematic shows only where it leaves the graph this much. */
const isRoomy = (graph?: Size): boolean => graph !== undefined && graph.width >= 320 && graph.height >= 150;

interface ScopeDisplayProps {
  readonly scope: Scope;
  /** The envelope's two figures, or why it has none, while it is switched on. */
  readonly band?: string;
  /** In landscape, the screen has the cursors' figures beside the display. */
  readonly wide: boolean;
}

export function ScopeDisplay({ scope, band, wide }: ScopeDisplayProps): ReactNode {
  const { t } = useWords();
  const running = useIsRunning();
  const [{ width, height }, onLayout] = useSize((window) => ({ ...window, height: window.height / 2 }));
  // The story's room is set aside first, so that a run never moves the schematic or takes the graph away.
  const shared = sharedRoom(scope.circuit, { width, height: height - STORY_HEIGHT });
  const chosen = useDesigner((form) => form.withSchematic) ?? isRoomy(shared.graph);
  // Where only one of them fits, this screen always opens on the graph.
  const [insteadOfGraph, setInsteadOfGraph] = useState(false);
  const withSchematic = shared.graph ? chosen : insteadOfGraph;
  const graph = withSchematic ? shared.graph : { width, height: height - STORY_HEIGHT };
  return (
    <Display className="flex-1">
      <Playback scope={scope} span={scope.duration} />
      {!wide && <CursorReadout scope={scope} />}
      <Pane onLayout={onLayout} className="flex-1">
        <View className={`flex-1 ${shared.schematic.width < width ? 'flex-row' : 'flex-col'}`}>
          {withSchematic && <RunningSchematic circuit={scope.circuit} {...shared.schematic} />}
          {graph && (
            <ViewedGraph
              scope={scope}
              width={graph.width}
              height={graph.height + (running ? 0 : STORY_HEIGHT)}
            />
          )}
        </View>
        {running && <Story scope={scope} />}
      </Pane>
      {band && (
        <View className="flex-row flex-wrap items-center gap-x-3 px-3 py-1">
          {scope.envelope &&
            UNITS.map(({ name, ink, dash }) => (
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
      <PlayKeys
        topology={scope.circuit.topology}
        withSchematic={withSchematic}
        onFlip={shared.graph ? undefined : () => setInsteadOfGraph(!insteadOfGraph)}
      />
    </Display>
  );
}
