import { z } from 'zod';
import { QUENCH_MEDIA } from '../heat-treatment/quench-medium';

export const STEEL_FAMILIES = ['carbon', 'alloy', 'spring', 'tool', 'stainless'] as const;
export type SteelFamily = (typeof STEEL_FAMILIES)[number];

export const STEEL_FAMILY_LABELS: Record<SteelFamily, string> = {
  carbon: 'Carbon',
  alloy: 'Alloy',
  spring: 'Spring',
  tool: 'Tool',
  stainless: 'Stainless',
};

export const ELEMENTS = ['C', 'Mn', 'Si', 'Cr', 'Ni', 'Mo', 'V', 'W', 'N', 'Nb', 'Co'] as const;
export type AlloyElement = (typeof ELEMENTS)[number];

export const ELEMENT_NAMES: Record<AlloyElement, string> = {
  C: 'Carbon',
  Mn: 'Manganese',
  Si: 'Silicon',
  Cr: 'Chromium',
  Ni: 'Nickel',
  Mo: 'Molybdenum',
  V: 'Vanadium',
  W: 'Tungsten',
  N: 'Nitrogen',
  Nb: 'Niobium',
  Co: 'Cobalt',
};

const ESTIMABLE_FIGURES = [
  'composition',
  'density',
  'forging',
  'welding',
  'normalizing',
  'austenitizing',
  'soak',
  'quench',
  'coldTreatment',
  'temperingRange',
  'temperingCurve',
  'workingHardness',
  'hardenability',
  'martensiteStart',
  'equivalents',
] as const;
export type EstimableFigure = (typeof ESTIMABLE_FIGURES)[number];

const rangeSchema = z
  .strictObject({ min: z.number(), max: z.number() })
  .refine(({ min, max }) => min < max);
const temperingPointSchema = z.strictObject({ temperatureC: z.number(), hardnessHrc: z.number() });
export type TemperingPoint = z.infer<typeof temperingPointSchema>;

const hardeningSchema = z.strictObject({
  austenitizingTemperatureC: z.number(),
  soakMinutes: z.number().positive(),
  defaultMedium: z.enum(QUENCH_MEDIA),
  acceptedMedia: z.array(z.enum(QUENCH_MEDIA)).min(1),
  /** Set where the tempering figures hold only after a cold treatment. */
  coldTreatmentTemperatureC: z.number().nullable(),
  temperTemperatureC: z.number(),
  temperMinutes: z.number().positive(),
  temperCycleCount: z.int().min(1).max(4),
  temperingRangeC: rangeSchema,
  embrittlementRangeC: rangeSchema.nullable(),
  workingHardnessHrc: rangeSchema,
  /** Runs of points by rising temperature. Hardness is unknown between two runs. */
  temperingSegments: z.array(z.array(temperingPointSchema).min(1)).min(1),
  /** The slowest Newtonian cooling that still hardens the steel. */
  criticalTimeConstantSeconds: z.number().positive(),
  noseTemperatureC: z.number(),
  martensiteStartTemperatureC: z.number(),
  isForgeHardenable: z.boolean(),
});
export type Hardening = z.infer<typeof hardeningSchema>;

export const steelSchema = z.strictObject({
  /** Stored in user records: never change or remove one. */
  id: z.string().regex(/^[a-z0-9-]+$/),
  grade: z.string(),
  family: z.enum(STEEL_FAMILIES),
  /** Every search term: equivalents, trade names and misspellings such as `01`. */
  aliases: z.array(z.string()),
  /** Designations of the same steel in other standards. */
  equivalents: z.array(z.string()),
  /** Similar grades whose composition differs. */
  nearEquivalents: z.array(z.string()),
  uses: z.string(),
  /** Mass percent. */
  composition: z.partialRecord(z.enum(ELEMENTS), z.number().positive()),
  densityGramsPerCm3: z.number().min(7).max(9),
  forgingRangeC: rangeSchema.nullable(),
  weldingRangeC: rangeSchema.nullable(),
  normalizingTemperatureC: z.number().nullable(),
  /** Null exactly for steels with under 0.3 % carbon. */
  hardening: hardeningSchema.nullable(),
  /** Caveats shown beside the figures, in the syntax of `formatContentText`. */
  notes: z.partialRecord(z.enum(['composition', 'schedule', 'tempering']), z.string()),
  sourceIds: z.array(z.string()),
  /** Figures with no source for this grade. */
  estimatedFigures: z.array(z.enum(ESTIMABLE_FIGURES)),
});
export type Steel = z.infer<typeof steelSchema>;
export type HardenableSteel = Steel & { hardening: Hardening };

export function isHardenable(steel: Steel): steel is HardenableSteel {
  return steel.hardening !== null;
}
