import { createStore, type UseStore } from 'idb-keyval';

/** An IndexedDB store whose writes are on disk when they resolve, which is not the default. */
export function createDurableStore(name: string): UseStore {
  const store = createStore(`gaugebook-${name}`, name);
  return (mode, work) =>
    store('readonly', ({ transaction: { db } }) =>
      work(db.transaction(name, mode, { durability: 'strict' }).objectStore(name)),
    );
}
