import type { KeyValueStorage } from '../../../src/services/storage/storage';

/** Unlike the phone's storage, this is not encrypted. */
export function createLocalStorage(namespace: string): KeyValueStorage {
  return {
    getItem: async key => localStorage.getItem(`${namespace}:${key}`),
    setItem: async (key, value) => localStorage.setItem(`${namespace}:${key}`, value),
    removeItem: async key => localStorage.removeItem(`${namespace}:${key}`),
  };
}
