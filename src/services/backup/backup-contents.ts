import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { z } from 'zod';
import { MAX_SCORE } from '../../domain/academy/progress';
import { photoFileNameSchema } from '../../domain/backup/manifest';
import type { RecordCategory } from '../../domain/backup/record-counts';
import { createDimensionsSchema, LENGTH_RULE } from '../../domain/dimensions';
import { hardnessReadingSchema } from '../../domain/heat-treatment/hardness-reading';
import { runStepSchema } from '../../domain/heat-treatment/run-step';
import { heatTreatmentStepSchema } from '../../domain/heat-treatment/step';
import { forgingSessionFieldsSchema } from '../../domain/projects/forging-session';
import { heatOffsetsSchema } from '../../domain/projects/live-session';
import { steelChoiceSchema } from '../../domain/steels/steel-choice';
import { createNumberSchema } from '../../domain/units/number-rule';
import { estimateLines, estimateTaxes, payments, quotes } from '../database/schema/commissions';
import { forgingSessions } from '../database/schema/forging-sessions';
import { heatTreatments } from '../database/schema/heat-treatments';
import { lessonProgress } from '../database/schema/lesson-progress';
import { liveSessions } from '../database/schema/live-sessions';
import { photos } from '../database/schema/photos';
import { counters, projects, stages } from '../database/schema/projects';
import { recipes } from '../database/schema/recipes';
import { runItems, runs } from '../database/schema/runs';
import {
  consumables,
  inventoryItems,
  maintenanceEntries,
  suppliers,
} from '../database/schema/shop';
import { FUEL_RATE_PREFERENCE } from '../fuel-rate';
import type { Preference } from '../preferences';
import { SETTINGS_PREFERENCE } from '../settings';
import { TIP_STATE_PREFERENCE } from '../tip-state';
import { WORKSHOP_DETAILS_PREFERENCE } from '../workshop-details';

export type BackupTable = {
  table: SQLiteTable;
  /** Where a confirmation counts its rows. */
  category?: RecordCategory;
  /** Required for JSON columns. createRowSchema derives the schema of each column that is not here. */
  columnSchemas?: Record<string, z.ZodType>;
};

/** Far above what a form allows. A screen expands each cycle into a row. */
const MAX_CYCLE_COUNT = 100;

const dimensions = createDimensionsSchema(LENGTH_RULE);
const thicknessMm = createNumberSchema(LENGTH_RULE);
const steps = z.array(
  heatTreatmentStepSchema.refine(
    (step) => step.type === 'quench' || step.cycleCount <= MAX_CYCLE_COUNT,
  ),
);
/** A run is stored only while it has a pending step. */
const runSteps = z
  .array(runStepSchema)
  .refine((list) => list.some(({ endedAt }) => endedAt === null));
const readings = z.array(hardnessReadingSchema);
const bestScore = z.int().min(0).max(MAX_SCORE);
const { behaviours } = forgingSessionFieldsSchema.shape;

/** Each table comes after the tables that it references. */
export const BACKUP_TABLES: BackupTable[] = [
  { table: counters },
  {
    table: projects,
    category: 'projects',
    columnSchemas: { target: dimensions, stock: dimensions },
  },
  { table: stages },
  { table: forgingSessions, category: 'sessions', columnSchemas: { dimensions, behaviours } },
  { table: liveSessions, columnSchemas: { heatOffsetsMs: heatOffsetsSchema } },
  { table: photos, category: 'photos', columnSchemas: { fileName: photoFileNameSchema } },
  {
    table: heatTreatments,
    category: 'heatTreatments',
    columnSchemas: { thicknessMm, steps, readings },
  },
  { table: recipes, category: 'recipes', columnSchemas: { steps } },
  { table: runs, columnSchemas: { steps: runSteps } },
  { table: runItems, columnSchemas: { thicknessMm } },
  { table: estimateLines },
  { table: estimateTaxes },
  { table: quotes, category: 'commissions' },
  { table: payments, category: 'commissions' },
  { table: suppliers, category: 'shop' },
  {
    table: inventoryItems,
    category: 'shop',
    columnSchemas: { steel: steelChoiceSchema, stock: dimensions },
  },
  { table: maintenanceEntries, category: 'shop' },
  { table: consumables, category: 'shop' },
  { table: lessonProgress, category: 'lessons', columnSchemas: { bestScore } },
];

/** Every other preference describes this phone, and an import removes it. */
export const BACKUP_PREFERENCES: Preference<unknown>[] = [
  SETTINGS_PREFERENCE,
  FUEL_RATE_PREFERENCE,
  TIP_STATE_PREFERENCE,
  WORKSHOP_DETAILS_PREFERENCE,
];
