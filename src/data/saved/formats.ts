import * as v from 'valibot';
import type { Design, Dielectric, JunkCap, Settings } from '../../types/saved';
import { CHIP_IDS, HALVES } from '../timer/chips';
import { MODES } from '../timer/levels';
import { SERIES_CHOICES } from '../values/series';

/** How the JSON under one key is read. */
export interface Format<Value> {
  readonly key: string;
  readonly empty: Value;
  /** Keeps all that is valid. `whole` is false if anything had to be left out. */
  readonly salvage: (json: unknown) => { value: Value; whole: boolean };
}

export const DIELECTRICS = [
  'ceramic',
  'c0g',
  'film',
  'electrolytic',
  'tantalum',
  'other',
] as const satisfies Dielectric[];
export const LANGUAGE_CHOICES = ['system', 'en', 'es'] as const;
export const UNIT_STYLES = ['prefixed', 'base'] as const;

const positive = v.pipe(v.number(), v.finite(), v.gtValue(0));
/** Milliseconds since 1970, within what a Date can hold. */
const timestamp = v.pipe(v.number(), v.minValue(0), v.maxValue(8.64e15));
const absentIfNull = <Value>(
  schema: v.GenericSchema<unknown, Value>,
): v.OptionalSchema<v.GenericSchema<unknown, Value | undefined>, undefined> =>
  v.optional(
    v.pipe(
      v.nullable(schema),
      v.transform((value) => value ?? undefined),
    ),
  );

// Loose objects carry fields that they do not know through a read and a write.
const design = v.pipe(
  v.looseObject({
    id: v.string(),
    name: v.pipe(v.string(), v.nonEmpty()),
    mode: v.picklist(MODES),
    chipId: v.picklist(CHIP_IDS),
    half: absentIfNull(v.picklist(HALVES)),
    vcc: positive,
    r1: v.pipe(v.number(), v.finite(), v.minValue(0)),
    r2: absentIfNull(positive),
    c: positive,
    series: v.picklist(SERIES_CHOICES),
    pwmControl: absentIfNull(positive),
    circuit: absentIfNull(v.picklist(['classic', 'square', 'mono', 'edge', 'diode', 'dimmer'])),
    pot: absentIfNull(positive),
    potOn: absentIfNull(v.picklist(['r1', 'r2'])),
    wiper: absentIfNull(v.pipe(v.number(), v.minValue(0), v.maxValue(1))),
    trigger: absentIfNull(positive),
    dielectric: absentIfNull(v.picklist(DIELECTRICS)),
    measuredC: absentIfNull(positive),
    tolerances: absentIfNull(v.looseObject({})),
    createdAt: timestamp,
    updatedAt: timestamp,
  }),
  v.check(
    ({ mode, r2, pot, circuit }) => mode === 'mono' || circuit === 'square' || (r2 ?? pot) !== undefined,
  ),
);

const junkCap = v.looseObject({
  id: v.string(),
  value: positive,
  quantity: v.pipe(v.number(), v.integer(), v.minValue(0)),
  dielectric: v.picklist(DIELECTRICS),
  note: absentIfNull(v.string()),
  createdAt: timestamp,
});

const settingsFields: { readonly [Name in keyof Settings]-?: v.GenericSchema<unknown, Settings[Name]> } = {
  language: v.picklist(LANGUAGE_CHOICES),
  defaultSeries: v.picklist(SERIES_CHOICES),
  defaultChipId: v.picklist(CHIP_IDS),
  units: v.picklist(UNIT_STYLES),
  isPro: v.boolean(),
  proReceiptId: v.string(),
};

const listOf = <Item>(key: string, schema: v.GenericSchema<unknown, Item>): Format<readonly Item[]> => ({
  key,
  empty: [],
  salvage(json) {
    if (!Array.isArray(json)) return { value: [], whole: false };
    const value = json
      .map((item) => v.safeParse(schema, item))
      .flatMap((read) => (read.success ? [read.output] : []));
    return { value, whole: value.length === json.length };
  },
});

export const DESIGNS: Format<readonly Design[]> = listOf<Design>('designs', design);
export const JUNKBOX: Format<readonly JunkCap[]> = listOf<JunkCap>('junkcaps', junkCap);

export const SETTINGS: Format<Settings> = {
  key: 'settings',
  empty: {
    language: 'system',
    defaultSeries: 'none',
    defaultChipId: 'NE555',
    units: 'prefixed',
    isPro: false,
  },
  // Field by field, so that one bad setting cannot take Pro away.
  salvage(json) {
    if (typeof json !== 'object' || json === null || Array.isArray(json))
      return { value: SETTINGS.empty, whole: false };
    const stored = Object.entries(json).filter(([, value]) => value !== null);
    const schemas = new Map<string, v.GenericSchema>(Object.entries(settingsFields));
    const valid = stored.filter(([name, value]) => v.is(schemas.get(name) ?? v.unknown(), value));
    return {
      value: { ...SETTINGS.empty, ...Object.fromEntries(valid) },
      whole: valid.length === stored.length,
    };
  },
};
