import * as keyValue from 'idb-keyval';

import {DEVICE_NAMESPACE, getDeviceSetting} from '../preview_device';

/** AsyncStorage on IndexedDB; localStorage is too small for 20,000 notes. */
export function createPreviewStorage(name) {
  const database = keyValue.createStore(`${DEVICE_NAMESPACE}-${name}`, name);

  function getDatabase(operation) {
    if (getDeviceSetting('storageFailure') === operation) {
      throw new Error(`Simulated storage ${operation} failure`);
    }
    return database;
  }

  return {
    getAllKeys: async () => keyValue.keys(getDatabase('read')),
    getItem: async key =>
      (await keyValue.get(key, getDatabase('read'))) ?? null,
    async getMany(keys) {
      const values = await keyValue.getMany(keys, getDatabase('read'));
      return Object.fromEntries(
        keys.map((key, index) => [key, values[index] ?? null]),
      );
    },
    setItem: async (key, value) =>
      keyValue.set(key, value, getDatabase('write')),
    setMany: async entries =>
      keyValue.setMany(Object.entries(entries), getDatabase('write')),
    removeItem: async key => keyValue.del(key, getDatabase('write')),
  };
}
