import type { Scope, Span, Timeline, Trace, TraceRole } from '../../types/scope';
import type { Analysis, Timing } from '../../types/timer';
import type { Corners } from '../../types/tolerance';
import { realModel } from './realParts';

const PERIODS = 3;
/** As multiples of a monostable's longest pulse: the wait for the first trigger, and the time between triggers. */
const FIRST_TRIGGER = 0.2;
const TRIGGER_SPACING = 1.5;
/** As a multiple of its shortest pulse. */
const TRIGGER_WIDTH = 0.1;

interface ScopeOptions {
  readonly fromPowerOn?: boolean;
  readonly envelope?: Corners;
}

type Shown = readonly [TraceRole, Timing];

const steady = (isHigh: boolean, duration: number, volts = 0): Span => ({
  isHigh,
  duration,
  arcs: [{ duration, from: volts, target: volts, tau: 0 }],
});

function others({ circuit, real, departure }: Analysis, envelope?: Corners): Shown[] {
  const shown: Shown[] = real.kind === 'running' && departure ? [['real', real]] : [];
  for (const role of ['fastest', 'slowest'] as const) {
    const timing = envelope?.running && realModel(circuit).timing(envelope.running[role]);
    if (timing?.kind === 'running') shown.push([role, timing]);
  }
  return shown;
}

function oscillating([role, { high, low, firstHigh, outputVolts }]: Shown, fromPowerOn: boolean): Trace {
  const lowSpan = { ...low, isHigh: false };
  return {
    role,
    highVolts: outputVolts,
    lead: fromPowerOn ? [{ ...firstHigh, isHigh: true }, lowSpan] : [],
    cycle: [{ ...high, isHigh: true }, lowSpan],
  };
}

const triggered = ([role, { high, low, outputVolts }]: Shown, wait: number, spacing: number): Trace => ({
  role,
  highVolts: outputVolts,
  lead: [steady(false, wait, high.arcs[0]!.from)],
  cycle: [
    { ...high, isHigh: true },
    { ...low, isHigh: false, duration: spacing - high.duration },
  ],
});

/** Three periods of the formula, with real parts when they stand out, and the envelope if one is given. */
export function scopeOf(analysis: Analysis, { fromPowerOn = false, envelope }: ScopeOptions = {}): Scope {
  const { circuit, formula } = analysis;
  const first: Shown = ['formula', formula];
  const rest = others(analysis, envelope);

  if (circuit.mode !== 'mono') {
    const extra = fromPowerOn ? formula.firstHigh.duration - formula.high.duration : 0;
    return {
      circuit,
      duration: PERIODS * (formula.high.duration + formula.low.duration) + extra,
      traces: [oscillating(first, fromPowerOn), ...rest.map((shown) => oscillating(shown, fromPowerOn))],
    };
  }

  const pulses = [first, ...rest].map(([, timing]) => timing.high.duration);
  const wait = FIRST_TRIGGER * Math.max(...pulses);
  const spacing = TRIGGER_SPACING * Math.max(...pulses);
  const width = TRIGGER_WIDTH * Math.min(...pulses);
  const trigger: Timeline = {
    highVolts: circuit.vcc,
    lead: [steady(true, wait)],
    cycle: [steady(false, width), steady(true, spacing - width)],
  };
  return {
    circuit,
    duration: PERIODS * spacing,
    traces: [triggered(first, wait, spacing), ...rest.map((shown) => triggered(shown, wait, spacing))],
    trigger,
  };
}
