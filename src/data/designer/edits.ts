import type { Circuit, CircuitId, Parts } from '../../types/circuit';
import type { CircuitForm, DesignerField, DesignerForm, ToleranceField } from '../../types/forms';
import type { Settings } from '../../types/saved';
import type { Entry, FieldRule, Series } from '../../types/values';
import { FIRST_CIRCUITS, forEachCircuit, TOPOLOGIES } from '../circuits/table';
import { OPTIONAL_INPUT_NAMES, OPTIONAL_INPUTS } from '../forms/optionalInputs';
import { NO_SIGNAL, STARTING_SOLVE } from '../forms/signal';
import { snappingFor } from '../forms/stops';
import { CHIPS } from '../parts/chips';
import { PART_NAMES, quantityOf } from '../parts/timingParts';
import { entryOf, settledEntry } from '../values/entry';
import { recordOf } from '../values/recordOf';
import { circuitFormOf, circuitIdOf, entryAt, rulesOf, supplyIn, topologyOf } from './form';

export type Defaults = Pick<Settings, 'defaultChipId' | 'defaultSeries'>;

const FIRST_VOLTS = 9;

export const partEntries = (parts: Parts): Pick<CircuitForm, keyof Parts> => ({
  ...recordOf(PART_NAMES, (part) => entryOf(parts[part] || undefined, quantityOf(part))),
  wiper: entryOf(100 * parts.wiper, 'percent'),
  potOn: parts.potOn,
});

const formOf = (circuit: Omit<Circuit, 'topology'>, series: Series): CircuitForm => ({
  chipId: circuit.chip.id,
  half: circuit.half,
  vcc: entryOf(circuit.vcc, 'voltage'),
  ...partEntries(circuit),
  ...recordOf(OPTIONAL_INPUT_NAMES, (name) => entryOf(circuit[name], OPTIONAL_INPUTS[name].quantity)),
  loadKind: circuit.load === undefined ? 'none' : circuit.led ? 'led' : circuit.coil ? 'coil' : 'resistor',
  loadTo: circuit.loadTo ?? 'ground',
  led: circuit.led ?? 'red',
  dielectric: circuit.dielectric,
  measuredC: circuit.measuredC,
  series,
  tolerances: {},
  lead: 'formula',
  solve: STARTING_SOLVE,
  reading: NO_SIGNAL,
  generation: 0,
});

const startingCircuit = (id: CircuitId, { defaultChipId, defaultSeries }: Defaults): CircuitForm =>
  formOf(
    { ...TOPOLOGIES[id].defaults, chip: CHIPS[defaultChipId], half: 'A', vcc: FIRST_VOLTS },
    defaultSeries,
  );

export const startingForm = (defaults: Defaults): DesignerForm => ({
  mode: 'astable',
  tabs: FIRST_CIRCUITS,
  circuits: forEachCircuit((id) => startingCircuit(id, defaults)),
});

/** Changes fields of the circuit on screen. */
export const withOwn = (form: DesignerForm, changes: Partial<CircuitForm>): DesignerForm => ({
  ...form,
  circuits: { ...form.circuits, [circuitIdOf(form)]: { ...circuitFormOf(form), ...changes } },
});

export const withEntry = (form: DesignerForm, field: DesignerField, entry: Entry): DesignerForm =>
  withOwn(form, { [field]: entry });

export const withTolerance = (form: DesignerForm, field: ToleranceField, entry: Entry): DesignerForm =>
  withOwn(form, { tolerances: { ...circuitFormOf(form).tolerances, [field]: entry } });

/** Finishes any value that is being typed, as leaving its field would. */
export function withDraftsSettled(form: DesignerForm): DesignerForm {
  const { series, tolerances } = circuitFormOf(form);
  let settled = form;
  for (const [field, rule] of Object.entries(rulesOf(form)) as [DesignerField, FieldRule?][]) {
    const entry = entryAt(form, field);
    if (rule && entry.draft)
      settled = withEntry(settled, field, settledEntry(entry, rule, snappingFor(field, series)));
  }
  for (const [field, { draft, ...entry }] of Object.entries(tolerances) as [ToleranceField, Entry][])
    if (draft) settled = withTolerance(settled, field, entry);
  return settled;
}

