import { calculateStockMassGrams } from '../bar-stock';
import { formatDimensions } from '../dimensions';
import { findSteel } from '../steels/steel-library';
import { formatLength, formatLengthValue } from '../units/format-quantity';
import type { UnitOptions } from '../units/units';
import type { ItemInput } from './inventory-item';

/** Returns the mass of one bar, or of `lengthMm` of it. Null when a dimension is missing. */
export function calculateItemMassGrams(
  { stockShape, stock, steel }: ItemInput,
  lengthMm: number | null = stock.lengthMm,
): number | null {
  return calculateStockMassGrams(
    stockShape,
    { ...stock, lengthMm },
    findSteel(steel.id)?.densityGramsPerCm3,
  );
}

/** Returns `1000 × 40 × 6 mm`, or `1000 × Ø20 mm` for a round bar. */
export function formatBarSize({ stockShape, stock }: ItemInput, options: UnitOptions): string {
  if (stockShape !== 'round' || stock.widthMm === null) return formatDimensions(stock, options);
  const diameterText = `Ø${formatLength(stock.widthMm, options)}`;
  if (stock.lengthMm === null) return diameterText;
  return `${formatLengthValue(stock.lengthMm, options)} × ${diameterText}`;
}
