import { formatContentText } from '../../../src/domain/units/content-text';
import { IMPERIAL, METRIC, METRIC_COMMA } from '../../support/journal-fixtures';

test.each([
  [METRIC, '815 °C, 900–1150 °C, −70 °C, 6 mm'],
  [IMPERIAL, '1500 °F, 1650–2100 °F, −95 °F, 1/4 in'],
])('converts every kind of figure for %j', (options, expectedText) => {
  expect(formatContentText('{815C}, {900-1150C}, {-70C}, {6 mm|1/4 in}', options)).toBe(
    expectedText,
  );
});

test('writes a figure with the decimal separator of the locale', () => {
  expect(formatContentText('{0.2 mm|0.008 in}.', METRIC_COMMA)).toBe('0,2 mm.');
});
