import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import type { EntrySelection } from '@/db/entries';
import type { Grant } from '@/models/application';
import { MESSAGES } from '@/models/messages';

import { OVERVIEW_LISTS } from './filters';

interface Props {
  selection: EntrySelection;
  /** Absent for a list that spans applications. */
  grant: Grant | undefined;
  onShowAll(): void;
}

/** Why the list is empty, and what to do about it. */
export function NoEntries({
  selection: { applicationId, filter, search },
  grant,
  onShowAll,
}: Props): ReactNode {
  if (grant && !grant.canView) {
    return (
      <EmptyState
        icon="lock"
        title="You no longer have this application"
        detail="Ask your administrator. Anything unsent is in the Sync tab."
      />
    );
  }
  if (search || (applicationId && filter)) {
    return (
      <EmptyState
        icon="search"
        title="No entries match"
        detail="Try fewer words, or another filter."
        action={{ label: 'Show all', onPress: onShowAll }}
      />
    );
  }
  const overview = filter && OVERVIEW_LISTS[filter];
  if (overview)
    return <EmptyState icon="check-circle" title={overview.empty} detail={overview.purpose} />;
  return (
    <EmptyState
      icon="inbox"
      title={MESSAGES.noEntries}
      detail={
        grant?.canCreate
          ? 'Start one with the button below.'
          : 'What others record appears here after a sync.'
      }
    />
  );
}
