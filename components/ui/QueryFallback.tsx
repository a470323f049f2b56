import type { ReactNode } from 'react';

import type { Query } from '@/context/useQuery';

import { Card } from './Card';
import { ErrorState } from './EmptyState';
import { Skeleton } from './Skeleton';

interface Props {
  query: Query<unknown>;
  /** The empty state. */
  children: ReactNode;
}

/** What stands where a query has given nothing to show. A card, so that it can overlap a header. */
export function QueryFallback({ query: { loading, problem, retry }, children }: Props): ReactNode {
  if (loading) return <Skeleton />;
  return <Card>{problem ? <ErrorState problem={problem} onRetry={retry} /> : children}</Card>;
}
