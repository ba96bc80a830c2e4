import Layers from 'lucide-react-native/icons/layers';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ListCard } from '../../../components/card';
import { IconButton } from '../../../components/icon-button';
import { Row } from '../../../components/layout';
import { ActionRow, ListRow } from '../../../components/list-row';
import { Section } from '../../../components/section';
import { Stepper } from '../../../components/stepper';
import { SPACING } from '../../../components/theme';
import {
  countLayers,
  type DamascusStep,
  MAX_DAMASCUS_STEP_COUNT,
  PIECE_COUNT_RANGE,
  STARTING_LAYER_RULE,
} from '../../../domain/tools/damascus';
import { isValidNumber } from '../../../domain/units/number-rule';

export const DEFAULT_STACK_STEP: DamascusStep = { type: 'stack', pieceCount: 3 };

type DamascusStepsProps = {
  startingLayerCount: number;
  steps: DamascusStep[];
  onChange: (steps: DamascusStep[]) => void;
};

export function DamascusSteps({
  startingLayerCount,
  steps,
  onChange,
}: DamascusStepsProps): ReactNode {
  const hasRoom = steps.length < MAX_DAMASCUS_STEP_COUNT;

  function formatLayersAfter(stepIndex: number): string | undefined {
    if (!isValidNumber(startingLayerCount, STARTING_LAYER_RULE)) return undefined;
    return `${countLayers(startingLayerCount, steps.slice(0, stepIndex + 1))} layers`;
  }

  return (
    <Section title="After the first weld">
      <ListCard>
        {steps.map((step, stepIndex) => (
          <StepRow
            key={stepIndex}
            step={step}
            stepNumber={stepIndex + 1}
            layersText={formatLayersAfter(stepIndex)}
            onChange={(nextStep) =>
              onChange(steps.map((other, index) => (index === stepIndex ? nextStep : other)))
            }
            onRemove={() => onChange(steps.filter((_, index) => index !== stepIndex))}
          />
        ))}
        {hasRoom && (
          <ActionRow
            icon={Layers}
            label="Add a cut and stack"
            onPress={() => onChange([...steps, DEFAULT_STACK_STEP])}
          />
        )}
        {hasRoom && (
          <ActionRow
            icon={Undo2}
            label="Add a fold"
            onPress={() => onChange([...steps, { type: 'fold' }])}
          />
        )}
      </ListCard>
    </Section>
  );
}

type StepRowProps = {
  step: DamascusStep;
  stepNumber: number;
  layersText?: string;
  onChange: (step: DamascusStep) => void;
  onRemove: () => void;
};

function StepRow({ step, stepNumber, layersText, onChange, onRemove }: StepRowProps): ReactNode {
  return (
    <ListRow
      title={step.type === 'fold' ? 'Fold' : 'Cut and stack'}
      subtitle={layersText}
      trailing={
        <Row gap="none" style={styles.controls}>
          {step.type === 'stack' && (
            <Stepper
              noun={`pieces in step ${stepNumber}`}
              value={step.pieceCount}
              {...PIECE_COUNT_RANGE}
              onChange={(pieceCount) => onChange({ type: 'stack', pieceCount })}
            />
          )}
          <IconButton
            icon={X}
            label={`Remove step ${stepNumber}`}
            variant="plain"
            onPress={onRemove}
          />
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({ controls: { marginRight: -SPACING.md } });
