import { bin, extent, max, range } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import type { Drawing } from '../../types/drawing';
import type { Sensitivity } from '../../types/tolerance';
import type { Quantity } from '../../types/values';
import type { Words } from '../locales/words';
import { formatChange } from '../values/format';
import { AXIS_TEXT, fitsAcross, horizontalTicks } from './axis';
import { labelStyle, line, rectangle } from './shapes';

const BINS = 24;
const note = labelStyle(AXIS_TEXT, 'muted');

export function drawHistogram(
  samples: readonly number[],
  quantity: Quantity,
  width: number,
  { style }: Words,
): Drawing {
  const [height, top, bottom, left, right] = [150, 8, 128, 40, width - 8];
  const [least = 1, most = 1] = extent(samples);
  // With no tolerance every sample is the same, and still needs an axis.
  const margin = Math.max((most - least) / 100, most / 1e4);
  const [from, to] = [least - margin, most + margin];
  const edges = range(1, BINS).map((index) => from + ((to - from) * index) / BINS);
  const bins = bin().domain([from, to]).thresholds(edges)(samples);
  const x = scaleLinear([from, to], [left, right]);
  const y = scaleLinear([0, max(bins, ({ length }) => length) || 1], [bottom, top]).nice(3);
  const ticks = horizontalTicks(from, to, right - left, quantity, style);
  const counts = y.ticks(3).filter(Number.isInteger);
  const bars = bins.map(({ x0 = 0, x1 = 0, length }) =>
    rectangle(x(x0) + 0.5, y(length), x(x1) - x(x0) - 1, bottom - y(length)),
  );

  return {
    width,
    height,
    strokes: [
      { d: counts.map((count) => line(left, y(count), right, y(count))).join(''), stroke: 'line' },
      { d: ticks.map(({ value }) => line(x(value), bottom, x(value), bottom + 4)).join(''), stroke: 'edge' },
      { id: 'histogram-bars', d: bars.join(''), fill: 'accent' },
    ],
    labels: [
      ...counts.map((count) => note(`${count}`, left - 5, y(count) + 4, 'end')),
      ...ticks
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
  const [height, labelRoom] = [32, 66];
  const reach =
    max(all, ({ atMinPct, atMaxPct }) => Math.max(Math.abs(atMinPct ?? 0), Math.abs(atMaxPct ?? 0))) || 1;
  const x = scaleLinear([-reach, reach], [labelRoom, width - labelRoom]);
  const bar = (pct: number | null): string => rectangle(x(0), 6, x(pct ?? 0) - x(0), height - 12);
  const [lesser, greater] = [row.atMinPct, row.atMaxPct].sort((a, b) => (a ?? 0) - (b ?? 0)) as [
    number | null,
    number | null,
  ];
  const text = (pct: number | null): string =>
    pct === null ? t('tolerance.stalls') : formatChange(pct, style);

  return {
    width,
    height,
    strokes: [
      { d: bar(row.atMaxPct), fill: 'accent', stroke: 'accent' },
      { d: bar(row.atMinPct), stroke: 'accent' },
      { d: line(x(0), 0, x(0), height), stroke: 'edge' },
    ],
    labels: [
      note(text(lesser), x(Math.min(lesser ?? 0, 0)) - 5, height / 2 + 4, 'end'),
      note(text(greater), x(Math.max(greater ?? 0, 0)) + 5, height / 2 + 4),
    ],
  };
}
