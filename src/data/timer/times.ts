import type { Topology } from '../../types/circuit';
import type { Analysis, Answer, Terms, Times, Timing } from '../../types/timer';

export const timesOf = ({ high, low }: Timing): Times => ({ high: high.duration, low: low.duration });

/** The period, or a monostable's pulse. Infinity means that the circuit stalls. */
export const cycleTime = ({ oneShot }: Topology, { high, low }: Times): number =>
  oneShot ? high : high + low;

export const dutyPct = ({ high, low }: Times): number => (100 * high) / (high + low);

export const figureIn = (name: Terms['main'] | 'low', { high, low }: Times): number =>
  ({ frequency: 1 / (high + low), period: high + low, high, low })[name];

/** The figure that a circuit is known by: its frequency, or a monostable's pulse length. */
export const mainFigure = ({ oneShot }: Topology, { high, low }: Times): number =>
  oneShot ? high : 1 / (high + low);

export const mainQuantity = ({ oneShot }: Topology): 'time' | 'frequency' => (oneShot ? 'time' : 'frequency');

/** One answer's timing, if it has a cycle to show. */
export function timingOf(analysis: Analysis, answer: Answer): Timing | undefined {
  const timing = analysis[answer];
  return timing.kind === 'running' && cycleTime(analysis.circuit.topology, timesOf(timing)) > 0
    ? timing
    : undefined;
}

export const otherAnswer = (answer: Answer): Answer => (answer === 'real' ? 'formula' : 'real');

/** The answer that the user chose, unless it has no cycle to show and the other has. */
export const leadOf = (analysis: Analysis, chosen: Answer): Answer =>
  timingOf(analysis, chosen) || !timingOf(analysis, otherAnswer(chosen)) ? chosen : otherAnswer(chosen);

/** Under 1 Hz, a period is easier to picture than a frequency. */
export const isSlow = (period: number): boolean => period > 1;

export const usualTerms = ({ oneShot }: Topology, { high, low }: Times): Terms => ({
  main: oneShot ? 'high' : isSlow(high + low) ? 'period' : 'frequency',
});
