import { router } from 'expo-router';
import Flame from 'lucide-react-native/icons/flame';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { ListCard } from '../../components/card';
import { ActionRow } from '../../components/list-row';
import { useProjectHeatTreatments } from '../../context/project-queries';
import { useProjectRunId } from '../../context/use-project-run-id';
import type { Project } from '../../domain/projects/project';

/** Leads to the project's timed run, or to the form for its first heat treatment. */
export function HeatTreatmentLink({ project }: { project: Project }): ReactNode {
  const { data: heatTreatments } = useProjectHeatTreatments(project.id);
  const { data: runId } = useProjectRunId(project.id);
  if (runId) {
    return (
      <ListCard>
        <ActionRow
          icon={Timer}
          label="Back to the timed run"
          onPress={() => router.navigate(`/runs/${runId}`)}
        />
      </ListCard>
    );
  }
  if (project.type === 'ornamental' || heatTreatments?.length !== 0) return null;
  return (
    <ListCard>
      <ActionRow
        icon={Flame}
        label="Record a heat treatment"
        onPress={() => router.navigate(`/heat-treatments/new?projectId=${project.id}`)}
      />
    </ListCard>
  );
}
