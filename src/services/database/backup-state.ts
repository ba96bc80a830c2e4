import type { BackupStatus } from '../../domain/backup/backup-status';
import type { Services } from '../services';
import type { Transaction } from './database';
import { backupState, importUndo } from './schema/backup';

type BackupState = Omit<typeof backupState.$inferSelect, 'id'>;

const STATE_ROW_ID = 1;
const INITIAL_STATE: BackupState = {
  lastExportedAt: null,
  unexportedChangeCount: 0,
  reminderResetAt: null,
  pendingPreferences: null,
};

export async function selectBackupState(transaction: Transaction): Promise<BackupState> {
  const [state] = await transaction.select().from(backupState);
  return state ?? INITIAL_STATE;
}

export async function updateBackupState(
  transaction: Transaction,
  changes: Partial<BackupState>,
): Promise<void> {
  await transaction
    .insert(backupState)
    .values({ id: STATE_ROW_ID, ...changes })
    .onConflictDoUpdate({ target: backupState.id, set: changes });
}

/** Reads one row, whatever the size of the journal. */
export function getBackupStatus({ database }: Services): Promise<BackupStatus> {
  return database.runTransaction(selectBackupState);
}

export function dismissBackupReminder({ database, getCurrentTime }: Services): Promise<void> {
  return database.runTransaction((transaction) =>
    updateBackupState(transaction, { reminderResetAt: getCurrentTime() }),
  );
}

export function listUndoPhotoFileNames({ database }: Services): Promise<string[]> {
  return database.runTransaction(async (transaction) => {
    const [undo] = await transaction
      .select({ fileNames: importUndo.photoFileNames })
      .from(importUndo);
    return undo?.fileNames ?? [];
  });
}
