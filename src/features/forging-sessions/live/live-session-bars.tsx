import { router } from 'expo-router';
import Hammer from 'lucide-react-native/icons/hammer';
import type { ReactNode } from 'react';
import { ActivityBar } from '../../../components/activity-bar';
import { useCurrentTime } from '../../../context/use-current-time';
import { getForgeTimeMs } from '../../../domain/projects/live-session';
import { formatCount, joinDetails } from '../../../domain/text';
import { formatTimer } from '../../../domain/units/format-timer';
import type { NamedLiveSession } from '../../../services/database/live-sessions';
import { useLiveSessions } from './live-session-queries';

export function LiveSessionBars(): ReactNode {
  return useLiveSessions().data?.map((liveSession) => (
    <LiveSessionBar key={liveSession.session.projectId} {...liveSession} />
  ));
}

function LiveSessionBar({ session, projectName }: NamedLiveSession): ReactNode {
  const forgeTimeMs = getForgeTimeMs(session, useCurrentTime());
  return (
    <ActivityBar
      icon={Hammer}
      color="accent"
      title={projectName}
      detail={joinDetails([
        formatCount(session.heatOffsetsMs.length, 'heat'),
        session.resumedAt === null ? 'Paused' : formatTimer(forgeTimeMs),
      ])}
      onPress={() => router.navigate(`/projects/${session.projectId}/forge`)}
    />
  );
}
