import { usePreventRemove } from 'expo-router/react-navigation';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from '../../components/button';
import { EmptyState, IconMedallion } from '../../components/empty-state';
import { Column } from '../../components/layout';
import { ProgressBar } from '../../components/progress-bar';
import { Screen } from '../../components/screen';
import { Text } from '../../components/text';
import { useColors } from '../../components/theme';
import { useWakeLock } from '../../context/use-wake-lock';
import type { BackupProgress, BackupStage } from '../../services/backup/backup-task';

const STAGE_LABELS: Record<BackupStage, string> = {
  reading: 'Reading your journal',
  hashing: 'Checking every photo',
  packing: 'Packing the backup',
  unpacking: 'Opening the backup',
  moving: 'Copying photos',
  writing: 'Updating your journal',
};

type ProgressScreenProps = { progress: BackupProgress; onCancel: () => void };

/** Takes the place of a screen while its task runs. Going back cancels the task instead of leaving. */
export function ProgressScreen({ progress, onCancel }: ProgressScreenProps): ReactNode {
  const isCancellable = progress.stage !== 'writing';
  useWakeLock();
  usePreventRemove(true, () => isCancellable && onCancel());
  return (
    <Screen
      variant="bare"
      isScrollable={false}
      footer={
        <Button label="Cancel" variant="secondary" isDisabled={!isCancellable} onPress={onCancel} />
      }
    >
      <EmptyState
        drawing={<IconMedallion icon={Archive} />}
        title={STAGE_LABELS[progress.stage]}
        message="Keep Pritchel open. With many photos, this can take a few minutes."
        action={<StageProgress {...progress} />}
      />
    </Screen>
  );
}

function StageProgress({ stage, fraction }: BackupProgress): ReactNode {
  const colors = useColors();
  if (fraction === null) {
    return (
      <ActivityIndicator
        aria-label={STAGE_LABELS[stage]}
        size="large"
        color={colors.accent}
        style={styles.frame}
      />
    );
  }
  const percent = Math.round(fraction * 100);
  return (
    <Column
      role="progressbar"
      aria-label={STAGE_LABELS[stage]}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      accessible
      style={styles.frame}
    >
      <ProgressBar fraction={fraction} color="accent" />
      <Text variant="figure" align="center">{`${percent} %`}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { width: 260, minHeight: 52 },
});
