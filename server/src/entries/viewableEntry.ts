import type { Application } from '@/models/application';
import type { ServerEntry } from '@/models/protocol';
import type { User } from '@/server/src/accounts/usersSql';
import { accessTo, mayView } from '@/server/src/applications/access';
import { Refusal } from '@/server/src/refusal';
import type { Site } from '@/server/src/site/site';
import { findEntry } from './entriesSql';

interface ViewableEntry {
  entry: ServerEntry;
  application: Application;
}

/** Null where the entry exists but is not for this user's eyes. */
export function viewableEntry(site: Site, user: User, entryId: string): ViewableEntry | null {
  const entry = findEntry(site, entryId);
  if (!entry) throw new Refusal(404, 'not_found', 'The server has no such entry');
  const access = accessTo(site, user, entry.applicationId);
  return access && mayView(access, entry) ? { entry, application: access.application } : null;
}

export function requireViewableEntry(site: Site, user: User, entryId: string): ViewableEntry {
  const viewable = viewableEntry(site, user, entryId);
  if (!viewable) throw new Refusal(403, 'forbidden', 'You may not view this entry');
  return viewable;
}
