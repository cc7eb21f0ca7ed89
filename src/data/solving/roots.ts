import { least, range } from 'd3-array';
import { MAX_OHMS, MIN_OHMS, MIN_USUAL_OHMS } from '../parts/timingParts';

type Curve = (value: number) => number;

const PRECISION = 1e-6;
/** A curve that has not crossed within this share of a value jumps there. */
const NARROWEST = 1e-7;
const MAX_STEPS = 60;

/**
 * Where a curve that starts under `wanted` at `low` rises through it, by false position. The curve may end in
 * Infinity, as a stall does. Gives `low` or `high` if it is on one side all the way.
 */
export function crossing(curve: Curve, wanted: number, low: number, high: number): number {
  let [under, over] = [curve(low) - wanted, curve(high) - wanted];
  if (under >= 0) return low;
  if (over <= 0) return high;
  for (let step = 0, lastSide = 0; step < MAX_STEPS && high - low > NARROWEST * low; step += 1) {
    const value = over < Infinity ? low + ((high - low) * under) / (under - over) : Math.sqrt(low * high);
    const miss = curve(value) - wanted;
    if (Math.abs(miss) < PRECISION * wanted) return value;
    // Halving the end that stays put keeps a bent curve from being crept up on (the Illinois rule).
    const side = Math.sign(miss);
    const easing = side === lastSide ? 0.5 : 1;
    if (miss < 0) [low, under, over] = [value, miss, over * easing];
    else [high, over, under] = [value, miss, under * easing];
    lastSide = side;
  }
  return low;
}

const spread = (min: number, max: number, steps: number): number[] =>
  range(steps + 1).map((step) => min * (max / min) ** (step / steps));

/** Where a curve with one trough is lowest. It may be Infinity on both sides. */
function trough(curve: Curve, min: number, max: number): number {
  let best = least(spread(min, max, 14), curve)!;
  for (let reach = (max / min) ** (1 / 28); reach > 1.01; reach = Math.sqrt(reach)) {
    best = least([best, Math.max(best / reach, min), Math.min(best * reach, max)], curve)!;
  }
  return best;
}

/**
 * The largest resistance that gives a period, or else the one that comes nearest. The real period has a trough in
 * each resistor: a small R1 fights the discharge pin, and a small R2 lets C fall far past the trigger level.
 */
export function resistanceGiving(period: Curve, wanted: number): number {
  const under = period(MIN_USUAL_OHMS) < wanted ? MIN_USUAL_OHMS : trough(period, MIN_OHMS, MAX_OHMS);
  return crossing(period, wanted, under, MAX_OHMS);
}
