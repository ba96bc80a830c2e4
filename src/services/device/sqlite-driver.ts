import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlDriver, SqlValue } from '../database/sql-driver';

export async function openSqliteDriver(): Promise<SqlDriver> {
  const connection = await openDatabaseAsync('pritchel.db', { useNewConnection: true });
  return async (sql, parameters = []) => {
    const statement = await connection.prepareAsync(sql);
    try {
      const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
      return await result.getAllAsync();
    } finally {
      await statement.finalizeAsync();
    }
  };
}
