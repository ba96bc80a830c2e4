import { integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { projects } from './projects';

export const estimateLines = sqliteTable(
  'estimate_lines',
  {
    projectId: text()
      .notNull()
      .references(() => projects.id, { onDelete: 'cascade' }),
    sortIndex: integer().notNull(),
    label: text().notNull(),
    quantity: real().notNull(),
    unitCostCents: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.projectId, table.sortIndex] })],
);
