import Database from 'better-sqlite3';
import type { ServerApi } from '@/api/serverApi';
import type { Operation, OperationResult, ServerEntry } from '@/models/protocol';
import type { Clock } from '@/models/time';
import { authenticate, endSession, startSession } from '@/server/src/accounts/sessions';
import { requireUser } from '@/server/src/accounts/users';
import { configFor } from '@/server/src/applications/config';
import { assetPageFor } from '@/server/src/assets/assets';
import { applyBatch } from '@/server/src/entries/batch';
import { changesFor, olderEntriesFor } from '@/server/src/entries/changes';
import { findEntry } from '@/server/src/entries/entriesSql';
import { historyOf } from '@/server/src/entries/history';
import { takeTransition } from '@/server/src/entries/transitions';
import { requireLicence } from '@/server/src/licence/licence';
import { requireViewableMedia } from '@/server/src/media/attachments';
import { beginUpload, resumeUpload } from '@/server/src/media/uploads';
import { Refusal } from '@/server/src/refusal';
import { createSite } from '@/server/src/site/site';
import { startNewEpoch, storeLicence } from '@/server/src/site/siteSql';
import { statusOf } from '@/server/src/site/status';
import { createMemoryMedia } from './memoryMedia';
import { emailOf, type Plant, type UserName } from './plant';

export interface Exchange {
  user: UserName;
  operation: Operation;
  /** The server's copy just before, and just after. */
  before: ServerEntry | undefined;
  after: ServerEntry | undefined;
  result: OperationResult;
}

/** The real server's logic and SQL, in memory and without HTTP. */
export function startServer(plant: Plant, clock: Clock) {
  function boot(database: Buffer, durable: Map<string, Uint8Array>) {
    const media = createMemoryMedia(new Map(durable));
    const site = createSite({
      db: new Database(database),
      media,
      licenceKey: plant.licenceKey,
      clock,
    });
    site.parsed.licences = plant.verified;
    return { site, media };
  }
  let { site, media } = boot(plant.database, new Map());
  const listeners: ((exchange: Exchange) => void)[] = [];

  const api: ServerApi = {
    status: () => statusOf(site, { sso: false }),
    async signIn({ email }) {
      await requireLicence(site);
      return startSession(site, requireUser(site, email));
    },
    ssoAddress: () => '',
    signInWithCode: () => Promise.reject(new Refusal(404, 'not_found', 'No single sign-on')),
    session(token) {
      const reader = () => authenticate(site, token);
      const writer = async () => (await requireLicence(site), reader());
      return {
        signOut: async () => endSession(site, token),
        config: async () => configFor(site, reader()),
        assets: async (page) => JSON.parse(assetPageFor(site, reader(), page)),
        changes: async (page) => changesFor(site, reader(), page),
        olderEntries: async (id, page) => olderEntriesFor(site, reader(), id, page),
        history: async (id) => historyOf(site, reader(), id),
        transition: async (id, request) => takeTransition(site, await writer(), id, request),
        async sendEntries(batch) {
          const sender = await writer();
          const heads = batch.operations.map(({ id }) => findEntry(site, id));
          const reply = applyBatch(site, sender, JSON.parse(JSON.stringify(batch)));
          for (const [index, operation] of batch.operations.entries()) {
            const exchange = {
              operation,
              before: heads[index],
              after: findEntry(site, operation.id),
              result: reply.results[index]!,
            };
            listeners.forEach((listener) =>
              listener({ ...exchange, user: sender.displayName as UserName }),
            );
          }
          return JSON.parse(JSON.stringify(reply));
        },
        beginUpload: async (file) => beginUpload(site, await writer(), file),
        async uploadOffset(key) {
          const sender = await writer();
          if (media.sizeOf(key) !== null) resumeUpload(site, sender, key);
          return media.sizeOf(key);
        },
        async uploadPiece(key, offset, piece) {
          resumeUpload(site, await writer(), key);
          if (offset !== media.sizeOf(key)) throw new Refusal(409, 'upload_failed', 'Wrong offset');
          media.files.set(key, Buffer.concat([media.files.get(key)!, piece]));
          return offset + piece.length;
        },
        async mediaPiece(key, offset, length) {
          requireViewableMedia(site, reader(), key);
          return media.files.get(key)!.subarray(offset, offset + length);
        },
      };
    },
  };

  const backUp = () => ({ database: site.db.serialize(), files: new Map(media.durable) });
  function bootFrom({ database, files }: ReturnType<typeof backUp>) {
    site.close();
    ({ site, media } = boot(database, files));
  }

  return {
    api,
    site: () => site,
    files: () => media.files,
    onExchange: (listener: (exchange: Exchange) => void) => void listeners.push(listener),
    entriesFor: (user: UserName) =>
      changesFor(site, requireUser(site, emailOf(user)), { cursor: '', limit: 2000 }).entries,
    setLicence: (state: keyof Plant['licences']) =>
      storeLicence(site, plant.licences[state].trim()),
    backUp,
    restart: () => bootFrom(backUp()),
    restore(backup: ReturnType<typeof backUp>) {
      bootFrom(backup);
      startNewEpoch(site);
    },
  };
}
