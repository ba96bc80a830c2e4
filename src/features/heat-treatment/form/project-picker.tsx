import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Notice } from '../../../components/banner';
import { Button } from '../../../components/button';
import { Divider } from '../../../components/card';
import { useSubmission, WRITE_FAILURE_MESSAGE } from '../../../components/form/use-submission';
import { Column } from '../../../components/layout';
import { ActionRow } from '../../../components/list-row';
import { QueryView } from '../../../components/query-view';
import { SearchField } from '../../../components/search-field';
import { Text } from '../../../components/text';
import { SPACING } from '../../../components/theme';
import { VirtualList } from '../../../components/virtual-list';
import { useProjectList } from '../../../context/project-queries';
import { useServiceMutation } from '../../../context/service-queries';
import { type BatchDraft, hasItemInput } from '../../../domain/heat-treatment/batch';
import { EMPTY_PROJECT_INPUT } from '../../../domain/projects/project';
import { formatCount } from '../../../domain/text';
import { createProject } from '../../../services/database/projects';
import { ProjectOption } from './project-option';

type ProjectPickerProps = {
  initialIds: string[];
  isBatchAllowed: boolean;
  onSelect: (projectIds: string[]) => Promise<void>;
};

/** Selects one project or several, or creates one from the typed name and the form's steel. */
export function ProjectPicker({
  initialIds,
  isBatchAllowed,
  onSelect,
}: ProjectPickerProps): ReactNode {
  const { getValues } = useFormContext<BatchDraft>();
  const [query, setQuery] = useState('');
  // Null while one tap selects one project.
  const [checkedIds, setCheckedIds] = useState(initialIds.length > 1 ? initialIds : null);
  const listQuery = useProjectList({ status: null, query });
  const saveProject = useServiceMutation(createProject);
  const { status, submitOnce } = useSubmission();
  const name = query.trim();

  async function createAndSelect(): Promise<void> {
    const projectId = await saveProject({
      ...EMPTY_PROJECT_INPUT,
      name,
      steel: getValues('steel'),
    });
    await onSelect([...(checkedIds ?? []), projectId]);
  }

  function selectOption(projectId: string): void {
    if (checkedIds === null) void submitOnce(() => onSelect([projectId]));
    else if (checkedIds.includes(projectId))
      setCheckedIds(checkedIds.filter((id) => id !== projectId));
    else setCheckedIds([...checkedIds, projectId]);
  }

  return (
    <>
      <SearchField label="Search, or name a new piece" query={query} onChange={setQuery} />
      {isBatchAllowed && checkedIds === null && (listQuery.data?.length ?? 0) > 0 && (
        <ActionRow
          icon={ListChecks}
          label="Choose several"
          onPress={() => setCheckedIds(initialIds)}
        />
      )}
      {status === 'failed' && <Notice tone="danger" message={WRITE_FAILURE_MESSAGE} />}
      <QueryView query={listQuery}>
        {(projects) => (
          <VirtualList
            data={projects}
            extraData={checkedIds}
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
              <ProjectOption
                project={project}
                isChecked={checkedIds?.includes(project.id)}
                onPress={() => selectOption(project.id)}
              />
            )}
          />
        )}
      </QueryView>
      {checkedIds !== null && (
        <SelectionFooter
          checkedIds={checkedIds}
          onConfirm={() => submitOnce(() => onSelect(checkedIds))}
        />
      )}
    </>
  );
}

function SelectionFooter({
  checkedIds,
  onConfirm,
}: {
  checkedIds: string[];
  onConfirm: () => void;
}): ReactNode {
  const items = useFormContext<BatchDraft>().getValues('items');
  const isDroppingInput =
    items.length > 1 &&
    items.some((item) => !checkedIds.includes(item.projectId) && hasItemInput(item));
  return (
    <Column gap="sm" style={styles.footer}>
      {isDroppingInput && (
        <Notice
          tone="warning"
          message="A piece that you unticked loses the readings and note typed for it."
        />
      )}
      <Button
        label={
          checkedIds.length === 0
            ? 'Tick the pieces'
            : `Use ${formatCount(checkedIds.length, 'piece')}`
        }
        isDisabled={checkedIds.length === 0}
        onPress={onConfirm}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ footer: { paddingBottom: SPACING.md } });
