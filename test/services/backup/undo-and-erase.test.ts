import { eraseAll } from '../../../src/services/backup/erase-all';
import { findUndoableImport, undoImport } from '../../../src/services/backup/undo-import';
import { setNotificationEnabled } from '../../../src/services/notification-settings';
import { deleteProject } from '../../../src/services/project-deletion';
import { updateSettings } from '../../../src/services/settings';
import { startApp } from '../../../src/services/startup';
import { recordTipView } from '../../../src/services/tip-state';
import {
  createDeviceWithProjects,
  DAY_MS,
  exportArchive,
  importArchive,
  listFilePaths,
  listProjectNames,
  readJournal,
  seedWorkedProject,
} from '../../support/backups';

let device;
let archive;
let journalBeforeImport;
beforeEach(async () => {
  device = await createDeviceWithProjects('Hunter');
  archive = await exportArchive(device);
  await seedWorkedProject(device.services, 'Hatchet');
  await updateSettings(device.services, { theme: 'light' });
  await setNotificationEnabled(device.services, 'shouldNotifyDailyTip', true);
  journalBeforeImport = await readJournal(device);
  await importArchive(device, archive);
});

describe('undoImport', () => {
  test('restores rows, photos and preferences after a restart and a photo clean-up', async () => {
    device.currentTime += 8 * DAY_MS;
    await startApp(device.services);
    await undoImport(device.services);
    expect(await readJournal(device)).toEqual(journalBeforeImport);
  });

  test('restores a photo whose imported copy was deleted', async () => {
    await deleteProject(device.services, journalBeforeImport.tables.projects[0].id);
    await undoImport(device.services);
    expect(await readJournal(device)).toEqual(journalBeforeImport);
  });

  test('deletes the imported photos and those added since', async () => {
    await seedWorkedProject(device.services, 'Poker');
    await undoImport(device.services);
    expect(listFilePaths(device, 'document/photos')).toHaveLength(2);
  });

  test('schedules the daily tip again', async () => {
    await undoImport(device.services);
    expect([...device.services.notifications.pending.keys()]).toEqual(['daily-tip']);
  });

  test('is available once', async () => {
    await undoImport(device.services);
    expect(await findUndoableImport(device.services)).toBeNull();
  });

  test('goes back only to the journal before the last import', async () => {
    await seedWorkedProject(device.services, 'Poker');
    await importArchive(device, archive);
    await undoImport(device.services);
    expect(await listProjectNames(device)).toEqual(['Hunter', 'Poker']);
  });

  test('stays available after a refused import', async () => {
    await expect(importArchive(device, archive.slice(0, 100))).rejects.toThrow();
    await undoImport(device.services);
    expect(await readJournal(device)).toEqual(journalBeforeImport);
  });
});

describe('eraseAll', () => {
  test('leaves the rows and preferences of a first launch', async () => {
    await recordTipView(device.services, '2027-01-15');
    await updateSettings(device.services, { currencySymbol: 'kr' });
    await eraseAll(device.services);
    expect(await readJournal(device)).toEqual(await readJournal(await createDeviceWithProjects()));
  });

  test('deletes photos, undo photos and cached exports', async () => {
    await eraseAll(device.services);
    expect([...device.files.keys()]).toEqual([]);
  });

  test('deletes the undo data', async () => {
    await eraseAll(device.services);
    expect(await findUndoableImport(device.services)).toBeNull();
  });

  test('cancels scheduled notifications', async () => {
    await setNotificationEnabled(device.services, 'shouldNotifyDailyTip', true);
    await eraseAll(device.services);
    expect(device.services.notifications.pending.size).toBe(0);
  });
});
