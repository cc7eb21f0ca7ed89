import { sort } from 'd3-array';
import type { ResistorName } from '../../types/circuit';
import type { ReverseQuery } from '../../types/reverse';
import type { Offer } from '../../types/solve';
import { COMFORTABLE_OHMS } from '../search/ranking';
import { cleanSearch, reverseSearch } from '../search/reverse';
import { MAX_OHMS, MIN_USUAL_OHMS, withParts } from '../timer/parts';
import { cycleOf, phasesOf } from '../timer/target';
import { recordOf } from '../values/recordOf';
import { neighbours, POTS, standardValues } from '../values/series';
import { CLOSE_PCT, limitsOf, MOST_ROWS, type Problem, problemOf } from './problem';
import { crossing } from './roots';

/** Smaller resistors waste current, and larger capacitors are bulky and leak. */
export const [LEAST_THRIFTY_OHMS, MOST_HANDY_FARADS] = [4.7e3, 220e-6];
const LIKELY_CAPACITORS = 6;
export const WIDE_PCT = 5;

/** What a row must do. */
export type Wanted = Pick<ReverseQuery, 'target' | 'duties' | 'tolerated'>;

interface Freedom {
  readonly resistors: readonly ResistorName[];
  /** Absent where the fitted capacitor stays. */
  readonly farads?: readonly number[];
  readonly ohms?: readonly [min: number, max: number];
  readonly pot?: number;
  readonly windowPct?: number;
  readonly mostRows: number;
}

/** The Reverse Designer's search, on the circuit as it stands and with only some parts free. */
function searched(problem: Problem, wanted: Wanted, freedom: Freedom, search = cleanSearch): Offer[] {
  const { circuit, empty, aim, series } = problem;
  const {
    resistors,
    farads,
    ohms = [MIN_USUAL_OHMS, MAX_OHMS],
    pot = circuit.pot,
    windowPct = CLOSE_PCT,
    mostRows,
  } = freedom;
  const { rows } = search({
    ...wanted,
    setup: circuit,
    aim,
    series,
    windowPct,
    mostRows,
    pot: { ...circuit, pot },
    resistors: recordOf(['r1', 'r2'], (name) =>
      resistors.includes(name) ? standardValues(series, ohms[0], ohms[1]) : [circuit[name]],
    ),
    capacitors: farads?.map((c) => ({ c, dielectric: withParts(circuit, { c }).dielectric })) ?? [circuit],
  });
  return rows.map(({ circuit: { topology, r1, r2, c } }) => {
    const wired =
      topology === circuit.topology
        ? problem
        : problemOf(
            { circuit: { ...circuit, topology }, empty: [...empty, ...topology.resistors] },
            aim,
            series,
          );
    return wired.offer({ r1, r2, pot, ...(farads && { c }) });
  });
}

/** Tries thrifty resistors first, since the search ranks by error alone. */
function thriftyFirst(problem: Problem, wanted: Wanted, freedom: Freedom): Offer[] {
  const thrifty = searched(problem, wanted, { ...freedom, ohms: [LEAST_THRIFTY_OHMS, 1e6] });
  return thrifty.length > 0 ? thrifty : searched(problem, wanted, freedom);
}

/** Each resistor alone, and both. A circuit's own pot may have to give way to a smaller one. */
export function onFittedC(problem: Problem, wanted: Wanted): Offer[] {
  const { circuit, empty } = problem;
  const { resistors: all, ownPot } = circuit.topology;
  const sets = [...all.map((name) => [name]), ...(all.length > 1 ? [all] : [])].filter((set) =>
    empty.every((part) => set.some((name) => name === part)),
  );
  const smaller = ownPot
    ? POTS.filter((pot) => pot < circuit.pot)
        .slice(-4)
        .reverse()
    : [];
  for (const pot of [circuit.pot, ...smaller]) {
    const offers = sets.flatMap((resistors) =>
      thriftyFirst(problem, wanted, { resistors, pot, mostRows: 1 }),
    );
    if (offers.length > 0) return offers;
  }
  return [];
}

export function onFittedResistors(problem: Problem, wanted: Wanted): Offer[] {
  if (problem.empty.some((part) => part !== 'c')) return [];
  const exact = crossing((c) => problem.cycle({ c }), cycleOf(wanted.target), ...limitsOf('c'));
  return searched(problem, wanted, {
    resistors: [],
    farads: neighbours(exact, 'E12', ...limitsOf('c')),
    windowPct: WIDE_PCT,
    mostRows: 1,
  });
}

/** Every part, on the capacitors that put the resistors near the middle of their range. */
export function onLikelyParts(problem: Problem, wanted: Wanted): Offer[] {
  const { oneShot, resistors } = problem.circuit.topology;
  const phases = phasesOf(wanted.target);
  const tau = phases
    ? Math.sqrt(phases.high * phases.low) / Math.LN2
    : cycleOf(wanted.target) / (oneShot ? Math.log(3) : 2 * Math.LN2);
  const farads = sort(standardValues('E6', 1e-9, MOST_HANDY_FARADS), (c) =>
    Math.abs(Math.log((c * COMFORTABLE_OHMS) / tau)),
  ).slice(0, LIKELY_CAPACITORS);
  return thriftyFirst(problem, wanted, { resistors, farads, mostRows: MOST_ROWS });
}

/** Every part and every capacitor, with the warnings or the miss that cannot be avoided. */
export const onAnyParts = (problem: Problem, wanted: Wanted): Offer[] =>
  searched(
    problem,
    wanted,
    {
      resistors: problem.circuit.topology.resistors,
      farads: standardValues('E12', ...limitsOf('c')),
      windowPct: WIDE_PCT,
      mostRows: MOST_ROWS,
    },
    reverseSearch,
  );
