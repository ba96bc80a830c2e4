import type { RecordCounts } from '../../domain/backup/record-counts';
import { updateBackupState } from '../database/backup-state';
import { importUndo } from '../database/schema/backup';
import type { Services } from '../services';
import { parseBackupDocument } from './backup-document';
import { type ReplacementResult, runReplacement, writeJournal } from './replace-journal';

/** `recordCounts` describes the journal that the import replaced. */
export type UndoableImport = { importedAt: number; recordCounts: RecordCounts };

export function findUndoableImport({ database }: Services): Promise<UndoableImport | null> {
  return database.runTransaction(async (transaction) => {
    const { importedAt, recordCounts } = importUndo;
    const [undoableImport] = await transaction
      .select({ importedAt, recordCounts })
      .from(importUndo);
    return undoableImport ?? null;
  });
}

/** Restores the journal from before the last import, and discards all later work. */
export function undoImport(services: Services): Promise<ReplacementResult> {
  return runReplacement(services, async (transaction) => {
    const [undo] = await transaction.select().from(importUndo);
    if (!undo) throw new Error('No import to undo: table import_undo is empty');
    await writeJournal(transaction, parseBackupDocument(JSON.parse(undo.documentJson)));
    await updateBackupState(transaction, { lastExportedAt: undo.lastExportedAt });
  });
}
