import { type ReactNode, type Ref, useState } from 'react';
import { type KeyboardTypeOptions, Platform, StyleSheet, type TextInput } from 'react-native';
import { useFormatter } from '../../context/use-formatter';
import type { FormatOptions } from '../../domain/units/format-quantity';
import {
  describeParseError,
  describeViolation,
  type NumberRule,
} from '../../domain/units/number-rule';
import { LENGTH } from '../../domain/units/quantities';
import { Text } from '../text';
import { FONT_FAMILIES, SPACING } from '../theme';
import { FieldFrame } from './field-frame';
import { InputBox } from './input-box';

export type NumberInputProps = {
  label: string;
  /** Replaces `label` for screen readers, where several fields share one label. */
  accessibleLabel?: string;
  rule: NumberRule;
  /** In the stored unit. Null is an empty field; NaN is text that does not parse. */
  value: number | null;
  onChange: (value: number | null) => void;
  /** Shown when the field has no more specific message of its own. */
  error?: string;
  hasWarning?: boolean;
  placeholder?: string;
  ref?: Ref<TextInput>;
};

/** The one place where typed text becomes a stored number. An untouched value is never re-parsed. */
export function NumberInput({
  label,
  accessibleLabel,
  rule,
  value,
  onChange,
  error,
  hasWarning,
  placeholder,
  ref,
}: NumberInputProps): ReactNode {
  const { options } = useFormatter();
  const [typed, setTyped] = useState<{
    text: string;
    value: number | null;
    options: FormatOptions;
  } | null>(null);
  const [isFocused, setIsFocused] = useState(false);

  const unit = rule.quantity.getUnit(options);
  const formattedText =
    value === null || Number.isNaN(value) ? '' : rule.quantity.formatText(value, options);
  // The typed text stands until a schedule, a slider or a change of units replaces its value.
  const text =
    typed && Object.is(typed.value, value) && typed.options === options
      ? typed.text
      : formattedText;
  // `3/` is on its way to `3/16`, so unfinished text waits for a blur or a submit.
  const isUnfinished = isFocused && !error && /[-/ .,]$/.test(text);
  const message = isUnfinished ? null : (describeProblem(text, value, rule, options) ?? error);
  const echo =
    formattedText !== '' && formattedText !== text.trim() ? `= ${formattedText} ${unit}` : null;

  function changeText(nextText: string): void {
    const result = rule.quantity.parseText(nextText, options);
    const unparsedValue = nextText.trim() === '' ? null : NaN;
    const nextValue = 'value' in result ? result.value : unparsedValue;
    setTyped({ text: nextText, value: nextValue, options });
    onChange(nextValue);
  }

  const warningTone = hasWarning ? 'warning' : undefined;
  return (
    <FieldFrame label={label} error={message} hint={isUnfinished ? null : echo}>
      <InputBox
        ref={ref}
        aria-label={accessibleLabel ?? label}
        accessibilityHint={unit}
        value={text}
        placeholder={placeholder}
        onChangeText={changeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        keyboardType={getKeyboardType(rule, options)}
        returnKeyType="done"
        autoCapitalize="none"
        autoCorrect={false}
        tone={message ? 'danger' : warningTone}
        style={text !== '' && styles.figure}
        boxStyle={styles.box}
        trailing={
          <Text variant="small" color="textSecondary" style={styles.unit}>
            {unit}
          </Text>
        }
      />
    </FieldFrame>
  );
}

function describeProblem(
  text: string,
  value: number | null,
  rule: NumberRule,
  options: FormatOptions,
): string | null {
  if (value === null) return null;
  if (!Number.isNaN(value)) return describeViolation(value, rule, options);
  const result = rule.quantity.parseText(text, options);
  return 'error' in result ? describeParseError(result, rule.quantity, options) : null;
}

/** No number pad has a slash, a space or a minus sign. */
function getKeyboardType(rule: NumberRule, { unitSystem }: FormatOptions): KeyboardTypeOptions {
  const isPunctuationNeeded =
    rule.min < 0 || (rule.quantity === LENGTH && unitSystem === 'imperial');
  if (!isPunctuationNeeded) return 'decimal-pad';
  return Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default';
}

const styles = StyleSheet.create({
  box: { gap: SPACING.xs },
  figure: { fontFamily: FONT_FAMILIES.semibold },
  unit: { flexShrink: 0 },
});
