import { router } from 'expo-router';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import type { ReactNode } from 'react';
import { Button } from '../../components/button';
import { EmptyState, IconMedallion } from '../../components/empty-state';
import { QueryView } from '../../components/query-view';
import { ScrollPane } from '../../components/scroll-pane';
import { useForgingSessions } from '../../context/project-queries';
import { DIMENSION_KEYS } from '../../domain/dimensions';
import type { ForgingSession } from '../../domain/projects/forging-session';
import type { Project } from '../../domain/projects/project';
import { getShapeSeries } from '../../domain/projects/shape';
import { DimensionCard } from './dimension-card';
import { OutlineCard } from './outline-card';

export function ShapeTab({ project }: { project: Project }): ReactNode {
  return (
    <QueryView query={useForgingSessions(project.id)}>
      {(sessions) => <ShapeCharts project={project} sessions={sessions} />}
    </QueryView>
  );
}

function ShapeCharts({
  project,
  sessions,
}: {
  project: Project;
  sessions: ForgingSession[];
}): ReactNode {
  const charts = DIMENSION_KEYS.map((dimensionKey) => ({
    dimensionKey,
    series: getShapeSeries(project, sessions, dimensionKey),
  })).filter(({ series }) => series.currentMm !== null || series.targetMm !== null);

  if (charts.length === 0) {
    return (
      <EmptyState
        drawing={<IconMedallion icon={ChartSpline} />}
        title="Nothing measured yet"
        message="Set the finished size and measure after each session to watch the steel move."
        action={
          <Button
            label="Set the size"
            onPress={() => router.navigate(`/projects/${project.id}/edit`)}
          />
        }
      />
    );
  }
  return (
    <ScrollPane>
      <OutlineCard project={project} sessions={sessions} />
      {charts.map((chart) => (
        <DimensionCard key={chart.dimensionKey} {...chart} />
      ))}
    </ScrollPane>
  );
}
