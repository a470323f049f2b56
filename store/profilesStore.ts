import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ProfilesState } from '@/models/appState';

export function createProfilesStore(): StoreApi<ProfilesState> {
  return createStore<ProfilesState>(() => ({
    profiles: [],
    activeId: null,
    endedSessions: [],
    opening: null,
  }));
}
