import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Card } from '../../components/card';
import { Row } from '../../components/layout';
import { Chevron } from '../../components/list-row';
import { Stat } from '../../components/stat';
import { useForgingSessions, useProjectHeatTreatments } from '../../context/project-queries';
import { useFormatter } from '../../context/use-formatter';
import {
  getFinalReading,
  READING_CONDITION_LABELS,
} from '../../domain/heat-treatment/hardness-reading';
import type { HeatTreatment } from '../../domain/heat-treatment/heat-treatment';
import { countHeats, sumSessionMinutes } from '../../domain/projects/forging-session';
import { formatHoursAndMinutes } from '../../domain/units/format-timer';

const PENDING_VALUE = '–';

/** The project's totals. It opens the project's heat treatments. */
export function WorkSummary({ projectId }: { projectId: string }): ReactNode {
  const { data: sessions } = useForgingSessions(projectId);
  const { data: heatTreatments } = useProjectHeatTreatments(projectId);
  return (
    <Card onPress={() => router.navigate(`/projects/${projectId}/heat-treatments`)}>
      <Row>
        <Stat label="Heats" value={sessions ? String(countHeats(sessions)) : PENDING_VALUE} />
        <Stat
          label="Worked"
          value={sessions ? formatHoursAndMinutes(sumSessionMinutes(sessions)) : PENDING_VALUE}
          unit="h"
        />
        <HeatTreatmentStat heatTreatments={heatTreatments} />
        <Chevron />
      </Row>
    </Card>
  );
}

function HeatTreatmentStat({
  heatTreatments,
}: {
  heatTreatments: HeatTreatment[] | undefined;
}): ReactNode {
  const { formatNumber } = useFormatter();
  const reading = getFinalReading(heatTreatments?.[0]?.readings ?? []);
  if (reading?.method === 'rockwell') {
    return (
      <Stat
        label={READING_CONDITION_LABELS[reading.condition]}
        value={formatNumber(reading.hardnessHrc, 1)}
        unit="HRC"
      />
    );
  }
  return <Stat label="Heat treatments" value={String(heatTreatments?.length ?? PENDING_VALUE)} />;
}
