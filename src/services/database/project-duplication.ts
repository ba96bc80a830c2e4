import { projectFieldsSchema } from '../../domain/projects/project';
import type { Services } from '../services';
import { replaceEstimateTax, selectEstimateTax } from './client-details';
import { insertProject, selectProject } from './projects';
import { replaceStages, selectStages } from './stages';

/** Copies the project's details and its stage list, unticked, but none of its history. */
export function duplicateProject(
  services: Services,
  projectId: string,
  copyCount: number,
): Promise<void> {
  return services.database.runTransaction(async (transaction) => {
    const input = projectFieldsSchema.parse(await selectProject(transaction, projectId));
    const stages = await selectStages(transaction, projectId);
    const tax = await selectEstimateTax(transaction, projectId);
    for (let copyIndex = 0; copyIndex < copyCount; copyIndex += 1) {
      const copyId = await insertProject(transaction, services, input);
      await replaceStages(transaction, services, copyId, stages);
      await replaceEstimateTax(transaction, copyId, tax);
    }
  });
}
