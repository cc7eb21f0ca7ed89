import type { ReactNode } from 'react';
import type { Topology } from '../../types/circuit';
import { useIsEditing } from '../controls/UnitKeys';
import { PlayKeys } from '../running/PlayKeys';
import { useAppState } from '../state/appState';

interface DisplayKeysProps {
  readonly topology: Topology;
  readonly cramped: boolean;
  readonly withSchematic: boolean;
  readonly drawable: boolean;
}

/** The Designer's row of keys. When `cramped`, it makes way while a field is edited. */
export function DisplayKeys({ topology, cramped, withSchematic, drawable }: DisplayKeysProps): ReactNode {
  const { designer } = useAppState().forms;
  if (useIsEditing() && cramped) return null;
  return (
    <PlayKeys
      topology={topology}
      disabled={!drawable}
      withSchematic={withSchematic}
      onFlip={() => designer.amend((form) => ({ ...form, withSchematic: !withSchematic }))}
    />
  );
}
