import type { KeyValueStorage } from '../../src/services/Services';

export const storage: KeyValueStorage = {
  getAllKeys: async () => Object.keys(localStorage),
  getMany: async keys =>
    Object.fromEntries(keys.map(key => [key, localStorage.getItem(key)])),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};
