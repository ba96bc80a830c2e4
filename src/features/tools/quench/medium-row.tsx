import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/badge';
import { Column, Row } from '../../../components/layout';
import { Text } from '../../../components/text';
import { SPACING, useColors } from '../../../components/theme';
import { QUENCH_MEDIUM_LABELS } from '../../../domain/heat-treatment/quench-medium';
import { getVerdictTitle } from '../../../domain/heat-treatment/verdict-text';
import {
  CRACK_RISK_LABELS,
  CRACK_RISKS,
  getOutcomeTone,
  type MediumOutcome,
} from '../../../domain/tools/quench-comparison';

export function MediumRow({
  outcome,
  grade,
}: {
  outcome: MediumOutcome;
  grade: string;
}): ReactNode {
  const colors = useColors();
  const { medium, prediction, crackRisk, isTooSevere } = outcome;
  const riskColor = isTooSevere ? 'danger' : 'textSecondary';
  const riskText = `${CRACK_RISK_LABELS[crackRisk]} crack risk`;
  return (
    <Column gap="xs" style={styles.row} accessible>
      <Row justify="space-between">
        <Text weight="semibold">{QUENCH_MEDIUM_LABELS[medium]}</Text>
        <Badge label={getVerdictTitle(prediction)} color={getOutcomeTone(outcome)} />
      </Row>
      <Row gap="sm">
        <View style={styles.meter}>
          {CRACK_RISKS.map((risk, index) => (
            <View
              key={risk}
              style={[
                styles.segment,
                {
                  backgroundColor:
                    colors[index <= CRACK_RISKS.indexOf(crackRisk) ? riskColor : 'border'],
                },
              ]}
            />
          ))}
        </View>
        <Text variant="small" color={riskColor} isFlexible>
          {isTooSevere ? `${riskText}: too harsh for ${grade}` : riskText}
        </Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  meter: { flexDirection: 'row', gap: 2 },
  segment: { width: 6, height: 12, borderRadius: 2 },
});
