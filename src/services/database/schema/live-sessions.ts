import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { projects } from './projects';

export const liveSessions = sqliteTable('live_sessions', {
  projectId: text()
    .primaryKey()
    .references(() => projects.id, { onDelete: 'cascade' }),
  startedAt: integer().notNull(),
  heatOffsetsMs: text({ mode: 'json' }).$type<number[]>().notNull(),
  accumulatedMs: integer().notNull(),
  resumedAt: integer(),
});
