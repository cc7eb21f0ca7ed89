import type { Circuit, Half } from '../../types/timer';
import type { ChipPin, Net, PartRole, PinName, WiredPart, Wiring } from '../../types/wiring';
import { DIODE_1N4148 } from './diode';
import { MAX_UNPOLARISED_FARADS } from './warnings';

/** In DIP-8 order, so that pin 1 is first. */
export const PIN_NAMES: readonly PinName[] = ['GND', 'TRIG', 'OUT', 'RESET', 'CONT', 'THRES', 'DISCH', 'VCC'];

export const DUAL_PINS: Readonly<Record<Half, readonly number[]>> = {
  A: [7, 6, 5, 4, 3, 2, 1, 14],
  B: [7, 8, 9, 10, 11, 12, 13, 14],
};

/** Holds the unused half of an NE556 in reset, with no input left floating. */
const SPARE_NETS: Partial<Record<PinName, Net>> = { TRIG: 'vcc', RESET: 'gnd', THRES: 'gnd' };

const resistor = (ref: string, role: PartRole, value: number, ...nets: [Net, Net]): WiredPart => ({
  kind: 'resistor',
  ref,
  role,
  value,
  nets,
});

const capacitor = (ref: string, role: PartRole, value: number, net: Net): WiredPart => ({
  kind: 'capacitor',
  ref,
  role,
  value,
  polarised: value > MAX_UNPOLARISED_FARADS,
  nets: [net, 'gnd'],
});

const STEERING_DIODE: WiredPart = {
  kind: 'diode',
  ref: 'D1',
  role: 'steering',
  model: DIODE_1N4148.name,
  nets: ['disch', 'cap'],
};

const pinsOn = (nets: Partial<Record<PinName, Net>>, numbers?: readonly number[]): ChipPin[] =>
  PIN_NAMES.flatMap((name, index) => {
    const net = nets[name];
    return net ? [{ name, number: numbers?.[index] ?? index + 1, net }] : [];
  });

/** The one list of parts and nets behind the schematic, the bill of materials and the netlist. */
export function wiringOf({ mode, chip, half, vctl, r1, r2, c }: Circuit): Wiring {
  const mono = mode === 'mono';
  const driven = vctl !== undefined;
  const nets: Record<PinName, Net> = {
    GND: 'gnd',
    TRIG: mono ? 'trig' : 'cap',
    OUT: 'out',
    RESET: 'vcc',
    CONT: 'ctl',
    THRES: 'cap',
    DISCH: mono ? 'cap' : 'disch',
    VCC: 'vcc',
  };
  return {
    pins: pinsOn(nets, chip.dual ? DUAL_PINS[half] : undefined),
    sparePins: chip.dual ? pinsOn(SPARE_NETS, DUAL_PINS[half === 'A' ? 'B' : 'A']) : [],
    parts: [
      resistor('R1', 'timingResistor', r1, 'vcc', nets.DISCH),
      mono
        ? resistor('R2', 'pullUp', 10e3, 'vcc', 'trig')
        : resistor('R2', 'timingResistor', r2, 'disch', 'cap'),
      capacitor('C1', 'timingCapacitor', c, 'cap'),
      capacitor('C2', 'decoupling', 100e-9, 'vcc'),
      ...(driven ? [] : [capacitor('C3', 'control', 10e-9, 'ctl')]),
      ...(mode === 'pwm' ? [STEERING_DIODE] : []),
    ],
    ports: ['out', ...(mono ? (['trig'] as const) : []), ...(driven ? (['ctl'] as const) : [])],
  };
}
