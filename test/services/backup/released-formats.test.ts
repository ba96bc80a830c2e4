import { startApp } from '../../../src/services/startup';
import {
  createDeviceWithProjects,
  exportArchive,
  importArchive,
  readFixture,
  readJournal,
} from '../../support/backups';
import { createUnopenedDevice } from '../../support/test-device';

// Version 1.0.0 wrote these fixtures. Every later version must open them whole.
const expectedJournal = JSON.parse(Buffer.from(readFixture('journal.json')).toString());
/** The database fixture comes without photo files. */
const expectedTables = {
  ...expectedJournal.tables,
  photos: expectedJournal.tables.photos.map(({ content, ...row }) => row),
};

async function openFixtureDatabase() {
  const device = await createUnopenedDevice({ databaseBytes: readFixture('pritchel.db') });
  await startApp(device.services);
  return device;
}

async function importFixtureBackup() {
  const device = await createDeviceWithProjects();
  await device.services.notifications.requestPermission();
  await importArchive(device, readFixture('backup.zip'));
  return device;
}

test('the format 1 database opens with every row', async () => {
  const { tables } = await readJournal(await openFixtureDatabase());
  expect(tables).toMatchObject(expectedTables);
});

test('the format 1 database exports a backup that imports', async () => {
  const device = await createDeviceWithProjects();
  await importArchive(device, await exportArchive(await openFixtureDatabase()));
  expect((await readJournal(device)).tables).toMatchObject(expectedTables);
});

test('the format 1 backup imports with every row, photo and preference', async () => {
  expect(await readJournal(await importFixtureBackup())).toMatchObject(expectedJournal);
});

test('importing low consumables sends no alert', async () => {
  const device = await importFixtureBackup();
  const [[lowCount]] = await device.executeSql(
    'select count(*) from consumables where quantity <= lowThreshold',
  );
  expect(lowCount).toBeGreaterThan(0);
  expect(device.services.notifications.delivered).toEqual([]);
});

test('importing a run in progress schedules its timer', async () => {
  const { pending } = (await importFixtureBackup()).services.notifications;
  expect([...pending.values()]).toContainEqual(expect.objectContaining({ channel: 'timers' }));
});
