import { updateBackupState } from '../database/backup-state';
import { counters } from '../database/schema/projects';
import { releaseRetainedPhotoFiles } from '../retained-photos';
import type { Services } from '../services';
import { deleteCachedFiles } from './backup-task';
import { type ReplacementResult, runReplacement, writeJournal } from './replace-journal';

/** Returns the app to its state after a first launch. */
export async function eraseAll(services: Services): Promise<ReplacementResult> {
  await releaseRetainedPhotoFiles(services);
  const result = await runReplacement(services, async (transaction) => {
    // writeJournal keeps the counters that it finds.
    await transaction.delete(counters);
    await writeJournal(transaction, { preferences: {}, tables: {} });
    await updateBackupState(transaction, {
      lastExportedAt: null,
      unexportedChangeCount: 0,
      reminderResetAt: services.getCurrentTime(),
    });
  });
  // The next launch deletes them too.
  await Promise.allSettled([deleteCachedFiles(services)]);
  return result;
}
