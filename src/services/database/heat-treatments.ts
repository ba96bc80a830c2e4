import { and, eq, inArray } from 'drizzle-orm';
import type { Batch } from '../../domain/heat-treatment/batch';
import type { HeatTreatment, HeatTreatmentInput } from '../../domain/heat-treatment/heat-treatment';
import type { Project } from '../../domain/projects/project';
import type { Services } from '../services';
import type { Transaction } from './database';
import { selectHeatTreatments } from './heat-treatment-list';
import { recordProjectActivity, runProjectTransaction } from './project-activity';
import { selectProject } from './projects';
import { heatTreatments } from './schema/heat-treatments';

export type HeatTreatmentDetail = { heatTreatment: HeatTreatment; project: Project };

export async function findHeatTreatment(
  services: Services,
  heatTreatmentId: string,
): Promise<HeatTreatmentDetail | null> {
  const [detail] = await listHeatTreatmentDetails(services, [heatTreatmentId]);
  return detail ?? null;
}

/** Lists the records of `heatTreatmentIds` that exist, by their project's serial number. */
export function listHeatTreatmentDetails(
  { database }: Services,
  heatTreatmentIds: string[],
): Promise<HeatTreatmentDetail[]> {
  return database.runTransaction(async (transaction) => {
    const records = await selectHeatTreatments(
      transaction,
      inArray(heatTreatments.id, heatTreatmentIds),
    );
    const details: HeatTreatmentDetail[] = [];
    for (const heatTreatment of records) {
      const project = await selectProject(transaction, heatTreatment.projectId);
      if (project) details.push({ heatTreatment, project });
    }
    return details.sort(
      (first, second) => first.project.serialNumber - second.project.serialNumber,
    );
  });
}

/** Saves all of `inputs` or none, and returns the new records' ids. */
export function createHeatTreatments(
  services: Services,
  inputs: HeatTreatmentInput[],
): Promise<string[]> {
  return services.database.runTransaction((transaction) =>
    insertHeatTreatments(transaction, services, inputs),
  );
}

export async function insertHeatTreatments(
  transaction: Transaction,
  services: Services,
  inputs: HeatTreatmentInput[],
): Promise<string[]> {
  const ids: string[] = [];
  for (const input of inputs) ids.push(await insertHeatTreatment(transaction, services, input));
  return ids;
}

async function insertHeatTreatment(
  transaction: Transaction,
  services: Services,
  input: HeatTreatmentInput,
): Promise<string> {
  const id = services.generateId();
  const createdAt = services.getCurrentTime();
  await transaction.insert(heatTreatments).values({ ...getInputColumns(input), id, createdAt });
  await recordProjectActivity(transaction, input.projectId, createdAt);
  return id;
}

export function updateHeatTreatment(
  services: Services,
  stored: HeatTreatment,
  input: HeatTreatmentInput,
): Promise<void> {
  return runProjectTransaction(services, input.projectId, async (transaction) => {
    await transaction
      .update(heatTreatments)
      .set(getInputColumns(input))
      .where(eq(heatTreatments.id, stored.id));
    if (stored.projectId !== input.projectId) {
      await recordProjectActivity(transaction, stored.projectId, services.getCurrentTime());
    }
  });
}

/** Writes the thickness, readings and note of each item to its project's record among `heatTreatmentIds`. */
export function updateBatchResults(
  services: Services,
  heatTreatmentIds: string[],
  items: Batch['items'],
): Promise<void> {
  return services.database.runTransaction(async (transaction) => {
    for (const { projectId, thicknessMm, readings, note } of items) {
      await transaction
        .update(heatTreatments)
        .set({ thicknessMm, readings, note })
        .where(
          and(
            eq(heatTreatments.projectId, projectId),
            inArray(heatTreatments.id, heatTreatmentIds),
          ),
        );
      await recordProjectActivity(transaction, projectId, services.getCurrentTime());
    }
  });
}

export function deleteHeatTreatment(
  services: Services,
  heatTreatment: HeatTreatment,
): Promise<void> {
  return runProjectTransaction(services, heatTreatment.projectId, async (transaction) => {
    await transaction.delete(heatTreatments).where(eq(heatTreatments.id, heatTreatment.id));
  });
}

function getInputColumns({
  steel,
  ...columns
}: HeatTreatmentInput): Omit<typeof heatTreatments.$inferInsert, 'id' | 'createdAt'> {
  return { ...columns, steelId: steel.id, steelText: steel.text };
}
