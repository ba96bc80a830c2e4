import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { IconButton } from '../icon-button';
import { Column, Row } from '../layout';
import { Chevron } from '../list-row';
import { Text } from '../text';
import { SPACING } from '../theme';
import { Touchable } from '../touchable';

type PickerRowProps = {
  label: string;
  /** `''` shows the placeholder. */
  valueText: string;
  placeholder?: string;
  error?: string;
  onPress: () => void;
  onClear?: () => void;
};

/** A row of a `ListCard` that shows a chosen value and opens its picker. */
export function PickerRow({
  label,
  valueText,
  placeholder = 'Choose',
  error,
  onPress,
  onClear,
}: PickerRowProps): ReactNode {
  const isClearable = onClear !== undefined && valueText !== '';

  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Column gap="none">
      <Row gap="none" style={isClearable && styles.clearableRow}>
        <Touchable
          aria-label={`${label}: ${valueText || placeholder}`}
          onPress={openPicker}
          style={styles.button}
        >
          <Text variant="small" color="textSecondary">
            {label}
          </Text>
          <Text
            weight="semibold"
            color={valueText ? 'text' : 'accent'}
            align="right"
            numberOfLines={2}
            isFlexible
          >
            {valueText || placeholder}
          </Text>
          {!isClearable && <Chevron />}
        </Touchable>
        {isClearable && (
          <IconButton
            icon={X}
            label={`Clear ${label.toLowerCase()}`}
            variant="plain"
            onPress={onClear}
          />
        )}
      </Row>
      {error ? (
        <Text role="alert" variant="caption" color="danger" style={styles.error}>
          {error}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  clearableRow: { marginRight: -SPACING.md },
  button: { flex: 1, minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  error: { paddingBottom: SPACING.md },
});
