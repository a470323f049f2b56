import type { ReactNode } from 'react';

import { useLastSync } from '@/context/useLastSync';
import { useSync } from '@/context/WorkspaceContext';

import { Notice } from './Notice';

/** Until a profile has everyone's entries, work that is already done looks undone. */
export function FirstDownloadNotice(): ReactNode {
  const running = useSync((sync) => sync.running);
  if (useLastSync() !== null) return null;
  return running ? (
    <Notice
      tone="warning"
      icon="download"
      title="Entries are still arriving"
      detail="What others have already done may not show yet."
    />
  ) : (
    <Notice
      tone="warning"
      icon="download"
      title="Not all entries have arrived"
      detail="What others have already done shows after the next sync."
    />
  );
}
