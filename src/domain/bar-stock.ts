import type { Dimensions } from './dimensions';

export const BAR_SHAPES = ['flat', 'round', 'square'] as const;
export type BarShape = (typeof BAR_SHAPES)[number];

export const BAR_SHAPE_LABELS: Record<BarShape, string> = {
  flat: 'Flat',
  round: 'Round',
  square: 'Square',
};
export const BAR_WIDTH_LABELS: Record<BarShape, string> = {
  flat: 'Width',
  round: 'Diameter',
  square: 'Side',
};

export const DEFAULT_DENSITY_GRAMS_PER_CM3 = 7.85;

/** `widthMm` is the diameter of a round bar and the side of a square one; both ignore `thicknessMm`. */
export type BarSection = { shape: BarShape; widthMm: number; thicknessMm: number };

/** Round and square stock has no thickness field: it is as thick as it is wide. */
export function applyStockShape(shape: BarShape, stock: Dimensions): Dimensions {
  return shape === 'flat' ? stock : { ...stock, thicknessMm: stock.widthMm };
}

export function calculateSectionAreaMm2({ shape, widthMm, thicknessMm }: BarSection): number {
  switch (shape) {
    case 'flat':
      return widthMm * thicknessMm;
    case 'round':
      return (Math.PI * widthMm ** 2) / 4;
    case 'square':
      return widthMm ** 2;
  }
}

export function calculateBarMassGrams(
  section: BarSection,
  lengthMm: number,
  densityGramsPerCm3: number = DEFAULT_DENSITY_GRAMS_PER_CM3,
): number {
  return (calculateSectionAreaMm2(section) * lengthMm * densityGramsPerCm3) / 1000;
}

/** Returns null when a dimension is missing. */
export function calculateStockMassGrams(
  shape: BarShape,
  { lengthMm, widthMm, thicknessMm }: Dimensions,
  densityGramsPerCm3?: number,
): number | null {
  if (lengthMm === null || widthMm === null || thicknessMm === null) return null;
  return calculateBarMassGrams({ shape, widthMm, thicknessMm }, lengthMm, densityGramsPerCm3);
}
