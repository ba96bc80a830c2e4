import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useEffect, useState } from 'react';
import { Button } from '../../components/button';
import { ListCard } from '../../components/card';
import { IconTile } from '../../components/icon';
import { ListRow } from '../../components/list-row';
import { Screen } from '../../components/screen';
import { ScrollPane } from '../../components/scroll-pane';
import { useServices } from '../../context/services-context';
import { type BackupTask, deleteWorkDirectory } from '../../services/backup/backup-task';
import { importBackup } from '../../services/backup/import-backup';
import { openBackup, type OpenedBackup } from '../../services/backup/open-backup';
import type { ReplacementResult } from '../../services/backup/replace-journal';
import type { Services } from '../../services/services';
import { FailureBanner } from './failure-banner';
import { ImportReviewScreen } from './import-review-screen';
import { ProgressScreen } from './progress-screen';
import { ReplacementResultScreen } from './replacement-result-screen';
import { TaskHeading } from './task-heading';
import { useBackupTask } from './use-backup-task';

async function pickBackup(services: Services, task: BackupTask): Promise<OpenedBackup | null> {
  const sourceUri = await services.pickDocument();
  return sourceUri === null ? null : openBackup(services, sourceUri, task);
}

export function ImportScreen(): ReactNode {
  const services = useServices();
  const { progress, failureMessage, runTask, cancelTask } = useBackupTask();
  const [backup, setBackup] = useState<OpenedBackup | null>(null);
  const [result, setResult] = useState<ReplacementResult | null>(null);

  // Frees the unpacked files when the user leaves without importing.
  useEffect(() => {
    if (backup) return () => void deleteWorkDirectory(services, backup.workDirectory);
  }, [backup, services]);

  async function replaceJournal(confirmedBackup: OpenedBackup): Promise<void> {
    await runTask(
      'moving',
      (_, task) => importBackup(services, confirmedBackup, task).finally(() => setBackup(null)),
      setResult,
    );
  }

  if (progress) return <ProgressScreen progress={progress} onCancel={cancelTask} />;
  if (result) {
    return (
      <ReplacementResultScreen
        title="Backup imported"
        message="If it was the wrong one, you can undo this under Backup and restore."
        result={result}
      />
    );
  }
  if (backup)
    return (
      <ImportReviewScreen document={backup.document} onConfirm={() => replaceJournal(backup)} />
    );
  return (
    <ChooseBackupScreen
      failureMessage={failureMessage}
      onChoose={() => runTask('unpacking', pickBackup, setBackup)}
    />
  );
}

type ChooseBackupScreenProps = { failureMessage: string | null; onChoose: () => void };

function ChooseBackupScreen({ failureMessage, onChoose }: ChooseBackupScreenProps): ReactNode {
  return (
    <Screen
      title="Import"
      isScrollable={false}
      footer={<Button label="Choose a backup file" icon={FolderOpen} onPress={onChoose} />}
    >
      <ScrollPane>
        <FailureBanner title="Not imported" message={failureMessage} />
        <TaskHeading
          icon={ArchiveRestore}
          color="accent"
          title="Bring your journal back"
          message="A backup replaces the journal and the settings on this phone. It is not merged."
        />
        <ListCard>
          <ListRow
            title="Checked first"
            subtitle="Every record and photo"
            leading={<IconTile icon={ShieldCheck} />}
          />
          <ListRow
            title="You confirm"
            subtitle="With its date and what it holds"
            leading={<IconTile icon={ListChecks} />}
          />
          <ListRow
            title="You can undo it"
            subtitle="Until the next import or erase"
            leading={<IconTile icon={Undo2} />}
          />
        </ListCard>
      </ScrollPane>
    </Screen>
  );
}
