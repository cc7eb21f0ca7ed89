import type { Circuit } from '../../types/circuit';
import type { DesignerForm } from '../../types/forms';
import { readForm, readyValue } from '../forms/outcome';
import { capacitorOf, chipOf, circuitFormOf, loadOf, rulesOf, topologyOf } from './form';

interface Draft {
  readonly circuit: Circuit;
  /** Whether the supply and any control voltage are valid. */
  readonly hasVolts: boolean;
}

/** What is known of the circuit while the Designer has no result. Its starting resistors stand in for the user's. */
export function draftOf(form: DesignerForm): Draft {
  const [own, topology] = [circuitFormOf(form), topologyOf(form)];
  const { vcc, vctl } = rulesOf(form);
  const volts = readyValue(readForm<'vcc' | 'vctl'>(own, { vcc, vctl }));
  return {
    circuit: {
      ...topology.defaults,
      ...capacitorOf(own),
      ...loadOf(form),
      topology,
      chip: chipOf(form),
      half: own.half,
      vcc: volts?.vcc ?? 0,
      vctl: volts?.vctl,
    },
    hasVolts: volts !== undefined,
  };
}
