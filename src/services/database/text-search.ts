import { and, type Column, type SQL, sql } from 'drizzle-orm';

/** Matches rows whose `column` holds every term. Unlike LIKE, it treats `%` and `_` as text. */
export function containsAllTerms(column: Column, terms: string[]): SQL | undefined {
  return and(...terms.map((term) => sql`instr(${column}, ${term}) > 0`));
}
