import { useMemo } from 'react';
import { type Dimensions, formatDimensions } from '../domain/dimensions';
import { formatContentText } from '../domain/units/content-text';
import {
  formatDuration,
  formatLength,
  formatLengthValue,
  formatMoney,
  formatNumber,
  type FormatOptions,
  formatReferenceRange,
  formatReferenceTemperature,
  formatTemperature,
} from '../domain/units/format-quantity';
import { formatMass } from '../domain/units/mass';
import { LENGTH_UNITS, type Range, TEMPERATURE_UNITS } from '../domain/units/units';
import { useServices } from './services-context';
import { useSettings } from './settings-context';

/** Becomes a no-break space, so that a figure never wraps away from its unit. */
const SPACE_BEFORE_UNIT = /(\d) (?=°|%|(?:mm|in|kg|lb|HRC)\b)/g;

export type Formatter = {
  /** For the domain functions that build their own text. */
  options: FormatOptions;
  lengthUnit: string;
  temperatureUnit: string;
  formatNumber: (value: number, maxDecimalCount: number) => string;
  formatLength: (lengthMm: number) => string;
  formatLengthValue: (lengthMm: number) => string;
  formatDimensions: (dimensions: Dimensions) => string;
  formatTemperature: (temperatureC: number) => string;
  /** For library figures, which imperial users see rounded to 5 °F. */
  formatReferenceTemperature: (temperatureC: number) => string;
  formatReferenceRange: (rangeC: Range) => string;
  formatMass: (massGrams: number) => string;
  /** Resolves the `{815C}` and `{6 mm|1/4 in}` figures of bundled text. */
  formatContentText: (text: string) => string;
  formatDuration: (minutes: number) => string;
  formatMoney: (amountCents: number) => string;
};

/** Turns stored metric values into text in the user's units. */
export function useFormatter(): Formatter {
  const { unitSystem, currencySymbol } = useSettings();
  const { decimalSeparator, groupingSeparator } = useServices().locale;
  return useMemo(
    () => createFormatter({ unitSystem, currencySymbol, decimalSeparator, groupingSeparator }),
    [unitSystem, currencySymbol, decimalSeparator, groupingSeparator],
  );
}

function createFormatter(options: FormatOptions): Formatter {
  return {
    options,
    lengthUnit: LENGTH_UNITS[options.unitSystem],
    temperatureUnit: TEMPERATURE_UNITS[options.unitSystem],
    formatNumber: (value, maxDecimalCount) =>
      formatNumber(value, maxDecimalCount, options.decimalSeparator),
    formatLength: (lengthMm) => formatLength(lengthMm, options),
    formatLengthValue: (lengthMm) => formatLengthValue(lengthMm, options),
    formatDimensions: (dimensions) => formatDimensions(dimensions, options),
    formatTemperature: (temperatureC) => formatTemperature(temperatureC, options),
    formatReferenceTemperature: (temperatureC) => formatReferenceTemperature(temperatureC, options),
    formatReferenceRange: (rangeC) => formatReferenceRange(rangeC, options),
    formatMass: (massGrams) => formatMass(massGrams, options),
    formatContentText: (text) =>
      formatContentText(text, options).replace(SPACE_BEFORE_UNIT, '$1\u00a0'),
    formatDuration: (minutes) => formatDuration(minutes, options),
    formatMoney: (amountCents) => formatMoney(amountCents, options),
  };
}
