import { z } from 'zod';
import { createNumberSchema } from '../units/number-rule';
import { heatTreatmentStepSchema, HOLD_RULE } from './step';

/** One cycle of one step in a timed run. Instants are epoch milliseconds. */
export const runStepSchema = z.object({
  step: heatTreatmentStepSchema,
  /** When the hold's timer started. */
  startedAt: z.int().nullable(),
  /** When the step was completed or skipped. */
  endedAt: z.int().nullable(),
  isSkipped: z.boolean(),
  /** What the record gets. `step.holdMinutes` stays as planned, so that an undo resumes the timer. */
  actualHoldMinutes: createNumberSchema(HOLD_RULE).nullable(),
});
export type RunStep = z.infer<typeof runStepSchema>;
