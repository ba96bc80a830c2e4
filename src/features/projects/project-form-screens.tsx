import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { FormScreen } from '../../components/form/form-screen';
import { RecordLoader } from '../../components/query-view';
import { useProject } from '../../context/project-queries';
import { useServiceMutation } from '../../context/service-queries';
import {
  EMPTY_PROJECT_INPUT,
  type Project,
  type ProjectInput,
  projectInputSchema,
} from '../../domain/projects/project';
import { createLibraryChoice } from '../../domain/steels/steel-choice';
import { createProject, updateProject } from '../../services/database/projects';
import { ProjectFields } from './project-fields';
import { EMPTY_PROJECT_FILTER, setProjectFilter } from './project-filter-store';

export function NewProjectScreen(): ReactNode {
  const { steelId } = useLocalSearchParams<{ steelId?: string }>();
  const initialValues = { ...EMPTY_PROJECT_INPUT, steel: createLibraryChoice(steelId) };
  const form = useForm({ resolver: zodResolver(projectInputSchema), defaultValues: initialValues });
  const saveProject = useServiceMutation(createProject);

  function openNewProject(projectId: string): void {
    // A filter that is still set could hide the new card.
    setProjectFilter(EMPTY_PROJECT_FILTER);
    router.replace(`/projects/${projectId}`);
  }

  return (
    <FormScreen
      title="New piece"
      form={form}
      saveLabel="Save piece"
      onSave={saveProject}
      onSaved={openNewProject}
    >
      <ProjectFields initialValues={initialValues} />
    </FormScreen>
  );
}

export function EditProjectScreen(): ReactNode {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return (
    <RecordLoader query={useProject(projectId)} noun="piece">
      {(project) => <EditProjectForm project={project} />}
    </RecordLoader>
  );
}

function EditProjectForm({ project }: { project: Project }): ReactNode {
  const form = useForm<ProjectInput>({
    resolver: zodResolver(projectInputSchema),
    defaultValues: project,
  });
  const saveProject = useServiceMutation(updateProject);
  return (
    <FormScreen
      title="Edit piece"
      form={form}
      saveLabel="Save piece"
      onSave={(input) => saveProject(project.id, input)}
    >
      <ProjectFields initialValues={project} />
    </FormScreen>
  );
}
