import type { CircuitForm, DesignerForm } from '../../types/forms';
import type { Entry } from '../../types/values';
import { ledResistor } from '../timer/loadWarning';
import { clamp } from '../values/clamp';
import { EMPTY, entryOf } from '../values/entry';
import { orE24 } from '../values/series';
import { chipOf, circuitFormOf, loadChoices, topologyOf, typedSupplyOf } from './designer';
import { withOwn } from './edits';

export const LOAD_KINDS: readonly CircuitForm['loadKind'][] = ['none', 'led', 'resistor'];

const FIRST_OHMS = 1e3;

function startingEntry(form: DesignerForm): Entry {
  const own = circuitFormOf(form);
  if (own.loadKind === 'none') return EMPTY;
  if (own.loadKind === 'resistor') return entryOf(FIRST_OHMS, 'resistance');
  const chip = chipOf(form);
  const vcc = clamp(typedSupplyOf(form) ?? chip.vccMax, chip.vccMin, chip.vccMax);
  return entryOf(
    ledResistor(
      { topology: topologyOf(form), chip, half: own.half, vcc, ...loadChoices(own) },
      orE24(own.series),
    ),
    'resistance',
  );
}

export type LoadChange = Partial<Pick<CircuitForm, 'loadKind' | 'loadTo' | 'led'>>;

/** Another kind of load starts on its own resistor. While it has that value, it follows the colour and the end. */
export function withLoad(form: DesignerForm, changes: LoadChange): DesignerForm {
  const { loadKind, load } = circuitFormOf(form);
  // An output that also charges C has little to spare when high, and far more when low.
  const toSupply = loadKind === 'none' && topologyOf(form).fedFromOutput;
  const changed = withOwn(form, { ...(toSupply && { loadTo: 'supply' }), ...changes });
  const isOwn = circuitFormOf(changed).loadKind === loadKind && load.text !== startingEntry(form).text;
  return isOwn ? changed : withOwn(changed, { load: startingEntry(changed) });
}
