import { createContext, use } from 'react';

import type { ProfileSync } from '@/models/appState';
import type { Workspace } from '@/services/workspace';

import { useSyncOf } from './GaugebookContext';

export const WorkspaceContext = createContext<Workspace | null>(null);

export function useWorkspace(): Workspace {
  const workspace = use(WorkspaceContext);
  if (!workspace) throw new Error('WorkspaceContext is missing');
  return workspace;
}

export function useSync<Part>(select: (sync: ProfileSync) => Part): Part {
  return useSyncOf(useWorkspace().profileId, select);
}
