import { sort } from 'd3-array';
import type { Drawing, Label, Point, Size, Stroke } from '../../types/drawing';
import type { Scope, Timeline, Trace } from '../../types/scope';
import type { NumberStyle } from '../../types/values';
import type { Words } from '../locales/words';
import { thresholdVolts, triggerVolts } from '../timer/levels';
import { intervalsBetween, periodOf, type PlacedInterval, voltsAt } from '../timer/timeline';
import { clamp } from '../values/clamp';
import { formatRough } from '../values/format';
import { AXIS_TEXT, axisTicks, fitsAcross, horizontalTicks } from './axis';
import { envelopeBand } from './envelope';
import { type Lanes, lanesOf } from './lanes';
import { phaseMarks } from './phaseMarks';
import { circle, labelStyle, line, polyline, textWidth } from './shapes';
import { ANSWER_INKS, BAND_STYLE, traceStyle } from './traceKey';
import { curvePoints, squarePoints, type TimeWindow } from './traces';

export interface WaveformFrame extends Size {
  /** The stretch of time to show. Without it, three periods. */
  readonly from?: number;
  readonly to?: number;
  readonly cursors?: readonly { readonly name: string; readonly time: number }[];
}

const LEFT = 44;
const RIGHT = 12;
/** A trace with more cycles than this in view would be a solid block, and is left out. */
const MOST_CYCLES = 60;

const note = labelStyle(AXIS_TEXT, 'muted');
const title = labelStyle(AXIS_TEXT, 'muted', true);
const cursorName = labelStyle(AXIS_TEXT, 'text', true);

export const plotFraction = (x: number, width: number): number => (x - LEFT) / (width - LEFT - RIGHT);

/** The lead, and the other answer where it stands out. */
export function drawnTraces({ lead, other, standsOut }: Scope, span: number): Trace[] {
  return other && standsOut && span < MOST_CYCLES * periodOf(other) ? [lead, other] : [lead];
}

/** The levels at which the output switches, and their text. */
function levelsOf({ circuit }: Scope, { t, style }: Words): { volts: number[]; text: string } {
  const [upper, lower] = [thresholdVolts(circuit), triggerVolts(circuit)];
  const [to = '', from = ''] = [upper, lower].map((volts) => formatRough(volts, 'voltage', style));
  const driven = circuit.vctl !== undefined;
  return circuit.topology.oneShot
    ? { volts: [upper], text: `${driven ? 'Vctl' : '⅔ Vcc'} = ${to}` }
    : { volts: [upper, lower], text: t(driven ? 'graph.controlLevels' : 'graph.levels', { from, to }) };
}

/** Each level of the output in its trace's colour. Where two would collide, real parts has the place. */
function outputLabels(traces: readonly Trace[], { output }: Lanes, style: NumberStyle): Label[] {
  const labels: Label[] = [];
  for (const { answer, volts } of sort(traces, (trace) => trace.answer !== 'real')) {
    for (const level of [volts.high, volts.low]) {
      const label = labelStyle(AXIS_TEXT, ANSWER_INKS[answer])(
        formatRough(Math.round(100 * level) / 100, 'voltage', style),
        LEFT - 5,
        output.y(level) + 4,
        'end',
      );
      if (labels.every(({ y }) => Math.abs(y - label.y) > AXIS_TEXT)) labels.push(label);
    }
  }
  return labels;
}

function cursorMarks(
  scope: Scope,
  frame: WaveformFrame,
  { from, to, x }: TimeWindow,
  lanes: Lanes,
): [Stroke, Label[]] {
  const { trigger, output, capacitor } = lanes;
  const shown = (frame.cursors ?? []).filter(({ time }) => time >= from && time <= to);
  const marks = shown.map(({ time }) => {
    const at = voltsAt(scope.lead, time);
    const dots = circle([x(time), output.y(at.output)], 4) + circle([x(time), capacitor.y(at.capacitor)], 4);
    return line(x(time), (trigger ?? output).top, x(time), capacitor.bottom) + dots;
  });
  const names = shown.map(({ name, time }, index) =>
    cursorName(name, x(time) + 4, output.top + 22 + 14 * index),
  );
  return [{ id: 'cursor', d: marks.join(''), stroke: 'text', fill: 'text' }, names];
}

