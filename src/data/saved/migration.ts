import type { Topology } from '../../types/circuit';
import type { DesignerForm, Work } from '../../types/forms';
import type { StoredDesigner, StoredWork } from '../../types/saved';
import type { Target } from '../../types/target';
import { forEachCircuit, TOPOLOGIES } from '../circuits/table';
import { showing, withOwn } from '../designer/edits';
import { circuitIdOf, hasPot, topologyOf } from '../designer/form';
import { withGoal } from '../designer/goal';
import { resultsOf } from '../designer/results';
import { readyValue } from '../forms/outcome';
import { mainField, readMain, readSignal } from '../forms/signal';
import { cycleOf } from '../timer/target';
import { cycleTime } from '../timer/times';
import { leadTimes } from '../traces/scope';

/** Release 1.1 took Solve's target as the goal while the circuit was within this share of it. */
const STILL_THE_GOAL = 0.15;

/**
 * Format 1.1 stored one Solve form and one reading for all circuits. This gives such a form to the circuit shown,
 * or to `classic` if it is not valid there. It had fields for both a pulse and a frequency, so a monostable and an
 * oscillator may both get it.
 */
function handedOut(
  form: DesignerForm,
  suits: (topology: Topology) => boolean,
  give: (owner: DesignerForm) => DesignerForm,
): DesignerForm {
  const owners = new Set([suits(topologyOf(form)) ? circuitIdOf(form) : 'classic']);
  if (suits(TOPOLOGIES[form.tabs.mono])) owners.add(form.tabs.mono);
  if (form.mode === 'mono' && suits(TOPOLOGIES.classic)) owners.add('classic');
  return [...owners].reduce((given, id) => ({ ...given, circuits: give(showing(given, id)).circuits }), form);
}

function withSolve(
  form: DesignerForm,
  { goal: kind, ...rest }: NonNullable<StoredWork['solve']>,
): DesignerForm {
  const solve = { ...rest, kind };
  const targetOn = (topology: Topology): Target | undefined =>
    readyValue(readMain(solve[mainField(topology)], topology));
  const suits = (topology: Topology): boolean =>
    targetOn(topology) !== undefined &&
    (kind === 'value' || (!topology.ownPot && readMain(solve.end, topology).kind === 'ready'));

  return handedOut(form, suits, (owner) => {
    const topology = topologyOf(owner);
    const [target, { scope }] = [targetOn(topology), resultsOf(owner)];
    const isGoal =
      kind === 'range'
        ? hasPot(owner)
        : target &&
          scope &&
          Math.abs(cycleTime(topology, leadTimes(scope)) / cycleOf(target) - 1) < STILL_THE_GOAL;
    return isGoal ? withGoal(owner, solve) : withOwn(owner, { solve });
  });
}

/** What older formats held once goes to every circuit, and whatever is missing keeps its starting value. */
function designerFrom(stored: StoredDesigner, starting: DesignerForm): DesignerForm {
  const { chipId, half, vcc, lead, ...rest } = stored;
  const circuits = forEachCircuit((id) => {
    const first = starting.circuits[id];
    return {
      ...first,
      chipId: chipId ?? first.chipId,
      half: half ?? first.half,
      vcc: vcc ?? first.vcc,
      lead: lead ?? first.lead,
      ...stored.circuits?.[id],
    };
  });
  return {
    ...starting,
    ...rest,
    tabs: { ...starting.tabs, ...stored.tabs },
    circuits: { ...stored.circuits, ...circuits },
  };
}

/** Stored work of any format, over the work to start from. */
export function workFrom({ designer = {}, reverse, solve, reading }: StoredWork, starting: Work): Work {
  let form = designerFrom(designer, starting.designer);
  if (solve) form = withSolve(form, solve);
  if (reading) {
    const suits = (topology: Topology): boolean => readSignal(reading, topology).kind === 'ready';
    form = handedOut(form, suits, (owner) => withOwn(owner, { reading }));
  }
  return { designer: form, reverse: { ...starting.reverse, ...reverse } };
}

/** Fields that this release does not know stay. */
export const storedWith = ({ solve: _, reading: __, ...unknown }: StoredWork, work: Work): StoredWork => ({
  ...unknown,
  ...work,
});
