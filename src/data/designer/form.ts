import type { Chip } from '../../types/chip';
import type { Circuit, CircuitId, Setup, Topology } from '../../types/circuit';
import type { CircuitForm, DesignerField, DesignerForm, Outcome } from '../../types/forms';
import type { Entry, FieldRule } from '../../types/values';
import { TOPOLOGIES } from '../circuits/table';
import { OPTIONAL_INPUT_NAMES, OPTIONAL_INPUTS, optionalInputsOf } from '../forms/optionalInputs';
import { mapOutcome, readForm } from '../forms/outcome';
import { CAPACITOR, loadRule, OPTIONAL_RESISTOR, RESISTOR, supplyRule, WIPER } from '../forms/rules';
import { C_TOLERANCE } from '../forms/tolerance';
import { CHIPS } from '../parts/chips';
import { optionalResistors } from '../parts/timingParts';
import { readField, valueOf } from '../values/entry';
import { parseEntry } from '../values/parse';
import { recordOf } from '../values/recordOf';
import { snap } from '../values/series';

export const circuitIdOf = (form: DesignerForm): CircuitId => form.tabs[form.mode];
export const topologyOf = (form: DesignerForm): Topology => TOPOLOGIES[circuitIdOf(form)];
export const circuitFormOf = (form: DesignerForm): CircuitForm => form.circuits[circuitIdOf(form)];

export const entryAt = (form: DesignerForm, field: DesignerField): Entry => circuitFormOf(form)[field];
export const chipOf = (form: DesignerForm): Chip => CHIPS[circuitFormOf(form).chipId];

/** The supply as typed, whether or not the chip can run on it. */
export const typedSupplyOf = (form: DesignerForm): number | undefined =>
  valueOf(parseEntry(circuitFormOf(form).vcc, 'voltage'));

/** A circuit's supply, if its chip can run on it. */
export const supplyIn = ({ vcc, chipId }: CircuitForm): number | undefined =>
  valueOf(readField(vcc, supplyRule(CHIPS[chipId])));

export const supplyOf = (form: DesignerForm): number | undefined => supplyIn(circuitFormOf(form));

/** The chip and supply with another circuit; nothing while the supply is not valid. */
export function setupOf(form: DesignerForm, topology: Topology): Setup | undefined {
  const vcc = supplyOf(form);
  return vcc === undefined
    ? undefined
    : { topology, chip: chipOf(form), half: circuitFormOf(form).half, vcc };
}

export const hasPot = (form: DesignerForm): boolean =>
  topologyOf(form).ownPot !== undefined || readField(circuitFormOf(form).pot, RESISTOR).kind !== 'empty';

export const faradsOf = ({ c }: CircuitForm): number | undefined => valueOf(readField(c, CAPACITOR));

const cToleranceOf = ({ tolerances: { cTolPct } }: CircuitForm): number | undefined =>
  cTolPct && valueOf(readField(cTolPct, C_TOLERANCE));

/** The capacitor, whatever the other fields hold. */
export const capacitorOf = (own: CircuitForm): Pick<Circuit, 'c' | 'dielectric' | 'cTolPct'> => ({
  c: faradsOf(own) ?? own.formerC ?? 0,
  dielectric: own.dielectric,
  cTolPct: cToleranceOf(own),
});

type Rules = Readonly<Partial<Record<DesignerField, FieldRule>>>;

const rulesByForm = new WeakMap<DesignerForm, Rules>();

/** The fields that the chosen circuit has now, in the order that the screen shows them. */
export function rulesOf(form: DesignerForm): Rules {
  if (!rulesByForm.has(form)) {
    const { resistors, ownPot } = topologyOf(form);
    const chip = chipOf(form);
    const pot = hasPot(form);
    const optional = optionalResistors(topologyOf(form), pot ? circuitFormOf(form).potOn : undefined);
    rulesByForm.set(form, {
      ...Object.fromEntries(
        resistors.map((name) => [name, optional.includes(name) ? OPTIONAL_RESISTOR : RESISTOR]),
      ),
      c: CAPACITOR,
      vcc: supplyRule(chip),
      pot: ownPot ? RESISTOR : OPTIONAL_RESISTOR,
      wiper: pot ? WIPER : undefined,
      ...recordOf(optionalInputsOf(topologyOf(form)), (name) =>
        OPTIONAL_INPUTS[name].rule(chip, supplyOf(form), circuitFormOf(form)),
      ),
    });
  }
  return rulesByForm.get(form)!;
}

export const loadChoices = ({
  loadKind,
  loadTo,
  led,
}: CircuitForm): Pick<Setup, 'loadTo' | 'led' | 'coil'> => ({
  loadTo: loadKind === 'none' ? undefined : loadTo,
  led: loadKind === 'led' ? led : undefined,
  coil: loadKind === 'coil' || undefined,
});

/** The load of the circuit shown, whatever its other fields hold. */
export function loadOf(form: DesignerForm): Partial<Setup> {
  const own = circuitFormOf(form);
  return { ...loadChoices(own), load: valueOf(readField(own.load, loadRule(own))) };
}

export function readDesigner(form: DesignerForm): Outcome<Circuit, DesignerField> {
  const topology = topologyOf(form);
  const own = circuitFormOf(form);
  const snapped = (ohms?: number): number => (ohms ? snap(ohms, own.series) : 0);
  return mapOutcome(readForm<DesignerField>(own, rulesOf(form)), (values) => ({
    topology,
    chip: chipOf(form),
    half: own.half,
    vcc: values.vcc,
    ...recordOf(OPTIONAL_INPUT_NAMES, (name) => values[name]),
    ...loadChoices(own),
    r1: snapped(values.r1),
    r2: snapped(values.r2),
    c: values.c,
    pot: values.pot ?? 0,
    wiper: values.pot ? values.wiper / 100 : topology.defaults.wiper,
    potOn: own.potOn,
    dielectric: own.dielectric,
    measuredC: own.measuredC,
    cTolPct: cToleranceOf(own),
  }));
}
