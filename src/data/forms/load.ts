import type { CircuitForm, DesignerForm } from '../../types/forms';
import type { Entry } from '../../types/values';
import { ledResistor } from '../timer/loadWarning';
import { EMPTY, entryOf } from '../values/entry';
import { orE24 } from '../values/series';
import { circuitFormOf, loadChoices, setupOf, topologyOf } from './designer';
import { withOwn } from './edits';

export const LOAD_KINDS: readonly CircuitForm['loadKind'][] = ['none', 'led', 'resistor'];

const FIRST_OHMS = 1e3;

function startingEntry(form: DesignerForm): Entry {
  const own = circuitFormOf(form);
  if (own.loadKind === 'none') return EMPTY;
  const setup = own.loadKind === 'led' && setupOf(form, topologyOf(form));
  return entryOf(
    setup ? ledResistor({ ...setup, ...loadChoices(own) }, orE24(own.series)) : FIRST_OHMS,
    'resistance',
  );
}

export type LoadChange = Partial<Pick<CircuitForm, 'loadKind' | 'loadTo' | 'led'>>;

/** Another kind of load starts on its own resistor. That follows the colour and the end until the user changes it. */
export function withLoad(form: DesignerForm, changes: LoadChange): DesignerForm {
  const { loadKind, load } = circuitFormOf(form);
  const changed = withOwn(form, changes);
  const isOwn = circuitFormOf(changed).loadKind === loadKind && load.text !== startingEntry(form).text;
  return isOwn ? changed : withOwn(changed, { load: startingEntry(changed) });
}
