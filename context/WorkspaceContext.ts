import { createContext, use } from 'react';

import type { ProfileSync } from '@/models/appState';
import type { Profile } from '@/models/profile';
import type { Workspace } from '@/services/workspace';

import { useProfiles, useSyncOf } from './GaugebookContext';

export const WorkspaceContext = createContext<Workspace | null>(null);

export function useWorkspace(): Workspace {
  const workspace = use(WorkspaceContext);
  if (!workspace) throw new Error('WorkspaceContext is missing');
  return workspace;
}

export function useSync<Part>(select: (sync: ProfileSync) => Part): Part {
  return useSyncOf(useWorkspace().profileId, select);
}

export function useActiveProfile(): Profile | undefined {
  return useProfiles(({ profiles, activeId }) => profiles.find(({ id }) => id === activeId));
}
