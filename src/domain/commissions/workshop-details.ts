import { z } from 'zod';
import { limitImageSize, type PixelSize } from '../projects/photo';
import { joinDetails } from '../text';
import { LARGE_MASS_UNITS } from '../units/mass';
import { createNumberSchema, type NumberRule } from '../units/number-rule';
import { MONEY, type Quantity } from '../units/quantities';
import type { UnitSystem } from '../units/units';
import { DEFAULT_TAX_NAME, type Tax, TAX_RATE_RULE } from './tax';

const MAX_MARK_SIDE_PX = 256;
const MAX_MARK_TEXT_LENGTH = 12;

/** Converts a price per gram to whole cents per kilogram or per pound. */
export function getPricePerMassUnitCents(centsPerGram: number, unitSystem: UnitSystem): number {
  return Math.round(centsPerGram * LARGE_MASS_UNITS[unitSystem].sizeGrams);
}

/** Stored in cents per gram; typed per kilogram or per pound. */
const PRICE_PER_MASS: Quantity = {
  getUnit: ({ currencySymbol, unitSystem }) =>
    `${currencySymbol}/${LARGE_MASS_UNITS[unitSystem].symbol}`,
  formatText: (centsPerGram, options) =>
    MONEY.formatText(getPricePerMassUnitCents(centsPerGram, options.unitSystem), options),
  parseText(text, options) {
    const result = MONEY.parseText(text, options);
    if ('error' in result) return result;
    return { value: result.value / LARGE_MASS_UNITS[options.unitSystem].sizeGrams };
  },
};

export const HOURLY_RATE_RULE: NumberRule = { quantity: MONEY, min: 0, max: 1e10, isInteger: true };
export const STEEL_PRICE_RULE: NumberRule = { quantity: PRICE_PER_MASS, min: 0, max: 1e7 };

export const workshopDetailsSchema = z.object({
  name: z.string().trim(),
  address: z.string().trim(),
  contact: z.string().trim(),
  markText: z
    .string()
    .trim()
    .max(MAX_MARK_TEXT_LENGTH, `Use at most ${MAX_MARK_TEXT_LENGTH} characters.`),
  /** Printed instead of `markText`. */
  markJpegBase64: z.base64().nullable(),
  hourlyRateCents: createNumberSchema(HOURLY_RATE_RULE).nullable(),
  steelPriceCentsPerGram: createNumberSchema(STEEL_PRICE_RULE).nullable(),
  taxName: z.string().trim(),
  taxRatePercent: createNumberSchema(TAX_RATE_RULE).nullable(),
  standardTerms: z.string().trim(),
});
export type WorkshopDetails = z.infer<typeof workshopDetailsSchema>;

export const EMPTY_WORKSHOP_DETAILS: WorkshopDetails = {
  name: '',
  address: '',
  contact: '',
  markText: '',
  markJpegBase64: null,
  hourlyRateCents: null,
  steelPriceCentsPerGram: null,
  taxName: '',
  taxRatePercent: null,
  standardTerms: '',
};

/** Returns null for a workshop that charges no tax. */
export function getWorkshopTax({ taxName, taxRatePercent }: WorkshopDetails): Tax | null {
  if (taxRatePercent === null) return null;
  return { name: taxName || DEFAULT_TAX_NAME, ratePercent: taxRatePercent };
}

/** Shrinks the longer side to 256 px, which keeps the image small enough for a preference. */
export function getMarkImageSize(sourceSize: PixelSize): PixelSize {
  return limitImageSize(sourceSize, MAX_MARK_SIDE_PX);
}

export function formatContactLine({ address, contact }: WorkshopDetails): string {
  return joinDetails([...address.split('\n'), ...contact.split('\n')]);
}
