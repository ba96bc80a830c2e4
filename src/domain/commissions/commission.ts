import { z } from 'zod';
import type { ForgingSession } from '../projects/forging-session';
import { type Project, projectFieldsSchema } from '../projects/project';
import type { Payment } from './payment';
import type { Quote } from './quote';
import { type Tax, taxSchema } from './tax';
import { getWorkshopTax, type WorkshopDetails } from './workshop-details';

/** A project with everything that its price and its documents depend on. */
export type Commission = {
  project: Project;
  tax: Tax | null;
  quote: Quote | null;
  /** In chronological order. */
  payments: Payment[];
  /** In chronological order. */
  sessions: ForgingSession[];
  workshop: WorkshopDetails;
};
export type QuotedCommission = Commission & { quote: Quote };

export const clientFormSchema = projectFieldsSchema
  .pick({ clientName: true, clientContact: true, clientBrief: true, estimateLines: true })
  .extend({ tax: z.nullable(taxSchema) });
export type ClientDraft = z.input<typeof clientFormSchema>;
export type ClientInput = z.output<typeof clientFormSchema>;

/** Only a new estimate takes the workshop's tax, so that opening an old one never changes its total. */
export function getClientDraft({ project, tax, workshop }: Commission): ClientDraft {
  const { clientName, clientContact, clientBrief, estimateLines } = project;
  const defaultTax = estimateLines.length === 0 ? getWorkshopTax(workshop) : null;
  return { clientName, clientContact, clientBrief, estimateLines, tax: tax ?? defaultTax };
}
