import { deleteDatabaseAsync } from 'expo-sqlite';
import { openSqlite } from '../common/sqlite';
import type { Databases } from '../types';

/** expo-sqlite's pool of files in a browser. */
const FILE_SLOTS = 6;

const databaseOf = (profileId: string): string => `${profileId}.db`;
const journalOf = (profileId: string): string => `${databaseOf(profileId)}-journal`;

export const databases: Databases = {
  // One slot stays free for the journal of the transaction under way.
  capacity: FILE_SLOTS - 1,
  async open(profileId) {
    // Reading the version makes SQLite undo what a page that closed mid-transaction had written.
    const pragmas = 'PRAGMA temp_store = MEMORY; PRAGMA schema_version';
    const connection = await openSqlite({ name: databaseOf(profileId), pragmas });
    // If there was nothing to undo, SQLite leaves that page's journal in the one free slot.
    await deleteDatabaseAsync(journalOf(profileId));
    return connection;
  },
  async remove(profileId) {
    await deleteDatabaseAsync(journalOf(profileId));
    await deleteDatabaseAsync(databaseOf(profileId));
  },
};
