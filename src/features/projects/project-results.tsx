import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { Button } from '../../components/button';
import { NoResults } from '../../components/empty-state';
import { QueryView } from '../../components/query-view';
import { Text } from '../../components/text';
import { useDebouncedValue } from '../../components/use-debounced-value';
import { VirtualList } from '../../components/virtual-list';
import type { ProjectSummary } from '../../domain/projects/project';
import { isFuzzySearchable } from '../../domain/projects/project-search';
import type { ProjectFilter } from '../../services/database/project-list';
import { ProjectCard } from './project-card';
import { EMPTY_PROJECT_FILTER, setProjectFilter } from './project-filter-store';
import { useSimilarProjects } from './project-list-queries';

type ProjectResultsProps = {
  filter: ProjectFilter;
  listQuery: UseInfiniteQueryResult<ProjectSummary[]>;
};

/** Shows substring matches and, only when there are none and typing has paused, fuzzy matches. */
export function ProjectResults({ filter, listQuery }: ProjectResultsProps): ReactNode {
  const isTyping = useDebouncedValue(filter.query) !== filter.query;
  return (
    <QueryView query={listQuery}>
      {(projects) => {
        if (projects.length > 0) {
          return (
            <VirtualList
              key={filter.status}
              data={projects}
              keyExtractor={({ id }) => id}
              renderItem={renderCard}
              pagedQuery={listQuery}
            />
          );
        }
        if (isTyping || listQuery.isFetching) return null;
        return isFuzzySearchable(filter.query) ? (
          <SimilarProjects filter={filter} />
        ) : (
          <NoMatches />
        );
      }}
    </QueryView>
  );
}

function SimilarProjects({ filter }: { filter: ProjectFilter }): ReactNode {
  return (
    <QueryView query={useSimilarProjects(filter)}>
      {(projects) =>
        projects.length === 0 ? (
          <NoMatches />
        ) : (
          <>
            <Text variant="small" color="textSecondary">
              No exact match. Did you mean:
            </Text>
            <VirtualList data={projects} keyExtractor={({ id }) => id} renderItem={renderCard} />
          </>
        )
      }
    </QueryView>
  );
}

function NoMatches(): ReactNode {
  return (
    <NoResults
      message="Search by name, client, steel or number, or try another status."
      action={
        <Button
          label="Show all pieces"
          variant="secondary"
          onPress={() => setProjectFilter(EMPTY_PROJECT_FILTER)}
        />
      }
    />
  );
}

function renderCard({ item }: { item: ProjectSummary }): ReactElement {
  return <ProjectCard project={item} />;
}
