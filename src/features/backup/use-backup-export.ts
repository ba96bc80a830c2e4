import { useState } from 'react';
import type { BackupTask } from '../../services/backup/backup-task';
import { exportBackup, type ExportedBackup } from '../../services/backup/export-backup';
import type { Services } from '../../services/services';
import { type BackupTaskState, useBackupTask } from './use-backup-task';

type BackupExport = BackupTaskState & {
  /** The backup that went to the share sheet, until the user has said whether it was saved. */
  sharedBackup: ExportedBackup | null;
  startExport: () => Promise<void>;
  finishExport: () => void;
};

async function shareBackup(services: Services, task: BackupTask): Promise<ExportedBackup> {
  const backup = await exportBackup(services, task);
  await services.shareFile(backup.archivePath, 'application/zip');
  return backup;
}

export function useBackupExport(): BackupExport {
  const { runTask, ...taskState } = useBackupTask();
  const [sharedBackup, setSharedBackup] = useState<ExportedBackup | null>(null);
  return {
    ...taskState,
    sharedBackup,
    startExport: () => runTask('reading', shareBackup, setSharedBackup),
    finishExport: () => setSharedBackup(null),
  };
}
