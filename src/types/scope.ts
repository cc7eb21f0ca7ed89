import type { Circuit, Phase } from './timer';

export interface Span extends Phase {
  readonly isHigh: boolean;
}

/** `lead` plays once from time zero, then `cycle` repeats. */
export interface Timeline {
  readonly lead: readonly Span[];
  readonly cycle: readonly Span[];
  readonly highVolts: number;
}

export type TraceRole = 'formula' | 'real' | 'fastest' | 'slowest';

export interface Trace extends Timeline {
  readonly role: TraceRole;
}

/** All that the graph shows, on one time axis. */
export interface Scope {
  readonly circuit: Circuit;
  readonly duration: number;
  /** The formula's comes first. */
  readonly traces: readonly [Trace, ...Trace[]];
  readonly trigger?: Timeline;
}
