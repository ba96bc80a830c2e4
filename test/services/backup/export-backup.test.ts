import { getTableName } from 'drizzle-orm';
import { BACKUP_TABLES } from '../../../src/services/backup/backup-contents';
import { exportBackup } from '../../../src/services/backup/export-backup';
import { startApp } from '../../../src/services/startup';
import {
  createDeviceWithProjects,
  createTask,
  createTaskAbortedAt,
  exportArchive,
  importArchive,
  listFilePaths,
  listUserTableNames,
  readJournal,
} from '../../support/backups';
import { seedProject } from '../../support/journal-fixtures';

let device;
beforeEach(async () => {
  device = await createDeviceWithProjects('Hunter', 'Hatchet');
});

function deleteFirstPhotoFile() {
  device.files.delete(listFilePaths(device, 'document/photos')[0]);
}

test('the backup covers every table of the database', async () => {
  const backupTableNames = BACKUP_TABLES.map(({ table }) => getTableName(table));
  expect(backupTableNames.sort()).toEqual(await listUserTableNames(device));
});

test('a write that starts during an export is wholly left out of it', async () => {
  const expectedJournal = await readJournal(device);
  const [archive] = await Promise.all([exportArchive(device), seedProject(device.services)]);

  const newDevice = await createDeviceWithProjects();
  await importArchive(newDevice, archive);

  expect(await readJournal(newDevice)).toEqual(expectedJournal);
});

test('a missing photo file is counted', async () => {
  deleteFirstPhotoFile();
  expect(await exportBackup(device.services, createTask())).toMatchObject({ missingPhotoCount: 1 });
});

test('a photo whose file is missing keeps its row', async () => {
  deleteFirstPhotoFile();
  const newDevice = await createDeviceWithProjects();
  await importArchive(newDevice, await exportArchive(device));
  expect(await readJournal(newDevice)).toEqual(await readJournal(device));
});

test.each([/backup\.json$/, /manifest\.json$/, /^cache\/backup.*zip$/, /^cache\/shared/])(
  'a failed write of %s rejects and leaves no file',
  async (pathPattern) => {
    device.onFileChange = async (path, bytes) => {
      if (bytes && pathPattern.test(path)) throw new Error('ENOSPC');
    };
    await expect(exportArchive(device)).rejects.toThrow('ENOSPC');
    expect(listFilePaths(device, 'cache')).toEqual([]);
  },
);

test('an archive that the archiver silently cut short is refused', async () => {
  const { archiver } = device.services;
  const { createArchive } = archiver;
  archiver.createArchive = (filePaths, ...rest) => createArchive(filePaths.slice(0, -1), ...rest);
  await expect(exportArchive(device)).rejects.toThrow('Archive is incomplete');
});

test.each(['reading', 'hashing', 'packing'])(
  'cancelling while %s leaves no file',
  async (stage) => {
    await expect(exportBackup(device.services, createTaskAbortedAt(stage))).rejects.toThrow(
      'aborted',
    );
    expect(listFilePaths(device, 'cache')).toEqual([]);
  },
);

test('an export over 20 GB is refused', async () => {
  device.services.fileStorage.findDigest = async (path) => ({
    sizeBytes: path.endsWith('.jpg') ? 10e9 : 1,
    md5: '',
  });
  await expect(exportArchive(device)).rejects.toThrow('reason=archive_too_large');
});

test('an export over the free space is refused', async () => {
  device.freeBytes = 100;
  await expect(exportArchive(device)).rejects.toThrow('reason=insufficient_space');
});

test('a second export leaves the first for the app that is still reading it', async () => {
  await exportArchive(device);
  await exportArchive(device);
  expect(listFilePaths(device, 'cache')).toEqual(
    Array(2).fill(expect.stringMatching(/pritchel-backup-2027-01-15\.zip$/)),
  );
});

test('the next launch deletes old exports', async () => {
  await exportArchive(device);
  await startApp(device.services);
  expect(listFilePaths(device, 'cache')).toEqual([]);
});
