import type { Mode, Times, Timing } from '../../types/timer';

export const timesOf = ({ high, low }: Timing): Times => ({ high: high.duration, low: low.duration });

/** The period, or a monostable's pulse. Infinity means that the circuit stalls. */
export const cycleTime = (mode: Mode, { high, low }: Times): number => (mode === 'mono' ? high : high + low);

export const dutyPct = ({ high, low }: Times): number => (100 * high) / (high + low);

/** The figure that a circuit is known by: its frequency, or a monostable's pulse length. */
export const measure = (mode: Mode, { high, low }: Times): number =>
  mode === 'mono' ? high : 1 / (high + low);

export const measureQuantity = (mode: Mode): 'time' | 'frequency' => (mode === 'mono' ? 'time' : 'frequency');
