import type { StagePhase } from './stage';

export const PROJECT_STATUSES = [
  'planned',
  'active',
  'heat_treat',
  'finishing',
  'done',
  'abandoned',
] as const;
export type ProjectStatus = (typeof PROJECT_STATUSES)[number];

export const PROJECT_STATUS_LABELS: Record<ProjectStatus, string> = {
  planned: 'Planned',
  active: 'Active',
  heat_treat: 'Heat treat',
  finishing: 'Finishing',
  done: 'Done',
  abandoned: 'Abandoned',
};

export type ProjectProgress = {
  isAbandoned: boolean;
  completedPhases: StagePhase[];
  hasHeatTreatment: boolean;
  hasForgingSession: boolean;
};

export function getProjectStatus(progress: ProjectProgress): ProjectStatus {
  if (progress.isAbandoned) return 'abandoned';
  if (progress.completedPhases.includes('final')) return 'done';
  if (progress.completedPhases.includes('finishing')) return 'finishing';
  if (progress.hasHeatTreatment) return 'heat_treat';
  if (progress.hasForgingSession || progress.completedPhases.length > 0) return 'active';
  return 'planned';
}
