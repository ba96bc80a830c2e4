import type { OwnSchedules } from '../domain/heat-treatment/schedule-options';
import type { SteelChoice } from '../domain/steels/steel-choice';
import { findHeatTreatment } from './database/heat-treatments';
import { listRecipes } from './database/recipes';
import { listSteelResults } from './database/steel-results';
import type { Services } from './services';

/** Returns every recipe, and the latest record of `steel`. */
export async function getOwnSchedules(
  services: Services,
  steel: SteelChoice,
): Promise<OwnSchedules> {
  const [latestResult] = (await listSteelResults(services, { steel, hardnessHrc: null }, 0)).items;
  const latestDetail = latestResult && (await findHeatTreatment(services, latestResult.id));
  return {
    recipes: await listRecipes(services),
    latestRecord: latestDetail?.heatTreatment ?? null,
  };
}
