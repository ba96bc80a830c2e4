import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { exportBackup } from '../../src/services/backup/export-backup';
import { importBackup } from '../../src/services/backup/import-backup';
import { openBackup } from '../../src/services/backup/open-backup';
import { addPhotos } from '../../src/services/photos';
import { startApp } from '../../src/services/startup';
import { seedForgingSession, seedHeatTreatment, seedProject } from './journal-fixtures';
import { createUnopenedDevice } from './test-device';

export const DAY_MS = 24 * 60 * 60 * 1000;

const PHONE_TABLE_NAMES = ['backup_state', 'import_undo'];
const PHONE_PREFERENCE_KEYS = ['lastPhotoCleanupTime'];

export function readFixture(fileName) {
  return Uint8Array.from(readFileSync(`test/fixtures/format-1/${fileName}`));
}

export function createTask() {
  return { signal: new AbortController().signal, onProgress: () => {} };
}

/** Returns a task that is cancelled as soon as it reports `stage`. */
export function createTaskAbortedAt(stage) {
  const controller = new AbortController();
  return {
    signal: controller.signal,
    onProgress: (progress) => progress.stage === stage && controller.abort(),
  };
}

/** Returns a launched device with a project, a session, a heat treatment and a photo for each name. */
export async function createDeviceWithProjects(...names) {
  const device = await createUnopenedDevice();
  await startApp(device.services);
  for (const name of names) await seedWorkedProject(device.services, name);
  return device;
}

export async function seedWorkedProject(services, name) {
  const projectId = await seedProject(services, { name });
  await seedForgingSession(services, projectId);
  await seedHeatTreatment(services, projectId);
  services.photoPicker.pickFromLibrary.mockResolvedValueOnce([`file:///${name}.png`]);
  await addPhotos(services, projectId, 'library');
  return projectId;
}

export async function exportArchive(device) {
  const { archivePath } = await exportBackup(device.services, createTask());
  return device.files.get(archivePath);
}

/** Makes the document picker return `archiveBytes`, and returns their URI. */
export function offerDocument(device, archiveBytes, fileName = 'backup.zip') {
  const uri = `file:///downloads/${encodeURIComponent(fileName)}`;
  device.externalFiles.set(uri, archiveBytes);
  device.services.pickDocument.mockResolvedValue(uri);
  return uri;
}

export async function importArchive(
  device,
  archiveBytes,
  { task = createTask(), fileName = undefined } = {},
) {
  const backup = await openBackup(
    device.services,
    offerDocument(device, archiveBytes, fileName),
    task,
  );
  return importBackup(device.services, backup, task);
}

/** `edit` mutates an object of file contents by entry name. */
export function editArchive(archiveBytes, edit) {
  const files = unzipSync(archiveBytes);
  edit(files);
  return zipSync(files);
}

/** `edit` mutates the parsed backup.json. The manifest is updated to match. */
export function editDocument(archiveBytes, edit) {
  return editArchive(archiveBytes, (files) => {
    const document = JSON.parse(strFromU8(files['backup.json']));
    edit(document);
    const bytes = strToU8(JSON.stringify(document));
    const manifest = JSON.parse(strFromU8(files['manifest.json']));
    Object.assign(
      manifest.files.find(({ name }) => name === 'backup.json'),
      {
        sizeBytes: bytes.length,
        md5: createHash('md5').update(bytes).digest('hex'),
      },
    );
    files['backup.json'] = bytes;
    files['manifest.json'] = strToU8(JSON.stringify(manifest));
  });
}

export async function listUserTableNames(device) {
  const nameRows = await device.executeSql(
    "select name from sqlite_master where type = 'table' order by name",
  );
  return nameRows.flat().filter((name) => !PHONE_TABLE_NAMES.includes(name));
}

async function readTable(device, tableName) {
  const columnRows = await device.executeSql('select name from pragma_table_info(?)', [tableName]);
  const rows = await device.executeSql(`select * from ${tableName} order by rowid`);
  return rows.map((row) =>
    Object.fromEntries(columnRows.map(([name], index) => [name, row[index]])),
  );
}

/** Reads the stores directly, without the backup code. A photo has its content in place of its file name. */
export async function readJournal(device) {
  const tables = {};
  for (const name of await listUserTableNames(device)) tables[name] = await readTable(device, name);
  tables.photos = tables.photos.map(({ fileName, ...row }) => ({
    ...row,
    content: device.files.get(`document/photos/${fileName}`)?.join() ?? null,
  }));
  const preferences = [...device.preferences]
    .filter(([key]) => !PHONE_PREFERENCE_KEYS.includes(key))
    .map(([key, json]) => [key, JSON.parse(json)]);
  return { tables, preferences: Object.fromEntries(preferences) };
}

export async function listProjectNames(device) {
  return (await device.executeSql('select name from projects order by serialNumber')).flat();
}

export function listFilePaths(device, directoryPath) {
  return [...device.files.keys()].filter((path) => path.startsWith(`${directoryPath}/`));
}
