import { max } from 'd3-array';
import type { Drawing, Label, Stroke, TimeView } from '../../types/drawing';
import type { Scope, Timeline, Trace, TraceRole } from '../../types/scope';
import type { Words } from '../locales/words';
import { thresholdVolts } from '../timer/levels';
import { type PlacedSpan, spansBetween, voltsAt } from '../timer/timeline';
import { formatRounded } from '../values/format';
import { AXIS_TEXT, axisTicks, fitsAcross, horizontalTicks } from './axis';
import { phaseMarks } from './phaseMarks';
import { circle, clamp, labelStyle, line, polyline, rectangle, textWidth } from './shapes';
import { timeAt, WHOLE_VIEW } from './timeView';
import { curvePoints, squarePoints, type TimeWindow } from './traces';

export interface WaveformFrame {
  readonly width: number;
  readonly height: number;
  readonly view?: TimeView;
  /** A fraction of the plot's width. */
  readonly cursor?: number;
}

/** Each has its own dash as well as its own ink. */
export const TRACE_STYLES: Readonly<Record<TraceRole, Omit<Stroke, 'd'>>> = {
  formula: { stroke: 'accent', width: 2 },
  real: { stroke: 'caution', width: 1.5, dash: '5 3' },
  fastest: { stroke: 'text', width: 1.25, dash: '0.5 3' },
  slowest: { stroke: 'muted', width: 1.25, dash: '9 3 0.5 3' },
};

const LEFT = 44;
const RIGHT = 12;
const TIME_AXIS = 22;
const MARK_ROW = 26;
const TITLE_ROW = 16;

const note = labelStyle(AXIS_TEXT, 'muted');
const title = labelStyle(AXIS_TEXT, 'muted', true);

/** Clears the grid from behind a right-aligned label. */
const backing = ({ text, x, y, size }: Label): string =>
  rectangle(x + 1, y + 2, -textWidth(text, size), -size - 1);

export const plotFraction = (x: number, width: number): number => (x - LEFT) / (width - LEFT - RIGHT);

interface Lane {
  readonly top: number;
  readonly bottom: number;
  readonly topVolts: number;
  readonly y: (volts: number) => number;
}

const lane = (top: number, height: number, topVolts: number): Lane => ({
  top,
  bottom: top + height,
  topVolts,
  y: (volts) => top + height * (1 - Math.max(volts, 0) / topVolts),
});

function lanesOf(
  { circuit, traces, trigger }: Scope,
  height: number,
): { trigger?: Lane; output: Lane; capacitor: Lane } {
  const room = height - TIME_AXIS;
  const triggerLane = trigger && lane(TITLE_ROW, clamp(room * 0.07, 6, 40), circuit.vcc);
  const top = (triggerLane?.bottom ?? 0) + MARK_ROW;
  const output = lane(top, (room - top) * 0.24, circuit.vcc);
  // A low control voltage would leave the curve flat on a scale of 0 to Vcc.
  const peak = max(traces, ({ cycle }) => cycle[1]!.arcs[0]!.from)!;
  const topVolts = Math.max(1.5 * thresholdVolts(circuit), peak);
  const gap = clamp(room * 0.07, 13, 30);
  return {
    trigger: triggerLane,
    output,
    capacitor: lane(output.bottom + gap, room - output.bottom - gap, topVolts),
  };
}

function thresholdsOf(
  { circuit }: Scope,
  { y, bottom }: Lane,
  right: number,
  { style }: Words,
): { d: string; labels: Label[] } {
  const upper = thresholdVolts(circuit);
  const [upperName, lowerName] = circuit.vctl === undefined ? ['⅔ Vcc', '⅓ Vcc'] : ['Vctl', 'Vctl/2'];
  const named = (name: string, volts: number, baseline: number): Label =>
    note(`${name} = ${formatRounded(volts, 'voltage', style)}`, right - 2, baseline, 'end');
  const level = (volts: number): string => line(LEFT, y(volts), right, y(volts));
  if (circuit.mode === 'mono') return { d: level(upper), labels: [named(upperName, upper, y(upper) - 4)] };

  const lowerBaseline = Math.min(y(upper / 2) + AXIS_TEXT + 2, bottom - 2);
  return {
    d: level(upper) + level(upper / 2),
    labels: [
      named(upperName, upper, Math.min(y(upper) - 4, lowerBaseline - AXIS_TEXT - 1)),
      named(lowerName, upper / 2, lowerBaseline),
    ],
  };
}

