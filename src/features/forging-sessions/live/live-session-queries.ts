import type { UseQueryResult } from '@tanstack/react-query';
import type { Query } from '../../../components/query-view';
import { useServiceQuery } from '../../../context/service-queries';
import { listLiveSessions, type NamedLiveSession } from '../../../services/database/live-sessions';

export function useLiveSessions(): UseQueryResult<NamedLiveSession[]> {
  return useServiceQuery(['liveSessions'], listLiveSessions);
}

export function useLiveSession(projectId: string): Query<NamedLiveSession | null> {
  const { data, isError, refetch } = useLiveSessions();
  return {
    data: data && (data.find(({ session }) => session.projectId === projectId) ?? null),
    isError,
    refetch,
  };
}
