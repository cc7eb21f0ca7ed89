import type { KeyValueStorage } from '../../types/services';

export const SIDE_KEY = /^\w+\.damaged\.\d+$/;

export const sideKey = (key: string, time: number): string => `${key}.damaged.${time}`;

/** All the text that could not be read and was copied aside, by its key. */
export async function textSetAside(storage: KeyValueStorage): Promise<Record<string, string>> {
  const keys = (await storage.getAllKeys()).filter((key) => SIDE_KEY.test(key));
  return Object.fromEntries(await Promise.all(keys.map(async (key) => [key, await storage.getItem(key)])));
}

export function parseJson(text: string): unknown {
  try {
    // Trimming also drops a byte-order mark.
    return JSON.parse(text.trim());
  } catch {
    return undefined;
  }
}
