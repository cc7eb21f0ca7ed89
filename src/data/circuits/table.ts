import type { CircuitId, Mode, Topology } from '../../types/circuit';
import { recordOf } from '../values/recordOf';
import { button } from './button';
import { classic } from './classic';
import { dimmer } from './dimmer';
import { diode } from './diode';
import { edge } from './edge';
import { mono } from './mono';
import { square } from './square';
import { twin } from './twin';

export const TOPOLOGIES: Readonly<Record<CircuitId, Topology>> = {
  classic,
  square,
  mono,
  edge,
  button,
  diode,
  twin,
  dimmer,
};
export const CIRCUIT_IDS = Object.keys(TOPOLOGIES) as CircuitId[];

/** The circuit that each tab opens on, and that Reverse searches. */
export const FIRST_CIRCUITS: Readonly<Record<Mode, CircuitId>> = {
  astable: 'classic',
  mono: 'mono',
  pwm: 'diode',
};
export const MODES = Object.keys(FIRST_CIRCUITS) as Mode[];

export const forEachCircuit = <Value>(make: (id: CircuitId) => Value): Record<CircuitId, Value> =>
  recordOf(CIRCUIT_IDS, make);

export const circuitsOn = (mode: Mode): Topology[] =>
  Object.values(TOPOLOGIES).filter((topology) => topology.mode === mode);
