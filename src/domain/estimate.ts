import Big from 'big.js';
import { z } from 'zod';
import { createNumberSchema, isValidNumber, type NumberRule } from './units/number-rule';
import { MONEY, UNITLESS } from './units/quantities';
import type { UnitOptions } from './units/units';

export const ESTIMATE_LINE_KINDS = ['material', 'labour'] as const;

export const ESTIMATE_LINE_KIND_LABELS: Record<EstimateLine['kind'], string> = {
  material: 'Material',
  labour: 'Labour',
};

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

const QUANTITY_DECIMAL_COUNT = 4;

export const estimateLineSchema = z.object({
  kind: z.enum(ESTIMATE_LINE_KINDS),
  label: z.string().trim().min(1, 'Say what this line is for.'),
  quantity: createNumberSchema(ESTIMATE_QUANTITY_RULE),
  unit: z.string().trim(),
  unitCostCents: createNumberSchema(UNIT_COST_RULE),
});
export type EstimateLine = z.infer<typeof estimateLineSchema>;
export type PricedLine = Pick<EstimateLine, 'quantity' | 'unitCostCents'>;
/** A line in a form, whose numbers may still be empty. */
export type EstimateLineDraft = Omit<EstimateLine, keyof PricedLine> &
  Record<keyof PricedLine, number | null>;

export function isPricedLine(draft: EstimateLineDraft): draft is EstimateLine {
  return (
    isValidNumber(draft.quantity, ESTIMATE_QUANTITY_RULE) &&
    isValidNumber(draft.unitCostCents, UNIT_COST_RULE)
  );
}

/** Sums exactly and rounds once, half away from zero. */
export function calculateEstimateCents(lines: PricedLine[]): number {
  return lines
    .reduce((total, line) => total.plus(Big(line.quantity).times(line.unitCostCents)), Big(0))
    .round(0, Big.roundHalfUp)
    .toNumber();
}

/**
 * Returns `2.5 kg`. A quantity typed as `1/3` gets as many decimals as it takes for the shown
 * quantity times the unit cost to equal the shown amount.
 */
export function formatLineQuantity(line: EstimateLine, options: UnitOptions): string {
  const amountCents = calculateEstimateCents([line]);
  for (let decimalCount = QUANTITY_DECIMAL_COUNT; ; decimalCount += 1) {
    const quantity = Big(line.quantity).round(decimalCount);
    if (calculateEstimateCents([{ ...line, quantity: quantity.toNumber() }]) === amountCents) {
      return `${quantity.toFixed().replace('.', options.decimalSeparator)} ${line.unit}`.trim();
    }
  }
}
