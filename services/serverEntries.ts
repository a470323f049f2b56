import { hasStatus } from '@/api/apiError';
import { readRecords } from '@/db/entryRecords';
import { readFact } from '@/db/facts';
import { storeServerCopies } from '@/db/serverCopies';
import { statusOf } from '@/models/entry';
import { Problem } from '@/models/problem';
import type { EntryVersion, ServerEntry } from '@/models/protocol';
import type { SyncEngine } from '@/sync/engine';
import type { ProfileContext } from '@/sync/profileContext';
import type { ProfileSession } from './session';

const OLDER_PAGE = 100;

/** What only the server can do with entries. Each needs a connection. */
export interface ServerEntries {
  /** Asks for a transition on exactly the version that the user was shown. */
  transition(shown: ServerEntry, transition: string, comment: string): Promise<void>;
  /** Oldest first. */
  history(entryId: string): Promise<EntryVersion[]>;
  /** Stores one page of entries past `keepDays`. Start with ''; gives the next cursor, or null. */
  loadOlder(applicationId: string, cursor: string): Promise<string | null>;
}

export function createServerEntries(
  context: ProfileContext,
  session: ProfileSession,
  engine: SyncEngine,
): ServerEntries {
  const { db, clock } = context;
  // Asking again after a lost reply must be a repeat, and not a second transition.
  let unanswered: { request: string; opId: string } | null = null;

  async function store(entries: ServerEntry[], epoch: string): Promise<void> {
    const stored = await db.write(async (sql) => {
      if ((await readFact(sql, 'feed'))?.epoch !== epoch) return false;
      await storeServerCopies(sql, entries, { epoch, now: clock.now() });
      return true;
    });
    if (!stored) await engine.sync();
  }

  return {
    async transition(shown, transition, comment) {
      const [record] = await db.read((sql) => readRecords(sql, [shown.id]));
      if (!record || statusOf(record) !== 'synced') {
        throw new Problem(
          'This entry has changes that are not synced',
          'Save and sync them first, or discard them.',
        );
      }
      const request = JSON.stringify([shown.opId, transition, comment]);
      if (unanswered?.request !== request) unanswered = { request, opId: context.newId() };
      const body = {
        opId: unanswered.opId,
        transition,
        comment,
        version: shown.version,
        baseOpId: shown.opId,
      };
      try {
        const { entry, epoch } = await session.authorised((api) => api.transition(shown.id, body));
        await store([entry], epoch);
        unanswered = null;
      } catch (error) {
        if (hasStatus(error, 402, 403, 409, 422)) {
          unanswered = null;
          void engine.sync();
        }
        throw error;
      }
    },
    history: async (entryId) => (await session.authorised((api) => api.history(entryId))).versions,
    async loadOlder(applicationId, cursor) {
      const page = await session.authorised((api) =>
        api.olderEntries(applicationId, { cursor, limit: OLDER_PAGE }),
      );
      await store(page.entries, page.epoch);
      return page.more ? page.cursor : null;
    },
  };
}
