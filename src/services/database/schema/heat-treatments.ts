import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { HardnessReading } from '../../../domain/heat-treatment/hardness-reading';
import type { HeatTreatmentStep } from '../../../domain/heat-treatment/step';
import { projects } from './projects';

export const heatTreatments = sqliteTable(
  'heat_treatments',
  {
    id: text().primaryKey(),
    projectId: text()
      .notNull()
      .references(() => projects.id, { onDelete: 'cascade' }),
    steelId: text(),
    steelText: text().notNull(),
    thicknessMm: real().notNull(),
    date: text().notNull(),
    steps: text({ mode: 'json' }).$type<HeatTreatmentStep[]>().notNull(),
    readings: text({ mode: 'json' }).$type<HardnessReading[]>().notNull(),
    note: text().notNull(),
    createdAt: integer().notNull(),
  },
  (table) => [
    index('heat_treatments_by_project').on(table.projectId, table.date, table.createdAt, table.id),
    index('heat_treatments_by_date').on(table.date, table.createdAt, table.id),
    index('heat_treatments_by_steel').on(
      table.steelId,
      table.steelText,
      table.date,
      table.createdAt,
    ),
  ],
);
