import type { LedColour } from './circuit';

export type Net =
  'vcc' | 'gnd' | 'out' | 'cap' | 'disch' | 'ctl' | 'trig' | 'in' | 'pot' | 'pota' | 'potb' | 'back' | 'load';

export type PinName = 'GND' | 'TRIG' | 'OUT' | 'RESET' | 'CONT' | 'THRES' | 'DISCH' | 'VCC';

export interface ChipPin {
  readonly name: PinName;
  readonly number: number;
  readonly net: Net;
}

/** A part has this name on every screen and in every file. */
export type Ref =
  'R' | 'R1' | 'R2' | 'R3' | 'R4' | 'RL' | 'P' | 'C' | 'C2' | 'C3' | 'C4' | 'C5' | 'D1' | 'D2' | 'D3' | 'S1';

export type PartRole =
  | 'timingResistor'
  | 'timingCapacitor'
  | 'pot'
  | 'steering'
  | 'clamp'
  | 'pullUp'
  | 'coupling'
  | 'control'
  | 'decoupling'
  | 'button'
  | 'buttonPullUp'
  | 'debounce'
  | 'led'
  | 'ledResistor'
  | 'load'
  | 'flyback';

/**
 * `nets[0]` is the anode of a diode, the positive lead of a capacitor, and the end of a pot that its wiper
 * starts from.
 */
export type WiredPart = {
  readonly ref: Ref;
  readonly role: PartRole;
  readonly nets: readonly [Net, Net];
} & (
  | { readonly kind: 'resistor'; readonly value: number }
  | { readonly kind: 'pot'; readonly value: number; readonly wiperNet: Net }
  | { readonly kind: 'capacitor'; readonly value: number; readonly polarised: boolean }
  | { readonly kind: 'diode'; readonly model: string }
  | { readonly kind: 'led'; readonly colour: LedColour }
  | { readonly kind: 'button' }
);

export interface Wiring {
  readonly pins: readonly ChipPin[];
  /** The inputs of an NE556's unused half. */
  readonly sparePins: readonly ChipPin[];
  readonly parts: readonly WiredPart[];
  /** The nets that leave the circuit, besides the supply. */
  readonly ports: readonly Net[];
}
