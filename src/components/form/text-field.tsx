import type { ReactNode } from 'react';
import { Controller, type FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import type { FieldBinding } from './field-binding';
import { FieldFrame } from './field-frame';
import { InputBox } from './input-box';

type TextFieldProps<Values extends FieldValues, Output> = FieldBinding<Values, Output> &
  TextInputProps & { label: string; hint?: string };

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field: { ref, value, onChange }, fieldState: { error } }) => (
        <FieldFrame label={label} error={error?.message} hint={hint}>
          <InputBox
            ref={ref}
            aria-label={label}
            value={value}
            onChangeText={onChange}
            tone={error && 'danger'}
            {...inputProps}
          />
        </FieldFrame>
      )}
    />
  );
}
