import { bin, extent, max, nice, range, ticks } from 'd3-array';
import type { Drawing } from '../../types/drawing';
import type { Sensitivity, ToleranceRun } from '../../types/tolerance';
import type { Quantity } from '../../types/values';
import type { Words } from '../locales/words';
import { clamp } from '../values/clamp';
import { formatChange, sharedUnit } from '../values/format';
import { AXIS_TEXT, fitsAcross, horizontalTicks } from './axis';
import { labelStyle, line, rectangle, textWidth } from './shapes';

/** Odd, so that samples which are all alike fall in the middle of a bin. */
const BINS = 25;
const note = labelStyle(AXIS_TEXT, 'muted');
const mark = labelStyle(AXIS_TEXT, 'text', true);

export function drawHistogram(
  { samples, nominal, corners }: ToleranceRun,
  quantity: Quantity,
  width: number,
  { t, style }: Words,
): Drawing {
  const [height, top, bottom, left, right] = [164, 22, 142, 44, width - 8];
  const [least = 1, most = 1] = extent(nominal === undefined ? samples : [nominal, ...samples]);
  // With no tolerance every sample is the same, and still needs an axis.
  const margin = Math.max((most - least) / 100, most / 1e4);
  const [from, to] = [least - margin, most + margin];
  const edges = range(1, BINS).map((index) => from + ((to - from) * index) / BINS);
  const bins = bin().domain([from, to]).thresholds(edges)(samples);
  const [, fullest] = nice(0, max(bins, ({ length }) => length) || 1, 3);
  const x = (value: number): number => left + ((right - left) * (value - from)) / (to - from);
  const y = (count: number): number => bottom - ((bottom - top) * count) / fullest;
  const limits = corners.running?.main;
  const unit = sharedUnit([limits?.min, limits?.max], quantity, style);
  const values = horizontalTicks(from, to, right - left, quantity, style, unit);
  const counts = ticks(0, fullest, 3).filter(Number.isInteger);
  const bars = bins.map(({ x0 = 0, x1 = 0, length }) =>
    rectangle(x(x0) + 0.5, y(length), x(x1) - x(x0) - 1, bottom - y(length)),
  );
  const marked = nominal === undefined ? [] : [x(nominal)];
  const half = textWidth(t('tolerance.nominal'), AXIS_TEXT) / 2;

  return {
    width,
    height,
    strokes: [
      { d: counts.map((count) => line(left, y(count), right, y(count))).join(''), stroke: 'line' },
      { d: values.map(({ value }) => line(x(value), bottom, x(value), bottom + 4)).join(''), stroke: 'edge' },
      { id: 'histogram-bars', d: bars.join(''), fill: 'real', opacity: 0.7 },
      {
        id: 'histogram-nominal',
        d: marked.map((at) => line(at, top - 5, at, bottom)).join(''),
        stroke: 'text',
        width: 1.5,
      },
    ],
    labels: [
      ...marked.map((at) =>
        mark(t('tolerance.nominal'), clamp(at, left + half, width - half), top - 10, 'middle'),
      ),
      ...counts.map((count) => note(`${count}`, left - 5, y(count) + 4, 'end')),
      ...values
        .filter(({ value, text }) => fitsAcross(text, x(value), width))
        .map(({ value, text }) => note(text, x(value), height - 4, 'middle')),
    ],
  };
}

/** One row of the tornado chart, on the scale of all rows. Solid is the part at its maximum, hollow at its minimum. */
export function drawTornadoBar(
  row: Sensitivity,
  all: readonly Sensitivity[],
  width: number,
  { t, style }: Words,
): Drawing {
  const [height, labelRoom] = [32, 70];
  const length = (pct: number | null): number => (Number.isFinite(pct) ? pct! : 0);
  const reach =
    max(all, ({ atMinPct, atMaxPct }) => Math.max(Math.abs(length(atMinPct)), Math.abs(length(atMaxPct)))) ||
    1;
  const x = (pct: number): number => width / 2 + ((width / 2 - labelRoom) * pct) / reach;
  const bar = (pct: number | null): string => rectangle(x(0), 6, x(length(pct)) - x(0), height - 12);
  const [lesser = null, greater = null] = [row.atMinPct, row.atMaxPct].sort((a, b) => (a ?? 0) - (b ?? 0));
  const text = (pct: number | null): string =>
    pct === null
      ? t('tolerance.stalls')
      : pct === Infinity
        ? t('tolerance.runsAgain')
        : formatChange(pct, style);

  return {
    width,
    height,
    strokes: [
      { d: bar(row.atMaxPct), fill: 'real', stroke: 'real' },
      { d: bar(row.atMinPct), stroke: 'real' },
      { d: line(x(0), 0, x(0), height), stroke: 'edge' },
    ],
    labels: [
      note(text(lesser), x(Math.min(length(lesser), 0)) - 5, height / 2 + 4, 'end'),
      note(text(greater), x(Math.max(length(greater), 0)) + 5, height / 2 + 4),
    ],
  };
}
