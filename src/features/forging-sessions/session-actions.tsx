import { router } from 'expo-router';
import Hammer from 'lucide-react-native/icons/hammer';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Button } from '../../components/button';
import { useReportedMutation } from '../../components/dialogs/use-reported-mutation';
import { Row } from '../../components/layout';
import { startLiveSession } from '../../services/database/live-sessions';
import { useLiveSession } from './live/live-session-queries';

export function SessionActions({ projectId }: { projectId: string }): ReactNode {
  const startSession = useReportedMutation(startLiveSession);
  const isLive = Boolean(useLiveSession(projectId).data);

  async function openLiveForging(): Promise<void> {
    if (isLive || (await startSession(projectId))) router.navigate(`/projects/${projectId}/forge`);
  }

  return (
    <Row align="stretch">
      <Button
        icon={Plus}
        label="Log session"
        variant="secondary"
        isFlexible
        onPress={() => router.navigate({ pathname: '/sessions/new', params: { projectId } })}
      />
      <Button
        icon={Hammer}
        label={isLive ? 'Back to forging' : 'Start forging'}
        isFlexible
        onPress={openLiveForging}
      />
    </Row>
  );
}
