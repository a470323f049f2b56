import { Directory, Paths } from 'expo-file-system';
import { openSqlite } from '../common/sqlite';
import type { Databases } from '../types';

const folderOf = (profileId: string): Directory =>
  new Directory(Paths.document, 'databases', profileId);

export const databases: Databases = {
  capacity: Infinity,
  async open(profileId) {
    const folder = folderOf(profileId);
    folder.create({ intermediates: true, idempotent: true });
    return openSqlite({
      name: 'profile.db',
      directory: folder.uri,
      // Without fullfsync, iOS confirms a write that a flat battery can still undo.
      pragmas: 'PRAGMA journal_mode = WAL; PRAGMA fullfsync = ON',
    });
  },
  // expo-sqlite's own deletion leaves the write-ahead log, and the entries in it, behind.
  async remove(profileId) {
    const folder = folderOf(profileId);
    if (folder.exists) folder.delete();
  },
};
