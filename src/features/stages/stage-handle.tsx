import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { useDialogs } from '../../components/dialogs/dialog-context';
import { getMoveActions } from '../../components/dialogs/move-actions';
import { useDeleteAction } from '../../components/dialogs/use-delete-action';
import { TextPromptSheet } from '../../components/form/text-prompt-sheet';
import { Icon } from '../../components/icon';
import { Touchable } from '../../components/touchable';
import { useServiceMutation } from '../../context/service-queries';
import { useServices } from '../../context/services-context';
import { type Stage, stageTitleSchema } from '../../domain/projects/stage';
import { deleteStage, renameStage } from '../../services/database/stages';

const DRAG_DELAY_MS = 250;

export type StageHandleProps = {
  projectId: string;
  stage: Stage;
  index: number;
  stageCount: number;
  onMove: (fromIndex: number, toIndex: number) => void;
};

/** Holding it drags the stage. A tap opens the menu, which can also move it. */
export function StageHandle({
  projectId,
  stage,
  index,
  stageCount,
  onMove,
}: StageHandleProps): ReactNode {
  const { playHaptic } = useServices();
  const { showMenu } = useDialogs();
  const dragRow = useReorderableDrag();
  const saveTitle = useServiceMutation(renameStage);
  const [isRenaming, setIsRenaming] = useState(false);
  const deleteAction = useDeleteAction({
    noun: 'stage',
    message: `“${stage.title}” is removed from this piece only.`,
    deleteRecord: (services) => deleteStage(services, projectId, stage.id),
    onDeleted: null,
  });

  function openMenu(): void {
    showMenu(stage.title, [
      { label: 'Rename', icon: Pencil, onSelect: () => setIsRenaming(true) },
      ...getMoveActions(index, stageCount, onMove),
      ...(stage.phase === 'final' ? [] : [deleteAction]),
    ]);
  }

  function startDrag(): void {
    playHaptic('tick');
    dragRow();
  }

  return (
    <>
      <Touchable
        aria-label={`Move or edit ${stage.title}`}
        onPress={openMenu}
        onLongPress={startDrag}
        delayLongPress={DRAG_DELAY_MS}
        style={styles.handle}
      >
        <Icon icon={GripVertical} color="textSecondary" size={20} />
      </Touchable>
      {isRenaming && (
        <TextPromptSheet
          title="Rename stage"
          label="Stage name"
          initialText={stage.title}
          schema={stageTitleSchema}
          onSave={(title) => saveTitle(projectId, stage.id, title)}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ handle: { alignItems: 'center' } });
