import type { SqlConnection } from '@point-sale/till/ports';
import { openDatabaseAsync, type SQLiteBindValue, type SQLiteStatement } from 'expo-sqlite';

const STATEMENTS_KEPT = 200;

export async function openDatabase(name: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(name);
  // As the only connection, it can keep its lock, which is also what lets a browser use the write-ahead log.
  await database.execAsync('pragma locking_mode = exclusive');
  // Preparing and finalizing each cross the bridge, so the statements in recent use are kept.
  const statements = new Map<string, SQLiteStatement>();

  async function discard(sql: string) {
    const statement = statements.get(sql);
    statements.delete(sql);
    // Finalizing repeats the statement's last error, which the caller has had already.
    await statement?.finalizeAsync().catch(() => {});
  }

  return {
    async query(sql, parameters) {
      const statement = statements.get(sql) ?? (await database.prepareAsync(sql));
      statements.delete(sql);
      statements.set(sql, statement);
      const [oldest] = statements.keys();
      if (oldest && statements.size > STATEMENTS_KEPT) await discard(oldest);
      try {
        return await (await statement.executeAsync(parameters as SQLiteBindValue[])).getAllAsync();
      } catch (error) {
        await discard(sql);
        throw error;
      }
    },
    async close() {
      for (const sql of [...statements.keys()]) await discard(sql);
      await database.closeAsync();
    },
  };
}
