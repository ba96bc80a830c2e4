import { strToU8, unzipSync, zipSync } from 'fflate';
import {
  createDeviceWithProjects,
  editArchive,
  editDocument,
  exportArchive,
  importArchive,
  readFixture,
  readJournal,
} from '../../support/backups';
import { createJpegBytes } from '../../support/test-device';

let archive;
let device;
beforeAll(async () => {
  archive = await exportArchive(await createDeviceWithProjects('Hunter', 'Hatchet'));
});
beforeEach(async () => {
  device = await createDeviceWithProjects('Poker');
});

async function expectRefusal(archiveBytes, expectedProblem) {
  const expectedJournal = await readJournal(device);
  const expectedFiles = new Map(device.files);

  await expect(importArchive(device, archiveBytes)).rejects.toMatchObject({
    problem: expectedProblem,
  });

  expect(await readJournal(device)).toEqual(expectedJournal);
  expect(device.files).toEqual(expectedFiles);
}

function findPhotoName(files) {
  return Object.keys(files).find((name) => name.endsWith('.jpg'));
}

function replaceText(bytes, text, replacement) {
  return strToU8(Buffer.from(bytes).toString().replace(text, replacement));
}

test.each([
  ['a JPEG named .zip', () => createJpegBytes('file:///a-photo-of-a-knife.jpg'), 'not_an_archive'],
  ['a cut-off archive', () => archive.slice(0, archive.length / 2), 'not_an_archive'],
  ['an unzipped backup.json', () => unzipSync(archive)['backup.json'], 'not_an_archive'],
  ['a zip that holds the backup’s zip', () => zipSync({ 'backup.zip': archive }), 'not_a_backup'],
  [
    'another app’s backup.json',
    () => zipSync({ 'backup.json': strToU8('{"notes":[]}') }),
    'not_a_backup',
  ],
  [
    'two backups in one zip',
    () => zipSync({ old: unzipSync(archive), new: unzipSync(archive) }),
    'several_backups',
  ],
])('%s is refused', (_, createBytes, reason) => expectRefusal(createBytes(), { reason }));

test.each([
  [
    'one changed byte in a photo',
    (files) => (files[findPhotoName(files)][5] ^= 1),
    'checksum_mismatch',
  ],
  [
    'one changed byte in a record',
    (files) => (files['backup.json'] = replaceText(files['backup.json'], 'Hunter', 'Punter')),
    'checksum_mismatch',
  ],
  [
    'a cut-off backup.json',
    (files) => (files['backup.json'] = files['backup.json'].slice(0, 900)),
    'file_unreadable',
  ],
  ['a removed photo', (files) => delete files[findPhotoName(files)], 'file_missing'],
  ['no manifest', (files) => delete files['manifest.json'], 'file_missing'],
  [
    'an empty manifest',
    (files) => (files['manifest.json'] = strToU8('{"files":[]}')),
    'file_unreadable',
  ],
  [
    'an entry outside its directory',
    (files) => (files['../note.txt'] = strToU8('note')),
    'unsafe_path',
  ],
])('an archive with %s is refused', (_, edit, reason) =>
  expectRefusal(editArchive(archive, edit), { reason }),
);

test('a newer schemaVersion is refused as newer, whatever else it changed', () => {
  const document = strToU8('{"format":"pritchel-backup","schemaVersion":2}');
  return expectRefusal(zipSync({ 'backup.json': document }), { reason: 'newer_version' });
});

test.each([
  ['projects', 'deadline', '2027-02-30'],
  ['projects', 'type', 'sword'],
  ['projects', 'name', null],
  ['projects', 'notes', undefined],
  ['projects', 'createdAt', 9e15],
  ['projects', 'target', 'long'],
  ['stages', 'completedDate', '15/01/2027'],
  ['forging_sessions', 'heatCount', '12'],
  ['heat_treatments', 'thicknessMm', 0],
  ['heat_treatments', 'steps', null],
  ['photos', 'fileName', '../SQLite/pritchel.db'],
])('%s.%s = %j is refused at its location', (tableName, columnName, value) =>
  expectRefusal(
    editDocument(archive, ({ tables }) => (tables[tableName][1][columnName] = value)),
    { reason: 'invalid_value', location: `tables.${tableName}.1.${columnName}` },
  ),
);

test.each([
  [
    'an unknown column',
    ({ tables }) => (tables.projects[0].price = 5),
    'invalid_value',
    'tables.projects.0',
  ],
  ['a missing table', ({ tables }) => delete tables.stages, 'invalid_value', 'tables.stages'],
  [
    'an unknown theme',
    ({ preferences }) => (preferences.settings.theme = 'pink'),
    'invalid_value',
    'preferences.settings.theme',
  ],
  [
    'a repeated row',
    ({ tables }) => tables.photos.push(tables.photos[0]),
    'duplicate_key',
    'tables.photos.2.id',
  ],
  [
    'a repeated serial number',
    ({ tables }) => (tables.projects[1].serialNumber = 1),
    'duplicate_key',
    'tables.projects.1.serialNumber',
  ],
  [
    'children without their project',
    ({ tables }) => tables.projects.shift(),
    'broken_reference',
    'tables.stages.0.projectId',
  ],
])('a document with %s is refused', (_, edit, reason, location) =>
  expectRefusal(editDocument(archive, edit), { reason, location }),
);

test('a step with a billion cycles is refused', () =>
  expectRefusal(
    editDocument(archive, ({ tables }) => (tables.heat_treatments[0].steps[0].cycleCount = 1e9)),
    { reason: 'invalid_value', location: 'tables.heat_treatments.0.steps.0' },
  ));

test('a run with no pending step is refused', () =>
  expectRefusal(
    editDocument(readFixture('backup.zip'), ({ tables }) => (tables.runs[0].steps[0].endedAt = 1)),
    { reason: 'invalid_value', location: 'tables.runs.0.steps' },
  ));

describe('before extraction', () => {
  const createEntry = (name, sizeBytes = 1, isEncrypted = false) => ({
    name,
    sizeBytes,
    isEncrypted,
  });

  test.each([
    ['archive_too_large', [createEntry('backup.json'), createEntry('a.jpg', 20e9)]],
    ['insufficient_space', [createEntry('backup.json'), createEntry('a.jpg', 2e9)]],
    [
      'too_many_entries',
      [createEntry('backup.json'), ...Array(100_000).fill(createEntry('a.jpg'))],
    ],
    ['document_too_large', [createEntry('backup.json', 200e6 + 1)]],
    ['encrypted', [createEntry('backup.json', 1, true)]],
  ])('an archive is refused with reason=%s', async (reason, entries) => {
    const extractArchive = jest.fn();
    device.freeBytes = 1e9;
    device.services.archiver = { listEntries: async () => entries, extractArchive };

    await expectRefusal(archive, { reason });

    expect(extractArchive).not.toHaveBeenCalled();
  });
});
