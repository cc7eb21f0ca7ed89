import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { Topology } from '../../types/circuit';
import { useIsEditing } from '../controls/UnitKeys';
import { PlayKeys } from '../running/PlayKeys';
import { useAppState } from '../state/appState';

interface DisplayKeysProps {
  readonly topology: Topology;
  readonly cramped: boolean;
  readonly drawable: boolean;
}

/** The Designer's row of keys. When `cramped`, it makes way while a field is edited. */
export function DisplayKeys({ topology, cramped, drawable }: DisplayKeysProps): ReactNode {
  const { store } = useAppState().view;
  const onGraph = useStore(store, ({ shows }) => shows === 'graph');
  if (useIsEditing() && cramped) return null;
  return (
    <PlayKeys
      topology={topology}
      disabled={!drawable}
      withSchematic={!onGraph}
      onFlip={() => store.setState({ shows: onGraph ? 'schematic' : 'graph' })}
    />
  );
}
