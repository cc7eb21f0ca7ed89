import type { Circuit, ResistorName } from '../../types/circuit';
import type { Net, PartRole, Ref, WiredPart } from '../../types/wiring';
import { DIODE } from '../parts/diode';
import { refOf } from '../parts/timingParts';

type Nets = [Net, Net];

export const resistor = (ref: Ref, role: PartRole, value: number, ...nets: Nets): WiredPart => ({
  kind: 'resistor',
  ref,
  role,
  value,
  nets,
});

export const pot = (value: number, wiperNet: Net, ...nets: Nets): WiredPart => ({
  kind: 'pot',
  ref: 'P',
  role: 'pot',
  value,
  wiperNet,
  nets,
});

export const capacitor = (
  ref: Ref,
  role: PartRole,
  value: number,
  nets: Nets,
  polarised = false,
): WiredPart => ({
  kind: 'capacitor',
  ref,
  role,
  value,
  polarised,
  nets,
});

export const diode = (ref: Ref, role: PartRole, ...nets: Nets): WiredPart => ({
  kind: 'diode',
  ref,
  role,
  model: DIODE.name,
  nets,
});

/** A timing resistor, followed by its series pot if it has one. Either may stand alone. */
export function timingLeg(circuit: Circuit, name: ResistorName, from: Net, to: Net): WiredPart[] {
  const fixed = (end: Net): WiredPart =>
    resistor(refOf(name, circuit.topology), 'timingResistor', circuit[name], from, end);
  if (circuit.pot === 0 || circuit.potOn !== name) return [fixed(to)];
  return circuit[name] > 0
    ? [fixed('pot'), pot(circuit.pot, to, 'pot', to)]
    : [pot(circuit.pot, to, from, to)];
}
