import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { ClientFields } from '../../components/form/client-fields';
import { FormScreen } from '../../components/form/form-screen';
import { RecordLoader } from '../../components/query-view';
import { useProject } from '../../context/project-queries';
import { useServiceMutation } from '../../context/service-queries';
import { type Project, type ProjectInput, projectInputSchema } from '../../domain/projects/project';
import { updateProject } from '../../services/database/projects';

export function ClientFormScreen(): ReactNode {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return (
    <RecordLoader query={useProject(projectId)} noun="piece">
      {(project) => <ClientForm project={project} />}
    </RecordLoader>
  );
}

function ClientForm({ project }: { project: Project }): ReactNode {
  const form = useForm<ProjectInput>({
    resolver: zodResolver(projectInputSchema),
    defaultValues: project,
  });
  const saveProject = useServiceMutation(updateProject);
  return (
    <FormScreen
      title="Client and estimate"
      form={form}
      saveLabel="Save"
      onSave={(input) => saveProject(project.id, input)}
    >
      <ClientFields />
    </FormScreen>
  );
}