/** Output, capacitor and a monostable's trigger, as lanes on one time axis. */
export function drawWaveform(
  scope: Scope,
  { width, height, view = WHOLE_VIEW, cursor }: WaveformFrame,
  words: Words,
): Drawing {
  const { t, style } = words;
  const right = width - RIGHT;
  const [from, to] = [timeAt(scope.duration, view, 0), timeAt(scope.duration, view, 1)];
  const x = (time: number): number => LEFT + ((right - LEFT) * (time - from)) / (to - from);
  const window: TimeWindow = { from, to, x };
  // Stopping just short leaves out the edge that would begin a fourth period.
  const visible = (timeline: Timeline): PlacedSpan[] => spansBetween(timeline, from, to - (to - from) * 1e-9);
  const { trigger, output, capacitor } = lanesOf(scope, height);
  const digital = trigger ? [trigger, output] : [output];

  const times = horizontalTicks(from, to, right - LEFT, 'time', style);
  const volts = axisTicks(
    0,
    capacitor.topVolts,
    clamp((capacitor.bottom - capacitor.top) / 36, 1.5, 6),
    'voltage',
    style,
  );
  const across = (y: number): string => line(LEFT, y, right, y);
  const grid = [
    ...[...digital, capacitor].flatMap(({ top, bottom }) =>
      times.map(({ value }) => line(x(value), top, x(value), bottom)),
    ),
    ...digital.flatMap(({ top, bottom }) => [across(top), across(bottom)]),
    ...volts.map(({ value }) => across(capacitor.y(value))),
  ].join('');

  const strokesOf = (trace: Trace): Stroke[] => {
    const spans = visible(trace);
    const suffix = trace.role === 'formula' ? '' : `-${trace.role}`;
    const square = squarePoints(spans, window, output.y(trace.highVolts), output.bottom);
    return [
      { ...TRACE_STYLES[trace.role], id: `trace-output${suffix}`, d: polyline(square) },
      {
        ...TRACE_STYLES[trace.role],
        id: `trace-capacitor${suffix}`,
        d: polyline(curvePoints(spans, window, capacitor.y)),
      },
    ];
  };
  const [formula] = scope.traces;
  const traces = scope.traces.flatMap(strokesOf);
  const underOutput = `${traces[0]!.d}V${output.bottom}H${LEFT}z`;
  const thresholds = thresholdsOf(scope, capacitor, right, words);
  const markRow = {
    y: output.top - 7,
    left: LEFT + textWidth(t('graph.output'), AXIS_TEXT) + 6,
    withLow: !trigger,
  };
  const marks = phaseMarks(visible(formula), window, markRow, words);

  const strokes: Stroke[] = [
    { d: grid, stroke: 'line' },
    { d: thresholds.labels.map(backing).join(''), fill: 'glass' },
    { d: thresholds.d, stroke: 'edge', dash: '2 3' },
    { d: marks.d, stroke: 'muted' },
    { d: underOutput, fill: 'accent', opacity: 0.13 },
    ...traces,
  ];
  const labels: Label[] = [
    title(t('graph.output'), LEFT, markRow.y - 6),
    title(t('graph.capacitor'), LEFT, capacitor.top + (capacitor.bottom - capacitor.top > 150 ? -6 : 6)),
    note(formatRounded(scope.circuit.vcc, 'voltage', style), LEFT - 5, output.top + 4, 'end'),
    ...thresholds.labels,
    ...marks.labels,
    ...volts.map(({ value, text }) => note(text, LEFT - 5, capacitor.y(value) + 4, 'end')),
    ...times
      .filter(({ value, text }) => fitsAcross(text, x(value), width))
      .map(({ value, text }) => note(text, x(value), height - 6, 'middle')),
  ];

  if (trigger && scope.trigger) {
    const d = polyline(squarePoints(visible(scope.trigger), window, trigger.top, trigger.bottom));
    strokes.push({ d, id: 'trace-trigger', stroke: 'text', width: 1.25 });
    labels.push(title(t('graph.trigger'), LEFT, trigger.top - 5));
  }
  if (cursor !== undefined) {
    const time = timeAt(scope.duration, view, cursor);
    const at = voltsAt(formula, time);
    const dots = circle([x(time), output.y(at.output)], 4) + circle([x(time), capacitor.y(at.capacitor)], 4);
    strokes.push({
      d: line(x(time), digital[0]!.top, x(time), capacitor.bottom) + dots,
      id: 'cursor',
      stroke: 'text',
      fill: 'text',
    });
  }
  return { width, height, strokes, labels };
}
