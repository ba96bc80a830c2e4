import type { UseQueryResult } from '@tanstack/react-query';
import { useServiceQuery } from '../../context/service-queries';
import type { ProjectSummary } from '../../domain/projects/project';
import { listSimilarProjects, type ProjectFilter } from '../../services/database/project-list';

export function useSimilarProjects(filter: ProjectFilter): UseQueryResult<ProjectSummary[]> {
  return useServiceQuery(['similarProjects', filter], (services) =>
    listSimilarProjects(services, filter),
  );
}
