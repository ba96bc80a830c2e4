import { eq } from 'drizzle-orm';
import type { Quote, QuoteInput } from '../../domain/commissions/quote';
import type { Services } from '../services';
import { incrementCounter } from './counters';
import type { Transaction } from './database';
import { runProjectTransaction } from './project-activity';
import { quotes } from './schema/commissions';

export function findQuote({ database }: Services, projectId: string): Promise<Quote | null> {
  return database.runTransaction((transaction) => selectQuote(transaction, projectId));
}

/** The first save assigns the quote's number. Sharing writes nothing. */
export function saveQuote(services: Services, projectId: string, input: QuoteInput): Promise<void> {
  return runProjectTransaction(services, projectId, async (transaction) => {
    if (await selectQuote(transaction, projectId)) {
      await transaction.update(quotes).set(input).where(eq(quotes.projectId, projectId));
    } else {
      const quoteNumber = await incrementCounter(transaction, 'quote_number');
      await transaction.insert(quotes).values({ ...input, projectId, quoteNumber });
    }
  });
}

export function deleteQuote(services: Services, projectId: string): Promise<void> {
  return runProjectTransaction(services, projectId, async (transaction) => {
    await transaction.delete(quotes).where(eq(quotes.projectId, projectId));
  });
}

async function selectQuote(transaction: Transaction, projectId: string): Promise<Quote | null> {
  const [quote] = await transaction.select().from(quotes).where(eq(quotes.projectId, projectId));
  return quote ?? null;
}
