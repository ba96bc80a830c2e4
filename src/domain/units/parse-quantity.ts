import type { ParseResult } from './parse-number';
import { createUnitSizes, normalizeTypedText, parseTerms } from './parse-terms';
import { convertToCelsius, MM_PER_INCH, type UnitOptions, type UnitSystem } from './units';

const INCH_UNITS = ['"', 'in', 'inch', 'inches'];
const FOOT_UNITS = ["'", 'ft', 'foot', 'feet'];

/** Returns millimetres. */
export function parseLength(text: string, options: UnitOptions): ParseResult {
  const isImperial = options.unitSystem === 'imperial';
  return parseTerms(normalizeTypedText(text), {
    decimalSeparator: options.decimalSeparator,
    // German stock lists write 16 mm by 8 mm as `16/8`.
    isFractionAllowed: (unit) =>
      unit === '' ? isImperial : [...INCH_UNITS, ...FOOT_UNITS].includes(unit),
    unitSizes: createUnitSizes([
      [isImperial ? MM_PER_INCH : 1, ['']],
      [1, ['mm']],
      [10, ['cm']],
      [1000, ['m']],
      [MM_PER_INCH, INCH_UNITS],
      [304.8, FOOT_UNITS],
    ]),
  });
}

/** Returns degrees Celsius. */
export function parseTemperature(text: string, options: UnitOptions): ParseResult {
  const normalizedText = normalizeTypedText(text)
    .replace(/(\d) ?(?:°|degrees?|deg)/, '$1')
    .replace('celsius', 'c')
    .replace('fahrenheit', 'f');
  const result = parseTerms(normalizedText, {
    decimalSeparator: options.decimalSeparator,
    shouldAssumeThousands: true,
    // `400/425 F` lists two temperatures.
    isFractionAllowed: () => false,
    unitSizes: createUnitSizes([[1, ['', 'c', 'f']]]),
  });
  if ('error' in result) return result;
  const scale = getTypedScale(normalizedText) ?? options.unitSystem;
  return { value: convertToCelsius(result.value, scale) };
}

function getTypedScale(normalizedText: string): UnitSystem | null {
  if (normalizedText.endsWith('c')) return 'metric';
  return normalizedText.endsWith('f') ? 'imperial' : null;
}

/** Returns minutes. `1:30` and `1h30` are hours and minutes. */
export function parseDuration(text: string, options: UnitOptions): ParseResult {
  const normalizedText = normalizeTypedText(text).replace(
    /^(\d+) ?[:h] ?(\d\d)(?: ?h)?$/,
    '$1 h $2 min',
  );
  return parseTerms(normalizedText, {
    decimalSeparator: options.decimalSeparator,
    unitSizes: createUnitSizes([
      [1, ['', 'm', 'min', 'mins', 'minute', 'minutes']],
      [60, ['h', 'hr', 'hrs', 'hour', 'hours']],
      [1 / 60, ['s', 'sec', 'secs', 'seconds']],
    ]),
  });
}

/** Returns cents. The user's own currency symbol may stand on either side, or as the decimal separator: `12€50`. */
export function parseMoney(
  text: string,
  options: UnitOptions,
  currencySymbol: string,
): ParseResult {
  const amountText = normalizeTypedText(text)
    // The generic currency sign spares escaping currencySymbol in the patterns.
    .replace(normalizeTypedText(currencySymbol), '¤')
    .replace(/(\d) ?¤ ?(\d\d)$/, '$1.$2')
    .replace(/^(-?) ?¤|¤$/, '$1')
    .trim()
    // `1.250,-` is 1.250,00.
    .replace(/([.,])-+$/, (_, separator: string) => `${separator}00`);
  return parseTerms(amountText, {
    decimalSeparator: options.decimalSeparator,
    unitSizes: createUnitSizes([[100, ['']]]),
  });
}

/** Parses a number that needs no conversion. The field's own `unit` may follow it. */
export function parsePlainNumber(text: string, options: UnitOptions, unit: string): ParseResult {
  const normalizedText = normalizeTypedText(text);
  return parseTerms(normalizedText, {
    decimalSeparator: options.decimalSeparator,
    // `1/2` of a sheet is a quantity, but `60/61` lists two readings.
    isFractionAllowed: () => !/\d\d ?\//.test(normalizedText),
    unitSizes: createUnitSizes([[1, ['', normalizeTypedText(unit)]]]),
  });
}
