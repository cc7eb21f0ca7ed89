import { bisector, sort } from 'd3-array';
import type { Parts, ResistorName } from '../../types/circuit';
import type { Offer, Solution } from '../../types/solve';
import { formulaModel } from '../timer/formula';
import { MAX_FARADS, MAX_OHMS, MIN_FARADS, MIN_OHMS } from '../timer/parts';
import { cycleTime } from '../timer/times';
import { POTS, standardValues } from '../values/series';
import { type Problem, speedObstacle } from './problem';
import { crossing, resistanceGiving } from './roots';

const OFFERS = 3;
const CAPACITORS = standardValues('E6', MIN_FARADS, MAX_FARADS);
/** Pots of 1 and 5 in a decade are the easiest to find, which is worth this much wasted travel. */
const EASY_POT_PCT = 10;

const BULKY_FARADS = 1e-3;

interface CycleRange {
  readonly resistor: ResistorName;
  /** The periods or pulses at the two ends. */
  readonly shortest: number;
  readonly longest: number;
}

const curveOf =
  (problem: Problem, { resistor }: CycleRange, c: number) =>
  (ohms: number): number =>
    problem.cycle({ [resistor]: ohms, pot: 0, c });

/** The resistance at the short end, or the nearest to it. */
const shortEnd = (problem: Problem, span: CycleRange, c: number): number =>
  resistanceGiving(curveOf(problem, span, c), span.shortest);

/** The largest standard resistor that reaches the short end, with the smallest pot that then reaches the long. */
function cover(problem: Problem, span: CycleRange, c: number, changesC: boolean): Offer[] {
  const curve = curveOf(problem, span, c);
  const from = shortEnd(problem, span, c);
  const fixed = standardValues(problem.series, MIN_OHMS, from).at(-1);
  if (fixed === undefined || curve(fixed) > span.shortest) return [];
  const to = crossing(curve, span.longest, from, MAX_OHMS + POTS.at(-1)!);
  const pot = POTS[bisector((ohms: number) => fixed + ohms).left(POTS, to)];
  if (pot === undefined || !(curve(fixed + pot) >= span.longest && curve(fixed + pot) < Infinity)) return [];

  const changes: Partial<Parts> = {
    [span.resistor]: fixed,
    pot,
    potOn: span.resistor,
    ...(changesC && { c }),
  };
  return [{ ...problem.offer(changes, true), wastedPct: 100 * (1 - (to - from) / pot) }];
}

/** Those for which the formula asks for a pot near the sizes that are sold. */
function likelyCapacitors({ circuit }: Problem, { resistor, shortest, longest }: CycleRange): number[] {
  const { topology } = circuit;
  const { times } = formulaModel(circuit);
  const unit = (ohms: number): number =>
    cycleTime(topology, times({ ...circuit, [resistor]: ohms, pot: 0, c: 1 }));
  const ohmFarads = (longest - shortest) / (unit(2) - unit(1));
  return CAPACITORS.filter(
    (c) => ohmFarads / c > POTS[0]! / 2 && ohmFarads / c < 2 * POTS.at(-1)! && unit(MIN_OHMS) * c < shortest,
  );
}

function bestCovers(problem: Problem, span: CycleRange, changesC: boolean): Offer[] {
  const capacitors = changesC ? likelyCapacitors(problem, span) : [problem.circuit.c];
  return sort(
    capacitors.flatMap((c) => cover(problem, span, c, changesC)),
    ({ warnings }) => warnings.length,
    ({ circuit }) => circuit.c > BULKY_FARADS,
    ({ circuit, wastedPct }) => wastedPct! - (/^[15]0*$/.test(`${circuit.pot}`) ? EASY_POT_PCT : 0),
  ).slice(0, OFFERS);
}

/** A standard resistor and pot, and C if it may change, that cover two ends with little travel wasted. */
export function solveRange(problem: Problem, span: CycleRange, changesC: boolean): Solution {
  const blocked = problem.blocked(span.shortest);
  if (blocked) return { kind: 'unreachable', obstacle: blocked };

  const standard = bestCovers(problem, span, changesC);
  if (standard.length > 0) return { kind: 'solved', standard };

  const c = changesC ? MIN_FARADS : problem.circuit.c;
  const ohms = shortEnd(problem, span, c);
  const tooFast = curveOf(problem, span, c)(ohms) > span.shortest * 1.001;
  const nearest = problem.times({ [span.resistor]: ohms, pot: 0, c });
  return {
    kind: 'unreachable',
    obstacle: tooFast ? speedObstacle(problem, nearest, span.shortest) : { reason: 'noPot' },
    remedy: changesC ? undefined : bestCovers(problem, span, true)[0],
  };
}
