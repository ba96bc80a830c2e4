import { BackupError } from '../../domain/backup/backup-error';
import type { ArchiveOptions, Archiver } from '../interfaces/archiver';
import { SHARED_FILES_DIRECTORY, type StoragePath } from '../interfaces/file-storage';
import type { Services } from '../services';

const WORK_DIRECTORY = 'cache/backup';
/** Expo's modules leave their output here, including each picked photo with its GPS data. */
const EXPO_CACHE_DIRECTORIES: StoragePath[] = [
  'cache/DocumentPicker',
  'cache/ImageManipulator',
  'cache/ImagePicker',
  'cache/Print',
];
const FILE_COUNT_PER_YIELD = 25;

export type BackupStage = 'reading' | 'hashing' | 'packing' | 'unpacking' | 'moving' | 'writing';
/** `fraction` runs from 0 to 1 within a stage, and is null where it is unknown. */
export type BackupProgress = { stage: BackupStage; fraction: number | null };
/** Aborting `signal` rejects the operation, unless it has reached the `writing` stage. */
export type BackupTask = { signal: AbortSignal; onProgress: (progress: BackupProgress) => void };

export function getArchiver({ archiver }: Services): Archiver {
  if (archiver === null) throw new BackupError({ reason: 'archiver_missing' });
  return archiver;
}

export function getArchiveOptions(
  { signal, onProgress }: BackupTask,
  stage: BackupStage,
): ArchiveOptions {
  return { signal, onProgress: (fraction) => onProgress({ stage, fraction }) };
}

/** Throws when the task has been aborted. */
export function reportProgress(
  task: BackupTask,
  stage: BackupStage,
  fraction: number | null,
): void {
  if (task.signal.aborted) throw new Error(`Backup task aborted: stage=${stage}`);
  task.onProgress({ stage, fraction });
}

/** Native file calls are synchronous, so this yields at intervals to let a tap on Cancel through. */
export async function processFiles<File>(
  files: File[],
  task: BackupTask,
  stage: BackupStage,
  processFile: (file: File) => Promise<void>,
): Promise<void> {
  reportProgress(task, stage, 0);
  for (const [index, file] of files.entries()) {
    await processFile(file);
    const doneCount = index + 1;
    if (doneCount % FILE_COUNT_PER_YIELD === 0) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      reportProgress(task, stage, doneCount / files.length);
    }
  }
  reportProgress(task, stage, 1);
}

/** Unique, because a cancelled native operation may still be writing to the previous one. */
export function generateWorkDirectoryPath({ generateId }: Services): StoragePath {
  return `${WORK_DIRECTORY}/${generateId()}`;
}

/** Never rejects: the next launch deletes what is left. */
export async function deleteWorkDirectory(
  { fileStorage }: Services,
  workDirectory: StoragePath,
): Promise<void> {
  await Promise.allSettled([fileStorage.deleteDirectory(workDirectory)]);
}

export async function deleteCachedFiles({ fileStorage }: Services): Promise<void> {
  await fileStorage.deleteDirectory(SHARED_FILES_DIRECTORY);
  await fileStorage.deleteDirectory(WORK_DIRECTORY);
  for (const directory of EXPO_CACHE_DIRECTORIES) await fileStorage.deleteDirectory(directory);
}
