import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { RunStep } from '../../../domain/heat-treatment/run-step';
import { projects } from './projects';

/** Timed heat treatments in progress. Finishing one replaces it with its records. */
export const runs = sqliteTable('runs', {
  id: text().primaryKey(),
  /** Each element satisfies runStepSchema. */
  steps: text({ mode: 'json' }).$type<RunStep[]>().notNull(),
  createdAt: integer().notNull(),
});

export const runItems = sqliteTable(
  'run_items',
  {
    runId: text()
      .notNull()
      .references(() => runs.id, { onDelete: 'cascade' }),
    projectId: text()
      .notNull()
      .references(() => projects.id, { onDelete: 'cascade' }),
    steelId: text(),
    steelText: text().notNull(),
    thicknessMm: real().notNull(),
    note: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.runId, table.projectId] }),
    index('run_items_by_project').on(table.projectId),
  ],
);
