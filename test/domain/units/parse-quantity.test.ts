import * as fc from 'fast-check';
import {
  parseDuration,
  parseLength,
  parseMoney,
  parsePlainNumber,
  parseTemperature,
} from '../../../src/domain/units/parse-quantity';
import { IMPERIAL, METRIC, METRIC_COMMA } from '../../support/journal-fixtures';

describe('parseLength', () => {
  test.each([
    ['3/16', 4.7625],
    ['3/16"', 4.7625],
    ['3/16″', 4.7625],
    ['3/16”', 4.7625],
    ['3/16 in', 4.7625],
    ['3/16 in.', 4.7625],
    ['1-1/2', 38.1],
    ['1 1/2"', 38.1],
    ['1½', 38.1],
    ['1³⁄₁₆', 30.1625],
    ['11/16', 17.4625],
    ['.187', 4.7498],
    ['6mm', 6],
    [`4' 6"`, 1371.6],
    [`4'-6 1/2"`, 1384.3],
  ])('reads %s as %d mm in an inch field', (text, expectedMm) => {
    expect(parseLength(text, IMPERIAL)).toEqual({ value: expect.closeTo(expectedMm, 9) });
  });

  describe.each([METRIC, METRIC_COMMA])('with decimalSeparator $decimalSeparator', (options) => {
    test.each([
      ['4,5', 4.5],
      ['4.5', 4.5],
      [' 4,5 MM ', 4.5],
      ['4,2 m', 4200],
      ['1/4"', 6.35],
      ['0,125', 0.125],
      ['1 500', 1500],
      ['1.200,5', 1200.5],
      ['1,200.5', 1200.5],
    ])('reads %s as %d mm', (text, expectedMm) => {
      expect(parseLength(text, options)).toEqual({ value: expectedMm });
    });
  });

  test.each([
    ['16/8', 'fraction_without_unit'],
    ['16/8 mm', 'fraction_without_unit'],
    ['16/8 cm', 'fraction_without_unit'],
    ['12²', 'not_a_number'],
    ['abc', 'not_a_number'],
    ['1/0"', 'zero_denominator'],
    ['4 kg', 'unknown_unit'],
    ['4-5', 'not_a_number'],
    ['40x6', 'not_a_number'],
    ['4 mm 5 mm', 'not_a_number'],
    ['1e3', 'not_a_number'],
  ])('rejects %s in a millimetre field as %s', (text, cause) => {
    expect(parseLength(text, METRIC)).toEqual({ error: 'invalid', cause });
  });

  test.each([
    ['1,500', METRIC],
    ['1.500', METRIC_COMMA],
  ])('reports both readings of %s, whose separator is foreign', (text, options) => {
    expect(parseLength(text, options)).toEqual({
      error: 'ambiguous',
      decimalValue: 1.5,
      thousandsValue: 1500,
    });
  });

  test.each(['11/2', '13/8"', '23/16 in'])(
    'rejects %s, a mixed number without its space',
    (text) => {
      expect(parseLength(text, IMPERIAL)).toEqual({ error: 'invalid', cause: 'improper_fraction' });
    },
  );

  test('ignores the invisible marks of pasted text', () => {
    expect(parseLength('\u202a12,5\u200b mm\u202c', METRIC)).toEqual({ value: 12.5 });
  });

  test('reports blank text as empty', () => {
    expect(parseLength('  ', METRIC)).toEqual({ error: 'empty' });
  });
});

describe('parseTemperature', () => {
  test.each([
    ['1,940°F', 1060],
    ['1.940', 1060],
    ['-95', -70.56],
    ['−95 °F', -70.56],
    ['200C', 200],
    ['200 ℃', 200],
    ['400 deg F', 204.44],
    ['400°', 204.44],
  ])('reads %s as %d °C in a Fahrenheit field', (text, expectedC) => {
    expect(parseTemperature(text, IMPERIAL)).toEqual({ value: expect.closeTo(expectedC, 2) });
  });

  test.each(['400-425', '400/425 F', 'cherry'])('rejects %s', (text) => {
    expect(parseTemperature(text, IMPERIAL)).toMatchObject({ error: 'invalid' });
  });
});

test.each([
  ['90', 90],
  ['2 h', 120],
  ['1,5h', 90],
  ['1:30', 90],
  ['1h30', 90],
  ['1 h 30 min', 90],
])('parseDuration reads %s as %d minutes', (text, value) => {
  expect(parseDuration(text, METRIC)).toEqual({ value });
});

test.each([
  ['12,50', 1250],
  ['€19.99', 1999],
  ['12,- €', 1200],
  ['1.250,00', 125000],
  ['1.250,-', 125000],
  ['12,--', 1200],
  ['12€50', 1250],
  ['-€5', -500],
  ['-5', -500],
])('parseMoney reads %s as %d cents', (text, value) => {
  expect(parseMoney(text, METRIC, '€')).toEqual({ value });
});

test('parseMoney does not join the digits around a currency symbol', () => {
  expect(parseMoney('2€5', METRIC, '€')).toMatchObject({ error: 'invalid' });
});

test('parsePlainNumber accepts the unit of its field', () => {
  expect(parsePlainNumber('61,5 hrc', METRIC, 'HRC')).toEqual({ value: 61.5 });
});

test('parsePlainNumber does not divide two readings', () => {
  expect(parsePlainNumber('60/61', METRIC, 'HRC')).toMatchObject({ error: 'invalid' });
});

test.each([parseLength, parseTemperature, parseDuration])(
  '%p returns an error or a finite value for any text',
  (parseText) => {
    const textArbitrary = fc.string({ unit: fc.constantFrom(...'0123456789.,/- "\'½°mcfhin') });
    fc.assert(
      fc.property(
        textArbitrary,
        fc.constantFrom(METRIC, METRIC_COMMA, IMPERIAL),
        (text, options) => {
          const result = parseText(text, options);
          expect('error' in result || Number.isFinite(result.value)).toBe(true);
        },
      ),
      { seed: 1084, numRuns: 5000 },
    );
  },
);
