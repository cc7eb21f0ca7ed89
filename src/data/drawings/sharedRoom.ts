import type { Circuit } from '../../types/circuit';
import type { Size } from '../../types/drawing';
import { leastRoom } from './sheet';

const LEAST_GRAPH_WIDTH = 280;
/** A monostable's graph has a lane more. */
const LEAST_GRAPH_HEIGHT = { astable: 130, oneShot: 150 };
/** The schematic's share of the room that neither needs. */
const SHARE = 0.45;

/** The schematic stands over the graph, or else beside it. Where both would not be readable, it is alone. */
export function sharedRoom(circuit: Circuit, { width, height }: Size): { schematic: Size; graph?: Size } {
  const least = leastRoom(circuit);
  const spareHeight =
    height - least.height - LEAST_GRAPH_HEIGHT[circuit.topology.oneShot ? 'oneShot' : 'astable'];
  const spareWidth = width - least.width - LEAST_GRAPH_WIDTH;
  const fitsBeside = spareWidth >= 0 && height >= least.height;
  if (fitsBeside && (spareHeight < 0 || width > 2 * height)) {
    const taken = least.width + Math.floor(SHARE * spareWidth);
    return { schematic: { width: taken, height }, graph: { width: Math.floor(width - taken), height } };
  }
  if (spareHeight < 0) return { schematic: { width, height } };
  const taken = least.height + Math.floor(SHARE * spareHeight);
  return { schematic: { width, height: taken }, graph: { width, height: height - taken } };
}
