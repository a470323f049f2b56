import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useGaugebook } from '@/context/GaugebookContext';
import { useTheme } from '@/context/ThemeContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { syncOf } from '@/models/appState';

import { showProblem, showToast } from './toasts';
import { useAction, type Action } from './useAction';

/** A sync that the user asked for, and so is told about when it could not run. */
export function useSyncNow(): Action {
  const { stores } = useGaugebook();
  const workspace = useWorkspace();
  const sync = useAction(async () => {
    await workspace.syncNow();
    const { problem } = syncOf(stores.sync.getState(), workspace.profileId);
    if (problem) throw problem;
    if (stores.connection.getState().online) return;
    showToast({
      tone: 'warning',
      title: 'No connection to the server',
      detail: 'Your work is safe here, and goes as soon as there is one.',
    });
  }, showProblem);
  // The sync under way may be past what the user now wants, so a further tap asks for one more.
  return sync.busy ? { ...sync, run: workspace.syncNow } : sync;
}

/** For a list's `refreshControl`. */
export function usePullToSync(): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const sync = useSyncNow();
  return (
    <RefreshControl
      refreshing={sync.busy}
      onRefresh={sync.run}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.card}
    />
  );
}
