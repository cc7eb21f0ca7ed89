import * as v from 'valibot';
import type { Design, JunkCap, RecordSet, Settings, StoredWork } from '../../types/saved';
import { withRowsJoined } from './junkbox';
import { filled, salvaged } from './salvage';
import { designSchema, junkCapSchema, type Schema, settingsFields } from './schemas';
import { workSchema } from './workSchema';

/** How the JSON under one key is read and written. */
export interface Format<Value> {
  readonly key: string;
  readonly empty: Value;
  /** Keeps all that is valid. `whole` is false if anything had to be left out. */
  readonly salvage: (json: unknown) => { value: Value; whole: boolean };
  readonly toJson: (value: Value) => unknown;
  /** The store applies it to what it reads, and after every change. */
  readonly tidy?: (value: Value) => Value;
}

function listOf<Item>(key: string, schema: Schema<Item>): Format<RecordSet<Item>> {
  const empty = { records: [], foreign: [] };
  return {
    key,
    empty,
    salvage(json) {
      if (!Array.isArray(json)) return { value: empty, whole: false };
      const reads = json.map((item) => v.safeParse(schema, item));
      const records = reads.flatMap((read) => (read.success ? [read.output] : []));
      return { value: { records, foreign: json.filter((_, index) => !reads[index]!.success) }, whole: true };
    },
    toJson: ({ records, foreign }) => [...foreign, ...records],
  };
}

/** A bad field is lost alone, so that one bad setting cannot take Pro away, nor one bad part every circuit. */
const objectIn = <Value>(key: string, schema: Schema<Value>): Format<Value> => ({
  key,
  empty: v.parse(schema, {}),
  salvage: (json) => salvaged(schema, json),
  toJson: (value) => value,
});

export const DESIGNS = listOf<Design>('designs', designSchema);
export const JUNKBOX = { ...listOf<JunkCap>('junkcaps', junkCapSchema), tidy: withRowsJoined };
export const WORK = objectIn<StoredWork>('work', workSchema);
export const SETTINGS = objectIn(
  'settings',
  filled<Settings>(settingsFields, {
    language: 'system',
    defaultSeries: 'none',
    defaultChipId: 'NE555',
    units: 'prefixed',
    isPro: false,
  }),
);
