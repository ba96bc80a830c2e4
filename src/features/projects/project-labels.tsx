import type { ReactNode } from 'react';
import { Badge } from '../../components/badge';
import { Text } from '../../components/text';
import type { ColorName } from '../../components/theme';
import { useToday } from '../../context/today-context';
import { getDeadlineLabel } from '../../domain/projects/deadline';
import type { ProjectSummary } from '../../domain/projects/project';
import { PROJECT_STATUS_LABELS, type ProjectStatus } from '../../domain/projects/project-status';

export const STATUS_COLORS: Record<ProjectStatus, ColorName> = {
  planned: 'textSecondary',
  active: 'accent',
  heat_treat: 'warning',
  finishing: 'info',
  done: 'success',
  abandoned: 'textSecondary',
};

export function StatusBadge({ status }: { status: ProjectStatus }): ReactNode {
  return <Badge label={PROJECT_STATUS_LABELS[status]} color={STATUS_COLORS[status]} />;
}

export function DeadlineText({ project }: { project: ProjectSummary }): ReactNode {
  const label = getDeadlineLabel(project, useToday());
  if (label === null) return null;
  return (
    <Text
      variant="caption"
      weight={label.isOverdue ? 'semibold' : 'medium'}
      color={label.isOverdue ? 'danger' : 'textSecondary'}
    >
      {label.text}
    </Text>
  );
}
