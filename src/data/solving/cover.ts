import { bisector, sort } from 'd3-array';
import type { Parts, ResistorName, Topology } from '../../types/circuit';
import type { Offer } from '../../types/solve';
import type { Times } from '../../types/timer';
import { formulaModel } from '../timer/formula';
import { MAX_FARADS, MAX_OHMS, MIN_FARADS, MIN_OHMS, MIN_USUAL_OHMS } from '../timer/parts';
import { cycleTime, dutyPct } from '../timer/times';
import { recordOf } from '../values/recordOf';
import { neighbours, POTS, standardValues } from '../values/series';
import type { Problem } from './problem';
import { crossing, resistanceGiving } from './roots';

const CAPACITORS = standardValues('E6', MIN_FARADS, MAX_FARADS);
const FINER_CAPACITORS = standardValues('E12', MIN_FARADS, MAX_FARADS);
/** How far the frequency may move along the travel of a circuit's own pot. */
const STEADY = 0.05;

export interface Span {
  /** The resistor that sets the short end. */
  readonly resistor: ResistorName;
  /** The periods or pulses at the two ends; with a `period`, the high times. */
  readonly shortest: number;
  readonly longest: number;
  /** Set for a circuit's own pot, which holds it. */
  readonly period?: number;
  /** The ends were asked for as duties, and so are shares of whatever period the parts give. */
  readonly inPercent?: boolean;
}

const figureOf = ({ period }: Span, topology: Topology, times: Times): number =>
  period ? times.high : cycleTime(topology, times);

export function covers(span: Span, { circuit, ends }: Offer): boolean {
  const [from = Infinity, to = 0] = ends.map((times) =>
    span.inPercent ? (span.period! * dutyPct(times)) / 100 : figureOf(span, circuit.topology, times),
  );
  const { shortest, longest, period } = span;
  return (
    from <= shortest &&
    to >= longest &&
    to < Infinity &&
    ends.every(({ high, low }) => !period || Math.abs(period / (high + low) - 1) <= STEADY)
  );
}

/** With a circuit's own pot, R2 makes up the period. */
function periodChanges(problem: Problem, period: number, parts: Partial<Parts>): Partial<Parts>[] {
  const cycle = (r2: number): number => problem.cycle({ ...parts, r2, wiper: 0.5 });
  const miss = (r2: number): number => Math.abs(period / cycle(r2) - 1);
  const near = neighbours(
    crossing(cycle, period, MIN_USUAL_OHMS, MAX_OHMS),
    problem.series,
    MIN_USUAL_OHMS,
    MAX_OHMS,
  );
  return sort(
    [0, ...near].filter((r2) => miss(r2) <= STEADY),
    miss,
  ).map((r2) => ({ ...parts, r2 }));
}

/** Parts that reach both ends. R2 is still to be found where there is a period to hold. */
export interface Cover {
  readonly parts: Partial<Parts>;
  readonly wastedPct: number;
}

/** The largest standard resistor that reaches the short end, with the smallest pot that then reaches the long. */
export function cover(problem: Problem, span: Span, c?: number): Cover[] {
  const { circuit, series } = problem;
  const { topology } = circuit;
  const { resistor, shortest, longest, period } = span;
  // A resistor that the pot stood in for must be there once the pot has moved.
  const others = {
    ...recordOf(topology.resistors, (name) => circuit[name] || topology.defaults[name]),
    ...(c && { c }),
  };
  // The high time needs a discharge slow enough not to overshoot, as the real R2 will give.
  const r2 = period ? Math.min((period - longest) / (c ?? circuit.c), MAX_OHMS) : others.r2;
  const curve = (ohms: number): number =>
    figureOf(span, topology, problem.times({ r1: others.r1, r2, c, pot: 0, [resistor]: ohms }));
  const from = period ? crossing(curve, shortest, MIN_OHMS, MAX_OHMS) : resistanceGiving(curve, shortest);
  const fixed = standardValues(series, MIN_OHMS, from).at(-1);
  if (fixed === undefined || curve(fixed) > shortest) return [];
  const to = crossing(curve, longest, from, MAX_OHMS + POTS.at(-1)!);
  const pot = POTS[bisector((ohms: number) => fixed + ohms).left(POTS, to)];
  if (pot === undefined) return [];
  const parts = { ...others, [resistor]: fixed, pot, potOn: resistor };
  return [{ parts, wastedPct: 100 * (1 - (to - from) / pot) }];
}

export function offerOf(problem: Problem, span: Span, { parts, wastedPct }: Cover): Offer | undefined {
  const offer = (span.period ? periodChanges(problem, span.period, parts) : [parts])
    .map(problem.offer)
    .find((each) => covers(span, each));
  return offer && { ...offer, wastedPct };
}

/** Those for which the formula asks for a pot near the sizes that are sold. */
export function likelyCapacitors({ circuit }: Problem, span: Span): number[] {
  const { resistor, shortest, longest, period = 0 } = span;
  const { times } = formulaModel(circuit);
  const unit = (ohms: number): number =>
    figureOf(span, circuit.topology, times({ ...circuit, [resistor]: ohms, pot: 0, c: 1 }));
  const ohmFarads = (longest - shortest) / (unit(2) - unit(1));
  const least = unit(period ? MIN_USUAL_OHMS / 4 : MIN_OHMS);
  return (period ? FINER_CAPACITORS : CAPACITORS).filter(
    (c) =>
      ohmFarads / c > POTS[0]! / 2 &&
      ohmFarads / c < 2 * POTS.at(-1)! &&
      least * c < shortest &&
      period < MAX_OHMS * c,
  );
}
