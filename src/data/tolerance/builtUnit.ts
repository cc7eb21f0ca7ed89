import type { Circuit } from '../../types/circuit';
import type { Stall, Times, Timing, TimingModel } from '../../types/timer';
import type { BuiltUnit, Tolerances, Variable } from '../../types/tolerance';
import { wiringOf } from '../circuits/wiring';
import { held } from '../parts/chipCurves';
import { DIODE, diodeAt, diodeOf } from '../parts/diode';
import { fittedParts } from '../parts/timingParts';
import { parasiticsOf } from '../timer/parasitics';
import { realModel } from '../timer/realParts';
import { isOnePercent } from '../values/series';

export const NOMINAL_CELSIUS = 25;

/** Where something sits in its tolerance, from −1 to 1. */
export type Offsets = Readonly<Record<Variable, number>>;
export const allAt = (at: number): Offsets => ({ r1: at, r2: at, pot: at, c: at, chip: at });
export const CENTRED = allAt(0);

export const variablesOf = (circuit: Circuit): Variable[] => [...fittedParts(circuit), 'chip'];

export const chipErrorPct = ({ chip, topology }: Circuit): number =>
  chip.initialErrorPct[topology.oneShot ? 'oneShot' : 'oscillator'];

export const chipDriftPpm = ({ chip, topology, vcc }: Circuit): number | undefined =>
  chip.driftPpm && held(chip.driftPpm[topology.oneShot ? 'oneShot' : 'oscillator'], vcc);

/** A value that is sold only at 1 % is never taken as looser. */
export const resistorTolerancePct = (ohms: number, { rTolPct }: Tolerances): number =>
  rTolPct > 1 && ohms > 0 && isOnePercent(ohms) ? 1 : rTolPct;

export const hasSteeringDiode = (circuit: Circuit): boolean =>
  wiringOf(circuit).parts.some(({ role }) => role === 'steering');

interface UnitModel {
  readonly times: (unit: BuiltUnit) => Times;
  readonly timing: (unit: BuiltUnit) => Timing | Stall;
}

/** The real-parts model, with the steering diodes at each unit's temperature. */
export function unitModel(circuit: Circuit): UnitModel {
  if (!hasSteeringDiode(circuit)) return realModel(circuit);
  const parasitics = parasiticsOf(circuit);
  const models = new Map<number, TimingModel>();
  function at({ celsius }: BuiltUnit): TimingModel {
    if (!models.has(celsius))
      models.set(celsius, realModel(circuit, { ...parasitics, diode: diodeOf(diodeAt(DIODE, celsius)) }));
    return models.get(celsius)!;
  }
  return { times: (unit) => at(unit).times(unit), timing: (unit) => at(unit).timing(unit) };
}

/**
 * Gives the parts of one built unit. `drifts` gives the sign and share of each ± tempco. The chip's own error
 * and drift stretch both phases alike, as more capacitance does.
 */
export function unitsOf(
  nominal: Circuit,
  limits: Tolerances,
): (offsets: Offsets, drifts: Offsets, celsius: number) => BuiltUnit {
  const [r1Pct, r2Pct] = [resistorTolerancePct(nominal.r1, limits), resistorTolerancePct(nominal.r2, limits)];
  const [chipPct, chipPpm] = [chipErrorPct(nominal), chipDriftPpm(nominal) ?? 0];
  return (offsets, drifts, celsius) => {
    const warming = (celsius - NOMINAL_CELSIUS) / 1e6;
    const resistorDrift = Math.abs(limits.tcRppm) * warming;
    const capacitorDrift = limits.tcCppm * (limits.tcCBothWays ? drifts.c : 1) * warming;
    const chip = (1 + (offsets.chip * chipPct) / 100) * (1 + drifts.chip * chipPpm * warming);
    return {
      r1: nominal.r1 * (1 + (offsets.r1 * r1Pct) / 100) * (1 + drifts.r1 * resistorDrift),
      r2: nominal.r2 * (1 + (offsets.r2 * r2Pct) / 100) * (1 + drifts.r2 * resistorDrift),
      pot: nominal.pot * (1 + (offsets.pot * limits.potTolPct) / 100) * (1 + drifts.pot * resistorDrift),
      c: nominal.c * (1 + (offsets.c * limits.cTolPct) / 100) * (1 + capacitorDrift) * chip,
      wiper: nominal.wiper,
      potOn: nominal.potOn,
      celsius,
    };
  };
}
