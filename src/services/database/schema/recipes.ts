import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { HeatTreatmentStep } from '../../../domain/heat-treatment/step';

export const recipes = sqliteTable('recipes', {
  id: text().primaryKey(),
  name: text().notNull(),
  steelId: text(),
  steelText: text().notNull(),
  /** Each element satisfies heatTreatmentStepSchema. */
  steps: text({ mode: 'json' }).$type<HeatTreatmentStep[]>().notNull(),
  createdAt: integer().notNull(),
});
