import { router, useLocalSearchParams } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { Button } from '../../../components/button';
import { Card, CardHeader } from '../../../components/card';
import type { MenuAction } from '../../../components/dialogs/dialog-content';
import { MenuButton } from '../../../components/dialogs/menu-button';
import { useDeleteAction } from '../../../components/dialogs/use-delete-action';
import { Row } from '../../../components/layout';
import { RecordLoader } from '../../../components/query-view';
import { Screen } from '../../../components/screen';
import { Text } from '../../../components/text';
import { useFormatter } from '../../../context/use-formatter';
import { getSteelName } from '../../../domain/steels/steel-choice';
import { deleteRecipe } from '../../../services/database/recipes';
import { useRecipe } from '../heat-treatment-queries';
import { StepsCard } from '../steps-card';
import { ScheduleChart } from './schedule-chart';

export function RecipeDetailScreen(): ReactNode {
  const { recipeId } = useLocalSearchParams<{ recipeId: string }>();
  const { temperatureUnit } = useFormatter();
  return (
    <RecordLoader query={useRecipe(recipeId)} noun="recipe">
      {({ name, steel, steps }) => (
        <Screen
          title="Recipe"
          actions={<RecipeMenu recipeId={recipeId} />}
          footer={<RecipeButtons recipeId={recipeId} />}
        >
          <Text role="heading" variant="title">
            {name}
          </Text>
          <Card>
            <CardHeader
              title={getSteelName(steel) || 'Any steel'}
              detail={`${temperatureUnit} · time not to scale`}
            />
            <ScheduleChart steps={steps} height={150} />
          </Card>
          <StepsCard steel={steel} steps={steps} />
        </Screen>
      )}
    </RecordLoader>
  );
}

function RecipeButtons({ recipeId }: { recipeId: string }): ReactNode {
  const openForm = (pathname: string): void => router.navigate({ pathname, params: { recipeId } });
  return (
    <Row gap="sm">
      <Button
        icon={Plus}
        label="Record"
        variant="secondary"
        isFlexible
        onPress={() => openForm('/heat-treatments/new')}
      />
      <Button icon={Timer} label="Timed run" isFlexible onPress={() => openForm('/runs/new')} />
    </Row>
  );
}

function RecipeMenu({ recipeId }: { recipeId: string }): ReactNode {
  const actions: MenuAction[] = [
    {
      label: 'Edit recipe',
      icon: Pencil,
      onSelect: () => router.navigate(`/recipes/${recipeId}/edit`),
    },
    {
      label: 'Duplicate recipe',
      icon: Copy,
      onSelect: () => router.navigate({ pathname: '/recipes/new', params: { recipeId } }),
    },
    useDeleteAction({
      noun: 'recipe',
      message: 'Records and runs made from it keep their steps.',
      deleteRecord: (services) => deleteRecipe(services, recipeId),
    }),
  ];
  return <MenuButton title="Recipe" actions={actions} />;
}
