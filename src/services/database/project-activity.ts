import { and, eq, isNotNull } from 'drizzle-orm';
import { getProjectStatus } from '../../domain/projects/project-status';
import type { Services } from '../services';
import type { Transaction } from './database';
import { forgingSessions } from './schema/forging-sessions';
import { heatTreatments } from './schema/heat-treatments';
import { projects, stages } from './schema/projects';

/** Runs a write to a project or its children, then updates the project's derived columns. */
export function runProjectTransaction<Result>(
  services: Services,
  projectId: string,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return services.database.runTransaction(async (transaction) => {
    const result = await operation(transaction);
    await recordProjectActivity(transaction, projectId, services.getCurrentTime());
    return result;
  });
}

/** Recomputes the project's status and moves it to the top of the list. */
export async function recordProjectActivity(
  transaction: Transaction,
  projectId: string,
  updatedAt: number,
): Promise<void> {
  const [project] = await transaction
    .select({
      isAbandoned: projects.isAbandoned,
      heatTreatmentCount: transaction.$count(
        heatTreatments,
        eq(heatTreatments.projectId, projectId),
      ),
      forgingSessionCount: transaction.$count(
        forgingSessions,
        eq(forgingSessions.projectId, projectId),
      ),
    })
    .from(projects)
    .where(eq(projects.id, projectId));
  if (!project) throw new Error(`Project not found: projectId=${projectId}`);

  const completedStages = await transaction
    .select({ phase: stages.phase })
    .from(stages)
    .where(and(eq(stages.projectId, projectId), isNotNull(stages.completedDate)));
  const status = getProjectStatus({
    isAbandoned: project.isAbandoned,
    completedPhases: completedStages.map(({ phase }) => phase),
    hasHeatTreatment: project.heatTreatmentCount > 0,
    hasForgingSession: project.forgingSessionCount > 0,
  });
  await transaction.update(projects).set({ status, updatedAt }).where(eq(projects.id, projectId));
}
