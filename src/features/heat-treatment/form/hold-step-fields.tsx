import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { ChoiceInput } from '../../../components/form/choice-field';
import { FieldRow } from '../../../components/form/field-frame';
import { NumberField } from '../../../components/form/number-field';
import { Row } from '../../../components/layout';
import { Stepper } from '../../../components/stepper';
import { Text } from '../../../components/text';
import {
  HEATING_TEMPERATURE_RULE,
  HOLD_RULE,
  type HoldStepType,
  MAX_CYCLE_COUNTS,
  TEMPERATURE_INDICATOR_LABELS,
  TEMPERATURE_RULE,
  type TemperatureIndicator,
} from '../../../domain/heat-treatment/step';
import {
  isAtCycleLimit,
  type ScheduleDraft,
  type StepDraft,
} from '../../../domain/heat-treatment/step-drafts';

type TemperatureMethod = TemperatureIndicator | 'measured';

const GLOWING_METHOD_LABELS = { measured: 'Measured', ...TEMPERATURE_INDICATOR_LABELS };
const TEMPERING_METHOD_LABELS = {
  measured: 'Measured',
  colour: TEMPERATURE_INDICATOR_LABELS.colour,
};

type HoldStepFieldsProps = {
  index: number;
  type: HoldStepType;
  title: string;
  steps: StepDraft[];
  hasWarning?: boolean;
  /** Hides the cycle count. */
  isSingleCycle?: boolean;
};

export function HoldStepFields({
  index,
  type,
  title,
  steps,
  hasWarning,
  isSingleCycle,
}: HoldStepFieldsProps): ReactNode {
  const { control, setValue } = useFormContext<ScheduleDraft>();
  const step = steps[index];
  // The watched `steps` lag the field array by one render after an insert, move or removal.
  const { cycleCount, judgedBy } = step?.type === type ? step : { cycleCount: 1, judgedBy: null };
  const isCold = type === 'cold_treatment';

  function changeMethod(method: TemperatureMethod): void {
    setValue(`steps.${index}.judgedBy`, method === 'measured' ? null : method, {
      shouldDirty: true,
    });
  }

  return (
    <>
      {type in MAX_CYCLE_COUNTS && !isSingleCycle && (
        <Row justify="space-between">
          <Text color="textSecondary">{cycleCount === 0 ? 'Not done' : 'Cycles'}</Text>
          <Stepper
            noun={`${title.toLowerCase()} cycles`}
            value={cycleCount}
            min={0}
            max={isAtCycleLimit(steps, type) ? cycleCount : Infinity}
            onChange={(count) =>
              setValue(`steps.${index}.cycleCount`, count, { shouldDirty: true })
            }
          />
        </Row>
      )}
      {cycleCount > 0 && (
        <FieldRow>
          {judgedBy === null && (
            <NumberField
              control={control}
              name={`steps.${index}.temperatureC`}
              label="Temperature"
              accessibleLabel={`${title} temperature`}
              rule={isCold ? TEMPERATURE_RULE : HEATING_TEMPERATURE_RULE}
              hasWarning={hasWarning}
            />
          )}
          <NumberField
            control={control}
            name={`steps.${index}.holdMinutes`}
            label={type === 'austenitize' ? 'Soak' : 'Time'}
            accessibleLabel={`${title} time`}
            rule={HOLD_RULE}
          />
        </FieldRow>
      )}
      {cycleCount > 0 && !isCold && (
        <ChoiceInput<TemperatureMethod>
          label={`${title} temperature method`}
          isLabelHidden
          options={type === 'temper' ? TEMPERING_METHOD_LABELS : GLOWING_METHOD_LABELS}
          value={judgedBy ?? 'measured'}
          onChange={changeMethod}
        />
      )}
    </>
  );
}
