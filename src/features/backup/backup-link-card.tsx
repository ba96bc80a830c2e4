import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { ListCard } from '../../components/card';
import { IconTile } from '../../components/icon';
import { ListRow } from '../../components/list-row';
import { useBackupStatus } from './backup-queries';
import { getStatusHeading } from './status-heading';

/** The card in Settings that shows the last confirmed export. */
export function BackupLinkCard(): ReactNode {
  const { data: status } = useBackupStatus();
  const heading = status && getStatusHeading(status);
  return (
    <ListCard>
      <ListRow
        title="Backup and restore"
        subtitle={heading?.title ?? 'Export, import and undo'}
        leading={<IconTile icon={heading?.icon ?? Archive} color={heading?.color} />}
        onPress={() => router.navigate('/settings/backup')}
      />
    </ListCard>
  );
}
