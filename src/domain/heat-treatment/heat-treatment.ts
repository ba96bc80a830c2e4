import { z } from 'zod';
import { type Dimensions, LENGTH_RULE } from '../dimensions';
import { localDateSchema } from '../local-date';
import { steelChoiceSchema } from '../steels/steel-choice';
import { createNumberSchema, createRequiredNumberSchema } from '../units/number-rule';
import { fileReadingSchema, HARDNESS_RULE, rockwellReadingSchema } from './hardness-reading';
import { REFERENCE_THICKNESS_MM } from './quench-medium';
import { stepDraftsSchema } from './step-drafts';

const { result } = fileReadingSchema.shape;

/** A reading in a form starts without its value. */
const readingDraftSchema = z.discriminatedUnion('method', [
  rockwellReadingSchema.extend({ hardnessHrc: createRequiredNumberSchema(HARDNESS_RULE) }),
  fileReadingSchema.extend({ result: result.nullable().pipe(result) }),
]);
export type ReadingDraft = z.input<typeof readingDraftSchema>;

export const heatTreatmentFormSchema = z.object({
  projectId: z.string().min(1, 'Choose the piece.'),
  steel: steelChoiceSchema,
  thicknessMm: createNumberSchema(LENGTH_RULE),
  date: localDateSchema,
  steps: stepDraftsSchema,
  readings: z.array(readingDraftSchema),
  note: z.string().trim(),
});
export type HeatTreatmentInput = z.output<typeof heatTreatmentFormSchema>;
export type HeatTreatment = HeatTreatmentInput & { id: string };
export type HeatTreatmentDefaults = Pick<HeatTreatmentInput, 'projectId' | 'steel' | 'thicknessMm'>;

/** Returns the latest measured thickness, else the target's, else 4 mm. `sessions` is chronological. */
export function getDefaultThicknessMm(
  target: Dimensions,
  sessions: { dimensions: Dimensions }[],
): number {
  const latestSession = sessions.findLast(({ dimensions }) => dimensions.thicknessMm !== null);
  return latestSession?.dimensions.thicknessMm ?? target.thicknessMm ?? REFERENCE_THICKNESS_MM;
}
