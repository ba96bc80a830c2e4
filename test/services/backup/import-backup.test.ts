import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { findProject } from '../../../src/services/database/projects';
import { saveFuelRate } from '../../../src/services/fuel-rate';
import { setNotificationEnabled } from '../../../src/services/notification-settings';
import { updateSettings } from '../../../src/services/settings';
import { recordTipView } from '../../../src/services/tip-state';
import {
  createDeviceWithProjects,
  createTaskAbortedAt,
  editArchive,
  editDocument,
  exportArchive,
  importArchive,
  listFilePaths,
  readJournal,
} from '../../support/backups';
import { seedProject } from '../../support/journal-fixtures';

let source;
let target;
beforeEach(async () => {
  source = await createDeviceWithProjects('Hunter', 'Hatchet');
  target = await createDeviceWithProjects('Poker');
});

async function getNextSerialNumber({ services }) {
  return (await findProject(services, await seedProject(services))).serialNumber;
}

test('rows, photos and preferences arrive unchanged under another document directory', async () => {
  await updateSettings(source.services, { unitSystem: 'imperial', currencySymbol: 'kr' });
  await recordTipView(source.services, '2027-01-15');
  target.containerUri = 'file:///container-b';

  await importArchive(target, await exportArchive(source));

  expect(await readJournal(target)).toEqual(await readJournal(source));
});

test('a preference that the backup lacks is removed', async () => {
  await saveFuelRate(target.services, { fuel: 'coal', unitsPerHour: 2, unitPriceCents: 90 });
  await importArchive(target, await exportArchive(source));
  expect(target.preferences.has('fuelRate')).toBe(false);
});

test('a backup named "backup (1)" imports', async () => {
  await importArchive(target, await exportArchive(source), { fileName: 'backup (1)' });
  expect(await readJournal(target)).toEqual(await readJournal(source));
});

test('a backup that macOS re-zipped inside a directory imports', async () => {
  const archive = zipSync({
    'My backup (1)': { ...unzipSync(await exportArchive(source)), '.DS_Store': strToU8('Bud1') },
    __MACOSX: { 'My backup (1)': { '._backup.json': strToU8('Mac OS X') } },
  });
  await importArchive(target, archive);
  expect(await readJournal(target)).toEqual(await readJournal(source));
});

test('a backup.json that an editor indented and saved with CRLF imports', async () => {
  const archive = editArchive(await exportArchive(source), (files) => {
    const indented = JSON.stringify(JSON.parse(strFromU8(files['backup.json'])), null, 2);
    files['backup.json'] = strToU8(`${indented}\n`.replaceAll('\n', '\r\n'));
  });
  await importArchive(target, archive);
  expect(await readJournal(target)).toEqual(await readJournal(source));
});

test('a serial number that was issued after the export is not issued again', async () => {
  const archive = await exportArchive(source);
  await seedProject(source.services);
  await importArchive(source, archive);
  expect(await getNextSerialNumber(source)).toBe(4);
});

test('a counter that is behind its rows is raised', async () => {
  const archive = editDocument(await exportArchive(source), ({ tables }) => (tables.counters = []));
  await importArchive(target, archive);
  expect(await getNextSerialNumber(target)).toBe(3);
});

test('the status and search text of a project are recomputed', async () => {
  const archive = editDocument(await exportArchive(source), ({ tables }) =>
    Object.assign(tables.projects[0], { status: 'done', searchText: 'stale' }),
  );
  await importArchive(target, archive);
  expect(await readJournal(target)).toEqual(await readJournal(source));
});

test('the daily tip is scheduled when the backup has it on', async () => {
  await setNotificationEnabled(source.services, 'shouldNotifyDailyTip', true);
  await target.services.notifications.requestPermission();
  await importArchive(target, await exportArchive(source));
  expect([...target.services.notifications.pending.keys()]).toEqual(['daily-tip']);
});

test('the daily tip is cancelled when the backup has it off', async () => {
  await setNotificationEnabled(target.services, 'shouldNotifyDailyTip', true);
  await importArchive(target, await exportArchive(source));
  expect(target.services.notifications.pending.size).toBe(0);
});

test('an import leaves no file in the cache', async () => {
  await importArchive(target, await exportArchive(source));
  expect(listFilePaths(target, 'cache')).toEqual([]);
});

test.each(['unpacking', 'hashing', 'moving'])(
  'cancelling while %s changes no row and no file',
  async (stage) => {
    const expectedJournal = await readJournal(target);
    const expectedFiles = new Map(target.files);

    await expect(
      importArchive(target, await exportArchive(source), { task: createTaskAbortedAt(stage) }),
    ).rejects.toThrow();

    expect(await readJournal(target)).toEqual(expectedJournal);
    expect(target.files).toEqual(expectedFiles);
  },
);
