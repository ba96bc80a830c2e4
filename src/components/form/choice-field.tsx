import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Chip } from '../chip';
import { Row } from '../layout';
import type { FieldBinding } from './field-binding';
import { FieldFrame } from './field-frame';

type ChoiceOptions<Value extends string> = {
  label: string;
  isLabelHidden?: boolean;
  /** The label of each value, in display order. */
  options: Partial<Record<Value, string>>;
};

type ChoiceInputProps<Value extends string> = ChoiceOptions<Value> & {
  value: Value | null;
  onChange: (value: Value) => void;
  error?: string;
};

export function ChoiceInput<Value extends string>({
  label,
  isLabelHidden,
  options,
  value,
  onChange,
  error,
}: ChoiceInputProps<Value>): ReactNode {
  const entries = Object.entries(options) as [Value, string][];
  return (
    <FieldFrame label={isLabelHidden ? undefined : label} error={error}>
      <Row role="radiogroup" aria-label={label} gap="sm" shouldWrap>
        {entries.map(([option, optionLabel]) => (
          <Chip
            key={option}
            label={optionLabel}
            isSelected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  ...choiceOptions
}: FieldBinding<Values, Output> & ChoiceOptions<string>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <ChoiceInput
      {...choiceOptions}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function MultipleChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  options,
}: FieldBinding<Values, Output> & { label: string; options: Record<string, string> }): ReactNode {
  const { field } = useController({ control, name });
  const selection: string[] = field.value;

  function toggleOption(option: string): void {
    field.onChange(
      selection.includes(option)
        ? selection.filter((selected) => selected !== option)
        : [...selection, option],
    );
  }

  return (
    <FieldFrame label={label}>
      <Row gap="sm" shouldWrap>
        {Object.entries(options).map(([option, optionLabel]) => (
          <Chip
            key={option}
            role="checkbox"
            label={optionLabel}
            isSelected={selection.includes(option)}
            onPress={() => toggleOption(option)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
