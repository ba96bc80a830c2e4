import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { projects } from './projects';

export const photos = sqliteTable(
  'photos',
  {
    id: text().primaryKey(),
    projectId: text()
      .notNull()
      .references(() => projects.id, { onDelete: 'cascade' }),
    fileName: text().notNull(),
    caption: text().notNull(),
    date: text().notNull(),
    isCover: integer({ mode: 'boolean' }).notNull(),
    createdAt: integer().notNull(),
  },
  (table) => [index('photos_by_project').on(table.projectId, table.isCover, table.createdAt)],
);
