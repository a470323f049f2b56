import type { MediaItem } from '@/models/values';
import type { User } from '@/server/src/accounts/usersSql';
import { viewableEntry } from '@/server/src/entries/viewableEntry';
import { Refusal } from '@/server/src/refusal';
import type { Site } from '@/server/src/site/site';
import { entriesHolding, findUpload, linkMedia, type StoredUpload } from './mediaSql';

function wholeUpload(site: Site, remoteKey: string): StoredUpload | undefined {
  const upload = findUpload(site, remoteKey);
  return upload && site.media.sizeOf(remoteKey) === upload.sizeBytes ? upload : undefined;
}

/**
 * The keys that this user cannot put in this entry. Somebody else's file counts as missing, or
 * knowing its key would be enough to read it.
 */
export function missingMedia(
  site: Site,
  user: User,
  entryId: string,
  items: MediaItem[],
): string[] {
  return items
    .filter(({ remoteKey, sizeBytes }) => {
      if (entriesHolding(site, remoteKey).includes(entryId)) return false;
      const upload = wholeUpload(site, remoteKey);
      return upload?.uploadedBy !== user.id || upload.sizeBytes !== sizeBytes;
    })
    .map(({ remoteKey }) => remoteKey);
}

/** Puts an entry's new files safely on disk, before the transaction that accepts it commits. */
export function secureMedia(site: Site, entryId: string, items: MediaItem[]): void {
  for (const { remoteKey } of items) {
    if (entriesHolding(site, remoteKey).includes(entryId)) continue;
    site.media.flush(remoteKey);
    linkMedia(site, remoteKey, entryId);
  }
}

/** A whole file, for its uploader and for whoever may view an entry that has held it. */
export function requireViewableMedia(site: Site, user: User, remoteKey: string): StoredUpload {
  const upload = wholeUpload(site, remoteKey);
  if (!upload) throw new Refusal(404, 'not_found', 'The server does not have this file');
  const isAllowed =
    upload.uploadedBy === user.id ||
    entriesHolding(site, remoteKey).some((entryId) => viewableEntry(site, user, entryId));
  if (!isAllowed) throw new Refusal(403, 'forbidden', 'You may not view this file');
  return upload;
}
