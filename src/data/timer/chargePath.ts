import type { ChargePath } from '../../types/physics';
import type { Arc } from '../../types/timer';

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
  const amps = segment.fromAmps + segment.fromVolts / path.shuntOhms;
  return path.source - path.seriesOhms * amps - segment.fromVolts;
}

function segmentAt(path: ChargePath, volts: number): number {
  let last = path.diode.length - 1;
  // Where the diode blocks, the first segment holds.
  if (kneeVolts(path, 1) < volts) return 0;
  let first = 1;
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
export function integrate(
  path: ChargePath,
  from: number,
  limit: number,
  maxTime: number,
  arcs?: Arc[],
  segment = path.diode.length > 1 ? segmentAt(path, from) : 0,
): Arrival {
  const { source, seriesOhms, shuntOhms, diode, farads, leakAmps, senseAmps, senseVolts, leakSiemens } = path;
  const rising = limit > from;
  const sensing = rising ? from >= senseVolts : from > senseVolts;
  const curved = diode.length > 1;
  let leak = sensing ? leakAmps + senseAmps : leakAmps;
  let goal = sensing !== rising && senseVolts < limit === rising ? senseVolts : limit;
  let volts = from;
  let time = 0;
  for (let index = segment; ;) {
    const { siemens, offset } = diode[index]!;
    const linkOhms = shuntOhms / (1 + siemens * shuntOhms);
    const ohms = seriesOhms + linkOhms;
    const loading = 1 + ohms * leakSiemens;
    const tau = (ohms * farads) / loading;

    const target = (source + offset * linkOhms - ohms * leak) / loading;
    const knee = curved ? kneeVolts(path, rising ? index : index + 1) : goal;
    const stop = knee < goal === rising ? knee : goal;
    const reaches = rising ? target > stop : target < stop;
    const needed = reaches ? tau * Math.log((target - volts) / (target - stop)) : Infinity;
    const left = maxTime - time;

    arcs?.push({ duration: Math.min(needed, left), from: volts, target, tau });
    if (needed >= left) {
      const reached = tau > 0 ? target + (volts - target) * Math.exp(-left / tau) : target;
      return { time: maxTime, volts: left > 0 ? reached : volts, segment: index };
    }
    time += needed;
    volts = stop;
    if (stop === limit) return { time, volts, segment: index };
    if (stop === goal) {
      goal = limit;
      leak += rising ? senseAmps : -senseAmps;
    } else index += rising ? -1 : 1;
  }
}
