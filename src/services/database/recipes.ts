import { eq, type SQL, sql } from 'drizzle-orm';
import type { Recipe, RecipeInput } from '../../domain/heat-treatment/recipe';
import type { Services } from '../services';
import { recipes } from './schema/recipes';

/** Lists the recipes that match `condition`, by name. */
export function listRecipes({ database }: Services, condition?: SQL): Promise<Recipe[]> {
  const { id, name, steelId, steelText, steps, createdAt } = recipes;
  return database.runTransaction((transaction) =>
    transaction
      .select({ id, name, steel: { id: steelId, text: steelText }, steps })
      .from(recipes)
      .where(condition)
      .orderBy(sql`${name} collate nocase`, createdAt),
  );
}

export async function findRecipe(services: Services, recipeId: string): Promise<Recipe | null> {
  const [recipe] = await listRecipes(services, eq(recipes.id, recipeId));
  return recipe ?? null;
}

/** Returns the new recipe's id. */
export function createRecipe(services: Services, input: RecipeInput): Promise<string> {
  return services.database.runTransaction(async (transaction) => {
    const id = services.generateId();
    await transaction
      .insert(recipes)
      .values({ ...getInputColumns(input), id, createdAt: services.getCurrentTime() });
    return id;
  });
}

export function updateRecipe(
  { database }: Services,
  recipeId: string,
  input: RecipeInput,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.update(recipes).set(getInputColumns(input)).where(eq(recipes.id, recipeId));
  });
}

export function deleteRecipe({ database }: Services, recipeId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.delete(recipes).where(eq(recipes.id, recipeId));
  });
}

function getInputColumns({
  name,
  steel,
  steps,
}: RecipeInput): Omit<typeof recipes.$inferInsert, 'id' | 'createdAt'> {
  return { name, steelId: steel.id, steelText: steel.text, steps };
}
