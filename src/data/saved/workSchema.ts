import * as v from 'valibot';
import type {
  CircuitForm,
  DesignerForm,
  ReverseForm,
  SignalForm,
  SolveForm,
  ToleranceForm,
  Work,
} from '../../types/forms';
import type { Entry } from '../../types/values';
import { CIRCUIT_IDS, circuitsOn, MODES } from '../circuits/table';
import { startingForm } from '../forms/edits';
import { TOLERANCE_FIELDS } from '../forms/tolerance';
import { DIELECTRICS } from '../timer/capacitors';
import { CHIP_IDS, HALVES } from '../timer/chips';
import { PART_NAMES } from '../timer/parts';
import { SERIES_CHOICES } from '../values/series';
import { type Fields, maybe, objectOf, positive, resistorName, type Schema } from './schemas';

/** Nobody is typing after a restart, so `draft` is dropped. */
const entry: Schema<Entry> = v.object({
  text: v.string(),
  mark: v.picklist(['.', ',']),
  marking: maybe(v.string()),
});
const answer = v.picklist(['formula', 'real']);

const fieldsFor = <Shape>(
  names: readonly (keyof Shape)[],
  schema: (name: keyof Shape) => Schema<unknown>,
): Fields<Shape> => Object.fromEntries(names.map((name) => [name, schema(name)])) as Fields<Shape>;

const circuit = objectOf<CircuitForm>({
  r1: entry,
  r2: entry,
  pot: entry,
  c: entry,
  wiper: entry,
  vctl: entry,
  trigger: entry,
  potOn: resistorName,
  series: v.picklist(SERIES_CHOICES),
  tolerances: objectOf(fieldsFor<ToleranceForm>(TOLERANCE_FIELDS, () => v.exactOptional(entry))),
  dielectric: maybe(v.picklist(DIELECTRICS)),
  measuredC: maybe(positive),
  designId: maybe(v.string()),
});

/** A circuit that the stored work does not have starts on its defaults. */
const { circuits } = startingForm({ defaultChipId: 'NE555', defaultSeries: 'none' });

const signal: Fields<SignalForm> = { rate: entry, pulse: entry, duty: entry };

export const workFields: Fields<Work> = {
  designer: objectOf<DesignerForm>({
    mode: v.picklist(MODES),
    chipId: v.picklist(CHIP_IDS),
    half: v.picklist(HALVES),
    vcc: entry,
    lead: answer,
    tabs: objectOf(
      fieldsFor<DesignerForm['tabs']>(MODES, (mode) => v.picklist(circuitsOn(mode).map(({ id }) => id))),
    ),
    circuits: objectOf(
      fieldsFor<DesignerForm['circuits']>(CIRCUIT_IDS, (id) => v.optional(circuit, circuits[id])),
    ),
  }),
  reverse: objectOf<ReverseForm>({
    ...signal,
    window: entry,
    series: maybe(v.picklist(['E12', 'E24'])),
    aim: answer,
    junkboxOnly: v.boolean(),
  }),
  solve: objectOf<SolveForm>({
    ...signal,
    goal: v.picklist(['value', 'range']),
    end: entry,
    part: maybe(v.picklist(PART_NAMES)),
    changesC: v.boolean(),
    aim: answer,
  }),
  reading: objectOf<SignalForm>(signal),
};
