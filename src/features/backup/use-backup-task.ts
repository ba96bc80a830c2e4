import { useRef, useState } from 'react';
import { useServiceMutation } from '../../context/service-queries';
import { useFormatter } from '../../context/use-formatter';
import { BackupError } from '../../domain/backup/backup-error';
import { describeBackupProblem } from '../../domain/backup/problem-text';
import type { BackupProgress, BackupStage, BackupTask } from '../../services/backup/backup-task';
import type { Services } from '../../services/services';

const UNKNOWN_FAILURE_MESSAGE = 'Check that your phone has free space, then try again.';

type Operation<Result> = (services: Services, task: BackupTask) => Promise<Result>;

export type BackupTaskState = {
  /** Null while no task runs. */
  progress: BackupProgress | null;
  /** Why the last task failed, in the user's words. */
  failureMessage: string | null;
  cancelTask: () => void;
};

type BackupTaskRunner = BackupTaskState & {
  /** Calls `onSuccess` unless the task fails or is cancelled. Does nothing while another task runs. */
  runTask: <Result>(
    firstStage: BackupStage,
    operation: Operation<Result>,
    onSuccess: (result: Result) => void,
  ) => Promise<void>;
};

function runOperation(
  services: Services,
  operation: Operation<void>,
  task: BackupTask,
): Promise<void> {
  return operation(services, task);
}

export function useBackupTask(): BackupTaskRunner {
  const { options } = useFormatter();
  const runMutation = useServiceMutation(runOperation);
  const [progress, setProgress] = useState<BackupProgress | null>(null);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  function describeFailure(error: unknown): string {
    return error instanceof BackupError
      ? describeBackupProblem(error.problem, options)
      : UNKNOWN_FAILURE_MESSAGE;
  }

  const runTask: BackupTaskRunner['runTask'] = async (firstStage, operation, onSuccess) => {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setFailureMessage(null);
    setProgress({ stage: firstStage, fraction: null });
    try {
      await runMutation((services, task) => operation(services, task).then(onSuccess), {
        signal,
        onProgress: setProgress,
      });
    } catch (error) {
      if (!signal.aborted) setFailureMessage(describeFailure(error));
    } finally {
      controllerRef.current = null;
      setProgress(null);
    }
  };

  return { progress, failureMessage, runTask, cancelTask: () => controllerRef.current?.abort() };
}
