import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { ChoiceField } from '../../../components/form/choice-field';
import { NumberField } from '../../../components/form/number-field';
import { useFormatter } from '../../../context/use-formatter';
import { QUENCH_MEDIUM_LABELS } from '../../../domain/heat-treatment/quench-medium';
import { HEATING_TEMPERATURE_RULE } from '../../../domain/heat-treatment/step';
import type { ScheduleDraft, StepDraft } from '../../../domain/heat-treatment/step-drafts';
import { formatTemperatureValue } from '../../../domain/units/format-quantity';
import { isValidNumber } from '../../../domain/units/number-rule';

type QuenchStepFieldsProps = { index: number; title: string; steps: StepDraft[] };

export function QuenchStepFields({ index, title, steps }: QuenchStepFieldsProps): ReactNode {
  const { options } = useFormatter();
  const { control } = useFormContext<ScheduleDraft>();
  const heating = steps.slice(0, index).findLast((step) => step.type === 'austenitize');
  const heatingC =
    heating?.type === 'austenitize' && heating.judgedBy === null ? heating.temperatureC : null;
  const placeholder = isValidNumber(heatingC, HEATING_TEMPERATURE_RULE)
    ? `${formatTemperatureValue(heatingC, options)}, straight from the heat`
    : 'Straight from the heat';

  return (
    <>
      <ChoiceField
        control={control}
        name={`steps.${index}.medium`}
        label={`${title} medium`}
        isLabelHidden
        options={QUENCH_MEDIUM_LABELS}
      />
      <NumberField
        control={control}
        name={`steps.${index}.startTemperatureC`}
        label="Quenched from (the steel, not the oil)"
        accessibleLabel={`${title} start temperature`}
        placeholder={placeholder}
        rule={HEATING_TEMPERATURE_RULE}
      />
    </>
  );
}
