import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { NotFound } from '../../components/query-view';
import { Screen } from '../../components/screen';
import type { Steel } from '../../domain/steels/steel';
import { findSteel } from '../../domain/steels/steel-library';

/** Renders a screen for the route's `steelId`, or the not-found state. */
export function RouteSteelLoader({
  children,
}: {
  children: (steel: Steel) => ReactNode;
}): ReactNode {
  const { steelId } = useLocalSearchParams<{ steelId: string }>();
  const steel = findSteel(steelId);
  if (steel) return children(steel);
  return (
    <Screen isScrollable={false}>
      <NotFound noun="steel" />
    </Screen>
  );
}
