import type { Circuit, CircuitId, Dielectric, Parts } from '../../types/circuit';
import type { CircuitForm, DesignerField, DesignerForm } from '../../types/forms';
import type { Settings } from '../../types/saved';
import type { Entry, Series } from '../../types/values';
import { CIRCUIT_IDS, FIRST_CIRCUITS, TOPOLOGIES } from '../circuits/table';
import { entryOf, readField, valueOf } from '../values/entry';
import { circuitFormOf, circuitIdOf, topologyOf } from './designer';
import { CAPACITOR } from './rules';

type Defaults = Pick<Settings, 'defaultChipId' | 'defaultSeries'>;

const entriesOf = (parts: Parts & Partial<Circuit>): Omit<CircuitForm, 'series' | 'tolerances'> => ({
  r1: entryOf(parts.r1 || undefined, 'resistance'),
  r2: entryOf(parts.r2 || undefined, 'resistance'),
  pot: entryOf(parts.pot || undefined, 'resistance'),
  c: entryOf(parts.c, 'capacitance'),
  wiper: entryOf(100 * parts.wiper, 'percent'),
  vctl: entryOf(parts.vctl, 'voltage'),
  trigger: entryOf(parts.trigger, 'time'),
  potOn: parts.potOn,
  dielectric: parts.dielectric,
  measuredC: parts.measuredC,
});

const forEachCircuit = (make: (id: CircuitId) => CircuitForm): DesignerForm['circuits'] =>
  Object.fromEntries(CIRCUIT_IDS.map((id) => [id, make(id)])) as DesignerForm['circuits'];

export const startingForm = ({ defaultChipId, defaultSeries }: Defaults): DesignerForm => ({
  mode: 'astable',
  chipId: defaultChipId,
  half: 'A',
  vcc: entryOf(9, 'voltage'),
  lead: 'formula',
  tabs: FIRST_CIRCUITS,
  circuits: forEachCircuit((id) => ({
    ...entriesOf(TOPOLOGIES[id].defaults),
    series: defaultSeries,
    tolerances: {},
  })),
});

export const withSeriesEverywhere = (form: DesignerForm, series: Series): DesignerForm => ({
  ...form,
  circuits: forEachCircuit((id) => ({ ...form.circuits[id], series })),
});

/** Changes the chosen circuit's own fields. */
export const withOwn = (form: DesignerForm, changes: Partial<CircuitForm>): DesignerForm => ({
  ...form,
  circuits: { ...form.circuits, [circuitIdOf(form)]: { ...circuitFormOf(form), ...changes } },
});

/** A measurement belongs to one capacitor, so changing C ends it. */
export function withEntry(form: DesignerForm, field: DesignerField, entry: Entry): DesignerForm {
  if (field === 'vcc') return { ...form, vcc: entry };
  const { c, measuredC } = circuitFormOf(form);
  const farads = (text: Entry): number | undefined => valueOf(readField(text, CAPACITOR));
  const ends = measuredC !== undefined && field === 'c' && farads(entry) !== farads(c);
  return withOwn(form, { [field]: entry, measuredC: ends ? undefined : measuredC });
}

/** The tempco follows the new kind, even if one was typed for the old. */
export function withDielectric(form: DesignerForm, dielectric: Dielectric): DesignerForm {
  const { tcCppm: _, ...tolerances } = circuitFormOf(form).tolerances;
  return withOwn(form, { dielectric, tolerances });
}

export function showing(form: DesignerForm, id: CircuitId): DesignerForm {
  const { mode } = TOPOLOGIES[id];
  return { ...form, mode, tabs: { ...form.tabs, [mode]: id } };
}

/** Switches circuit within a tab. The series comes along, and so do the parts where both circuits have the same. */
export function withTopology(form: DesignerForm, id: CircuitId): DesignerForm {
  const own = circuitFormOf(form);
  return withOwn(
    showing(form, id),
    TOPOLOGIES[id].defaults === topologyOf(form).defaults ? own : { series: own.series },
  );
}

/** Opens a whole circuit on its tab. The other tabs keep their parts. */
export function withCircuit(form: DesignerForm, circuit: Circuit, rest: Partial<CircuitForm>): DesignerForm {
  const { topology, chip, half, vcc } = circuit;
  const shared = { ...showing(form, topology.id), chipId: chip.id, half, vcc: entryOf(vcc, 'voltage') };
  return withOwn(shared, { ...entriesOf(circuit), ...rest });
}

/** The fields in which two values differ, as the first has them. */
function differing<Value extends object>(before: Value, after: Value): Partial<Value> {
  const keys = Object.keys({ ...before, ...after }) as (keyof Value)[];
  const changed = keys.filter((key) => JSON.stringify(before[key]) !== JSON.stringify(after[key]));
  return Object.fromEntries(changed.map((key) => [key, before[key]])) as Partial<Value>;
}

/** Takes back one change to a circuit, and leaves what has since been typed into other fields. */
export function undone(form: DesignerForm, before: DesignerForm, after: DesignerForm): DesignerForm {
  const id = circuitIdOf(after);
  const old = before.circuits[id];
  const parts = differing(old, after.circuits[id]);
  // A measurement comes back with the capacitor that it belongs to.
  const own = { ...form.circuits[id], ...parts, ...(parts.measuredC !== undefined && { c: old.c }) };
  const { mode, tabs } = before;
  return { ...form, ...differing(before, after), mode, tabs, circuits: { ...form.circuits, [id]: own } };
}
