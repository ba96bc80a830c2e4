import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { IconTile } from '../../components/icon';
import { ListRow } from '../../components/list-row';
import type { Project } from '../../domain/projects/project';
import { openClientForm } from './navigation';

export function ClientRow({ project }: { project: Project }): ReactNode {
  return (
    <ListRow
      leading={<IconTile icon={User} />}
      title={project.clientName || 'No client named'}
      subtitle={project.clientContact}
      onPress={() => openClientForm(project.id)}
    />
  );
}
