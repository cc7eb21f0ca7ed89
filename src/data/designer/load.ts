import type { CircuitForm, DesignerForm } from '../../types/forms';
import type { Entry } from '../../types/values';
import { clamp } from '../values/clamp';
import { EMPTY, entryOf } from '../values/entry';
import { orE24 } from '../values/series';
import { ledResistor } from '../warnings/loadWarning';
import { withOwn } from './edits';
import { chipOf, circuitFormOf, loadChoices, topologyOf, typedSupplyOf } from './form';

export const LOAD_KINDS: readonly CircuitForm['loadKind'][] = ['none', 'led', 'resistor', 'coil'];

const FIRST_OHMS = 1e3;

const isResistance = (kind: CircuitForm['loadKind']): boolean => kind === 'resistor' || kind === 'coil';

function startingEntry(form: DesignerForm): Entry {
  const own = circuitFormOf(form);
  if (own.loadKind === 'none') return EMPTY;
  if (own.loadKind !== 'led') return entryOf(FIRST_OHMS, 'resistance');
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

/**
 * Another kind of load starts on its own resistor, but a resistance and a coil share theirs.
 * While it has its starting value, it follows the colour and the end.
 */
export function withLoad(form: DesignerForm, changes: LoadChange): DesignerForm {
  const { loadKind, load } = circuitFormOf(form);
  // An output that also charges C has little to spare when high, and far more when low.
  const toSupply = loadKind === 'none' && topologyOf(form).fedFromOutput;
  const changed = withOwn(form, { ...(toSupply && { loadTo: 'supply' }), ...changes });
  const kind = circuitFormOf(changed).loadKind;
  const isAlike = kind === loadKind || (isResistance(kind) && isResistance(loadKind));
  const isOwn = isAlike && load.text !== startingEntry(form).text;
  return isOwn ? changed : withOwn(changed, { load: startingEntry(changed) });
}
