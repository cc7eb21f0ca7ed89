import { format } from 'd3-format';
import type { DecimalMark, NumberStyle, Quantity, Unit, UnitStyle } from '../../types/values';
import { BASE_UNITS, HOUR, MINUTE, PREFIXED_UNITS, unitSize } from './units';

export const DASH = '—';

export const RESULT_DIGITS = 4;
const PART_DIGITS = 12;
const roundedDigits = format(`.${RESULT_DIGITS}~r`);
const partDigits = format(`.${PART_DIGITS}~r`);
const changeDigits = format('+.3~r');

export const withMark = (digits: string, mark: DecimalMark): string => digits.replace('.', mark);

/** The largest unit that leaves the value at 1 or more. */
export function unitFor(value: number, quantity: Quantity, units: UnitStyle): Unit {
  const choices = units === 'prefixed' && value !== 0 ? (PREFIXED_UNITS[quantity] ?? []) : [];
  return choices.findLast((unit) => Math.abs(value) >= unitSize(unit)) ?? choices[0] ?? BASE_UNITS[quantity];
}

/** The unit that was asked for, but only from two of it: people say 57 s and 62 s, not 0.95 min and 1.03 min. */
const spokenUnit = (value: number, asked?: Unit): Unit | undefined =>
  asked?.factor
    ? [HOUR, MINUTE].find((unit) => unitSize(unit) <= Math.min(value / 2, unitSize(asked)))
    : asked;

/** From here on, nobody counts in seconds. */
const LONGEST_SECONDS = 1000;

const unaskedUnit = (value: number, quantity: Quantity, { units }: NumberStyle): Unit | undefined =>
  quantity === 'time' && units === 'prefixed' && value >= LONGEST_SECONDS ? HOUR : undefined;

export type Format = (
  value: number | null | undefined,
  quantity: Quantity,
  style: NumberStyle,
  asked?: Unit,
) => string;

const formatWith =
  (digits: (value: number) => string, precision: number): Format =>
  (value, quantity, style, asked) => {
    if (value == null || !Number.isFinite(value)) return DASH;
    // Round first, so that 999.96 Hz becomes 1.000 kHz.
    const rounded = Number(value.toPrecision(precision));
    const inUnit = spokenUnit(
      rounded,
      asked ?? (precision < PART_DIGITS ? unaskedUnit(rounded, quantity, style) : undefined),
    );
    const unit = inUnit ?? unitFor(rounded, quantity, style.units);
    return `${withMark(digits((inUnit ? value : rounded) / unitSize(unit)), style.mark)} ${unit.symbol}`.trim();
  };

/** So many significant digits, trailing zeros included. */
export const formatTo = (digits: number): Format => formatWith(format(`.${digits}r`), digits);

/** Four significant digits: 6.870 Hz. */
export const formatResult = formatTo(RESULT_DIGITS);

/** At most four significant digits, for limits and labels: 3.333 V, 6 V. */
export const formatRounded = formatWith(roundedDigits, RESULT_DIGITS);

/** Every digit that was given, and no trailing zeros: 4.7 kΩ. */
export const formatPart = formatWith(partDigits, PART_DIGITS);

/** Three significant digits, for figures that are only estimates: 5.63 Hz. */
export const formatRough = formatWith(format('.3~r'), 3);

const SHARED_WITHIN = 100;

/** The unit that the two ends of a range share, unless they are very far apart. */
export function sharedUnit(
  [from = NaN, to = NaN]: readonly (number | undefined)[],
  quantity: Quantity,
  style: NumberStyle,
  asked?: Unit,
): Unit | undefined {
  const [least, most] = [Math.min(from, to), Math.max(from, to)];
  return most <= SHARED_WITHIN * least
    ? (spokenUnit(least, asked ?? unaskedUnit(most, quantity, style)) ??
        unitFor(Math.sqrt(least * most), quantity, style.units))
    : asked;
}

/** The two ends of a range, in the order given. */
export function formatEnds(
  ends: readonly (number | undefined)[],
  quantity: Quantity,
  style: NumberStyle,
  formatEnd = formatRough,
  asked?: Unit,
): [string, string] {
  const unit = sharedUnit(ends, quantity, style, asked);
  return [formatEnd(ends[0], quantity, style, unit), formatEnd(ends[1], quantity, style, unit)];
}

/** Every digit, in a unit of the caller's choice. */
export const formatInUnit = (value: number, unit: Unit, mark: DecimalMark): string =>
  `${withMark(partDigits(value / unitSize(unit)), mark)} ${unit.symbol}`.trim();

/** A signed percentage: +12.5 %. */
export const formatChange = (pct: number, { mark }: NumberStyle): string =>
  Math.abs(pct) < 1e-9 ? '0 %' : `${withMark(changeDigits(pct), mark)} %`;

/** Minutes or hours for a time that is hard to picture in seconds; otherwise nothing. */
export function formatClock(seconds: number): string | undefined {
  if (seconds < 120) return undefined;
  const whole = Math.round(seconds);
  const minutes = Math.round(seconds / 60);
  return whole < 3600
    ? `${Math.floor(whole / 60)} min ${whole % 60} s`
    : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

/** A time on a graph, with one more digit for each tenfold zoom. */
export function formatMoment(seconds: number, zoom: number, style: NumberStyle): string {
  const digits = RESULT_DIGITS + Math.floor(Math.log10(zoom));
  return formatTo(digits)(seconds, 'time', style);
}

const NUMBER_THEN_UNIT = /(\d) (?=(?:[pnµmkMG]?(?:Hz|Ω|[FVAWs])|%|°C|ppm|bpm|min|h|Vcc|MB)(?![a-zá-ú]))/g;

/** Joins each number to its unit with a no-break space, for text that wraps. */
export const unbroken = (text: string): string => text.replace(NUMBER_THEN_UNIT, '$1\u00a0');

/** Gives the numbers in some running text one decimal mark. */
export const withMarks = (text: string, mark: DecimalMark): string =>
  text.replace(/(?<=\d)[.,](?=\d)/g, mark);

/** A voltage to the millivolt, since nothing finer is modelled. */
export const formatVolts = (volts: number | null | undefined, style: NumberStyle): string =>
  volts && Math.abs(volts) < 1
    ? formatRounded(Number(volts.toFixed(3)) || 0, 'voltage', style)
    : formatResult(volts, 'voltage', style);
