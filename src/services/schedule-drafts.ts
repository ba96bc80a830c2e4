import { type BatchDraft, createBatchItem } from '../domain/heat-treatment/batch';
import type { RecipeDraft } from '../domain/heat-treatment/recipe';
import { hasSteel } from '../domain/heat-treatment/steel-match';
import { addSkippedSections, createInitialStepDrafts } from '../domain/heat-treatment/step-drafts';
import { getLocalDate } from '../domain/local-date';
import { createLibraryChoice, EMPTY_STEEL_CHOICE } from '../domain/steels/steel-choice';
import { findHeatTreatment } from './database/heat-treatments';
import { findRecipe } from './database/recipes';
import { getHeatTreatmentDefaults } from './heat-treatment-defaults';
import type { Services } from './services';

export type BatchSource = {
  projectId?: string;
  steelId?: string;
  steelText?: string;
  recipeId?: string;
};
export type RecipeSource = { recipeId?: string; heatTreatmentId?: string };

/** Returns the values that a new heat treatment or run opens with. */
export async function getBatchDraft(
  services: Services,
  { projectId = '', steelId, steelText = '', recipeId = '' }: BatchSource,
): Promise<BatchDraft> {
  const defaults = await getHeatTreatmentDefaults(services, projectId);
  const recipe = await findRecipe(services, recipeId);
  const scheduleSteel = recipe?.steel ?? EMPTY_STEEL_CHOICE;
  const routeSteel = steelId ? createLibraryChoice(steelId) : { id: null, text: steelText };
  return {
    items: [createBatchItem(defaults)],
    steel: [routeSteel, defaults.steel].find(hasSteel) ?? scheduleSteel,
    scheduleSteel,
    date: getLocalDate(services.getCurrentTime()),
    steps: recipe ? addSkippedSections(recipe.steps) : createInitialStepDrafts(),
  };
}

/** Returns the values that a new recipe opens with: a copy of its source, or an empty schedule. */
export async function getRecipeDraft(
  services: Services,
  { recipeId = '', heatTreatmentId = '' }: RecipeSource,
): Promise<RecipeDraft> {
  const recipe = await findRecipe(services, recipeId);
  if (recipe) return { name: `${recipe.name} (copy)`, steel: recipe.steel, steps: recipe.steps };
  const detail = await findHeatTreatment(services, heatTreatmentId);
  if (!detail) return { name: '', steel: EMPTY_STEEL_CHOICE, steps: createInitialStepDrafts() };
  const { steel, steps } = detail.heatTreatment;
  return { name: detail.project.name, steel, steps };
}
