import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUri from 'sql.js/dist/sql-wasm-browser.wasm';
import type { SqlDriver } from '../../src/services/database/sql-driver';
import { createSqlJsDriver } from './sql-js-driver';

const READ_ONLY_STATEMENT = /^(select|BEGIN|COMMIT|ROLLBACK)/;

/** Runs SQLite in memory and copies it to IndexedDB after each transaction that wrote. */
export async function openBrowserSqlDriver(storageName: string): Promise<SqlDriver> {
  const { Database } = await initSqlJs({ locateFile: () => wasmUri });
  const connection = new Database(await get<Uint8Array>(storageName));
  const executeSql = createSqlJsDriver(connection);
  let hasUnsavedChanges = false;

  return async (sql, parameters) => {
    const rows = await executeSql(sql, parameters);
    hasUnsavedChanges ||= !READ_ONLY_STATEMENT.test(sql);
    if (sql === 'COMMIT' && hasUnsavedChanges) {
      hasUnsavedChanges = false;
      // export() reopens the connection, which resets its pragmas.
      const [foreignKeysRow] = await executeSql('PRAGMA foreign_keys');
      void set(storageName, connection.export());
      await executeSql(`PRAGMA foreign_keys = ${Number(foreignKeysRow?.[0])}`);
    }
    return rows;
  };
}
