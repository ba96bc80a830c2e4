import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Notice } from '../../../components/banner';
import { useProject } from '../../../context/project-queries';
import type { BatchDraft, BatchItemDraft } from '../../../domain/heat-treatment/batch';
import { hasSteel, isOtherSteel, isSameSteel } from '../../../domain/heat-treatment/steel-match';
import { getSteelName, type SteelChoice } from '../../../domain/steels/steel-choice';

/** Warns when a chosen project is not of the form's steel. */
export function MixedSteelNotice({ items }: { items: BatchItemDraft[] }): ReactNode {
  const batchSteel = useWatch<BatchDraft, 'steel'>({ name: 'steel' });
  const otherSteels = items
    .map(({ steel }) => steel)
    .filter((steel) => hasSteel(steel) && !isSameSteel(steel, batchSteel));
  if (otherSteels.length === 0) {
    return <ProjectSteelNotice projectId={items[0]?.projectId ?? ''} steel={batchSteel} />;
  }
  const names = [...new Set(otherSteels.map(getSteelName))].join(', ');
  return (
    <Notice
      tone="warning"
      message={`This batch also has ${names}. Each record keeps its own steel, so check that the steps suit them all.`}
    />
  );
}

function ProjectSteelNotice({
  projectId,
  steel,
}: {
  projectId: string;
  steel: SteelChoice;
}): ReactNode {
  const { data: project } = useProject(projectId);
  if (!project || !isOtherSteel(project.steel, steel)) return null;
  return (
    <Notice
      tone="warning"
      message={`“${project.name}” is ${getSteelName(project.steel)}, but this form says ${getSteelName(steel)}.`}
    />
  );
}
