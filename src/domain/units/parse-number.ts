import type { DecimalSeparator } from './units';

export type InvalidCause =
  | 'not_a_number'
  | 'unknown_unit'
  | 'zero_denominator'
  | 'fraction_without_unit'
  | 'improper_fraction';

export type ParseError =
  | { error: 'empty' }
  | { error: 'ambiguous'; decimalValue: number; thousandsValue: number }
  | { error: 'invalid'; cause: InvalidCause };

export type ParseResult = { value: number } | ParseError;

export type NumberSyntax = {
  decimalSeparator: DecimalSeparator;
  /** Reads `1,940` and `1.940` as 1940, for quantities that never have three decimals. */
  shouldAssumeThousands?: boolean;
};

const FRACTION = /^(?:(\d+)[ -]+)?(\d+) ?\/ ?(\d+)$/;
const DECIMAL = /^(?:\d+[.,]?\d*|[.,]\d+)$/;
const SINGLE_GROUP_OF_THREE = /^0*[1-9]\d*([.,])\d{3}$/;
const GROUPED_NUMBERS = [
  { pattern: /^[1-9]\d{0,2}( \d{3})+([.,]\d+)?$/, groupSeparator: ' ' },
  { pattern: /^[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/, groupSeparator: ',' },
  { pattern: /^[1-9]\d{0,2}(\.\d{3})+(,\d+)?$/, groupSeparator: '.' },
];

/** Parses an unsigned decimal, fraction or mixed number that carries no unit. */
export function parseUnsignedNumber(text: string, syntax: NumberSyntax): ParseResult {
  const fraction = FRACTION.exec(text);
  if (fraction) {
    const [, whole = '0', numerator, denominator] = fraction;
    if (Number(denominator) === 0) return { error: 'invalid', cause: 'zero_denominator' };
    return { value: Number(whole) + Number(numerator) / Number(denominator) };
  }

  const separator = SINGLE_GROUP_OF_THREE.exec(text)?.[1];
  if (separator) {
    const decimalValue = parseDecimalDigits(text);
    const thousandsValue = Number(text.replace(separator, ''));
    if (syntax.shouldAssumeThousands) return { value: thousandsValue };
    if (separator === syntax.decimalSeparator) return { value: decimalValue };
    return { error: 'ambiguous', decimalValue, thousandsValue };
  }

  if (DECIMAL.test(text)) return { value: parseDecimalDigits(text) };

  const grouping = GROUPED_NUMBERS.find(({ pattern }) => pattern.test(text));
  if (grouping) return { value: parseDecimalDigits(text.replaceAll(grouping.groupSeparator, '')) };

  return { error: 'invalid', cause: 'not_a_number' };
}

function parseDecimalDigits(text: string): number {
  return Number(text.replace(',', '.'));
}
