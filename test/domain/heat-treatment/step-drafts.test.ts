import { createHoldStep } from '../../../src/domain/heat-treatment/step';
import {
  createInitialStepDrafts,
  getInsertionIndex,
  isAtCycleLimit,
  stepDraftsSchema,
} from '../../../src/domain/heat-treatment/step-drafts';

test.each([
  ['normalize', 1],
  ['preheat', 1],
  ['austenitize', 3],
  ['cold_treatment', 3],
  ['temper', 4],
])('inserts a %s step into the initial sections at index %d', (type, expectedIndex) => {
  expect(getInsertionIndex(createInitialStepDrafts(), type)).toBe(expectedIndex);
});

test('counts cycles across all steps of one type', () => {
  const tempers = [createHoldStep('temper', { cycleCount: 3 }), createHoldStep('temper')];
  expect(isAtCycleLimit(tempers, 'temper')).toBe(true);
});

test('drops a skipped step whatever its hidden fields hold', () => {
  const anneal = createHoldStep('anneal');
  expect(
    stepDraftsSchema.parse([
      createHoldStep('normalize', { cycleCount: 0, temperatureC: NaN }),
      anneal,
    ]),
  ).toEqual([anneal]);
});

test('stores no temperature for a heat judged by magnet', () => {
  const [step] = stepDraftsSchema.parse([
    createHoldStep('austenitize', { judgedBy: 'magnet', temperatureC: 815 }),
  ]);
  expect(step.temperatureC).toBeNull();
});

test('refuses a temperature above 1400 °C', () => {
  expect(
    stepDraftsSchema.safeParse([createHoldStep('austenitize', { temperatureC: 1500 })]).success,
  ).toBe(false);
});
