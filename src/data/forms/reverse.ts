import type { Topology } from '../../types/circuit';
import type { Outcome, ReverseForm } from '../../types/forms';
import type { ReverseQuery } from '../../types/reverse';
import { EMPTY, entryOf } from '../values/entry';
import { mapOutcome, readForm } from './outcome';
import { WINDOW } from './rules';
import { readSignal } from './signal';

export const STARTING_REVERSE: ReverseForm = {
  rate: entryOf(1000, 'frequency'),
  pulse: entryOf(1, 'time'),
  duty: EMPTY,
  window: entryOf(5, 'percent'),
  aim: 'real',
  junkboxOnly: false,
};

export function readReverse(
  form: ReverseForm,
  topology: Topology,
): Outcome<Pick<ReverseQuery, 'target' | 'windowPct'>> {
  const target = readSignal(form, topology);
  if (target.kind !== 'ready') return target;
  return mapOutcome(readForm(form, { window: WINDOW }), ({ window }) => ({
    target: target.value,
    windowPct: window,
  }));
}
