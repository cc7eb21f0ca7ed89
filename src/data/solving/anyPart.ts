import { sum } from 'd3-array';
import type { Parts } from '../../types/circuit';
import type { Offer } from '../../types/solve';
import type { Target } from '../../types/target';
import { TOPOLOGIES } from '../circuits/table';
import { MAX_OHMS, MIN_USUAL_OHMS, NO_PARTS } from '../parts/timingParts';
import type { ResistorLists } from '../search/boxes';
import { errorBound } from '../search/ranking';
import { cycleOf, phasesOf } from '../timer/target';
import { dutyPct } from '../timer/times';
import { recordOf } from '../values/recordOf';
import { POTS, snap, standardValues, twoInSeries } from '../values/series';
import { bestOffers, capacitorsFor, type Demand, type Family, resistorListsFor } from './bestOffers';
import { proportionateOhms, totalOhms } from './dimmerRange';
import { solvePart } from './onePart';
import { ANY_DUTY, openDutyOf } from './openDuty';
import { solvePair } from './pair';
import { changesSomething, CLOSE_PCT, missPct, type Problem, problemOf, WIDE_PCT } from './problem';
import { reachOf } from './resistorLimits';
import { wiperChange } from './wiper';

/** For a target that is too fast for any pot with its resistors in proportion. */
const SMALL_POT = 5e3;

/** Each capacitor, with the series pot and without it. For a duty under its least, the circuit may also gain a diode. */
function familiesOf(problem: Problem, target: Target, values: ResistorLists): Family[] {
  const { circuit, empty, aim, series, builtC } = problem;
  const { topology, potOn } = circuit;
  const phases = phasesOf(target);
  const leastDuty = dutyPct(problem.models.formula.times({ ...NO_PARTS, r2: 1, c: 1 }));
  const cure =
    phases && dutyPct(phases) < leastDuty && topology.lowDutyCure && TOPOLOGIES[topology.lowDutyCure];
  const cured =
    cure &&
    problemOf({ circuit: { ...circuit, topology: cure }, empty: [...empty, ...cure.resistors] }, aim, series);
  return (cured ? [problem, cured] : [problem]).flatMap((wired) => {
    const reach = reachOf(wired, target, openDutyOf(problem).ranges);
    return [...new Set([circuit.pot, 0])].flatMap((pot) => {
      const lists = resistorListsFor(problem, values, pot ? potOn : undefined);
      return capacitorsFor(problem).map((c) => ({
        wired,
        c,
        pot,
        potOn,
        lists,
        limits: reach(c ?? builtC, pot),
      }));
    });
  });
}

/** Each pot with its resistors in proportion, which keep its ends. On the fitted pot or C, any resistors may serve. */
function dimmerFamiliesOf(problem: Problem, target: Target, values: ResistorLists): Family[] {
  const { circuit, builtC } = problem;
  const lists = resistorListsFor(problem, values);
  const [capacitors, reach] = [capacitorsFor(problem), reachOf(problem, target, ANY_DUTY)];
  const phases = phasesOf(target);
  const [least = 0, most = 100] = problem.fitted().ends.map(dutyPct);
  const inRange = !phases || (dutyPct(phases) >= least && dutyPct(phases) <= most);
  return [...new Set([circuit.pot, ...POTS])].flatMap((pot) => {
    const inProportion = recordOf(['r1', 'r2'], (name) => proportionateOhms(circuit, pot, name));
    return capacitors.flatMap((c): Family[] => {
      // By the formula, the shares of the period that the pot takes, and the pot with resistors in proportion.
      const travel = (Math.LN2 * (c ?? builtC) * pot) / cycleOf(target);
      const whole = (travel * totalOhms(circuit)) / circuit.pot;
      const keepsEnds = inRange && whole > 0.5 && whole < 1.3;
      const mayServe =
        (!c && pot === circuit.pot) ||
        ((!c || pot === circuit.pot || pot === SMALL_POT) && travel > 0.2 && travel < 1.3);
      if (!keepsEnds && !mayServe) return [];
      const family = { wired: problem, c, pot, potOn: circuit.potOn, lists };
      return [
        ...(keepsEnds ? [{ ...family, limits: inProportion }] : []),
        ...(mayServe ? [{ ...family, limits: reach(c ?? builtC, pot), travel, cramped: true }] : []),
      ];
    });
  });
}

