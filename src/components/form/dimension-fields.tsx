import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { DIMENSION_KEYS, DIMENSION_LABELS, type Dimensions } from '../../domain/dimensions';
import type { NumberRule } from '../../domain/units/number-rule';
import { FieldRow } from './field-frame';
import { NumberField } from './number-field';

type DimensionFieldsProps = {
  /** The key of a `Dimensions` value in the enclosing `FormScreen`. */
  name: 'target' | 'stock' | 'dimensions';
  /** Starts each field's accessible label, as in "Target length". */
  labelPrefix: string;
  rule: NumberRule;
};

export function DimensionFields({ name, labelPrefix, rule }: DimensionFieldsProps): ReactNode {
  const { control } = useFormContext<Record<DimensionFieldsProps['name'], Dimensions>>();
  return (
    <FieldRow>
      {DIMENSION_KEYS.map((key) => (
        <NumberField
          key={key}
          control={control}
          name={`${name}.${key}`}
          label={DIMENSION_LABELS[key]}
          accessibleLabel={`${labelPrefix} ${DIMENSION_LABELS[key].toLowerCase()}`}
          rule={rule}
        />
      ))}
    </FieldRow>
  );
}
