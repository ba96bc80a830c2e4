import { calculateFuelCost } from '../../../src/domain/tools/fuel-cost';
import { BURN_TIME_RULE, getFuelRules } from '../../../src/domain/tools/fuel-rules';
import { IMPERIAL, METRIC } from '../../support/journal-fixtures';

const BOTTLE = {
  fuel: 'propane',
  method: 'container',
  containerMassGrams: 9000,
  containerPriceCents: 3600,
  containerMinutes: 720,
  durationMinutes: 120,
};

test('the cost is rate times hours times price', () => {
  const { result } = calculateFuelCost({
    fuel: 'coal',
    method: 'rate',
    unitsPerHour: 1.5,
    unitPriceCents: 220,
    durationMinutes: 240,
  });

  expect(result.costCents).toBe(1320);
});

test('a bottle gives the rate and the unit price', () => {
  expect(calculateFuelCost(BOTTLE).result.rate).toEqual({
    fuel: 'propane',
    unitsPerHour: 0.75,
    unitPriceCents: 400,
  });
});

test('a bottle that empties at over 100 kg/h is an error', () => {
  expect(
    calculateFuelCost({ ...BOTTLE, containerMassGrams: 47_000, containerMinutes: 10 }).errors,
  ).toHaveProperty('containerMinutes');
});

test.each(['1.5', '1,5', '1 1/2', '1:30', '1.5 h', '90 min'])(
  'a burn time typed as %s is 90 minutes',
  (text) => {
    expect(BURN_TIME_RULE.quantity.parseText(text, METRIC)).toEqual({ value: 90 });
  },
);

test.each([
  ['propane', '2', 0.907],
  ['propane', '2 kg/h', 2],
  ['natural_gas', '100', 2.832],
])('an imperial %s rate typed as %s is stored as %d', (fuel, text, expectedUnitsPerHour) => {
  expect(getFuelRules(fuel).consumption.quantity.parseText(text, IMPERIAL).value).toBeCloseTo(
    expectedUnitsPerHour,
    3,
  );
});
