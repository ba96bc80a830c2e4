import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import type { Confirmation } from '../../components/dialogs/dialog-content';
import { EMPTY_RECORD_COUNTS, type RecordCounts } from '../../domain/backup/record-counts';
import { formatCount } from '../../domain/text';
import { eraseAll } from '../../services/backup/erase-all';
import { useUndoableImport } from './backup-queries';
import { DiscardReviewScreen } from './discard-review-screen';
import { ProgressScreen } from './progress-screen';
import { ReplacementResultScreen } from './replacement-result-screen';
import { useReplacement } from './use-replacement';

function getEraseConfirmation({ projects, photos }: RecordCounts): Confirmation {
  return {
    title: 'Erase everything?',
    message: `This deletes ${formatCount(projects, 'piece')}, ${formatCount(photos, 'photo')} and every other record. It cannot be undone.`,
    confirmLabel: 'Erase everything',
  };
}

export function EraseScreen(): ReactNode {
  const { data: undoableImport } = useUndoableImport();
  const { progress, result, failureMessage, startReplacement, cancelTask } =
    useReplacement(eraseAll);
  if (progress) return <ProgressScreen progress={progress} onCancel={cancelTask} />;
  if (result) {
    return (
      <ReplacementResultScreen
        title="Everything is erased"
        message="Backups that you saved elsewhere are untouched."
        result={result}
      />
    );
  }

  return (
    <DiscardReviewScreen
      actionLabel="Erase all"
      heading={{
        icon: Trash,
        color: 'danger',
        title: 'Start with an empty journal',
        message: undoableImport
          ? 'Every record, photo and setting is deleted, and so is the journal from before your last import.'
          : 'Every record, photo and setting on this phone is deleted. Only a backup can bring them back.',
      }}
      nextCounts={EMPTY_RECORD_COUNTS}
      getConfirmation={getEraseConfirmation}
      failureTitle="Not erased"
      failureMessage={failureMessage}
      onConfirm={startReplacement}
    />
  );
}
