import ChartScatter from 'lucide-react-native/icons/chart-scatter';
import type { ReactNode } from 'react';
import { EmptyState, IconMedallion } from '../../../components/empty-state';

export function NoSteelResults(): ReactNode {
  return (
    <EmptyState
      drawing={<IconMedallion icon={ChartScatter} />}
      title="No results yet"
      message="Each heat treatment that you record for this steel appears here, with the hardness it gave."
    />
  );
}
