import { PAGE_SIZE } from '../../../src/services/database/paging';
import {
  getSteelResultSummary,
  listOwnSteels,
  listReachedHardnesses,
  listSteelResults,
  MAX_PLOTTED_RECORD_COUNT,
} from '../../../src/services/database/steel-results';
import { seedHeatTreatment, seedProject, STEEL_1084 } from '../../support/journal-fixtures';
import { createTemperedFields } from '../../support/steel-fixtures';
import { createTestDevice } from '../../support/test-device';

let services;
let projectId;

beforeEach(async () => {
  ({ services } = await createTestDevice());
  projectId = await seedProject(services);
});

function seedResult(hardnessesHrc, fields = {}) {
  return seedHeatTreatment(services, projectId, {
    ...createTemperedFields(200, hardnessesHrc),
    ...fields,
  });
}

async function seedResults(recordCount, hardnessesHrc) {
  for (let index = 0; index < recordCount; index += 1) await seedResult(hardnessesHrc);
}

async function listResultIds(steel, hardnessHrc = null, offset = 0) {
  const { items } = await listSteelResults(services, { steel, hardnessHrc }, offset);
  return items.map(({ id }) => id);
}

test('lists only the records of the steel, the newest first', async () => {
  const newerId = await seedResult([60], { date: '2027-01-10' });
  const olderId = await seedResult([61], { date: '2026-12-01' });
  await seedResult([62], { steel: { id: '1080', text: '' } });
  expect(await listResultIds(STEEL_1084)).toEqual([newerId, olderId]);
});

test('filters by any tempered reading that rounds to the hardness', async () => {
  const matchingId = await seedResult([61.5, 60]);
  await seedResult([61.4]);
  await seedResult([], {
    readings: [{ method: 'rockwell', condition: 'as_quenched', hardnessHrc: 62 }],
  });
  expect(await listResultIds(STEEL_1084, 62)).toEqual([matchingId]);
});

test('lists each reached hardness once, the hardest first', async () => {
  await seedResult([60, 61.5]);
  await seedResult([62]);
  await seedResult([55], { steel: { id: '1080', text: '' } });
  expect(await listReachedHardnesses(services, STEEL_1084)).toEqual([62, 60]);
});

test('pages records of one instant without repeating any', async () => {
  await seedResults(PAGE_SIZE + 5, [60]);
  const ids = [
    ...(await listResultIds(STEEL_1084)),
    ...(await listResultIds(STEEL_1084, null, PAGE_SIZE)),
  ];
  expect(new Set(ids).size).toBe(PAGE_SIZE + 5);
});

test('bounds the plot but counts every record', async () => {
  await seedResults(MAX_PLOTTED_RECORD_COUNT + 1, [60]);
  const { points, recordCount } = await getSteelResultSummary(services, STEEL_1084);
  expect([points.length, recordCount]).toEqual([
    MAX_PLOTTED_RECORD_COUNT,
    MAX_PLOTTED_RECORD_COUNT + 1,
  ]);
});

test('untested records do not push an old reading off the plot', async () => {
  await seedResult([62], { date: '2020-01-01' });
  await seedResults(MAX_PLOTTED_RECORD_COUNT, []);
  const { points } = await getSteelResultSummary(services, STEEL_1084);
  expect(points).toEqual([{ temperatureC: 200, hardnessHrc: 62 }]);
});

describe('with free-text steels', () => {
  beforeEach(async () => {
    for (const text of ['Leaf spring', 'Leaf spring', 'LEAF-SPRING', 'Acier à ressort', '']) {
      await seedResult([58], { steel: { id: null, text } });
    }
    await seedResult([60]);
  });

  test('lists one steel for each normalized name', async () => {
    expect(await listOwnSteels(services)).toMatchObject([
      { name: 'Acier à ressort', recordCount: 1 },
      { name: 'Leaf spring', recordCount: 3 },
    ]);
  });

  test.each([
    ['leafspring', 3],
    ['acier a ressort', 1],
    ['rebar', 0],
    ['', 0],
  ])('the name "%s" finds %d records', async (text, expectedCount) => {
    expect(await listResultIds({ id: null, text })).toHaveLength(expectedCount);
  });
});
