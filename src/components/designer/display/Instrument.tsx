import type { ReactNode } from 'react';
import { View } from 'react-native';
import { topologyOf } from '../../../data/designer/form';
import { sharedRoom } from '../../../data/drawings/sharedRoom';
import type { Size } from '../../../types/drawing';
import { HiddenWhileEditing } from '../../controls/inputs/UnitKeys';
import { Display } from '../../controls/layout/Display';
import { Pane } from '../../controls/layout/Pane';
import { useSize } from '../../controls/layout/useSize';
import { Playback } from '../../running/Playback';
import { PlayKeys } from '../../running/PlayKeys';
import { useDesigner, useResults, useView } from '../../state/hooks';
import { AROUND_GRAPH, type DisplayRoom } from '../room';
import { LiveGraph } from './LiveGraph';
import { LiveSchematic } from './LiveSchematic';
import { Missing } from './Missing';
import { Readout } from './Readout';
import { Slot } from './Slot';

/** The schematic, and the graph where both fit. */
function SchematicAndGraph({ drawable, ...room }: Size & { readonly drawable: boolean }): ReactNode {
  const last = useView((state) => state.graph?.scope.circuit);
  const circuit = useResults(({ analysis }) => analysis?.circuit) ?? last;
  if (!circuit) return null;
  const { schematic, graph } = sharedRoom(circuit, room);
  return (
    <>
      <LiveSchematic circuit={circuit} {...schematic} />
      {drawable && graph && <LiveGraph {...graph} />}
    </>
  );
}

function CurrentPlayback(): ReactNode {
  const graph = useView((state) => state.graph);
  return graph && <Playback {...graph} />;
}

/** The readout over the graph and the schematic. While a value is half typed, the last picture stays, dimmed. */
export function Instrument({ width, height, hasSlot, withSchematic, cramped }: DisplayRoom): ReactNode {
  const topology = useDesigner(topologyOf);
  const kind = useResults(({ outcome }) => outcome.kind);
  const field = useResults(({ outcome }) => ('field' in outcome ? outcome.field : undefined));
  const drawable = useResults(({ outcome, scope }) => outcome.kind === 'waiting' || scope !== undefined);
  const [room, onLayout] = useSize(() => ({ width, height: Math.max(height - AROUND_GRAPH, 80) }));

  return (
    <Pane style={{ width, height }}>
      <Display className="flex-1">
        {drawable && <CurrentPlayback key={topology.id} />}
        {kind !== 'invalid' && <Readout width={width} cramped={cramped} />}
        {kind !== 'invalid' && hasSlot && <Slot />}
        {kind === 'invalid' || kind === 'incomplete' ? (
          <Missing kind={kind} field={field!} />
        ) : (
          <View onLayout={onLayout} className={`flex-1 ${kind === 'waiting' ? 'opacity-40' : 'opacity-100'}`}>
            <View className="absolute inset-0 flex-row flex-wrap">
              {withSchematic ? (
                <SchematicAndGraph {...room} drawable={drawable} />
              ) : (
                drawable && <LiveGraph {...room} />
              )}
            </View>
          </View>
        )}
        <HiddenWhileEditing when={cramped}>
          <PlayKeys topology={topology} disabled={!drawable} withSchematic={withSchematic} />
        </HiddenWhileEditing>
      </Display>
    </Pane>
  );
}
