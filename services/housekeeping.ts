import { removeAttachments, spareAttachments } from '@/db/attachments';
import { ageOutEntries } from '@/db/upkeep';
import { DAY, HOUR } from '@/models/time';
import type { ProfileContext } from '@/sync/profileContext';
import { connectedServer } from './core';

const MEDIA_KEPT_FOR = 14 * DAY;
const FILES_PER_RUN = 500;

/** As of the last check. The phone's own clock may be wrong or jump, and must not decide what is old. */
export function serverNow(context: ProfileContext): number {
  const { clockOffsetMs } = context.stores.connection.getState();
  return Date.parse(connectedServer(context).checkedAt) + clockOffsetMs;
}

/** Frees the space of old synced entries and files, at most hourly and never under an open form. */
export function createHousekeeping(
  context: ProfileContext,
  isEditing: () => boolean,
): () => Promise<void> {
  const { db, media, clock, stores } = context;
  let lastRun = -Infinity;

  return async () => {
    if (!stores.connection.getState().online) return;
    const now = serverNow(context);
    if (Math.abs(now - lastRun) < HOUR) return;
    await db.write(async (sql) => {
      if (isEditing()) return;
      lastRun = now;
      // Files go first, since on a full disk even deleting a row needs room.
      const spare = await spareAttachments(sql, now - MEDIA_KEPT_FOR, FILES_PER_RUN);
      for (const { localUri } of spare) await media.remove(localUri);
      await removeAttachments(
        sql,
        spare.map(({ id }) => id),
      );
      await ageOutEntries(sql, now, clock.now());
    });
  };
}
