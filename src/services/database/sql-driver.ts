export type SqlValue = string | number | null | Uint8Array;

/** Runs one statement and returns its rows as arrays of values. */
export type SqlDriver = (sql: string, parameters?: SqlValue[]) => Promise<SqlValue[][]>;

export async function runSqlTransaction<Result>(
  executeSql: SqlDriver,
  operation: () => Promise<Result>,
): Promise<Result> {
  await executeSql('BEGIN');
  try {
    const result = await operation();
    await executeSql('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk. ROLLBACK then fails, and the first error is the cause.
    await Promise.allSettled([executeSql('ROLLBACK')]);
    throw error;
  }
}
