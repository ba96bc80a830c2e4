import { eq } from 'drizzle-orm';
import type { HeatTreatment, HeatTreatmentInput } from '../../domain/heat-treatment/heat-treatment';
import type { Project } from '../../domain/projects/project';
import type { Services } from '../services';
import { selectHeatTreatments } from './heat-treatment-list';
import { recordProjectActivity, runProjectTransaction } from './project-activity';
import { selectProject } from './projects';
import { heatTreatments } from './schema/heat-treatments';

export type HeatTreatmentDetail = { heatTreatment: HeatTreatment; project: Project };

export function findHeatTreatment(
  { database }: Services,
  heatTreatmentId: string,
): Promise<HeatTreatmentDetail | null> {
  return database.runTransaction(async (transaction) => {
    const [heatTreatment] = await selectHeatTreatments(
      transaction,
      eq(heatTreatments.id, heatTreatmentId),
    );
    if (!heatTreatment) return null;
    const project = await selectProject(transaction, heatTreatment.projectId);
    return project && { heatTreatment, project };
  });
}

/** Returns the new record's id. */
export function createHeatTreatment(
  services: Services,
  input: HeatTreatmentInput,
): Promise<string> {
  return runProjectTransaction(services, input.projectId, async (transaction) => {
    const id = services.generateId();
    await transaction
      .insert(heatTreatments)
      .values({ ...getInputColumns(input), id, createdAt: services.getCurrentTime() });
    return id;
  });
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
