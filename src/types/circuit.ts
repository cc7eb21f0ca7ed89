import type { Chip, Half } from './chip';
import type { ChargePath, Drive } from './physics';
import type { Net, WiredPart } from './wiring';

/** A tab of the Designer. */
export type Mode = 'astable' | 'mono' | 'pwm';
export type CircuitId = 'classic' | 'square' | 'mono' | 'edge' | 'button' | 'diode' | 'twin' | 'dimmer';
export type Dielectric = 'ceramic' | 'c0g' | 'film' | 'electrolytic' | 'tantalum' | 'other';
export type ResistorName = 'r1' | 'r2';
export type PartName = ResistorName | 'pot' | 'c';

/** The timing parts. One that is not fitted is 0. */
export interface Parts extends Readonly<Record<PartName, number>> {
  /** A share of the pot's travel, from 0 to 1. */
  readonly wiper: number;
  /** The resistor that a series pot adds to. */
  readonly potOn: ResistorName;
}

/** The formula's resistances. Each is a sum of parts. */
export interface Resistances {
  readonly charge: number;
  readonly discharge: number;
  /** From the supply to the discharge pin; 0 ohms is a short, and absent means that the pin is free. */
  readonly pullUp?: number;
}

export interface Paths {
  readonly charge: (parts: Parts, drive: Drive) => ChargePath;
  readonly discharge: (parts: Parts, drive: Drive) => ChargePath;
}

/** One way of wiring a 555: all that the rest of the app knows of it. */
export interface Topology {
  readonly id: CircuitId;
  readonly mode: Mode;
  /** It gives one pulse for each trigger, and does not oscillate. */
  readonly oneShot: boolean;
  readonly resistors: readonly ResistorName[];
  /** Set where the pot is part of the circuit, and names the resistors that may then be left out. */
  readonly ownPot?: { readonly optional: readonly ResistorName[] };
  readonly defaults: Parts;
  /** Circuits of one family differ only around the timing parts, which come along when the user switches. */
  readonly family?: CircuitId;
  readonly ohms: (parts: Parts) => Resistances;
  readonly paths: Paths;
  /** C is fed from the output, so the output's level and resistance set the timing. */
  readonly fedFromOutput?: boolean;
  /** The circuit to offer where the output is too weak to feed C. */
  readonly outputCure?: Topology;

  /** The output is meant to be averaged. */
  readonly filtered?: boolean;
  /** A long trigger holds the output high. */
  readonly triggerHolds?: boolean;
  /** The circuits to offer when a trigger outlasts the pulse. */
  readonly heldTriggerCures?: readonly CircuitId[];
  /** The time constant with which TRIG recovers while the trigger is still low. */
  readonly triggerRecovery?: (circuit: Circuit) => number;
  /** The paths with a diode left out or turned round. */
  readonly diodeMistakes?: readonly Paths[];
  /** The circuit to offer for a duty under 50 %. */
  readonly lowDutyCure?: CircuitId;
  /** Where a monostable's trigger comes in, unless it has its own button. */
  readonly input?: Net;
  /** What it adds to the parts that every circuit has. */
  readonly wiredParts: (circuit: Circuit) => WiredPart[];
}

/** The control voltage, how long a monostable's trigger lasts, and the resistance on the output. */
export type OptionalInput = 'vctl' | 'trigger' | 'load';

export type LoadEnd = 'ground' | 'supply';
export type LedColour = 'red' | 'green' | 'white';

/** Everything about a circuit but its timing parts. */
export interface Setup extends Readonly<Partial<Record<OptionalInput, number>>> {
  readonly topology: Topology;
  readonly chip: Chip;
  readonly half: Half;
  readonly vcc: number;
  /** Where the load goes from the output, and the LED in series with it. */
  readonly loadTo?: LoadEnd;
  readonly led?: LedColour;
  /** The load is a relay, solenoid or motor, with a diode across it. */
  readonly coil?: boolean;
}

export interface Circuit extends Setup, Parts {
  readonly dielectric?: Dielectric;
  /** What a bench reading showed C to be. Real parts use it in place of `c`. */
  readonly measuredC?: number;
  /** Set where C does not have the usual tolerance of its kind. */
  readonly cTolPct?: number;
}
