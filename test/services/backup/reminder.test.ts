import { isReminderDue } from '../../../src/domain/backup/backup-status';
import { getLocalDate } from '../../../src/domain/local-date';
import { confirmExport, exportBackup } from '../../../src/services/backup/export-backup';
import {
  dismissBackupReminder,
  getBackupStatus,
} from '../../../src/services/database/backup-state';
import { startApp } from '../../../src/services/startup';
import {
  createDeviceWithProjects,
  createTask,
  DAY_MS,
  exportArchive,
  importArchive,
} from '../../support/backups';

let device;
beforeEach(async () => {
  device = await createDeviceWithProjects('Hunter');
});

async function isDueAfterDays(dayCount) {
  device.currentTime += dayCount * DAY_MS;
  await startApp(device.services);
  return isReminderDue(await getBackupStatus(device.services), getLocalDate(device.currentTime));
}

async function saveBackup() {
  await confirmExport(device.services, await exportBackup(device.services, createTask()));
}

test.each([
  [29, false],
  [30, true],
])('%i days after the first launch, isDue=%s', async (dayCount, isDue) => {
  expect(await isDueAfterDays(dayCount)).toBe(isDue);
});

test('an empty journal is never due', async () => {
  device = await createDeviceWithProjects();
  expect(await isDueAfterDays(90)).toBe(false);
});

test('a journal that is unchanged since its export is not due', async () => {
  await saveBackup();
  expect(await isDueAfterDays(90)).toBe(false);
});

test('a journal that is unchanged since its import is not due', async () => {
  await importArchive(device, await exportArchive(device));
  expect(await isDueAfterDays(90)).toBe(false);
});

test('an export that was not confirmed does not count', async () => {
  await exportArchive(device);
  expect(await isDueAfterDays(30)).toBe(true);
});

test.each([
  'insert into lesson_progress (lessonId, level, bestScore) values (1, 1, 4)',
  "update photos set caption = 'Etched'",
  'delete from forging_sessions',
])('"%s" after an export counts as a change', async (statement) => {
  await saveBackup();
  await device.executeSql(statement);
  expect(await isDueAfterDays(30)).toBe(true);
});

test.each([
  [29, false],
  [30, true],
])('%i days after a dismissal, isDue=%s', async (dayCount, isDue) => {
  device.currentTime += 40 * DAY_MS;
  await dismissBackupReminder(device.services);
  expect(await isDueAfterDays(dayCount)).toBe(isDue);
});
