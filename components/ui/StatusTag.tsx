import type { ReactNode } from 'react';

import { Tag, type TagProps } from './Tag';

export const STATUS_TAGS = {
  draft: { label: 'Draft', icon: 'edit-3', tone: 'neutral' },
  pending: { label: 'Pending sync', icon: 'clock', tone: 'warning' },
  synced: { label: 'Synced', icon: 'check', tone: 'success' },
  conflict: { label: 'Conflict', icon: 'git-merge', tone: 'conflict' },
  error: { label: 'Error', icon: 'alert-circle', tone: 'danger' },
} satisfies Record<string, TagProps>;

export function StatusTag({ status }: { status: keyof typeof STATUS_TAGS }): ReactNode {
  return <Tag {...STATUS_TAGS[status]} />;
}
