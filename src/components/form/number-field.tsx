import type { ReactNode } from 'react';
import { Controller, type FieldValues } from 'react-hook-form';
import type { FieldBinding } from './field-binding';
import { NumberInput, type NumberInputProps } from './number-input';

type NumberFieldProps<Values extends FieldValues, Output> = FieldBinding<Values, Output> &
  Omit<NumberInputProps, 'value' | 'onChange' | 'error' | 'ref'>;

export function NumberField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: NumberFieldProps<Values, Output>): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field: { ref, value, onChange }, fieldState }) => (
        <NumberInput
          {...inputProps}
          ref={ref}
          value={value ?? null}
          onChange={onChange}
          error={fieldState.error?.message}
        />
      )}
    />
  );
}
