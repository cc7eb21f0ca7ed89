import type { Topology } from '../../types/circuit';
import { NO_PARTS, withPot } from '../parts/timingParts';
import { timingLeg } from './wiredParts';

/** C charges through R1 and R2, and discharges through R2. */
export const classic: Topology = {
  id: 'classic',
  mode: 'astable',
  oneShot: false,
  resistors: ['r1', 'r2'],
  defaults: { ...NO_PARTS, r1: 1e3, r2: 10e3, c: 10e-6, potOn: 'r2' },
  lowDutyCure: 'diode',
  ohms(parts) {
    const pullUp = withPot(parts, 'r1');
    const discharge = withPot(parts, 'r2');
    return { charge: pullUp + discharge, discharge, pullUp };
  },
  paths: {
    charge: (parts, drive) => drive.dischargeOff(parts.c, withPot(parts, 'r1'), withPot(parts, 'r2')),
    discharge: (parts, drive) => drive.dischargeOn(parts.c, withPot(parts, 'r1'), withPot(parts, 'r2')),
  },
  wiredParts: (circuit) => [
    ...timingLeg(circuit, 'r1', 'vcc', 'disch'),
    ...timingLeg(circuit, 'r2', 'disch', 'cap'),
  ],
};
