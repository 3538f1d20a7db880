import { device } from '../device';

/** Android cannot read back a larger value. */
const LARGEST_VALUE = 2 * 1024 * 1024;

async function call<T>(work: () => T, writes = false): Promise<T> {
  if (device.ended) await new Promise(() => {});
  if (writes && device.storageError) throw new Error(device.storageError);
  return work();
}

function read(key: string) {
  const value = device.storage.get(key) ?? null;
  if (value && Buffer.byteLength(value) > LARGEST_VALUE)
    throw new Error('Row too big to fit into CursorWindow');
  return value;
}

export const asyncStorage = {
  getItem: (key: string) => call(() => read(key)),
  getAllKeys: () => call(() => [...device.storage.keys()]),
  multiGet: (keys: string[]) => call(() => keys.map((key) => [key, read(key)])),
  setItem: (key: string, value: string) => call(() => void device.storage.set(key, value), true),
  multiSet: (pairs: [string, string][]) =>
    call(() => pairs.forEach((pair) => device.storage.set(...pair)), true),
  removeItem: (key: string) => call(() => void device.storage.delete(key), true),
  multiRemove: (keys: string[]) => call(() => keys.forEach((key) => device.storage.delete(key)), true),
};

export const secureStore = {
  AFTER_FIRST_UNLOCK: 0,
  getItemAsync: async (key: string) => device.keychain.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => void device.keychain.set(key, value),
  deleteItemAsync: async (key: string) => void device.keychain.delete(key),
};
