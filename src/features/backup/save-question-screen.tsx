import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { Button } from '../../components/button';
import { useReportedMutation } from '../../components/dialogs/use-reported-mutation';
import { EmptyState, IconMedallion } from '../../components/empty-state';
import { Screen } from '../../components/screen';
import { formatCount } from '../../domain/text';
import { confirmExport, type ExportedBackup } from '../../services/backup/export-backup';

const SAVE_QUESTION =
  'Pritchel cannot see where the file went. It is safe only away from this phone: in a cloud drive, on a computer or on a USB stick.';

type SaveQuestionScreenProps = { backup: ExportedBackup; onAnswered: () => void };

/** Not a dialog: iOS can end a share while its sheet is still open, and then presents no other. */
export function SaveQuestionScreen({ backup, onAnswered }: SaveQuestionScreenProps): ReactNode {
  const recordExport = useReportedMutation(confirmExport);

  function confirmSaved(): void {
    void recordExport(backup);
    onAnswered();
  }

  return (
    <Screen
      variant="bare"
      isScrollable={false}
      footer={
        <>
          <Button label="Yes, I saved it" onPress={confirmSaved} />
          <Button label="No" variant="secondary" onPress={onAnswered} />
        </>
      }
    >
      <EmptyState
        drawing={<IconMedallion icon={Share} />}
        title="Did you save the backup?"
        message={getSaveQuestion(backup)}
      />
    </Screen>
  );
}

function getSaveQuestion({ missingPhotoCount }: ExportedBackup): string {
  if (missingPhotoCount === 0) return SAVE_QUESTION;
  return `${SAVE_QUESTION}\n\nIt leaves out ${formatCount(missingPhotoCount, 'photo')} that this phone no longer has.`;
}
