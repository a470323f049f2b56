import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RoundCard } from '@/components/Round/RoundCard';
import type { StackProps } from '@/components/routes';
import { Card } from '@/components/ui/Card';
import { ConnectionBadge } from '@/components/ui/ConnectionBadge';
import { ErrorState } from '@/components/ui/EmptyState';
import { FirstDownloadNotice } from '@/components/ui/FirstDownloadNotice';
import { countOf } from '@/components/ui/format';
import { Header } from '@/components/ui/Header';
import { Screen, ScreenList } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Skeleton } from '@/components/ui/Skeleton';
import { usePullToSync } from '@/components/ui/useSyncNow';
import { useNow } from '@/context/useNow';
import { usePagedQuery } from '@/context/usePagedQuery';
import { useQuery } from '@/context/useQuery';
import { applicationById } from '@/db/applications';
import { listEntries } from '@/db/entries';
import { SIZE, SPACE } from '@/styles/layout';

import { EntryRow } from './EntryRow';
import { FilterChips } from './FilterChips';
import { filterChoicesOf, OVERVIEW_LISTS, showsOwnWork } from './filters';
import { NewEntryButton } from './NewEntryButton';
import { NoEntries } from './NoEntries';
import { OlderEntries } from './OlderEntries';
import { useEntryCount } from './useEntryCount';

/** On a phone. The rest follow once these are on screen. */
const ROWS_IN_VIEW = 7;

export function EntryListScreen({ navigation, route }: StackProps<'EntryList'>): ReactNode {
  const { applicationId } = route.params;
  const now = useNow();
  const pullToSync = usePullToSync();
  const [filter, setFilter] = useState(route.params.filter);
  const [typed, setTyped] = useState('');

  const selection = { applicationId, filter, search: typed.trim() };
  const permitted = useQuery(
    async (sql) => (applicationId ? applicationById(sql, applicationId) : null),
    [applicationId],
  );
  const entries = usePagedQuery((sql, limit) => listEntries(sql, selection, limit), [selection]);
  const counted = useEntryCount(selection);
  const count = counted.data;
  const mayHaveOlder = typeof count === 'number' && !entries.mayHaveMore && !showsOwnWork(filter);

  const grant = permitted.data?.permission;
  const application = grant?.canView ? permitted.data?.application : undefined;
  const title = applicationId
    ? permitted.data?.application.name
    : filter && OVERVIEW_LISTS[filter]?.title;

  function showAll(): void {
    setTyped('');
    if (applicationId) setFilter(undefined);
  }

  function placeholder(): ReactNode {
    const problem = entries.problem ?? counted.problem;
    if (problem) {
      const retry = (): void => [permitted, entries, counted].forEach((query) => query.retry());
      return <ErrorState problem={problem} onRetry={retry} />;
    }
    if (count === null) return null;
    if (entries.loading || count !== 0) return <Skeleton />;
    return <NoEntries selection={selection} grant={grant} onShowAll={showAll} />;
  }

  return (
    <Screen>
      <Header
        title={title ?? 'Entries'}
        subtitle={typeof count === 'number' ? countOf(count, 'entry', 'entries') : ' '}
        onBack={navigation.goBack}
        actions={<ConnectionBadge />}
        overlapped
      />
      <ScreenList
        data={entries.data}
        renderItem={({ item }) => (
          <EntryRow entry={item} now={now} showApplication={!applicationId} />
        )}
        initialNumToRender={ROWS_IN_VIEW}
        onEndReached={entries.loadMore}
        refreshControl={pullToSync}
        ListHeaderComponent={
          <View style={styles.top}>
            <Card style={styles.finder}>
              <SearchField label="Search title or asset" value={typed} onChangeText={setTyped} />
              {application && (
                <FilterChips
                  choices={filterChoicesOf(application)}
                  chosen={filter}
                  onChoose={setFilter}
                />
              )}
            </Card>
            {!filter &&
              !selection.search &&
              application?.rounds.map((round) => (
                <RoundCard key={round.name} applicationId={application.id} round={round} />
              ))}
            {count === null && <FirstDownloadNotice />}
          </View>
        }
        ListEmptyComponent={<View>{placeholder()}</View>}
        ListFooterComponent={
          application && <OlderEntries application={application} offered={mayHaveOlder} />
        }
        ListFooterComponentStyle={styles.clearOfButton}
      />
      {application && grant?.canCreate && <NewEntryButton application={application} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { gap: SPACE.sm },
  finder: { gap: SPACE.sm, padding: SPACE.md },
  clearOfButton: { paddingBottom: SIZE.control },
});
