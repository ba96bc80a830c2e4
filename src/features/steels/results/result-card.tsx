import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Card } from '../../../components/card';
import { Column, Row } from '../../../components/layout';
import { Text } from '../../../components/text';
import { useToday } from '../../../context/today-context';
import { useFormatter } from '../../../context/use-formatter';
import {
  formatReading,
  getFinalReading,
  type HardnessReading,
  READING_CONDITION_LABELS,
} from '../../../domain/heat-treatment/hardness-reading';
import { formatShortDate } from '../../../domain/local-date';
import { listTemperedHardnesses, type SteelResult } from '../../../domain/steels/steel-results';
import { joinDetails } from '../../../domain/text';
import { StepLines } from '../step-lines';

export function ResultCard({ result }: { result: SteelResult }): ReactNode {
  const { formatLength } = useFormatter();
  const today = useToday();
  return (
    <Card onPress={() => router.navigate(`/heat-treatments/${result.id}`)}>
      <Row align="flex-start">
        <Column gap="none" isFlexible>
          <Text weight="semibold" numberOfLines={2}>
            {result.projectName}
          </Text>
          <Text variant="caption" color="textSecondary">
            {joinDetails([
              `No. ${result.serialNumber}`,
              formatShortDate(result.date, today),
              formatLength(result.thicknessMm),
            ])}
          </Text>
        </Column>
        <Outcome readings={result.readings} />
      </Row>
      <StepLines steps={result.steps} />
    </Card>
  );
}

/** Shows the spread of the tempered HRC readings, or else the final reading. */
function Outcome({ readings }: { readings: HardnessReading[] }): ReactNode {
  const { options, formatNumber } = useFormatter();
  const finalReading = getFinalReading(readings);
  if (!finalReading) {
    return (
      <Text variant="small" color="textSecondary">
        Not tested
      </Text>
    );
  }
  const hardnessesHrc = listTemperedHardnesses(readings);
  const hasSpread = new Set(hardnessesHrc).size > 1;
  return (
    <Column gap="none" align="flex-end">
      <Text variant="section" color={hardnessesHrc.length > 0 ? 'info' : 'text'}>
        {hasSpread
          ? `${formatNumber(Math.min(...hardnessesHrc), 2)}–${formatNumber(Math.max(...hardnessesHrc), 2)} HRC`
          : formatReading(finalReading, options)}
      </Text>
      <Text variant="caption" color="textSecondary">
        {READING_CONDITION_LABELS[finalReading.condition]}
      </Text>
    </Column>
  );
}
