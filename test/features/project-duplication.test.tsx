import { findEstimateTax, setEstimateTax } from '../../src/services/database/client-details';
import { duplicateProject } from '../../src/services/database/project-duplication';
import { listProjects } from '../../src/services/database/project-list';
import { addStage, listStages, setStageCompleted } from '../../src/services/database/stages';
import { seedProject } from '../support/journal-fixtures';
import { pressButton, renderApp, screen, selectMenuAction } from '../support/render-app';
import { createTestDevice } from '../support/test-device';

test('each copy gets a card with a new serial number', async () => {
  const { services } = await createTestDevice();
  await renderApp(services, `/projects/${await seedProject(services)}`);

  await selectMenuAction('Duplicate piece');
  await pressButton('More copies');
  await pressButton('Make 2 copies');

  // The list positions its rows absolutely, so their order in the tree is arbitrary.
  const serialLabels = screen.getAllByText(/^No\. \d$/).map(({ props }) => props.children);
  expect(serialLabels.sort()).toEqual(['No. 1', 'No. 2', 'No. 3']);
});

test('a copy has the edited stage list, unticked', async () => {
  const { services } = await createTestDevice();
  const projectId = await seedProject(services);
  await addStage(services, projectId, 'Sheath');
  await setStageCompleted(services, projectId, (await listStages(services, projectId))[0].id, true);

  await duplicateProject(services, projectId, 1);

  const { items } = await listProjects(services, { status: null, query: 'No. 2' }, 0);
  expect(items).toMatchObject([{ status: 'planned', stageCount: 10, completedStageCount: 0 }]);
});

test('a copy has the tax of the original', async () => {
  const { services } = await createTestDevice();
  const projectId = await seedProject(services);
  const tax = { name: 'VAT', ratePercent: 19 };
  await setEstimateTax(services, projectId, tax);

  await duplicateProject(services, projectId, 1);

  const { items } = await listProjects(services, { status: null, query: 'No. 2' }, 0);
  expect(await findEstimateTax(services, items[0].id)).toEqual(tax);
});
