import { greatest } from 'd3-array';
import type { Circuit, Setup } from '../../types/circuit';
import type { Stall, Times, TimingModel, Warning } from '../../types/timer';
import { asBuilt, fittedParts, MIN_USUAL_OHMS, potEnds } from '../parts/timingParts';
import { formulaTimes } from '../timer/formula';
import { controlTooLow, thresholdVolts, triggerVolts } from '../timer/levels';
import { outputLevel } from '../timer/output';
import { realModel } from '../timer/realParts';
import { cycleTime } from '../timer/times';
import { pinStress, USUAL_WATTS, wattsIn } from './dissipation';
import { leakageWarnings } from './leakage';
import { loadWarning } from './loadWarning';

/** The gravest comes first. */
const ORDER: readonly Warning['code'][] = [
  'stalls',
  'control-range',
  'power',
  'load',
  'trigger-held',
  'too-fast',
  'headroom',
  'capacitor-leakage',
  'chip-leakage',
  'low-resistance',
];

const MIN_HEADROOM_VOLTS = 1;
const STIFF_PULL_UP_OHMS = 2.2e3;

function heatWarning(circuit: Circuit, stall?: Stall): Warning | false {
  const { topology, vcc } = circuit;
  const { charge, discharge, pullUp = Infinity } = topology.ohms(circuit);
  // No resistor takes more than the whole supply across its path, so most circuits need no closer look.
  if ((vcc * vcc) / Math.min(charge, discharge || Infinity, pullUp) <= USUAL_WATTS) return false;
  const staysLow = topology.oneShot || stall?.reason === 'cannotDischarge';
  const resistors = fittedParts(circuit).filter((part) => part !== 'c');
  const heats = resistors.map((part) => ({ part, actual: wattsIn(circuit, part, staysLow) }));
  const hottest = greatest(heats, ({ actual }) => actual)!;
  return hottest.actual > USUAL_WATTS && { code: 'power', ...hottest, limit: USUAL_WATTS };
}

function pinWarning(circuit: Circuit): Warning | false {
  const { actual, limit } = pinStress(circuit);
  return actual > limit && { code: 'power', actual, limit };
}

/** Takes the formula's times. Smaller resistors never clear this warning. */
export function speedWarning({ topology, chip }: Setup, { high, low }: Times): Warning | false {
  const { minPulseS = 0, maxFreqHz } = chip;
  return topology.oneShot
    ? high < minPulseS && { code: 'too-fast', reason: 'pulse', limit: minPulseS }
    : 1 / (high + low) > maxFreqHz && { code: 'too-fast', reason: 'frequency', limit: maxFreqHz };
}

function controlWarning(setup: Setup): Warning | false {
  const { chip, vcc, vctl = 0 } = setup;
  if (controlTooLow(setup)) return { code: 'control-range', reason: 'low', limit: chip.minControlV! };
  const limit = Number(((chip.maxControlShare ?? 1) * vcc).toPrecision(12));
  return vctl > limit && { code: 'control-range', reason: 'high', limit };
}

/** At a low supply there is little room to begin with, which alone does no harm. */
const isCramped = (room: number, drop: number): boolean =>
  room - drop < MIN_HEADROOM_VOLTS && drop > room / 4;

function headroomWarning(setup: Setup): Warning | false {
  const { topology, chip, vcc } = setup;
  if (!topology.fedFromOutput) return false;
  const code = 'headroom';
  const lift = outputLevel(setup, 'low');
  if (isCramped(triggerVolts(setup), lift)) return { code, reason: 'low', drop: lift };

  const loadedDrop = vcc - outputLevel(setup, 'high');
  // A resistance to the supply is a pull-up, and lifts the level.
  const drop =
    setup.loadTo === 'supply' && !setup.led && setup.load! <= STIFF_PULL_UP_OHMS
      ? loadedDrop
      : Math.max(chip.outputDropV, loadedDrop);
  const reason = setup.load !== undefined && drop > chip.outputDropV ? 'high' : 'chip';
  return isCramped(vcc - thresholdVolts(setup), drop) && { code, reason, drop };
}

function triggerWarning(circuit: Circuit): Warning | false {
  const { topology, trigger } = circuit;
  if (!topology.triggerHolds || trigger === undefined) return false;
  return (
    trigger > realModel({ ...circuit, trigger: 0 }).times(asBuilt(circuit)).high && { code: 'trigger-held' }
  );
}

function stallOf(circuit: Circuit, model?: TimingModel): Stall | undefined {
  const parts = asBuilt(circuit);
  if (!model || cycleTime(circuit.topology, model.times(parts)) < Infinity) return undefined;
  return model.timing(parts) as Stall;
}

function warningsAt(
  circuit: Circuit,
  model: TimingModel | undefined,
  atPotEnd: boolean,
): (Warning | false)[] {
  const stall = stallOf(circuit, model);
  return [
    stall !== undefined && { code: 'stalls', reason: stall.reason, atPotEnd },
    heatWarning(circuit, stall),
    pinWarning(circuit),
    speedWarning(circuit, formulaTimes(circuit)),
    triggerWarning(circuit),
    ...leakageWarnings(circuit),
  ];
}

/** Its code, except that a hot resistor and an overloaded pin are two kinds. */
export const kindOfWarning = (warning: Warning): string =>
  warning.code === 'power' && !warning.part ? 'pin' : warning.code;

/** One warning of each kind that holds anywhere on a pot's travel. Without `real`, stalls are not looked for. */
export function warningsOf(circuit: Circuit, real?: TimingModel): Warning[] {
  const { resistors, ownPot } = circuit.topology;
  const small = resistors.find((part) => circuit[part] < MIN_USUAL_OHMS && !ownPot?.optional.includes(part));
  const found = [
    ...[circuit, ...potEnds(circuit)].flatMap((at, index) => warningsAt(at, real, index > 0)),
    controlWarning(circuit),
    headroomWarning(circuit),
    loadWarning(circuit),
    small !== undefined && ({ code: 'low-resistance', part: small } as const),
  ].filter((warning) => warning !== false);
  if (found.length < 2) return found;
  const kinds = found.map(kindOfWarning);
  return found
    .filter((_, index) => kinds.indexOf(kinds[index]!) === index)
    .sort((a, b) => ORDER.indexOf(a.code) - ORDER.indexOf(b.code));
}

/** No timing part can clear these. */
export const STANDING_WARNINGS: readonly Warning['code'][] = ['control-range', 'headroom', 'load'];
