import * as v from 'valibot';
import { shallow } from 'zustand/vanilla/shallow';
import type { Design, JunkCap, Settings, RecordSet } from '../../types/saved';
import type { KeyValueStorage, PickedFile, TextFile } from '../../types/services';
import { roomFor } from './designs';
import { DESIGNS, JUNKBOX, SETTINGS } from './formats';
import type { PersistedStore } from './persistedStore';
import type { Identified } from './records';
import { parseJson, SIDE_KEY, textSetAside } from './setAside';

export const MAX_BACKUP_MEGABYTES = 5;
const APP = 'timer-555-calculator';

const backupSchema = v.object({
  app: v.literal(APP),
  designs: v.array(v.unknown()),
  junkcaps: v.array(v.unknown()),
  settings: v.unknown(),
  damaged: v.record(v.pipe(v.string(), v.regex(SIDE_KEY)), v.string()),
});

export interface UserData {
  readonly designs: PersistedStore<RecordSet<Design>>;
  readonly junkbox: PersistedStore<RecordSet<JunkCap>>;
  readonly settings: PersistedStore<Settings>;
}

/** The settings without the purchase, which only the store can give. */
const preferences = ({ isPro: _, proReceiptId: __, ...rest }: Settings): Partial<Settings> => rest;

export async function backupOf(
  { designs, junkbox, settings }: UserData,
  storage: KeyValueStorage,
  time: number,
): Promise<TextFile> {
  const backup: v.InferOutput<typeof backupSchema> = {
    app: APP,
    designs: DESIGNS.toJson(designs.store.getState()) as unknown[],
    junkcaps: JUNKBOX.toJson(junkbox.store.getState()) as unknown[],
    settings: preferences(settings.store.getState()),
    damaged: await textSetAside(storage),
  };
  return {
    name: `555-backup-${new Date(time).toISOString().slice(0, 10)}.json`,
    contents: JSON.stringify(backup),
    mimeType: 'application/json',
    uti: 'public.json',
  };
}

/** The records of `from` that `into` lacks. */
function missing<Item extends Identified>(into: RecordSet<Item>, from: RecordSet<Item>): RecordSet<Item> {
  const known = new Set([
    ...into.records.map(({ id }) => id),
    ...into.foreign.map((item) => JSON.stringify(item)),
  ]);
  const isNew = (key: string): boolean => known.size < known.add(key).size;
  return {
    records: from.records.filter(({ id }) => isNew(id)),
    foreign: from.foreign.filter((item) => isNew(JSON.stringify(item))),
  };
}

const joinedWith =
  <Item extends Identified>(added: RecordSet<Item>) =>
  (recordSet: RecordSet<Item>): RecordSet<Item> => {
    const { records, foreign } = missing(recordSet, added);
    return { records: [...recordSet.records, ...records], foreign: [...recordSet.foreign, ...foreign] };
  };

export type Restored =
  | { readonly kind: 'tooLarge' | 'notBackup' | 'full' }
  /** `left` counts the designs that the free limit kept out. */
  | {
      readonly kind: 'restored';
      readonly designs: number;
      readonly capacitors: number;
      readonly left: number;
    };

/** Adds what the file has and the device lacks. Settings are taken only where none has been changed here. */
export async function restoreBackup(
  file: PickedFile,
  data: UserData,
  storage: KeyValueStorage,
): Promise<Restored> {
  if (file.bytes > MAX_BACKUP_MEGABYTES * 1e6) return { kind: 'tooLarge' };
  const read = v.safeParse(backupSchema, parseJson(await file.text()));
  if (!read.success) return { kind: 'notBackup' };
  const backup = read.output;
  const [before, settings] = [data.designs.store.getState(), data.settings.store.getState()];

  const designs = missing(before, DESIGNS.salvage(backup.designs).value);
  const room = roomFor(before.records, settings.isPro);
  const newest = designs.records.slice(Math.max(designs.records.length - room, 0));
  const capacitors = missing(data.junkbox.store.getState(), JUNKBOX.salvage(backup.junkcaps).value);
  if (!data.designs.update(joinedWith({ ...designs, records: newest }))) return { kind: 'full' };
  if (!data.junkbox.update(joinedWith(capacitors))) return { kind: 'full' };

  if (shallow(preferences(settings), preferences(SETTINGS.empty)))
    data.settings.update((old) => ({ ...old, ...preferences(SETTINGS.salvage(backup.settings).value) }));
  const setAside = await textSetAside(storage);
  for (const [key, text] of Object.entries(backup.damaged))
    if (!(key in setAside)) await storage.setItem(key, text);

  return {
    kind: 'restored',
    designs: newest.length,
    capacitors: capacitors.records.length,
    left: designs.records.length - newest.length,
  };
}
