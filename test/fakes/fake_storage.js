/** In-memory AsyncStorage. Set `readError` or `writeError` to make calls fail. */
export function createFakeStorage(initialEntries = {}) {
  const storage = {
    values: new Map(Object.entries(initialEntries)),
    writtenKeys: [],
    readError: null,
    writeError: null,

    async getAllKeys() {
      throwIfSet(storage.readError);
      return [...storage.values.keys()];
    },
    async getMany(keys) {
      throwIfSet(storage.readError);
      return Object.fromEntries(
        keys.map(key => [key, storage.values.get(key) ?? null]),
      );
    },
    async setMany(entries) {
      throwIfSet(storage.writeError);
      for (const [key, value] of Object.entries(entries)) {
        storage.values.set(key, value);
        storage.writtenKeys.push(key);
      }
    },
    async removeItem(key) {
      throwIfSet(storage.writeError);
      storage.values.delete(key);
    },
    getItem: async key => (await storage.getMany([key]))[key],
    setItem: (key, value) => storage.setMany({[key]: value}),
  };
  return storage;
}

function throwIfSet(error) {
  if (error) {
    throw error;
  }
}
