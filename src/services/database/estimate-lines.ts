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
  if (lines.length === 0) return;
  await transaction
    .insert(estimateLines)
    .values(lines.map((line, sortIndex) => ({ ...line, projectId, sortIndex })));
}
