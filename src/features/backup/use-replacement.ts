import { useState } from 'react';
import type { ServiceFunction } from '../../context/service-queries';
import type { ReplacementResult } from '../../services/backup/replace-journal';
import { type BackupTaskState, useBackupTask } from './use-backup-task';

type Replacement = BackupTaskState & {
  /** Null until the replacement has succeeded. */
  result: ReplacementResult | null;
  startReplacement: () => Promise<void>;
};

export function useReplacement(
  replaceJournal: ServiceFunction<[], ReplacementResult>,
): Replacement {
  const { runTask, ...taskState } = useBackupTask();
  const [result, setResult] = useState<ReplacementResult | null>(null);
  return {
    ...taskState,
    result,
    startReplacement: () => runTask('writing', replaceJournal, setResult),
  };
}
