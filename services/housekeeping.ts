import { removeAttachments, spareAttachments } from '@/db/attachments';
import { ageOutEntries } from '@/db/upkeep';
import { DAY, HOUR } from '@/models/time';
import type { ProfileContext } from '@/sync/profileContext';

const MEDIA_KEPT_FOR = 14 * DAY;
const FILES_PER_RUN = 500;

/** The phone's own clock may be wrong, and must not decide what is old. */
export function serverNow({ clock, stores }: ProfileContext): number {
  return clock.now() + stores.connection.getState().clockOffsetMs;
}

/** Frees the space of old synced entries and files, at most hourly and never under an open form. */
export function createHousekeeping(
  context: ProfileContext,
  isEditing: () => boolean,
): () => Promise<void> {
  const { db, media, clock } = context;
  let lastRun = -Infinity;

  return async () => {
    const now = serverNow(context);
    if (Math.abs(now - lastRun) < HOUR) return;
    await db.write(async (sql) => {
      if (isEditing()) return;
      lastRun = now;
      await ageOutEntries(sql, now, clock.now());
      const spare = await spareAttachments(sql, now - MEDIA_KEPT_FOR, FILES_PER_RUN);
      for (const { localUri } of spare) await media.remove(localUri);
      await removeAttachments(
        sql,
        spare.map(({ id }) => id),
      );
    });
  };
}
