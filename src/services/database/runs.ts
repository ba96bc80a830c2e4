import { and, asc, eq, inArray, type SQL } from 'drizzle-orm';
import { type Batch, splitBatch } from '../../domain/heat-treatment/batch';
import {
  createRunRecords,
  createRunSteps,
  isRunComplete,
  type Run,
} from '../../domain/heat-treatment/run';
import type { Services } from '../services';
import type { Transaction } from './database';
import { deleteEmptyRuns } from './empty-runs';
import { insertHeatTreatments } from './heat-treatments';
import { projects } from './schema/projects';
import { runItems, runs } from './schema/runs';

/** Lists the runs in progress, the oldest first. */
export function listRuns({ database }: Services): Promise<Run[]> {
  return database.runTransaction((transaction) => selectRuns(transaction));
}

export function findRun({ database }: Services, runId: string): Promise<Run | null> {
  return database.runTransaction((transaction) => selectRun(transaction, runId));
}

/** Returns the id of a run in progress that holds the project, or null. */
export async function findProjectRunId(
  services: Services,
  projectId: string,
): Promise<string | null> {
  const activeRuns = await listRuns(services);
  return (
    activeRuns.find(({ items }) => items.some((item) => item.projectId === projectId))?.id ?? null
  );
}

export async function selectRun(transaction: Transaction, runId: string): Promise<Run | null> {
  const [run] = await selectRuns(transaction, eq(runs.id, runId));
  return run ?? null;
}

async function selectRuns(transaction: Transaction, condition?: SQL): Promise<Run[]> {
  const runRows = await transaction
    .select({ id: runs.id, steps: runs.steps })
    .from(runs)
    .where(condition)
    .orderBy(asc(runs.createdAt));
  const selectedRuns: Run[] = [];
  for (const { id, steps } of runRows) {
    const items = await transaction
      .select({
        projectId: runItems.projectId,
        projectName: projects.name,
        serialNumber: projects.serialNumber,
        steel: { text: runItems.steelText, id: runItems.steelId },
        thicknessMm: runItems.thicknessMm,
        note: runItems.note,
      })
      .from(runItems)
      .innerJoin(projects, eq(projects.id, runItems.projectId))
      .where(eq(runItems.runId, id))
      .orderBy(asc(projects.serialNumber));
    if (items.length > 0 && !isRunComplete(steps)) selectedRuns.push({ id, steps, items });
  }
  return selectedRuns;
}

/** Returns the new run's id. */
export function createRunRows(services: Services, batch: Batch): Promise<string> {
  return services.database.runTransaction(async (transaction) => {
    const runId = services.generateId();
    await transaction.insert(runs).values({
      id: runId,
      steps: createRunSteps(batch.steps),
      createdAt: services.getCurrentTime(),
    });
    await transaction.insert(runItems).values(
      splitBatch(batch).map(({ projectId, steel, thicknessMm, note }) => ({
        runId,
        projectId,
        steelId: steel.id,
        steelText: steel.text,
        thicknessMm,
        note,
      })),
    );
    return runId;
  });
}

export async function updateRunSteps(transaction: Transaction, { id, steps }: Run): Promise<void> {
  await transaction.update(runs).set({ steps }).where(eq(runs.id, id));
}

/** Replaces `run.items` with their records, and returns the records' ids. */
export async function convertRunItemsToRecords(
  transaction: Transaction,
  services: Services,
  run: Run,
): Promise<string[]> {
  const projectIds = run.items.map(({ projectId }) => projectId);
  await transaction
    .delete(runItems)
    .where(and(eq(runItems.runId, run.id), inArray(runItems.projectId, projectIds)));
  await deleteEmptyRuns(transaction);
  return insertHeatTreatments(
    transaction,
    services,
    createRunRecords(run, services.getCurrentTime()),
  );
}

export function deleteRunRows({ database }: Services, runId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.delete(runs).where(eq(runs.id, runId));
  });
}
