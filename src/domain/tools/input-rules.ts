import type { BarSection } from '../bar-stock';
import { LENGTH_RULE } from '../dimensions';
import { isValidNumber, type NumberRule } from '../units/number-rule';
import { createPlainQuantity } from '../units/quantities';

/** The lower limit keeps every area and quotient finite. */
export const SIZE_RULE: NumberRule = { ...LENGTH_RULE, min: 0.01, isMinExclusive: false };
/** For a length that may be absent, such as an allowance. */
export const SIZE_OR_ZERO_RULE: NumberRule = { ...SIZE_RULE, min: 0 };
export const LOSS_RULE: NumberRule = { quantity: createPlainQuantity('%'), min: 0, max: 60 };

/**
 * What a calculator returns. `result` is null when a number breaks its rule, or when valid numbers
 * contradict each other; `errors` holds the messages for the second case, by field.
 */
export type Calculation<Input, Result> = {
  result: Result | null;
  errors?: Partial<Record<keyof Input, string>>;
};

export function hasValidSizes(...sizesMm: number[]): boolean {
  return sizesMm.every((sizeMm) => isValidNumber(sizeMm, SIZE_RULE));
}

/** Returns the thickness of a flat bar, the side of a square one or the diameter of a round one. */
export function getSectionHeightMm({ shape, widthMm, thicknessMm }: BarSection): number {
  return shape === 'flat' ? thicknessMm : widthMm;
}

export function isValidSection(section: BarSection): boolean {
  return hasValidSizes(section.widthMm, getSectionHeightMm(section));
}
