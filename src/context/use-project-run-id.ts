import type { UseQueryResult } from '@tanstack/react-query';
import { findProjectRunId } from '../services/database/runs';
import { useServiceQuery } from './service-queries';

export function useProjectRunId(projectId: string): UseQueryResult<string | null> {
  return useServiceQuery(['projectRunId', projectId], (services) =>
    findProjectRunId(services, projectId),
  );
}
