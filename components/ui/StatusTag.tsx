import type { ReactNode } from 'react';

import type { EntryStatus } from '@/models/entry';

import { Tag, type TagProps } from './Tag';

export const STATUS_TAGS = {
  draft: { label: 'Draft', icon: 'edit-3', tone: 'neutral' },
  pending: { label: 'Pending sync', icon: 'clock', tone: 'warning' },
  synced: { label: 'Synced', icon: 'check', tone: 'success' },
  conflict: { label: 'Conflict', icon: 'git-merge', tone: 'conflict' },
  error: { label: 'Error', icon: 'alert-circle', tone: 'danger' },
} satisfies Record<EntryStatus, TagProps>;

export function StatusTag({ status }: { status: EntryStatus }): ReactNode {
  return <Tag {...STATUS_TAGS[status]} />;
}
