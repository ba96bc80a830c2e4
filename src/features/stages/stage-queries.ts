import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useReportedMutation } from '../../components/dialogs/use-reported-mutation';
import { useServiceQuery } from '../../context/service-queries';
import type { Stage } from '../../domain/projects/stage';
import { listStages, reorderStages } from '../../services/database/stages';

export function useStages(projectId: string): UseQueryResult<Stage[]> {
  return useServiceQuery(['stages', projectId], (services) => listStages(services, projectId));
}

export function useReorderStages(projectId: string): (orderedStages: Stage[]) => Promise<boolean> {
  const queryClient = useQueryClient();
  const saveOrder = useReportedMutation(reorderStages);
  return (orderedStages) => {
    // Shows the new order before the write ends, or the dropped row would jump back.
    queryClient.setQueryData(['stages', projectId], orderedStages);
    return saveOrder(
      projectId,
      orderedStages.map(({ id }) => id),
    );
  };
}
