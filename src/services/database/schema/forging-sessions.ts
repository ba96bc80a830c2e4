import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Dimensions } from '../../../domain/dimensions';
import { SESSION_KINDS, type SteelBehaviour } from '../../../domain/projects/forging-session';
import { projects } from './projects';

export const forgingSessions = sqliteTable(
  'forging_sessions',
  {
    id: text().primaryKey(),
    projectId: text()
      .notNull()
      .references(() => projects.id, { onDelete: 'cascade' }),
    kind: text({ enum: SESSION_KINDS }).notNull(),
    date: text().notNull(),
    heatCount: integer(),
    durationMinutes: real(),
    dimensions: text({ mode: 'json' }).$type<Dimensions>().notNull(),
    behaviours: text({ mode: 'json' }).$type<SteelBehaviour[]>().notNull(),
    note: text().notNull(),
    createdAt: integer().notNull(),
  },
  (table) => [
    index('forging_sessions_by_project').on(table.projectId, table.date, table.createdAt),
  ],
);
