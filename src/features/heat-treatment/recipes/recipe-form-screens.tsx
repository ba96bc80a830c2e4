import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Card, ListCard } from '../../../components/card';
import { FormScreen } from '../../../components/form/form-screen';
import { SteelField } from '../../../components/form/steel-field';
import { TextField } from '../../../components/form/text-field';
import { RecordLoader } from '../../../components/query-view';
import { useServiceMutation, useServiceQuery } from '../../../context/service-queries';
import {
  type RecipeDraft,
  recipeFormSchema,
  type RecipeInput,
} from '../../../domain/heat-treatment/recipe';
import { addSkippedSections } from '../../../domain/heat-treatment/step-drafts';
import { createRecipe, updateRecipe } from '../../../services/database/recipes';
import { getRecipeDraft, type RecipeSource } from '../../../services/schedule-drafts';
import { StepsEditor } from '../form/steps-editor';
import { useRecipe } from '../heat-treatment-queries';

export function NewRecipeScreen(): ReactNode {
  const source = useLocalSearchParams<RecipeSource>();
  const draftQuery = useServiceQuery(['recipeDraft', source], (services) =>
    getRecipeDraft(services, source),
  );
  const saveRecipe = useServiceMutation(createRecipe);
  return (
    <RecordLoader query={draftQuery} noun="recipe">
      {(draft) => (
        <RecipeForm
          title="New recipe"
          draft={draft}
          onSave={saveRecipe}
          onSaved={(recipeId) => router.replace(`/recipes/${recipeId}`)}
        />
      )}
    </RecordLoader>
  );
}

export function EditRecipeScreen(): ReactNode {
  const { recipeId } = useLocalSearchParams<{ recipeId: string }>();
  const saveRecipe = useServiceMutation(updateRecipe);
  return (
    <RecordLoader query={useRecipe(recipeId)} noun="recipe">
      {(recipe) => (
        <RecipeForm
          title="Edit recipe"
          draft={recipe}
          onSave={(input) => saveRecipe(recipeId, input)}
        />
      )}
    </RecordLoader>
  );
}

type RecipeFormProps<Result> = {
  title: string;
  draft: RecipeDraft;
  onSave: (input: RecipeInput) => Promise<Result>;
  onSaved?: (result: Result) => void;
};

function RecipeForm<Result>({ draft, ...screenProps }: RecipeFormProps<Result>): ReactNode {
  const form = useForm({
    resolver: zodResolver(recipeFormSchema),
    defaultValues: { ...draft, steps: addSkippedSections(draft.steps) },
  });
  return (
    <FormScreen {...screenProps} form={form} saveLabel="Save recipe">
      <Card>
        <TextField
          control={form.control}
          name="name"
          label="Name"
          placeholder="Kitchen knives, 62 HRC"
        />
      </Card>
      <ListCard>
        <SteelField control={form.control} name="steel" />
      </ListCard>
      <StepsEditor />
    </FormScreen>
  );
}
