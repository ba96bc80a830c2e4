import { getTableName } from 'drizzle-orm';
import { selectBackupState, updateBackupState } from '../database/backup-state';
import { importUndo } from '../database/schema/backup';
import { photos } from '../database/schema/photos';
import { deleteUnreferencedPhotoFiles, generatePhotoFileName, getPhotoPath } from '../photo-files';
import type { Services } from '../services';
import { createBackupDocument, getPhotoFileNames, type Journal } from './backup-document';
import { type BackupTask, deleteWorkDirectory, processFiles, reportProgress } from './backup-task';
import type { OpenedBackup } from './open-backup';
import { type ReplacementResult, runReplacement, writeJournal } from './replace-journal';
import { countRecords, getRows } from './table-rows';

/** Replaces the journal and keeps the previous one for undoImport. It uses `backup` up, even on failure. */
export async function importBackup(
  services: Services,
  backup: OpenedBackup,
  task: BackupTask,
): Promise<ReplacementResult> {
  try {
    const journal = await movePhotos(services, backup, task);
    reportProgress(task, 'writing', null);
    return await runReplacement(services, async (transaction) => {
      const importedAt = services.getCurrentTime();
      const previousDocument = await createBackupDocument(transaction, services);
      const { lastExportedAt } = await selectBackupState(transaction);
      await writeJournal(transaction, journal);
      await transaction.insert(importUndo).values({
        importedAt,
        lastExportedAt,
        recordCounts: countRecords(previousDocument.tables),
        photoFileNames: getPhotoFileNames(previousDocument),
        documentJson: JSON.stringify(previousDocument),
      });
      await updateBackupState(transaction, {
        lastExportedAt: Date.parse(backup.document.createdAt),
        unexportedChangeCount: 0,
        reminderResetAt: importedAt,
      });
    });
  } catch (error) {
    await Promise.allSettled([deleteUnreferencedPhotoFiles(services)]);
    throw error;
  } finally {
    await deleteWorkDirectory(services, backup.workDirectory);
  }
}

/** Gives each photo a new name, so that none replaces a file of the current journal. */
async function movePhotos(
  services: Services,
  { document, filePaths }: OpenedBackup,
  task: BackupTask,
): Promise<Journal> {
  const newNames = new Map(
    getPhotoFileNames(document).map((name) => [name, generatePhotoFileName(services)]),
  );
  await processFiles([...newNames], task, 'moving', async ([name, newName]) => {
    const sourcePath = filePaths.get(name);
    if (sourcePath) await services.fileStorage.moveFile(sourcePath, getPhotoPath(newName));
  });

  const photoRows = getRows(document.tables, photos).map((row) => ({
    ...row,
    fileName: newNames.get(row.fileName),
  }));
  return { ...document, tables: { ...document.tables, [getTableName(photos)]: photoRows } };
}
