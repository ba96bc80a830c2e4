import { useDialogs } from '../../components/dialogs/dialog-context';
import { useReportedMutation } from '../../components/dialogs/use-reported-mutation';
import { formatCount } from '../../domain/text';
import type { BackupTask } from '../../services/backup/backup-task';
import {
  confirmExport,
  exportBackup,
  type ExportedBackup,
} from '../../services/backup/export-backup';
import type { Services } from '../../services/services';
import { type BackupTaskState, useBackupTask } from './use-backup-task';

const SAVE_QUESTION =
  'Pritchel cannot see where the file went. It is safe only away from this phone: in a cloud drive, on a computer or on a USB stick.';

async function shareBackup(services: Services, task: BackupTask): Promise<ExportedBackup> {
  const backup = await exportBackup(services, task);
  await services.shareFile(backup.archivePath, 'application/zip');
  return backup;
}

function getSaveQuestion({ missingPhotoCount }: ExportedBackup): string {
  if (missingPhotoCount === 0) return SAVE_QUESTION;
  return `${SAVE_QUESTION}\n\nIt leaves out ${formatCount(missingPhotoCount, 'photo')} that this phone no longer has.`;
}

/** Exports, opens the share sheet, and then asks whether the file was saved. */
export function useBackupExport(): BackupTaskState & { startExport: () => Promise<void> } {
  const { runTask, ...taskState } = useBackupTask();
  const { confirmAction } = useDialogs();
  const recordExport = useReportedMutation(confirmExport);

  async function askWhetherSaved(backup: ExportedBackup): Promise<void> {
    const isSaved = await confirmAction({
      title: 'Did you save the backup?',
      message: getSaveQuestion(backup),
      confirmLabel: 'Yes, I saved it',
      cancelLabel: 'No',
    });
    if (isSaved) await recordExport(backup);
  }

  return {
    ...taskState,
    startExport: () => runTask('reading', shareBackup, (backup) => void askWhetherSaved(backup)),
  };
}
