import { SHARED_FILES_DIRECTORY } from './interfaces/file-storage';
import { deleteUnreferencedPhotoFiles } from './photo-files';
import { recoverPendingPhotos } from './photos';
import type { Services } from './services';
import { updateSettings } from './settings';

/** Rejects only when the database does not open: a failed clean-up must not lock the user out. */
export async function startApp(services: Services): Promise<void> {
  const { isNew } = await services.database.open();
  // Next to a new database, existing photo files are the only trace of a lost journal: keep them.
  const tasks = isNew
    ? [storeFirstRunSettings]
    : [deleteUnreferencedPhotoFiles, recoverPendingPhotos, deleteSharedFiles];
  for (const runTask of tasks) {
    await runTask(services).catch((error: unknown) =>
      console.warn(`Start-up task failed: name=${runTask.name}`, error),
    );
  }
}

/** Stores the locale's defaults, so that a later change of region does not relabel prices. */
function storeFirstRunSettings(services: Services): Promise<void> {
  return updateSettings(services, {});
}

function deleteSharedFiles({ fileStorage }: Services): Promise<void> {
  return fileStorage.deleteDirectory(SHARED_FILES_DIRECTORY);
}
