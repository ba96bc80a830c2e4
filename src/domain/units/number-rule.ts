import { z } from 'zod';
import { formatNumber, type FormatOptions } from './format-quantity';
import type { ParseError } from './parse-number';
import { LENGTH, MONEY, type Quantity } from './quantities';

/** The limits of one numeric input, in the stored unit. Its schema and its field share it. */
export type NumberRule = {
  quantity: Quantity;
  min: number;
  max: number;
  isMinExclusive?: boolean;
  isMaxExclusive?: boolean;
  isInteger?: boolean;
};

type RuleViolation = 'below_min' | 'above_max' | 'not_integer';

function findViolation(value: number, rule: NumberRule): RuleViolation | null {
  if (rule.isMinExclusive ? value <= rule.min : value < rule.min) return 'below_min';
  if (rule.isMaxExclusive ? value >= rule.max : value > rule.max) return 'above_max';
  return rule.isInteger && !Number.isInteger(value) ? 'not_integer' : null;
}

export function isValidNumber(value: number | null, rule: NumberRule): value is number {
  return value !== null && Number.isFinite(value) && findViolation(value, rule) === null;
}

export function createNumberSchema(rule: NumberRule): z.ZodNumber {
  return z
    .number('Enter a number.')
    .refine((value) => findViolation(value, rule) === null, 'This number is out of range.');
}

/** For a required field that starts empty: the form holds null, and the output a number. */
export function createRequiredNumberSchema(rule: NumberRule): z.ZodType<number, number | null> {
  const numberSchema = createNumberSchema(rule);
  return numberSchema.nullable().pipe(numberSchema);
}

/** Returns the message for a value that breaks `rule`, in the user's units, or null. */
export function describeViolation(
  value: number,
  rule: NumberRule,
  options: FormatOptions,
): string | null {
  const formatLimit = (limit: number): string =>
    `${rule.quantity.formatText(limit, options)} ${rule.quantity.getUnit(options)}`.trim();

  switch (findViolation(value, rule)) {
    case 'below_min':
      return `Must be ${rule.isMinExclusive ? 'more than' : 'at least'} ${formatLimit(rule.min)}.`;
    case 'above_max':
      return `Must be ${rule.isMaxExclusive ? 'less than' : 'at most'} ${formatLimit(rule.max)}.`;
    case 'not_integer':
      return rule.quantity === MONEY ? 'Use at most two decimals.' : 'Use a whole number.';
    case null:
      return null;
  }
}

export function describeParseError(
  parseError: ParseError,
  quantity: Quantity,
  options: FormatOptions,
): string {
  if (parseError.error === 'empty') return 'Enter a number.';
  if (parseError.error === 'ambiguous') {
    const decimalText = formatNumber(parseError.decimalValue, 3, options.decimalSeparator);
    return `Is that ${decimalText} or ${parseError.thousandsValue}? Type the one you mean.`;
  }
  switch (parseError.cause) {
    case 'not_a_number':
      return 'Type one number, in digits.';
    case 'unknown_unit':
      return 'That unit does not fit here. Type the number alone.';
    case 'zero_denominator':
      return 'A fraction cannot have 0 below the line.';
    case 'improper_fraction':
      return 'Put a space after the whole number, as in 1 1/2.';
    case 'fraction_without_unit':
      return quantity === LENGTH
        ? 'A fraction needs an inch mark, as in 1/4".'
        : 'Type one number, not a fraction.';
  }
}
