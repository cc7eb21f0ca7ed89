import type { Paths, Topology } from '../../types/circuit';
import { NO_PARTS } from '../parts/timingParts';
import { type Branch, steered } from './steered';
import { diode, pot, resistor } from './wiredParts';

const pullUp: Branch = (parts) => parts.r1;

const towardsD1: Branch = (parts) => parts.wiper * parts.pot;
const towardsD2: Branch = (parts) => parts.r2 + (1 - parts.wiper) * parts.pot;
const both: Branch = (parts) => 1 / (1 / towardsD1(parts) + 1 / towardsD2(parts));

const WIRES_FOR_DIODES: Paths = {
  charge: (parts, drive) => drive.dischargeOff(parts.c, parts.r1, both(parts)),
  discharge: (parts, drive) => drive.dischargeOn(parts.c, parts.r1, both(parts)),
};

/** Two diodes send the charge through one side of a pot and the discharge through the other. */
export const dimmer: Topology = {
  id: 'dimmer',
  mode: 'pwm',
  oneShot: false,
  resistors: ['r1', 'r2'],
  ownPot: { optional: ['r2'] },
  defaults: { ...NO_PARTS, r1: 1e3, pot: 100e3, c: 10e-9 },
  filtered: true,

  ohms: (parts) => ({ charge: parts.r1 + towardsD1(parts), discharge: towardsD2(parts), pullUp: parts.r1 }),
  paths: steered(pullUp, towardsD1, towardsD2),
  diodeMistakes: [WIRES_FOR_DIODES, steered(pullUp, towardsD2, towardsD1)],
  wiredParts: (circuit) => [
    resistor('R1', 'timingResistor', circuit.r1, 'vcc', 'disch'),
    pot(circuit.pot, 'cap', 'pota', 'potb'),
    ...(circuit.r2 > 0 ? [resistor('R2', 'timingResistor', circuit.r2, 'back', 'potb')] : []),
    diode('D1', 'steering', 'disch', 'pota'),
    diode('D2', 'steering', circuit.r2 > 0 ? 'back' : 'potb', 'disch'),
  ],
};
