import type { Circuit, Topology } from '../../types/circuit';
import { MIN_USUAL_OHMS } from '../parts/timingParts';
import { formulaTimes } from '../timer/formula';
import { standardValues } from '../values/series';
import { mono, PULL_UP_OHMS } from './mono';
import { capacitor, diode, resistor, timingLeg } from './wiredParts';

const COUPLING_CAPACITORS = standardValues('E6', 100e-12, 10e-9);

/** A time constant of at most a tenth of the shortest pulse, so that TRIG is high again long before it ends. */
function couplingFor(circuit: Circuit): { ohms: number; farads: number } {
  const tau = formulaTimes({ ...circuit, r1: circuit.r1 || MIN_USUAL_OHMS, wiper: 0 }).high / 10;
  const farads = COUPLING_CAPACITORS.findLast((value) => value * PULL_UP_OHMS <= tau);
  return farads ? { ohms: PULL_UP_OHMS, farads } : { ohms: MIN_USUAL_OHMS, farads: COUPLING_CAPACITORS[0]! };
}

/** The monostable behind a coupling capacitor, so that only the trigger's falling edge counts. */
export const edge: Topology = {
  ...mono,
  id: 'edge',
  triggerHolds: false,
  triggerRecovery(circuit) {
    const { ohms, farads } = couplingFor(circuit);
    return ohms * farads;
  },
  input: 'in',
  wiredParts(circuit) {
    const { ohms, farads } = couplingFor(circuit);
    return [
      ...timingLeg(circuit, 'r1', 'vcc', 'cap'),
      resistor('R3', 'pullUp', ohms, 'vcc', 'trig'),
      capacitor('C4', 'coupling', farads, ['trig', 'in']),
      diode('D1', 'clamp', 'trig', 'vcc'),
    ];
  },
};
