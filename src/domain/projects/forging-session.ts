import { z } from 'zod';
import { createDimensionsSchema, EMPTY_DIMENSIONS } from '../dimensions';
import { type LocalDate, localDateSchema } from '../local-date';
import { createNumberSchema, type NumberRule } from '../units/number-rule';
import { DURATION, LENGTH, UNITLESS } from '../units/quantities';

export const SESSION_KINDS = ['forge', 'bench'] as const;
export type SessionKind = (typeof SESSION_KINDS)[number];

export const SESSION_KIND_LABELS: Record<SessionKind, string> = {
  forge: 'Forging',
  bench: 'Bench work',
};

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
export const SESSION_DURATION_RULE: NumberRule = {
  quantity: DURATION,
  min: 0,
  isMinExclusive: true,
  max: 24 * 60,
};
export const SESSION_DIMENSION_RULE: NumberRule = {
  quantity: LENGTH,
  min: 0,
  isMinExclusive: true,
  max: 3000,
  isMaxExclusive: true,
};

/** A forge session has heats and may have a duration. A bench session has a duration and no heats. */
export const forgingSessionFieldsSchema = z.object({
  kind: z.enum(SESSION_KINDS),
  date: localDateSchema,
  heatCount: createNumberSchema(HEAT_COUNT_RULE).nullable(),
  durationMinutes: createNumberSchema(SESSION_DURATION_RULE).nullable(),
  dimensions: createDimensionsSchema(SESSION_DIMENSION_RULE),
  behaviours: z.array(z.enum(STEEL_BEHAVIOURS)),
  note: z.string().trim(),
});
export type ForgingSessionInput = z.infer<typeof forgingSessionFieldsSchema>;
export type ForgingSession = ForgingSessionInput & { id: string; projectId: string };

export const forgingSessionInputSchema = z.preprocess(
  (input: ForgingSessionInput) =>
    input.kind === 'bench' ? { ...input, heatCount: null, behaviours: [] } : input,
  forgingSessionFieldsSchema
    .refine(({ kind, heatCount }) => kind === 'bench' || heatCount !== null, {
      path: ['heatCount'],
      error: 'Enter the number of heats.',
    })
    .refine(({ kind, durationMinutes }) => kind === 'forge' || durationMinutes !== null, {
      path: ['durationMinutes'],
      error: 'Enter the time that it took.',
    }),
);

export function createEmptySessionInput(date: LocalDate): ForgingSessionInput {
  return {
    kind: 'forge',
    date,
    heatCount: null,
    durationMinutes: null,
    dimensions: EMPTY_DIMENSIONS,
    behaviours: [],
    note: '',
  };
}

export function countHeats(sessions: ForgingSession[]): number {
  return sessions.reduce((total, session) => total + (session.heatCount ?? 0), 0);
}

/** Sums the logged time of one kind of session, or of both. */
export function sumSessionMinutes(sessions: ForgingSession[], kind?: SessionKind): number {
  return sessions
    .filter((session) => kind === undefined || session.kind === kind)
    .reduce((total, session) => total + (session.durationMinutes ?? 0), 0);
}
