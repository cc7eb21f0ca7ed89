import type { Circuit } from '../../types/circuit';
import type { Analysis, Timing } from '../../types/timer';
import type { Net, WiredPart } from '../../types/wiring';
import { wiringOf } from '../circuits/wiring';
import { DIODE, type DiodeModel, FLYBACK_DIODE } from '../parts/diode';
import { LEDS } from '../parts/load';
import { asBuilt, MIN_OHMS } from '../parts/timingParts';
import { formulaModel } from '../timer/formula';
import { thresholdVolts } from '../timer/levels';
import { parasiticsOf } from '../timer/parasitics';
import { timingOf } from '../timer/times';
import { oneLine } from '../values/designName';
import { MIN_DELAY_STEPS, spiceChip, spiceNumber as n } from './spiceChip';

const PERIODS = 5;
/** A step of 1/200 of the shorter phase; the cap keeps an extreme duty from running for hours. */
const STEPS_PER_PHASE = 200;
const MAX_STEPS = 100_000;
/** SPICE has no resistor of zero ohms. */
const WIRE_OHMS = 1e-3;

/** A trigger's edge must be this much faster than a coupling capacitor recovers, to get through it. */
const EDGES_PER_RECOVERY = 20;

const node = (net: Net): string => (net === 'gnd' ? '0' : net);

/** A pot is a resistor on each side of its wiper. One with the wiper tied to its end needs only the first. */
function potLines(part: WiredPart & { kind: 'pot' }, { wiper }: Circuit): string[] {
  const side = (name: string, from: Net, to: Net, share: number): string =>
    `R${part.ref}${name} ${node(from)} ${node(to)} ${n(Math.max(share * part.value, WIRE_OHMS))}`;
  const [first, last] = part.nets;
  return [
    `* ${part.ref}: ${n(part.value)} ohms, with its wiper at ${Number((100 * wiper).toPrecision(6))} %`,
    side('a', first, part.wiperNet, wiper),
    ...(last === part.wiperNet ? [] : [side('b', part.wiperNet, last, 1 - wiper)]),
  ];
}

/** The value to simulate, with the reason where that is not the marked one. */
function faradsOf(
  { role, value }: WiredPart & { kind: 'capacitor' },
  circuit: Circuit,
  edge: number,
): [number, string?] {
  if (role === 'timingCapacitor' && circuit.measuredC) return [circuit.measuredC, 'as measured'];
  const stretch =
    role === 'coupling' ? (EDGES_PER_RECOVERY * edge) / circuit.topology.triggerRecovery!(circuit) : 0;
  return stretch > 1.001
    ? [value * stretch, "stretched, since this run's time step cannot resolve less"]
    : [value];
}

const diodeModel = (name: string, { saturationAmps, ideality, seriesOhms }: DiodeModel): string =>
  `.model D${name} D(is=${n(saturationAmps)} n=${n(ideality, 4)} rs=${seriesOhms})`;

function partLines(part: WiredPart, circuit: Circuit, edge: number): string[] {
  const start = `${part.ref} ${part.nets.map(node).join(' ')}`;
  switch (part.kind) {
    case 'resistor':
      return [`${start} ${n(part.value)}`];
    case 'pot':
      return potLines(part, circuit);
    case 'diode':
      return [`${start} D${part.model}`];
    case 'led':
      return [`${start} DLED`, diodeModel('LED', LEDS[part.colour])];
    case 'button':
      return [
        `* ${part.ref} is pressed while Vtrig is low`,
        `${start} vcc press button`,
        `.model button sw(vt=${n(circuit.vcc / 2)} ron=1e-2 roff=1e12)`,
      ];
    case 'capacitor': {
      // An uncharged control-pin capacitor would hold the thresholds low for many periods.
      const volts: Partial<Record<Net, number>> = {
        vcc: circuit.vcc,
        in: circuit.vcc,
        ctl: thresholdVolts(circuit),
      };
      const [farads, reason] = faradsOf(part, circuit, edge);
      return [
        ...(reason ? [`* ${part.ref} is marked ${n(part.value)}, and is ${reason}`] : []),
        `${start} ${n(farads)} ic=${n(volts[part.nets[0]] ?? 0)}`,
      ];
    }
  }
}

