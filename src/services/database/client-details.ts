import { eq } from 'drizzle-orm';
import type { ClientInput } from '../../domain/commissions/commission';
import type { Tax } from '../../domain/commissions/tax';
import { buildProjectSearchText } from '../../domain/projects/project-search';
import type { Services } from '../services';
import type { Transaction } from './database';
import { replaceEstimateLines } from './estimate-lines';
import { runProjectTransaction } from './project-activity';
import { selectProject } from './projects';
import { estimateTaxes } from './schema/commissions';
import { projects } from './schema/projects';

export function findEstimateTax({ database }: Services, projectId: string): Promise<Tax | null> {
  return database.runTransaction((transaction) => selectEstimateTax(transaction, projectId));
}

export async function selectEstimateTax(
  transaction: Transaction,
  projectId: string,
): Promise<Tax | null> {
  const [tax] = await transaction
    .select({ name: estimateTaxes.name, ratePercent: estimateTaxes.ratePercent })
    .from(estimateTaxes)
    .where(eq(estimateTaxes.projectId, projectId));
  return tax ?? null;
}

export function setEstimateTax(services: Services, projectId: string, tax: Tax): Promise<void> {
  return runProjectTransaction(services, projectId, (transaction) =>
    replaceEstimateTax(transaction, projectId, tax),
  );
}

/** Saves the client, the estimate lines and the tax together. */
export function updateClientDetails(
  services: Services,
  projectId: string,
  { estimateLines, tax, ...client }: ClientInput,
): Promise<void> {
  return runProjectTransaction(services, projectId, async (transaction) => {
    const stored = await selectProject(transaction, projectId);
    if (!stored) throw new Error(`Project not found: projectId=${projectId}`);

    const searchText = buildProjectSearchText({ ...stored, ...client });
    await transaction
      .update(projects)
      .set({ ...client, searchText })
      .where(eq(projects.id, projectId));
    await replaceEstimateLines(transaction, projectId, estimateLines);
    await replaceEstimateTax(transaction, projectId, tax);
  });
}

export async function replaceEstimateTax(
  transaction: Transaction,
  projectId: string,
  tax: Tax | null,
): Promise<void> {
  await transaction.delete(estimateTaxes).where(eq(estimateTaxes.projectId, projectId));
  if (tax) await transaction.insert(estimateTaxes).values({ ...tax, projectId });
}
