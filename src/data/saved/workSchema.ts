import * as v from 'valibot';
import type {
  CircuitForm,
  DesignerForm,
  GoalForm,
  ReverseForm,
  SignalForm,
  SolveForm,
  ToleranceForm,
} from '../../types/forms';
import type { StoredWork } from '../../types/saved';
import type { Entry } from '../../types/values';
import { circuitsOn, forEachCircuit, MODES } from '../circuits/table';
import { startingForm } from '../forms/edits';
import { TICKS } from '../forms/lifetimes';
import { LOAD_KINDS } from '../forms/load';
import { OPTIONAL_INPUT_NAMES } from '../forms/optionalInputs';
import { NO_SIGNAL, STARTING_SOLVE } from '../forms/signal';
import { TOLERANCE_FIELDS } from '../forms/tolerance';
import { DIELECTRICS } from '../timer/capacitors';
import { CHIP_IDS, HALVES } from '../timer/chips';
import { LED_COLOURS, LOAD_ENDS } from '../timer/load';
import { PART_NAMES } from '../timer/parts';
import { EMPTY } from '../values/entry';
import { recordOf } from '../values/recordOf';
import { SERIES_CHOICES } from '../values/series';
import { answer, type Fields, maybe, objectOf, positive, resistorName, type Schema } from './schemas';

/** Nobody is typing after a restart, so `draft` is dropped. */
const entry: Schema<Entry> = v.object({
  text: v.string(),
  mark: v.picklist(['.', ',']),
  marking: maybe(v.string()),
});

const signal: Fields<SignalForm> = { rate: entry, pulse: entry, duty: entry };
const goalKind = v.picklist(['value', 'range']);
const solve = {
  ...signal,
  end: entry,
  part: maybe(v.picklist(PART_NAMES)),
  changesC: v.boolean(),
  aim: answer,
};

/** What was added after format 1.1 has a default, so that work stored without it opens. */
const circuit = objectOf<CircuitForm>({
  ...recordOf(PART_NAMES, () => entry),
  ...recordOf(OPTIONAL_INPUT_NAMES, () => v.optional(entry, EMPTY)),
  ...recordOf(TICKS, () => maybe(v.boolean())),
  wiper: entry,
  loadKind: v.optional(v.picklist(LOAD_KINDS), 'none'),
  loadTo: v.optional(v.picklist(LOAD_ENDS), 'ground'),
  led: v.optional(v.picklist(LED_COLOURS), 'red'),
  potOn: resistorName,
  series: v.picklist(SERIES_CHOICES),
  tolerances: objectOf<ToleranceForm>(recordOf(TOLERANCE_FIELDS, () => v.exactOptional(entry))),
  dielectric: maybe(v.picklist(DIELECTRICS)),
  measuredC: maybe(positive),
  formerC: maybe(positive),
  designId: maybe(v.string()),
  lead: v.optional(answer, 'formula'),
  solve: v.optional(objectOf<SolveForm>({ ...solve, kind: goalKind }), STARTING_SOLVE),
  goal: maybe(objectOf<GoalForm>({ ...signal, end: entry, kind: goalKind })),
  reading: v.optional(objectOf<SignalForm>(signal), NO_SIGNAL),
  generation: v.optional(v.number(), 0),
});

/** A circuit that the stored work does not have starts on its defaults. */
const { circuits } = startingForm({ defaultChipId: 'NE555', defaultSeries: 'none' });

export const workFields: Fields<StoredWork> = {
  designer: objectOf<NonNullable<StoredWork['designer']>>({
    mode: v.picklist(MODES),
    chipId: v.picklist(CHIP_IDS),
    half: v.picklist(HALVES),
    vcc: entry,
    lead: maybe(answer),
    tabs: objectOf<DesignerForm['tabs']>(
      recordOf(MODES, (mode) => v.picklist(circuitsOn(mode).map(({ id }) => id))),
    ),
    circuits: objectOf<DesignerForm['circuits']>(forEachCircuit((id) => v.optional(circuit, circuits[id]))),
  }),
  reverse: objectOf<ReverseForm>({
    ...signal,
    window: entry,
    series: maybe(v.picklist(['E12', 'E24'])),
    aim: answer,
    junkboxOnly: v.boolean(),
  }),
  solve: objectOf<NonNullable<StoredWork['solve']>>({ ...solve, goal: goalKind }),
  reading: objectOf<SignalForm>(signal),
};
