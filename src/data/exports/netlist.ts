import type { Analysis, Circuit, Timing } from '../../types/timer';
import type { Net, WiredPart } from '../../types/wiring';
import { DIODE_1N4148 } from '../timer/diode';
import { flawsOf } from '../timer/flaws';
import { thresholdVolts } from '../timer/levels';
import { wiringOf } from '../timer/wiring';
import { oneLine } from '../values/name';
import { spiceChip, spiceNumber as n } from './spiceChip';

const PERIODS = 5;
/** A step of 1/200 of the shorter phase; the cap keeps an extreme duty from running for hours. */
const STEPS_PER_PHASE = 200;
const MAX_STEPS = 100_000;

const node = (net: Net): string => (net === 'gnd' ? '0' : net);

function partLine(part: WiredPart, circuit: Circuit): string {
  const start = `${part.ref} ${part.nets.map(node).join(' ')}`;
  switch (part.kind) {
    case 'resistor':
      return `${start} ${n(part.value)}`;
    case 'diode':
      return `${start} D${part.model}`;
    case 'capacitor': {
      // An uncharged control-pin capacitor would hold the thresholds low for many periods.
      const volts: Partial<Record<Net, number>> = { vcc: circuit.vcc, ctl: thresholdVolts(circuit) };
      return `${start} ${n(part.value)} ic=${n(volts[part.nets[0]] ?? 0)}`;
    }
  }
}

/** The rest between pulses: long enough for the chip to react and for C to empty again, to within e⁻⁸. */
const idleTime = (circuit: Circuit, { high, low }: Timing): number =>
  Math.max(high.duration / 2, 8 * low.arcs[0]!.tau) + flawsOf(circuit).triggerDelay;

function triggerSource(vcc: number, high: number, idle: number): string {
  const edge = n(high / 1000);
  return `Vtrig trig 0 PULSE(${n(vcc)} 0 ${n(idle)} ${edge} ${edge} ${n(high / 20)} ${n(high + idle)})`;
}

/** A netlist that stands alone. It measures the third cycle, well after the long first one. */
export function netlistOf({ circuit, formula, real }: Analysis, name: string): string {
  const { mode, chip, vcc, vctl } = circuit;
  const { pins, parts } = wiringOf(circuit);
  const timing = real.kind === 'running' ? real : formula;
  const high = timing.high.duration;
  const low = mode === 'mono' ? idleTime(circuit, timing) : timing.low.duration;
  const stop = PERIODS * (high + low);
  const step = Math.max(Math.min(high, low) / STEPS_PER_PHASE, stop / MAX_STEPS);
  const edge = `v(out) val=${n(timing.outputVolts / 2)}`;
  const { name: diode, saturationAmps, ideality, seriesOhms } = DIODE_1N4148;

  return [
    // The fixed ending keeps a name's last characters from being read as a line continuation.
    `.title ${oneLine(name)} - ${chip.name} ${mode}`,
    '',
    ...spiceChip(circuit, step),
    '',
    `Vcc vcc 0 ${n(vcc)}`,
    ...(vctl === undefined ? [] : [`Vctl ctl 0 ${n(vctl)}`]),
    ...(mode === 'mono' ? [triggerSource(vcc, high, low)] : []),
    `XU1 ${pins.map((pin) => node(pin.net)).join(' ')} ${chip.id}`,
    ...parts.map((part) => partLine(part, circuit)),
    ...(mode === 'pwm' ? [`.model D${diode} D(is=${n(saturationAmps)} n=${ideality} rs=${seriesOhms})`] : []),
    '',
    '.options method=gear',
    `.tran ${n(step)} ${n(stop)} 0 ${n(step)} uic`,
    `.meas tran period trig ${edge} rise=2 targ ${edge} rise=3`,
    `.meas tran high trig ${edge} rise=${mode === 'mono' ? 3 : 2} targ ${edge} fall=3`,
    '.end',
    '',
  ].join('\n');
}
