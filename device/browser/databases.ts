import { deleteDatabaseAsync } from 'expo-sqlite';
import { openSqlite } from '../common/sqlite';
import type { Databases } from '../types';

/** expo-sqlite's pool of files in a browser. */
const FILE_SLOTS = 6;

const fileName = (profileId: string): string => `${profileId}.db`;

export const databases: Databases = {
  // One slot stays free for the journal of the transaction under way.
  capacity: FILE_SLOTS - 1,
  open: (profileId) =>
    openSqlite({ name: fileName(profileId), pragmas: 'PRAGMA temp_store = MEMORY' }),
  async remove(profileId) {
    await deleteDatabaseAsync(fileName(profileId));
    await deleteDatabaseAsync(`${fileName(profileId)}-journal`);
  },
};
