import type { ReactElement, ReactNode } from 'react';

import { ConflictCard } from '@/components/Conflict/ConflictCard';
import type { TabProps } from '@/components/routes';
import { EmptyState } from '@/components/ui/EmptyState';
import { countOf } from '@/components/ui/format';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen, ScreenList } from '@/components/ui/Screen';
import { usePullToSync } from '@/components/ui/useSyncNow';
import { useConnection } from '@/context/GaugebookContext';
import { useNow } from '@/context/useNow';
import { usePagedQuery } from '@/context/usePagedQuery';
import { useSync } from '@/context/WorkspaceContext';
import { withApplications, type EntryInApplication } from '@/db/entryApplications';
import { listQueue } from '@/db/queue';
import { isLicensed } from '@/models/appState';

import { QueueRow } from './QueueRow';
import { SyncHeader } from './SyncHeader';
import { SyncProblem } from './SyncProblem';
import { useChoiceGuard } from './useChoiceGuard';

export function SyncStatusScreen({ navigation }: TabProps<'Sync'>): ReactNode {
  const queue = usePagedQuery(async (sql, limit) =>
    withApplications(sql, await listQueue(sql, limit)),
  );
  const drafts = useSync((sync) => sync.unsent.drafts);
  const problem = useSync((sync) => sync.problem);
  const circumstances = {
    online: useConnection((connection) => connection.online),
    licensed: useConnection(isLicensed),
    now: useNow(),
  };
  const guard = useChoiceGuard();

  function renderItem({ item }: { item: EntryInApplication }): ReactElement {
    const { id: entryId, applicationId, status, record } = item.entry;
    const open = (): void => navigation.navigate('EntryForm', { applicationId, entryId });
    return status === 'conflict' && record.server ? (
      <ConflictCard
        {...item}
        latest={record.server}
        paused={guard.paused}

        onOpen={open}
        onChosen={guard.noteChoice}
      />
    ) : (
      <QueueRow {...item} circumstances={circumstances} onOpen={open} />
    );
  }

  const whenEmpty =
    drafts > 0
      ? {
          detail: `You have ${countOf(drafts, 'draft')}. Drafts stay on this phone until you save them.`,
          action: {
            label: 'Show drafts',
            onPress: () => navigation.navigate('EntryList', { filter: 'draft' }),
          },
        }
      : { detail: 'Entries that you save without a connection wait here, and go by themselves.' };

  return (
    <Screen>
      <SyncHeader now={circumstances.now} />
      <ScreenList
        data={queue.data}
        keyExtractor={({ entry }) => entry.id}
        renderItem={renderItem}
        onEndReached={queue.loadMore}
        refreshControl={usePullToSync()}
        ListHeaderComponent={problem && !queue.problem ? <SyncProblem problem={problem} /> : null}
        ListEmptyComponent={
          <QueryFallback query={queue}>
            <EmptyState
              icon="check-circle"
              tone="success"
              title="Everything saved is on the server"
              {...whenEmpty}
            />
          </QueryFallback>
        }
      />
    </Screen>
  );
}
