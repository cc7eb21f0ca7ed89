import * as v from 'valibot';
import type { Design, JunkCap, RecordSet, Settings, StoredWork } from '../../types/saved';
import { designSchema, type Fields, junkCapSchema, type Schema, settingsFields } from './schemas';
import { workFields } from './workSchema';

/** How the JSON under one key is read and written. */
export interface Format<Value> {
  readonly key: string;
  readonly empty: Value;
  /** Keeps all that is valid. `whole` is false if anything had to be left out. */
  readonly salvage: (json: unknown) => { value: Value; whole: boolean };
  readonly toJson: (value: Value) => unknown;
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

/** Read field by field, so that one bad setting cannot take Pro away. */
function fieldsOf<Value>(key: string, fields: Fields<Value>, empty: Value): Format<Value> {
  const schemas = new Map<string, Schema<unknown>>(Object.entries(fields));
  return {
    key,
    empty,
    salvage(json) {
      if (typeof json !== 'object' || json === null || Array.isArray(json))
        return { value: empty, whole: false };
      const stored = Object.entries(json).filter(([, value]) => value !== null);
      const valid = stored.flatMap(([name, value]) => {
        const read = v.safeParse(schemas.get(name) ?? v.unknown(), value);
        return read.success ? [[name, read.output]] : [];
      });
      return { value: { ...empty, ...Object.fromEntries(valid) }, whole: valid.length === stored.length };
    },
    toJson: (value) => value,
  };
}

export const DESIGNS = listOf<Design>('designs', designSchema);
export const JUNKBOX = listOf<JunkCap>('junkcaps', junkCapSchema);
export const WORK = fieldsOf<StoredWork>('work', workFields, {});
export const SETTINGS = fieldsOf<Settings>('settings', settingsFields, {
  language: 'system',
  defaultSeries: 'none',
  defaultChipId: 'NE555',
  units: 'prefixed',
  isPro: false,
});
