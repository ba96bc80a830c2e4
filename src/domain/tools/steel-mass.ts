import { type BarSection, calculateBarMassGrams } from '../bar-stock';
import { isValidNumber, type NumberRule } from '../units/number-rule';
import { type Calculation, hasValidSizes, isValidSection } from './input-rules';
import { createScaledQuantity } from './scaled-quantity';

export const DENSITY_RULE: NumberRule = {
  quantity: createScaledQuantity(
    { metric: { symbol: 'g/cm³', size: 1 }, imperial: { symbol: 'lb/in³', size: 27.679905 } },
    4,
  ),
  min: 1,
  max: 23,
};

export type Bar = BarSection & { lengthMm: number };
export type SteelMassInput = { bar: Bar; densityGramsPerCm3: number };
export type SteelMass = { massGrams: number; gramsPerMm: number };

export function isValidBar(bar: Bar): boolean {
  return isValidSection(bar) && hasValidSizes(bar.lengthMm);
}

export function calculateSteelMass({
  bar,
  densityGramsPerCm3,
}: SteelMassInput): Calculation<SteelMassInput, SteelMass> {
  if (!isValidBar(bar) || !isValidNumber(densityGramsPerCm3, DENSITY_RULE)) return { result: null };
  const massGrams = calculateBarMassGrams(bar, bar.lengthMm, densityGramsPerCm3);
  return { result: { massGrams, gramsPerMm: massGrams / bar.lengthMm } };
}
