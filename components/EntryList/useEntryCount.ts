import { useQuery, type Query } from '@/context/useQuery';
import { countEntries, type EntrySelection } from '@/db/entries';
import { hasFirstDownload } from '@/db/facts';

import { showsOwnWork } from './filters';

/** Null while a first download could still add to the list. */
export function useEntryCount(selection: EntrySelection): Query<number | null> {
  const isOwnWork = showsOwnWork(selection.filter);
  const query = useQuery(
    async (sql) =>
      isOwnWork || (await hasFirstDownload(sql)) ? countEntries(sql, selection) : null,
    [selection],
    { keepPrevious: true },
  );
  // A zero left from the last search would say that the list is empty.
  return query.loading && query.data === 0 ? { ...query, data: undefined } : query;
}
