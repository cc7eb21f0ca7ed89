import { tickStep, ticks } from 'd3-array';
import { format, precisionFixed } from 'd3-format';
import type { NumberStyle, Quantity, Unit } from '../../types/values';
import { unitFor, withMark } from '../values/format';
import { HOUR, MINUTE, unitSize } from '../values/units';
import { textWidth } from './shapes';

interface Tick {
  readonly value: number;
  readonly text: string;
}

export const AXIS_TEXT = 11;
const LABEL_GAP = 14;
const MIN_SPACING = 52;

function axisUnit(largest: number, quantity: Quantity, { units }: NumberStyle): Unit {
  const long =
    quantity === 'time' &&
    units === 'prefixed' &&
    [HOUR, MINUTE].find((unit) => largest >= 3 * unitSize(unit));
  return long || unitFor(largest, quantity, units);
}

/** About `count` ticks on steps of 1, 2 or 5, all in one unit. */
function axisTicks(from: number, to: number, count: number, unit: Unit, style: NumberStyle): Tick[] {
  const size = unitSize(unit);
  const digits = format(`.${precisionFixed(tickStep(from / size, to / size, count))}f`);
  return ticks(from / size, to / size, count).map((tick) => ({
    value: tick * size,
    text: tick === 0 ? '0' : `${withMark(digits(tick), style.mark)} ${unit.symbol}`,
  }));
}

/** As many ticks as have room for their labels along `width`. */
export function horizontalTicks(
  from: number,
  to: number,
  width: number,
  quantity: Quantity,
  style: NumberStyle,
  unit = axisUnit(to, quantity, style),
): Tick[] {
  for (let count = Math.floor(width / MIN_SPACING); ; count -= 1) {
    const found = axisTicks(from, to, Math.max(count, 1), unit, style);
    if (count <= 1 || found.length < 2) return found;
    const spacing = (width * (found[1]!.value - found[0]!.value)) / (to - from);
    if (spacing >= textWidth(found[found.length - 1]!.text, AXIS_TEXT) + LABEL_GAP) return found;
  }
}

/** A label that would run off either side is left out; its grid line stays. */
export const fitsAcross = (text: string, x: number, width: number): boolean =>
  Math.min(x, width - x) >= textWidth(text, AXIS_TEXT) / 2;
