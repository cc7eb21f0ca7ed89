import * as v from 'valibot';
import type { CircuitId, Mode, Topology } from '../../types/circuit';
import type { Design, JunkCap, Settings } from '../../types/saved';
import type { Tolerances } from '../../types/tolerance';
import { CIRCUIT_IDS, MODES, TOPOLOGIES } from '../circuits/table';
import { DIELECTRICS } from '../parts/capacitors';
import { CHIP_IDS, HALVES } from '../parts/chips';
import { LED_COLOURS, LOAD_ENDS } from '../parts/load';
import { optionalResistors } from '../parts/timingParts';
import { SERIES_CHOICES } from '../values/series';

export const LANGUAGE_CHOICES = ['system', 'en', 'es'] as const;
export const UNIT_STYLES = ['prefixed', 'base'] as const;

export type Schema<Value> = v.GenericSchema<unknown, Value>;

/** A schema for every field of a type, so that one added to the type alone does not compile. */
export type Fields<Shape> = { readonly [Name in keyof Required<Shape>]: Schema<Shape[Name]> };

/** Fields that this release does not know survive a read and a write. */
export const objectOf = <Shape>(fields: Fields<Shape>): Schema<Shape> =>
  v.looseObject(fields as v.ObjectEntries) as Schema<unknown> as Schema<Shape>;

export const maybe = <Value>(schema: Schema<Value>): Schema<Value | undefined> =>
  v.optional(
    v.pipe(
      v.nullable(schema),
      v.transform((value) => value ?? undefined),
    ),
  );

const finite = v.pipe(v.number(), v.finite());
export const positive = v.pipe(finite, v.gtValue(0));
const ohms = v.pipe(finite, v.minValue(0));
/** Milliseconds since 1970, within what a Date can hold. */
const timestamp = v.pipe(v.number(), v.minValue(0), v.maxValue(8.64e15));
export const answer = v.picklist(['formula', 'real']);
export const resistorName = v.picklist(['r1', 'r2']);

const tolerances = objectOf<Partial<Tolerances>>({
  rTolPct: maybe(finite),
  potTolPct: maybe(finite),
  cTolPct: maybe(finite),
  tempMin: maybe(finite),
  tempMax: maybe(finite),
  tcRppm: maybe(finite),
  tcCppm: maybe(finite),
  tcCBothWays: maybe(v.boolean()),
  runs: maybe(finite),
});

/** What a design with no `circuit` means. Stored designs rest on this, so it never changes. */
export const IMPLIED_CIRCUITS: Readonly<Record<Mode, CircuitId>> = {
  astable: 'classic',
  mono: 'mono',
  pwm: 'diode',
};

export const topologyIn = (design: Design): Topology =>
  TOPOLOGIES[design.circuit ?? IMPLIED_CIRCUITS[design.mode]];

/** Its circuit is on its tab, and has every resistor that no pot stands in for. */
function isWhole(design: Design): boolean {
  const topology = topologyIn(design);
  const { mode, resistors, ownPot, defaults } = topology;
  const { pot, potOn = defaults.potOn } = design;
  const optional = optionalResistors(topology, pot ? potOn : undefined);
  return (
    mode === design.mode &&
    resistors.includes(potOn) &&
    (!ownPot || pot !== undefined) &&
    resistors.every((name) => design[name] || optional.includes(name))
  );
}

export const designSchema: Schema<Design> = v.pipe(
  objectOf<Design>({
    id: v.string(),
    name: v.pipe(v.string(), v.nonEmpty()),
    mode: v.picklist(MODES),
    chipId: v.picklist(CHIP_IDS),
    half: maybe(v.picklist(HALVES)),
    vcc: positive,
    r1: ohms,
    r2: maybe(ohms),
    c: positive,
    series: v.picklist(SERIES_CHOICES),
    pwmControl: maybe(positive),
    circuit: maybe(v.picklist(CIRCUIT_IDS)),
    pot: maybe(positive),
    potOn: maybe(resistorName),
    wiper: maybe(v.pipe(finite, v.minValue(0), v.maxValue(1))),
    trigger: maybe(positive),
    load: maybe(ohms),
    loadTo: maybe(v.picklist(LOAD_ENDS)),
    led: maybe(v.picklist(LED_COLOURS)),
    coil: maybe(v.boolean()),
    dielectric: maybe(v.picklist(DIELECTRICS)),
    measuredC: maybe(positive),
    tolerances: maybe(tolerances),
    lead: maybe(answer),
    createdAt: timestamp,
    updatedAt: timestamp,
  }),
  v.check(isWhole),
);

export const junkCapSchema = objectOf<JunkCap>({
  id: v.string(),
  value: positive,
  quantity: v.pipe(v.number(), v.integer(), v.minValue(0)),
  dielectric: v.picklist(DIELECTRICS),
  note: maybe(v.string()),
  createdAt: timestamp,
});

export const settingsFields: Fields<Settings> = {
  language: v.picklist(LANGUAGE_CHOICES),
  defaultSeries: v.picklist(SERIES_CHOICES),
  defaultChipId: v.picklist(CHIP_IDS),
  units: v.picklist(UNIT_STYLES),
  isPro: v.boolean(),
  proReceiptId: v.string(),
};
