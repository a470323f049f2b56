import type { Logger } from 'pino';
import { HOUR } from '@/models/time';
import { clearExpiredSessions } from '@/server/src/accounts/sessions';
import { clearAbandonedUploads } from '@/server/src/media/uploads';
import type { Site } from '@/server/src/site/site';

/** Tidies up now and every hour. Returns the way to stop. */
export function startHousekeeping(site: Site, logger: Logger): () => void {
  let cancel: () => void;
  function tidy(): void {
    try {
      const sessions = clearExpiredSessions(site);
      const uploads = clearAbandonedUploads(site);
      if (sessions + uploads > 0) logger.info({ sessions, uploads }, 'Cleared what had expired');
    } catch (error) {
      logger.error({ err: error }, 'Housekeeping failed');
    }
    cancel = site.clock.after(HOUR, tidy);
  }
  tidy();
  return () => cancel();
}
