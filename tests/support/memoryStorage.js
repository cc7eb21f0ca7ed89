/** AsyncStorage in a map. Values that are not strings are stored as JSON. */
export function memoryStorage(stored = {}) {
  const map = new Map(
    Object.entries(stored).map(([key, value]) => [
      key,
      typeof value === 'string' ? value : JSON.stringify(value),
    ]),
  );
  return {
    map,
    json: (key) => JSON.parse(map.get(key) ?? 'null'),
    getItem: async (key) => map.get(key) ?? null,
    setItem: async (key, value) => void map.set(key, value),
    getAllKeys: async () => [...map.keys()],
    removeItem: async (key) => void map.delete(key),
  };
}
