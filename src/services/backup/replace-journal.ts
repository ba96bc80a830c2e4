import { selectBackupState, updateBackupState } from '../database/backup-state';
import type { Transaction } from '../database/database';
import { importUndo } from '../database/schema/backup';
import { counters } from '../database/schema/projects';
import { syncDailyTipNotification } from '../notification-settings';
import { deleteUnreferencedPhotoFiles } from '../photo-files';
import { writePreference } from '../preferences';
import { syncRunNotifications } from '../run-notifications';
import type { Services } from '../services';
import { storeDefaultSettings } from '../settings';
import { BACKUP_PREFERENCES } from './backup-contents';
import type { Journal } from './backup-document';
import { recomputeDerivedValues } from './derived-values';
import { replaceAllRows } from './table-rows';

/** With `hasPendingPreferences`, the rows are replaced and the next launch writes the preferences. */
export type ReplacementResult = { hasPendingPreferences: boolean };

/** Replaces every row, drops the undo data and queues the preferences. Call it inside runReplacement. */
export async function writeJournal(transaction: Transaction, journal: Journal): Promise<void> {
  const storedCounters = await transaction.select().from(counters);
  await transaction.delete(importUndo);
  await replaceAllRows(transaction, recomputeDerivedValues(journal.tables, storedCounters));
  await updateBackupState(transaction, { pendingPreferences: journal.preferences });
}

/** The commit of `operation` is the only point of change: this rejects only when nothing has changed. */
export async function runReplacement(
  services: Services,
  operation: (transaction: Transaction) => Promise<void>,
): Promise<ReplacementResult> {
  await services.database.runTransaction(operation);
  const [completion] = await Promise.allSettled([completeReplacement(services)]);
  return { hasPendingPreferences: completion.status === 'rejected' };
}

/** Brings everything outside SQLite in line with a committed replacement. Start-up repeats it after an interruption. */
export async function completeReplacement(services: Services): Promise<void> {
  const { database } = services;
  const { pendingPreferences } = await database.runTransaction(selectBackupState);
  if (pendingPreferences === null) return;

  await replacePreferences(services, pendingPreferences);
  // A failure of these must not keep the preferences queued, or each launch would overwrite them.
  await Promise.allSettled([
    rescheduleNotifications(services),
    deleteUnreferencedPhotoFiles(services),
  ]);
  await database.runTransaction((transaction) =>
    updateBackupState(transaction, { pendingPreferences: null }),
  );
}

async function replacePreferences(
  services: Services,
  values: Journal['preferences'],
): Promise<void> {
  const { preferences } = services;
  for (const key of await preferences.getAllKeys()) {
    if (!(key in values)) await preferences.removeItem(key);
  }
  for (const preference of BACKUP_PREFERENCES) {
    await writePreference(preferences, preference, values[preference.key] ?? null);
  }
  await storeDefaultSettings(services);
}

async function rescheduleNotifications(services: Services): Promise<void> {
  await services.notifications.cancelAll();
  await syncDailyTipNotification(services);
  await syncRunNotifications(services);
}
