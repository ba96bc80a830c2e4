import { and, eq, ne } from 'drizzle-orm';
import { getLocalDate } from '../../domain/local-date';
import type { Stage } from '../../domain/projects/stage';
import type { StageTemplate } from '../../domain/projects/stage-templates';
import type { Services } from '../services';
import type { Transaction } from './database';
import { runProjectTransaction } from './project-activity';
import { stages } from './schema/projects';

export function listStages({ database }: Services, projectId: string): Promise<Stage[]> {
  return database.runTransaction((transaction) => selectStages(transaction, projectId));
}

export function selectStages(transaction: Transaction, projectId: string): Promise<Stage[]> {
  const { id, title, phase, completedDate } = stages;
  return transaction
    .select({ id, title, phase, completedDate })
    .from(stages)
    .where(eq(stages.projectId, projectId))
    .orderBy(stages.sortIndex);
}

export async function replaceStages(
  transaction: Transaction,
  { generateId }: Services,
  projectId: string,
  template: StageTemplate,
): Promise<void> {
  const rows = template.map(({ title, phase }, sortIndex) => ({
    title,
    phase,
    id: generateId(),
    projectId,
    sortIndex,
  }));
  await transaction.delete(stages).where(eq(stages.projectId, projectId));
  await transaction.insert(stages).values(rows);
}

/** Inserts the stage before the final one. */
export function addStage(services: Services, projectId: string, title: string): Promise<void> {
  return runProjectTransaction(services, projectId, async (transaction) => {
    const id = services.generateId();
    const storedStages = await selectStages(transaction, projectId);
    await transaction
      .insert(stages)
      .values({ id, projectId, title, phase: 'making', sortIndex: storedStages.length });
    await updateSortIndexes(
      transaction,
      storedStages.flatMap((stage) => (stage.phase === 'final' ? [id, stage.id] : [stage.id])),
    );
  });
}

export function setStageCompleted(
  services: Services,
  projectId: string,
  stageId: string,
  isCompleted: boolean,
): Promise<void> {
  const completedDate = isCompleted ? getLocalDate(services.getCurrentTime()) : null;
  return updateStage(services, projectId, stageId, { completedDate });
}

export function renameStage(
  services: Services,
  projectId: string,
  stageId: string,
  title: string,
): Promise<void> {
  return updateStage(services, projectId, stageId, { title });
}

export function reorderStages(
  services: Services,
  projectId: string,
  orderedStageIds: string[],
): Promise<void> {
  return runProjectTransaction(services, projectId, (transaction) =>
    updateSortIndexes(transaction, orderedStageIds),
  );
}

/** Leaves the final stage in place: without it, a project could never be done. */
export function deleteStage(services: Services, projectId: string, stageId: string): Promise<void> {
  return runProjectTransaction(services, projectId, async (transaction) => {
    await transaction.delete(stages).where(and(eq(stages.id, stageId), ne(stages.phase, 'final')));
  });
}

function updateStage(
  services: Services,
  projectId: string,
  stageId: string,
  changes: Partial<Stage>,
): Promise<void> {
  return runProjectTransaction(services, projectId, async (transaction) => {
    await transaction.update(stages).set(changes).where(eq(stages.id, stageId));
  });
}

async function updateSortIndexes(
  transaction: Transaction,
  orderedStageIds: string[],
): Promise<void> {
  for (const [sortIndex, stageId] of orderedStageIds.entries()) {
    await transaction.update(stages).set({ sortIndex }).where(eq(stages.id, stageId));
  }
}
