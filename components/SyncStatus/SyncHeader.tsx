import type { ReactNode } from 'react';

import { ConnectionLine } from '@/components/ui/ConnectionLine';
import { formatCount } from '@/components/ui/format';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { useSyncNow } from '@/components/ui/useSyncNow';
import { useSync } from '@/context/WorkspaceContext';

export function SyncHeader({ now }: { now: number }): ReactNode {
  const { queued, unreadable } = useSync(({ unsent }) => unsent);
  const waiting = queued > 0 ? `${formatCount(queued)} in the queue` : 'Nothing waiting';
  const sync = useSyncNow();
  return (
    <Header
      title="Sync status"
      subtitle={unreadable ? 'The queue cannot be read' : waiting}
      actions={
        <IconButton variant="header" icon="refresh-cw" label="Sync now" onPress={sync.run} />
      }
      overlapped
    >
      <ConnectionLine now={now} />
    </Header>
  );
}
