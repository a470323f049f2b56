import type { ReactNode } from 'react';

import type { StackProps } from '@/components/routes';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen, ScreenList, ScreenScroll } from '@/components/ui/Screen';
import { useConnection } from '@/context/GaugebookContext';
import { useNow } from '@/context/useNow';
import { useQuery } from '@/context/useQuery';
import { entryWithApplication, type EntryInApplication } from '@/db/entryApplications';
import type { ServerEntry } from '@/models/protocol';

import { HistoryStep } from './HistoryStep';
import { useHistory } from './useHistory';

const NO_HISTORY = (
  <EmptyState
    icon="clock"
    title="No history yet"
    detail="It begins when the entry reaches the server."
  />
);

function Timeline({
  entry,
  application,
  server,
}: EntryInApplication & { server: ServerEntry }): ReactNode {
  const now = useNow();
  const online = useConnection((connection) => connection.online);
  const history = useHistory(server);
  const newestFirst = [...(history.data ?? [])].reverse();
  return (
    <ScreenList
      // Nothing inside takes the focus, and a keyboard must still be able to scroll.
      tabIndex={0}
      data={newestFirst}
      keyExtractor={({ version }) => String(version)}
      renderItem={({ item, index }) => (
        <HistoryStep
          application={application}
          version={item}
          previous={newestFirst[index + 1]}
          now={now}
        />
      )}
      ListHeaderComponent={
        history.data && entry.status !== 'synced' ? (
          <Notice
            title="Your latest changes are not here yet"
            detail="They join the history once the server has accepted them."
          />
        ) : null
      }
      ListEmptyComponent={
        online ? (
          <QueryFallback query={history}>{NO_HISTORY}</QueryFallback>
        ) : (
          <Card>
            <EmptyState
              icon="wifi-off"
              title="History needs a connection"
              detail="It is kept on the server, and shows here as soon as you are online."
            />
          </Card>
        )
      }
    />
  );
}

export function HistoryScreen({ navigation, route }: StackProps<'History'>): ReactNode {
  const { entryId } = route.params;
  const query = useQuery((sql) => entryWithApplication(sql, entryId), [entryId]);
  const found = query.data;
  const server = found?.entry.record.server;
  return (
    <Screen>
      <Header title="History" subtitle={found?.entry.title} onBack={navigation.goBack} overlapped />
      {server ? (
        <Timeline {...found} server={server} />
      ) : (
        <ScreenScroll>
          <QueryFallback query={query}>{NO_HISTORY}</QueryFallback>
        </ScreenScroll>
      )}
    </Screen>
  );
}
