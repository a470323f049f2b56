import { useFocusEffect } from '@react-navigation/native';
import isEqual from 'fast-deep-equal/es6';
import { useCallback, useEffect, useRef, useState } from 'react';

import type { Sql } from '@/db/database';
import type { Problem } from '@/models/problem';

import { useGaugebook } from './GaugebookContext';
import { watchQuery } from './watchQuery';
import { useWorkspace } from './WorkspaceContext';

export interface Query<Data> {
  /** Undefined while loading, and after a failure. */
  data: Data | undefined;
  problem: Problem | null;
  /** True until the first read for these inputs. A reread after a commit does not count. */
  loading: boolean;
  retry(): void;
}

interface Options {
  /** Shows what the previous inputs gave while new ones load, as a search should. */
  keepPrevious?: boolean;
}

/**
 * Reads the profile's database, and again after commits for as long as the screen is in front.
 * A reread that finds the same leaves `data` as it is, and so redraws nothing.
 * `inputs` are the values that `read` uses, and are compared as JSON.
 */
export function useQuery<Data>(
  read: (sql: Sql) => Promise<Data>,
  inputs: unknown[] = [],
  { keepPrevious }: Options = {},
): Query<Data> {
  const { clock } = useGaugebook();
  const { db } = useWorkspace();
  const [attempt, setAttempt] = useState(0);
  const [last, setLast] = useState<{ key: string; data?: Data; problem: Problem | null }>();
  const key = JSON.stringify([attempt, inputs]);

  const latestRead = useRef(read);
  useEffect(() => {
    latestRead.current = read;
  });
  useFocusEffect(
    useCallback(
      () =>
        watchQuery({ db, clock }, latestRead.current, (reading) => {
          const next = { key, ...reading };
          setLast((before) => (isEqual(before, next) ? before : next));
        }),
      [clock, db, key],
    ),
  );

  const current = last?.key === key ? last : undefined;
  return {
    data: (keepPrevious ? last : current)?.data,
    problem: current?.problem ?? null,
    loading: !current,
    retry: () => setAttempt(attempt + 1),
  };
}
