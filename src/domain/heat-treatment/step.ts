import { z } from 'zod';
import { createNumberSchema, type NumberRule } from '../units/number-rule';
import { DURATION, TEMPERATURE } from '../units/quantities';
import { QUENCH_MEDIA } from './quench-medium';

export const STEP_TYPES = [
  'normalize',
  'anneal',
  'preheat',
  'austenitize',
  'quench',
  'cold_treatment',
  'temper',
] as const;
export type StepType = (typeof STEP_TYPES)[number];
export type HoldStepType = Exclude<StepType, 'quench'>;

export const STEP_TYPE_LABELS: Record<StepType, string> = {
  normalize: 'Normalize',
  anneal: 'Anneal',
  preheat: 'Preheat',
  austenitize: 'Austenitize',
  quench: 'Quench',
  cold_treatment: 'Cold treatment',
  temper: 'Temper',
};

const TEMPERATURE_INDICATORS = ['magnet', 'colour'] as const;
export type TemperatureIndicator = (typeof TEMPERATURE_INDICATORS)[number];

export const TEMPERATURE_INDICATOR_LABELS: Record<TemperatureIndicator, string> = {
  magnet: 'By magnet',
  colour: 'By colour',
};

/** The repeatable step types, with the limit on their cycles across one heat treatment. */
export const MAX_CYCLE_COUNTS: Partial<Record<StepType, number>> = { normalize: 5, temper: 4 };

export const TEMPERATURE_RULE: NumberRule = { quantity: TEMPERATURE, min: -273.15, max: 1400 };
export const HEATING_TEMPERATURE_RULE: NumberRule = { ...TEMPERATURE_RULE, min: 0 };
export const HOLD_RULE: NumberRule = { quantity: DURATION, min: 0, max: 7 * 24 * 60 };

const holdStepSchema = z
  .object({
    type: z.enum(STEP_TYPES).exclude(['quench']),
    temperatureC: createNumberSchema(TEMPERATURE_RULE).nullable(),
    /** Set when the temperature was judged instead of measured. */
    judgedBy: z.enum(TEMPERATURE_INDICATORS).nullable(),
    holdMinutes: createNumberSchema(HOLD_RULE).nullable(),
    cycleCount: z.int().min(1),
  })
  .refine(
    ({ type, temperatureC }) =>
      type === 'cold_treatment' || (temperatureC ?? 0) >= HEATING_TEMPERATURE_RULE.min,
    { path: ['temperatureC'], error: 'Only a cold treatment is below freezing.' },
  );
export type HoldStep = z.infer<typeof holdStepSchema>;

const quenchStepSchema = z.object({
  type: z.literal('quench'),
  medium: z.enum(QUENCH_MEDIA, 'Choose what you quenched in, or remove this step.'),
  /** Temperature of the work. Null means the austenitizing temperature. */
  startTemperatureC: createNumberSchema(HEATING_TEMPERATURE_RULE).nullable(),
});
export type QuenchStep = z.infer<typeof quenchStepSchema>;

export const heatTreatmentStepSchema = z.discriminatedUnion('type', [
  holdStepSchema,
  quenchStepSchema,
]);
export type HeatTreatmentStep = HoldStep | QuenchStep;

export function createHoldStep(type: HoldStepType, fields: Partial<HoldStep> = {}): HoldStep {
  return { type, temperatureC: null, judgedBy: null, holdMinutes: null, cycleCount: 1, ...fields };
}

/** Returns one step for each cycle. */
export function splitCycles(steps: HeatTreatmentStep[]): HeatTreatmentStep[] {
  return steps.flatMap((step): HeatTreatmentStep[] =>
    step.type === 'quench'
      ? [step]
      : Array.from({ length: step.cycleCount }, () => ({ ...step, cycleCount: 1 })),
  );
}
