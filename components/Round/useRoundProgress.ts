import { useMemo } from 'react';

import { useQuery, type Query } from '@/context/useQuery';
import { roundProgress, type RoundProgress } from '@/db/rounds';
import type { Round } from '@/models/application';
import { currentPeriod } from '@/models/rounds';

/** The progress of the period that holds `now`, so it starts afresh when the next one begins. */
export function useRoundProgress(
  applicationId: string,
  round: Round | undefined,
  now: number,
): Query<RoundProgress | undefined> {
  const periodStart = useMemo(() => round && currentPeriod(round, now).start, [round, now]);
  return useQuery(
    async (sql) => round && roundProgress(sql, applicationId, round, now),
    [applicationId, round, periodStart],
  );
}
