import { removeAttachments, spareAttachments } from '@/db/attachments';
import { readFact } from '@/db/facts';
import { ageOutEntries } from '@/db/upkeep';
import { DAY, HOUR } from '@/models/time';
import type { ProfileContext } from '@/sync/profileContext';

const MEDIA_KEPT_FOR = 14 * DAY;
const FILES_PER_RUN = 500;

/** Frees the space of old synced entries and files, at most hourly and never under an open form. */
export function createHousekeeping(
  context: ProfileContext,
  isEditing: () => boolean,
): () => Promise<void> {
  const { db, media, clock, stores } = context;
  let lastRun = -Infinity;

  return async () => {
    const { epoch } = stores.connection.getState();
    if (!epoch) return;
    // Age counts only up to when the server last showed that no restore had lost anything.
    const now = epoch.heardAt;
    if (Math.abs(now - lastRun) < HOUR) return;
    await db.write(async (sql) => {
      if ((await readFact(sql, 'feed'))?.epoch !== epoch.id || isEditing()) return;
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
