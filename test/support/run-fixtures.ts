import { createHoldStep } from '../../src/domain/heat-treatment/step';
import { EMPTY_STEEL_CHOICE } from '../../src/domain/steels/steel-choice';
import { createRecipe } from '../../src/services/database/recipes';
import { startRun, updateRun } from '../../src/services/runs';
import { createQuenchStep, STEEL_1084 } from './journal-fixtures';

export const MINUTE_MS = 60_000;

export const SOAK = createHoldStep('austenitize', { temperatureC: 815, holdMinutes: 10 });
export const QUENCH = createQuenchStep('fast_oil');
export const TEMPER = createHoldStep('temper', { temperatureC: 200, holdMinutes: 120 });
export const RECIPE_STEPS = [SOAK, QUENCH, { ...TEMPER, cycleCount: 2 }];

export function seedRecipe(services, fields = {}) {
  return createRecipe(services, {
    name: 'House recipe',
    steel: STEEL_1084,
    steps: RECIPE_STEPS,
    ...fields,
  });
}

/** Returns the id of a run of 4 mm of 1084 that is at its first step. */
export function seedRun(services, projectIds, steps = RECIPE_STEPS) {
  const items = projectIds.map((projectId) => ({
    projectId,
    steel: EMPTY_STEEL_CHOICE,
    thicknessMm: 4,
    readings: [],
    note: '',
  }));
  return startRun(services, { items, steel: STEEL_1084, date: '2027-01-15', steps });
}

/** Returns the id of a run whose first timer has just started. */
export async function seedHoldingRun(services, projectIds, steps = RECIPE_STEPS) {
  const runId = await seedRun(services, projectIds, steps);
  await updateRun(services, runId, { type: 'start_timer', stepIndex: 0 });
  return runId;
}
