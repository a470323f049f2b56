import type { ReactNode } from 'react';

import type { StackProps } from '@/components/routes';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { useQuery } from '@/context/useQuery';
import { entryWithApplication } from '@/db/entryApplications';

import { ConflictCard } from './ConflictCard';

export function ConflictScreen({ navigation, route }: StackProps<'Conflict'>): ReactNode {
  const { entryId } = route.params;
  const query = useQuery((sql) => entryWithApplication(sql, entryId), [entryId]);
  const found = query.data;
  const latest = found?.entry.status === 'conflict' && found.entry.record.server;

  return (
    <Screen>
      <Header
        title="Resolve conflict"
        subtitle={found?.application.name}
        onBack={navigation.goBack}
        overlapped
      />
      <ScreenScroll>
        {latest ? (
          <ConflictCard
            {...found}
            latest={latest}
            onOpen={() =>
              navigation.replace('EntryForm', { applicationId: found.application.id, entryId })
            }
            onChosen={navigation.goBack}
          />
        ) : (
          <QueryFallback query={query}>
            <EmptyState
              icon="check-circle"
              tone="success"
              title="Nothing to resolve"
              detail="This entry is no longer in conflict."
            />
          </QueryFallback>
        )}
      </ScreenScroll>
    </Screen>
  );
}
