import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { Button } from '../../../components/button';
import { QueryView, RecordLoader } from '../../../components/query-view';
import { Screen } from '../../../components/screen';
import { useProject, useProjectHeatTreatments } from '../../../context/project-queries';
import { useProjectRunId } from '../../../context/use-project-run-id';
import { HeatTreatmentGroupCard } from './heat-treatment-group-card';
import { NoHeatTreatments } from './no-heat-treatments';

export function ProjectHeatTreatmentsScreen(): ReactNode {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const heatTreatmentsQuery = useProjectHeatTreatments(projectId);
  const { data: runId } = useProjectRunId(projectId);
  const openForm = (pathname: string): void => router.navigate({ pathname, params: { projectId } });

  return (
    <RecordLoader query={useProject(projectId)} noun="piece">
      {(project) => (
        <Screen
          title="Heat treatments"
          footer={
            <>
              <Button
                icon={Timer}
                label={runId ? 'Back to the timed run' : 'Timed run'}
                variant="secondary"
                onPress={() => (runId ? router.navigate(`/runs/${runId}`) : openForm('/runs/new'))}
              />
              <Button
                icon={Plus}
                label="Record a heat treatment"
                onPress={() => openForm('/heat-treatments/new')}
              />
            </>
          }
        >
          <QueryView query={heatTreatmentsQuery}>
            {(heatTreatments) =>
              heatTreatments.length === 0 ? (
                <NoHeatTreatments />
              ) : (
                <HeatTreatmentGroupCard group={{ project, heatTreatments }} />
              )
            }
          </QueryView>
        </Screen>
      )}
    </RecordLoader>
  );
}
