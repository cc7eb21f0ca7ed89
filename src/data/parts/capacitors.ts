import type { Circuit, Dielectric } from '../../types/circuit';

interface CapacitorKind {
  readonly tolerancePct: number;
  /** A rough starting point in ppm/°C, from the change over the rated range. */
  readonly tempco: number;
  readonly tempcoBothWays?: boolean;
  /** Set for a polarised kind: the least that its leakage limit can be. */
  readonly leakFloorAmps?: number;
  readonly losesValueUnderBias?: boolean;
  /** The values in which it is usually sold. */
  readonly minFarads?: number;
  readonly maxFarads?: number;
}

/** The tolerances and a tantalum's leakage floor are assumptions. Ceramic is X7R. */
export const CAPACITOR_KINDS: Readonly<Record<Dielectric, CapacitorKind>> = {
  ceramic: { tolerancePct: 20, tempco: 1500, losesValueUnderBias: true, maxFarads: 100e-6 },
  c0g: { tolerancePct: 5, tempco: 30, tempcoBothWays: true, maxFarads: 100e-9 },
  film: { tolerancePct: 10, tempco: 600, maxFarads: 10e-6 },
  electrolytic: { tolerancePct: 20, tempco: 1000, leakFloorAmps: 3e-6, minFarads: 0.47e-6 },
  tantalum: { tolerancePct: 20, tempco: 1000, leakFloorAmps: 0.5e-6, minFarads: 0.47e-6 },
  other: { tolerancePct: 20, tempco: 200 },
};

export const DIELECTRICS = Object.keys(CAPACITOR_KINDS) as Dielectric[];

type Capacitor = Pick<Circuit, 'c' | 'dielectric'>;

export const dielectricOf = ({ c, dielectric }: Capacitor): Dielectric =>
  dielectric ?? (c > 1e-6 ? 'electrolytic' : 'ceramic');

export const kindOf = (capacitor: Capacitor): CapacitorKind => CAPACITOR_KINDS[dielectricOf(capacitor)];

export const tolerancePctOf = (capacitor: Capacitor & Pick<Circuit, 'cTolPct'>): number =>
  capacitor.cTolPct ?? kindOf(capacitor).tolerancePct;

/** Whether its kind is usually sold in its value. */
export function isUsualValue(capacitor: Capacitor): boolean {
  const { minFarads = 0, maxFarads = Infinity } = kindOf(capacitor);
  return capacitor.c >= minFarads && capacitor.c <= maxFarads;
}

interface Succession {
  /** A chosen kind lasts until the value crosses from inside its usual range to outside. */
  readonly dielectric?: Dielectric;
  /** A tolerance and a tempco belong to one kind, and a measurement to one part. */
  readonly sameKind: boolean;
  readonly samePart: boolean;
}

/** What carries over when a capacitor's value or kind is changed. */
export function successionOf(old: Capacitor, next: Capacitor): Succession {
  const { c } = next;
  const outgrown = next.dielectric === old.dielectric && isUsualValue(old) && !isUsualValue(next);
  const dielectric = outgrown ? undefined : next.dielectric;
  const sameKind = dielectricOf({ c, dielectric }) === dielectricOf(old);
  return { dielectric, sameKind, samePart: sameKind && c === old.c };
}

export const isPolarised = (capacitor: Capacitor): boolean => kindOf(capacitor).leakFloorAmps !== undefined;

/** The usual limit of 0.01·C·V, with the supply standing in for the rating. Other kinds count as tight. */
export function leakageLimit(circuit: Circuit): number {
  const { leakFloorAmps } = kindOf(circuit);
  return leakFloorAmps ? Math.max(leakFloorAmps, 0.01 * circuit.c * circuit.vcc) : 0;
}
