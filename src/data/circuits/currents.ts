import { least, sum } from 'd3-array';
import type { Circuit } from '../../types/circuit';
import type { ChipPin, Net, PartRole, WiredPart } from '../../types/wiring';
import { DIODE, junctionVolts } from '../parts/diode';
import { drivenWhile } from '../parts/load';
import { atLeastContact } from '../timer/drive';
import { thresholdVolts } from '../timer/levels';
import { glows } from '../timer/output';
import { wiringOf } from './wiring';

/** One part that a current passes through. Either net may be a pot's wiper. */
export interface Hop {
  readonly part: WiredPart;
  readonly from: Net;
  readonly to: Net;
}

/** Where the currents go in one phase. */
export interface Currents {
  /** From the supply or the output to C, or from C to the `pin` that empties it. */
  readonly timing: readonly Hop[];
  /** The chip's pin that C's current passes, if any does. */
  readonly pin?: ChipPin;
  /** Empty while the load does not conduct. */
  readonly load: readonly Hop[];
}

function hopsOf(part: WiredPart): Hop[] {
  const [first, last] = part.nets;
  const bothWays = (from: Net, to: Net): Hop[] => [
    { part, from, to },
    { part, from: to, to: from },
  ];
  if (part.kind === 'pot') return part.nets.flatMap((end) => bothWays(end, part.wiperNet));
  return part.kind === 'resistor' ? bothWays(first, last) : [{ part, from: first, to: last }];
}

const waysBetween = (hops: readonly Hop[], from: Net, to: Net): Hop[][] =>
  from === to
    ? [[]]
    : hops
        .filter((hop) => hop.from === from && hop.to !== from)
        .flatMap((hop) =>
          waysBetween(
            hops.filter((other) => other.to !== from),
            hop.to,
            to,
          ).map((rest) => [hop, ...rest]),
        );

function dropIn(part: WiredPart, amps: number, wiper: number): number {
  if (part.kind === 'pot') return amps * part.value * wiper;
  if (part.kind === 'resistor') return amps * part.value;
  return part.kind === 'diode' ? junctionVolts(DIODE, amps) : 0;
}

/** Of two ways side by side, it takes the one that carries more: a diode does not conduct across a small enough R2. */
export function currentsOf(circuit: Circuit, isHigh: boolean): Currents {
  const { parts, pins } = wiringOf(circuit);
  const { topology, vcc } = circuit;
  const through = (...roles: PartRole[]): Hop[] =>
    parts.filter(({ role }) => roles.includes(role)).flatMap(hopsOf);
  const pin = pins.find(({ name }) => name === (topology.fedFromOutput ? 'OUT' : !isHigh && 'DISCH'));
  const far = pin?.net ?? 'vcc';
  const halfAmps = (vcc - 0.75 * thresholdVolts(circuit)) / atLeastContact(topology.ohms(circuit).charge) / 2;
  const ways = waysBetween(
    through('timingResistor', 'pot', 'steering'),
    isHigh ? far : 'cap',
    isHigh ? 'cap' : far,
  );
  const conducts = isHigh === (drivenWhile(circuit) === 'high') && glows(circuit);
  const [load = []] = conducts
    ? waysBetween(through('load', 'ledResistor', 'led'), isHigh ? 'out' : 'vcc', isHigh ? 'gnd' : 'out')
    : [];
  return {
    timing: least(ways, (hops) => sum(hops, ({ part }) => dropIn(part, halfAmps, circuit.wiper)))!,
    pin,
    load,
  };
}
