import Big from 'big.js';
import { z } from 'zod';
import type { FormatOptions } from '../units/format-quantity';
import { createRequiredNumberSchema, type NumberRule } from '../units/number-rule';
import { createPlainQuantity } from '../units/quantities';

export const DEFAULT_TAX_NAME = 'Tax';
export const TAX_RATE_RULE: NumberRule = { quantity: createPlainQuantity('%'), min: 0, max: 100 };

export const taxSchema = z.object({
  name: z.string().trim().min(1, 'Name the tax, such as VAT or Sales tax.'),
  ratePercent: createRequiredNumberSchema(TAX_RATE_RULE),
});
export type TaxDraft = z.input<typeof taxSchema>;
export type Tax = z.output<typeof taxSchema>;

/** Rounds half away from zero. */
export function calculateTaxCents(subtotalCents: number, ratePercent: number): number {
  return Big(subtotalCents).times(ratePercent).div(100).round(0, Big.roundHalfUp).toNumber();
}

/** Returns `VAT 19 %`. */
export function formatTax({ name, ratePercent }: Tax, options: FormatOptions): string {
  return `${name} ${TAX_RATE_RULE.quantity.formatText(ratePercent, options)} %`;
}
