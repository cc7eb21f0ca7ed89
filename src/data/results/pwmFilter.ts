import { max, range } from 'd3-array';
import type { Circuit, Setup } from '../../types/circuit';
import type { PwmFilter, Times } from '../../types/timer';
import { asBuilt } from '../parts/timingParts';
import { outputLevel } from '../timer/output';
import { realModel } from '../timer/realParts';
import { dutyPct } from '../timer/times';
import { standardValues } from '../values/series';

const RIPPLE = 0.01;
/** A slower signal is used as pulses, by a flasher or a servo at 50 Hz, and a filter would ruin it. */
const LEAST_HERTZ = 100;
/** At 10 kΩ or more, even a CMOS output's own resistance hardly moves the average. */
const PREFERRED_OHMS = 10e3;
const CAPACITORS = standardValues('E6', 100e-12, 100e-6);
const RESISTORS = standardValues('E12', PREFERRED_OHMS, 10e6);

/** The filter's resistor loads the output, which lowers a bipolar chip's high level. */
function filteredVolts(setup: Setup, times: Times, ohms: number): number {
  const share = dutyPct(times) / 100;
  const driven = (volts: number): number =>
    share * outputLevel(setup, 'high', ohms, volts) + (1 - share) * outputLevel(setup, 'low', ohms, volts);
  // The output is at least as stiff as the filter, so each round at least halves the error.
  return range(16).reduce(driven, 0);
}

const WIPER_STEPS = 10;

/** The times along a pot's travel, where the circuit runs. */
function timesAlongPot(circuit: Circuit): Times[] {
  if (circuit.pot === 0) return [];
  const [{ times }, built] = [realModel(circuit), asBuilt(circuit)];
  return range(WIPER_STEPS + 1)
    .map((step) => times({ ...built, wiper: step / WIPER_STEPS }))
    .filter(({ high, low }) => high + low < Infinity);
}

/** The standard RC low-pass that holds ripple to 1 % of the swing, wherever a pot is turned; none if the signal is too slow for one. */
export function pwmFilter(circuit: Circuit, times: Times): PwmFilter | undefined {
  if (times.high + times.low > 1 / LEAST_HERTZ) return undefined;
  // Peak-to-peak ripple is at most D·(1 − D)·T / RC of the swing.
  const tau =
    max([times, ...timesAlongPot(circuit)], ({ high, low }) => (high * low) / (high + low))! / RIPPLE;
  const farads = CAPACITORS.findLast((value) => value * PREFERRED_OHMS <= tau) ?? CAPACITORS[0]!;
  const ohms = RESISTORS.find((value) => value * farads >= tau) ?? RESISTORS.at(-1)!;
  return {
    ohms,
    farads,
    settling: ohms * farads * Math.log(1 / RIPPLE),
    volts: filteredVolts(circuit, times, ohms),
  };
}
