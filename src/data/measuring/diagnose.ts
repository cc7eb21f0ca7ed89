import { groups, sort } from 'd3-array';
import type { Circuit } from '../../types/circuit';
import type { Diagnosis, Reading, Suspect, SuspectName } from '../../types/measuring';
import type { Parasitics } from '../../types/physics';
import { tolerancePctOf } from '../parts/capacitors';
import { MAX_FARADS, MIN_FARADS, PART_NAMES } from '../parts/timingParts';
import { crossing } from '../solving/roots';
import { controlTooLow } from '../timer/levels';
import { parasiticsOf } from '../timer/parasitics';
import { realModel } from '../timer/realParts';
import { cycleOf } from '../timer/target';
import { cycleTime, dutyPct } from '../timer/times';
import { soundLeakSiemens } from '../warnings/leakage';
import { type Fit, fitOf, fits, isMatch, misfit } from './fit';
import { asMeasured, type Mistake, mistakesOf, wiringMistakes } from './mistakes';

/** A reading may imply a capacitor up to this factor outside the Designer's range. */
const BEYOND_RANGE = 10;
/** A held trigger explains a pulse within this share of its stated length. */
const TRIGGER_MATCH = 0.1;
/** A reading at the edge of what tolerance allows counts as this many steps of rarity. */
const MISFIT_WEIGHT = 2;
/** Nobody holds a button for longer than this by chance. */
const LONGEST_PRESS_S = 5;
/** A chip whose delays or output move the period by more than this is a suspect, since they differ from part to part. */
const CHIP_SHARE = 0.2;
/** What the resistors and the meter may add to C's tolerance. */
const OTHER_TOLERANCE = 0.1;

const named = (name: SuspectName, when = true): Suspect[] => (when ? [{ name, parts: [] }] : []);

function capacitanceFor(circuit: Circuit, cycle: number): number | undefined {
  const { times } = realModel(circuit);
  const curve = (c: number): number => cycleTime(circuit.topology, times({ ...circuit, c }));
  const farads = crossing(curve, cycle, MIN_FARADS / BEYOND_RANGE, MAX_FARADS * BEYOND_RANGE);
  return Math.abs(curve(farads) / cycle - 1) < 1e-3 ? Number(farads.toPrecision(4)) : undefined;
}

function restsOnChip(circuit: Circuit): boolean {
  const cycleWith = (parasitics: Parasitics): number =>
    cycleTime(circuit.topology, realModel(circuit, parasitics).times(circuit));
  const typical = parasiticsOf(circuit);
  const ideal = {
    ...typical,
    triggerDelay: 0,
    thresholdDelay: 0,
    output: undefined,
  };
  return cycleWith(typical) / cycleWith(ideal) > 1 + CHIP_SHARE;
}

const fitWithin = (circuit: Circuit, reading: Reading, leakSiemens?: number): Fit | undefined =>
  fitOf(circuit, tolerancePctOf(circuit) / 100, reading, leakSiemens);

/** The mistakes that explain the reading within tolerance and better than `toBeat`, the likeliest first. */
function fitting(mistakes: readonly Mistake[], reading: Reading, toBeat = Infinity): Mistake[] {
  const scored = mistakes.flatMap((mistake) => {
    const fit = fitWithin(mistake.circuit, reading, mistake.leakSiemens);
    return fits(fit) && misfit(fit) < toBeat
      ? [{ mistake, score: mistake.rarity + MISFIT_WEIGHT * misfit(fit) }]
      : [];
  });
  return sort(scored, ({ score }) => score).map(({ mistake }) => mistake);
}

/** One entry for each kind of mistake, with the best value for each part. */
const suspectsAmong = (mistakes: readonly Mistake[]): Suspect[] =>
  groups(mistakes, ({ name }) => name).map(([name, own]) => ({
    name,
    parts: PART_NAMES.flatMap((part) => {
      const value = own.find((mistake) => mistake.part === part)?.value;
      return value === undefined ? [] : [{ part, value }];
    }),
  }));

/** What a bench reading says about a build. It never finds C at fault, since no reading proves a resistor right. */
export function diagnose(designed: Circuit, reading: Reading): Diagnosis {
  if (controlTooLow(designed)) return { finding: 'check', objection: 'control', suspects: [] };
  const { topology, trigger } = designed;
  const released = { ...designed, trigger: undefined };
  const circuit = asMeasured(released);
  const cycle = cycleOf(reading);
  const outlastsPulse = (time = 0): boolean =>
    topology.triggerHolds === true && time > realModel(circuit).times(circuit).high;
  const onBriefTrigger = outlastsPulse(trigger);
  const impliedC = capacitanceFor(circuit, cycle);
  if (onBriefTrigger && Math.abs(cycle / trigger! - 1) < TRIGGER_MATCH)
    return { finding: 'check', objection: 'trigger', suspects: [] };

  const sound = { finding: 'sound', onBriefTrigger, impliedC } as const;
  if (isMatch(circuit, reading)) return { ...sound, matches: true, suspects: named('tolerance') };

  const onChip = restsOnChip(circuit);
  // A measured C already holds whatever its leak added.
  const leaks = [0, designed.measuredC ? 0 : soundLeakSiemens(circuit)];
  const fit = [...new Set(leaks)].map((siemens) => fitWithin(circuit, reading, siemens)).find(fits);
  // Where the chip sets much of the period, a small miss takes a large change in C.
  const furthest = onChip ? tolerancePctOf(circuit) / 100 + OTHER_TOLERANCE : Infinity;
  if (fits(fit) && impliedC && Math.abs(impliedC / circuit.c - 1) <= furthest) {
    const better = fitting(wiringMistakes(circuit), reading, misfit(fit));
    return { ...sound, suspects: [...named('tolerance'), ...suspectsAmong(better)] };
  }

  const implied = impliedC === undefined ? undefined : { ...circuit, c: impliedC };
  const objection = implied ? (fits(fitOf(implied, 0, reading)) ? undefined : 'duty') : 'noCapacitor';
  const mistakes = fitting(mistakesOf(released, reading, objection ? undefined : impliedC), reading);
  const held = named('trigger', trigger === undefined && outlastsPulse(cycle));
  const isTenfold = ({ name, part, value }: Mistake): boolean =>
    name === 'decade' && Math.round(value! / circuit[part!]) === 10;
  const heldFirst = cycle < LONGEST_PRESS_S && !mistakes.some(isTenfold);
  const causes = heldFirst ? [...held, ...suspectsAmong(mistakes)] : [...suspectsAmong(mistakes), ...held];
  return {
    finding: 'check',
    impliedC,
    objection,
    expectedDuty: implied && dutyPct(realModel(implied).times(implied)),
    suspects: [...causes, ...named('chip', onChip), ...named('load')],
  };
}

/** The capacitance that the user may take, once they have checked the rest. */
export const usableC = ({ matches, objection, impliedC }: Diagnosis): number | undefined =>
  matches || objection ? undefined : impliedC;
