import type { StoreApi } from 'zustand/vanilla';
import type { ServerAt } from '@/api/serverApi';
import type { Device } from '@/device/types';
import type { ConnectionState, ProfilesState, SyncState } from '@/models/appState';
import type { Clock } from '@/models/time';

export interface Stores {
  connection: StoreApi<ConnectionState>;
  profiles: StoreApi<ProfilesState>;
  sync: StoreApi<SyncState>;
}

/** What one running copy of the app is made from. */
export interface Phone {
  device: Device;
  clock: Clock;
  serverAt: ServerAt;
  stores: Stores;
}
