import { calculateEstimateCents } from '../../src/domain/estimate';

test.each([
  [2.5, 1999, 4998],
  [1.5, 1545, 2318],
  [1.5, -1545, -2318],
])('rounds %d × %d cents away from zero to %d', (quantity, unitCostCents, expectedCents) => {
  expect(calculateEstimateCents([{ quantity, unitCostCents }])).toBe(expectedCents);
});

test('rounds the total once, not each line', () => {
  const lines = [
    { quantity: 2.5, unitCostCents: 1999 },
    { quantity: 1.5, unitCostCents: 1545 },
  ];
  expect(calculateEstimateCents(lines)).toBe(7315);
});
