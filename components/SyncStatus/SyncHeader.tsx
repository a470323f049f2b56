import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConnectionBadge } from '@/components/ui/ConnectionBadge';
import { formatAgo, formatCount } from '@/components/ui/format';
import { Header, HeaderText } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { useSyncNow } from '@/components/ui/useSyncNow';
import { useQuery } from '@/context/useQuery';
import { useSync } from '@/context/WorkspaceContext';
import { readFact } from '@/db/facts';
import { SPACE } from '@/styles/layout';

export function SyncHeader({ now }: { now: number }): ReactNode {
  const queued = useSync(({ unsent }) => unsent.queued);
  const lastSyncAt = useQuery((sql) => readFact(sql, 'lastSyncAt')).data;
  const sync = useSyncNow();
  return (
    <Header
      title="Sync status"
      subtitle={queued > 0 ? `${formatCount(queued)} in the queue` : 'Nothing waiting'}
      actions={
        <IconButton variant="header" icon="refresh-cw" label="Sync now" onPress={sync.run} />
      }
      overlapped
    >
      <View style={styles.line}>
        <ConnectionBadge />
        {!!lastSyncAt && (
          <HeaderText variant="small">Last sync {formatAgo(lastSyncAt, now)}</HeaderText>
        )}
      </View>
    </Header>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
});
