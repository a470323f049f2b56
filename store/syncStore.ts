import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SyncState } from '@/models/appState';

export function createSyncStore(): StoreApi<SyncState> {
  return createStore<SyncState>(() => ({}));
}