/** Output, capacitor and a monostable's trigger, as lanes on one time axis. */
export function drawWaveform(scope: Scope, frame: WaveformFrame, words: Words): Drawing {
  const { t, style } = words;
  const { width, height, from = 0, to = scope.duration } = frame;
  const right = width - RIGHT;
  const x = (time: number): number => LEFT + ((right - LEFT) * (time - from)) / (to - from);
  const window: TimeWindow = { from, to, x };
  // Stopping just short leaves out the edge that would begin a fourth period.
  const visible = (timeline: Timeline): PlacedInterval[] =>
    intervalsBetween(timeline, from, to - (to - from) * 1e-9);
  const traces = drawnTraces(scope, to - from);
  const lanes = lanesOf(scope, [...traces, ...(scope.envelope ?? [])], height);
  const { trigger, output, capacitor } = lanes;
  const digital = trigger ? [trigger, output] : [output];

  const times = horizontalTicks(from, to, right - LEFT, 'time', style);
  const voltCount = clamp((capacitor.bottom - capacitor.top) / 30, 1.5, 6);
  const voltTicks = axisTicks(capacitor.bottomVolts, capacitor.topVolts, voltCount, 'voltage', style);
  // A very low lane has room for one label.
  const volts = capacitor.bottom - capacitor.top < 16 * voltTicks.length ? voltTicks.slice(-1) : voltTicks;
  const across = (y: number): string => line(LEFT, y, right, y);
  const grid = [
    ...[...digital, capacitor].flatMap(({ top, bottom }) =>
      times.map(({ value }) => line(x(value), top, x(value), bottom)),
    ),
    ...digital.flatMap(({ top, bottom }) => [across(top), across(bottom)]),
    ...volts.map(({ value }) => across(capacitor.y(value))),
  ];

  /** A monostable's time starts at its trigger, so its lanes start with an edge. */
  const edgeFrom = (y: number): Point[] => (trigger && from === 0 ? [[LEFT, y]] : []);
  const strokesOf = (trace: Trace, index: number): Stroke[] => {
    const intervals = visible(trace);
    const [look, suffix] = [traceStyle(trace.answer, index === 0), index === 0 ? '' : `-${trace.answer}`];
    const square = [
      ...edgeFrom(output.y(trace.volts.low)),
      ...squarePoints(intervals, window, output.y(trace.volts.high), output.y(trace.volts.low)),
    ];
    return [
      { ...look, id: `trace-output${suffix}`, d: polyline(square) },
      { ...look, id: `trace-capacitor${suffix}`, d: polyline(curvePoints(intervals, window, capacitor.y)) },
    ];
  };
  const drawn = traces.flatMap(strokesOf);
  const levels = levelsOf(scope, words);
  const markRow = {
    y: output.top - 6,
    left: LEFT + textWidth(t('graph.output'), AXIS_TEXT) + 6,
    withLow: !trigger,
  };
  const marks = phaseMarks(visible(scope.lead), window, markRow, words);

  const strokes: Stroke[] = [
    { d: grid.join(''), stroke: 'line' },
    { d: levels.volts.map((level) => across(capacitor.y(level))).join(''), stroke: 'edge', dash: '2 3' },
    { d: marks.d, stroke: 'muted' },
    scope.envelope
      ? { ...BAND_STYLE, id: 'envelope-band', d: envelopeBand(scope.envelope, window, lanes) }
      : {
          d: `${drawn[0]!.d}V${output.bottom}H${LEFT}z`,
          fill: ANSWER_INKS[scope.lead.answer],
          opacity: 0.13,
        },
    ...drawn,
  ];
  // What changes least comes first, so that an edit leaves most labels where they were.
  const labels: Label[] = [
    title(t('graph.output'), LEFT, markRow.y - 5),
    title(t('graph.capacitor'), LEFT, capacitor.top - 4),
    note(levels.text, right, capacitor.top - 4, 'end'),
    ...outputLabels(traces, lanes, style),
    ...(trigger ? [title(t('graph.trigger'), LEFT, trigger.top - 4)] : []),
    ...volts.map(({ value, text }) =>
      note(text, LEFT - 5, Math.min(capacitor.y(value) + 4, capacitor.bottom + 2), 'end'),
    ),
    ...marks.labels,
    ...times
      .filter(({ value, text }) => fitsAcross(text, x(value), width))
      .map(({ value, text }) => note(text, x(value), height - 4, 'middle')),
  ];

  if (trigger && scope.trigger) {
    const intervals = visible(scope.trigger);
    const input = [...edgeFrom(trigger.top), ...squarePoints(intervals, window, trigger.top, trigger.bottom)];
    const pin = polyline(curvePoints(intervals, window, trigger.y));
    strokes.push({ id: 'trace-trigger', d: polyline(input), stroke: 'text', width: 1.25 });
    if (pin) strokes.push({ id: 'trace-trigger-pin', d: pin, stroke: 'muted', dash: '2 2' });
  }
  if (frame.cursors) {
    const [stroke, names] = cursorMarks(scope, frame, window, lanes);
    strokes.push(stroke);
    labels.push(...names);
  }
  return { width, height, strokes, labels };
}
