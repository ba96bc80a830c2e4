import { isValidNumber } from '../units/number-rule';
import { type Calculation, hasValidSizes, SIZE_OR_ZERO_RULE } from './input-rules';

export type RingInput = {
  measuredSide: 'inside' | 'outside';
  diameterMm: number;
  /** Measured along the radius. */
  barThicknessMm: number;
  allowanceMm: number;
};
export type Ring = { cutLengthMm: number; insideDiameterMm: number; outsideDiameterMm: number };

export function calculateRing(input: RingInput): Calculation<RingInput, Ring> {
  const { measuredSide, diameterMm, barThicknessMm, allowanceMm } = input;
  const isValid =
    hasValidSizes(diameterMm, barThicknessMm) && isValidNumber(allowanceMm, SIZE_OR_ZERO_RULE);
  if (!isValid) return { result: null };

  const insideDiameterMm = measuredSide === 'inside' ? diameterMm : diameterMm - 2 * barThicknessMm;
  if (insideDiameterMm <= 0) {
    return {
      result: null,
      errors: { barThicknessMm: 'Must be less than half the outside diameter.' },
    };
  }
  return {
    result: {
      cutLengthMm: Math.PI * (insideDiameterMm + barThicknessMm) + allowanceMm,
      insideDiameterMm,
      outsideDiameterMm: insideDiameterMm + 2 * barThicknessMm,
    },
  };
}
