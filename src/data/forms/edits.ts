import type { ChipId } from '../../types/chip';
import type { Circuit, CircuitId, Dielectric, Parts } from '../../types/circuit';
import type { CircuitForm, DesignerField, DesignerForm, ToleranceField } from '../../types/forms';
import type { Settings } from '../../types/saved';
import type { Entry, FieldRule, Series } from '../../types/values';
import { FIRST_CIRCUITS, forEachCircuit, TOPOLOGIES } from '../circuits/table';
import { dielectricOf } from '../timer/capacitors';
import { PART_NAMES, quantityOf } from '../timer/parts';
import { entryOf, settledEntry } from '../values/entry';
import { recordOf } from '../values/recordOf';
import { capacitorOf, circuitFormOf, circuitIdOf, entryAt, rulesOf, supplyOf, topologyOf } from './designer';
import { TICKS } from './lifetimes';
import { OPTIONAL_INPUT_NAMES, OPTIONAL_INPUTS } from './optionalInputs';
import { NO_SIGNAL, STARTING_SOLVE } from './signal';
import { snappingFor } from './stops';

export type Defaults = Pick<Settings, 'defaultChipId' | 'defaultSeries'>;

const partEntries = (parts: Parts): Pick<CircuitForm, keyof Parts> => ({
  ...recordOf(PART_NAMES, (part) => entryOf(parts[part] || undefined, quantityOf(part))),
  wiper: entryOf(100 * parts.wiper, 'percent'),
  potOn: parts.potOn,
});

const formOf = (circuit: Parts & Partial<Circuit>, series: Series): CircuitForm => ({
  ...partEntries(circuit),
  ...recordOf(OPTIONAL_INPUT_NAMES, (name) => entryOf(circuit[name], OPTIONAL_INPUTS[name].quantity)),
  loadKind: circuit.load === undefined ? 'none' : circuit.led ? 'led' : 'resistor',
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

export const startingForm = ({ defaultChipId, defaultSeries }: Defaults): DesignerForm => ({
  mode: 'astable',
  chipId: defaultChipId,
  half: 'A',
  vcc: entryOf(9, 'voltage'),
  tabs: FIRST_CIRCUITS,
  circuits: forEachCircuit((id) => formOf(TOPOLOGIES[id].defaults, defaultSeries)),
});

/** Changes the chosen circuit's own fields. */
export const withOwn = (form: DesignerForm, changes: Partial<CircuitForm>): DesignerForm => ({
  ...form,
  circuits: { ...form.circuits, [circuitIdOf(form)]: { ...circuitFormOf(form), ...changes } },
});

export const withEntry = (form: DesignerForm, field: DesignerField, entry: Entry): DesignerForm =>
  field === 'vcc' ? { ...form, vcc: entry } : withOwn(form, { [field]: entry });

export const withTolerance = (form: DesignerForm, field: ToleranceField, entry: Entry): DesignerForm =>
  withOwn(form, { tolerances: { ...circuitFormOf(form).tolerances, [field]: entry } });

/** Choosing the kind that was guessed changes nothing. */
export const withKind = (form: DesignerForm, dielectric: Dielectric): DesignerForm =>
  dielectric === dielectricOf(capacitorOf(circuitFormOf(form))) ? form : withOwn(form, { dielectric });

/** Other timing parts in the same design. */
export const withTimingParts = (form: DesignerForm, parts: Parts): DesignerForm =>
  withOwn(form, partEntries(parts));

/** As if the user had left the field that they are typing in. */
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

/** Shows a circuit with nothing left of what it held. */
const replaced = (form: DesignerForm, id: CircuitId, own: CircuitForm): DesignerForm => ({
  ...showing(form, id),
  circuits: { ...form.circuits, [id]: { ...own, generation: form.circuits[id].generation + 1 } },
});

/** The present design, wired another way. What was read, ticked or saved belongs to the old wiring. */
export const movedTo = (form: DesignerForm, id: CircuitId): DesignerForm =>
  id === circuitIdOf(form)
    ? form
    : replaced(form, id, {
        ...circuitFormOf(form),
        ...recordOf(TICKS, () => undefined),
        reading: NO_SIGNAL,
        designId: undefined,
      });

function isUnused({ circuits }: DesignerForm, id: CircuitId): boolean {
  const first = partEntries(TOPOLOGIES[id].defaults);
  const own = circuits[id];
  return (
    ![own.designId, own.dielectric, own.measuredC, own.goal, ...Object.values(own.tolerances)].some(
      Boolean,
    ) &&
    OPTIONAL_INPUT_NAMES.every((name) => own[name].text === '') &&
    PART_NAMES.every((part) => own[part].text === first[part].text)
  );
}

/** Switches circuit within a tab. The design comes along to one of its family that has none of its own. */
export function withTopology(form: DesignerForm, id: CircuitId): DesignerForm {
  const { family } = topologyOf(form);
  return family && family === TOPOLOGIES[id].family && isUnused(form, id)
    ? movedTo(form, id)
    : showing(form, id);
}

/** Opens a whole circuit on its tab. The other circuits keep their parts. */
export function withCircuit(
  form: DesignerForm,
  circuit: Circuit,
  rest: Partial<CircuitForm> & Pick<CircuitForm, 'series'>,
): DesignerForm {
  const { topology, chip, half, vcc } = circuit;
  const shared = { ...form, chipId: chip.id, half, vcc: entryOf(vcc, 'voltage') };
  return replaced(shared, topology.id, { ...formOf(circuit, rest.series), ...rest });
}

const withChipIfItRuns = (form: DesignerForm, chipId: ChipId): DesignerForm =>
  supplyOf({ ...form, chipId }) === undefined ? form : { ...form, chipId };

export function withNewDesign(form: DesignerForm, { defaultChipId, defaultSeries }: Defaults): DesignerForm {
  const { id, defaults } = topologyOf(form);
  return replaced(withChipIfItRuns(form, defaultChipId), id, formOf(defaults, defaultSeries));
}

/** The series goes to the circuit shown, and to those that still have their first parts, which it cannot move. */
export function withDefaults(
  form: DesignerForm,
  { defaultChipId, defaultSeries }: Partial<Defaults>,
): DesignerForm {
  const shared = defaultChipId ? withChipIfItRuns(form, defaultChipId) : form;
  if (!defaultSeries) return shared;
  const circuits = forEachCircuit((id) => {
    const own = form.circuits[id];
    return isUnused(form, id) || id === circuitIdOf(form) ? { ...own, series: defaultSeries } : own;
  });
  return { ...shared, circuits };
}