export function showing(form: DesignerForm, id: CircuitId): DesignerForm {
  const { mode } = TOPOLOGIES[id];
  return { ...form, mode, tabs: { ...form.tabs, [mode]: id } };
}

/** Overwrites a circuit whole, and shows it. */
const replaced = (form: DesignerForm, id: CircuitId, own: CircuitForm): DesignerForm => ({
  ...showing(form, id),
  circuits: { ...form.circuits, [id]: { ...own, generation: form.circuits[id].generation + 1 } },
});

/**
 * Copies the circuit on screen into circuit `id`, with some changes. The bench reading is cleared, and the link
 * to a saved design is kept only if `id` is the same circuit.
 */
export function rebuiltAs(form: DesignerForm, id: CircuitId, changes?: Partial<CircuitForm>): DesignerForm {
  const own = circuitFormOf(form);
  return replaced(form, id, {
    ...own,
    reading: NO_SIGNAL,
    designId: id === circuitIdOf(form) ? own.designId : undefined,
    ...changes,
  });
}

/** Whether a circuit still has its starting parts and nothing added. Changing its chip, supply or series is not use. */
export function isUnused({ circuits }: DesignerForm, id: CircuitId): boolean {
  const first = partEntries(TOPOLOGIES[id].defaults);
  const own = circuits[id];
  return (
    ![own.designId, own.dielectric, own.measuredC, own.goal, ...Object.values(own.tolerances)].some(
      Boolean,
    ) &&
    [...OPTIONAL_INPUT_NAMES.map((name) => own[name]), ...Object.values(own.reading)].every(
      (entry) => !entry.text,
    ) &&
    PART_NAMES.every((part) => own[part].text === first[part].text)
  );
}

/** Switches circuit. An unused one copies the present chip and supply, or the whole design if both are of one `family`. */
export function withTopology(form: DesignerForm, id: CircuitId): DesignerForm {
  if (id === circuitIdOf(form) || !isUnused(form, id)) return showing(form, id);
  const { family } = topologyOf(form);
  if (family && family === TOPOLOGIES[id].family) return rebuiltAs(form, id);
  const { chipId, half, vcc } = circuitFormOf(form);
  return withOwn(showing(form, id), { chipId, half, vcc });
}

/** Opens a whole circuit on its tab. */
export const withCircuit = (
  form: DesignerForm,
  circuit: Circuit,
  rest: Partial<CircuitForm> & Pick<CircuitForm, 'series'>,
): DesignerForm => replaced(form, circuit.topology.id, { ...formOf(circuit, rest.series), ...rest });

/** The default chip, unless it cannot run on this circuit's supply. */
const chipFor = (own: CircuitForm, { defaultChipId: chipId }: Defaults): CircuitForm['chipId'] =>
  supplyIn({ ...own, chipId }) === undefined ? own.chipId : chipId;

/** Restarts the circuit shown, on the supply that it has. */
export function withNewDesign(form: DesignerForm, defaults: Defaults): DesignerForm {
  const [id, own] = [circuitIdOf(form), circuitFormOf(form)];
  const { half, vcc } = own;
  return replaced(form, id, { ...startingCircuit(id, defaults), chipId: chipFor(own, defaults), half, vcc });
}

/** Applies a new default chip or series to an unused circuit that still has the old default. */
export function withDefaults(form: DesignerForm, id: CircuitId, old: Defaults, now: Defaults): DesignerForm {
  if (!isUnused(form, id)) return form;
  const own = form.circuits[id];
  const chipId = own.chipId === old.defaultChipId ? chipFor(own, now) : own.chipId;
  const series = own.series === old.defaultSeries ? now.defaultSeries : own.series;
  return { ...form, circuits: { ...form.circuits, [id]: { ...own, chipId, series } } };
}
