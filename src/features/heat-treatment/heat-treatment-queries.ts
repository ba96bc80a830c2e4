import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { usePagedQuery, useServiceQuery } from '../../context/service-queries';
import type { BatchDraft } from '../../domain/heat-treatment/batch';
import type { Recipe } from '../../domain/heat-treatment/recipe';
import {
  type HeatTreatmentGroup,
  listHeatTreatmentGroups,
} from '../../services/database/heat-treatment-list';
import {
  findHeatTreatment,
  type HeatTreatmentDetail,
} from '../../services/database/heat-treatments';
import { findRecipe } from '../../services/database/recipes';
import { type BatchSource, getBatchDraft } from '../../services/schedule-drafts';

export function useHeatTreatmentGroups(): UseInfiniteQueryResult<HeatTreatmentGroup[]> {
  return usePagedQuery(['heatTreatmentGroups'], listHeatTreatmentGroups);
}

export function useHeatTreatment(
  heatTreatmentId: string,
): UseQueryResult<HeatTreatmentDetail | null> {
  return useServiceQuery(['heatTreatment', heatTreatmentId], (services) =>
    findHeatTreatment(services, heatTreatmentId),
  );
}

export function useRecipe(recipeId: string): UseQueryResult<Recipe | null> {
  return useServiceQuery(['recipe', recipeId], (services) => findRecipe(services, recipeId));
}

/** Reads a new form's values from the project, steel and recipe that the current route names. */
export function useBatchDraft(): UseQueryResult<BatchDraft> {
  const source = useLocalSearchParams<BatchSource>();
  return useServiceQuery(['batchDraft', source], (services) => getBatchDraft(services, source));
}
