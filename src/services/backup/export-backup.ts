import { assertWithinLimits, getBaseName, sumFileSizes } from '../../domain/backup/archive-entries';
import {
  DOCUMENT_FILE_NAME,
  MANIFEST_FILE_NAME,
  type ManifestFile,
} from '../../domain/backup/manifest';
import { getLocalDate } from '../../domain/local-date';
import { selectBackupState, updateBackupState } from '../database/backup-state';
import type { StoragePath } from '../interfaces/file-storage';
import { getPhotoPath } from '../photo-files';
import type { Services } from '../services';
import { createSharedFilePath } from '../shared-file-path';
import { type BackupDocument, createBackupDocument, getPhotoFileNames } from './backup-document';
import {
  type BackupTask,
  deleteWorkDirectory,
  generateWorkDirectoryPath,
  getArchiveOptions,
  getArchiver,
  processFiles,
  reportProgress,
} from './backup-task';

export type ExportedBackup = {
  archivePath: StoragePath;
  createdAt: number;
  missingPhotoCount: number;
  /** The unexported changes that this backup includes. */
  changeCount: number;
};

type SourceFile = ManifestFile & { path: StoragePath };

/** Writes the archive for the share sheet. A failure or an abort leaves no file behind. */
export async function exportBackup(services: Services, task: BackupTask): Promise<ExportedBackup> {
  reportProgress(task, 'reading', null);
  const { document, state } = await services.database.runTransaction(async (transaction) => ({
    document: await createBackupDocument(transaction, services),
    state: await selectBackupState(transaction),
  }));
  const photoNames = getPhotoFileNames(document);
  const photoFiles = await hashExistingPhotos(services, photoNames, task);

  const createdAt = Date.parse(document.createdAt);
  const title = `Pritchel backup ${getLocalDate(createdAt)}`;
  const archivePath = createSharedFilePath(services, title, 'zip');
  const workDirectory = generateWorkDirectoryPath(services);
  const temporaryPath: StoragePath = `${workDirectory}/archive.zip`;
  try {
    const jsonFiles = await writeJsonFiles(services, workDirectory, document, photoFiles);
    await packFiles(services, [...jsonFiles, ...photoFiles], temporaryPath, task);
    await services.fileStorage.moveFile(temporaryPath, archivePath);
  } finally {
    await deleteWorkDirectory(services, workDirectory);
  }
  return {
    archivePath,
    createdAt,
    missingPhotoCount: photoNames.length - photoFiles.length,
    changeCount: state.unexportedChangeCount,
  };
}

/** Records the user's word that `backup` was saved: the share sheet cannot tell. */
export function confirmExport({ database }: Services, backup: ExportedBackup): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const { unexportedChangeCount } = await selectBackupState(transaction);
    await updateBackupState(transaction, {
      lastExportedAt: backup.createdAt,
      reminderResetAt: backup.createdAt,
      unexportedChangeCount: Math.max(0, unexportedChangeCount - backup.changeCount),
    });
  });
}

async function hashExistingPhotos(
  { fileStorage }: Services,
  names: string[],
  task: BackupTask,
): Promise<SourceFile[]> {
  const files: SourceFile[] = [];
  await processFiles(names, task, 'hashing', async (name) => {
    const path = getPhotoPath(name);
    const digest = await fileStorage.findDigest(path);
    if (digest) files.push({ path, name, ...digest });
  });
  return files;
}

async function writeJsonFiles(
  services: Services,
  directory: StoragePath,
  document: BackupDocument,
  photoFiles: SourceFile[],
): Promise<SourceFile[]> {
  const documentFile = await writeJsonFile(
    services,
    `${directory}/${DOCUMENT_FILE_NAME}`,
    document,
  );
  const files = [documentFile, ...photoFiles].map(({ name, sizeBytes, md5 }) => ({
    name,
    sizeBytes,
    md5,
  }));
  return [
    documentFile,
    await writeJsonFile(services, `${directory}/${MANIFEST_FILE_NAME}`, { files }),
  ];
}

async function writeJsonFile(
  { fileStorage }: Services,
  path: StoragePath,
  value: unknown,
): Promise<SourceFile> {
  await fileStorage.writeText(path, JSON.stringify(value));
  const digest = await fileStorage.findDigest(path);
  if (!digest) throw new Error(`File is missing after a write: path=${path}`);
  return { path, name: getBaseName(path), ...digest };
}

async function packFiles(
  services: Services,
  files: SourceFile[],
  archivePath: StoragePath,
  task: BackupTask,
): Promise<void> {
  const archiver = getArchiver(services);
  assertWithinLimits(files, await services.fileStorage.getFreeBytes());
  await archiver.createArchive(
    files.map(({ path }) => path),
    archivePath,
    getArchiveOptions(task, 'packing'),
  );

  // An archive that a full disk cut short must fail now, and not on the day that it is needed.
  const sizeBytes = sumFileSizes(await archiver.listEntries(archivePath));
  const expectedBytes = sumFileSizes(files);
  if (sizeBytes !== expectedBytes) {
    throw new Error(
      `Archive is incomplete: sizeBytes=${sizeBytes}; expectedBytes=${expectedBytes}`,
    );
  }
  reportProgress(task, 'packing', 1);
}
