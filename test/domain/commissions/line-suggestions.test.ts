import { getLineSuggestions } from '../../../src/domain/commissions/line-suggestions';
import { createCommission, WORKSHOP } from '../../support/commission-fixtures';

const FUEL_RATE = { fuel: 'propane', unitsPerHour: 0.9, unitPriceCents: 330 };
const COMMISSION = createCommission([], {
  project: {
    steel: { id: null, text: '' },
    stockShape: 'round',
    stock: { lengthMm: 300, widthMm: 20, thicknessMm: 20 },
  },
  sessions: [
    { kind: 'forge', durationMinutes: 90 },
    { kind: 'bench', durationMinutes: 70 },
  ],
  workshop: { ...WORKSHOP, hourlyRateCents: 5500, steelPriceCentsPerGram: 1.2 },
});

test.each([
  ['labour', 'metric', { kind: 'labour', quantity: 2.67, unit: 'h', unitCostCents: 5500 }],
  ['fuel', 'metric', { kind: 'material', quantity: 1.5, unit: 'h', unitCostCents: 297 }],
  ['steel', 'metric', { kind: 'material', quantity: 0.74, unit: 'kg', unitCostCents: 1200 }],
  ['steel', 'imperial', { kind: 'material', quantity: 1.631, unit: 'lb', unitCostCents: 544 }],
])('derives the %s line in %s units from the journal', (source, unitSystem, expectedLine) => {
  expect(getLineSuggestions(COMMISSION, FUEL_RATE, unitSystem)).toContainEqual({
    source,
    line: expect.objectContaining(expectedLine),
  });
});

test('leaves unknown quantities and rates empty, not zero', () => {
  const emptySuggestion = { line: { quantity: null, unitCostCents: null } };
  expect(getLineSuggestions(createCommission([]), null, 'metric')).toMatchObject(
    Array(3).fill(emptySuggestion),
  );
});
