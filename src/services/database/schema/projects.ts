import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { BAR_SHAPES } from '../../../domain/bar-stock';
import type { Dimensions } from '../../../domain/dimensions';
import { PROJECT_TYPES } from '../../../domain/projects/project';
import { PROJECT_STATUSES } from '../../../domain/projects/project-status';
import { STAGE_PHASES } from '../../../domain/projects/stage';

/** Sequences whose values are never reused. */
export const counters = sqliteTable('counters', {
  name: text().primaryKey(),
  lastValue: integer().notNull(),
});

export const projects = sqliteTable(
  'projects',
  {
    id: text().primaryKey(),
    serialNumber: integer().notNull().unique(),
    name: text().notNull(),
    type: text({ enum: PROJECT_TYPES }).notNull(),
    steelId: text(),
    steelText: text().notNull(),
    technique: text().notNull(),
    target: text({ mode: 'json' }).$type<Dimensions>().notNull(),
    stock: text({ mode: 'json' }).$type<Dimensions>().notNull(),
    stockShape: text({ enum: BAR_SHAPES }).notNull(),
    deadline: text(),
    notes: text().notNull(),
    clientName: text().notNull(),
    clientContact: text().notNull(),
    clientBrief: text().notNull(),
    isAbandoned: integer({ mode: 'boolean' }).notNull(),
    /** Derived. recordProjectActivity stores it, so that a filtered page is an index scan. */
    status: text({ enum: PROJECT_STATUSES }).notNull(),
    /** Derived by buildProjectSearchText. */
    searchText: text().notNull(),
    createdAt: integer().notNull(),
    updatedAt: integer().notNull(),
  },
  (table) => [
    index('projects_by_activity').on(table.updatedAt, table.serialNumber, table.searchText),
    index('projects_by_status').on(table.status, table.updatedAt, table.serialNumber),
  ],
);

export const stages = sqliteTable(
  'stages',
  {
    id: text().primaryKey(),
    projectId: text()
      .notNull()
      .references(() => projects.id, { onDelete: 'cascade' }),
    sortIndex: integer().notNull(),
    title: text().notNull(),
    phase: text({ enum: STAGE_PHASES }).notNull(),
    completedDate: text(),
  },
  (table) => [index('stages_by_project').on(table.projectId)],
);
