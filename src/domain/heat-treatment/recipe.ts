import { z } from 'zod';
import { steelChoiceSchema } from '../steels/steel-choice';
import { stepDraftsSchema } from './step-drafts';

export const recipeFormSchema = z.object({
  name: z.string().trim().min(1, 'Give the recipe a name.'),
  steel: steelChoiceSchema,
  steps: stepDraftsSchema,
});
export type RecipeDraft = z.input<typeof recipeFormSchema>;
export type RecipeInput = z.output<typeof recipeFormSchema>;
export type Recipe = RecipeInput & { id: string };
