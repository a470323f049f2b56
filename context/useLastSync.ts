import { readFact } from '@/db/facts';

import { useQuery } from './useQuery';

/** Null until a profile's first download of entries has finished, and undefined while being read. */
export function useLastSync(): string | null | undefined {
  return useQuery((sql) => readFact(sql, 'lastSyncAt')).data;
}
