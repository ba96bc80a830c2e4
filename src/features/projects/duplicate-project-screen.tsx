import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Notice } from '../../components/banner';
import { ListCard } from '../../components/card';
import { FormScreen } from '../../components/form/form-screen';
import { ListRow } from '../../components/list-row';
import { ProjectThumbnail } from '../../components/project-thumbnail';
import { RecordLoader } from '../../components/query-view';
import { Stepper } from '../../components/stepper';
import { useProject } from '../../context/project-queries';
import { useServiceMutation } from '../../context/service-queries';
import { formatCount } from '../../domain/text';
import { duplicateProject } from '../../services/database/project-duplication';
import { EMPTY_PROJECT_FILTER, setProjectFilter } from './project-filter-store';

const MAX_COPY_COUNT = 50;

function showProjectList(): void {
  setProjectFilter(EMPTY_PROJECT_FILTER);
  router.dismissTo('/');
}

export function DuplicateProjectScreen(): ReactNode {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const form = useForm({ defaultValues: { copyCount: 1 } });
  const { field } = useController({ control: form.control, name: 'copyCount' });
  const saveCopies = useServiceMutation(duplicateProject);

  return (
    <RecordLoader query={useProject(projectId)} noun="piece">
      {(project) => (
        <FormScreen
          title="Duplicate piece"
          form={form}
          saveLabel={`Make ${formatCount(field.value, 'copy', 'copies')}`}
          onSave={({ copyCount }) => saveCopies(projectId, copyCount)}
          onSaved={showProjectList}
        >
          <ListCard>
            <ListRow
              leading={<ProjectThumbnail project={project} size={56} />}
              title={project.name}
              subtitle={`No. ${project.serialNumber}`}
            />
            <ListRow
              title="Copies"
              trailing={
                <Stepper
                  noun="copies"
                  value={field.value}
                  min={1}
                  max={MAX_COPY_COUNT}
                  onChange={field.onChange}
                />
              }
            />
          </ListCard>
          <Notice
            tone="textSecondary"
            message="Each copy gets its own number, with this piece’s steel, sizes, stages, client and estimate. Sessions, photos, heat treatments and payments stay with the original."
          />
        </FormScreen>
      )}
    </RecordLoader>
  );
}
