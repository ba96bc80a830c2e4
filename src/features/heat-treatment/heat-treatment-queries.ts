import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { usePagedQuery, useServiceQuery } from '../../context/service-queries';
import {
  type HeatTreatmentGroup,
  listHeatTreatmentGroups,
} from '../../services/database/heat-treatment-list';
import {
  findHeatTreatment,
  type HeatTreatmentDetail,
} from '../../services/database/heat-treatments';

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
