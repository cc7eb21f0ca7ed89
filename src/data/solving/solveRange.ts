import type { ResistorName } from '../../types/circuit';
import type { Solution } from '../../types/solve';
import type { Times } from '../../types/timer';
import { MAX_OHMS } from '../parts/timingParts';
import type { ErrorBound } from '../search/boxes';
import { errorBound } from '../search/ranking';
import { cycleTime, dutyPct } from '../timer/times';
import { clamp } from '../values/clamp';
import { recordOf } from '../values/recordOf';
import { POTS, standardValues } from '../values/series';
import { bestOffers, capacitorsFor, type Demand, type Family, resistorListsFor } from './bestOffers';
import { ANY_DUTY } from './openDuty';
import { limitsOf, type Problem } from './problem';
import { LAG_SECONDS } from './resistorLimits';

/** How far the frequency may move along the travel of a circuit's own pot. */
const STEADY_PCT = 5;
const DRIFT = 1 / (1 - STEADY_PCT / 100);
const LEAST_OHMS = 100;
/** For the resistor that the pot is not on. A larger one would only take up the period. */
const COMPANION_OHMS = [1e3, 4.7e3, 10e3];
/** A pot is tried where the range would use about this share of it. */
const [LEAST_TRAVEL, MOST_TRAVEL] = [0.3, 1.1];
/** With little R2, a dimmer's C overshoots at the long end, which stretches its range. */
const MOST_DIMMER_TRAVEL = 1.3;
/** A row should use this much of the travel. A servo given pulses far past its range would strain at its stop. */
const [ENOUGH_TRAVEL, ENOUGH_FOR_PULSES] = [0.5, 0.8];
/** However narrow the range, the pot must also bridge the step between two standard resistors. */
const LEAST_SPAN = 0.2;

/** How far an estimate from the slopes may be out. */
const SLACK = 1.25;

export interface Span {
  /** The resistor that sets the short end. */
  readonly resistor: ResistorName;
  /** The periods or pulses at the two ends; with a `period`, the high times. */
  readonly shortest: number;
  readonly longest: number;
  /** Set for a circuit's own pot, along which the period must stay the same. */
  readonly period?: number;
  /** The ends were asked for as duties, and so are shares of whatever period the parts give. */
  readonly inPercent?: boolean;
}

/** With the wiper at each end, some circuit between the two pairs of times must reach that end of the range. */
function probesOf({ circuit: { topology } }: Problem, span: Span): Demand['probes'] {
  const { shortest, longest, period, inPercent } = span;
  const drift = errorBound({ quantity: 'frequency', value: 1 / (period ?? 1) }, topology, ANY_DUTY);
  /** The first pair has the high time that counts, and the second the low time. */
  function figure(times: Times, { low }: Times): number {
    if (!period) return cycleTime(topology, { high: times.high, low });
    return inPercent ? (period * dutyPct(times)) / 100 : times.high;
  }
  const passing =
    (reaches: (least: Times, most: Times) => boolean): ErrorBound =>
    (least, most) =>
      reaches(least, most) && (period ? drift(least, most) <= STEADY_PCT : figure(least, most) < Infinity)
        ? 0
        : Infinity;
  return [
    { wiper: 0, leastError: passing((least, most) => !(figure(least, most) > shortest)) },
    { wiper: 1, leastError: passing((least, most) => !(figure(most, least) < longest)) },
  ];
}

/** How much each phase grows for an ohm-farad more of one resistor, on parts of about the size that the range needs. */
function slopesOf(problem: Problem, resistor: ResistorName, { longest }: Span): Times {
  const [ohms, c] = [50e3, clamp(longest / 100e3, ...limitsOf('c'))];
  const [from, to] = [ohms, 2 * ohms].map((value) =>
    problem.times({ r1: 10e3, r2: 10e3, pot: 0, c, [resistor]: value }),
  ) as [Times, Times];
  return { high: (to.high - from.high) / ohms / c, low: (to.low - from.low) / ohms / c };
}

/** Each capacitor with the pots that about cover the range. The slopes only say what is worth trying. */
function familiesOf(problem: Problem, span: Span): Family[] {
  const { circuit, series, builtC } = problem;
  const { resistor: potOn, shortest, longest, period } = span;
  const all = standardValues(series, LEAST_OHMS, MAX_OHMS);
  const values = recordOf(['r1', 'r2'], (name) => (period || name === potOn ? all : COMPANION_OHMS));
  const lists = resistorListsFor(problem, values, potOn);
  const slopes = slopesOf(problem, potOn, span);
  const slope = period ? slopes.high : cycleTime(circuit.topology, slopes);
  const lowSlope = period ? slopesOf(problem, 'r2', span).low : slope;
  const pots = [...new Set([circuit.pot || POTS[0]!, ...POTS])];
  const enough = period && !span.inPercent ? ENOUGH_FOR_PULSES : ENOUGH_TRAVEL;
  const widest = Math.max(longest - shortest, LEAST_SPAN * longest) / LEAST_TRAVEL;
  // All of a circuit's own pot is in every period, and moves it along the travel if the slopes differ.
  const steadiest = period
    ? SLACK * period * Math.min(1, (2 * (DRIFT - 1)) / Math.abs(1 - lowSlope / slope))
    : Infinity;

  return capacitorsFor(problem).flatMap((c) => {
    const farads = c ?? builtC;
    const ohmsFor = (seconds: number): number => seconds / slope / farads;
    const [needed, most] = [ohmsFor(longest - shortest), ohmsFor(Math.min(c ? widest : Infinity, steadiest))];
    return pots
      .filter((pot) => pot >= needed / (period ? MOST_DIMMER_TRAVEL : MOST_TRAVEL) && pot <= most)
      .map((pot) => {
        const limits: Record<ResistorName, [number, number]> = { r1: [0, Infinity], r2: [0, Infinity] };
        limits[potOn][1] = SLACK * ohmsFor(shortest);
        if (period) {
          const lowOhms = (seconds: number): number => seconds / lowSlope / farads;
          limits.r1[0] = ohmsFor(longest - LAG_SECONDS) / SLACK ** 2 - pot;
          limits.r2 = [
            lowOhms(period / DRIFT - shortest - LAG_SECONDS) / SLACK - pot,
            SLACK * lowOhms(period * DRIFT - longest),
          ];
        }
        return {
          wired: problem,
          c,
          pot,
          potOn,
          lists,
          limits,
          travel: needed / pot,
          cramped: needed < enough * pot,
        };
      });
  });
}

/** Standard parts whose pot covers two ends. */
export function solveRange(problem: Problem, span: Span): Solution {
  const blocked = problem.blocked(span.shortest);
  if (blocked) return { obstacle: blocked, rows: [], standard: [] };

  const probes = probesOf(problem, span);
  const fitted = problem.fitted();
  const isCovered =
    problem.empty.length === 0 &&
    fitted.ends.length > 0 &&
    fitted.ends.every((times, end) => probes[end]!.leastError(times, times) === 0);
  const demand: Demand = { probes, windowPct: 0, offer: (wired, changes) => wired.offer(changes) };
  const found = bestOffers(problem, familiesOf(problem, span), demand);
  // A measured C is on the bench already, so the row that keeps it comes first.
  const onMeasured = found.filter(({ changed }) => problem.measured && !changed.includes('c'));
  const rows = [...new Set([...onMeasured, ...found])];
  return {
    already: isCovered ? fitted : undefined,
    rows,
    standard: [],
    obstacle: isCovered || rows.length > 0 ? undefined : { reason: 'noPot' },
  };
}
