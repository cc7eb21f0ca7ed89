import { shallow } from 'zustand/vanilla/shallow';
import type { Circuit } from '../../types/circuit';
import type { CircuitForm, DesignerForm } from '../../types/forms';
import type { Design } from '../../types/saved';
import type { Answer } from '../../types/timer';
import { startingForm, withCircuit } from '../designer/edits';
import { readDesigner } from '../designer/form';
import { OPTIONAL_INPUT_NAMES, OPTIONAL_INPUTS } from '../forms/optionalInputs';
import { readyValue } from '../forms/outcome';
import { toleranceFormOf, toleranceOverrides } from '../forms/tolerance';
import { CHIPS } from '../parts/chips';
import { recordOf } from '../values/recordOf';
import { SETTINGS } from './formats';
import { IMPLIED_CIRCUITS, topologyIn } from './schemas';

export const FREE_DESIGNS = 5;

/** How many more designs may be saved. */
export const roomFor = (designs: readonly Design[], isPro: boolean): number =>
  isPro ? Infinity : Math.max(FREE_DESIGNS - designs.length, 0);

type CircuitFields = Omit<
  Design,
  'id' | 'name' | 'createdAt' | 'updatedAt' | 'series' | 'tolerances' | 'lead'
>;

function fieldsOf(circuit: Circuit): CircuitFields {
  const { topology, chip, pot } = circuit;
  return {
    mode: topology.mode,
    chipId: chip.id,
    half: chip.dual ? circuit.half : undefined,
    vcc: circuit.vcc,
    r1: circuit.r1,
    r2: circuit.r2 || undefined,
    c: circuit.c,
    ...Object.fromEntries(
      OPTIONAL_INPUT_NAMES.map((name) => [OPTIONAL_INPUTS[name].storedAs, circuit[name]]),
    ),
    circuit: topology.id === IMPLIED_CIRCUITS[topology.mode] ? undefined : topology.id,
    pot: pot || undefined,
    potOn: pot && !topology.ownPot ? circuit.potOn : undefined,
    wiper: pot ? Number(circuit.wiper.toPrecision(12)) : undefined,
    loadTo: circuit.loadTo,
    led: circuit.led,
    coil: circuit.coil,
    dielectric: circuit.dielectric,
    measuredC: circuit.measuredC,
  };
}

/** All that a design stores, apart from its name, ID and dates. */
export const contentsOf = (
  circuit: Circuit,
  own: CircuitForm,
): CircuitFields & Pick<Design, 'series' | 'tolerances' | 'lead'> => ({
  ...fieldsOf(circuit),
  series: own.series,
  tolerances: toleranceOverrides(own.tolerances),
  lead: own.lead === 'real' ? own.lead : undefined,
});

/** A stored measured C is ignored if it is this many times the marked value, or less by as much. No field edits it. */
const MEASURED_WITHIN = 1000;

/** The values as stored, which may be out of range. To calculate with, use `checkedCircuitOf`. */
export function circuitOf(design: Design): Circuit {
  const { c, measuredC = 0 } = design;
  const topology = topologyIn(design);
  return {
    topology,
    chip: CHIPS[design.chipId],
    half: design.half ?? 'A',
    vcc: design.vcc,
    ...recordOf(OPTIONAL_INPUT_NAMES, (name) => design[OPTIONAL_INPUTS[name].storedAs] as number | undefined),
    r1: design.r1,
    r2: topology.resistors.includes('r2') ? (design.r2 ?? 0) : 0,
    c,
    pot: design.pot ?? 0,
    wiper: design.wiper ?? topology.defaults.wiper,
    potOn: design.potOn ?? topology.defaults.potOn,
    loadTo: design.loadTo,
    led: design.led,
    coil: (design.coil && !design.led) || undefined,
    dielectric: design.dielectric,
    measuredC: measuredC > c / MEASURED_WITHIN && measuredC < c * MEASURED_WITHIN ? measuredC : undefined,
    cTolPct: design.tolerances?.cTolPct,
  };
}

export const leadIn = (design: Design): Answer => design.lead ?? 'formula';

export const withDesign = (form: DesignerForm, design: Design): DesignerForm =>
  withCircuit(form, circuitOf(design), {
    series: design.series,
    tolerances: toleranceFormOf(design.tolerances),
    designId: design.id,
    lead: leadIn(design),
  });

const BLANK_FORM = startingForm(SETTINGS.empty);

/** The circuit that the Designer would show for a design; nothing if one of its fields would refuse a value. */
export const checkedCircuitOf = (design: Design): Circuit | undefined =>
  readyValue(readDesigner(withDesign(BLANK_FORM, design)));

/** The saved design with this ID; nothing if it has been deleted. */
export const linkedDesign = (designs: readonly Design[], id?: string): Design | undefined =>
  id === undefined ? undefined : designs.find((design) => design.id === id);

export const isSameCircuit = (design: Design, circuit: Circuit): boolean =>
  shallow(fieldsOf(circuitOf(design)), fieldsOf(circuit));

export const isUnchanged = (design: Design, circuit: Circuit, own: CircuitForm): boolean =>
  isSameCircuit(design, circuit) &&
  design.series === own.series &&
  leadIn(design) === own.lead &&
  shallow(toleranceOverrides(toleranceFormOf(design.tolerances)), toleranceOverrides(own.tolerances));
