import type { Drawing, Label, Point, Stroke } from '../../types/drawing';
import type { Scope, Timeline, Trace } from '../../types/scope';
import { stallText } from '../locales/warningText';
import type { Words } from '../locales/words';
import { capacitorVolts, intervalsBetween, periodOf, type PlacedInterval } from '../timer/timeline';
import { AXIS_TEXT, fitsAcross, horizontalTicks } from './axis';
import { cursorMarks } from './cursorMarks';
import { envelopeStrokes, UNITS } from './envelope';
import { type Lane, type LaneOptions, type Lanes, lanesOf } from './lanes';
import { phaseMarks } from './phaseMarks';
import { labelStyle, line, polyline, textWidth } from './shapes';
import { ANSWER_INKS, traceStyle } from './traceKey';
import { curvePoints, squarePoints, type TimeWindow } from './tracePoints';
import { switchingLevels, voltLabels } from './voltAxis';

export interface WaveformFrame extends LaneOptions {
  /** The stretch of time to show. Without it, three periods. */
  readonly from?: number;
  readonly to?: number;
}

const LEFT = 44;
const RIGHT = 12;
/** A trace with more cycles than this in view would be a solid block, and is left out. */
const MOST_CYCLES = 60;

const note = labelStyle(AXIS_TEXT, 'muted');
const title = labelStyle(AXIS_TEXT, 'muted', true);

export const plotFraction = (x: number, width: number): number => (x - LEFT) / (width - LEFT - RIGHT);

/** The lead, and the other answer where it stands out. */
export function drawnTraces({ lead, other, standsOut, envelope }: Scope, span: number): Trace[] {
  return other && standsOut && !envelope && span < MOST_CYCLES * periodOf(other) ? [lead, other] : [lead];
}

/** Where times and voltages fall on the drawing. */
export function plotOf(
  scope: Scope,
  frame: WaveformFrame,
): { window: TimeWindow; lanes: Lanes; traces: Trace[] } {
  const { width, from = 0, to = scope.duration } = frame;
  const traces = drawnTraces(scope, to - from);
  return {
    window: { from, to, x: (time) => LEFT + ((width - RIGHT - LEFT) * (time - from)) / (to - from) },
    lanes: lanesOf(scope, traces, frame),
    traces,
  };
}

/** The first charge and discharge in view, carried on as if the output had not switched. */
const headings = (intervals: readonly PlacedInterval[], window: TimeWindow, { y }: Lane): string =>
  intervals
    .slice(0, 2)
    .map(({ start, interval }) => {
      const arc = {
        ...interval.arcs.at(-1)!,
        from: capacitorVolts(interval, interval.duration),
        duration: Infinity,
      };
      return polyline(
        curvePoints(
          [{ start: start + interval.duration, interval: { ...interval, duration: Infinity, arcs: [arc] } }],
          window,
          y,
        ),
      );
    })
    .join('');

/** Output, capacitor and a monostable's trigger, as lanes on one time axis. */
export function drawWaveform(scope: Scope, frame: WaveformFrame, words: Words): Drawing {
  const { t, style } = words;
  const { width, height } = frame;
  const right = width - RIGHT;
  const { window, lanes, traces } = plotOf(scope, frame);
  const { from, to, x } = window;
  // Stopping just short leaves out the edge that would begin a fourth period.
  const visible = (timeline: Timeline): PlacedInterval[] =>
    intervalsBetween(timeline, from, to - (to - from) * 1e-9);

  const { titled, trigger, output, capacitor } = lanes;
  const digital = trigger ? [trigger, output] : [output];

  const times = horizontalTicks(from, to, right - LEFT, 'time', style);

  const across = (y: number): string => line(LEFT, y, right, y);
  const grid = [
    ...[...digital, capacitor].flatMap(({ top, bottom }) =>
      times.map(({ value }) => line(x(value), top, x(value), bottom)),
    ),
    ...digital.flatMap(({ top, bottom }) => [across(top), across(bottom)]),
    across(capacitor.bottom),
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

  const markRow = {
    y: output.top - 6,
    left: LEFT + textWidth(t('graph.output'), AXIS_TEXT) + 6,
    withLow: !trigger,
  };
  const marks = phaseMarks(titled && !scope.stalls ? visible(scope.lead) : [], window, markRow, words);

  const strokes: Stroke[] = [
    { d: grid.join(''), stroke: 'line' },
    {
      d: switchingLevels(scope)
        .map(({ volts }) => across(capacitor.y(volts)))
        .join(''),
      stroke: 'edge',
      dash: '2 3',
    },
    { d: marks.d, stroke: 'muted' },
    { d: `${drawn[0]!.d}V${output.bottom}H${LEFT}z`, fill: ANSWER_INKS[scope.lead.answer], opacity: 0.13 },
    ...(scope.envelope ? envelopeStrokes(scope.envelope, window, lanes) : []),
    ...(frame.fullScale
      ? [
          {
            id: 'heading',
            d: headings(visible(scope.lead), window, capacitor),
            stroke: ANSWER_INKS[scope.lead.answer],
            dash: '3 4',
            opacity: 0.55,
          },
        ]
      : []),
    ...drawn,
  ];
  const titles = [
    title(t('graph.output'), LEFT, markRow.y - 5),
    title(t('graph.capacitor'), LEFT, capacitor.top - 4),
    ...(trigger ? [title(t('graph.trigger'), LEFT, trigger.top - 4)] : []),
    ...lanes.units.map(({ top }, index) =>
      labelStyle(AXIS_TEXT, UNITS[index]!.ink, true)(t(`graph.${UNITS[index]!.name}`), LEFT, top - 4),
    ),
    ...(scope.stalls
      ? [labelStyle(AXIS_TEXT, 'caution', true)(stallText(scope.circuit, words), right, markRow.y - 5, 'end')]
      : []),
  ];
  // What changes least comes first, so that an edit leaves most labels where they were.
  const labels: Label[] = [
    ...(titled ? titles : []),
    ...voltLabels(scope, traces, lanes, LEFT - 5, style),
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
    const [stroke, names] = cursorMarks(scope.lead, frame.cursors, window, lanes);
    strokes.push(stroke);
    labels.push(...names);
  }
  return { width, height, strokes, labels };
}
