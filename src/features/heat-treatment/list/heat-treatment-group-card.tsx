import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/badge';
import { ListCard } from '../../../components/card';
import { Column, Row } from '../../../components/layout';
import { Chevron } from '../../../components/list-row';
import { ProjectThumbnail } from '../../../components/project-thumbnail';
import { Text } from '../../../components/text';
import { SPACING } from '../../../components/theme';
import { Touchable } from '../../../components/touchable';
import { useToday } from '../../../context/today-context';
import { useFormatter } from '../../../context/use-formatter';
import { formatReading, getFinalReading } from '../../../domain/heat-treatment/hardness-reading';
import type { HeatTreatment } from '../../../domain/heat-treatment/heat-treatment';
import { getOutcome } from '../../../domain/heat-treatment/measured-outcome';
import { QUENCH_MEDIUM_LABELS } from '../../../domain/heat-treatment/quench-medium';
import { getFinalQuench } from '../../../domain/heat-treatment/verdict';
import { formatShortDate } from '../../../domain/local-date';
import { getSteelName } from '../../../domain/steels/steel-choice';
import { joinDetails } from '../../../domain/text';
import type { HeatTreatmentGroup } from '../../../services/database/heat-treatment-list';

export function HeatTreatmentGroupCard({
  group: { project, heatTreatments },
}: {
  group: HeatTreatmentGroup;
}): ReactNode {
  return (
    <ListCard>
      <Row style={styles.row}>
        <ProjectThumbnail project={project} size={44} />
        <Text role="heading" variant="section" numberOfLines={2} isFlexible>
          {project.name}
        </Text>
        <Text variant="caption" color="textSecondary">
          No. {project.serialNumber}
        </Text>
      </Row>
      {heatTreatments.map((heatTreatment) => (
        <HeatTreatmentRow key={heatTreatment.id} heatTreatment={heatTreatment} />
      ))}
    </ListCard>
  );
}

function HeatTreatmentRow({ heatTreatment }: { heatTreatment: HeatTreatment }): ReactNode {
  const { options } = useFormatter();
  const outcome = getOutcome(heatTreatment);
  const quench = getFinalQuench(heatTreatment);
  const reading = getFinalReading(heatTreatment.readings);
  return (
    <Touchable onPress={() => router.navigate(`/heat-treatments/${heatTreatment.id}`)}>
      <Row gap="sm" style={styles.row}>
        <Column gap="xs" align="flex-start" isFlexible>
          <Badge label={outcome.title} color={outcome.tone} />
          <Text variant="small" color="textSecondary" numberOfLines={2}>
            {joinDetails([
              formatShortDate(heatTreatment.date, useToday()),
              getSteelName(heatTreatment.steel),
              quench && QUENCH_MEDIUM_LABELS[quench.medium],
            ])}
          </Text>
        </Column>
        {reading && <Text variant="section">{formatReading(reading, options)}</Text>}
        <Chevron />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.md } });
