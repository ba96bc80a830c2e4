import type { ReactNode } from 'react';
import { ChipScroller } from '../../../components/chip';
import { ChoiceInput } from '../../../components/form/choice-field';

type ChoiceScrollerProps<Value extends string> = {
  label: string;
  options: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
};

/** Keeps a calculator's modes on one line, so that its fields stay near the result. */
export function ChoiceScroller<Value extends string>(props: ChoiceScrollerProps<Value>): ReactNode {
  return (
    <ChipScroller>
      <ChoiceInput {...props} isLabelHidden />
    </ChipScroller>
  );
}
