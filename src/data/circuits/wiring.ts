import type { Half } from '../../types/chip';
import type { Circuit } from '../../types/circuit';
import type { ChipPin, Net, PinName, WiredPart, Wiring } from '../../types/wiring';
import { isPolarised } from '../parts/capacitors';
import { FLYBACK_DIODE } from '../parts/diode';
import { capacitor, resistor } from './wiredParts';

/** In DIP-8 order, so that pin 1 is first. */
export const PIN_NAMES: readonly PinName[] = ['GND', 'TRIG', 'OUT', 'RESET', 'CONT', 'THRES', 'DISCH', 'VCC'];

export const DUAL_PINS: Readonly<Record<Half, readonly number[]>> = {
  A: [7, 6, 5, 4, 3, 2, 1, 14],
  B: [7, 8, 9, 10, 11, 12, 13, 14],
};

/** Holds the unused half of an NE556 in reset, with no input left floating. */
const SPARE_NETS: Partial<Record<PinName, Net>> = { TRIG: 'vcc', RESET: 'gnd', THRES: 'gnd' };

const pinsOn = (nets: Partial<Record<PinName, Net>>, numbers?: readonly number[]): ChipPin[] =>
  PIN_NAMES.flatMap((name, index) => {
    const net = nets[name];
    return net ? [{ name, number: numbers?.[index] ?? index + 1, net }] : [];
  });

function loadParts({ load, loadTo, led, coil }: Circuit): WiredPart[] {
  if (load === undefined) return [];
  const toSupply = loadTo === 'supply';
  if (!led) {
    const resistance = resistor('RL', 'load', load, 'out', toSupply ? 'vcc' : 'gnd');
    const nets = toSupply ? (['out', 'vcc'] as const) : (['gnd', 'out'] as const);
    return coil
      ? [resistance, { kind: 'diode', ref: 'D3', role: 'flyback', model: FLYBACK_DIODE.name, nets }]
      : [resistance];
  }
  return [
    resistor('RL', 'ledResistor', load, 'out', 'load'),
    { kind: 'led', ref: 'D3', role: 'led', colour: led, nets: toSupply ? ['vcc', 'load'] : ['load', 'gnd'] },
  ];
}

/** The one list of parts and nets behind the schematic, the bill of materials and the netlist. */
export function wiringOf(circuit: Circuit): Wiring {
  const { topology, chip, half, vctl, c } = circuit;
  const { oneShot, input } = topology;
  const driven = vctl !== undefined;
  const nets: Record<PinName, Net> = {
    GND: 'gnd',
    TRIG: oneShot ? 'trig' : 'cap',
    OUT: 'out',
    RESET: 'vcc',
    CONT: 'ctl',
    THRES: 'cap',
    DISCH: oneShot ? 'cap' : 'disch',
    VCC: 'vcc',
  };
  return {
    pins: pinsOn(nets, chip.dual ? DUAL_PINS[half] : undefined),
    sparePins: chip.dual ? pinsOn(SPARE_NETS, DUAL_PINS[half === 'A' ? 'B' : 'A']) : [],
    parts: [
      ...topology.wiredParts(circuit),
      capacitor('C', 'timingCapacitor', c, ['cap', 'gnd'], isPolarised(circuit)),
      capacitor('C2', 'decoupling', 100e-9, ['vcc', 'gnd']),
      ...(driven ? [] : [capacitor('C3', 'control', 10e-9, ['ctl', 'gnd'])]),
      ...loadParts(circuit),
    ],
    ports: ['out', ...(input ? [input] : []), ...(driven ? (['ctl'] as const) : [])],
  };
}
