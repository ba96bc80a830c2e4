import { formatLengthValue, formatNumber, type FormatOptions } from './format-quantity';
import type { ParseResult } from './parse-number';
import {
  parseDuration,
  parseLength,
  parseMoney,
  parsePlainNumber,
  parseTemperature,
} from './parse-quantity';
import { convertFromCelsius, LENGTH_UNITS, TEMPERATURE_UNITS } from './units';

/** Converts between a stored value and the text of an input field. */
export type Quantity = {
  getUnit: (options: FormatOptions) => string;
  parseText: (text: string, options: FormatOptions) => ParseResult;
  formatText: (value: number, options: FormatOptions) => string;
};

const INPUT_DECIMAL_COUNT = 4;

export const LENGTH: Quantity = {
  getUnit: ({ unitSystem }) => LENGTH_UNITS[unitSystem],
  parseText: parseLength,
  formatText: (lengthMm, options) => formatLengthValue(lengthMm, options, INPUT_DECIMAL_COUNT),
};

export const TEMPERATURE: Quantity = {
  getUnit: ({ unitSystem }) => TEMPERATURE_UNITS[unitSystem],
  parseText: parseTemperature,
  formatText: (temperatureC, { unitSystem, decimalSeparator }) =>
    formatNumber(convertFromCelsius(temperatureC, unitSystem), 1, decimalSeparator),
};

export const DURATION: Quantity = {
  getUnit: () => 'min',
  parseText: parseDuration,
  formatText: (minutes, { decimalSeparator }) => formatNumber(minutes, 2, decimalSeparator),
};

export const MONEY: Quantity = {
  getUnit: ({ currencySymbol }) => currencySymbol,
  parseText: (text, options) => parseMoney(text, options, options.currencySymbol),
  formatText: (amountCents, { decimalSeparator }) =>
    (amountCents / 100).toFixed(amountCents % 100 === 0 ? 0 : 2).replace('.', decimalSeparator),
};

/** Creates a quantity that is the same in both unit systems, such as HRC or a count. */
export function createPlainQuantity(unit: string): Quantity {
  return {
    getUnit: () => unit,
    parseText: (text, options) => parsePlainNumber(text, options, unit),
    formatText: (value, { decimalSeparator }) =>
      formatNumber(value, INPUT_DECIMAL_COUNT, decimalSeparator),
  };
}

export const UNITLESS: Quantity = createPlainQuantity('');
