import { eraseAll } from '../../../src/services/backup/erase-all';
import { undoImport } from '../../../src/services/backup/undo-import';
import { getSettings, updateSettings } from '../../../src/services/settings';
import { startApp } from '../../../src/services/startup';
import { recordTipView } from '../../../src/services/tip-state';
import {
  createDeviceWithProjects,
  exportArchive,
  importArchive,
  readJournal,
} from '../../support/backups';
import { seedProject } from '../../support/journal-fixtures';
import { createUnopenedDevice } from '../../support/test-device';

let oldDevice;
let archive;
beforeEach(async () => {
  // syncRunNotifications logs the injected failures.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  oldDevice = await createDeviceWithProjects('Poker');
  const source = await createDeviceWithProjects('Hunter', 'Hatchet');
  await updateSettings(source.services, { unitSystem: 'imperial' });
  await recordTipView(source.services, '2027-01-15');
  archive = await exportArchive(source);
});

/** Launches the app on a copy of what `device` has committed. */
async function reopenDevice(device) {
  const reopened = await createUnopenedDevice({ databaseBytes: device.connection.export() });
  device.files.forEach((bytes, path) => reopened.files.set(path, bytes));
  reopened.preferences = new Map(device.preferences);
  await startApp(reopened.services);
  return reopened;
}

/** Numbers the device's file, statement and preference writes, and fails those that `shouldFail` selects. */
function injectWriteFailures(device, shouldFail) {
  const counter = { writeCount: 0 };
  async function countWrite() {
    if (shouldFail(counter.writeCount++)) throw new Error('Injected write failure');
  }

  const { executeSql, services } = device;
  const { setItem, removeItem } = services.preferences;
  device.onFileChange = countWrite;
  device.executeSql = async (sql, parameters) => {
    if (!/^(select|ROLLBACK)/.test(sql)) await countWrite();
    return executeSql(sql, parameters);
  };
  services.preferences.setItem = (key, value) => countWrite().then(() => setItem(key, value));
  services.preferences.removeItem = (key) => countWrite().then(() => removeItem(key));
  return counter;
}

/** Fails each write of `operation` in turn. A rejection must leave the old journal, and a success the new one. */
async function expectAtomic(initialDevice, operation, isFailing) {
  const oldJournal = await readJournal(initialDevice);
  const referenceDevice = await reopenDevice(initialDevice);
  const counter = injectWriteFailures(referenceDevice, () => false);
  await operation(referenceDevice);
  const expectedJournals = { rejected: oldJournal, fulfilled: await readJournal(referenceDevice) };
  expect(expectedJournals.fulfilled).not.toEqual(oldJournal);

  const statuses = new Set();
  for (let failureIndex = 0; failureIndex < counter.writeCount; failureIndex += 1) {
    const device = await reopenDevice(initialDevice);
    injectWriteFailures(device, (writeIndex) => isFailing(writeIndex, failureIndex));
    const [{ status }] = await Promise.allSettled([operation(device)]);
    expect(await readJournal(await reopenDevice(device))).toEqual(expectedJournals[status]);
    statuses.add(status);
  }
  expect(statuses).toEqual(new Set(['rejected', 'fulfilled']));
}

describe.each([
  ['one write fails', (writeIndex, failureIndex) => writeIndex === failureIndex],
  ['the app is killed at a write', (writeIndex, failureIndex) => writeIndex >= failureIndex],
])('when %s, the reopened journal is wholly old or wholly new', (_, isFailing) => {
  test('after an import', () =>
    expectAtomic(oldDevice, (device) => importArchive(device, archive), isFailing));

  test('after an undo', async () => {
    await importArchive(oldDevice, archive);
    await expectAtomic(oldDevice, (device) => undoImport(device.services), isFailing);
  });

  test('after an erase', () =>
    expectAtomic(oldDevice, (device) => eraseAll(device.services), isFailing));
});

test('the old journal is unchanged when insert 300 of 500 fails', async () => {
  const source = await createDeviceWithProjects();
  for (let index = 0; index < 500; index += 1) await seedProject(source.services);
  const expectedJournal = await readJournal(oldDevice);
  await oldDevice.executeSql(`create trigger fail_insert before insert on projects
    when new.serialNumber = 300 begin select raise(fail, 'disk I/O error'); end`);

  await expect(importArchive(oldDevice, await exportArchive(source))).rejects.toThrow(
    'insert into "projects"',
  );

  expect(await readJournal(oldDevice)).toEqual(expectedJournal);
});

test('a setting that is changed after an import survives the next launch', async () => {
  await importArchive(oldDevice, archive);
  await updateSettings(oldDevice.services, { unitSystem: 'metric' });
  const { preferences } = await readJournal(await reopenDevice(oldDevice));
  expect(preferences.settings.unitSystem).toBe('metric');
});

test('an export holds the imported preferences that could not be written yet', async () => {
  const restoredDevice = await createDeviceWithProjects();
  oldDevice.services.preferences.setItem = () =>
    Promise.reject(new Error('Injected write failure'));
  await importArchive(oldDevice, archive);

  await importArchive(restoredDevice, await exportArchive(oldDevice));

  expect(await getSettings(restoredDevice.services)).toMatchObject({ unitSystem: 'imperial' });
});
