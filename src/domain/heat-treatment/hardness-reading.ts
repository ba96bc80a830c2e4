import { z } from 'zod';
import { formatNumber } from '../units/format-quantity';
import { createNumberSchema, type NumberRule } from '../units/number-rule';
import { createPlainQuantity } from '../units/quantities';
import type { UnitOptions } from '../units/units';

export const HARDNESS_RULE: NumberRule = { quantity: createPlainQuantity('HRC'), min: 0, max: 72 };

const conditionSchema = z.enum(['as_quenched', 'tempered']);

export const rockwellReadingSchema = z.object({
  method: z.literal('rockwell'),
  condition: conditionSchema,
  hardnessHrc: createNumberSchema(HARDNESS_RULE),
});

export const fileReadingSchema = z.object({
  method: z.literal('file'),
  condition: conditionSchema,
  result: z.enum(['skates', 'bites'], 'Say whether the file skates or bites.'),
});

export const hardnessReadingSchema = z.discriminatedUnion('method', [
  rockwellReadingSchema,
  fileReadingSchema,
]);
export type HardnessReading = z.infer<typeof hardnessReadingSchema>;
export type FileResult = z.infer<typeof fileReadingSchema>['result'];

export const READING_CONDITION_LABELS: Record<HardnessReading['condition'], string> = {
  as_quenched: 'As quenched',
  tempered: 'Tempered',
};
export const FILE_RESULT_LABELS: Record<FileResult, string> = {
  skates: 'File skates',
  bites: 'File bites',
};

export function formatReading(reading: HardnessReading, options: UnitOptions): string {
  if (reading.method === 'file') return FILE_RESULT_LABELS[reading.result];
  return `${formatNumber(reading.hardnessHrc, 2, options.decimalSeparator)} HRC`;
}

/** Returns the reading that describes the finished piece: tempered first, then HRC before a file test. */
export function getFinalReading(readings: HardnessReading[]): HardnessReading | null {
  const temperedReadings = readings.filter((reading) => reading.condition === 'tempered');
  const candidates = temperedReadings.length > 0 ? temperedReadings : readings;
  return (
    candidates.findLast((reading) => reading.method === 'rockwell') ?? candidates.at(-1) ?? null
  );
}
