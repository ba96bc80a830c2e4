import type { Batch } from '../domain/heat-treatment/batch';
import { isRunComplete, type Run } from '../domain/heat-treatment/run';
import { applyRunAction, type RunAction } from '../domain/heat-treatment/run-actions';
import type { Transaction } from './database/database';
import {
  convertRunItemsToRecords,
  createRunRows,
  deleteRunRows,
  selectRun,
  updateRunSteps,
} from './database/runs';
import { requestTimerPermission, syncRunNotifications } from './run-notifications';
import type { Services } from './services';

/** Returns the new run's id. The permission prompt comes now, before any steel is hot. */
export async function startRun(services: Services, batch: Batch): Promise<string> {
  const runId = await createRunRows(services, batch);
  await requestTimerPermission(services);
  return runId;
}

/** Returns the ids of the saved records when `action` ends the last step, else null. */
export function updateRun(
  services: Services,
  runId: string,
  action: RunAction,
): Promise<string[] | null> {
  return writeRun(services, runId, async (transaction, stored) => {
    const run = {
      ...stored,
      steps: applyRunAction(stored.steps, action, services.getCurrentTime()),
    };
    if (isRunComplete(run.steps)) return convertRunItemsToRecords(transaction, services, run);
    await updateRunSteps(transaction, run);
    return null;
  });
}

/** Saves the steps done so far for `projectIds` and returns the records' ids. Other items go on. */
export function finishRunEarly(
  services: Services,
  runId: string,
  projectIds: string[],
): Promise<string[]> {
  return writeRun(services, runId, (transaction, run) => {
    const items = run.items.filter(({ projectId }) => projectIds.includes(projectId));
    return convertRunItemsToRecords(transaction, services, { ...run, items });
  });
}

export async function cancelRun(services: Services, runId: string): Promise<void> {
  await deleteRunRows(services, runId);
  await syncRunNotifications(services);
}

async function writeRun<Result>(
  services: Services,
  runId: string,
  operation: (transaction: Transaction, run: Run) => Promise<Result>,
): Promise<Result> {
  const result = await services.database.runTransaction(async (transaction) => {
    const run = await selectRun(transaction, runId);
    if (!run) throw new Error(`Run not found: runId=${runId}`);
    return operation(transaction, run);
  });
  await syncRunNotifications(services);
  return result;
}
