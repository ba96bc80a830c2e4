import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { Button } from '../../components/button';
import { ListCard } from '../../components/card';
import type { Confirmation } from '../../components/dialogs/dialog-content';
import { useDialogs } from '../../components/dialogs/dialog-context';
import { IconTile } from '../../components/icon';
import { ListRow } from '../../components/list-row';
import { RecordLoader } from '../../components/query-view';
import { Screen } from '../../components/screen';
import { ScrollPane } from '../../components/scroll-pane';
import type { RecordCounts } from '../../domain/backup/record-counts';
import { useBackupStatus, useStoredRecordCounts } from './backup-queries';
import { FailureBanner } from './failure-banner';
import { ProgressScreen } from './progress-screen';
import { RecordCountsCard } from './record-counts-card';
import { SaveQuestionScreen } from './save-question-screen';
import { getStatusHeading } from './status-heading';
import { TaskHeading, type TaskHeadingProps } from './task-heading';
import { useBackupExport } from './use-backup-export';

type DiscardReviewScreenProps = {
  actionLabel: string;
  heading: TaskHeadingProps;
  nextCounts: RecordCounts;
  getConfirmation: (currentCounts: RecordCounts) => Confirmation;
  failureTitle: string;
  failureMessage: string | null;
  onConfirm: () => void;
};

/** Guards an action that discards the journal for good: shows the counts, offers an export and asks. */
export function DiscardReviewScreen({
  actionLabel,
  heading,
  nextCounts,
  getConfirmation,
  failureTitle,
  failureMessage,
  onConfirm,
}: DiscardReviewScreenProps): ReactNode {
  const countsQuery = useStoredRecordCounts();
  const { confirmAction } = useDialogs();
  const exportTask = useBackupExport();
  if (exportTask.progress)
    return <ProgressScreen progress={exportTask.progress} onCancel={exportTask.cancelTask} />;
  if (exportTask.sharedBackup)
    return (
      <SaveQuestionScreen backup={exportTask.sharedBackup} onAnswered={exportTask.finishExport} />
    );

  async function confirmDiscard(currentCounts: RecordCounts): Promise<void> {
    if (await confirmAction({ ...getConfirmation(currentCounts), isDestructive: true }))
      onConfirm();
  }

  return (
    <RecordLoader query={countsQuery} noun="journal">
      {(currentCounts) => (
        <Screen
          title={actionLabel}
          isScrollable={false}
          footer={
            <>
              <Button
                label="Export a backup first"
                variant="secondary"
                icon={Share}
                onPress={exportTask.startExport}
              />
              <Button
                label={actionLabel}
                variant="destructive"
                onPress={() => confirmDiscard(currentCounts)}
              />
            </>
          }
        >
          <ScrollPane>
            <FailureBanner title={failureTitle} message={failureMessage} />
            <FailureBanner title="Not exported" message={exportTask.failureMessage} />
            <TaskHeading {...heading} />
            <LastBackupCard />
            <RecordCountsCard currentCounts={currentCounts} nextCounts={nextCounts} />
          </ScrollPane>
        </Screen>
      )}
    </RecordLoader>
  );
}

function LastBackupCard(): ReactNode {
  const { data: status } = useBackupStatus();
  if (!status) return null;
  const { icon, color, title, message } = getStatusHeading(status);
  return (
    <ListCard>
      <ListRow title={title} subtitle={message} leading={<IconTile icon={icon} color={color} />} />
    </ListCard>
  );
}
