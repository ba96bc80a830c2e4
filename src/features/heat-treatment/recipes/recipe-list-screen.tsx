import { router } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Badge } from '../../../components/badge';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { EmptyState, IconMedallion } from '../../../components/empty-state';
import { IconButton } from '../../../components/icon-button';
import { Row } from '../../../components/layout';
import { QueryView } from '../../../components/query-view';
import { Screen } from '../../../components/screen';
import { Text } from '../../../components/text';
import { VirtualList } from '../../../components/virtual-list';
import { useServiceQuery } from '../../../context/service-queries';
import { useFormatter } from '../../../context/use-formatter';
import { summarizeSteps } from '../../../domain/heat-treatment/format-step';
import type { Recipe } from '../../../domain/heat-treatment/recipe';
import { getSteelName } from '../../../domain/steels/steel-choice';
import { listRecipes } from '../../../services/database/recipes';
import { ScheduleChart } from './schedule-chart';

function openRecipeForm(): void {
  router.navigate('/recipes/new');
}

export function RecipeListScreen(): ReactNode {
  const recipesQuery = useServiceQuery(['recipes'], listRecipes);
  const hasRecipes = (recipesQuery.data?.length ?? 0) > 0;
  return (
    <Screen
      title="Recipes"
      isScrollable={false}
      actions={
        hasRecipes && (
          <IconButton
            icon={Plus}
            label="Write a recipe"
            variant="primary"
            onPress={openRecipeForm}
          />
        )
      }
    >
      <QueryView query={recipesQuery}>
        {(recipes) =>
          hasRecipes ? (
            <VirtualList
              data={recipes}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => <RecipeCard recipe={item} />}
            />
          ) : (
            <EmptyState
              drawing={<IconMedallion icon={NotebookPen} />}
              title="No recipes yet"
              message="Keep the steps that work for you, and load or time them again. Any heat treatment can be saved as one."
              action={<Button icon={Plus} label="Write a recipe" onPress={openRecipeForm} />}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

function RecipeCard({ recipe }: { recipe: Recipe }): ReactNode {
  const { options } = useFormatter();
  return (
    <Card onPress={() => router.navigate(`/recipes/${recipe.id}`)}>
      <Row gap="sm" justify="space-between" shouldWrap>
        <Text variant="section" numberOfLines={2}>
          {recipe.name}
        </Text>
        <Badge label={getSteelName(recipe.steel) || 'Any steel'} />
      </Row>
      <ScheduleChart steps={recipe.steps} height={76} />
      <Text variant="small" color="textSecondary">
        {summarizeSteps(recipe.steps, options)}
      </Text>
    </Card>
  );
}
