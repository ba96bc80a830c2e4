import {
  convertFromCelsius,
  type DecimalSeparator,
  LENGTH_UNITS,
  MM_PER_INCH,
  type Range,
  roundReferenceTemperature,
  TEMPERATURE_UNITS,
  type UnitOptions,
} from './units';

export type FormatOptions = UnitOptions & { currencySymbol: string; groupingSeparator: string };

const FINEST_INCH_DENOMINATOR = 64;
const FLOAT_TOLERANCE = 1e-6;

/** Formats without grouping or trailing zeros, so that the parser reads the text back. */
export function formatNumber(
  value: number,
  maxDecimalCount: number,
  decimalSeparator: DecimalSeparator,
): string {
  // In binary, 3.175 is just under the tie, so toFixed alone gives 3.17.
  const adjustedValue = value * (1 + 4 * Number.EPSILON);
  return String(Number(adjustedValue.toFixed(maxDecimalCount))).replace('.', decimalSeparator);
}

/** Formats a length without its unit. Inches show a fraction only for an exact 64th. */
export function formatLengthValue(
  lengthMm: number,
  options: UnitOptions,
  maxDecimalCount?: number,
): string {
  if (options.unitSystem === 'metric') {
    return formatNumber(lengthMm, maxDecimalCount ?? 2, options.decimalSeparator);
  }
  const inches = lengthMm / MM_PER_INCH;
  return (
    formatInchFraction(inches) ??
    formatNumber(inches, maxDecimalCount ?? 3, options.decimalSeparator)
  );
}

function formatInchFraction(inches: number): string | null {
  const partCount = Math.round(inches * FINEST_INCH_DENOMINATOR);
  const isExact = Math.abs(inches * FINEST_INCH_DENOMINATOR - partCount) < FLOAT_TOLERANCE;
  let numerator = partCount % FINEST_INCH_DENOMINATOR;
  let denominator = FINEST_INCH_DENOMINATOR;
  if (!isExact || numerator <= 0) return null;

  while (numerator % 2 === 0) {
    numerator /= 2;
    denominator /= 2;
  }
  const wholeInches = Math.floor(partCount / FINEST_INCH_DENOMINATOR);
  const fraction = `${numerator}/${denominator}`;
  // At arm's length, `1 1/4` reads as `11/4`.
  return wholeInches === 0 ? fraction : `${wholeInches}-${fraction}`;
}

export function formatLength(lengthMm: number, options: UnitOptions): string {
  return `${formatLengthValue(lengthMm, options)} ${LENGTH_UNITS[options.unitSystem]}`;
}

export function formatTemperatureValue(temperatureC: number, options: UnitOptions): string {
  const temperature = convertFromCelsius(temperatureC, options.unitSystem);
  return formatNumber(temperature, 0, options.decimalSeparator).replace('-', '−');
}

export function formatTemperature(temperatureC: number, options: UnitOptions): string {
  return `${formatTemperatureValue(temperatureC, options)} ${TEMPERATURE_UNITS[options.unitSystem]}`;
}

export function formatReferenceTemperature(temperatureC: number, options: UnitOptions): string {
  return formatTemperature(roundReferenceTemperature(temperatureC, options.unitSystem), options);
}

export function formatReferenceRange(rangeC: Range, options: UnitOptions): string {
  const minText = formatTemperatureValue(
    roundReferenceTemperature(rangeC.min, options.unitSystem),
    options,
  );
  return `${minText}–${formatReferenceTemperature(rangeC.max, options)}`;
}

/** Soaks are quoted in minutes (`60 min`, `90 min`); hours start at two. */
export function formatDuration(durationMinutes: number, options: UnitOptions): string {
  const roundedMinutes = Math.round(durationMinutes * 100) / 100;
  const hours = roundedMinutes < 120 ? 0 : Math.floor(roundedMinutes / 60);
  const minutes = roundedMinutes - hours * 60;
  const minutesText = `${formatNumber(minutes, 2, options.decimalSeparator)} min`;
  if (hours === 0) return minutesText;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutesText}`;
}

/** Decimal-comma regions put the symbol after the amount: `1.250,00 €` against `$1,250.00`. */
export function formatMoney(amountCents: number, options: FormatOptions): string {
  const { currencySymbol, decimalSeparator, groupingSeparator } = options;
  const digits = String(Math.abs(amountCents)).padStart(3, '0');
  const wholeUnits = digits.slice(0, -2).replace(/\B(?=(\d{3})+$)/g, groupingSeparator);
  const amount = `${wholeUnits}${decimalSeparator}${digits.slice(-2)}`;
  const sign = amountCents < 0 ? '−' : '';
  if (decimalSeparator === ',') return `${sign}${amount} ${currencySymbol}`;
  const gap = /[a-z.]$/i.test(currencySymbol) ? ' ' : '';
  return `${sign}${currencySymbol}${gap}${amount}`;
}
