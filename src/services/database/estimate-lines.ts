import { eq } from 'drizzle-orm';
import type { EstimateLine } from '../../domain/estimate';
import type { Transaction } from './database';
import { estimateLines } from './schema/commissions';

export function selectEstimateLines(
  transaction: Transaction,
  projectId: string,
): Promise<EstimateLine[]> {
  const { kind, label, quantity, unit, unitCostCents } = estimateLines;
  return transaction
    .select({ kind, label, quantity, unit, unitCostCents })
    .from(estimateLines)
    .where(eq(estimateLines.projectId, projectId))
    .orderBy(estimateLines.sortIndex);
}

export async function replaceEstimateLines(
  transaction: Transaction,
  projectId: string,
  lines: EstimateLine[],
): Promise<void> {
  await transaction.delete(estimateLines).where(eq(estimateLines.projectId, projectId));
  // One statement for all lines could exceed SQLite's limit on bound parameters.
  for (const [sortIndex, line] of lines.entries()) {
    await transaction.insert(estimateLines).values({ ...line, projectId, sortIndex });
  }
}
