import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConflictCard } from '@/components/Conflict/ConflictCard';
import type { TabProps } from '@/components/routes';
import { ConnectionBadge } from '@/components/ui/ConnectionBadge';
import { EmptyState } from '@/components/ui/EmptyState';
import { countOf, formatAgo, formatCount } from '@/components/ui/format';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen, ScreenList } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { usePullToSync, useSyncNow } from '@/components/ui/useSyncNow';
import { useConnection } from '@/context/GaugebookContext';
import { useNow } from '@/context/useNow';
import { usePagedQuery } from '@/context/usePagedQuery';
import { useQuery } from '@/context/useQuery';
import { useSync } from '@/context/WorkspaceContext';
import { withApplications, type EntryInApplication } from '@/db/entryApplications';
import { readFact } from '@/db/facts';
import { listQueue } from '@/db/queue';
import { isLicensed } from '@/models/appState';
import { toSentence } from '@/models/problem';
import { SPACE } from '@/styles/layout';

import { QueueRow } from './QueueRow';
import { useChoiceGuard } from './useChoiceGuard';

export function SyncStatusScreen({ navigation }: TabProps<'Sync'>): ReactNode {
  const queue = usePagedQuery(async (sql, limit) =>
    withApplications(sql, await listQueue(sql, limit)),
  );
  const lastSyncAt = useQuery((sql) => readFact(sql, 'lastSyncAt')).data;
  const { queued, drafts } = useSync((sync) => sync.unsent);
  const problem = useSync((sync) => sync.problem);
  const circumstances = {
    online: useConnection((connection) => connection.online),
    licensed: useConnection(isLicensed),
    now: useNow(),
  };
  const guard = useChoiceGuard();
  const syncNow = useSyncNow();

  function renderItem({ item }: { item: EntryInApplication }): ReactElement {
    const { id: entryId, applicationId, status, record } = item.entry;
    const open = (): void => navigation.navigate('EntryForm', { applicationId, entryId });
    return status === 'conflict' && record.server ? (
      <ConflictCard
        {...item}
        latest={record.server}
        paused={guard.paused}
        askedAgain={guard.isAskedAgain(record)}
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
      <Header
        title="Sync status"
        subtitle={queued > 0 ? `${formatCount(queued)} in the queue` : 'Nothing waiting'}
        overlapped
        actions={
          <View style={styles.actions}>
            <ConnectionBadge />
            <IconButton variant="header" icon="refresh-cw" label="Sync now" onPress={syncNow.run} />
          </View>
        }
      />
      <ScreenList
        data={queue.data}
        keyExtractor={({ entry }) => entry.id}
        renderItem={renderItem}
        onEndReached={queue.loadMore}
        refreshControl={usePullToSync()}
        ListHeaderComponent={
          problem && (
            <Notice
              tone="danger"
              title="The last sync stopped early"
              detail={toSentence(problem)}
            />
          )
        }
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
        ListFooterComponent={
          lastSyncAt ? (
            <Text variant="caption" color="secondary" centred style={styles.lastSync}>
              Last sync {formatAgo(lastSyncAt, circumstances.now)}
            </Text>
          ) : null
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  lastSync: { paddingTop: SPACE.sm },
});
