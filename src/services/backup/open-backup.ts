import { assertWithinLimits, getBackupPrefix } from '../../domain/backup/archive-entries';
import { BackupError, type BackupProblem } from '../../domain/backup/backup-error';
import {
  DOCUMENT_FILE_NAME,
  MANIFEST_FILE_NAME,
  type ManifestFile,
  manifestSchema,
} from '../../domain/backup/manifest';
import type { FileDigest, StoragePath } from '../interfaces/file-storage';
import type { Services } from '../services';
import {
  assertSupportedVersion,
  type BackupDocument,
  parseBackupDocument,
} from './backup-document';
import {
  type BackupTask,
  deleteWorkDirectory,
  generateWorkDirectoryPath,
  getArchiveOptions,
  getArchiver,
  processFiles,
  reportProgress,
} from './backup-task';

/** A validated backup. Its files stay in `workDirectory` until it is imported or that is deleted. */
export type OpenedBackup = {
  document: BackupDocument;
  workDirectory: StoragePath;
  /** The verified files, by name. A photo that was missing at export has no entry. */
  filePaths: Map<string, StoragePath>;
};

/** Unpacks and validates the archive at `sourceUri`. It writes only to the cache. */
export async function openBackup(
  services: Services,
  sourceUri: string,
  task: BackupTask,
): Promise<OpenedBackup> {
  const workDirectory = generateWorkDirectoryPath(services);
  try {
    const pathPrefix = await unpackArchive(services, sourceUri, workDirectory, task);
    const documentJson = await readJsonFile(services, pathPrefix, DOCUMENT_FILE_NAME);
    // The version comes first, because a later format may verify its files in another way.
    assertSupportedVersion(documentJson);
    const files = await readManifest(services, pathPrefix);
    await revertReformatting(services, pathPrefix, files, documentJson);
    await processFiles(files, task, 'hashing', (file) => verifyFile(services, pathPrefix, file));
    return {
      document: parseBackupDocument(documentJson),
      workDirectory,
      filePaths: new Map(files.map(({ name }) => [name, `${pathPrefix}${name}`])),
    };
  } catch (error) {
    await deleteWorkDirectory(services, workDirectory);
    throw error;
  }
}

/** Returns the path of the directory that holds backup.json, with a trailing slash. */
async function unpackArchive(
  services: Services,
  sourceUri: string,
  workDirectory: StoragePath,
  task: BackupTask,
): Promise<StoragePath> {
  const { fileStorage } = services;
  const archiver = getArchiver(services);
  const archivePath: StoragePath = `${workDirectory}/archive.zip`;
  const outputDirectory: StoragePath = `${workDirectory}/files`;
  await fileStorage.importFile(sourceUri, archivePath);
  reportProgress(task, 'unpacking', 0);

  const entries = await convertFailure(archiver.listEntries(archivePath), {
    reason: 'not_an_archive',
  });
  const entryPrefix = getBackupPrefix(entries);
  assertWithinLimits(entries, await fileStorage.getFreeBytes());

  await convertFailure(
    archiver.extractArchive(archivePath, outputDirectory, getArchiveOptions(task, 'unpacking')),
    { reason: 'extraction_failed' },
  );
  await fileStorage.deleteFile(archivePath);
  return `${outputDirectory}/${entryPrefix}`;
}

async function readManifest(services: Services, pathPrefix: StoragePath): Promise<ManifestFile[]> {
  const result = manifestSchema.safeParse(
    await readJsonFile(services, pathPrefix, MANIFEST_FILE_NAME),
  );
  if (!result.success)
    throw new BackupError({ reason: 'file_unreadable', fileName: MANIFEST_FILE_NAME });
  return result.data.files;
}

async function readJsonFile(
  services: Services,
  pathPrefix: StoragePath,
  fileName: string,
): Promise<unknown> {
  await getRequiredDigest(services, pathPrefix, fileName);
  return convertFailure(
    services.fileStorage.readText(`${pathPrefix}${fileName}`).then((text) => JSON.parse(text)),
    { reason: 'file_unreadable', fileName },
  );
}

/** An editor that indents backup.json or appends a newline changes no value, so it must not fail the checksum. */
async function revertReformatting(
  services: Services,
  pathPrefix: StoragePath,
  files: ManifestFile[],
  documentJson: unknown,
): Promise<void> {
  const { md5 } = await getRequiredDigest(services, pathPrefix, DOCUMENT_FILE_NAME);
  if (files.some((file) => file.md5 === md5)) return;
  await services.fileStorage.writeText(
    `${pathPrefix}${DOCUMENT_FILE_NAME}`,
    JSON.stringify(documentJson),
  );
}

async function verifyFile(
  services: Services,
  pathPrefix: StoragePath,
  expected: ManifestFile,
): Promise<void> {
  const { sizeBytes, md5 } = await getRequiredDigest(services, pathPrefix, expected.name);
  if (sizeBytes !== expected.sizeBytes || md5 !== expected.md5) {
    throw new BackupError({ reason: 'checksum_mismatch', fileName: expected.name });
  }
}

async function getRequiredDigest(
  { fileStorage }: Services,
  pathPrefix: StoragePath,
  fileName: string,
): Promise<FileDigest> {
  const digest = await fileStorage.findDigest(`${pathPrefix}${fileName}`);
  if (!digest) throw new BackupError({ reason: 'file_missing', fileName });
  return digest;
}

function convertFailure<Result>(
  operation: Promise<Result>,
  problem: BackupProblem,
): Promise<Result> {
  return operation.catch((cause: unknown) => Promise.reject(new BackupError(problem, { cause })));
}
