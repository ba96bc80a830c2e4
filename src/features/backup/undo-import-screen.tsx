import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { RecordLoader } from '../../components/query-view';
import { formatBackupTime } from '../../domain/backup/backup-status';
import { describeReplacement } from '../../domain/backup/record-counts';
import { undoImport } from '../../services/backup/undo-import';
import { useUndoableImport } from './backup-queries';
import { DiscardReviewScreen } from './discard-review-screen';
import { ProgressScreen } from './progress-screen';
import { ReplacementResultScreen } from './replacement-result-screen';
import { useReplacement } from './use-replacement';

export function UndoImportScreen(): ReactNode {
  const importQuery = useUndoableImport();
  const { progress, result, failureMessage, startReplacement, cancelTask } =
    useReplacement(undoImport);
  if (progress) return <ProgressScreen progress={progress} onCancel={cancelTask} />;
  if (result) {
    return (
      <ReplacementResultScreen
        title="Import undone"
        message="Your journal, photos and settings are back as they were before it."
        result={result}
      />
    );
  }

  return (
    <RecordLoader query={importQuery} noun="import">
      {({ importedAt, recordCounts }) => (
        <DiscardReviewScreen
          actionLabel="Undo import"
          heading={{
            icon: Undo2,
            color: 'warning',
            title: 'Go back to your earlier journal',
            message: `You get the journal as it was on ${formatBackupTime(importedAt)}. Anything recorded since then is lost.`,
          }}
          nextCounts={recordCounts}
          getConfirmation={(currentCounts) => ({
            title: 'Undo the import?',
            message: `This ${describeReplacement(currentCounts, recordCounts)}, and cannot be undone.`,
            confirmLabel: 'Undo import',
          })}
          failureTitle="Not undone"
          failureMessage={failureMessage}
          onConfirm={startReplacement}
        />
      )}
    </RecordLoader>
  );
}
