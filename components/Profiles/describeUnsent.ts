import { countOf } from '@/components/ui/format';
import type { UnsentWork } from '@/models/appState';

/** "2 unsent entries and 1 draft", or nothing. */
export function describeUnsent({ queued, drafts, unreadable }: UnsentWork): string {
  if (unreadable) return 'Work that cannot be read';
  return [
    queued > 0 && countOf(queued, 'unsent entry', 'unsent entries'),
    drafts > 0 && countOf(drafts, 'draft'),
  ]
    .filter(Boolean)
    .join(' and ');
}
