import type { ReactNode } from 'react';

import { SyncProblem } from '@/components/SyncStatus/SyncProblem';
import { EmptyState, ErrorState } from '@/components/ui/EmptyState';
import { formatAgo } from '@/components/ui/format';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Skeleton } from '@/components/ui/Skeleton';
import { usePullToSync } from '@/components/ui/useSyncNow';
import { useNow } from '@/context/useNow';
import { useQuery } from '@/context/useQuery';
import { useSync } from '@/context/WorkspaceContext';
import { readOverview } from '@/db/overview';
import { MESSAGES } from '@/models/messages';

import { ApplicationRow } from './ApplicationRow';
import { AssetShortcuts } from './AssetShortcuts';
import { Figures } from './Figures';
import { HomeHeader } from './HomeHeader';

export function ApplicationsScreen(): ReactNode {
  const now = useNow();
  const pullToSync = usePullToSync();
  const syncProblem = useSync((sync) => sync.problem);
  const { data: overview, loading, problem, retry } = useQuery(readOverview);
  const syncedAgo = overview?.lastSyncAt ? formatAgo(overview.lastSyncAt, now) : null;

  return (
    <Screen>
      <HomeHeader now={now} />
      <ScreenScroll refreshControl={pullToSync}>
        <Figures overview={overview} />
        {syncProblem && !problem && <SyncProblem problem={syncProblem} />}
        {!problem && <AssetShortcuts />}
        <SectionTitle>Applications</SectionTitle>
        {loading && <Skeleton />}
        {problem && <ErrorState problem={problem} onRetry={retry} />}
        {overview?.applications.length === 0 && (
          <EmptyState
            icon="grid"
            title={MESSAGES.noApplications}
            detail="Ask your administrator for access, then tap Sync now."
          />
        )}
        {overview?.applications.map((summary) => (
          <ApplicationRow key={summary.application.id} summary={summary} syncedAgo={syncedAgo} />
        ))}
      </ScreenScroll>
    </Screen>
  );
}
