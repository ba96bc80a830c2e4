import {
  deleteHeatTreatment,
  findHeatTreatment,
  updateHeatTreatment,
} from '../../../src/services/database/heat-treatments';
import { findProject, updateProject } from '../../../src/services/database/projects';
import {
  deleteStage,
  listStages,
  renameStage,
  setStageCompleted,
} from '../../../src/services/database/stages';
import { deleteProject } from '../../../src/services/project-deletion';
import { seedHeatTreatment, seedProject } from '../../support/journal-fixtures';
import { createTestDevice } from '../../support/test-device';

let services;
let projectId;

beforeEach(async () => {
  ({ services } = await createTestDevice());
  projectId = await seedProject(services);
});

async function changeProjectType(type) {
  await updateProject(services, projectId, { ...(await findProject(services, projectId)), type });
}

test('never reuses the serial number of a deleted project', async () => {
  await deleteProject(services, projectId);
  expect(await findProject(services, await seedProject(services))).toMatchObject({
    serialNumber: 2,
  });
});

test('swaps untouched stages when the type becomes ornamental', async () => {
  await changeProjectType('ornamental');
  expect((await listStages(services, projectId))[0].title).toBe('Measure and draw');
});

test('keeps ticked stages when the type changes', async () => {
  const [firstStage] = await listStages(services, projectId);
  await setStageCompleted(services, projectId, firstStage.id, true);
  await changeProjectType('ornamental');
  expect(await findProject(services, projectId)).toMatchObject({
    stageCount: 9,
    completedStageCount: 1,
  });
});

test('a renamed final stage still completes the project', async () => {
  const finalStage = (await listStages(services, projectId)).at(-1);
  await renameStage(services, projectId, finalStage.id, 'Sharpen');
  await setStageCompleted(services, projectId, finalStage.id, true);
  expect(await findProject(services, projectId)).toMatchObject({ status: 'done' });
});

test('does not delete the final stage', async () => {
  const finalStage = (await listStages(services, projectId)).at(-1);
  await deleteStage(services, projectId, finalStage.id);
  expect(await listStages(services, projectId)).toContainEqual(finalStage);
});

test('reverts the status when the only heat treatment is deleted', async () => {
  const { heatTreatment } = await findHeatTreatment(
    services,
    await seedHeatTreatment(services, projectId),
  );
  await deleteHeatTreatment(services, heatTreatment);
  expect(await findProject(services, projectId)).toMatchObject({ status: 'planned' });
});

test('reverts the status when the only heat treatment moves to another project', async () => {
  const { heatTreatment } = await findHeatTreatment(
    services,
    await seedHeatTreatment(services, projectId),
  );
  await updateHeatTreatment(services, heatTreatment, {
    ...heatTreatment,
    projectId: await seedProject(services),
  });
  expect(await findProject(services, projectId)).toMatchObject({ status: 'planned' });
});
