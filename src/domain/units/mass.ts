import { formatNumber } from './format-quantity';
import { createUnitSizes, normalizeTypedText, parseTerms } from './parse-terms';
import type { Quantity } from './quantities';
import type { UnitOptions, UnitSystem } from './units';

type MassUnit = { symbol: string; sizeGrams: number };

const GRAM: MassUnit = { symbol: 'g', sizeGrams: 1 };
const KILOGRAM: MassUnit = { symbol: 'kg', sizeGrams: 1000 };
const OUNCE: MassUnit = { symbol: 'oz', sizeGrams: 28.349523125 };
const POUND: MassUnit = { symbol: 'lb', sizeGrams: 453.59237 };

const SMALL_MASS_UNITS: Record<UnitSystem, MassUnit> = { metric: GRAM, imperial: OUNCE };
export const LARGE_MASS_UNITS: Record<UnitSystem, MassUnit> = { metric: KILOGRAM, imperial: POUND };

/** Stored in grams; typed in grams or ounces. */
export const SMALL_MASS: Quantity = createMassQuantity(SMALL_MASS_UNITS);
/** Stored in grams; typed in kilograms or pounds. */
export const LARGE_MASS: Quantity = createMassQuantity(LARGE_MASS_UNITS);

function createMassQuantity(units: Record<UnitSystem, MassUnit>): Quantity {
  return {
    getUnit: ({ unitSystem }) => units[unitSystem].symbol,
    formatText: (massGrams, { unitSystem, decimalSeparator }) =>
      formatNumber(massGrams / units[unitSystem].sizeGrams, 3, decimalSeparator),
    parseText: (text, { unitSystem, decimalSeparator }) =>
      parseTerms(normalizeTypedText(text), {
        decimalSeparator,
        unitSizes: createUnitSizes([
          [units[unitSystem].sizeGrams, ['']],
          [GRAM.sizeGrams, ['g', 'gram', 'grams']],
          [KILOGRAM.sizeGrams, ['kg', 'kilo', 'kilos']],
          [OUNCE.sizeGrams, ['oz', 'ounce', 'ounces']],
          [POUND.sizeGrams, ['lb', 'lbs', '#', 'pound', 'pounds']],
        ]),
      }),
  };
}

/** Uses kilograms or pounds from one of them up. */
export function getMassParts(
  massGrams: number,
  { unitSystem, decimalSeparator }: UnitOptions,
): { value: string; unit: string } {
  const isLarge = massGrams >= LARGE_MASS_UNITS[unitSystem].sizeGrams;
  const { symbol, sizeGrams } = (isLarge ? LARGE_MASS_UNITS : SMALL_MASS_UNITS)[unitSystem];
  return {
    value: formatNumber(massGrams / sizeGrams, isLarge ? 2 : 1, decimalSeparator),
    unit: symbol,
  };
}

export function formatMass(massGrams: number, options: UnitOptions): string {
  const { value, unit } = getMassParts(massGrams, options);
  return `${value} ${unit}`;
}
