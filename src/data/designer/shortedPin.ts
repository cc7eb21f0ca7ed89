import type { DesignerField, DesignerForm } from '../../types/forms';
import { DUAL_PINS, PIN_NAMES } from '../circuits/wiring';
import { valueOf } from '../values/entry';
import { parseEntry } from '../values/parse';
import { chipOf, circuitFormOf, topologyOf } from './form';

/** The discharge pin's number, if this field is its pull-up and was typed as 0. */
export function shortedPin(form: DesignerForm, field: DesignerField): number | undefined {
  const { r1, half } = circuitFormOf(form);
  if (field !== 'r1' || topologyOf(form).fedFromOutput || valueOf(parseEntry(r1, 'resistance')) !== 0)
    return undefined;
  const index = PIN_NAMES.indexOf('DISCH');
  return chipOf(form).dual ? DUAL_PINS[half][index] : index + 1;
}
