import { z } from 'zod';
import { createDimensionsSchema } from '../dimensions';
import { localDateSchema } from '../local-date';
import { createRequiredNumberSchema, type NumberRule } from '../units/number-rule';
import { LENGTH, UNITLESS } from '../units/quantities';

export const STEEL_BEHAVIOURS = ['moved_well', 'cold_shut', 'cracked', 'decarb', 'warped'] as const;
export type SteelBehaviour = (typeof STEEL_BEHAVIOURS)[number];

export const STEEL_BEHAVIOUR_LABELS: Record<SteelBehaviour, string> = {
  moved_well: 'Moved well',
  cold_shut: 'Cold shut',
  cracked: 'Cracked',
  decarb: 'Decarb',
  warped: 'Warped',
};

export const HEAT_COUNT_RULE: NumberRule = {
  quantity: UNITLESS,
  min: 1,
  max: 200,
  isInteger: true,
};
export const SESSION_DIMENSION_RULE: NumberRule = {
  quantity: LENGTH,
  min: 0,
  isMinExclusive: true,
  max: 3000,
  isMaxExclusive: true,
};

export const forgingSessionInputSchema = z.object({
  date: localDateSchema,
  heatCount: createRequiredNumberSchema(HEAT_COUNT_RULE),
  dimensions: createDimensionsSchema(SESSION_DIMENSION_RULE),
  behaviours: z.array(z.enum(STEEL_BEHAVIOURS)),
  note: z.string().trim(),
});
export type ForgingSessionInput = z.infer<typeof forgingSessionInputSchema>;
export type ForgingSession = ForgingSessionInput & { id: string; projectId: string };

export function countHeats(sessions: ForgingSession[]): number {
  return sessions.reduce((total, session) => total + session.heatCount, 0);
}
