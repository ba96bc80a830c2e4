import { addDays } from 'date-fns/addDays';
import { z } from 'zod';
import {
  formatFullDate,
  getLocalDate,
  getLocalNoon,
  type LocalDate,
  localDateSchema,
} from '../local-date';
import type { Fact } from './fact';

const DEFAULT_VALIDITY_DAYS = 30;

export const quoteInputSchema = z
  .object({
    title: z.string().trim().min(1, 'Give the quote a title.'),
    date: localDateSchema,
    expiryDate: localDateSchema.nullable(),
    terms: z.string().trim(),
  })
  .refine(({ date, expiryDate }) => expiryDate === null || expiryDate >= date, {
    path: ['expiryDate'],
    error: 'A quote cannot run out before its date.',
  });
export type QuoteInput = z.infer<typeof quoteInputSchema>;
export type Quote = QuoteInput & { quoteNumber: number };

export function createQuoteInput(date: LocalDate, terms: string): QuoteInput {
  const expiryDate = getLocalDate(addDays(getLocalNoon(date), DEFAULT_VALIDITY_DAYS));
  return { title: 'Quote', date, expiryDate, terms };
}

/** Returns `Q-0007`, which cannot be taken for a project's serial number. */
export function formatQuoteNumber(quoteNumber: number): string {
  return `Q-${String(quoteNumber).padStart(4, '0')}`;
}

export function getQuoteFacts({ quoteNumber, date, expiryDate }: Quote): Fact[] {
  return [
    { label: 'Number', value: formatQuoteNumber(quoteNumber) },
    { label: 'Date', value: formatFullDate(date) },
    ...(expiryDate === null ? [] : [{ label: 'Valid until', value: formatFullDate(expiryDate) }]),
  ];
}
