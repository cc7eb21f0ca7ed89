import type { Circuit, PartName, Parts, ResistorName, Topology } from '../../types/circuit';
import type { Ref } from '../../types/wiring';
import { successionOf } from './capacitors';

export const MIN_OHMS = 1;
export const MIN_USUAL_OHMS = 1e3;
export const MAX_OHMS = 10e6;
export const MIN_FARADS = 100e-12;
export const MAX_FARADS = 10e-3;

export const NO_PARTS: Parts = { r1: 0, r2: 0, c: 0, pot: 0, wiper: 0.5, potOn: 'r1' };

/** A resistor with the part of a series pot that is in use. */
export function withPot(parts: Parts, resistor: ResistorName): number {
  const fixed = resistor === 'r1' ? parts.r1 : parts.r2;
  return parts.potOn === resistor ? fixed + parts.wiper * parts.pot : fixed;
}

export const PART_NAMES: readonly PartName[] = ['r1', 'r2', 'pot', 'c'];

export const isPart = (name: string): name is PartName => PART_NAMES.some((part) => part === name);

export const fittedParts = (parts: Parts): PartName[] => PART_NAMES.filter((part) => parts[part] > 0);

/** The resistors that may be left out, since a pot stands in for them. */
export const optionalResistors = ({ ownPot }: Topology, potOn?: ResistorName): readonly ResistorName[] =>
  ownPot?.optional ?? (potOn ? [potOn] : []);

const REFS: Readonly<Record<PartName, Ref>> = { r1: 'R1', r2: 'R2', pot: 'P', c: 'C' };

export const refOf = (part: PartName, { resistors }: Topology): Ref =>
  part === 'r1' && resistors.length === 1 ? 'R' : REFS[part];

export const quantityOf = (part: PartName): 'capacitance' | 'resistance' =>
  part === 'c' ? 'capacitance' : 'resistance';

/** The parts as they are on the bench. */
export const asBuilt = (circuit: Circuit): Circuit =>
  circuit.measuredC ? { ...circuit, c: circuit.measuredC, measuredC: undefined } : circuit;

/** The circuit with its wiper at 0 and at 100 %; nothing without a pot. */
export const potEnds = (circuit: Circuit): Circuit[] =>
  circuit.pot > 0 ? [0, 1].map((wiper) => ({ ...circuit, wiper })) : [];

export function withParts(circuit: Circuit, changes: Partial<Parts>): Circuit {
  const changed = { ...circuit, ...changes };
  const { dielectric, sameKind, samePart } = successionOf(circuit, changed);
  return samePart
    ? changed
    : { ...changed, dielectric, measuredC: undefined, cTolPct: sameKind ? circuit.cTolPct : undefined };
}
