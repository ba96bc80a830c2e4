import Big from 'big.js';
import { z } from 'zod';
import { createNumberSchema, type NumberRule } from './units/number-rule';
import { MONEY, UNITLESS } from './units/quantities';

export const ESTIMATE_LINE_KINDS = ['material', 'labour'] as const;

export const ESTIMATE_QUANTITY_RULE: NumberRule = {
  quantity: UNITLESS,
  min: 0,
  isMinExclusive: true,
  max: 100_000,
};
/** A negative unit cost is a discount. */
export const UNIT_COST_RULE: NumberRule = {
  quantity: MONEY,
  min: -1e10,
  max: 1e10,
  isInteger: true,
};

export const estimateLineSchema = z.object({
  kind: z.enum(ESTIMATE_LINE_KINDS),
  label: z.string().trim().min(1, 'Say what this line is for.'),
  quantity: createNumberSchema(ESTIMATE_QUANTITY_RULE),
  unit: z.string().trim(),
  unitCostCents: createNumberSchema(UNIT_COST_RULE),
});
export type EstimateLine = z.infer<typeof estimateLineSchema>;

/** Sums exactly and rounds once, half away from zero. */
export function calculateEstimateCents(
  lines: Pick<EstimateLine, 'quantity' | 'unitCostCents'>[],
): number {
  return lines
    .reduce((total, line) => total.plus(Big(line.quantity).times(line.unitCostCents)), Big(0))
    .round(0, Big.roundHalfUp)
    .toNumber();
}
