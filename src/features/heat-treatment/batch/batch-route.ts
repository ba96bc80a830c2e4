import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useServiceQuery } from '../../../context/service-queries';
import {
  type HeatTreatmentDetail,
  listHeatTreatmentDetails,
} from '../../../services/database/heat-treatments';

export type BatchDetails = [HeatTreatmentDetail, ...HeatTreatmentDetail[]];

/** Records are independent once saved, so a batch exists only as the ids in its route. */
export function getBatchRoute(heatTreatmentIds: string[], screenPath: '' | '/edit' = ''): string {
  return `/heat-treatments/batch${screenPath}?ids=${heatTreatmentIds.join(',')}`;
}

/** Reads the records that the current route names. The data is null when none of them exists. */
export function useRouteBatch(): UseQueryResult<BatchDetails | null> {
  const { ids = '' } = useLocalSearchParams<{ ids?: string }>();
  return useServiceQuery<BatchDetails | null>(['batch', ids], async (services) => {
    const [first, ...others] = await listHeatTreatmentDetails(services, ids.split(','));
    return first ? [first, ...others] : null;
  });
}
