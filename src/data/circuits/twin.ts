import type { Topology } from '../../types/circuit';
import { withPot } from '../parts/timingParts';
import { diode as oneDiode } from './diode';
import { type Branch, steered } from './steered';
import { diode, timingLeg } from './wiredParts';

const viaR1: Branch = (parts) => withPot(parts, 'r1');
const viaR2: Branch = (parts) => withPot(parts, 'r2');
const direct: Branch = () => 0;

/** The diode circuit with a second diode in line with R2, so that each phase has one. */
export const twin: Topology = {
  ...oneDiode,
  id: 'twin',
  paths: steered(viaR1, direct, viaR2),
  diodeMistakes: [steered(viaR1, viaR2, direct)],
  wiredParts: (circuit) => [
    ...timingLeg(circuit, 'r1', 'vcc', 'disch'),
    ...timingLeg(circuit, 'r2', 'back', 'cap'),
    diode('D1', 'steering', 'disch', 'cap'),
    diode('D2', 'steering', 'back', 'disch'),
  ],
};
