import type { ReactNode } from 'react';
import type { Topology } from '../../../types/circuit';
import { useIsEditing } from '../../controls/inputs/UnitKeys';
import { PlayKeys } from '../../running/PlayKeys';

interface DisplayKeysProps {
  readonly topology: Topology;
  readonly cramped: boolean;
  readonly withSchematic: boolean;
  readonly drawable: boolean;
}

/** The Designer's row of keys. When `cramped`, it makes way while a field is edited. */
export function DisplayKeys({ topology, cramped, withSchematic, drawable }: DisplayKeysProps): ReactNode {
  if (useIsEditing() && cramped) return null;
  return <PlayKeys topology={topology} disabled={!drawable} withSchematic={withSchematic} />;
}
