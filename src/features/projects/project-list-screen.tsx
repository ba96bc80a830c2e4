import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Button } from '../../components/button';
import { Chip, ChipScroller } from '../../components/chip';
import { AnvilDrawing } from '../../components/drawings/anvil-drawing';
import { EmptyState } from '../../components/empty-state';
import { IconButton } from '../../components/icon-button';
import { QueryView } from '../../components/query-view';
import { Screen } from '../../components/screen';
import { SearchField } from '../../components/search-field';
import { useProjectCounts, useProjectList } from '../../context/project-queries';
import { PROJECT_STATUS_LABELS, PROJECT_STATUSES } from '../../domain/projects/project-status';
import type { ProjectCounts } from '../../services/database/project-list';
import { setProjectFilter, useProjectFilter } from './project-filter-store';
import { ProjectResults } from './project-results';

function openProjectForm(): void {
  router.navigate('/projects/new');
}

export function ProjectListScreen({ banner }: { banner: ReactNode }): ReactNode {
  const filter = useProjectFilter();
  const listQuery = useProjectList(filter);
  const countsQuery = useProjectCounts();
  // The counts scan every project, so a page that has rows does not wait for them.
  const hasProjects = Boolean(listQuery.data?.length || countsQuery.data?.total);

  return (
    <Screen
      variant="tab"
      title="Projects"
      isScrollable={false}
      actions={
        hasProjects && (
          <IconButton
            icon={Plus}
            label="Create a piece"
            variant="primary"
            onPress={openProjectForm}
          />
        )
      }
    >
      {banner}
      {hasProjects ? (
        <>
          <SearchField
            label="Search pieces"
            query={filter.query}
            onChange={(query) => setProjectFilter({ query })}
          />
          <StatusFilter counts={countsQuery.data} />
          <ProjectResults filter={filter} listQuery={listQuery} />
        </>
      ) : (
        <QueryView query={countsQuery}>{() => <NoProjects />}</QueryView>
      )}
    </Screen>
  );
}

function StatusFilter({ counts }: { counts: ProjectCounts | undefined }): ReactNode {
  const selectedStatus = useProjectFilter((filter) => filter.status);

  function appendCount(label: string, countKey: keyof ProjectCounts): string {
    return counts ? `${label} ${counts[countKey] ?? 0}` : label;
  }

  return (
    <ChipScroller>
      <Chip
        label={appendCount('All', 'total')}
        isSelected={selectedStatus === null}
        onPress={() => setProjectFilter({ status: null })}
      />
      {PROJECT_STATUSES.map((status) => (
        <Chip
          key={status}
          label={appendCount(PROJECT_STATUS_LABELS[status], status)}
          isSelected={selectedStatus === status}
          onPress={() => setProjectFilter({ status })}
        />
      ))}
    </ChipScroller>
  );
}

function NoProjects(): ReactNode {
  return (
    <EmptyState
      drawing={<AnvilDrawing />}
      title="No pieces yet"
      message="Give each piece a card. Its heats, quench, hardness and photos stay together, on this phone."
      action={<Button icon={Plus} label="Create a piece" onPress={openProjectForm} />}
    />
  );
}
