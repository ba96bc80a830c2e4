import { router, useLocalSearchParams } from 'expo-router';
import type { Steel } from '../../../domain/steels/steel';
import { findSteel } from '../../../domain/steels/steel-library';
import { DEFAULT_STEEL } from './default-inputs';

/** Keeps the chosen steel in the route's `steelId`, so that other screens can link to it. */
export function useRouteSteel(): [steel: Steel, selectSteel: (steel: Steel) => void] {
  const { steelId } = useLocalSearchParams<{ steelId?: string }>();
  return [findSteel(steelId) ?? DEFAULT_STEEL, ({ id }) => router.setParams({ steelId: id })];
}
