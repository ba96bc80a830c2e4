import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { BackupStatus } from '../../domain/backup/backup-status';
import { formatFullDate, getLocalDate } from '../../domain/local-date';
import type { TaskHeadingProps } from './task-heading';

export function getStatusHeading({
  lastExportedAt,
  unexportedChangeCount,
}: BackupStatus): TaskHeadingProps {
  if (lastExportedAt === null) {
    return {
      icon: ShieldAlert,
      color: 'warning',
      title: 'No backup yet',
      message: 'This phone holds the only copy of your journal.',
    };
  }
  const title = `Last backup ${formatFullDate(getLocalDate(lastExportedAt))}`;
  return unexportedChangeCount > 0
    ? {
        icon: ShieldAlert,
        color: 'warning',
        title,
        message: 'Your work since then is only on this phone.',
      }
    : { icon: ShieldCheck, color: 'success', title, message: 'No record has changed since then.' };
}
