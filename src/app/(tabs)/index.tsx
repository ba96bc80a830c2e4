import type { ReactNode } from 'react';
import { BackupReminder } from '../../features/backup/backup-reminder';
import { ProjectListScreen } from '../../features/projects/project-list-screen';

export default function ProjectsRoute(): ReactNode {
  return <ProjectListScreen banner={<BackupReminder />} />;
}
