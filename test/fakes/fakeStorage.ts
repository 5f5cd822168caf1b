const MAX_READABLE_VALUE_LENGTH = 2 * 1024 * 1024;

/** AsyncStorage with Android's limits: 6 MB in all, and values above 2 MB that are written but not readable. */
export function createFakeStorage() {
  const values = new Map();
  const getTotalLength = () => [...values.values()].reduce((total, value) => total + value.length, 0);

  const storage = {
    values,
    writtenKeys: [],
    capacity: 6 * 1024 * 1024,
    /** Returns 'fail' to reject a write, or 'cutOff' to store half of it first. */
    getWriteFault: (_key) => undefined,

    async getItem(key) {
      const value = values.get(key) ?? null;
      if (value?.length > MAX_READABLE_VALUE_LENGTH) throw new Error('Row too big to fit into CursorWindow');
      return value;
    },
    async setItem(key, value) {
      const fault = storage.getWriteFault(key);
      if (fault === 'cutOff') values.set(key, value.slice(0, value.length / 2));
      if (fault) throw new Error(`Write of "${key}" failed`);
      if (getTotalLength() + value.length > storage.capacity) throw new Error('database or disk is full');
      values.set(key, value);
      storage.writtenKeys.push(key);
    },
    removeItem: async (key) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
    multiGet: (keys) => Promise.all(keys.map(async (key) => [key, await storage.getItem(key)])),
  };
  return storage;
}
