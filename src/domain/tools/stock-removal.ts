import { calculateBarMassGrams } from '../bar-stock';
import { SMALL_MASS } from '../units/mass';
import { isValidNumber, type NumberRule } from '../units/number-rule';
import type { Calculation } from './input-rules';
import { type Bar, isValidBar } from './steel-mass';

export const MASS_AFTER_RULE: NumberRule = { quantity: SMALL_MASS, min: 0, max: 1_000_000 };
export const MASS_BEFORE_RULE: NumberRule = { ...MASS_AFTER_RULE, isMinExclusive: true };

export type StockRemovalInput = {
  method: 'mass' | 'size';
  massBeforeGrams: number;
  massAfterGrams: number;
  barBefore: Bar;
  barAfter: Bar;
};
export type StockRemoval = { removedGrams: number; removedPercent: number; remainingGrams: number };

export function calculateStockRemoval(
  input: StockRemovalInput,
): Calculation<StockRemovalInput, StockRemoval> {
  return input.method === 'mass' ? calculateFromMasses(input) : calculateFromSizes(input);
}

function calculateFromMasses({
  massBeforeGrams,
  massAfterGrams,
}: StockRemovalInput): Calculation<StockRemovalInput, StockRemoval> {
  const isValid =
    isValidNumber(massBeforeGrams, MASS_BEFORE_RULE) &&
    isValidNumber(massAfterGrams, MASS_AFTER_RULE);
  if (!isValid) return { result: null };
  if (massAfterGrams > massBeforeGrams) {
    return { result: null, errors: { massAfterGrams: 'Cannot be more than the weight before.' } };
  }
  return { result: compareMasses(massBeforeGrams, massAfterGrams) };
}

function calculateFromSizes({
  barBefore,
  barAfter,
}: StockRemovalInput): Calculation<StockRemovalInput, StockRemoval> {
  if (!isValidBar(barBefore) || !isValidBar(barAfter)) return { result: null };
  const beforeGrams = calculateBarMassGrams(barBefore, barBefore.lengthMm);
  const afterGrams = calculateBarMassGrams(barAfter, barAfter.lengthMm);
  if (afterGrams > beforeGrams) {
    return { result: null, errors: { barAfter: 'This is more steel than the bar before.' } };
  }
  return { result: compareMasses(beforeGrams, afterGrams) };
}

function compareMasses(beforeGrams: number, afterGrams: number): StockRemoval {
  const removedGrams = beforeGrams - afterGrams;
  return {
    removedGrams,
    removedPercent: (removedGrams / beforeGrams) * 100,
    remainingGrams: afterGrams,
  };
}
