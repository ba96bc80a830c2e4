import { deleteCachedFiles } from './backup/backup-task';
import { installChangeTracking } from './backup/change-tracking';
import { completeReplacement } from './backup/replace-journal';
import { syncDailyTipNotification } from './notification-settings';
import { retainExistingPhotoFiles, runWeeklyPhotoCleanup } from './photo-files';
import { recoverPendingPhotos } from './photos';
import type { Services } from './services';
import { storeDefaultSettings } from './settings';

const FIRST_LAUNCH_TASKS = [retainExistingPhotoFiles, storeDefaultSettings, installChangeTracking];
const LATER_LAUNCH_TASKS = [
  completeReplacement,
  installChangeTracking,
  runWeeklyPhotoCleanup,
  recoverPendingPhotos,
  deleteCachedFiles,
  syncDailyTipNotification,
];

/** Rejects only when the database does not open: a failed clean-up must not lock the user out. */
export async function startApp(services: Services): Promise<void> {
  const { isNew } = await services.database.open();
  for (const runTask of isNew ? FIRST_LAUNCH_TASKS : LATER_LAUNCH_TASKS) {
    await runTask(services).catch((error: unknown) =>
      console.warn(`Start-up task failed: name=${runTask.name}`, error),
    );
  }
}
