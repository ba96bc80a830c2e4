import { router, useLocalSearchParams } from 'expo-router';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/button';
import { useDeleteAction } from '../../../components/dialogs/use-delete-action';
import { useReportedMutation } from '../../../components/dialogs/use-reported-mutation';
import { Row } from '../../../components/layout';
import { RecordLoader } from '../../../components/query-view';
import { Screen } from '../../../components/screen';
import { useServices } from '../../../context/services-context';
import { useWakeLock } from '../../../context/use-wake-lock';
import {
  discardLiveSession,
  type NamedLiveSession,
  updateLiveSession,
} from '../../../services/database/live-sessions';
import { CameraButton } from './camera-button';
import { HeatCounter } from './heat-counter';
import { useLiveSession } from './live-session-queries';
import { LiveStats } from './live-stats';

export function LiveForgingScreen(): ReactNode {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return (
    <RecordLoader query={useLiveSession(projectId)} noun="session">
      {(liveSession) => <LiveForging {...liveSession} />}
    </RecordLoader>
  );
}

function LiveForging({ session, projectName }: NamedLiveSession): ReactNode {
  useWakeLock();
  const { projectId } = session;
  const { playHaptic } = useServices();
  const applyAction = useReportedMutation(updateLiveSession);
  const discardAction = useDeleteAction({
    noun: 'session',
    message: 'It has no heats, so there is nothing to log.',
    deleteRecord: (services) => discardLiveSession(services, projectId),
  });
  const heatCount = session.heatOffsetsMs.length;
  const isPaused = session.resumedAt === null;

  function addHeat(): void {
    playHaptic('impact');
    void applyAction(projectId, 'add_heat');
  }

  async function openSessionForm(): Promise<void> {
    if (await applyAction(projectId, 'pause')) router.replace(`/projects/${projectId}/forge/edit`);
  }

  return (
    <Screen
      title={projectName}
      isScrollable={false}
      actions={<CameraButton projectId={projectId} />}
      footer={
        <Row gap="sm" align="stretch" style={styles.controls}>
          <Button
            icon={Undo2}
            label="Undo"
            variant="secondary"
            isFlexible
            isDisabled={heatCount === 0}
            onPress={() => applyAction(projectId, 'undo_heat')}
          />
          <Button
            icon={isPaused ? Play : Pause}
            label={isPaused ? 'Resume' : 'Pause'}
            variant="secondary"
            isFlexible
            onPress={() => applyAction(projectId, isPaused ? 'resume' : 'pause')}
          />
          <Button
            label="Finish"
            variant="contrast"
            isFlexible
            onPress={heatCount === 0 ? discardAction.onSelect : openSessionForm}
          />
        </Row>
      }
    >
      <LiveStats session={session} />
      <HeatCounter heatCount={heatCount} isPaused={isPaused} onPress={addHeat} />
    </Screen>
  );
}

const styles = StyleSheet.create({ controls: { minHeight: 72 } });
