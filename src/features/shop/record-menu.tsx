import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { MenuButton } from '../../components/dialogs/menu-button';
import { type DeleteOptions, useDeleteAction } from '../../components/dialogs/use-delete-action';

type RecordMenuProps = DeleteOptions & { title: string; editRoute: string };

/** The Edit and Delete actions of a detail screen. */
export function RecordMenu({ title, editRoute, ...deleteOptions }: RecordMenuProps): ReactNode {
  const editAction = {
    label: `Edit ${deleteOptions.noun}`,
    icon: Pencil,
    onSelect: () => router.navigate(editRoute),
  };
  const deleteAction = useDeleteAction(deleteOptions);
  return <MenuButton title={title} actions={[editAction, deleteAction]} />;
}
