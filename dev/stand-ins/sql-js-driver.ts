import type { Database } from 'sql.js';
import type { SqlDriver } from '../../src/services/database/sql-driver';

/** Like expo-sqlite, it runs only the first statement of `sql` and starts with foreign keys off. */
export function createSqlJsDriver(connection: Database): SqlDriver {
  return async (sql, parameters = []) => {
    const statement = connection.prepare(sql, parameters);
    try {
      const rows = [];
      while (statement.step()) rows.push(statement.get());
      return rows;
    } finally {
      statement.free();
    }
  };
}
