import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';
import type { SqlConnection, SqlValue } from '../types';

const MOST_KEPT = 100;

interface Statements extends Pick<SqlConnection, 'query'> {
  finalizeAll(): Promise<void>;
}

/** Finalizing fails only to repeat the statement's own error, in words that hide its cause. */
async function finalize(statement: SQLiteStatement | undefined): Promise<void> {
  await statement?.finalizeAsync().catch(() => undefined);
}

/** Keeps recent statements prepared, since preparing and finalizing each wait on another thread. */
export function createStatements(database: SQLiteDatabase): Statements {
  /** The longest unused first. One that is running is not here, so no two queries share it. */
  const idle: { sql: string; statement: SQLiteStatement }[] = [];

  function take(sql: string): SQLiteStatement | undefined {
    const index = idle.findIndex((kept) => kept.sql === sql);
    return index < 0 ? undefined : idle.splice(index, 1)[0]?.statement;
  }

  return {
    async query<Row>(sql: string, params: SqlValue[] = []) {
      const statement = take(sql) ?? (await database.prepareAsync(sql));
      try {
        const result = await statement.executeAsync<Row>(params);
        const rows = await result.getAllAsync();
        idle.push({ sql, statement });
        if (idle.length > MOST_KEPT) await finalize(idle.shift()?.statement);
        return rows;
      } catch (error) {
        await finalize(statement);
        throw error;
      }
    },
    async finalizeAll() {
      for (const { statement } of idle.splice(0)) await finalize(statement);
    },
  };
}
