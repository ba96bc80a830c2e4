import Big from 'big.js';
import { z } from 'zod';
import { formatNumber } from '../units/format-quantity';
import { createRequiredNumberSchema, type NumberRule } from '../units/number-rule';
import { UNITLESS } from '../units/quantities';
import type { DecimalSeparator, UnitSystem } from '../units/units';

export const CONSUMABLE_QUANTITY_RULE: NumberRule = { quantity: UNITLESS, min: 0, max: 100_000 };
export const STEP_SIZE_RULE: NumberRule = { ...CONSUMABLE_QUANTITY_RULE, isMinExclusive: true };
const QUANTITY_DECIMAL_COUNT = 4;

export const SUGGESTED_UNITS: Record<UnitSystem, string[]> = {
  metric: ['pcs', 'kg', 'L', 'belts', 'sheets'],
  imperial: ['pcs', 'lb', 'gal', 'belts', 'sheets'],
};
const REGULAR_PLURAL_UNIT =
  /^(bag|belt|block|bottle|can|cylinder|disc|gallon|liter|litre|pack|pair|pc|piece|rod|roll|sack|set|sheet|tank|tin|tube)s$/i;

export const consumableInputSchema = z.object({
  name: z.string().trim().min(1, 'Give it a name.'),
  unit: z.string().trim().max(12, 'Keep the unit to 12 characters.'),
  quantity: createRequiredNumberSchema(CONSUMABLE_QUANTITY_RULE),
  lowThreshold: createRequiredNumberSchema(CONSUMABLE_QUANTITY_RULE),
  /** What one tap on plus or minus adds or removes. */
  stepSize: createRequiredNumberSchema(STEP_SIZE_RULE),
  supplierId: z.string().nullable(),
});
export type ConsumableDraft = z.input<typeof consumableInputSchema>;
export type ConsumableInput = z.output<typeof consumableInputSchema>;
export type Consumable = ConsumableInput & {
  id: string;
  isAlerted: boolean;
  supplierName: string | null;
};

export const EMPTY_CONSUMABLE_DRAFT: ConsumableDraft = {
  name: '',
  unit: 'pcs',
  quantity: null,
  lowThreshold: 0,
  stepSize: 1,
  supplierId: null,
};

export function isLowStock(
  consumable: Pick<ConsumableInput, 'quantity' | 'lowThreshold'>,
): boolean {
  return consumable.quantity <= consumable.lowThreshold;
}

/** Adds `stepCount` steps in exact decimals, and clamps the result to the quantity's limits. */
export function calculateSteppedQuantity(
  { quantity, stepSize }: Pick<ConsumableInput, 'quantity' | 'stepSize'>,
  stepCount: number,
): number {
  const { min, max } = CONSUMABLE_QUANTITY_RULE;
  return Math.min(max, Math.max(min, Big(stepSize).times(stepCount).plus(quantity).toNumber()));
}

export function getAmountParts(
  quantity: number,
  unit: string,
  decimalSeparator: DecimalSeparator,
): { value: string; unit: string } {
  return {
    value: formatNumber(quantity, QUANTITY_DECIMAL_COUNT, decimalSeparator),
    unit: quantity === 1 ? unit.replace(REGULAR_PLURAL_UNIT, '$1') : unit,
  };
}

/** Returns `0.3 kg` or `1 belt`. */
export function formatAmount(
  quantity: number,
  unit: string,
  decimalSeparator: DecimalSeparator,
): string {
  const parts = getAmountParts(quantity, unit, decimalSeparator);
  return `${parts.value} ${parts.unit}`.trim();
}

export function formatRemainingAmount(
  { quantity, unit }: ConsumableInput,
  decimalSeparator: DecimalSeparator,
): string {
  return quantity === 0 ? 'None left' : `${formatAmount(quantity, unit, decimalSeparator)} left`;
}
