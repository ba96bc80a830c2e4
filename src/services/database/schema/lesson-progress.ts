import { sql } from 'drizzle-orm';
import { check, integer, sqliteTable } from 'drizzle-orm/sqlite-core';

export const lessonProgress = sqliteTable(
  'lesson_progress',
  {
    lessonId: integer().primaryKey(),
    level: integer().notNull(),
    bestScore: integer().notNull(),
    /** When the test was first passed. */
    completedAt: integer(),
  },
  (table) => [check('best_score_range', sql`${table.bestScore} between 0 and 5`)],
);
