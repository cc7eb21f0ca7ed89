import { sort, sum } from 'd3-array';
import type { Offer, Solution } from '../../types/solve';
import { MIN_USUAL_OHMS } from '../timer/parts';
import { cover, covers, likelyCapacitors, offerOf, type Span } from './cover';
import { changesSomething, type Problem } from './problem';
import { LEAST_THRIFTY_OHMS } from './searched';
import { standingWarnings } from './value';

const OFFERS = 3;
/** A pot of 1 or 5 in a decade, the fitted C and a thrifty resistor are each worth this much wasted travel. */
const CONVENIENCE_PCT = 10;
const BULKY_FARADS = 1e-3;

function bestCovers(problem: Problem, span: Span, changesC: boolean): Offer[] {
  const { circuit: fitted, measured, empty } = problem;
  const keepsC = !empty.includes('c');
  const others = changesC
    ? likelyCapacitors(problem, span).filter((c) => !keepsC || measured || c !== fitted.c)
    : [];
  const ranked = sort(
    [...(keepsC ? [undefined] : []), ...others].flatMap((c) => cover(problem, span, c)),
    ({ parts }) => parts[span.resistor]! < MIN_USUAL_OHMS,
    ({ parts }) => measured && parts.c !== undefined,
    ({ parts: { c = fitted.c } }) => c > BULKY_FARADS || c < 1e-9,
    ({ parts, wastedPct }) =>
      wastedPct -
      CONVENIENCE_PCT *
        sum([/^[15]0*$/.test(`${parts.pot}`), !parts.c, parts[span.resistor]! >= LEAST_THRIFTY_OHMS], Number),
  );
  const offers: Offer[] = [];
  for (const each of ranked) {
    const offer = offerOf(problem, span, each);
    if (offer) offers.push(offer);
    if (offers.filter(({ warnings }) => warnings.length === 0).length === OFFERS) break;
  }
  return sort(offers, ({ warnings }) => warnings.length).slice(0, OFFERS);
}

/** Standard parts that cover two ends with little travel wasted. Where the fitted C will not do, others are offered. */
export function solveRange(problem: Problem, span: Span, changesC: boolean): Solution {
  const standing = standingWarnings(problem);
  const blocked = problem.blocked(span.shortest);
  if (blocked) return { standing, obstacle: blocked, rows: [], standard: [] };

  const fitted = problem.fitted();
  const already = problem.empty.length === 0 && covers(span, fitted) ? fitted : undefined;
  const standard = changesC ? [] : bestCovers(problem, span, false);
  const rows =
    standard[0]?.warnings.length === 0
      ? []
      : bestCovers(problem, span, true).filter(({ changed }) => changesC || changed.includes('c'));
  return {
    standing,
    already,
    rows: rows.filter(changesSomething),
    standard: standard.filter(changesSomething),
    obstacle: already || rows[0] || standard[0] ? undefined : { reason: 'noPot' },
  };
}
