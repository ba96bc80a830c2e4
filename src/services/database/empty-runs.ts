import { notInArray } from 'drizzle-orm';
import type { Transaction } from './database';
import { runItems, runs } from './schema/runs';

export async function deleteEmptyRuns(transaction: Transaction): Promise<void> {
  const usedRunIds = transaction.select({ runId: runItems.runId }).from(runItems);
  await transaction.delete(runs).where(notInArray(runs.id, usedRunIds));
}
