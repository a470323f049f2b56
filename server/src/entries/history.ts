import type { History } from '@/models/protocol';
import type { User } from '@/server/src/accounts/usersSql';
import type { Site } from '@/server/src/site/site';
import { listVersions } from './entriesSql';
import { requireViewableEntry } from './viewableEntry';

export function historyOf(site: Site, user: User, entryId: string): History {
  requireViewableEntry(site, user, entryId);
  return { versions: listVersions(site, entryId) };
}
