import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';
import { hasPot } from '../../data/forms/designer';
import { fieldLabel } from '../../data/locales/names';
import type { Topology } from '../../types/circuit';
import type { Size } from '../../types/drawing';
import type { DesignerField } from '../../types/forms';
import { Graph } from '../circuit/Graph';
import { Button } from '../controls/Button';
import { Display } from '../controls/Display';
import { Pane } from '../controls/Pane';
import { useSize } from '../controls/useSize';
import { useWords } from '../controls/words';
import { useAppState } from '../state/appState';
import { useDesigner, useResults } from '../state/hooks';
import { useRoutes } from '../state/routes';
import { askFor } from './askFor';
import { DisplayKeys } from './DisplayKeys';
import { LiveSchematic } from './LiveSchematic';
import { Readout } from './Readout';
import type { DisplayRoom } from './room';
import { Gravest, Verdict } from './Verdict';

/** About what the readout and the keys take, for the first frame. */
const AROUND_GRAPH = 185;

function LiveGraph(size: Size): ReactNode {
  const graph = useStore(useAppState().view.store, (state) => state.graph);
  return graph && <Graph scope={graph.scope} to={graph.span} {...size} />;
}

function CurrentSchematic(size: Size): ReactNode {
  const last = useStore(useAppState().view.store, (state) => state.graph?.scope.circuit);
  const circuit = useResults(({ analysis }) => analysis?.circuit) ?? last;
  return circuit && <LiveSchematic circuit={circuit} {...size} />;
}

interface MissingProps {
  readonly kind: 'invalid' | 'incomplete';
  readonly topology: Topology;
}

/** Names the field that keeps the results back, and leads there. */
function Missing({ kind, topology }: MissingProps): ReactNode {
  const words = useWords();
  const app = useAppState();
  const field = useResults(({ outcome }): DesignerField | undefined =>
    'field' in outcome ? outcome.field : undefined,
  );
  return (
    <View className="flex-1 items-center justify-center px-4">
      {field && (
        <Button
          testID={`results-${kind}`}
          look={kind === 'invalid' ? 'danger' : 'plain'}
          label={words.t(`designer.${kind}`, { field: fieldLabel(field, topology, words) })}
          onPress={() => askFor(app, field)}
        />
      )}
    </View>
  );
}

/** The readout over the graph or the schematic. While a value is half typed, the last picture stays, dimmed. */
export function Instrument({
  topology,
  width,
  height,
  density,
}: DisplayRoom & { readonly topology: Topology }): ReactNode {
  const { t } = useWords();
  const routes = useRoutes();
  const kind = useResults(({ outcome }) => outcome.kind);
  const drawable = useResults(({ outcome, scope }) => outcome.kind === 'waiting' || scope !== undefined);
  const onGraph = useStore(useAppState().view.store, ({ shows }) => shows === 'graph');
  const [room, onLayout] = useSize(() => ({ width, height: Math.max(height - AROUND_GRAPH, 80) }));
  const withPot = useDesigner(hasPot);
  const tight = density === 'tight';

  return (
    <Pane style={{ width, height }}>
      <Display className="flex-1">
        {kind !== 'invalid' && <Readout topology={topology} width={width} density={density} />}
        {kind !== 'invalid' && onGraph && height > 180 && (
          <Verdict brief={tight || (density === 'compact' && withPot)} />
        )}
        {!onGraph && (
          <View className="mx-3">
            <Gravest />
          </View>
        )}
        {kind === 'invalid' || kind === 'incomplete' ? (
          <Missing kind={kind} topology={topology} />
        ) : (
          <View onLayout={onLayout} className={`flex-1 ${kind === 'waiting' ? 'opacity-40' : 'opacity-100'}`}>
            {onGraph ? (
              drawable && (
                <Pressable
                  role="button"
                  accessibilityHint={t('graph.open')}
                  onPress={() => routes.navigate('waveform')}
                  className="flex-1 active:opacity-70"
                >
                  <LiveGraph {...room} />
                </Pressable>
              )
            ) : (
              <CurrentSchematic {...room} />
            )}
          </View>
        )}
        <DisplayKeys width={width} cramped={tight} />
      </Display>
    </Pane>
  );
}
