import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { toSentence, type Problem } from '@/models/problem';

export function SyncProblem({ problem }: { problem: Problem }): ReactNode {
  return (
    <Notice tone="warning" title="The last sync did not finish" detail={toSentence(problem)} />
  );
}
