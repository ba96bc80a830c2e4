import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useReportedMutation } from '../../../components/dialogs/use-reported-mutation';
import { navigateBack } from '../../../components/navigate-back';
import { useServiceQuery } from '../../../context/service-queries';
import type { Run } from '../../../domain/heat-treatment/run';
import type { RunAction } from '../../../domain/heat-treatment/run-actions';
import { findRun } from '../../../services/database/runs';
import { updateRun } from '../../../services/runs';
import { getBatchRoute } from '../batch/batch-route';

export function useRun(runId: string): UseQueryResult<Run | null> {
  return useServiceQuery(['run', runId], (services) => findRun(services, runId));
}

/** Returns the function that applies an action, and leaves the screen when that finishes the run. */
export function useRunDispatch(runId: string): (action: RunAction) => Promise<boolean> {
  return useReportedMutation(async (services, action: RunAction) => {
    const recordIds = await updateRun(services, runId, action);
    services.playHaptic(recordIds === null ? 'impact' : 'success');
    if (recordIds !== null) leaveFinishedRun(recordIds);
  });
}

/** `recordIds` is empty when every step was skipped. */
export function leaveFinishedRun(recordIds: string[]): void {
  if (recordIds.length === 0) navigateBack();
  else router.replace(getBatchRoute(recordIds));
}
