import { STATUS_TAGS } from '@/components/ui/StatusTag';
import type { EntryFilter } from '@/db/entries';
import type { Application } from '@/models/application';
import type { EntryStatus } from '@/models/entry';

export interface FilterChoice {
  filter: EntryFilter | undefined;
  label: string;
}

const BY_STATUS = Object.entries(STATUS_TAGS).map(([status, { label }]) => ({
  filter: status as EntryStatus,
  label,
}));

export function filterChoicesOf({ isWorkflow, fieldDefs }: Application): FilterChoice[] {
  const hasWarningLimits = fieldDefs.some(
    (field) => (field.warnMin ?? field.warnMax) !== undefined,
  );
  return [
    { filter: undefined, label: 'All' },
    ...(isWorkflow ? [{ filter: 'waiting', label: 'Waiting for me' } as const] : []),
    ...BY_STATUS,
    ...(hasWarningLimits ? [{ filter: 'outOfRange', label: 'Out of range' } as const] : []),
  ];
}

/** Whether a filter shows only work made on this phone, which no download can add to. */
export function showsOwnWork(filter: EntryFilter | undefined): boolean {
  return filter !== undefined && filter !== 'synced' && filter in STATUS_TAGS;
}

/** The lists behind the figures on home, which span applications. */
export const OVERVIEW_LISTS: Partial<
  Record<EntryFilter, { title: string; empty: string; purpose: string }>
> = {
  draft: {
    title: 'Drafts',
    empty: 'No drafts',
    purpose: 'An entry that you leave without saving waits here.',
  },
  pending: {
    title: 'Pending sync',
    empty: 'Nothing is waiting to be sent',
    purpose: 'Saved entries wait here until the server has them.',
  },
  needsMe: {
    title: 'Needs you',
    empty: 'Nothing needs you',
    purpose: 'Conflicts, errors and requests that wait for you appear here.',
  },
};
