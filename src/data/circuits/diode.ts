import type { Paths, Topology } from '../../types/circuit';
import { NO_PARTS, withPot } from '../parts/timingParts';
import { classic } from './classic';
import { diode as diodePart } from './wiredParts';

const pathsWithDiode = (way: 'forward' | 'backward'): Paths => ({
  charge: (parts, { dischargeOff, parasitics }) =>
    dischargeOff(parts.c, withPot(parts, 'r1'), 0, parasitics.diode[way], withPot(parts, 'r2')),
  discharge: (parts, { dischargeOn, parasitics }) =>
    dischargeOn(parts.c, withPot(parts, 'r1'), 0, parasitics.diode[way], withPot(parts, 'r2')),
});

/** A diode carries the charging current past R2, so R1 sets the high time and R2 the low time. */
export const diode: Topology = {
  id: 'diode',
  mode: 'pwm',
  oneShot: false,
  resistors: ['r1', 'r2'],
  defaults: { ...NO_PARTS, r1: 10e3, r2: 10e3, c: 100e-9, potOn: 'r2' },
  filtered: true,
  family: 'diode',
  ohms(parts) {
    const pullUp = withPot(parts, 'r1');
    return { charge: pullUp, discharge: withPot(parts, 'r2'), pullUp };
  },
  paths: pathsWithDiode('forward'),
  diodeMistakes: [classic.paths, pathsWithDiode('backward')],
  wiredParts: (circuit) => [...classic.wiredParts(circuit), diodePart('D1', 'steering', 'disch', 'cap')],
};
