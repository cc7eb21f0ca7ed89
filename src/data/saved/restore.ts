import { sort } from 'd3-array';
import * as v from 'valibot';
import { shallow } from 'zustand/vanilla/shallow';
import type { Design, JunkCap, RecordSet, Settings } from '../../types/saved';
import type { KeyValueStorage, PickedFile } from '../../types/services';
import { recordOf } from '../values/recordOf';
import { backupSchema, preferences, type UserData } from './backup';
import { roomFor } from './designs';
import { DESIGNS, type Format, JUNKBOX, SETTINGS } from './formats';
import { stockKey, withRowsJoined } from './junkbox';
import type { PersistedStore } from './persistedStore';
import { type Identified, withReplaced } from './records';
import { parseJson, textSetAside } from './setAside';

export const MAX_BACKUP_MEGABYTES = 5;

type Backup = v.InferOutput<typeof backupSchema>;

/** One record, as the device and the file have it. */
export interface Conflict<Item> {
  readonly here: Item;
  readonly inFile: Item;
}

export interface Restore {
  readonly backup: Backup;
  readonly designs: readonly Conflict<Design>[];
  readonly capacitors: readonly Conflict<JunkCap>[];
  /** The settings that restoring changes. */
  readonly settings: Partial<Settings>;
  /** Whether the file has settings that give way to those chosen here. */
  readonly settingsLeft: boolean;
}

export interface Restored {
  readonly designs: number;
  readonly capacitors: number;
  readonly replaced: number;
  /** Puts back the records that were replaced. */
  readonly undo: () => void;
  readonly settings: Partial<Settings>;
  /** How much of the file was left out, by the reason. */
  readonly left: Readonly<Record<'kept' | 'limit' | 'full' | 'foreign' | 'settings', number>>;
}

/** A record as text for comparing. The schema puts its fields in one order, and the date of saving is left out. */
const contentsIn = <Item>(format: Format<RecordSet<Item>>, item: Item): string =>
  JSON.stringify({ ...format.salvage([item]).value.records[0], updatedAt: undefined });

function conflictsOf<Item extends Identified>(
  format: Format<RecordSet<Item>>,
  list: PersistedStore<RecordSet<Item>>,
  file: RecordSet<Item>,
): Conflict<Item>[] {
  const byId = new Map(file.records.map((item) => [item.id, item]));
  return list.store.getState().records.flatMap((here) => {
    const inFile = byId.get(here.id);
    return inFile && contentsIn(format, inFile) !== contentsIn(format, here) ? [{ here, inFile }] : [];
  });
}

/** What makes a capacitor in a file the same as a row here, the surest first. */
const LIKENESSES: readonly ((cap: JunkCap) => string)[] = [stockKey, ({ id }) => id];

/** The file's capacitors, each under the identity of its row here. Two devices may each have added the same one. */
function capacitorsIn(backup: Backup, { junkbox }: UserData): RecordSet<JunkCap> {
  const file = withRowsJoined(JUNKBOX.salvage(backup.junkcaps).value);
  const unmatched = new Set(junkbox.store.getState().records);
  const ids = new Set([...unmatched].map(({ id }) => id));
  const rows = new Map<JunkCap, JunkCap>();
  for (const likeness of LIKENESSES) {
    const alike = new Map([...unmatched].map((row) => [likeness(row), row]));
    for (const cap of file.records.filter((each) => !rows.has(each))) {
      const row = alike.get(likeness(cap));
      if (row && unmatched.delete(row)) rows.set(cap, row);
    }
  }
  const records = file.records.map((cap) => {
    const row = rows.get(cap);
    if (row) return { ...cap, id: row.id, createdAt: row.createdAt };
    return ids.has(cap.id) ? { ...cap, id: `${cap.id} ${stockKey(cap)}` } : cap;
  });
  return { ...file, records };
}

