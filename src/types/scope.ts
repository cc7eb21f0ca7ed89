import type { Circuit } from './circuit';
import type { Answer, Levels, Phase } from './timer';

export interface Interval extends Phase {
  readonly isHigh: boolean;
}

/** `opening` plays once from time zero, then `cycle` repeats. */
export interface Timeline {
  readonly opening: readonly Interval[];
  readonly cycle: readonly Interval[];
  readonly volts: Levels;
}

export interface Trace extends Timeline {
  readonly answer: Answer;
}

/** All that the graph shows, on one time axis. */
export interface Scope {
  readonly circuit: Circuit;
  /** Of the lead; for a monostable, the time between triggers. */
  readonly period: number;
  /** Three periods. */
  readonly duration: number;
  readonly lead: Trace;
  /** The other answer, if it has a figure. It is drawn only where it stands out. */
  readonly other?: Trace;
  readonly standsOut: boolean;
  readonly envelope?: readonly [fastest: Timeline, slowest: Timeline];
  /** Its arcs, if it has any, are the voltage on TRIG behind a coupling capacitor. */
  readonly trigger?: Timeline;
}
