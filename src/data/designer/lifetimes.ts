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

/** The values that a field depends on. A reading, for one, is only true of the build that it was taken from. */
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
  /** Its value once cleared. */
  readonly cleared?: unknown;
}

const LIFETIMES: readonly Lifetime[] = [
  { name: 'goal', basis: timingParts },
  { name: 'reading', basis: build, cleared: NO_SIGNAL },
];

const isUnchanged = (basis: Basis, one: CircuitForm, other: CircuitForm): boolean =>
  one === other || shallow(basis(one), basis(other));

/** When C or its kind changes, clears what described the old capacitor: its measured value, tolerance and tempco. */
function withOwnCapacitor(old: CircuitForm, own: CircuitForm): CircuitForm {
  if (own.c === old.c && own.dielectric === old.dielectric && own.formerC === undefined) return own;
  const farads = faradsOf(own);
  const formerC = old.formerC ?? faradsOf(old) ?? farads ?? 0;
  // While 470 nF is being typed, 470 reads as 470 µF. So only a finished value can reset the kind.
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
 * Clears the goal, the reading and C's details where an edit has changed what they depend on. A field that the
 * same edit sets is kept. A circuit that was replaced whole, and so has a new `generation`, is left as it came.
 */
export function reconciled(before: DesignerForm, after: DesignerForm): DesignerForm {
  const circuits = forEachCircuit((id) => {
    const [old, own] = [before.circuits[id], after.circuits[id]];
    if (own.generation !== old.generation) return own;
    return LIFETIMES.reduce(
      (left, { name, basis, cleared }) =>
        own[name] === cleared || own[name] !== old[name] || isUnchanged(basis, old, own)
          ? left
          : { ...left, [name]: cleared },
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

/**
 * Undo's result. Typing a target or a reading, and saving, are not undo steps, so each keeps its present value
 * if it is still true of the older circuit. Otherwise the older value returns, as a reading does after a slip of R1.
 */
export function restored(now: CircuitForm, then: CircuitForm): CircuitForm {
  if (then.generation !== now.generation) return then;
  return OUTSIDE_UNDO.reduce(
    (merged, { name, basis }) =>
      then[name] !== now[name] && isUnchanged(basis, now, then) ? { ...merged, [name]: now[name] } : merged,
    then,
  );
}
