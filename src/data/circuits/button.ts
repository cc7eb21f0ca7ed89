import type { Topology } from '../../types/circuit';
import { edge } from './edge';
import { capacitor, resistor } from './wiredParts';

/** After a release, IN takes about 10 ms to rise. A bounce finds it still low, and so makes no edge. */
const DEBOUNCE = { ohms: 100e3, farads: 100e-9 };

/** The edge monostable behind a push button. */
export const button: Topology = {
  ...edge,
  id: 'button',
  input: undefined,
  wiredParts: (circuit) => [
    ...edge.wiredParts(circuit),
    resistor('R4', 'buttonPullUp', DEBOUNCE.ohms, 'vcc', 'in'),
    capacitor('C5', 'debounce', DEBOUNCE.farads, ['in', 'gnd']),
    { kind: 'button', ref: 'S1', role: 'button', nets: ['in', 'gnd'] },
  ],
};
