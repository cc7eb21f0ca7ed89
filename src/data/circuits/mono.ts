import type { Topology } from '../../types/circuit';
import { NO_PARTS, withPot } from '../parts/timingParts';
import { resistor, timingLeg } from './wiredParts';

export const PULL_UP_OHMS = 10e3;

/** A trigger lets C charge once through R. The discharge pin holds it empty in between. */
export const mono: Topology = {
  id: 'mono',
  mode: 'mono',
  oneShot: true,
  resistors: ['r1'],
  defaults: { ...NO_PARTS, r1: 100e3, c: 10e-6 },

  family: 'mono',
  triggerHolds: true,
  heldTriggerCures: ['button', 'edge'],
  ohms: (parts) => ({ charge: withPot(parts, 'r1'), discharge: 0, pullUp: withPot(parts, 'r1') }),
  paths: {
    charge: (parts, drive) => drive.dischargeOff(parts.c, withPot(parts, 'r1'), 0),
    discharge: (parts, drive) => drive.dischargeOn(parts.c, withPot(parts, 'r1'), 0),
  },
  input: 'trig',
  wiredParts: (circuit) => [
    ...timingLeg(circuit, 'r1', 'vcc', 'cap'),
    resistor('R3', 'pullUp', PULL_UP_OHMS, 'vcc', 'trig'),
  ],
};
