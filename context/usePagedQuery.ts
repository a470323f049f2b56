import { useState } from 'react';

import type { Sql } from '@/db/database';

import { useQuery, type Query } from './useQuery';

const FIRST_PAGE = 40;

export interface PagedQuery<Row> extends Query<Row[]> {
  mayHaveMore: boolean;
  loadMore(): void;
}

/** Reads the first `limit` rows as one, so that none repeats or goes missing when the list changes. */
export function usePagedQuery<Row>(
  read: (sql: Sql, limit: number) => Promise<Row[]>,
  inputs: unknown[] = [],
): PagedQuery<Row> {
  const key = JSON.stringify(inputs);
  const [reach, setReach] = useState({ key, limit: FIRST_PAGE });
  const limit = reach.key === key ? reach.limit : FIRST_PAGE;
  const query = useQuery((sql) => read(sql, limit), [key, limit], { keepPrevious: true });
  const full = query.data?.length === limit;
  return {
    ...query,
    mayHaveMore: full || query.loading,
    // Doubling keeps the work of a long scroll in proportion to its length.
    loadMore: () => full && setReach({ key, limit: limit * 2 }),
  };
}
