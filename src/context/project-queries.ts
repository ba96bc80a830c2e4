import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import type { HeatTreatment } from '../domain/heat-treatment/heat-treatment';
import type { ForgingSession } from '../domain/projects/forging-session';
import type { Project, ProjectSummary } from '../domain/projects/project';
import { listForgingSessions } from '../services/database/forging-sessions';
import { listProjectHeatTreatments } from '../services/database/heat-treatment-list';
import {
  countProjectsByStatus,
  listProjects,
  type ProjectCounts,
  type ProjectFilter,
} from '../services/database/project-list';
import { findProject } from '../services/database/projects';
import { usePagedQuery, useServiceQuery } from './service-queries';

// Several features read these. A query that one feature reads stays in that feature.

export function useProjectList(filter: ProjectFilter): UseInfiniteQueryResult<ProjectSummary[]> {
  return usePagedQuery(['projects', filter], (services, offset) =>
    listProjects(services, filter, offset),
  );
}

export function useProjectCounts(): UseQueryResult<ProjectCounts> {
  return useServiceQuery(['projectCounts'], countProjectsByStatus);
}

export function useProject(projectId: string): UseQueryResult<Project | null> {
  return useServiceQuery(['project', projectId], (services) => findProject(services, projectId));
}

export function useForgingSessions(projectId: string): UseQueryResult<ForgingSession[]> {
  return useServiceQuery(['forgingSessions', projectId], (services) =>
    listForgingSessions(services, projectId),
  );
}

export function useProjectHeatTreatments(projectId: string): UseQueryResult<HeatTreatment[]> {
  return useServiceQuery(['projectHeatTreatments', projectId], (services) =>
    listProjectHeatTreatments(services, projectId),
  );
}
