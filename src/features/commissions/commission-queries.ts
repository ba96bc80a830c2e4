import type { UseQueryResult } from '@tanstack/react-query';
import { useServiceQuery } from '../../context/service-queries';
import type { Commission } from '../../domain/commissions/commission';
import { findCommission } from '../../services/commissions';

export function useCommission(projectId: string): UseQueryResult<Commission | null> {
  return useServiceQuery(['commission', projectId], (services) =>
    findCommission(services, projectId),
  );
}
