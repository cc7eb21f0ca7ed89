import type { Topology } from '../../types/circuit';
import { NO_PARTS, withPot } from '../parts/timingParts';
import { classic } from './classic';
import { timingLeg } from './wiredParts';

/** The output charges and discharges C through one resistor. The discharge pin is free. */
export const square: Topology = {
  id: 'square',
  mode: 'astable',
  oneShot: false,
  resistors: ['r1'],
  defaults: { ...NO_PARTS, r1: 10e3, c: 100e-9 },
  fedFromOutput: true,
  outputCure: classic,
  ohms: (parts) => ({ charge: withPot(parts, 'r1'), discharge: withPot(parts, 'r1') }),
  paths: {
    charge: (parts, drive) => drive.outputHigh(parts.c, withPot(parts, 'r1')),
    discharge: (parts, drive) => drive.outputLow(parts.c, withPot(parts, 'r1')),
  },
  wiredParts: (circuit) => timingLeg(circuit, 'r1', 'out', 'cap'),
};
