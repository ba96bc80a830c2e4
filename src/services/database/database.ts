import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { migrateDatabase } from './migrate';
import { runSqlTransaction, type SqlDriver } from './sql-driver';

export type Transaction = SqliteRemoteDatabase;

export type Database = {
  /** Connects and migrates. Can be called again after it rejects. */
  open: () => Promise<{ isNew: boolean }>;
  /** Runs reads and writes one at a time. Calling it from inside `operation` deadlocks. */
  runTransaction: <Result>(
    operation: (transaction: Transaction) => Promise<Result>,
  ) => Promise<Result>;
};

export function createDatabase(openDriver: () => Promise<SqlDriver>): Database {
  const mutex = new Mutex();
  let driver: SqlDriver | null = null;

  const executeSql: SqlDriver = (sql, parameters) => {
    if (driver === null) throw new Error('Database.open must resolve before the first statement');
    return driver(sql, parameters);
  };
  const transaction = drizzle(async (sql, parameters) => ({
    rows: await executeSql(sql, parameters),
  }));

  return {
    open: () =>
      mutex.runExclusive(async () => {
        // On Android, collecting a second handle closes the first.
        driver ??= await openDriver();
        const previousVersion = await migrateDatabase(executeSql);
        return { isNew: previousVersion === 0 };
      }),
    runTransaction: (operation) =>
      mutex.runExclusive(() => runSqlTransaction(executeSql, () => operation(transaction))),
  };
}
