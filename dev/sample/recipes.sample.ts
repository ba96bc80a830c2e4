import { getLibrarySchedule } from '../../src/domain/heat-treatment/library-schedule';
import { createHoldStep } from '../../src/domain/heat-treatment/step';
import { createLibraryChoice } from '../../src/domain/steels/steel-choice';
import { STEELS } from '../../src/domain/steels/steel-library';
import { createRecipe } from '../../src/services/database/recipes';
import type { Services } from '../../src/services/services';
import { localizeSample } from './sample-units';

const RECIPE_NAMES_BY_STEEL_ID: Record<string, string> = {
  'aeb-l': 'Stainless kitchen knives',
  '5160': 'Axes and choppers',
};

export async function seedSample(services: Services): Promise<void> {
  await createRecipe(services, {
    name: 'Fine-grain hunter',
    steel: createLibraryChoice('1084'),
    steps: localizeSample(services, [
      createHoldStep('normalize', { temperatureC: 900, holdMinutes: 10 }),
      createHoldStep('normalize', { temperatureC: 845, holdMinutes: 10 }),
      createHoldStep('austenitize', { temperatureC: 815, holdMinutes: 10 }),
      { type: 'quench', medium: 'fast_oil', startTemperatureC: null },
      createHoldStep('temper', { temperatureC: 200, holdMinutes: 120, cycleCount: 2 }),
    ]),
  });
  for (const steel of STEELS) {
    const name = RECIPE_NAMES_BY_STEEL_ID[steel.id];
    if (name === undefined) continue;
    const steps = getLibrarySchedule(steel, services.locale.unitSystem);
    await createRecipe(services, { name, steel: createLibraryChoice(steel.id), steps });
  }
}
