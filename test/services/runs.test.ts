import { listProjectHeatTreatments } from '../../src/services/database/heat-treatment-list';
import { findProject } from '../../src/services/database/projects';
import { findRun } from '../../src/services/database/runs';
import { deleteProject } from '../../src/services/project-deletion';
import { syncRunNotifications } from '../../src/services/run-notifications';
import { cancelRun, finishRunEarly, updateRun } from '../../src/services/runs';
import { seedProject } from '../support/journal-fixtures';
import {
  MINUTE_MS,
  RECIPE_STEPS,
  seedHoldingRun,
  seedRun,
  SOAK,
  TEMPER,
} from '../support/run-fixtures';
import { countRows, createTestDevice } from '../support/test-device';

let device;
let services;
let projectId;

beforeEach(async () => {
  device = await createTestDevice();
  ({ services } = device);
  projectId = await seedProject(services);
});

afterEach(() => jest.restoreAllMocks());

/** Returns each pending notification as its title and its delay in minutes. */
function listPendingAlerts() {
  return [...services.notifications.pending.values()].map(({ title, trigger }) => [
    title,
    (trigger.time - device.currentTime) / MINUTE_MS,
  ]);
}

function completeStep(runId, stepIndex) {
  return updateRun(services, runId, { type: 'complete', stepIndex, duration: 'planned' });
}

describe('notifications', () => {
  test('none is scheduled before the timer starts', async () => {
    await seedRun(services, [projectId]);
    expect(listPendingAlerts()).toEqual([]);
  });

  test('a hold warns a minute before its end and alerts at the end', async () => {
    await seedHoldingRun(services, [projectId]);
    expect(listPendingAlerts()).toEqual([
      ['Austenitize: one minute left', 9],
      ['Austenitize: time is up', 10],
    ]);
  });

  test('a hold of under a minute has no warning', async () => {
    await seedHoldingRun(services, [projectId], [{ ...SOAK, holdMinutes: 0.5 }]);
    expect(listPendingAlerts()).toEqual([['Austenitize: time is up', 0.5]]);
  });

  test('correcting the time moves the alerts', async () => {
    const runId = await seedHoldingRun(services, [projectId]);
    await updateRun(services, runId, {
      type: 'correct',
      stepIndex: 0,
      step: { ...SOAK, holdMinutes: 15 },
      elapsedMinutes: 2,
    });
    expect(listPendingAlerts().map(([, delayMinutes]) => delayMinutes)).toEqual([12, 13]);
  });

  test('cancelling a run leaves none', async () => {
    await cancelRun(services, await seedHoldingRun(services, [projectId]));
    expect(listPendingAlerts()).toEqual([]);
  });

  test('cancelling a second run keeps the alerts of the first', async () => {
    await seedHoldingRun(services, [projectId], [TEMPER]);
    await cancelRun(services, await seedHoldingRun(services, [await seedProject(services)]));
    expect(listPendingAlerts()).toEqual([
      ['Temper: one minute left', 119],
      ['Temper: time is up', 120],
    ]);
  });

  test('deleting the last project of a run leaves no alert and no run', async () => {
    await seedHoldingRun(services, [projectId]);
    await deleteProject(services, projectId);
    expect(listPendingAlerts()).toEqual([]);
    expect(await countRows(device, 'runs')).toBe(0);
  });

  test('a failure to delete the emptied run keeps its project', async () => {
    await seedHoldingRun(services, [projectId]);
    await device.executeSql(
      "create trigger refuse_delete before delete on runs begin select raise(abort, 'Refused'); end",
    );
    await expect(deleteProject(services, projectId)).rejects.toThrow();
    expect(await findProject(services, projectId)).not.toBeNull();
  });

  test('deleting one project of two keeps the alerts', async () => {
    await seedHoldingRun(services, [projectId, await seedProject(services)]);
    await deleteProject(services, projectId);
    expect(listPendingAlerts()).toHaveLength(2);
  });

  test('syncRunNotifications restores only the alerts that are still ahead', async () => {
    await seedHoldingRun(services, [projectId]);
    await services.notifications.cancelAll();
    device.currentTime += 9.5 * MINUTE_MS;
    await syncRunNotifications(services);
    expect(listPendingAlerts()).toEqual([['Austenitize: time is up', 0.5]]);
  });

  test.each(['requestPermission', 'schedule', 'cancel'])(
    'a rejected %s call does not fail the write',
    async (method) => {
      jest.spyOn(console, 'warn').mockImplementation(() => {});
      jest.spyOn(services.notifications, method).mockRejectedValue(new Error('Unavailable'));
      const run = await findRun(services, await seedHoldingRun(services, [projectId]));
      expect(run.steps[0].startedAt).toBe(device.currentTime);
    },
  );
});

describe('finishing', () => {
  test('the last step replaces the run with a record of its steps', async () => {
    const runId = await seedRun(services, [projectId]);
    for (const stepIndex of [0, 1, 2, 3]) await completeStep(runId, stepIndex);

    expect(await listProjectHeatTreatments(services, projectId)).toMatchObject([
      { steps: RECIPE_STEPS },
    ]);
    expect(await countRows(device, 'runs')).toBe(0);
  });

  test('the record moves its project to heat treat', async () => {
    await completeStep(await seedRun(services, [projectId], [SOAK]), 0);
    expect(await findProject(services, projectId)).toMatchObject({ status: 'heat_treat' });
  });

  test('a run whose tempers are a day apart is dated by its quench', async () => {
    const runId = await seedRun(services, [projectId]);
    for (const stepIndex of [0, 1, 2]) await completeStep(runId, stepIndex);
    device.currentTime += 24 * 60 * MINUTE_MS;
    await completeStep(runId, 3);

    expect(await listProjectHeatTreatments(services, projectId)).toMatchObject([
      { date: '2027-01-15' },
    ]);
  });

  test('a project that leaves a batch gets the steps so far, and the others go on', async () => {
    const otherProjectId = await seedProject(services);
    const runId = await seedRun(services, [projectId, otherProjectId]);
    await completeStep(runId, 0);
    await finishRunEarly(services, runId, [projectId]);

    expect(await listProjectHeatTreatments(services, projectId)).toMatchObject([{ steps: [SOAK] }]);
    expect(await findRun(services, runId)).toMatchObject({
      items: [{ projectId: otherProjectId }],
    });
  });

  test('a failed insert of the record keeps the run', async () => {
    const runId = await seedRun(services, [projectId], [SOAK]);
    await device.executeSql(
      "create trigger fail_insert before insert on heat_treatments begin select raise(abort, 'full'); end",
    );

    await expect(completeStep(runId, 0)).rejects.toThrow();
    expect(await findRun(services, runId)).toMatchObject({ items: [{ projectId }] });
  });
});
