import { createContext, use } from 'react';
import { useStore } from 'zustand';

import {
  syncOf,
  type ConnectionState,
  type ProfilesState,
  type ProfileSync,
} from '@/models/appState';
import type { Profile } from '@/models/profile';
import type { Gaugebook } from '@/services/gaugebook';

export const GaugebookContext = createContext<Gaugebook | null>(null);

export function useGaugebook(): Gaugebook {
  const gaugebook = use(GaugebookContext);
  if (!gaugebook) throw new Error('GaugebookContext is missing');
  return gaugebook;
}

export function useConnection<Part>(select: (state: ConnectionState) => Part): Part {
  return useStore(useGaugebook().stores.connection, select);
}

export function useProfiles<Part>(select: (state: ProfilesState) => Part): Part {
  return useStore(useGaugebook().stores.profiles, select);
}

export function useSyncOf<Part>(profileId: string, select: (sync: ProfileSync) => Part): Part {
  return useStore(useGaugebook().stores.sync, (state) => select(syncOf(state, profileId)));
}

export function useActiveProfile(): Profile | undefined {
  return useProfiles(({ profiles, activeId }) => profiles.find(({ id }) => id === activeId));
}
