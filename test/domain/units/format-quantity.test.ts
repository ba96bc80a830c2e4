import * as fc from 'fast-check';
import {
  formatDuration,
  formatLength,
  formatMoney,
  formatReferenceTemperature,
  formatTemperature,
} from '../../../src/domain/units/format-quantity';
import { parseLength, parseTemperature } from '../../../src/domain/units/parse-quantity';
import { IMPERIAL, METRIC, METRIC_COMMA } from '../../support/journal-fixtures';
import { GERMAN_LOCALE, US_LOCALE } from '../../support/test-device';

const PROPERTY_OPTIONS = { seed: 5160, numRuns: 2000 };

test.each([
  [4.7625, '3/16 in'],
  [38.1, '1-1/2 in'],
  [50.8, '2 in'],
  [4.7498, '0.187 in'],
  [4, '0.157 in'],
])('formats %d mm as %s', (lengthMm, expectedText) => {
  expect(formatLength(lengthMm, IMPERIAL)).toBe(expectedText);
});

test('rounds 1/8 in up to 3.18 mm', () => {
  expect(formatLength(3.175, METRIC)).toBe('3.18 mm');
});

test('rounds a library temperature to 5 °F', () => {
  expect(formatReferenceTemperature(815, IMPERIAL)).toBe('1500 °F');
});

test.each([
  [10, '10 min'],
  [120, '2 h'],
  [90, '90 min'],
  [150, '2 h 30 min'],
  [119.999, '2 h'],
])('formats %d minutes as %s', (minutes, expectedText) => {
  expect(formatDuration(minutes, METRIC)).toBe(expectedText);
});

test.each([
  [125000, '$1,250.00', US_LOCALE],
  [-5, '−$0.05', US_LOCALE],
  [125000, '1.250,00 €', GERMAN_LOCALE],
  [900, 'CHF 9.00', { ...US_LOCALE, currencySymbol: 'CHF' }],
])('formats %d cents as %s', (amountCents, expectedText, options) => {
  expect(formatMoney(amountCents, options)).toBe(expectedText);
});

test('every 64th of an inch survives formatting and parsing', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 30_000 }), (partCount) => {
      const lengthMm = (partCount * 25.4) / 64;
      expect(parseLength(formatLength(lengthMm, IMPERIAL), IMPERIAL).value).toBeCloseTo(
        lengthMm,
        9,
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('every hundredth of a millimetre survives formatting and parsing', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 1_200_000 }),
      fc.constantFrom(METRIC, METRIC_COMMA),
      (hundredths, options) => {
        expect(parseLength(formatLength(hundredths / 100, options), options)).toEqual({
          value: hundredths / 100,
        });
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('every whole degree Fahrenheit reads back as typed', () => {
  fc.assert(
    fc.property(fc.integer({ min: -459, max: 2552 }), (temperatureF) => {
      const text = `${temperatureF} °F`.replace('-', '−');
      expect(formatTemperature(parseTemperature(text, IMPERIAL).value, IMPERIAL)).toBe(text);
    }),
    PROPERTY_OPTIONS,
  );
});
