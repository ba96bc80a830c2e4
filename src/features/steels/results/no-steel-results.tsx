import { router } from 'expo-router';
import ChartScatter from 'lucide-react-native/icons/chart-scatter';
import type { ReactNode } from 'react';
import { Button } from '../../../components/button';
import { EmptyState, IconMedallion } from '../../../components/empty-state';
import type { SteelChoice } from '../../../domain/steels/steel-choice';

export function NoSteelResults({ steel }: { steel: SteelChoice }): ReactNode {
  const params = steel.id === null ? {} : { steelId: steel.id };
  return (
    <EmptyState
      drawing={<IconMedallion icon={ChartScatter} />}
      title="No results yet"
      message="Each heat treatment that you record for this steel appears here, with the hardness it gave."
      action={
        <Button
          label="Record a heat treatment"
          onPress={() => router.navigate({ pathname: '/heat-treatments/new', params })}
        />
      }
    />
  );
}