function demandOf(problem: Problem, target: Target, windowPct: number): Demand {
  const { topology, wiper } = problem.circuit;
  const phases = phasesOf(target);
  if (!topology.ownPot || !phases) {
    const duties = openDutyOf(problem).ranges;
    const probes = [{ wiper, leastError: errorBound(target, topology, duties) }];
    return { probes, windowPct, offer: (wired, changes) => wired.offer(changes) };
  }
  // A dimmer's wiper sets the duty, which must therefore lie between its ends.
  const duty = dutyPct(phases);
  return {
    probes: [
      { wiper: duty / 100, leastError: errorBound({ ...target, duty: undefined }, topology, ANY_DUTY) },
      { wiper: 0, leastError: (least) => (dutyPct(least) > duty ? Infinity : 0) },
      { wiper: 1, leastError: (_, most) => (dutyPct(most) < duty ? Infinity : 0) },
    ],
    windowPct,
    offer(wired: Problem, changes: Partial<Parts>) {
      const offer = wired.offer(wiperChange(wired, target, changes));
      return missPct(target, offer) <= windowPct ? offer : undefined;
    },
  };
}

/** The exact resistors, each made of two standard ones. */
function inSeries(problem: Problem, target: Target): Offer[] {
  const phases = phasesOf(target);
  const { exact } = phases
    ? solvePair(problem, phases)
    : solvePart(problem, problem.circuit.topology.resistors.at(-1)!, cycleOf(target));
  if (!exact) return [];
  const buildable = (ohms: number): number => {
    const single = snap(ohms, problem.series);
    return Math.abs(single / ohms - 1) < 0.01
      ? single
      : Number(sum(twoInSeries(ohms, problem.series) ?? [single]).toPrecision(12));
  };
  return [problem.offer(recordOf(exact.changed, (part) => buildable(exact.circuit[part])))];
}

const firstFound = (searches: (() => Offer[])[]): Offer[] =>
  searches.reduce((found: Offer[], next) => (found.length > 0 ? found : next()), []);

/** Standard parts for a target, with any part free to change. The best comes first. */
export function solveAny(problem: Problem, asked: Target): Offer[] {
  const { circuit, empty, measured } = problem;
  const { ownPot } = circuit.topology;
  const { kept } = openDutyOf(problem);
  const target: Target =
    asked.duty || !kept ? asked : { ...asked, duty: { quantity: 'percent', value: kept } };
  const all = standardValues(problem.series, MIN_USUAL_OHMS, MAX_OHMS);
  const families = (ownPot ? dimmerFamiliesOf : familiesOf)(problem, target, { r1: all, r2: all });
  const within = (windowPct: number, among = families): Offer[] =>
    bestOffers(problem, among, demandOf(problem, target, windowPct));

  // A row may keep the warnings that the fitted parts already have.
  const livedWith = problem.fitted().warnings.map(({ code }) => code);
  const serving = (offers: Offer[], goal = target): Offer[] =>
    offers.filter(
      (offer) =>
        changesSomething(offer) &&
        missPct(goal, offer) <= CLOSE_PCT &&
        offer.warnings.every(({ code }) => livedWith.includes(code)),
    );

  const standard = [CLOSE_PCT, WIDE_PCT, Infinity].map((windowPct) => () => within(windowPct));
  const onMeasuredC = [
    () =>
      serving(
        within(
          CLOSE_PCT,
          families.filter(({ c }) => !c),
        ),
      ),
    () => serving(inSeries(problem, target)),
  ];
  // A measured C stays while any resistors reach the target. Those move a dimmer's ends, so there a new C is offered too.
  const keeping = measured ? firstFound(onMeasuredC).slice(0, ownPot ? 1 : undefined) : [];
  const others = keeping.length > 0 && !ownPot ? [] : firstFound(standard);
  const rows = [...keeping, ...others.filter(({ changed }) => keeping.length === 0 || changed.includes('c'))];
  const turned =
    circuit.pot > 0 && empty.length === 0 ? serving([problem.offer(wiperChange(problem, asked))], asked) : [];
  return [...turned, ...rows.filter(({ changed }) => turned.length === 0 || changed.join() !== 'wiper')];
}
