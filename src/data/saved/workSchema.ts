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
import type { StoredDesigner, StoredWork } from '../../types/saved';
import type { Entry } from '../../types/values';
import { circuitsOn, forEachCircuit, MODES } from '../circuits/table';
import { LOAD_KINDS } from '../designer/load';
import { OPTIONAL_INPUT_NAMES } from '../forms/optionalInputs';
import { NO_SIGNAL, STARTING_SOLVE } from '../forms/signal';
import { TOLERANCE_FIELDS } from '../forms/tolerance';
import { DIELECTRICS } from '../parts/capacitors';
import { CHIP_IDS, HALVES } from '../parts/chips';
import { LED_COLOURS, LOAD_ENDS } from '../parts/load';
import { PART_NAMES } from '../parts/timingParts';
import { recordOf } from '../values/recordOf';
import { SERIES_CHOICES } from '../values/series';
import { filled, sparse } from './salvage';
import { answer, type Fields, maybe, objectOf, resistorName, type Schema } from './schemas';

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
  aim: answer,
};
const reading = filled<SignalForm>(signal, NO_SIGNAL);
const chipAndSupply = { chipId: v.picklist(CHIP_IDS), half: v.picklist(HALVES), vcc: entry };
/** Wider than any capacitor that a field or a reading can give. */
const farads = v.pipe(v.number(), v.minValue(1e-15), v.maxValue(1e3));

const circuit = sparse<CircuitForm>({
  ...chipAndSupply,
  ...recordOf([...PART_NAMES, ...OPTIONAL_INPUT_NAMES], () => entry),
  wiper: entry,
  loadKind: v.picklist(LOAD_KINDS),
  loadTo: v.picklist(LOAD_ENDS),
  led: v.picklist(LED_COLOURS),
  potOn: resistorName,
  series: v.picklist(SERIES_CHOICES),
  tolerances: sparse<ToleranceForm>(recordOf(TOLERANCE_FIELDS, () => entry)),
  dielectric: maybe(v.picklist(DIELECTRICS)),
  measuredC: maybe(farads),
  formerC: maybe(farads),
  designId: maybe(v.string()),
  lead: answer,
  solve: filled<SolveForm>({ ...solve, kind: goalKind }, STARTING_SOLVE),
  goal: maybe(objectOf<GoalForm>({ ...signal, end: entry, kind: goalKind })),
  reading,
  generation: v.number(),
});

export const workSchema = sparse<StoredWork>({
  designer: sparse<StoredDesigner>({
    ...chipAndSupply,
    lead: answer,
    mode: v.picklist(MODES),
    withSchematic: v.boolean(),
    tabs: sparse<DesignerForm['tabs']>(
      recordOf(MODES, (mode) => v.picklist(circuitsOn(mode).map(({ id }) => id))),
    ),
    circuits: sparse<NonNullable<StoredDesigner['circuits']>>(forEachCircuit(() => circuit)),
  }),
  reverse: sparse<ReverseForm>({
    ...signal,
    window: entry,
    series: maybe(v.picklist(['E12', 'E24'])),
    aim: answer,
    junkboxOnly: v.boolean(),
  }),
  solve: objectOf<NonNullable<StoredWork['solve']>>({ ...solve, goal: goalKind }),
  reading,
});
