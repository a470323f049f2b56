import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from '../types';
import { createStatements } from './statements';

interface DatabaseFile {
  name: string;
  directory?: string;
  pragmas: string;
}

export async function openSqlite({
  name,
  directory,
  pragmas,
}: DatabaseFile): Promise<SqlConnection> {
  // On Android, a connection that two opens share is closed when either is garbage collected.
  const database = await openDatabaseAsync(name, { useNewConnection: true }, directory);
  try {
    await database.execAsync(`${pragmas}; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON`);
  } catch (error) {
    await database.closeAsync();
    throw error;
  }
  const statements = createStatements(database);
  return {
    exec: (sql) => database.execAsync(sql),
    query: statements.query,
    close: () => statements.finalizeAll().then(() => database.closeAsync()),
  };
}
