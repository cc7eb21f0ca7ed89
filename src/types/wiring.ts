export type Net = 'vcc' | 'gnd' | 'out' | 'cap' | 'disch' | 'ctl' | 'trig';
export type PinName = 'GND' | 'TRIG' | 'OUT' | 'RESET' | 'CONT' | 'THRES' | 'DISCH' | 'VCC';

export interface ChipPin {
  readonly name: PinName;
  readonly number: number;
  readonly net: Net;
}

export type PartRole =
  'timingResistor' | 'timingCapacitor' | 'steering' | 'pullUp' | 'control' | 'decoupling';

/** `nets[0]` is the anode of a diode and the positive lead of a capacitor. */
export type WiredPart = {
  readonly ref: string;
  readonly role: PartRole;
  readonly nets: readonly [Net, Net];
} & (
  | { readonly kind: 'resistor'; readonly value: number }
  | { readonly kind: 'capacitor'; readonly value: number; readonly polarised: boolean }
  | { readonly kind: 'diode'; readonly model: string }
);

export interface Wiring {
  readonly pins: readonly ChipPin[];
  /** The inputs of an NE556's unused half. */
  readonly sparePins: readonly ChipPin[];
  readonly parts: readonly WiredPart[];
  /** The nets that leave the circuit, besides the supply. */
  readonly ports: readonly Net[];
}
