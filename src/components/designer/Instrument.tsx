import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { Topology } from '../../types/circuit';
import type { Size } from '../../types/drawing';
import { Display } from '../controls/Display';
import { Pane } from '../controls/Pane';
import { useSize } from '../controls/useSize';
import { Playback } from '../running/Playback';
import { Story } from '../running/Story';
import { useAppState } from '../state/appState';
import { useIsRunning, useResults } from '../state/hooks';
import { DisplayKeys } from './DisplayKeys';
import { LiveGraph } from './LiveGraph';
import { LiveSchematic } from './LiveSchematic';
import { Missing } from './Missing';
import { Readout } from './Readout';
import { type DisplayRoom, shared } from './room';
import { Gravest, Verdict } from './Verdict';

/** About what the readout and the keys take, for the first frame. */
const AROUND_GRAPH = 193;

function CurrentSchematic(size: Size): ReactNode {
  const last = useStore(useAppState().view.store, (state) => state.graph?.scope.circuit);
  const circuit = useResults(({ analysis }) => analysis?.circuit) ?? last;
  return circuit && <LiveSchematic circuit={circuit} {...size} />;
}

function CurrentPlayback(): ReactNode {
  const graph = useStore(useAppState().view.store, (state) => state.graph);
  return graph && <Playback {...graph} />;
}

function CurrentStory(): ReactNode {
  const scope = useStore(useAppState().view.store, ({ graph }) => graph?.scope);
  return scope && <Story scope={scope} />;
}

/** The readout over the graph and the schematic. While a value is half typed, the last picture stays, dimmed. */
export function Instrument({
  topology,
  width,
  height,
  density,
  cramped,
}: DisplayRoom & { readonly topology: Topology }): ReactNode {
  const kind = useResults(({ outcome }) => outcome.kind);
  const field = useResults(({ outcome }) => ('field' in outcome ? outcome.field : undefined));
  const drawable = useResults(({ outcome, scope }) => outcome.kind === 'waiting' || scope !== undefined);
  const onGraph = useStore(useAppState().view.store, ({ shows }) => shows === 'graph');
  const [room, onLayout] = useSize(() => ({ width, height: Math.max(height - AROUND_GRAPH, 80) }));
  const running = useIsRunning();
  const { schematic, graph } = onGraph ? { schematic: undefined, graph: room } : shared(room);

  return (
    <Pane style={{ width, height }}>
      <Display className="flex-1">
        {drawable && <CurrentPlayback key={topology.id} />}
        {kind !== 'invalid' && <Readout topology={topology} width={width} density={density} />}
        {kind !== 'invalid' && height > 180 && (
          <>
            {running ? <CurrentStory /> : onGraph && <Verdict brief={density === 'tight'} />}
            <Gravest />
          </>
        )}
        {kind === 'invalid' || kind === 'incomplete' ? (
          <Missing kind={kind} field={field!} />
        ) : (
          <View onLayout={onLayout} className={`flex-1 ${kind === 'waiting' ? 'opacity-40' : 'opacity-100'}`}>
            <View className="absolute inset-0 flex-row flex-wrap">
              {schematic && (
                <View style={schematic}>
                  <CurrentSchematic {...schematic} />
                </View>
              )}
              {drawable && graph && <LiveGraph {...graph} />}
            </View>
          </View>
        )}
        <DisplayKeys topology={topology} cramped={cramped} drawable={drawable} />
      </Display>
    </Pane>
  );
}
