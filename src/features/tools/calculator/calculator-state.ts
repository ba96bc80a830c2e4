import type { NumberInputProps } from '../../../components/form/number-input';
import { createScreenStore } from '../../../context/screen-store';
import { useSettings } from '../../../context/settings-context';
import type { Calculation } from '../../../domain/tools/input-rules';
import type { UnitSystem } from '../../../domain/units/units';

export type NumberKey<Input> = {
  [Key in keyof Input]: Input[Key] extends number ? Key : never;
}[keyof Input];
type NumberBinding = Pick<NumberInputProps, 'value' | 'onChange' | 'error'>;

export type Calculator<Input, Result> = Calculation<Input, Result> & {
  input: Input;
  updateInput: (changes: Partial<Input>) => void;
  /** Returns the props that tie a `NumberInput` to one number of `input`. */
  bindNumber: (key: NumberKey<Input>) => NumberBinding;
};

/** Every number of a calculator is required: an empty field holds NaN, which `NumberInput` reports. */
export function bindRequiredNumber(
  value: number,
  onChange: (value: number) => void,
): NumberBinding {
  return { value, onChange: (typedValue) => onChange(typedValue ?? NaN) };
}

export function createCalculator<Input, Result>(
  calculate: (input: Input) => Calculation<Input, Result>,
  input: Input,
  setInput: (input: Input) => void,
): Calculator<Input, Result> {
  const { result, errors } = calculate(input);
  return {
    input,
    result,
    errors,
    updateInput: (changes) => setInput({ ...input, ...changes }),
    bindNumber: (key) => ({
      ...bindRequiredNumber(Number(input[key]), (value) => setInput({ ...input, [key]: value })),
      error: errors?.[key],
    }),
  };
}

/** Creates the hook of a calculator whose input lasts until the app closes. */
export function createCalculatorHook<Input, Result>(
  calculate: (input: Input) => Calculation<Input, Result>,
  defaultInputs: Record<UnitSystem, NoInfer<Input>>,
): () => Calculator<Input, Result> {
  const useInputStore = createScreenStore<{ input: Input | null }>({ input: null });
  return function useCalculator() {
    const { unitSystem } = useSettings();
    const input = useInputStore().input ?? defaultInputs[unitSystem];
    return createCalculator(calculate, input, (nextInput) =>
      useInputStore.setState({ input: nextInput }),
    );
  };
}
