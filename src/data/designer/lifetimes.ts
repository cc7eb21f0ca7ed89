import { shallow } from 'zustand/vanilla/shallow';
import type { PartName } from '../../types/circuit';
import type { CircuitForm, DesignerForm } from '../../types/forms';
import type { Entry, Quantity, Series } from '../../types/values';
import { forEachCircuit } from '../circuits/table';
import { OPTIONAL_INPUT_NAMES, OPTIONAL_INPUTS } from '../forms/optionalInputs';
import { NO_SIGNAL } from '../forms/signal';
import { snappingFor } from '../forms/stops';
import { withoutCapacitor } from '../forms/tolerance';
import { dielectricOf, successionOf } from '../parts/capacitors';
import { PART_NAMES, quantityOf } from '../parts/timingParts';
import { valueOf } from '../values/entry';
import { parseEntry } from '../values/parse';
import { snap } from '../values/series';
import { capacitorOf, faradsOf, loadChoices } from './form';

/** All that something rests on. It ends when any of this changes. */
type Basis = (own: CircuitForm) => unknown[];

/** By value, so that retyping 10 kΩ as 10000 changes nothing. */
const valueIn = (entry: Entry, quantity: Quantity, series: Series = 'none'): number | string => {
  const value = valueOf(parseEntry(entry, quantity));
  return value ? snap(value, series) : (value ?? entry.text);
};

const partIn = (own: CircuitForm, part: PartName): number | string =>
  valueIn(own[part], quantityOf(part), snappingFor(part, own.series));

const timingParts: Basis = (own) => [
  ...PART_NAMES.map((part) => partIn(own, part)),
  own.pot.text && own.potOn,
];

const build: Basis = (own) => [
  ...timingParts(own),
  ...OPTIONAL_INPUT_NAMES.map((name) => valueIn(own[name], OPTIONAL_INPUTS[name].quantity)),
  valueIn(own.wiper, 'percent'),
  ...Object.values(loadChoices(own)),
  dielectricOf(capacitorOf(own)),
  valueIn(own.vcc, 'voltage'),
  own.chipId,
  own.half,
];

const design: Basis = (own) => [
  ...build(own),
  own.measuredC,
  own.lead,
  own.series,
  JSON.stringify(own.tolerances),
];

interface Lifetime {
  readonly name: keyof CircuitForm;
  readonly basis: Basis;
  /** What is left when it ends. */
  readonly ended?: unknown;
}

const LIFETIMES: readonly Lifetime[] = [
  { name: 'goal', basis: timingParts },
  { name: 'reading', basis: build, ended: NO_SIGNAL },
];

const holds = (basis: Basis, one: CircuitForm, other: CircuitForm): boolean =>
  one === other || shallow(basis(one), basis(other));

function withOwnCapacitor(old: CircuitForm, own: CircuitForm): CircuitForm {
  if (own.c === old.c && own.dielectric === old.dielectric && own.formerC === undefined) return own;
  const farads = faradsOf(own);
  const formerC = old.formerC ?? faradsOf(old) ?? farads ?? 0;
  // On the way to 470 nF lies 470, which is in µF and must not cost the kind.
  const settled = own.c.draft ? undefined : farads;
  const { dielectric, sameKind, samePart } = successionOf(
    { c: formerC, dielectric: old.dielectric },
    { c: settled ?? formerC, dielectric: own.dielectric },
  );
  return {
    ...own,
    dielectric,
    formerC: settled ? undefined : formerC || undefined,
    measuredC: samePart && farads === formerC ? own.measuredC : undefined,
    tolerances: sameKind ? own.tolerances : withoutCapacitor(own.tolerances),
  };
}

/**
 * Ends all that a change has left without its basis. Every change passes through here, so none has to clear
 * anything itself. What a change sets anew stands, as the goal does when Solve changes the parts.
 */
export function reconciled(before: DesignerForm, after: DesignerForm): DesignerForm {
  const circuits = forEachCircuit((id) => {
    const [old, own] = [before.circuits[id], after.circuits[id]];
    if (own.generation !== old.generation) return own;
    return LIFETIMES.reduce(
      (left, { name, basis, ended }) =>
        own[name] === ended || own[name] !== old[name] || holds(basis, old, own)
          ? left
          : { ...left, [name]: ended },
      withOwnCapacitor(old, own),
    );
  });
  return { ...after, circuits };
}

const OUTSIDE_UNDO: readonly Lifetime[] = [
  ...LIFETIMES,
  { name: 'solve', basis: () => [] },
  { name: 'designId', basis: design },
];

/** A circuit from the undo history. What is no step of its own stays as it is now, wherever it still applies. */
export function restored(now: CircuitForm, then: CircuitForm): CircuitForm {
  if (then.generation !== now.generation) return then;
  return OUTSIDE_UNDO.reduce(
    (merged, { name, basis }) =>
      then[name] !== now[name] && holds(basis, now, then) ? { ...merged, [name]: now[name] } : merged,
    then,
  );
}