/** Settings are taken only where none has been changed here. */
function settingsIn(backup: Backup, { settings }: UserData): Pick<Restore, 'settings' | 'settingsLeft'> {
  const here = preferences(settings.store.getState());
  const inFile = preferences(SETTINGS.salvage(backup.settings).value);
  const untouched = preferences(SETTINGS.empty);
  if (!shallow(here, untouched))
    return { settings: {}, settingsLeft: !shallow(inFile, here) && !shallow(inFile, untouched) };
  const changed = Object.entries(inFile).filter(([name, value]) => value !== here[name as keyof Settings]);
  return { settings: Object.fromEntries(changed), settingsLeft: false };
}

/** Reads a backup, and finds the records in which it differs from the device. It changes nothing. */
export async function openBackup(
  file: PickedFile,
  data: UserData,
): Promise<Restore | 'tooLarge' | 'notBackup'> {
  if (file.bytes > MAX_BACKUP_MEGABYTES * 1e6) return 'tooLarge';
  const read = v.safeParse(backupSchema, parseJson(await file.text()));
  if (!read.success) return 'notBackup';
  const backup = read.output;
  return {
    backup,
    designs: conflictsOf(DESIGNS, data.designs, DESIGNS.salvage(backup.designs).value),
    capacitors: conflictsOf(JUNKBOX, data.junkbox, capacitorsIn(backup, data)),
    ...settingsIn(backup, data),
  };
}

/** Adds what a list lacks, the newest first while there is `room`, and takes the file's side of `taken`. */
function merge<Item extends Identified>(
  list: PersistedStore<RecordSet<Item>>,
  file: RecordSet<Item>,
  taken: readonly Conflict<Item>[],
  room = Infinity,
): Record<'added' | 'replaced' | 'limit' | 'full' | 'foreign', number> {
  const { records, foreign } = list.store.getState();
  const known = new Set([...records.map(({ id }) => id), ...foreign.map((item) => JSON.stringify(item))]);
  const isNew = (key: string): boolean => known.size < known.add(key).size;
  const missing = file.records.filter(({ id }) => isNew(id));
  const added = missing.slice(Math.max(missing.length - room, 0));
  const replacements = new Map(taken.map(({ inFile }) => [inFile.id, inFile]));
  const merged = {
    records: [...records.map((item) => replacements.get(item.id) ?? item), ...added],
    foreign: [...foreign, ...file.foreign.filter((item) => isNew(JSON.stringify(item)))],
  };
  const left = { limit: missing.length - added.length, foreign: file.foreign.length };
  return list.update(() => merged)
    ? { ...left, added: added.length, replaced: taken.length, full: 0 }
    : { ...left, added: 0, replaced: 0, full: added.length + taken.length };
}

function putBack<Item extends Identified>(
  list: PersistedStore<RecordSet<Item>>,
  taken: readonly Conflict<Item>[],
): void {
  const old = taken.map(({ here }) => here);
  list.update(withReplaced([], old));
}

export async function restoreBackup(
  restore: Restore,
  conflicts: 'take' | 'keep',
  data: UserData,
  storage: KeyValueStorage,
): Promise<Restored> {
  const { backup, settings } = restore;
  const setAside = await textSetAside(storage);
  for (const [key, text] of Object.entries(backup.damaged))
    if (!(key in setAside)) await storage.setItem(key, text);

  const take = conflicts === 'take';
  const room = roomFor(data.designs.store.getState().records, data.settings.store.getState().isPro);
  const inFile = DESIGNS.salvage(backup.designs).value;
  const designs = merge(
    data.designs,
    { ...inFile, records: sort(inFile.records, ({ updatedAt }) => updatedAt) },
    take ? restore.designs : [],
    room,
  );
  const capacitors = merge(data.junkbox, capacitorsIn(backup, data), take ? restore.capacitors : []);
  data.settings.update((old) => ({ ...old, ...settings }));
  return {
    designs: designs.added,
    capacitors: capacitors.added,
    replaced: designs.replaced + capacitors.replaced,
    undo() {
      putBack(data.designs, restore.designs);
      putBack(data.junkbox, restore.capacitors);
    },
    settings,
    left: {
      kept: take ? 0 : restore.designs.length + restore.capacitors.length,
      ...recordOf(['limit', 'full', 'foreign'] as const, (reason) => designs[reason] + capacitors[reason]),
      settings: Number(restore.settingsLeft),
    },
  };
}
