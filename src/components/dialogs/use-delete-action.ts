import Trash from 'lucide-react-native/icons/trash';
import type { ServiceFunction } from '../../context/service-queries';
import { navigateBack } from '../navigate-back';
import { useFocusGuard } from '../use-focus-guard';
import type { MenuAction } from './dialog-content';
import { useDialogs } from './dialog-context';
import { useReportedMutation } from './use-reported-mutation';

export type DeleteOptions = {
  /** The user's word for the record, such as "session". */
  noun: string;
  message?: string;
  deleteRecord: ServiceFunction<[], unknown>;
  /** The default goes back; null stays on the screen. */
  onDeleted?: (() => void) | null;
};

/** Returns the action that confirms, deletes a record and leaves its screen. */
export function useDeleteAction({
  noun,
  message = 'This cannot be undone.',
  deleteRecord,
  onDeleted = navigateBack,
}: DeleteOptions): MenuAction {
  const { confirmAction } = useDialogs();
  const runDeletion = useReportedMutation(deleteRecord);
  const leaveIfFocused = useFocusGuard();

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Delete this ${noun}?`,
      message,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && (await runDeletion()) && onDeleted) leaveIfFocused(onDeleted);
  }

  return { label: `Delete ${noun}`, icon: Trash, isDestructive: true, onSelect: confirmAndDelete };
}
