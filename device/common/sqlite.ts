import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { SqlConnection, SqlValue } from '../types';

async function query<Row>(
  database: SQLiteDatabase,
  sql: string,
  params: SqlValue[],
): Promise<Row[]> {
  const statement = await database.prepareAsync(sql);
  try {
    const result = await statement.executeAsync<Row>(params);
    return await result.getAllAsync();
  } finally {
    // Finalizing fails only to repeat the statement's own error, in words that hide its cause.
    await statement.finalizeAsync().catch(() => undefined);
  }
}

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
  return {
    exec: (sql) => database.execAsync(sql),
    query: (sql, params = []) => query(database, sql, params),
    close: () => database.closeAsync(),
  };
}
