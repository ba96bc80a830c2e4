import * as fc from 'fast-check';
import { BackupError } from '../../../src/domain/backup/backup-error';
import {
  createDeviceWithProjects,
  editDocument,
  exportArchive,
  importArchive,
  readFixture,
  readJournal,
} from '../../support/backups';
import { journalArbitrary, seedGeneratedJournal } from '../../support/journal-arbitrary';

const SEED = 20270115;

/** Leaves out what an import recomputes: the generator fills those columns at random. */
async function readEnteredValues(device) {
  const { counters, projects, ...tables } = (await readJournal(device)).tables;
  return { ...tables, projects: projects.map(({ status, searchText, ...project }) => project) };
}

async function createGeneratedDevice(rowLists) {
  const device = await createDeviceWithProjects();
  await seedGeneratedJournal(device, rowLists);
  return device;
}

function listSlots(container) {
  return Object.entries(container).flatMap(([key, value]) => [
    { container, key },
    ...(typeof value === 'object' && value !== null ? listSlots(value) : []),
  ]);
}

/** Returns `imported`, or the reason of a refusal that left the journal unchanged. */
async function attemptImport(device, archive) {
  const expectedJournal = await readJournal(device);
  try {
    await importArchive(device, archive);
    return 'imported';
  } catch (error) {
    expect(error).toBeInstanceOf(BackupError);
    expect(await readJournal(device)).toEqual(expectedJournal);
    return error.problem.reason;
  }
}

test('a generated journal survives a round trip', () =>
  fc.assert(
    fc.asyncProperty(journalArbitrary, async (rowLists) => {
      const source = await createGeneratedDevice(rowLists);
      const target = await createDeviceWithProjects('Poker');
      await importArchive(target, await exportArchive(source));
      expect(await readEnteredValues(target)).toEqual(await readEnteredValues(source));
    }),
    { seed: SEED, numRuns: 20, endOnFailure: true },
  ));

test('a backup.json with one replaced or removed value imports or is refused with a cause', async () => {
  const archive = readFixture('backup.zip');
  const device = await createDeviceWithProjects('Poker');
  const replacement = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.constantFrom(undefined, '', 'id', '2027-13-01', -1, 0, 2, 6, 0.5, 1e308),
  );
  const outcomes = new Set();

  await fc.assert(
    fc.asyncProperty(fc.noBias(fc.nat()), replacement, async (slotIndex, value) => {
      const mutated = editDocument(archive, (document) => {
        const slots = listSlots(document);
        const { container, key } = slots[slotIndex % slots.length];
        container[key] = value;
      });
      outcomes.add(await attemptImport(device, mutated));
    }),
    { seed: SEED, numRuns: 250 },
  );

  expect([...outcomes]).toEqual(
    expect.arrayContaining(['imported', 'invalid_value', 'broken_reference']),
  );
});

test('an archive with one changed byte imports intact or is refused with a cause', async () => {
  const device = await createDeviceWithProjects('Hunter');
  const expectedJournal = await readJournal(device);
  const archive = await exportArchive(device);

  await fc.assert(
    fc.asyncProperty(fc.noBias(fc.nat()), async (byteIndex) => {
      const mutated = archive.slice();
      mutated[byteIndex % archive.length] ^= 1;
      await attemptImport(device, mutated);
      expect(await readJournal(device)).toEqual(expectedJournal);
    }),
    { seed: SEED, numRuns: 150 },
  );
});
