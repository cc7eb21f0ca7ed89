import { sum } from 'd3-array';
import type { Circuit } from '../../types/circuit';
import type { Interval, Scope, Timeline } from '../../types/scope';
import type { Analysis, Answer, Stall, Times, Timing } from '../../types/timer';
import { asBuilt } from '../parts/timingParts';
import { standsOut } from '../timer/departure';
import { atLeastContact } from '../timer/drive';
import { leadOf, otherAnswer, timingOf } from '../timer/times';

const PERIODS = 3;
/** The time between triggers, as a multiple of the longest pulse or trigger. */
const TRIGGER_SPACING = 1.5;
/** A trigger of no given length, as a multiple of the shortest pulse. */
const TRIGGER_WIDTH = 0.1;

interface ScopeOptions {
  readonly lead?: Answer;
  readonly fromPowerOn?: boolean;
  readonly envelope?: readonly [fastest: Timing, slowest: Timing];
}

function oscillating({ high, low, firstHigh, outputVolts }: Timing, fromPowerOn: boolean): Timeline {
  const lowInterval = { ...low, isHigh: false };
  return {
    volts: outputVolts,
    opening: fromPowerOn ? [{ ...firstHigh, isHigh: true }, lowInterval] : [],
    cycle: [{ ...high, isHigh: true }, lowInterval],
  };
}

const triggered = ({ high, low, outputVolts }: Timing, spacing: number): Timeline => ({
  volts: outputVolts,
  opening: [],
  cycle: [
    { ...high, isHigh: true },
    { ...low, isHigh: false, duration: spacing - high.duration },
  ],
});

/** Triggers that start at time zero, far enough apart for every pulse shown. */
function triggerOf(circuit: Circuit, pulses: number[]): { timeline: Timeline; spacing: number } {
  const { topology, vcc, trigger } = circuit;
  const tau = topology.triggerRecovery?.(circuit);
  const width = trigger ?? TRIGGER_WIDTH * Math.min(...pulses);
  const spacing = TRIGGER_SPACING * Math.max(width, ...pulses);
  const level = (isHigh: boolean, duration: number): Interval => ({
    isHigh,
    duration,
    arcs: tau ? [{ duration, from: isHigh ? vcc : 0, target: vcc, tau }] : [],
  });
  return {
    spacing,
    timeline: {
      volts: { high: vcc, low: 0 },
      opening: [],
      cycle: [level(false, width), level(true, spacing - width)],
    },
  };
}

/** C has settled after this many time constants. */
const TAUS_TO_STALL = 5;
/** Stands in for a phase that never ends, as a multiple of the time shown. */
const ENDLESS = 1000;

function stalledScope(analysis: Analysis, { reason, phases, outputVolts }: Stall): Scope {
  const { circuit } = analysis;
  const { charge, discharge } = circuit.topology.ohms(circuit);
  const endsHigh = reason === 'cannotCharge';
  const opening = phases.slice(0, -1).map((phase) => ({ ...phase, isHigh: true }));
  const period =
    sum(opening, ({ duration }) => duration) +
    TAUS_TO_STALL * atLeastContact(endsHigh ? charge : discharge || charge) * asBuilt(circuit).c;
  const formula = timingOf(analysis, 'formula');
  return {
    circuit,
    period,
    duration: period,
    stalls: true,
    standsOut: false,
    lead: {
      answer: 'real',
      volts: outputVolts,
      opening,
      cycle: [{ ...phases.at(-1)!, isHigh: endsHigh, duration: ENDLESS * period }],
    },
    other: formula && {
      ...(circuit.topology.oneShot ? triggered(formula, ENDLESS * period) : oscillating(formula, true)),
      answer: 'formula',
    },
    trigger: circuit.topology.oneShot
      ? triggerOf(circuit, [period / TAUS_TO_STALL, ENDLESS * period]).timeline
      : undefined,
  };
}

/** Both answers and the envelope on one time axis; nothing if neither answer has a cycle. */
export function scopeOf(analysis: Analysis, options: ScopeOptions = {}): Scope | undefined {
  const { circuit, departure, real } = analysis;
  if (real.kind === 'stalled') return stalledScope(analysis, real);
  const { fromPowerOn = false, envelope } = options;
  // The envelope spreads around the real parts, so they lead while it is shown.
  const answer = leadOf(analysis, envelope ? 'real' : (options.lead ?? 'formula'));
  const [lead, other] = [timingOf(analysis, answer), timingOf(analysis, otherAnswer(answer))];
  if (!lead) return undefined;

  const pulses = [lead, other, ...(envelope ?? [])].flatMap((timing) => timing?.high.duration ?? []);
  const trigger = circuit.topology.oneShot ? triggerOf(circuit, pulses) : undefined;
  const timelineOf = (timing: Timing): Timeline =>
    trigger ? triggered(timing, trigger.spacing) : oscillating(timing, fromPowerOn);
  const period = trigger?.spacing ?? lead.high.duration + lead.low.duration;
  const longerStart = fromPowerOn && !trigger ? lead.firstHigh.duration - lead.high.duration : 0;

  return {
    circuit,
    period,
    duration: PERIODS * period + longerStart,
    lead: { ...timelineOf(lead), answer },
    other: other && { ...timelineOf(other), answer: otherAnswer(answer) },
    standsOut: departure !== undefined && standsOut(departure),
    envelope: envelope && [timelineOf(envelope[0]), timelineOf(envelope[1])],
    trigger: trigger?.timeline,
  };
}

/** Where real parts stall, these are the formula's. */
export function leadTimes({ lead, other, stalls }: Scope): Times {
  const [high, low] = (stalls ? other : lead)?.cycle ?? [];
  return { high: high?.duration ?? Infinity, low: low?.duration ?? Infinity };
}
