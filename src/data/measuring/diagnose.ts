import { groups, sort } from 'd3-array';
import type { Circuit } from '../../types/circuit';
import type { Check, Diagnosis, Suspect, SuspectName } from '../../types/measuring';
import type { Parasitics } from '../../types/physics';
import type { Target } from '../../types/target';
import { crossing } from '../solving/roots';
import { tolerancePctOf } from '../timer/capacitors';
import { controlTooLow } from '../timer/levels';
import { parasiticsOf } from '../timer/parasitics';
import { asBuilt, MAX_FARADS, MIN_FARADS, PART_NAMES } from '../timer/parts';
import { realModel } from '../timer/realParts';
import { cycleOf, inTermsOf } from '../timer/target';
import { cycleTime, dutyPct } from '../timer/times';
import { checksOf } from './checks';
import { fitOf, fits } from './fit';
import { asMeasured, type Mistake, mistakesOf } from './mistakes';

/** A reading may imply a capacitor up to this factor outside the Designer's range. */
const BEYOND_RANGE = 10;
/** A held trigger explains a pulse within this share of its stated length. */
const TRIGGER_MATCH = 0.1;
/** A reading at the edge of what tolerance allows counts as this many steps of rarity. */
const MISFIT_WEIGHT = 2;

const MATCH = 0.02;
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

/** The mistakes that fit the reading and have not been checked for, the likeliest first. */
function fittingMistakes(
  circuit: Circuit,
  reading: Target,
  checked: readonly Check[],
  impliedC?: number,
): Mistake[] {
  const scored = mistakesOf(circuit, reading, impliedC)
    .filter(
      ({ part = 'wiring', checks }) => !checked.some((check) => check === part || checks?.includes(check)),
    )
    .flatMap((mistake) => {
      const fit = fitOf(mistake.circuit, tolerancePctOf(mistake.circuit) / 100, reading, mistake.leakSiemens);
      return fits(fit)
        ? [{ mistake, score: mistake.rarity + MISFIT_WEIGHT * (fit.cycle ** 2 + fit.duty ** 2) }]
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

function soundness(built: Circuit, reading: Target, impliedC: number, onChip: boolean): Diagnosis['within'] {
  const asShown = asBuilt(built);
  const shown = cycleTime(built.topology, realModel(built).times(asShown));
  const nearShown = fits(fitOf(asShown, 0, reading));
  if (nearShown && Math.abs(reading.value / inTermsOf(reading, shown) - 1) <= MATCH) return 'match';
  if (built.measuredC) return nearShown ? 'measured' : undefined;
  const tolerance = tolerancePctOf(built) / 100;
  // Where the chip sets much of the period, a small miss takes a large change in C.
  const plausible = !onChip || Math.abs(impliedC / built.c - 1) <= tolerance + OTHER_TOLERANCE;
  return plausible && fits(fitOf(built, tolerance, reading)) ? 'marked' : undefined;
}

/** What a bench reading says about a build, given what has been `checked` on it. */
export function diagnose(designed: Circuit, reading: Target, checked: readonly Check[] = []): Diagnosis {
  if (controlTooLow(designed)) return { finding: 'check', objection: 'control', suspects: [], notes: [] };
  const { topology, trigger } = designed;
  const released = { ...designed, trigger: undefined };
  const circuit = asMeasured(released);
  const cycle = cycleOf(reading);
  const impliedC = capacitanceFor(circuit, cycle);
  const couldHold = topology.triggerHolds === true && cycle > realModel(circuit).times(circuit).high;
  if (couldHold && trigger !== undefined && Math.abs(cycle / trigger - 1) < TRIGGER_MATCH)
    return { finding: 'check', objection: 'trigger', impliedC, suspects: named('trigger'), notes: [] };

  const onChip = restsOnChip(circuit);
  const mistakes = fittingMistakes(released, reading, checked, impliedC);
  const within = impliedC === undefined ? undefined : soundness(released, reading, impliedC, onChip);
  if (within) {
    const unsettled = within === 'match' || reading.duty ? [] : mistakes.filter(({ part }) => !part);
    return {
      finding: 'sound',
      within,
      impliedC,
      suspects: named('tolerance'),
      notes: suspectsAmong(unsettled),
    };
  }

  const implied = impliedC === undefined ? undefined : { ...circuit, c: impliedC };
  const objection = implied ? (fits(fitOf(implied, 0, reading)) ? undefined : 'duty') : 'noCapacitor';
  const held = named('trigger', couldHold && trigger === undefined && !checked.includes('wiring'));
  const isTenfold = ({ name, part, value }: Mistake): boolean =>
    name === 'decade' && Math.round(value! / circuit[part!]) === 10;
  const heldFirst = cycle < LONGEST_PRESS_S && !mistakes.some(isTenfold);
  const causes = heldFirst ? [...held, ...suspectsAmong(mistakes)] : [...suspectsAmong(mistakes), ...held];
  const unmodelled = [...named('chip', onChip), ...named('load')];
  const onlyC =
    mistakes.length > 0 && mistakes.every(({ part }) => part === 'c') && held.length === 0 && !onChip;
  const cleared = !objection && checksOf(circuit).every((check) => checked.includes(check));
  return {
    finding: cleared || (onlyC && !objection) ? 'capacitor' : 'check',
    impliedC,
    objection,
    expectedDuty: implied && dutyPct(realModel(implied).times(implied)),
    suspects: cleared ? causes : [...causes, ...unmodelled],
    notes: cleared ? unmodelled : [],
  };
}
