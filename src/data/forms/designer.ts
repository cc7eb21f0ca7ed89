import type { DesignerForm, ModeField, ModeForm, Outcome } from '../../types/forms';
import type { Settings } from '../../types/saved';
import type { Chip, Circuit, Mode, PartName } from '../../types/timer';
import type { Entry, FieldRule, Series } from '../../types/values';
import { CHIPS } from '../timer/chips';
import { entryOf, readField, valueOf } from '../values/entry';
import { snap } from '../values/series';
import { KILOHM, MEGOHM, MICROFARAD, NANOFARAD, OHM, PICOFARAD, VOLT } from '../values/units';
import { mapOutcome, readForm } from './outcome';

const RESISTOR: FieldRule = { quantity: 'resistance', units: [OHM, KILOHM, MEGOHM], min: 1, max: 10e6 };

export const PART_RULES: Readonly<Record<PartName, FieldRule>> = {
  r1: RESISTOR,
  r2: RESISTOR,
  c: { quantity: 'capacitance', units: [PICOFARAD, NANOFARAD, MICROFARAD], min: 100e-12, max: 10e-3 },
};

export const supplyRule = (chip: Chip): FieldRule => ({
  quantity: 'voltage',
  units: [VOLT],
  min: chip.vccMin,
  max: chip.vccMax,
});

export const supplyOf = (form: Pick<DesignerForm, 'chipId' | 'vcc'>): number | undefined =>
  valueOf(readField(form.vcc, supplyRule(CHIPS[form.chipId])));

/** 0.1 to 0.9 of the supply; while that is unknown, of the chip's whole range. */
export function controlRule(chip: Chip, vcc: number | undefined): FieldRule {
  const tenths = (count: number, volts: number): number => Number(((count * volts) / 10).toPrecision(12));
  return {
    ...supplyRule(chip),
    min: tenths(1, vcc ?? chip.vccMin),
    max: tenths(9, vcc ?? chip.vccMax),
    optional: true,
  };
}

const modeForm = (r1: number, r2: number | undefined, c: number): ModeForm => ({
  r1: entryOf(r1, OHM),
  r2: entryOf(r2, OHM),
  c: entryOf(c, MICROFARAD),
  vctl: entryOf(undefined, VOLT),
});

export const startingForm = ({ defaultChipId, defaultSeries }: Settings): DesignerForm => ({
  mode: 'astable',
  chipId: defaultChipId,
  half: 'A',
  series: defaultSeries,
  vcc: entryOf(9, VOLT),
  modes: {
    astable: modeForm(1e3, 10e3, 10e-6),
    mono: modeForm(100e3, undefined, 10e-6),
    pwm: modeForm(10e3, 10e3, 100e-9),
  },
});

export function readDesigner(form: DesignerForm): Outcome<Circuit> {
  const { mode, half, series } = form;
  const chip = CHIPS[form.chipId];
  const rules = {
    vcc: supplyRule(chip),
    r1: PART_RULES.r1,
    c: PART_RULES.c,
    ...(mode !== 'mono' && { r2: PART_RULES.r2 }),
    ...(mode === 'pwm' && { vctl: controlRule(chip, supplyOf(form)) }),
  } as Record<ModeField | 'vcc', FieldRule>;

  return mapOutcome(readForm({ ...form.modes[mode], vcc: form.vcc }, rules), ({ vcc, vctl, r1, r2, c }) => ({
    mode,
    chip,
    half,
    vcc,
    vctl,
    r1: snap(r1, series),
    r2: mode === 'mono' ? 0 : snap(r2, series),
    c,
  }));
}

export const withModeForm = (form: DesignerForm, mode: Mode, changes: Partial<ModeForm>): DesignerForm => ({
  ...form,
  modes: { ...form.modes, [mode]: { ...form.modes[mode], ...changes } },
});

/** Opens a whole circuit. The unit selectors stay where the user left them. */
export function withCircuit(
  form: DesignerForm,
  circuit: Circuit,
  series: Series,
  designId?: string,
): DesignerForm {
  const { mode, chip, half, vcc } = circuit;
  const filled = (field: ModeField): Entry =>
    entryOf(circuit[field] || undefined, form.modes[mode][field].unit);
  return withModeForm({ ...form, mode, chipId: chip.id, half, series, vcc: entryOf(vcc, VOLT) }, mode, {
    r1: filled('r1'),
    r2: filled('r2'),
    c: filled('c'),
    vctl: filled('vctl'),
    designId,
  });
}
