import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RecordLoader } from '../../components/query-view';
import { useProject } from '../../context/project-queries';
import { useServiceMutation, useServiceQuery } from '../../context/service-queries';
import { useServices } from '../../context/services-context';
import { useToday } from '../../context/today-context';
import { createEmptySessionInput } from '../../domain/projects/forging-session';
import { convertToSessionInput, getIdleTimeMs } from '../../domain/projects/live-session';
import {
  createForgingSession,
  deleteForgingSession,
  findForgingSession,
  updateForgingSession,
} from '../../services/database/forging-sessions';
import { discardLiveSession, finishLiveSession } from '../../services/database/live-sessions';
import { useLiveSession } from './live/live-session-queries';
import { SessionForm } from './session-form';

export function NewSessionScreen(): ReactNode {
  const { projectId = '' } = useLocalSearchParams<{ projectId?: string }>();
  const today = useToday();
  const saveSession = useServiceMutation(createForgingSession);
  return (
    <RecordLoader query={useProject(projectId)} noun="piece">
      {() => (
        <SessionForm
          title="New session"
          initialValues={createEmptySessionInput(today)}
          onSave={(input) => saveSession(projectId, input)}
        />
      )}
    </RecordLoader>
  );
}

/** Closing this form without saving leaves the live session paused. */
export function FinishLiveSessionScreen(): ReactNode {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const { getCurrentTime } = useServices();
  const saveSession = useServiceMutation(finishLiveSession);
  return (
    <RecordLoader query={useLiveSession(projectId)} noun="session">
      {({ session }) => (
        <SessionForm
          title="Finish session"
          initialValues={convertToSessionInput(session, getCurrentTime())}
          idleMinutes={Math.round(getIdleTimeMs(session, getCurrentTime()) / 60_000)}
          onSave={(input) => saveSession(projectId, input)}
          deleteRecord={(services) => discardLiveSession(services, projectId)}
        />
      )}
    </RecordLoader>
  );
}

export function EditSessionScreen(): ReactNode {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  const sessionQuery = useServiceQuery(['forgingSession', sessionId], (services) =>
    findForgingSession(services, sessionId),
  );
  const saveSession = useServiceMutation(updateForgingSession);
  return (
    <RecordLoader query={sessionQuery} noun="session">
      {(session) => (
        <SessionForm
          title="Edit session"
          initialValues={session}
          onSave={(input) => saveSession(session, input)}
          deleteRecord={(services) => deleteForgingSession(services, session)}
        />
      )}
    </RecordLoader>
  );
}
