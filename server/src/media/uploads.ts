import { z } from 'zod';
import { MAX_MEDIA_BYTES } from '@/models/media';
import { DAY, HOUR, toInstant } from '@/models/time';
import type { MediaItem } from '@/models/values';
import type { User } from '@/server/src/accounts/usersSql';
import { grantsOf } from '@/server/src/applications/grants';
import { Refusal } from '@/server/src/refusal';
import type { Site } from '@/server/src/site/site';
import {
  deleteUpload,
  findUpload,
  keysUntouchedSince,
  type StoredUpload,
  storeUpload,
} from './mediaSql';
import { bareType, extensionOf } from './mediaTypes';

const ABANDONED_AFTER = 7 * DAY;

// Lower case only, because some file systems take two spellings for one name.
const keySchema = z.uuid().lowercase();

function requireUploader(upload: StoredUpload, user: User): void {
  if (upload.uploadedBy !== user.id) {
    throw new Refusal(403, 'forbidden', "This is somebody else's upload");
  }
}

/** Repeating it keeps the bytes that have arrived. */
export function beginUpload(site: Site, user: User, file: Omit<MediaItem, 'kind'>): void {
  const { remoteKey, sizeBytes } = file;
  if (!keySchema.safeParse(remoteKey).success) {
    throw new Refusal(400, 'bad_request', "An upload's id must be a UUID in lower case");
  }
  if (!(sizeBytes > 0)) throw new Refusal(400, 'bad_request', 'This file is empty');
  if (sizeBytes > MAX_MEDIA_BYTES) {
    throw new Refusal(413, 'too_large', `A file can be at most ${MAX_MEDIA_BYTES / 2 ** 20} MB`);
  }
  const mimeType = bareType(file.mimeType);
  if (!extensionOf(mimeType)) {
    throw new Refusal(415, 'bad_type', 'Only photos and videos can be uploaded');
  }

  const earlier = findUpload(site, remoteKey);
  if (earlier) requireUploader(earlier, user);
  else if (!grantsOf(site, user).some(({ canCreate, canEdit }) => canCreate || canEdit)) {
    throw new Refusal(403, 'forbidden', 'You may not create or edit entries in any application');
  }
  if (earlier?.sizeBytes !== sizeBytes) {
    if (earlier?.touchedAt === null) {
      throw new Refusal(409, 'key_taken', 'An entry already holds another file with this id');
    }
    site.media.remove(remoteKey);
  }
  const touchedAt = toInstant(site.clock.now());
  storeUpload(site, { remoteKey, sizeBytes, mimeType, uploadedBy: user.id, touchedAt });
  site.media.create(remoteKey);
}

/** Admits the uploader alone, and notes that they have not given up. */
export function resumeUpload(site: Site, user: User, remoteKey: string): StoredUpload {
  const upload = findUpload(site, remoteKey);
  if (!upload || site.media.sizeOf(remoteKey) === null) {
    throw new Refusal(404, 'not_found', 'The server has no such upload');
  }
  requireUploader(upload, user);
  const now = site.clock.now();
  if (upload.touchedAt !== null && upload.touchedAt < toInstant(now - HOUR)) {
    storeUpload(site, { ...upload, touchedAt: toInstant(now) });
  }
  return upload;
}

/** Removes files that no entry came for. A phone that returns later uploads them again. */
export function clearAbandonedUploads(site: Site): number {
  const keys = keysUntouchedSince(site, toInstant(site.clock.now() - ABANDONED_AFTER));
  for (const key of keys) {
    site.media.remove(key);
    deleteUpload(site, key);
  }
  return keys.length;
}
