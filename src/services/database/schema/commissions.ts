import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { PAYMENT_KINDS } from '../../../domain/commissions/payment';
import { ESTIMATE_LINE_KINDS } from '../../../domain/estimate';
import { projects } from './projects';

export const estimateLines = sqliteTable(
  'estimate_lines',
  {
    projectId: text()
      .notNull()
      .references(() => projects.id, { onDelete: 'cascade' }),
    sortIndex: integer().notNull(),
    kind: text({ enum: ESTIMATE_LINE_KINDS }).notNull().default('material'),
    label: text().notNull(),
    quantity: real().notNull(),
    unit: text().notNull().default(''),
    unitCostCents: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.projectId, table.sortIndex] })],
);

/** A project keeps its own copy of the tax, so that a new workshop rate leaves its quote unchanged. */
export const estimateTaxes = sqliteTable('estimate_taxes', {
  projectId: text()
    .primaryKey()
    .references(() => projects.id, { onDelete: 'cascade' }),
  name: text().notNull(),
  ratePercent: real().notNull(),
});

export const quotes = sqliteTable('quotes', {
  projectId: text()
    .primaryKey()
    .references(() => projects.id, { onDelete: 'cascade' }),
  quoteNumber: integer().notNull().unique(),
  title: text().notNull(),
  date: text().notNull(),
  expiryDate: text(),
  terms: text().notNull(),
});

export const payments = sqliteTable(
  'payments',
  {
    id: text().primaryKey(),
    projectId: text()
      .notNull()
      .references(() => projects.id, { onDelete: 'cascade' }),
    kind: text({ enum: PAYMENT_KINDS }).notNull(),
    date: text().notNull(),
    amountCents: integer().notNull(),
    note: text().notNull(),
    createdAt: integer().notNull(),
  },
  (table) => [index('payments_by_project').on(table.projectId, table.date, table.createdAt)],
);
