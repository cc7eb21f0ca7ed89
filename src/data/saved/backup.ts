import * as v from 'valibot';
import type { Design, JunkCap, RecordSet, Settings } from '../../types/saved';
import type { KeyValueStorage, TextFile } from '../../types/services';
import { DESIGNS, JUNKBOX } from './formats';
import type { PersistedStore } from './persistedStore';
import { SIDE_KEY, textSetAside } from './setAside';

const APP = 'timer-555-calculator';

export const backupSchema = v.object({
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
export const preferences = ({ isPro: _, proReceiptId: __, ...rest }: Settings): Partial<Settings> => rest;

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
  const localTime = new Date(time - 60_000 * new Date(time).getTimezoneOffset());
  return {
    name: `555-backup-${localTime.toISOString().slice(0, 10)}.json`,
    contents: JSON.stringify(backup),
    mimeType: 'application/json',
    uti: 'public.json',
  };
}
