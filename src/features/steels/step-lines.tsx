import type { ReactNode } from 'react';
import { Column, Row } from '../../components/layout';
import { Text } from '../../components/text';
import { useFormatter } from '../../context/use-formatter';
import { formatStep } from '../../domain/heat-treatment/format-step';
import { type HeatTreatmentStep, STEP_TYPE_LABELS } from '../../domain/heat-treatment/step';

/** A whole schedule at a glance, one line a step. */
export function StepLines({ steps }: { steps: HeatTreatmentStep[] }): ReactNode {
  const { options } = useFormatter();
  return (
    <Column gap="xs">
      {steps.map((step, index) => (
        <Row key={index} align="flex-start">
          <Text variant="small" color="textSecondary">
            {STEP_TYPE_LABELS[step.type]}
          </Text>
          <Text variant="small" weight="medium" align="right" isFlexible>
            {formatStep(step, options)}
          </Text>
        </Row>
      ))}
    </Column>
  );
}
