import { createScreenStore } from '../../context/screen-store';
import type { ProjectFilter } from '../../services/database/project-list';

export const EMPTY_PROJECT_FILTER: ProjectFilter = { status: null, query: '' };

export const useProjectFilter = createScreenStore(EMPTY_PROJECT_FILTER);

export function setProjectFilter(changes: Partial<ProjectFilter>): void {
  useProjectFilter.setState(changes);
}
