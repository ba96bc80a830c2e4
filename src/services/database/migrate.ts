import generated from './migrations/migrations';
import { runSqlTransaction, type SqlDriver } from './sql-driver';

const STATEMENT_SEPARATOR = '--> statement-breakpoint';

export class NewerDatabaseError extends Error {}

/** Applies the pending migrations and returns the `user_version` from before them. */
export async function migrateDatabase(
  executeSql: SqlDriver,
  migrations: string[] = Object.values(generated.migrations),
): Promise<number> {
  const [versionRow] = await executeSql('PRAGMA user_version');
  const storedVersion = Number(versionRow?.[0]);
  if (storedVersion > migrations.length) {
    throw new NewerDatabaseError(
      `Unsupported database user_version=${storedVersion}; maximum=${migrations.length}`,
    );
  }

  // With foreign keys on, rebuilding a parent table deletes its children.
  await executeSql('PRAGMA foreign_keys = OFF');
  for (const [index, migration] of migrations.entries()) {
    const version = index + 1;
    if (version > storedVersion) await applyMigration(executeSql, migration, version);
  }
  await executeSql('PRAGMA foreign_keys = ON');
  return storedVersion;
}

function applyMigration(executeSql: SqlDriver, migration: string, version: number): Promise<void> {
  return runSqlTransaction(executeSql, async () => {
    for (const statement of migration.split(STATEMENT_SEPARATOR)) await executeSql(statement);
    const violations = await executeSql('PRAGMA foreign_key_check');
    if (violations.length > 0) {
      throw new Error(
        `Migration version=${version} breaks foreign keys: rowCount=${violations.length}`,
      );
    }
    await executeSql(`PRAGMA user_version = ${version}`);
  });
}
