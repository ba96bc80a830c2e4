import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { Notice } from '../../../components/banner';
import { Divider } from '../../../components/card';
import { useSubmission, WRITE_FAILURE_MESSAGE } from '../../../components/form/use-submission';
import { ActionRow, ListRow } from '../../../components/list-row';
import { ProjectThumbnail } from '../../../components/project-thumbnail';
import { QueryView } from '../../../components/query-view';
import { SearchField } from '../../../components/search-field';
import { Text } from '../../../components/text';
import { VirtualList } from '../../../components/virtual-list';
import { useProjectList } from '../../../context/project-queries';
import { useServiceMutation } from '../../../context/service-queries';
import type { HeatTreatmentDraft } from '../../../domain/heat-treatment/heat-treatment';
import { EMPTY_PROJECT_INPUT } from '../../../domain/projects/project';
import { getSteelName } from '../../../domain/steels/steel-choice';
import { joinDetails } from '../../../domain/text';
import { createProject } from '../../../services/database/projects';

/** Searches the projects, or creates one from the typed name and the form's steel. */
export function ProjectPicker({
  onSelect,
}: {
  onSelect: (projectId: string) => Promise<void>;
}): ReactNode {
  const { getValues } = useFormContext<HeatTreatmentDraft>();
  const [query, setQuery] = useState('');
  const listQuery = useProjectList({ status: null, query });
  const saveProject = useServiceMutation(createProject);
  const { status, submitOnce } = useSubmission();
  const name = query.trim();

  async function createAndSelect(): Promise<void> {
    await onSelect(await saveProject({ ...EMPTY_PROJECT_INPUT, name, steel: getValues('steel') }));
  }

  return (
    <>
      <SearchField label="Search, or name a new piece" query={query} onChange={setQuery} />
      {status === 'failed' && <Notice tone="danger" message={WRITE_FAILURE_MESSAGE} />}
      <QueryView query={listQuery}>
        {(projects) => (
          <VirtualList
            data={projects}
            pagedQuery={listQuery}
            keyExtractor={({ id }) => id}
            ItemSeparatorComponent={Divider}
            ListEmptyComponent={
              <Text color="textSecondary">
                {name ? 'No piece has that name.' : 'No pieces yet. Type a name to create one.'}
              </Text>
            }
            ListFooterComponent={
              name ? (
                <ActionRow
                  icon={Plus}
                  label={`Create “${name}”`}
                  onPress={() => submitOnce(createAndSelect)}
                />
              ) : null
            }
            renderItem={({ item: project }) => (
              <ListRow
                leading={<ProjectThumbnail project={project} size={44} />}
                title={project.name}
                subtitle={joinDetails([`No. ${project.serialNumber}`, getSteelName(project.steel)])}
                onPress={() => submitOnce(() => onSelect(project.id))}
              />
            )}
          />
        )}
      </QueryView>
    </>
  );
}
