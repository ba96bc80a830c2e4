import { eq } from 'drizzle-orm';
import type { Transaction } from './database';
import { counters } from './schema/projects';

/** Returns the next value of the sequence `name`, starting at 1. */
export async function incrementCounter(transaction: Transaction, name: string): Promise<number> {
  const [counter] = await transaction.select().from(counters).where(eq(counters.name, name));
  const lastValue = (counter?.lastValue ?? 0) + 1;
  await transaction
    .insert(counters)
    .values({ name, lastValue })
    .onConflictDoUpdate({ target: counters.name, set: { lastValue } });
  return lastValue;
}
