import { z } from 'zod';
import { formatLength, formatLengthValue } from './units/format-quantity';
import { createNumberSchema, type NumberRule } from './units/number-rule';
import { LENGTH } from './units/quantities';
import { LENGTH_UNITS, type UnitOptions } from './units/units';

export const DIMENSION_KEYS = ['lengthMm', 'widthMm', 'thicknessMm'] as const;
export type DimensionKey = (typeof DIMENSION_KEYS)[number];
export type Dimensions = Record<DimensionKey, number | null>;

export const EMPTY_DIMENSIONS: Dimensions = { lengthMm: null, widthMm: null, thicknessMm: null };
export const DIMENSION_LABELS: Record<DimensionKey, string> = {
  lengthMm: 'Length',
  widthMm: 'Width',
  thicknessMm: 'Thickness',
};
const DIMENSION_ADJECTIVES: Record<DimensionKey, string> = {
  lengthMm: 'long',
  widthMm: 'wide',
  thicknessMm: 'thick',
};

/** Limits of targets, stock and calculator inputs. */
export const LENGTH_RULE: NumberRule = {
  quantity: LENGTH,
  min: 0,
  isMinExclusive: true,
  max: 12_000,
};

export function createDimensionsSchema(rule: NumberRule): z.ZodType<Dimensions, Dimensions> {
  const lengthSchema = createNumberSchema(rule).nullable();
  return z.object({ lengthMm: lengthSchema, widthMm: lengthSchema, thicknessMm: lengthSchema });
}

export function hasAnyDimension(dimensions: Dimensions): boolean {
  return DIMENSION_KEYS.some((key) => dimensions[key] !== null);
}

/** Returns `200 × 35 × 4 mm`; names each dimension when one is missing; `''` when all are. */
export function formatDimensions(dimensions: Dimensions, options: UnitOptions): string {
  const entries = DIMENSION_KEYS.flatMap((key) => {
    const valueMm = dimensions[key];
    return valueMm === null ? [] : [{ key, valueMm }];
  });
  if (entries.length < DIMENSION_KEYS.length) {
    return entries
      .map(({ key, valueMm }) => `${formatLength(valueMm, options)} ${DIMENSION_ADJECTIVES[key]}`)
      .join(', ');
  }
  const values = entries.map(({ valueMm }) => formatLengthValue(valueMm, options));
  return `${values.join(' × ')} ${LENGTH_UNITS[options.unitSystem]}`;
}
