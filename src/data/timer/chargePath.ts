import type { Arc } from '../../types/timer';
import type { Segment } from './diode';

/** C fed from `source` through `seriesOhms`, then through R2 in parallel with the diode, less a steady leak. */
export interface ChargePath {
  readonly source: number;
  readonly seriesOhms: number;
  readonly r2: number;
  readonly diode: readonly Segment[];
  readonly farads: number;
  readonly leakAmps: number;
}

interface Arrival {
  readonly time: number;
  readonly volts: number;
  readonly segment: number;
}

/** The capacitor voltage at which the diode sits at the start of a segment. It falls as the index rises. */
function kneeVolts(path: ChargePath, index: number): number {
  if (index === 0) return Infinity;
  const segment = path.diode[index];
  if (!segment) return -Infinity;
  return path.source - path.seriesOhms * (segment.fromAmps + segment.fromVolts / path.r2) - segment.fromVolts;
}

function segmentAt(path: ChargePath, volts: number): number {
  // With no diode, or one that blocks, the first segment holds.
  if (kneeVolts(path, 1) < volts) return 0;
  let first = 1;
  let last = path.diode.length - 1;
  while (first < last) {
    const middle = (first + last + 1) >> 1;
    if (kneeVolts(path, middle) >= volts) first = middle;
    else last = middle - 1;
  }
  return first;
}

/**
 * Follows C from `from` until it reaches `limit` or `maxTime` has passed, and adds what it traces to `arcs`.
 * An infinite `limit` only sets the direction. With both infinite, or a limit out of reach, time is Infinity.
 * Passing the `segment` of an arrival at `from` saves looking it up.
 */
export function follow(
  path: ChargePath,
  from: number,
  limit: number,
  maxTime: number,
  arcs?: Arc[],
  segment = segmentAt(path, from),
): Arrival {
  const rising = limit > from;
  let volts = from;
  let time = 0;
  for (let index = segment; ; index += rising ? -1 : 1) {
    const { siemens, offset } = path.diode[index]!;
    const linkOhms = 1 / (siemens + 1 / path.r2);
    const ohms = path.seriesOhms + linkOhms;
    const tau = ohms * path.farads;
    const target = path.source + offset * linkOhms - ohms * path.leakAmps;
    const knee = kneeVolts(path, rising ? index : index + 1);
    const stop = knee < limit === rising ? knee : limit;
    const reaches = rising ? target > stop : target < stop;
    const needed = reaches ? tau * Math.log((target - volts) / (target - stop)) : Infinity;
    const left = maxTime - time;

    arcs?.push({ duration: Math.min(needed, left), from: volts, target, tau });
    if (needed >= left)
      return { time: maxTime, volts: target + (volts - target) * Math.exp(-left / tau), segment: index };
    time += needed;
    volts = stop;
    if (stop === limit) return { time, volts, segment: index };
  }
}
