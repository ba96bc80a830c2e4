import type { ReactNode } from 'react';
import { BackupLinkCard } from '../../features/backup/backup-link-card';
import { SettingsScreen } from '../../features/settings/settings-screen';

export default function SettingsRoute(): ReactNode {
  return <SettingsScreen backupCard={<BackupLinkCard />} />;
}
