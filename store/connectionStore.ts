import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ConnectionState } from '@/models/appState';

export function createConnectionStore(): StoreApi<ConnectionState> {
  return createStore<ConnectionState>(() => ({
    server: null,
    online: false,
    otherServer: false,
    clockOffsetMs: 0,
    epoch: null,
  }));
}
