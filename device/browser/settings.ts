import { del, get, set } from 'idb-keyval';
import type { TextStore } from '../types';
import { createDurableStore } from './durableStore';

/** In a browser AsyncStorage is localStorage, which reaches the disk seconds after a write. */
export function createSettings(): TextStore {
  const store = createDurableStore('settings');
  return {
    get: async (key) => (await get<string>(key, store)) ?? null,
    set: (key, value) => set(key, value, store),
    remove: (key) => del(key, store),
  };
}
