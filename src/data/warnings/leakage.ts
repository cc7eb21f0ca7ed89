import type { Circuit } from '../../types/circuit';
import type { Times, Warning } from '../../types/timer';
import { isPolarised, leakageLimit } from '../parts/capacitors';
import { extended } from '../parts/chipCurves';
import { DIODE } from '../parts/diode';
import { asBuilt, potEnds } from '../parts/timingParts';
import { atLeastContact } from '../timer/drive';
import { thresholdVolts, triggerVolts } from '../timer/levels';
import { outputLevel } from '../timer/output';
import { NO_PARASITICS, leakageAlone, parasiticsOf } from '../timer/parasitics';
import { realModel } from '../timer/realParts';
import { cycleTime } from '../timer/times';

const MAX_SHIFT = 0.03;
/** Assumed: a sound electrolytic or tantalum leaks as a resistor of this over C. */
const LEAK_SECONDS = 2000;
/** How many times longer or shorter C's leak may make a phase. */
const MAX_FACTOR = 1.5;
/** A leak that moves the time by less than this share goes unsaid. */
const SLIGHT_SHIFT = 0.02;
/** More than a diode drops at the currents of a long timer. */
const DIODE_VOLTS = 0.7;
/** A circuit left with less than this share of its voltage is stalled by the drop, whatever C leaks. */
const LEAST_SHARE = 0.05;

/** The current in the weaker phase as C reaches its level, with `drop` lost on the way. */
function leastAmps(circuit: Circuit, drop = 0): number {
  const { topology, vcc } = circuit;
  const { charge, discharge } = topology.ohms(circuit);
  const left = (volts: number): number => Math.max(volts - drop, LEAST_SHARE * volts);
  return Math.min(left(vcc - thresholdVolts(circuit)) / charge, left(triggerVolts(circuit)) / discharge);
}

/**
 * How far the leakage of the chip and the diode may move a phase. The threshold current counts as steady here, as a
 * margin: the datasheet allows eight times the typical figure.
 */
function leakageShift(circuit: Circuit): number {
  const [leaky, tight] = [{ ...leakageAlone(circuit), thresholdReach: Infinity }, NO_PARASITICS].map(
    (parasitics) => realModel(circuit, parasitics).times(circuit),
  );
  const shift = (phase: 'high' | 'low'): number => Math.abs(leaky![phase] / tight![phase] - 1) || 0;
  return Math.max(shift('high'), shift('low'));
}

function chipLeakage(circuit: Circuit): Warning | undefined {
  const { topology, chip, vcc } = circuit;
  const limit = chip.maxChargingOhms ? extended(chip.maxChargingOhms, vcc) : Infinity;
  if (topology.ohms(circuit).charge > limit) return { code: 'chip-leakage', reason: 'resistance', limit };

  // A leak moves a phase by less than its share of the least current, so most circuits need no closer look.
  const leaks = chip.thresholdLeakageA + chip.dischargeLeakageA + DIODE.saturationAmps;
  const shift = leaks < MAX_SHIFT * leastAmps(circuit) ? 0 : leakageShift(circuit);
  return shift > MAX_SHIFT ? { code: 'chip-leakage', reason: 'shift' } : undefined;
}

/** The leak of a sound C. Kinds that are not polarised count as tight. */
export const soundLeakSiemens = (circuit: Circuit): number =>
  isPolarised(circuit) ? asBuilt(circuit).c / LEAK_SECONDS : 0;

/** Real parts with a leak across C. */
export const leakyTimes = (circuit: Circuit, leakSiemens: number): Times =>
  realModel(circuit, { ...parasiticsOf(circuit), leakSiemens }).times(asBuilt(circuit));

function isTooLongForC(circuit: Circuit): boolean {
  const siemens = soundLeakSiemens(circuit);
  if (siemens === 0) return false;
  const { topology, vcc } = circuit;
  const upper = thresholdVolts(circuit);
  const drop = topology.fedFromOutput
    ? vcc - outputLevel(circuit, 'high', atLeastContact(topology.ohms(circuit).charge), upper)
    : DIODE_VOLTS;
  // A leak under a quarter of the least current cannot reach the factor, so most circuits need no closer look.
  if (siemens * upper < leastAmps(circuit, drop) / 4) return false;

  const brief = { ...circuit, trigger: 0 };
  const leaky = leakyTimes(brief, siemens);
  if (leaky.high === Infinity) return true;
  const tight = leakyTimes(brief, 0);
  return leaky.high > MAX_FACTOR * tight.high || tight.low > MAX_FACTOR * leaky.low;
}

/** Whether a sound C's leak moves the period or the pulse by enough to be said. */
export function leakMatters(circuit: Circuit): boolean {
  const siemens = soundLeakSiemens(circuit);
  const time = (leak: number): number => cycleTime(circuit.topology, leakyTimes(circuit, leak));
  return siemens > 0 && Math.abs(time(siemens) / time(0) - 1) > SLIGHT_SHIFT;
}

/** Whether a C at its datasheet's limit would stop a circuit that runs, anywhere on a pot's travel. */
export function limitCouldStall(circuit: Circuit): boolean {
  const siemens = leakageLimit(circuit) / thresholdVolts(circuit);
  return [circuit, ...potEnds(circuit)].some(
    (at) => leakyTimes(at, siemens).high === Infinity && leakyTimes(at, 0).high < Infinity,
  );
}

/** Larger resistors never clear these warnings. */
export function leakageWarnings(circuit: Circuit): Warning[] {
  const ofChip = chipLeakage(circuit);
  const warnings = ofChip ? [ofChip] : [];
  if (isTooLongForC(circuit)) warnings.push({ code: 'capacitor-leakage' });
  return warnings;
}
