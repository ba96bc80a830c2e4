import { seedGeneratedProjects } from '../../../dev/sample/generated-projects';
import { listHeatTreatmentGroups } from '../../../src/services/database/heat-treatment-list';
import { listProjects, listSimilarProjects } from '../../../src/services/database/project-list';
import { seedHeatTreatment, seedProject } from '../../support/journal-fixtures';
import { createTestDevice } from '../../support/test-device';

test.each([
  ['GYUTO', ['Gyuto']],
  ['muller', ['Gyuto']],
  ['weiss', ['Gyuto']],
  ['aebl', ['Gyuto']],
  ['aeb-l gyu', ['Gyuto']],
  ['01', ['100% chisel']],
  ['No. 2', ['100% chisel']],
  ['%', ['100% chisel']],
  ["'; drop table projects", []],
])('the query %s finds %j', async (query, expectedNames) => {
  const { services } = await createTestDevice();
  await seedProject(services, {
    name: 'Gyuto',
    clientName: 'Müller-Weiß',
    steel: { id: 'aeb-l', text: '' },
  });
  await seedProject(services, { name: '100% chisel', steel: { id: 'o1', text: '' } });

  const { items } = await listProjects(services, { status: null, query }, 0);

  expect(items.map(({ name }) => name)).toEqual(expectedNames);
});

test.each(['tomahwak', 'pipetomahawk', 'pipe tomohawk'])(
  'the misspelling %s finds the oldest of 151 projects',
  async (query) => {
    const device = await createTestDevice();
    await seedProject(device.services, { name: 'Pipe tomahawk' });
    device.currentTime += 1;
    for (let index = 0; index < 150; index += 1) await seedProject(device.services);

    const matches = await listSimilarProjects(device.services, { status: null, query });

    expect(matches.map(({ name }) => name)).toEqual(['Pipe tomahawk']);
  },
);

test('consecutive pages hold every project once', async () => {
  const { services } = await createTestDevice();
  await seedGeneratedProjects(services, 45);
  const filter = { status: null, query: '' };

  const firstPage = await listProjects(services, filter, 0);
  const lastPage = await listProjects(services, filter, firstPage.nextOffset);

  const serialNumbers = [...firstPage.items, ...lastPage.items].map(
    ({ serialNumber }) => serialNumber,
  );
  expect(serialNumbers).toEqual(Array.from({ length: 45 }, (_, index) => 45 - index));
});

test('groups heat treatments by project, ordered by the newest record', async () => {
  const { services } = await createTestDevice();
  const axeId = await seedProject(services, { name: 'Axe' });
  await seedHeatTreatment(services, axeId, { date: '2027-01-01' });
  await seedHeatTreatment(services, axeId, { date: '2027-01-09' });
  await seedHeatTreatment(services, await seedProject(services), { date: '2027-01-05' });

  const { items } = await listHeatTreatmentGroups(services, 0);

  expect(items).toMatchObject([
    { project: { name: 'Axe' }, heatTreatments: [{ date: '2027-01-09' }, { date: '2027-01-01' }] },
    { project: { name: 'Hunter' }, heatTreatments: [{ date: '2027-01-05' }] },
  ]);
});
