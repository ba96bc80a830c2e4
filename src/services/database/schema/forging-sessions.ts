import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Dimensions } from '../../../domain/dimensions';
import type { SteelBehaviour } from '../../../domain/projects/forging-session';
import { projects } from './projects';

export const forgingSessions = sqliteTable(
  'forging_sessions',
  {
    id: text().primaryKey(),
    projectId: text()
      .notNull()
      .references(() => projects.id, { onDelete: 'cascade' }),
    date: text().notNull(),
    heatCount: integer().notNull(),
    dimensions: text({ mode: 'json' }).$type<Dimensions>().notNull(),
    behaviours: text({ mode: 'json' }).$type<SteelBehaviour[]>().notNull(),
    note: text().notNull(),
    createdAt: integer().notNull(),
  },
  (table) => [
    index('forging_sessions_by_project').on(table.projectId, table.date, table.createdAt),
  ],
);
