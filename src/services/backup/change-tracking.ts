import { getTableName, sql } from 'drizzle-orm';
import { selectBackupState, updateBackupState } from '../database/backup-state';
import type { Transaction } from '../database/database';
import type { Services } from '../services';
import { BACKUP_TABLES } from './backup-contents';

const WRITE_EVENTS = ['insert', 'update', 'delete'];

/** Starts the reminder's interval, and makes SQLite count each write to a table of the backup. Idempotent. */
export function installChangeTracking({ database, getCurrentTime }: Services): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const { reminderResetAt } = await selectBackupState(transaction);
    if (reminderResetAt === null) {
      await updateBackupState(transaction, { reminderResetAt: getCurrentTime() });
    }
    await createMissingTriggers(transaction);
  });
}

/** drizzle-kit generates no triggers, and a migration that rebuilds a table drops them. */
async function createMissingTriggers(transaction: Transaction): Promise<void> {
  const nameRows = await transaction.values<[string]>(
    sql`select name from sqlite_master where type = 'trigger'`,
  );
  const existingNames = new Set(nameRows.flat());
  for (const { table } of BACKUP_TABLES) {
    for (const event of WRITE_EVENTS) {
      const name = `${getTableName(table)}_count_${event}`;
      if (existingNames.has(name)) continue;
      await transaction.run(sql`
        create trigger ${sql.identifier(name)} after ${sql.raw(event)} on ${table}
        begin update backup_state set unexportedChangeCount = unexportedChangeCount + 1; end`);
    }
  }
}
