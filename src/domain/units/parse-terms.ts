import Big from 'big.js';
import { type NumberSyntax, type ParseResult, parseUnsignedNumber } from './parse-number';

export type QuantitySyntax = NumberSyntax & {
  /** Size of each accepted lower-case unit in the stored unit. The key `''` is the field's own unit. */
  unitSizes: Map<string, number>;
  /** Whether a fraction may stand before `unit`. The default allows it before any typed unit. */
  isFractionAllowed?: (unit: string) => boolean;
};

const NUMBER = String.raw`([\d.,](?:[\d.,/ -]*[\d.,])?)`;
const UNIT = String.raw`([^\d., /-][^\d., -]*)`;
/** An optional sign, then one or two terms: `-95`, `3/16 in`, `4'-6"`, `1 h 30 min`. */
const TERMS = new RegExp(`^([+-]?) ?${NUMBER}(?: ?${UNIT}(?:[ -]*${NUMBER} ?${UNIT})?)?$`);

const INVISIBLE_MARKS = /[\u200b-\u200f\u202a-\u202e]/g;

/** Replaces the typographic characters that phone keyboards and pasted text produce. */
export function normalizeTypedText(text: string): string {
  return (
    text
      .replace(INVISIBLE_MARKS, '')
      .replace(/[¼-¾⅐-⅞]|[⁰¹²³⁴-⁹]+⁄/g, ' $&')
      // NFKC would turn `12²`, a 12 mm square bar, into 122.
      .replace(/(\d)([²³])/g, '$1^$2')
      .replace(/[′‘’´]/g, "'")
      .replace(/[″“”„]|''/g, '"')
      .replace(/[º˚]/g, '°')
      .normalize('NFKC')
      .replaceAll('⁄', '/')
      .replace(/[−‐–—]/g, '-')
      .toLowerCase()
      .replace(/([a-z])\.(?!\d)/g, '$1')
      .replace(/\s+/g, ' ')
      .trim()
  );
}

/** Parses normalized text as a signed sum of number-and-unit terms, in the stored unit. */
export function parseTerms(text: string, syntax: QuantitySyntax): ParseResult {
  if (text === '') return { error: 'empty' };
  const match = TERMS.exec(text);
  if (!match) return { error: 'invalid', cause: 'not_a_number' };

  const [, sign, majorNumber = '', majorUnit = '', minorNumber, minorUnit = ''] = match;
  const major = parseTerm(majorNumber, majorUnit, syntax);
  if ('error' in major) return major;
  const minor =
    minorNumber === undefined ? { value: 0 } : parseTerm(minorNumber, minorUnit, syntax);
  if ('error' in minor) return minor;

  // `4 mm 5 mm` lists two measurements; in `4 ft 5 in` the second term subdivides the first.
  const majorUnitSize = syntax.unitSizes.get(majorUnit) ?? 0;
  if (minor.value >= majorUnitSize) return { error: 'invalid', cause: 'not_a_number' };

  const magnitude = major.value + minor.value;
  return { value: sign === '-' && magnitude > 0 ? -magnitude : magnitude };
}

function parseTerm(numberText: string, unit: string, syntax: QuantitySyntax): ParseResult {
  const unitSize = syntax.unitSizes.get(unit);
  if (unitSize === undefined) return { error: 'invalid', cause: 'unknown_unit' };

  const result = parseUnsignedNumber(numberText, syntax);
  if ('error' in result) return result;
  if (!Number.isFinite(result.value * unitSize)) return { error: 'invalid', cause: 'not_a_number' };
  const isFractionAllowed = syntax.isFractionAllowed?.(unit) ?? unit !== '';
  if (numberText.includes('/') && !isFractionAllowed) {
    return { error: 'invalid', cause: 'fraction_without_unit' };
  }
  if (isMissingSpace(numberText)) return { error: 'invalid', cause: 'improper_fraction' };
  return { value: Big(result.value).times(unitSize).toNumber() };
}

/** Detects `11/2` typed for `1 1/2`. Other denominators pass, since `15/1` is a prefix of `15/16`. */
function isMissingSpace(numberText: string): boolean {
  const fraction = /^(\d{2,})\/(2|4|8|16|32|64)$/.exec(numberText);
  return fraction !== null && Number(fraction[1]) > Number(fraction[2]);
}

export function createUnitSizes(units: [size: number, names: string[]][]): Map<string, number> {
  return new Map(units.flatMap(([size, names]) => names.map((name) => [name, size] as const)));
}
