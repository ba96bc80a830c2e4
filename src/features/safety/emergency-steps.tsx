import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../../components/layout';
import { Text } from '../../components/text';
import { SPACING } from '../../components/theme';

export function EmergencySteps({ steps }: { steps: string[] }): ReactNode {
  return steps.map((step, index) => (
    <Row key={step} align="flex-start" accessible>
      <Text variant="section" color="danger" style={styles.stepNumber}>
        {index + 1}
      </Text>
      <Text isFlexible>{step}</Text>
    </Row>
  ));
}

const styles = StyleSheet.create({ stepNumber: { minWidth: SPACING.md } });
