import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Copy from 'lucide-react-native/icons/copy';
import Flame from 'lucide-react-native/icons/flame';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import type { MenuAction } from '../../components/dialogs/dialog-content';
import { MenuButton } from '../../components/dialogs/menu-button';
import { useDeleteAction } from '../../components/dialogs/use-delete-action';
import { useReportedMutation } from '../../components/dialogs/use-reported-mutation';
import type { Project } from '../../domain/projects/project';
import { setProjectAbandoned } from '../../services/database/projects';
import { deleteProject } from '../../services/project-deletion';

export function ProjectMenu({ project }: { project: Project }): ReactNode {
  const setAbandoned = useReportedMutation(setProjectAbandoned);
  const deleteAction = useDeleteAction({
    noun: 'piece',
    message: `“${project.name}” goes for good, with its stages, sessions, photos, estimate, payments and heat treatments. To keep the record, abandon it instead.`,
    deleteRecord: (services) => deleteProject(services, project.id),
    // The screens underneath may show the deleted project's records.
    onDeleted: () => router.dismissAll(),
  });

  const actions: MenuAction[] = [
    {
      label: 'Edit piece',
      icon: Pencil,
      onSelect: () => router.navigate(`/projects/${project.id}/edit`),
    },
    {
      label: 'Heat treatments',
      icon: Flame,
      onSelect: () => router.navigate(`/projects/${project.id}/heat-treatments`),
    },
    {
      label: 'Duplicate piece',
      icon: Copy,
      onSelect: () => router.navigate(`/projects/${project.id}/copies/new`),
    },
    project.status === 'abandoned'
      ? {
          label: 'Resume piece',
          icon: ArchiveRestore,
          onSelect: () => setAbandoned(project.id, false),
        }
      : { label: 'Abandon piece', icon: Archive, onSelect: () => setAbandoned(project.id, true) },
    deleteAction,
  ];
  return <MenuButton title={project.name} actions={actions} />;
}