interface Pacing {
  /** The length of the run, and the simulator's largest step. */
  readonly length: number;
  readonly step: number;
  /** A monostable's trigger: the wait before it, its length, and the length of each of its edges. */
  readonly idle: number;
  readonly width: number;
  readonly edge: number;
}

/** A monostable fires once and its run ends soon after the pulse, so that a slow trigger cannot coarsen the step. */
function pacingOf(circuit: Circuit, { high: { duration: high }, low }: Timing): Pacing {
  const { topology, trigger = high / 20 } = circuit;
  // Long enough for the chip to react and for C to settle.
  const idle = Math.max(high / 2, 8 * low.arcs[0]!.tau) + parasiticsOf(circuit).triggerDelay;
  const length = topology.oneShot ? high + 2 * idle : PERIODS * (high + low.duration);
  const step = Math.max(Math.min(high, low.duration) / STEPS_PER_PHASE, length / MAX_STEPS);
  const recovery = topology.triggerRecovery?.(circuit) ?? Infinity;
  const edge = Math.max(
    Math.min(high / 1000, trigger / 50, recovery / EDGES_PER_RECOVERY),
    MIN_DELAY_STEPS * step,
  );
  return { length, step, idle, width: Math.max(trigger, edge), edge };
}

function triggerLine(input: string, vcc: number, { idle, width, edge }: Pacing): string {
  const corners = [0, edge, edge + width, 2 * edge + width].map(
    (after, corner) => `${n(idle + after, 14)} ${n(corner % 3 === 0 ? vcc : 0)}`,
  );
  return `Vtrig ${input} 0 PWL(0 ${n(vcc)} ${corners.join(' ')})`;
}

/** A netlist that stands alone. It measures a monostable's pulse, or a cycle after the long first one. */
export function netlistOf(analysis: Analysis, name: string): string {
  const { circuit, real, warnings } = analysis;
  const { topology, chip, vcc, vctl } = circuit;
  const { pins, parts } = wiringOf(circuit);
  const timing =
    timingOf(analysis, 'real') ??
    formulaModel(circuit).timing({ ...asBuilt(circuit), r1: circuit.r1 || MIN_OHMS });
  const pacing = pacingOf(circuit, timing);
  const { length, step, idle, edge } = pacing;
  const level = `v(out) val=${n((timing.outputVolts.high + timing.outputVolts.low) / 2)}`;

  const diodes = [DIODE, FLYBACK_DIODE].filter((model) =>
    parts.some((part) => part.kind === 'diode' && part.model === model.name),
  );

  return [
    // Fixed words on both sides keep a name from being read as a command or a line continuation.
    `.title ${chip.name} ${topology.id}: ${oneLine(name)} (555 Calculator)`,
    ...(real.kind === 'stalled'
      ? ['* On real parts this circuit stalls, so the measurements below will fail']
      : []),
    ...(warnings.length > 0 ? [`* Warnings: ${warnings.map(({ code }) => code).join(', ')}`] : []),
    '',
    ...spiceChip(circuit, step),
    '',
    `Vcc vcc 0 ${n(vcc)}`,
    ...(vctl === undefined ? [] : [`Vctl ctl 0 ${n(vctl)}`]),
    ...(topology.oneShot ? [triggerLine(topology.input ?? 'press', vcc, pacing)] : []),
    `XU1 ${pins.map((pin) => node(pin.net)).join(' ')} ${chip.id}`,
    ...parts.flatMap((part) => partLines(part, circuit, edge)),
    ...(circuit.coil ? ["* RL is the coil's resistance; its inductance is left out"] : []),
    ...diodes.map((model) => diodeModel(model.name, model)),
    '',
    '.options method=gear',
    `.tran ${n(step)} ${n(length)} 0 ${n(step)} uic`,
    ...(topology.oneShot
      ? // A load can lift the output for a moment at power-on, so edges count from the trigger.
        [`.meas tran high trig ${level} td=${n(idle)} rise=1 targ ${level} td=${n(idle)} fall=1`]
      : [
          `.meas tran period trig ${level} rise=2 targ ${level} rise=3`,
          `.meas tran high trig ${level} rise=2 targ ${level} fall=3`,
        ]),
    '.end',
    '',
  ].join('\n');
}
