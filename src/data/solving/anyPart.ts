import { groups, min, sort, sum } from 'd3-array';
import type { Offer } from '../../types/solve';
import type { Target } from '../../types/target';
import { discomfort, ERROR_RESOLUTION, worstMiss } from '../search/ranking';
import { isPart } from '../timer/parts';
import { cycleOf, phasesOf } from '../timer/target';
import { cycleTime } from '../timer/times';
import { STANDING_WARNINGS } from '../timer/warnings';
import { recordOf } from '../values/recordOf';
import { snap, twoInSeries } from '../values/series';
import { openDutyOf } from './duty';
import { solvePart } from './onePart';
import { solvePair } from './pair';
import { changesSomething, CLOSE_PCT, MOST_ROWS, type Problem } from './problem';
import { scaledChanges } from './scaled';
import {
  LEAST_THRIFTY_OHMS,
  MOST_HANDY_FARADS,
  onAnyParts,
  onFittedC,
  onFittedResistors,
  onLikelyParts,
  WIDE_PCT,
} from './searched';
import { wiperChange } from './wiper';

export const missPct = (target: Target, { circuit, times }: Offer): number =>
  Math.abs(worstMiss(target, circuit.topology, times).pct);

const bringsAwkwardPart = ({ circuit, changed }: Offer): boolean =>
  changed.some((part) =>
    part === 'c' ? circuit.c > MOST_HANDY_FARADS : part !== 'wiper' && circuit[part] < LEAST_THRIFTY_OHMS,
  );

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

/** Standard parts for a target, with any part free to change. The best comes first. */
export function solveAny(problem: Problem, asked: Target): Offer[] {
  const { circuit, empty, measured } = problem;
  const { ownPot } = circuit.topology;
  const { kept, ranges } = openDutyOf(problem);
  const target: Target =
    asked.duty || !kept || ownPot ? asked : { ...asked, duty: { quantity: 'percent', value: kept } };
  const wanted = { target, duties: ranges, tolerated: STANDING_WARNINGS };
  const fitted = problem.fitted();
  // A warning that the build has already is no reason to take it apart.
  const livedWith = fitted.warnings.map(({ code }) => code);
  const serves =
    (goal: Target) =>
    (offer: Offer): boolean =>
      missPct(goal, offer) <= CLOSE_PCT && offer.warnings.every(({ code }) => livedWith.includes(code));

  const turned =
    circuit.pot > 0 && empty.length === 0
      ? [problem.offer(wiperChange(problem, asked))].filter(serves(asked))
      : [];
  const tierOf = (offer: Offer): number => {
    const miss = missPct(target, offer);
    if (miss > WIDE_PCT + ERROR_RESOLUTION) return 3;
    return offer.warnings.length > 0 ? 2 : Number(miss > CLOSE_PCT + ERROR_RESOLUTION);
  };

  function onMeasuredC(): Offer[] {
    const standard = onFittedC(problem, { ...wanted, tolerated: [...STANDING_WARNINGS, ...livedWith] });
    return standard.length > 0 ? standard : inSeries(problem, target).filter(serves(target));
  }

  function candidates(): Offer[] {
    if (ownPot) return scaledChanges(problem, target).map(problem.offer);
    const near = [onFittedC, onFittedResistors, onLikelyParts].flatMap((find) => find(problem, wanted));
    return near.some((offer) => tierOf(offer) === 0) ? near : [...near, ...onAnyParts(problem, wanted)];
  }

  function ranked(offers: Offer[]): Offer[] {
    const tier = min(offers, tierOf);
    const best = offers.filter(
      (offer) => tierOf(offer) === tier && cycleTime(circuit.topology, offer.times) < Infinity,
    );
    return tier === 0
      ? sort(
          best,
          bringsAwkwardPart,
          ({ changed }) => changed.filter(isPart).length,
          (offer) => discomfort(offer.circuit),
        )
      : sort(
          best,
          ({ warnings }) => (tier === 3 ? 0 : warnings.length),
          (offer) => missPct(target, offer),
        );
  }

  const keeping = measured ? onMeasuredC() : [];
  // Resistors narrow the range of a circuit's own pot, so there a new C stays on offer.
  const others = keeping.length > 0 && !ownPot ? [] : candidates();
  const rows = [...turned, ...ranked(keeping), ...ranked(others)].filter(changesSomething);
  return groups(rows, (offer) => offer.changed.map((part) => `${part} ${offer.circuit[part]}`).join())
    .slice(0, MOST_ROWS)
    .map(([, [first]]) => first!);
}
