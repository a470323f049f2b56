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

interface Props {
  status: EntryStatus;
  /** An entry in the queue can hold newer typing too. */
  hasDraft?: boolean;
}

export function StatusTag({ status, hasDraft }: Props): ReactNode {
  return (
    <>
      <Tag {...STATUS_TAGS[status]} />
      {hasDraft && status !== 'draft' && <Tag {...STATUS_TAGS.draft} />}
    </>
  );
}
