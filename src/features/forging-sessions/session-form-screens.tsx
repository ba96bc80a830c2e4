import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { FormScreen } from '../../components/form/form-screen';
import { RecordLoader } from '../../components/query-view';
import { useProject } from '../../context/project-queries';
import { useServiceMutation, useServiceQuery } from '../../context/service-queries';
import { useToday } from '../../context/today-context';
import { EMPTY_DIMENSIONS } from '../../domain/dimensions';
import {
  type ForgingSession,
  forgingSessionInputSchema,
} from '../../domain/projects/forging-session';
import {
  createForgingSession,
  deleteForgingSession,
  findForgingSession,
  updateForgingSession,
} from '../../services/database/forging-sessions';
import { SessionFields } from './session-fields';

export function NewSessionScreen(): ReactNode {
  const { projectId = '' } = useLocalSearchParams<{ projectId?: string }>();
  return (
    <RecordLoader query={useProject(projectId)} noun="piece">
      {(project) => <NewSessionForm projectId={project.id} />}
    </RecordLoader>
  );
}

function NewSessionForm({ projectId }: { projectId: string }): ReactNode {
  const form = useForm({
    resolver: zodResolver(forgingSessionInputSchema),
    defaultValues: {
      kind: 'forge',
      date: useToday(),
      heatCount: null,
      durationMinutes: null,
      dimensions: EMPTY_DIMENSIONS,
      behaviours: [],
      note: '',
    },
  });
  const saveSession = useServiceMutation(createForgingSession);
  return (
    <FormScreen
      title="New session"
      form={form}
      saveLabel="Save session"
      onSave={(input) => saveSession(projectId, input)}
    >
      <SessionFields />
    </FormScreen>
  );
}

export function EditSessionScreen(): ReactNode {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  const sessionQuery = useServiceQuery(['forgingSession', sessionId], (services) =>
    findForgingSession(services, sessionId),
  );
  return (
    <RecordLoader query={sessionQuery} noun="session">
      {(session) => <EditSessionForm session={session} />}
    </RecordLoader>
  );
}

function EditSessionForm({ session }: { session: ForgingSession }): ReactNode {
  const form = useForm({
    resolver: zodResolver(forgingSessionInputSchema),
    defaultValues: session,
  });
  const saveSession = useServiceMutation(updateForgingSession);
  return (
    <FormScreen
      title="Edit session"
      form={form}
      saveLabel="Save session"
      onSave={(input) => saveSession(session, input)}
      deletion={{
        noun: 'session',
        deleteRecord: (services) => deleteForgingSession(services, session),
      }}
    >
      <SessionFields />
    </FormScreen>
  );
}
