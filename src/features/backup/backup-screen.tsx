import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Share from 'lucide-react-native/icons/share';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { Banner } from '../../components/banner';
import { Button } from '../../components/button';
import { Card, Divider, ListCard } from '../../components/card';
import { IconTile } from '../../components/icon';
import { Row } from '../../components/layout';
import { ListRow } from '../../components/list-row';
import { QueryView } from '../../components/query-view';
import { Screen } from '../../components/screen';
import { Section } from '../../components/section';
import { Stat } from '../../components/stat';
import { Text } from '../../components/text';
import { useServices } from '../../context/services-context';
import { ARCHIVER_MISSING_MESSAGE } from '../../domain/backup/problem-text';
import { type RecordCounts, sumRecordCounts } from '../../domain/backup/record-counts';
import { formatFullDate, getLocalDate } from '../../domain/local-date';
import { useBackupStatus, useStoredRecordCounts, useUndoableImport } from './backup-queries';
import { FailureBanner } from './failure-banner';
import { ProgressScreen } from './progress-screen';
import { SaveQuestionScreen } from './save-question-screen';
import { getStatusHeading } from './status-heading';
import { TaskHeading } from './task-heading';
import { useBackupExport } from './use-backup-export';

export function BackupScreen(): ReactNode {
  const hasArchiver = useServices().archiver !== null;
  const { data: status } = useBackupStatus();
  const countsQuery = useStoredRecordCounts();
  const { progress, failureMessage, sharedBackup, startExport, finishExport, cancelTask } =
    useBackupExport();
  if (progress) return <ProgressScreen progress={progress} onCancel={cancelTask} />;
  if (sharedBackup) return <SaveQuestionScreen backup={sharedBackup} onAnswered={finishExport} />;

  return (
    <Screen
      title="Backup and restore"
      footer={
        <Button
          label="Export a backup"
          icon={Share}
          isDisabled={!hasArchiver}
          onPress={startExport}
        />
      }
    >
      {!hasArchiver && (
        <Banner tone="info" title="Not in Expo Go" message={ARCHIVER_MISSING_MESSAGE} />
      )}
      <FailureBanner title="Not exported" message={failureMessage} />
      <QueryView query={countsQuery}>
        {(counts) => (
          <>
            {status && <TaskHeading {...getStatusHeading(status)} />}
            <ContentsCard counts={counts} />
            {hasArchiver && <RestoreSection />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function ContentsCard({ counts }: { counts: RecordCounts }): ReactNode {
  const otherCount = sumRecordCounts(counts) - counts.projects - counts.photos;
  return (
    <Card>
      <Row>
        <Stat label="Pieces" value={String(counts.projects)} />
        <Stat label="Photos" value={String(counts.photos)} />
        <Stat label="Other records" value={String(otherCount)} />
      </Row>
      <Divider />
      <Text variant="small" color="textSecondary">
        A backup is one zip file with all of these and your settings. It has no password, so keep it
        somewhere private, away from this phone.
      </Text>
    </Card>
  );
}

function RestoreSection(): ReactNode {
  const { data: undoableImport } = useUndoableImport();
  return (
    <Section title="Restore">
      <ListCard>
        <ListRow
          title="Import a backup"
          subtitle="On a new phone, or after a loss"
          leading={<IconTile icon={ArchiveRestore} />}
          onPress={() => router.navigate('/settings/import')}
        />
        {undoableImport && (
          <ListRow
            title="Undo import"
            subtitle={`Imported ${formatFullDate(getLocalDate(undoableImport.importedAt))}`}
            leading={<IconTile icon={Undo2} />}
            onPress={() => router.navigate('/settings/undo-import')}
          />
        )}
      </ListCard>
    </Section>
  );
}
