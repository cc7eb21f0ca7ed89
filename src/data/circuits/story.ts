import type { PhaseStory, Scope } from '../../types/scope';
import { thresholdVolts, triggerVolts } from '../timer/levels';
import { capacitorVolts } from '../timer/timeline';
import { currentsOf } from './currents';

/** C counts as empty under this share of the threshold. */
const EMPTY = 0.05;

/** What the lead does in one phase. */
export function storyOf({ circuit, lead, stalls }: Scope, isHigh: boolean): PhaseStory {
  const { topology, trigger } = circuit;
  const { timing, pin } = currentsOf(circuit, isHigh);
  const first = lead.cycle[0]!;
  const path = {
    parts: timing.map(({ part }) => part.ref),
    pin: pin?.number,
    level: isHigh ? thresholdVolts(circuit) : triggerVolts(circuit),
  };
  if (stalls && first.isHigh === isHigh)
    return {
      ...path,
      kind: isHigh ? 'stopsShort' : 'stopsAbove',
      stopsAt: capacitorVolts(first, first.duration),
    };
  if (!topology.oneShot) return { ...path, kind: isHigh ? 'charges' : 'empties' };

  const outlasts =
    !stalls && topology.triggerHolds && trigger && capacitorVolts(first, trigger) > thresholdVolts(circuit);
  if (isHigh) return { ...path, kind: outlasts && lead.answer === 'real' ? 'held' : 'charges' };
  if (outlasts && lead.answer === 'formula') return { ...path, kind: 'ignoresHold' };
  const stopsAt = capacitorVolts(first, 0);
  return { ...path, kind: stopsAt < EMPTY * thresholdVolts(circuit) ? 'waits' : 'waitsAt', stopsAt };
}
