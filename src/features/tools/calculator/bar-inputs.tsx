import type { ReactNode } from 'react';
import { ChoiceInput } from '../../../components/form/choice-field';
import { FieldRow } from '../../../components/form/field-frame';
import { NumberInput } from '../../../components/form/number-input';
import { BAR_SHAPE_LABELS, BAR_WIDTH_LABELS, type BarSection } from '../../../domain/bar-stock';
import { SIZE_RULE } from '../../../domain/tools/input-rules';
import { bindRequiredNumber } from './calculator-state';

type BarInputsProps<Value> = {
  /** Starts each accessible label, as in "Stock width". */
  labelPrefix: string;
  value: Value;
  onChange: (value: Value) => void;
};

/** Edits a bar's shape and section, and its length where `value` has one. */
export function BarInputs<Value extends BarSection & { lengthMm?: number }>({
  labelPrefix,
  value,
  onChange,
}: BarInputsProps<Value>): ReactNode {
  function renderSizeInput(key: 'lengthMm' | 'widthMm' | 'thicknessMm', label: string): ReactNode {
    const sizeMm = value[key];
    if (sizeMm === undefined) return null;
    return (
      <NumberInput
        label={label}
        accessibleLabel={`${labelPrefix} ${label.toLowerCase()}`}
        rule={SIZE_RULE}
        {...bindRequiredNumber(sizeMm, (nextSizeMm) => onChange({ ...value, [key]: nextSizeMm }))}
      />
    );
  }

  return (
    <>
      <ChoiceInput
        label={`${labelPrefix} shape`}
        isLabelHidden
        options={BAR_SHAPE_LABELS}
        value={value.shape}
        onChange={(shape) => onChange({ ...value, shape })}
      />
      <FieldRow>
        {renderSizeInput('lengthMm', 'Length')}
        {renderSizeInput('widthMm', BAR_WIDTH_LABELS[value.shape])}
        {value.shape === 'flat' && renderSizeInput('thicknessMm', 'Thickness')}
      </FieldRow>
    </>
  );
}
