import { deleteDatabaseAsync } from 'expo-sqlite';
import { del, keys, set } from 'idb-keyval';
import { openSqlite } from '../common/sqlite';
import type { Databases, SqlConnection } from '../types';
import { createDurableStore } from './durableStore';

/** expo-sqlite's pool of files in a browser. */
const FILE_SLOTS = 6;
/** Reading a file is slow here, so the cache, of 16 MB, holds all the text that a search scans. */
const PRAGMAS = 'PRAGMA temp_store = MEMORY; PRAGMA cache_size = -16000';

const databaseOf = (profileId: string): string => `${profileId}.db`;
const journalOf = (profileId: string): string => `${databaseOf(profileId)}-journal`;

function connect(profileId: string): Promise<SqlConnection> {
  return openSqlite({ name: databaseOf(profileId), pragmas: PRAGMAS });
}

/** A page that closes mid-transaction leaves its journal in the slot that every write needs. */
async function freeJournalSlot(profileId: string): Promise<void> {
  const connection = await connect(profileId);
  // A read undoes what was half written. If nothing was, SQLite leaves the journal where it is.
  await connection.exec('PRAGMA schema_version').finally(() => connection.close());
  await deleteDatabaseAsync(journalOf(profileId));
}

export function createDatabases(): Databases {
  // The pool cannot list its files.
  const profileIds = createDurableStore('databases');
  let recovered = false;

  async function recoverAll(): Promise<void> {
    for (const profileId of await keys<string>(profileIds)) {
      // A damaged database fails when it is opened for use, and must not hold up the others.
      await freeJournalSlot(profileId).catch(() => undefined);
    }
    recovered = true;
  }

  return {
    // One slot stays free for the journal of the transaction under way.
    capacity: FILE_SLOTS - 1,
    async open(profileId) {
      if (!recovered) await recoverAll();
      await set(profileId, true, profileIds);
      return connect(profileId);
    },
    async remove(profileId) {
      await deleteDatabaseAsync(databaseOf(profileId));
      await deleteDatabaseAsync(journalOf(profileId));
      await del(profileId, profileIds);
    },
  };
}
