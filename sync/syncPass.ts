import { failedAs, hasCode, hasStatus } from '@/api/apiError';
import type { SessionApi } from '@/api/serverApi';
import { readFact, writeFact } from '@/db/facts';
import { isLicensed } from '@/models/appState';
import { ERROR_CODES } from '@/models/protocol';
import { toInstant } from '@/models/time';
import { downloadChanges } from './changesDownload';
import { createEntrySender } from './entrySender';
import type { ProfileContext } from './profileContext';
import { createUploader } from './uploader';

/** One sync. `superseded` lets a long upload give way to a newer request, which then resumes it. */
export type SyncPass = (api: SessionApi, superseded: () => boolean) => Promise<void>;

/** Uploads, entries and downloads take turns a request at a time, so that none holds back another. */
export function createSyncPass(context: ProfileContext): SyncPass {
  const { db, clock, stores, monitor } = context;
  const uploadPiece = createUploader(context);
  const sendEntries = createEntrySender(context);

  return async (api, superseded) => {
    const isActive = stores.profiles.getState().activeId === context.profileId;
    let download = isActive ? downloadChanges(context, api) : null;
    let downloadFailure: unknown;
    let licensed = isLicensed(stores.connection.getState());
    let refusedEpoch: string | null = null;

    async function send(): Promise<boolean> {
      const epoch = (await db.read((sql) => readFact(sql, 'feed')))?.epoch ?? '';
      if (!licensed || epoch === refusedEpoch) return false;
      try {
        const uploaded = await uploadPiece(api);
        let outcome = await sendEntries(api, epoch);
        if (outcome === 'idle') return uploaded;
        // An answer can make more ready, such as an edit that waited for it.
        while (outcome === 'sent') outcome = await sendEntries(api, epoch);
        return true;
      } catch (error) {
        if (hasCode(error, ERROR_CODES.epochChanged)) {
          // The server was restored, and the download is what deals with that.
          refusedEpoch = epoch;
          await download?.return();
          download = downloadChanges(context, api);
        } else if (hasStatus(error, 402)) {
          licensed = false;
          await monitor.check();
        } else throw error;
        return false;
      }
    }

    async function receive(): Promise<boolean> {
      if (!download) return false;
      try {
        if ((await download.next()).done) {
          download = null;
          await db.write((sql) => writeFact(sql, 'lastSyncAt', toInstant(clock.now())));
        }
      } catch (error) {
        const endsSync = failedAs(error, 'cancelled') || hasStatus(error, 401);
        if (endsSync || (await monitor.explains(error))) throw error;
        download = null;
        downloadFailure = error;
      }
      return true;
    }

    try {
      let busy = true;
      while (busy && (download || !superseded())) {
        const sent = await send();
        busy = (await receive()) || sent;
      }
    } finally {
      await download?.return();
    }
    if (downloadFailure) throw downloadFailure;
  };
}
