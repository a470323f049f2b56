import { createStore, type StoreApi } from 'zustand';

/** By transition. It outlives the form, which opens afresh when a newer copy of the entry arrives. */
export type UnsentComments = StoreApi<Partial<Record<string, string>>>;

export function createUnsentComments(): UnsentComments {
  return createStore(() => ({}));
}
