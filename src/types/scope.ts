import type { Circuit } from './circuit';
import type { Answer, Levels, Phase } from './timer';
import type { Ref } from './wiring';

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
  /** Real parts stall. They then lead, and both `period` and `duration` are the time that shows it. */
  readonly stalls?: boolean;
  /** The other answer, if it has a figure. It is drawn only where it stands out. */
  readonly other?: Trace;
  readonly standsOut: boolean;
  readonly envelope?: readonly [fastest: Timeline, slowest: Timeline];
  /** Its arcs, if it has any, are the voltage on TRIG behind a coupling capacitor. */
  readonly trigger?: Timeline;
}

/** What a timeline is doing at one time. */
export interface Moment {
  /** How many intervals came before this one. */
  readonly index: number;
  readonly isHigh: boolean;
  readonly output: number;
  readonly capacitor: number;
}

/** What is played. It holds only plain data, since it is copied to the thread that animates. */
export interface Track {
  readonly timeline: Timeline;
  readonly period: number;
  /** The playhead goes back when it has crossed this much time. */
  readonly span: number;
  /** It halts at the end of each period instead: a monostable, or a stall. */
  readonly halts: boolean;
  readonly lampWhileHigh: boolean;
  /** Circuit time for each unit of real time. */
  readonly speed: number;
  /** Set where the cycle plays too fast to follow: the lamp's steady brightness. */
  readonly blur?: number;
}

export interface Frame extends Pick<Moment, 'index' | 'output' | 'capacitor'> {
  /** In periods, so that an edit leaves the playhead at the same point of the cycle. */
  readonly position: number;
  readonly time: number;
  /** The phase that is lit. One too brief to see stays for `holdMs` more, and in a blur there is none. */
  readonly isHigh?: boolean;
  readonly holdMs: number;
  /** From 0 to 1. */
  readonly lamp: number;
}

export interface Pace {
  readonly speed: number;
  /** The user chose it. */
  readonly picked: boolean;
}

/** What goes on in one phase. */
export interface PhaseStory {
  readonly kind:
    'charges' | 'empties' | 'waits' | 'waitsAt' | 'held' | 'ignoresHold' | 'stopsShort' | 'stopsAbove';
  /** What C's current passes through. */
  readonly parts: readonly Ref[];
  readonly pin?: number;
  /** The voltage that ends the phase. */
  readonly level: number;
  /** Where C stops in a stall, or rests if the chip cannot empty it. */
  readonly stopsAt?: number;
}
