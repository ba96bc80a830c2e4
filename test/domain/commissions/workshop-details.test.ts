import {
  getMarkImageSize,
  getWorkshopTax,
  STEEL_PRICE_RULE,
} from '../../../src/domain/commissions/workshop-details';
import { DOLLARS, EUROS, WORKSHOP } from '../../support/commission-fixtures';

test.each([
  [
    { width: 4000, height: 3000 },
    { width: 256, height: 192 },
  ],
  [
    { width: 3, height: 1001 },
    { width: 1, height: 256 },
  ],
  [
    { width: 100, height: 80 },
    { width: 100, height: 80 },
  ],
])('stores a mark of %j at %j', (sourceSize, expectedSize) => {
  expect(getMarkImageSize(sourceSize)).toEqual(expectedSize);
});

test('shows a steel price of 5 per pound as 11.02 per kilogram', () => {
  const { parseText, formatText } = STEEL_PRICE_RULE.quantity;
  expect(formatText(parseText('5', DOLLARS).value, EUROS)).toBe('11,02');
});

test('names a tax rate that has no name', () => {
  expect(getWorkshopTax({ ...WORKSHOP, taxRatePercent: 8.875 })).toEqual({
    name: 'Tax',
    ratePercent: 8.875,
  });
});
