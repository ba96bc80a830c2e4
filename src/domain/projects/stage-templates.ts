import type { ProjectType } from './project';
import type { Stage } from './stage';

export type StageTemplate = Pick<Stage, 'title' | 'phase'>[];

const EDGED_TEMPLATE: StageTemplate = [
  { title: 'Drawing out', phase: 'making' },
  { title: 'Profiling', phase: 'making' },
  { title: 'Bevelling', phase: 'making' },
  { title: 'Normalizing', phase: 'making' },
  { title: 'Hardening', phase: 'making' },
  { title: 'Tempering', phase: 'making' },
  { title: 'Grinding', phase: 'finishing' },
  { title: 'Handle', phase: 'finishing' },
  { title: 'Final finish', phase: 'final' },
];

const ORNAMENTAL_TEMPLATE: StageTemplate = [
  { title: 'Measure and draw', phase: 'making' },
  { title: 'Cut stock', phase: 'making' },
  { title: 'Forge', phase: 'making' },
  { title: 'Assemble', phase: 'making' },
  { title: 'Coat', phase: 'making' },
  { title: 'Final finish', phase: 'final' },
];

export function getStageTemplate(projectType: ProjectType): StageTemplate {
  return projectType === 'ornamental' ? ORNAMENTAL_TEMPLATE : EDGED_TEMPLATE;
}

/** True when no stage was ticked, added, renamed, moved or deleted. */
export function isUnmodifiedTemplate(stages: Stage[], projectType: ProjectType): boolean {
  const template = getStageTemplate(projectType);
  return (
    stages.length === template.length &&
    stages.every(
      (stage, index) => stage.completedDate === null && stage.title === template[index]?.title,
    )
  );
}
