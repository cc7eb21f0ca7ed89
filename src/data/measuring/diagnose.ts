import { sort } from 'd3-array';
import type { Circuit } from '../../types/circuit';
import type { Diagnosis, Suspect } from '../../types/measuring';
import type { Target } from '../../types/target';
import { crossing } from '../solving/roots';
import { tolerancePctOf } from '../timer/capacitors';
import { controlTooLow } from '../timer/levels';
import { MAX_FARADS, MIN_FARADS } from '../timer/parts';
import { realModel } from '../timer/realParts';
import { cycleOf } from '../timer/target';
import { cycleTime, dutyPct } from '../timer/times';
import { fitOf, fits } from './fit';
import { mistakesOf } from './mistakes';

/** A reading may imply a capacitor up to this factor outside the Designer's range. */
const BEYOND_RANGE = 10;
/** A held trigger explains a pulse within this share of its stated length. */
const TRIGGER_MATCH = 0.1;
/** A reading at the edge of what tolerance allows counts as this many steps of rarity. */
const MISFIT_WEIGHT = 2;

function capacitanceFor(circuit: Circuit, cycle: number): number | undefined {
  const { times } = realModel(circuit);
  const curve = (c: number): number => cycleTime(circuit.topology, times({ ...circuit, c }));
  const farads = crossing(curve, cycle, MIN_FARADS / BEYOND_RANGE, MAX_FARADS * BEYOND_RANGE);
  return Math.abs(curve(farads) / cycle - 1) < 1e-3 ? Number(farads.toPrecision(4)) : undefined;
}

/** Each kind of mistake that fits the reading, by its best instance. */
function fittingMistakes(circuit: Circuit, reading: Target, tolerance: number, impliedC?: number): Suspect[] {
  const scored = mistakesOf(circuit, impliedC).flatMap(
    ({ circuit: built, leakSiemens, rarity, ...suspect }) => {
      const fit = fitOf(built, tolerance, reading, leakSiemens);
      return fits(fit) ? [{ suspect, score: rarity + MISFIT_WEIGHT * (fit.cycle ** 2 + fit.duty ** 2) }] : [];
    },
  );
  return sort(scored, ({ score }) => score)
    .map(({ suspect }) => suspect)
    .filter(({ name }, index, all) => all.findIndex((other) => other.name === name) === index);
}

/** What a bench reading says about a circuit built with its marked values. */
export function diagnose(designed: Circuit, reading: Target): Diagnosis {
  if (controlTooLow(designed)) return { objection: 'control', suspects: [] };
  const { topology, trigger } = designed;
  const circuit = { ...designed, measuredC: undefined, trigger: undefined };
  const cycle = cycleOf(reading);
  const tolerance = tolerancePctOf(circuit) / 100;
  const impliedC = capacitanceFor(circuit, cycle);
  const nominal = cycleTime(topology, realModel(circuit).times(circuit));
  const sound = fits(fitOf(circuit, tolerance, reading));

  const couldHold = topology.triggerHolds && cycle > nominal;
  if (couldHold && trigger !== undefined && Math.abs(cycle / trigger - 1) < TRIGGER_MATCH)
    return { objection: 'trigger', suspects: [{ name: 'trigger' }] };

  const suspects: Suspect[] = [
    ...(sound ? [{ name: 'tolerance' } as const] : []),
    ...fittingMistakes(circuit, reading, tolerance, impliedC),
    ...(couldHold && !sound && trigger === undefined ? [{ name: 'trigger' } as const] : []),
  ];
  if (impliedC === undefined) return { objection: 'noCapacitor', suspects };

  const implied = { ...circuit, c: impliedC };
  return {
    impliedC,
    objection: fits(fitOf(implied, 0, reading)) ? undefined : 'duty',
    expectedDuty: dutyPct(realModel(implied).times(implied)),
    suspects,
  };
}
