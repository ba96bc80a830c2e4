import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactNode } from 'react';
import { Notice } from '../../components/banner';
import { Button } from '../../components/button';
import { RecordLoader } from '../../components/query-view';
import { Screen } from '../../components/screen';
import { ScrollPane } from '../../components/scroll-pane';
import { formatBackupTime } from '../../domain/backup/backup-status';
import { describeReplacement } from '../../domain/backup/record-counts';
import type { BackupDocument } from '../../services/backup/backup-document';
import { countRecords } from '../../services/backup/table-rows';
import { useStoredRecordCounts, useUndoableImport } from './backup-queries';
import { RecordCountsCard } from './record-counts-card';
import { TaskHeading } from './task-heading';

type ImportReviewScreenProps = { document: BackupDocument; onConfirm: () => void };

export function ImportReviewScreen({ document, onConfirm }: ImportReviewScreenProps): ReactNode {
  const { data: earlierImport } = useUndoableImport();
  const backupCounts = countRecords(document.tables);
  const backupTime = formatBackupTime(Date.parse(document.createdAt));
  const footer = (
    <>
      {earlierImport && (
        <Notice
          tone="warning"
          message="After this, the journal from before your last import can no longer be brought back."
        />
      )}
      <Button label="Replace my journal" onPress={onConfirm} />
    </>
  );

  return (
    <RecordLoader query={useStoredRecordCounts()} noun="journal">
      {(currentCounts) => (
        <Screen title="Import" isScrollable={false} footer={footer}>
          <ScrollPane>
            <TaskHeading
              icon={ArchiveRestore}
              color="accent"
              title="Import this backup?"
              message={`The backup from ${backupTime} ${describeReplacement(currentCounts, backupCounts)}.`}
            />
            <RecordCountsCard currentCounts={currentCounts} nextCounts={backupCounts} />
          </ScrollPane>
        </Screen>
      )}
    </RecordLoader>
  );
}
